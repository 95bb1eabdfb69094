import { createAccountStorage } from '../db/accountStorage';
import type { AccountResponse } from '../domain/api/accountSchemas';
import { createEmptyRecordSet, type RecordSet } from '../domain/recordSet';
import { evictTeam, listFormerTeamIds } from './formerTeams';
import { isLostRecordOnServer } from './lostRecords';
import type { StorageContext, UserContext, UserStores } from './syncContext';
import { eraseUserData, openUserStores } from './userData';

// A former account has the signed-in user's email and another id. Emails are unique, so the server
// no longer has it: it was deleted, or a restored backup lacks it.

/** Entries are copied first, because a photo that nothing refers to is removed at start-up. */
async function transferUnsavedWork(
  source: UserStores,
  destination: UserStores,
  serverRecords: RecordSet,
): Promise<void> {
  const { entries } = source.unsavedWorkStore.getState();
  const { addEntries } = destination.unsavedWorkStore.getState();
  await addEntries(entries.filter((entry) => !isLostRecordOnServer(entry, serverRecords)));

  const { storedIds, pendingUploadIds, readPhoto, removePhotos } = source.photoStore.getState();
  const { cachePhoto, enqueueUploads } = destination.photoStore.getState();
  for (const photoId of storedIds) {
    const jpegBytes = await readPhoto(photoId);
    if (jpegBytes === null) continue;
    await cachePhoto(photoId, jpegBytes);
    if (pendingUploadIds.has(photoId)) await enqueueUploads([photoId]);
    await removePhotos([photoId]);
  }
}

/** Returns whether the former account is erased. Repeating it after a crash adds no duplicate. */
async function evictAccount(
  context: StorageContext,
  userId: string,
  { databaseEpoch, isEmailVerified }: AccountResponse,
  serverRecords: RecordSet,
): Promise<boolean> {
  const { services } = context;
  const formerStores = await openUserStores(services, userId);
  for (const teamId of await listFormerTeamIds(services, { userId, teamId: null })) {
    await evictTeam({ ...formerStores, services }, { userId, teamId }, databaseEpoch);
  }

  if (formerStores.unsavedWorkStore.getState().entries.length > 0) {
    // Anyone who holds the phone can sign up with the former account's email.
    if (!isEmailVerified) return false;
    await transferUnsavedWork(formerStores, context, serverRecords);
  }
  await eraseUserData(services, userId);
  return true;
}

/**
 * Moves the work of each former account to the signed-in user's "Not saved", apart from the records
 * that `serverRecords` has. Returns `pending` until the server reports that the email is verified.
 */
export async function recoverFormerAccounts(
  context: UserContext,
  serverRecords: RecordSet = createEmptyRecordSet(),
): Promise<'complete' | 'pending'> {
  const { services, session } = context;
  const { userId, email } = session;
  const accountStorage = createAccountStorage(services.keyValueStorage);
  const accounts = (await accountStorage.loadItems()).filter((account) => account.email === email);
  const formerAccounts = accounts.filter(({ id }) => id !== userId);
  if (formerAccounts.length === 0) return 'complete';
  // Verification replaces the session, so a restart need not wait for the same response again.
  if (accounts.find(({ id }) => id === userId)?.isVerificationPending) return 'pending';

  const result = await services.apiClient.getAccount(session);
  if (result.kind !== 'ok') return 'pending';
  for (const { id } of formerAccounts) {
    if (await evictAccount(context, id, result.data, serverRecords)) continue;
    await accountStorage.saveItems([{ id: userId, email, isVerificationPending: true }]);
    return 'pending';
  }
  return 'complete';
}
