import type { IsoInstant } from '../domain/dates';
import type { AppServices } from '../services/appServices';
import { readJson, writeJson } from './jsonStorage';
import { getTeamKeyPrefix, type TeamScope } from './storageKeys';

export interface SyncTimeStorage {
  /** The stored time of the last sync, as read when the storage was opened. */
  initialSyncTime: IsoInstant | null;
  saveSyncTime: (syncTime: IsoInstant | null) => Promise<void>;
}

/** The time is only displayed, so a failed read or write is logged and does not reject. */
export async function openSyncTimeStorage(
  { keyValueStorage, logError }: Pick<AppServices, 'keyValueStorage' | 'logError'>,
  scope: TeamScope,
): Promise<SyncTimeStorage> {
  const key = `${getTeamKeyPrefix(scope)}last-synced-at`;
  const storedTime = await readJson<IsoInstant>(keyValueStorage, key).catch(logError);
  return {
    initialSyncTime: storedTime ?? null,
    saveSyncTime: (syncTime) => writeJson(keyValueStorage, key, syncTime).catch(logError),
  };
}
