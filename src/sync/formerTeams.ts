import { createBatchDraftStorage } from '../db/batchDraftStorage';
import { removeKeysWithPrefix } from '../db/jsonStorage';
import { createMutationQueueStorage } from '../db/mutationQueueStorage';
import { createRecordStorage } from '../db/recordStorage';
import { getTeamKeyPrefix, listStoredTeamIds, type TeamScope } from '../db/storageKeys';
import type { Session } from '../domain/api/accountSchemas';
import { createEmptyRecordSet } from '../domain/recordSet';
import { listDraftMutations } from '../domain/rules/inspectionDraft';
import { openTeamStore, type TeamState } from '../stores/teamStore';
import { listLostRecords } from './lostRecords';
import { mapPhotoOwners } from './photoReferences';
import { retainLostRecords } from './serverRestore';
import type { StorageContext, SyncServices, UserContext } from './syncContext';
import { createMutationEntry, createRecordEntry } from './unsavedEntries';

/** Returns the teams other than `session.teamId` for which storage holds data of this user. */
export async function listFormerTeamIds(
  { keyValueStorage }: SyncServices,
  session: Pick<Session, 'userId' | 'teamId'>,
): Promise<string[]> {
  const storedTeamIds = listStoredTeamIds(await keyValueStorage.listKeys(), session.userId);
  return storedTeamIds.filter((teamId) => teamId !== session.teamId);
}

/** Moves the results of an unfinished batch inspection to "Not saved". */
async function retainBatchResults(
  { services, unsavedWorkStore }: StorageContext,
  scope: TeamScope,
  teamState: TeamState,
): Promise<void> {
  const draftStorage = createBatchDraftStorage(services.keyValueStorage, scope);
  // A rejection would repeat at every launch, and no screen could discard the draft any more.
  const { draft, results } = await draftStorage.loadDraft().catch((error: unknown) => {
    services.logError(error);
    return { draft: null, results: [] };
  });
  if (draft === null) return;

  const queuedAt = services.clock.getCurrentTime().toISOString();
  const entries = listDraftMutations(draft, results)
    .map((mutation) => ({ id: mutation.payload.id, mutation, queuedAt }))
    .filter(({ id }) => !teamState.records.gearInspection.has(id))
    .map((result) => createMutationEntry(teamState, result, 'not_a_member'));
  await unsavedWorkStore.getState().addEntries(entries);
  await draftStorage.removeDraft();
}

/** Moves the queue, and the photos that were not uploaded, to "Not saved". */
async function retainUnsentWork(
  { services, unsavedWorkStore, photoStore }: StorageContext,
  scope: TeamScope,
  teamState: TeamState,
): Promise<void> {
  const { snapshot, mutationQueue } = teamState;
  const currentTime = services.clock.getCurrentTime().toISOString();
  const photoOwners = snapshot ? [...mapPhotoOwners(snapshot.records)] : [];

  const mutationEntries = mutationQueue.map((mutation) =>
    createMutationEntry(teamState, mutation, 'not_a_member'),
  );
  const photoEntries = photoOwners
    .filter(([photoId]) => photoStore.getState().pendingUploadIds.has(photoId))
    .map(([, owner]) => createRecordEntry(teamState, owner, 'not_a_member', currentTime));
  await unsavedWorkStore.getState().addEntries([...mutationEntries, ...photoEntries]);

  const queueStorage = createMutationQueueStorage(services.keyValueStorage, scope);
  await queueStorage.removeItems(mutationQueue.map(({ id }) => id));
}

/** `serverEpoch` is null when the server did not answer. The records then stay in storage. */
export async function evictTeam(
  context: StorageContext,
  scope: TeamScope,
  serverEpoch: string | null,
): Promise<void> {
  const { services } = context;
  const teamState = (await openTeamStore(services, scope)).getState();
  await retainBatchResults(context, scope, teamState);
  await retainUnsentWork(context, scope, teamState);
  if (serverEpoch === null) return;

  const { snapshot } = teamState;
  if (snapshot !== null && snapshot.checkpoint.databaseEpoch !== serverEpoch) {
    // Without a membership the phone cannot pull, so every record counts as lost.
    const lostRecords = listLostRecords(snapshot.records, createEmptyRecordSet(), []);
    await retainLostRecords(context, teamState, lostRecords);
  }
  await createRecordStorage(services, scope).removeSnapshot();
  await removeKeysWithPrefix(services.keyValueStorage, getTeamKeyPrefix(scope));
}

/**
 * Erases the data of each team that the user is no longer in. A backup that lacks the membership
 * looks like a removal, so this first asks the server for its `databaseEpoch`.
 */
export async function evictFormerTeams(context: UserContext): Promise<void> {
  const { services, session } = context;
  const formerTeamIds = await listFormerTeamIds(services, session);
  if (formerTeamIds.length === 0) return;

  const result = await services.apiClient.getAccount(session);
  const serverEpoch = result.kind === 'ok' ? result.data.databaseEpoch : null;
  for (const teamId of formerTeamIds) {
    await evictTeam(context, { userId: session.userId, teamId }, serverEpoch);
  }
}
