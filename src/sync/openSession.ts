import { removeKeysWithPrefix } from '../db/jsonStorage';
import { createRecordStorage } from '../db/recordStorage';
import { getTeamKeyPrefix, listStoredTeamIds, type TeamScope } from '../db/storageKeys';
import { openSyncTimeStorage } from '../db/syncTimeStorage';
import type { Session } from '../domain/api/accountSchemas';
import { openPhotoStore, type PhotoStore } from '../stores/photoStore';
import { openTeamStore, type TeamStore } from '../stores/teamStore';
import { openUnsavedWorkStore, type UnsavedWorkStore } from '../stores/unsavedWorkStore';
import { collectUsedPhotoIds, mapPhotoOwners } from './photoReferences';
import type { AccessLoss, SyncServices } from './syncContext';
import { startSyncEngine, type SyncEngine } from './syncEngine';
import { createMutationEntry, createRecordEntry } from './unsavedEntries';

interface UserStores {
  unsavedWorkStore: UnsavedWorkStore;
  photoStore: PhotoStore;
}

/** The open data of the signed-in user's team. */
export interface Workspace extends UserStores {
  scope: TeamScope;
  teamStore: TeamStore;
  syncEngine: SyncEngine;
}

export interface ActiveSession extends UserStores {
  session: Session;
  /** Null while the user has no team. */
  workspace: Workspace | null;
}

/** Moves the unsent work for a team that the user has left to "Not saved" and erases the rest. */
async function evictTeam(
  services: SyncServices,
  scope: TeamScope,
  { unsavedWorkStore, photoStore }: UserStores,
): Promise<void> {
  const teamState = (await openTeamStore(services, scope)).getState();
  const currentTime = services.clock.getCurrentTime().toISOString();
  const photoOwners = teamState.snapshot ? [...mapPhotoOwners(teamState.snapshot.records)] : [];

  const mutationEntries = teamState.mutationQueue.map((mutation) =>
    createMutationEntry(teamState, mutation, 'not_a_member'),
  );
  const photoEntries = photoOwners
    .filter(([photoId]) => photoStore.getState().pendingUploadIds.has(photoId))
    .map(([, owner]) => createRecordEntry(teamState, owner, 'not_a_member', currentTime));
  await unsavedWorkStore.getState().addEntries([...mutationEntries, ...photoEntries]);

  await createRecordStorage(services, scope).removeSnapshot();
  await removeKeysWithPrefix(services.keyValueStorage, getTeamKeyPrefix(scope));
}

/** No form is open yet, so a photo that nothing refers to was abandoned or is a former team's. */
async function removeAbandonedPhotos(stores: UserStores, teamStore?: TeamStore): Promise<void> {
  const teamState = teamStore?.getState();
  if (teamState?.snapshot === null) return;
  const usedIds = collectUsedPhotoIds(teamState, stores.unsavedWorkStore.getState().entries);
  const { storedIds, removePhotos } = stores.photoStore.getState();
  await removePhotos([...storedIds].filter((id) => !usedIds.has(id)));
}

/** Opens the user's local data and starts syncing it. It needs no network. */
export async function openSession(
  services: SyncServices,
  session: Session,
  onAccessLost: (reason: AccessLoss) => void,
): Promise<ActiveSession> {
  const { userId, teamId } = session;
  const stores = {
    unsavedWorkStore: await openUnsavedWorkStore(services.keyValueStorage, userId),
    photoStore: await openPhotoStore(services, userId),
  };

  const storedTeamIds = listStoredTeamIds(await services.keyValueStorage.listKeys(), userId);
  for (const formerTeamId of storedTeamIds.filter((id) => id !== teamId)) {
    await evictTeam(services, { userId, teamId: formerTeamId }, stores);
  }
  if (teamId === null) {
    await removeAbandonedPhotos(stores);
    return { ...stores, session, workspace: null };
  }

  const scope = { userId, teamId };
  const teamStore = await openTeamStore(services, scope);
  await removeAbandonedPhotos(stores, teamStore);
  const syncEngine = startSyncEngine(
    { ...stores, services, session, teamStore },
    await openSyncTimeStorage(services, scope),
    onAccessLost,
  );
  return { ...stores, session, workspace: { ...stores, scope, teamStore, syncEngine } };
}
