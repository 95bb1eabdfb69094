import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '../../core/taskQueue';
import type { Assessment, assessmentFields } from '../../domain/records/assessment';

// Each save queues a mutation, so text is saved at a pause and not at every keystroke.
const AUTOSAVE_DELAY_MS = 1_000;

export type DraftEdits = Partial<Pick<Assessment, keyof typeof assessmentFields>>;

export interface DraftEditState {
  /** Shown over the stored draft. Text stays here until it is committed, because saving trims it. */
  visibleEdits: DraftEdits;
  unsavedEdits: DraftEdits;
  /** Shows `edits` and saves them after `AUTOSAVE_DELAY_MS` without another edit. */
  stageEdits: (edits: DraftEdits) => void;
  /** Saves now, and resolves with whether every edit was saved. */
  flushEdits: () => Promise<boolean>;
  /** Saves now, then shows the stored draft again for every field that was saved. */
  commitEdits: (edits?: DraftEdits) => Promise<void>;
}

/** `saveEdit` receives one field at a time, so phones that edit different fields do not conflict. */
export function createDraftEditStore(
  saveEdit: (edit: DraftEdits) => Promise<boolean>,
): StoreApi<DraftEditState> {
  const runInOrder = createTaskQueue();
  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<DraftEditState>((setState, getState) => {
    async function saveField(field: string, value: DraftEdits[keyof DraftEdits]): Promise<boolean> {
      if (!(await saveEdit({ [field]: value }))) return false;
      // A field that was edited again during the save stays unsaved.
      const remainingEntries = Object.entries(getState().unsavedEdits).filter(
        ([unsavedField, unsavedValue]) => unsavedField !== field || unsavedValue !== value,
      );
      setState({ unsavedEdits: Object.fromEntries(remainingEntries) });
      return true;
    }

    function flushEdits(): Promise<boolean> {
      clearTimeout(autosaveTimer);
      return runInOrder(async () => {
        const entries = Object.entries(getState().unsavedEdits);
        const results = await Promise.all(entries.map(([field, value]) => saveField(field, value)));
        return results.every(Boolean);
      });
    }

    function stageEdits(edits: DraftEdits): void {
      setState(({ visibleEdits, unsavedEdits }) => ({
        visibleEdits: { ...visibleEdits, ...edits },
        unsavedEdits: { ...unsavedEdits, ...edits },
      }));
      clearTimeout(autosaveTimer);
      autosaveTimer = setTimeout(flushEdits, AUTOSAVE_DELAY_MS);
    }

    async function commitEdits(edits: DraftEdits = {}): Promise<void> {
      stageEdits(edits);
      await flushEdits();
      setState(({ unsavedEdits }) => ({ visibleEdits: unsavedEdits }));
    }

    return { visibleEdits: {}, unsavedEdits: {}, stageEdits, flushEdits, commitEdits };
  });
}
