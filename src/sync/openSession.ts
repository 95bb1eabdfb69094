import type { TeamScope } from '../db/storageKeys';
import { openSyncTimeStorage } from '../db/syncTimeStorage';
import type { Session } from '../domain/api/accountSchemas';
import { openTeamStore, type TeamStore } from '../stores/teamStore';
import { recoverFormerAccounts } from './formerAccounts';
import { evictFormerTeams, listFormerTeamIds } from './formerTeams';
import { collectUsedPhotoIds } from './photoReferences';
import type { AccessLoss, SyncServices, UserContext, UserStores } from './syncContext';
import { startSyncEngine, type SyncEngine } from './syncEngine';
import { openUserStores } from './userData';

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
  /** Whether the work of a former account with this email stays hidden until it is verified. */
  hasFormerAccountWork: boolean;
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
 * a request only when storage holds the data of a former team or account.
 */
export async function openSession(
  services: SyncServices,
  session: Session,
  onAccessLost: (reason: AccessLoss) => void,
): Promise<ActiveSession> {
  const { userId, teamId } = session;
  const stores = await openUserStores(services, userId);
  const context = { ...stores, services, session };
  await evictFormerTeams(context);

  const scope = teamId === null ? undefined : { userId, teamId };
  const teamStore = scope && (await openTeamStore(services, scope));
  const serverRecords = teamStore?.getState().snapshot?.records;
  const recoveryStatus = await recoverFormerAccounts(context, serverRecords);
  await removeAbandonedPhotos(context, teamStore);

  const userSession = { ...stores, session, hasFormerAccountWork: recoveryStatus === 'pending' };
  if (!scope || !teamStore) return { ...userSession, workspace: null };

  const syncEngine = startSyncEngine(
    { ...context, teamStore },
    await openSyncTimeStorage(services, scope),
    onAccessLost,
  );
  return { ...userSession, workspace: { ...stores, scope, teamStore, syncEngine } };
}
