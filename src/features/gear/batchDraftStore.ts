import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '../../core/taskQueue';
import { createBatchDraftStorage } from '../../db/batchDraftStorage';
import type { TeamScope } from '../../db/storageKeys';
import type { DraftResult, InspectionDraft } from '../../domain/rules/inspectionDraft';
import type { AppServices } from '../../services/appServices';

/** Each change is persisted before it shows in the state, and rejects when storage fails. */
export interface BatchDraftState {
  loadStatus: 'loading' | 'ready' | 'failed';
  draft: InspectionDraft | null;
  results: DraftResult[];
  /** Never rejects: a failure sets `loadStatus`. */
  loadDraft: () => Promise<void>;
  saveDraft: (draft: InspectionDraft) => Promise<void>;
  saveResult: (result: DraftResult) => Promise<void>;
  removeResult: (inspectionId: string) => Promise<void>;
  removeDraft: () => Promise<void>;
}

export function createBatchDraftStore(
  { keyValueStorage, logError }: Pick<AppServices, 'keyValueStorage' | 'logError'>,
  scope: TeamScope,
): StoreApi<BatchDraftState> {
  const storage = createBatchDraftStorage(keyValueStorage, scope);
  const runInOrder = createTaskQueue();

  return createStore<BatchDraftState>((setState, getState) => {
    function listOtherResults(inspectionId: string): DraftResult[] {
      return getState().results.filter(({ id }) => id !== inspectionId);
    }

    return {
      loadStatus: 'loading',
      draft: null,
      results: [],
      loadDraft: () =>
        runInOrder(async () => {
          try {
            setState({ loadStatus: 'ready', ...(await storage.loadDraft()) });
          } catch (error) {
            logError(error);
            setState({ loadStatus: 'failed' });
          }
        }),
      saveDraft: (draft) =>
        runInOrder(async () => {
          await storage.saveDraft(draft);
          setState({ draft });
        }),
      saveResult: (result) =>
        runInOrder(async () => {
          await storage.saveResult(result);
          setState({ results: [...listOtherResults(result.id), result] });
        }),
      removeResult: (inspectionId) =>
        runInOrder(async () => {
          await storage.removeResult(inspectionId);
          setState({ results: listOtherResults(inspectionId) });
        }),
      removeDraft: () =>
        runInOrder(async () => {
          await storage.removeDraft();
          setState({ loadStatus: 'ready', draft: null, results: [] });
        }),
    };
  });
}
