import { createAccountStorage } from '../db/accountStorage';
import { removeKeysWithPrefix } from '../db/jsonStorage';
import { getUserKeyPrefix } from '../db/storageKeys';
import { openPhotoStore } from '../stores/photoStore';
import { openUnsavedWorkStore } from '../stores/unsavedWorkStore';
import type { SyncServices, UserStores } from './syncContext';

export async function openUserStores(services: SyncServices, userId: string): Promise<UserStores> {
  return {
    unsavedWorkStore: await openUnsavedWorkStore(services.keyValueStorage, userId),
    photoStore: await openPhotoStore(services, userId),
  };
}

/** The account is removed last, so that whatever a crash leaves can still be found by its email. */
export async function eraseUserData(services: SyncServices, userId: string): Promise<void> {
  const { storedIds, removePhotos } = (await openPhotoStore(services, userId)).getState();
  await removePhotos([...storedIds]);
  await removeKeysWithPrefix(services.keyValueStorage, getUserKeyPrefix(userId));
  await createAccountStorage(services.keyValueStorage).removeItems([userId]);
}
