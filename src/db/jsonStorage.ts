import type { KeyValueStorage } from '../services/storageServices';

// Values are validated before they are written, so reading only parses them.

export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  const [json] = await storage.readValues([key]);
  return JSON.parse(json ?? 'null');
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return storage.writeEntries([[key, JSON.stringify(value)]]);
}

export async function listKeysWithPrefix(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<string[]> {
  const keys = await storage.listKeys();
  return keys.filter((key) => key.startsWith(keyPrefix));
}

/** Rejects when one of `keys` has no value, which is how iOS reports a lost file. */
export async function readAllJson<Value>(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<Value[]> {
  const jsonValues = await storage.readValues(keys);
  return jsonValues.map((json, index) => {
    if (json === null) throw new Error(`key ${keys[index]} has no value`);
    return JSON.parse(json);
  });
}

export async function removeKeysWithPrefix(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<void> {
  await storage.removeKeys(await listKeysWithPrefix(storage, keyPrefix));
}
