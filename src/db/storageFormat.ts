import type { KeyValueStorage } from '../services/storageServices';
import { readJson, writeJson } from './jsonStorage';
import { FORMAT_VERSION_KEY } from './storageKeys';

// Raise this, and migrate in `prepareStorage`, whenever a stored key or record changes shape.
const STORAGE_FORMAT_VERSION = 1;

/** Returns `newer_format`, having changed nothing, when a later release wrote the data. */
export async function prepareStorage(storage: KeyValueStorage): Promise<'ready' | 'newer_format'> {
  const storedVersion = await readJson<number>(storage, FORMAT_VERSION_KEY);
  if (storedVersion === null) {
    await writeJson(storage, FORMAT_VERSION_KEY, STORAGE_FORMAT_VERSION);
    return 'ready';
  }
  return storedVersion > STORAGE_FORMAT_VERSION ? 'newer_format' : 'ready';
}
