import type { DraftResult, InspectionDraft } from '../domain/rules/inspectionDraft';
import type { KeyValueStorage } from '../services/storageServices';
import { createItemStorage } from './itemStorage';
import { removeKeysWithPrefix } from './jsonStorage';
import { getTeamKeyPrefix, type TeamScope } from './storageKeys';

// A user has at most one draft for a team.
const DRAFT_ID = 'current';

interface BatchDraftStorage {
  loadDraft: () => Promise<{ draft: InspectionDraft | null; results: DraftResult[] }>;
  saveDraft: (draft: InspectionDraft) => Promise<void>;
  saveResult: (result: DraftResult) => Promise<void>;
  removeResult: (inspectionId: string) => Promise<void>;
  /** Also removes the results. */
  removeDraft: () => Promise<void>;
}

export function createBatchDraftStorage(
  storage: KeyValueStorage,
  scope: TeamScope,
): BatchDraftStorage {
  const keyPrefix = `${getTeamKeyPrefix(scope)}batch-inspection/`;
  const draftStorage = createItemStorage<InspectionDraft & { id: string }>(
    storage,
    `${keyPrefix}draft/`,
  );
  const resultStorage = createItemStorage<DraftResult>(storage, `${keyPrefix}result/`);

  return {
    async loadDraft() {
      const [draft = null] = await draftStorage.loadItems();
      return { draft, results: draft ? await resultStorage.loadItems() : [] };
    },
    saveDraft: (draft) => draftStorage.saveItems([{ ...draft, id: DRAFT_ID }]),
    saveResult: (result) => resultStorage.saveItems([result]),
    removeResult: (inspectionId) => resultStorage.removeItems([inspectionId]),
    async removeDraft() {
      // Results go last. Any that a crash leaves match no inspection id of a later draft.
      await draftStorage.removeItems([DRAFT_ID]);
      await removeKeysWithPrefix(storage, keyPrefix);
    },
  };
}
