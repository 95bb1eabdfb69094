import { INSPECTION_RESULT_LABELS } from '../../core/labels';
import { joinDetails } from '../../core/text';
import type { Mutation } from '../../domain/mutations/mutation';
import type { RecordSet } from '../../domain/recordSet';
import { canResolveFailure } from '../../domain/rules/gearStatus';
import {
  buildInspectionMutation,
  type DraftResult,
  type InspectionDraft,
} from '../../domain/rules/inspectionDraft';
import type { GearEntry } from '../gear';

export interface ChecklistEntry extends GearEntry {
  inspectionId: string;
  finding: DraftResult | undefined;
  /** Whether `finding` is already an inspection, which cannot be changed. */
  isRecorded: boolean;
  /** Whether `finding`, on the draft's date, resolves every failure of the item. */
  isReleased: boolean;
}

export function createDraftItems(
  entries: readonly GearEntry[],
  generateId: () => string,
): InspectionDraft['items'] {
  return entries.map(({ gearItem }) => ({ gearId: gearItem.id, inspectionId: generateId() }));
}

/** Keeps the draft's order, so that no row moves when its status changes. Omits deleted items. */
export function listChecklistEntries(
  draft: InspectionDraft,
  results: readonly DraftResult[],
  gearEntries: readonly GearEntry[],
  inspections: RecordSet['gearInspection'],
): ChecklistEntry[] {
  const entryByGearId = new Map(gearEntries.map((entry) => [entry.gearItem.id, entry]));
  const resultById = new Map(results.map((result) => [result.id, result]));
  return draft.items.flatMap(({ gearId, inspectionId }) => {
    const entry = entryByGearId.get(gearId);
    if (entry === undefined) return [];
    const inspection = inspections.get(inspectionId);
    const finding = inspection ?? resultById.get(inspectionId);
    const isReleased = entry.unresolvedFailures.every(
      (failure) =>
        finding?.resolvedFailureIds.includes(failure.id) &&
        canResolveFailure({ ...draft, gearId, result: finding.result }, failure),
    );
    return [{ ...entry, inspectionId, finding, isRecorded: inspection !== undefined, isReleased }];
  });
}

/** Omits results that are already recorded, so finishing again after a crash adds nothing. */
export function listPendingMutations(
  draft: InspectionDraft,
  entries: readonly ChecklistEntry[],
): Mutation[] {
  return entries.flatMap(({ gearItem, finding, isRecorded }) =>
    finding && !isRecorded ? [buildInspectionMutation(draft, gearItem.id, finding)] : [],
  );
}

export function listUncheckedEntries(entries: readonly ChecklistEntry[]): ChecklistEntry[] {
  return entries.filter(({ finding }) => finding === undefined);
}

/** Returns what the item's result means beyond the word on its button. It can be empty. */
export function describeFinding({
  finding,
  isRecorded,
  isReleased,
  status,
}: ChecklistEntry): string {
  if (finding === undefined) return '';
  if (isRecorded) return `${INSPECTION_RESULT_LABELS[finding.result]} recorded`;
  if (status !== 'quarantined') return finding.notes;
  return joinDetails(isReleased ? 'Released when you finish' : 'Stays quarantined', finding.notes);
}
