import type { KeyValueStorage } from '../services/storageServices';
import { createItemStorage, type ItemStorage } from './itemStorage';
import { ACCOUNT_KEY_PREFIX } from './storageKeys';

/** A user who has signed in on this phone. */
interface StoredAccount {
  id: string;
  email: string;
  /** Set when the server reports that `email` is unverified. Saving a session clears it. */
  isVerificationPending?: boolean;
}

export function createAccountStorage(storage: KeyValueStorage): ItemStorage<StoredAccount> {
  return createItemStorage(storage, ACCOUNT_KEY_PREFIX);
}
