import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '../../core/taskQueue';
import { createItemStorage } from '../../db/itemStorage';
import { removeKeysWithPrefix } from '../../db/jsonStorage';
import { getTeamKeyPrefix, type TeamScope } from '../../db/storageKeys';
import type { GearInspection } from '../../domain/records/gear';
import type { AppServices } from '../../services/appServices';
import type { InspectionDetails } from './inspectionFormSchemas';

/** An unfinished inspection of several items with one date and inspector. */
export interface InspectionDraft extends InspectionDetails {
  kind: 'periodic' | 'pre_use';
  /** The inspection ids are fixed from the start, so no item can be recorded twice. */
  items: { gearId: string; inspectionId: string }[];
}

/** A result that is not queued yet. `id` is the item's `inspectionId`. */
export type DraftResult = Pick<GearInspection, 'id' | 'result' | 'notes' | 'resolvedFailureIds'>;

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

// A user has at most one draft for a team.
const DRAFT_ID = 'current';

export function createBatchDraftStore(
  { keyValueStorage, logError }: Pick<AppServices, 'keyValueStorage' | 'logError'>,
  scope: TeamScope,
): StoreApi<BatchDraftState> {
  const keyPrefix = `${getTeamKeyPrefix(scope)}batch-inspection/`;
  const draftStorage = createItemStorage<InspectionDraft & { id: string }>(
    keyValueStorage,
    `${keyPrefix}draft/`,
  );
  const resultStorage = createItemStorage<DraftResult>(keyValueStorage, `${keyPrefix}result/`);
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
            const [draft = null] = await draftStorage.loadItems();
            const results = draft ? await resultStorage.loadItems() : [];
            setState({ loadStatus: 'ready', draft, results });
          } catch (error) {
            logError(error);
            setState({ loadStatus: 'failed' });
          }
        }),
      saveDraft: (draft) =>
        runInOrder(async () => {
          await draftStorage.saveItems([{ ...draft, id: DRAFT_ID }]);
          setState({ draft });
        }),
      saveResult: (result) =>
        runInOrder(async () => {
          await resultStorage.saveItems([result]);
          setState({ results: [...listOtherResults(result.id), result] });
        }),
      removeResult: (inspectionId) =>
        runInOrder(async () => {
          await resultStorage.removeItems([inspectionId]);
          setState({ results: listOtherResults(inspectionId) });
        }),
      removeDraft: () =>
        runInOrder(async () => {
          // Results go last. Any that a crash leaves match no inspection id of a later draft.
          await draftStorage.removeItems([DRAFT_ID]);
          await removeKeysWithPrefix(keyValueStorage, keyPrefix);
          setState({ loadStatus: 'ready', draft: null, results: [] });
        }),
    };
  });
}
