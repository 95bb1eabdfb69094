import { useState } from 'react';

import { useSaveInput } from '../../components/form/useSaveInput';
import { useConfirmation } from '../../components/overlays/confirmation';
import { showErrorToast, showToast } from '../../components/overlays/toast';
import { goBack } from '../../components/screen/goBack';
import { useEnqueueMutations } from '../../components/useEnqueueMutations';
import { useFormatter } from '../../components/useFormatter';
import { formatCount } from '../../core/text';
import type { Mutation } from '../../domain/mutations/mutation';
import {
  buildInspectionMutation,
  listDraftMutations,
  type DraftResult,
  type InspectionDraft,
} from '../../domain/rules/inspectionDraft';
import { useServices } from '../../services/servicesContext';
import { useTable } from '../../sync/workspaceHooks';
import { planQuarantineRelease, useGearEntries } from '../gear';
import {
  listChecklistEntries,
  listPendingMutations,
  listUncheckedEntries,
  type ChecklistEntry,
} from './checklistEntries';

/** Holds a draft and its results. A function resolves with false after reporting its failure. */
export interface DraftEditor {
  draft: InspectionDraft;
  results: readonly DraftResult[];
  saveResult: (result: DraftResult) => Promise<boolean>;
  removeResult: (inspectionId: string) => void;
  /** Called once every result is queued. */
  closeDraft: () => Promise<boolean>;
}

interface Checklist {
  entries: ChecklistEntry[];
  checkedCount: number;
  isFinishing: boolean;
  togglePass: (entry: ChecklistEntry) => Promise<void>;
  saveFinding: (entry: ChecklistEntry, finding: DraftResult) => Promise<boolean>;
  finishChecklist: () => Promise<void>;
}

export function useChecklist({
  draft,
  results,
  saveResult,
  removeResult,
  closeDraft,
}: DraftEditor): Checklist {
  const { haptics } = useServices();
  const formatter = useFormatter();
  const requestConfirmation = useConfirmation();
  const enqueueMutations = useEnqueueMutations();
  const saveInput = useSaveInput(['record_deleted', 'record_missing']);
  const [isFinishing, setIsFinishing] = useState(false);
  const entries = listChecklistEntries(
    draft,
    results,
    useGearEntries(),
    useTable('gearInspection'),
  );
  const uncheckedCount = listUncheckedEntries(entries).length;
  const checkedCount = entries.length - uncheckedCount;

  /** Resolves with the ids of the failures that the dialog showed as cleared, or null on cancel. */
  async function confirmRelease({
    gearItem,
    unresolvedFailures,
  }: ChecklistEntry): Promise<string[] | null> {
    const pass = { kind: draft.kind, date: draft.date, seenFailures: unresolvedFailures };
    const { isReleased, message, resolvedFailureIds } = planQuarantineRelease(
      unresolvedFailures,
      pass,
      formatter,
    );
    haptics.playWarning();
    const isConfirmed = await requestConfirmation({
      title: isReleased ? `Release ${gearItem.name}?` : `${gearItem.name} stays quarantined`,
      message,
      confirmLabel: isReleased ? 'Pass and release' : 'Pass without releasing',
    });
    return isConfirmed ? resolvedFailureIds : null;
  }

  function confirmNoteRemoval(): Promise<boolean> {
    return requestConfirmation({
      title: 'Change Monitor to Pass?',
      message: 'The note that you wrote for this item will be removed.',
      confirmLabel: 'Change to Pass',
      cancelLabel: 'Keep Monitor',
    });
  }

  async function togglePass(entry: ChecklistEntry): Promise<void> {
    const { inspectionId: id, finding } = entry;
    if (finding?.result === 'pass') return removeResult(id);
    if (finding?.result === 'monitor' && !(await confirmNoteRemoval())) return;

    const resolvedFailureIds = entry.status === 'quarantined' ? await confirmRelease(entry) : [];
    if (resolvedFailureIds === null) return;
    const isSaved = await saveResult({ id, result: 'pass', notes: '', resolvedFailureIds });
    if (isSaved) haptics.playSelection();
  }

  async function saveFinding({ gearItem }: ChecklistEntry, finding: DraftResult): Promise<boolean> {
    if (finding.result !== 'fail') return saveResult(finding);

    const isQueued = await enqueueMutations([buildInspectionMutation(draft, gearItem.id, finding)]);
    if (isQueued) haptics.playWarning();
    return isQueued;
  }

  function confirmUncheckedItems(): Promise<boolean> {
    return requestConfirmation({
      title: `${formatCount(uncheckedCount, 'item')} not checked`,
      message: 'Nothing is recorded for an item without a result.',
      confirmLabel: 'Finish anyway',
      cancelLabel: 'Keep checking',
    });
  }

  function listDeletedItemMutations(): Mutation[] {
    const gearIds = new Set(entries.map(({ gearItem }) => gearItem.id));
    return listDraftMutations(draft, results).filter(({ payload }) => !gearIds.has(payload.gearId));
  }

  async function finishChecklist(): Promise<void> {
    const deletedItemMutations = listDeletedItemMutations();
    if (checkedCount + deletedItemMutations.length === 0) {
      return showErrorToast('Choose a result for at least one item first.');
    }
    if (uncheckedCount > 0 && !(await confirmUncheckedItems())) return;

    setIsFinishing(true);
    const isQueued = await enqueueMutations(listPendingMutations(draft, entries));
    const isSaved = isQueued && (await saveInput(deletedItemMutations));
    if (!isSaved || !(await closeDraft())) return setIsFinishing(false);

    haptics.playSuccess();
    goBack();
    if (checkedCount > 0) showToast(`Results recorded for ${formatCount(checkedCount, 'item')}`);
  }

  return { entries, checkedCount, isFinishing, togglePass, saveFinding, finishChecklist };
}
