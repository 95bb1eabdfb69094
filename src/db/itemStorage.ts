import type { KeyValueStorage } from '../services/storageServices';
import { listKeysWithPrefix, readAllJson } from './jsonStorage';

/** An unordered collection with one key per item, so a write costs the size of that item. */
export interface ItemStorage<Item> {
  loadItems: () => Promise<Item[]>;
  saveItems: (items: readonly Item[]) => Promise<void>;
  removeItems: (ids: readonly string[]) => Promise<void>;
}

export function createItemStorage<Item extends { id: string }>(
  storage: KeyValueStorage,
  keyPrefix: string,
): ItemStorage<Item> {
  return {
    loadItems: async () => readAllJson<Item>(storage, await listKeysWithPrefix(storage, keyPrefix)),
    saveItems: (items) =>
      storage.writeEntries(items.map((item) => [keyPrefix + item.id, JSON.stringify(item)])),
    removeItems: (ids) => storage.removeKeys(ids.map((id) => keyPrefix + id)),
  };
}
