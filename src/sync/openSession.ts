import type { TeamScope } from '../db/storageKeys';
import { openSyncTimeStorage } from '../db/syncTimeStorage';
import type { Session } from '../domain/api/accountSchemas';
import { openPhotoStore } from '../stores/photoStore';
import { openTeamStore, type TeamStore } from '../stores/teamStore';
import { openUnsavedWorkStore } from '../stores/unsavedWorkStore';
import { evictFormerTeams, listFormerTeamIds } from './formerTeams';
import { collectUsedPhotoIds } from './photoReferences';
import type { AccessLoss, SyncServices, UserContext, UserStores } from './syncContext';
import { startSyncEngine, type SyncEngine } from './syncEngine';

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

/** No form is open yet, so a photo that nothing refers to was abandoned or is a former team's. */
async function removeAbandonedPhotos(
  { services, session, photoStore, unsavedWorkStore }: UserContext,
  teamStore?: TeamStore,
): Promise<void> {
  const teamState = teamStore?.getState();
  const hasUnloadedRecords =
    teamState?.snapshot === null || (await listFormerTeamIds(services, session)).length > 0;
  if (hasUnloadedRecords) return;

  const usedIds = collectUsedPhotoIds(teamState, unsavedWorkStore.getState().entries);
  const { storedIds, removePhotos } = photoStore.getState();
  await removePhotos([...storedIds].filter((id) => !usedIds.has(id)));
}

/**
 * Opens the user's local data and starts syncing it. It succeeds without a network, and waits for
 * a request only when storage holds the data of a former team.
 */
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
  const context = { ...stores, services, session };

  await evictFormerTeams(context);
  if (teamId === null) {
    await removeAbandonedPhotos(context);
    return { ...stores, session, workspace: null };
  }

  const scope = { userId, teamId };
  const teamStore = await openTeamStore(services, scope);
  await removeAbandonedPhotos(context, teamStore);
  const syncEngine = startSyncEngine(
    { ...context, teamStore },
    await openSyncTimeStorage(services, scope),
    onAccessLost,
  );
  return { ...stores, session, workspace: { ...stores, scope, teamStore, syncEngine } };
}
