import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type {
  KeyValueStorage,
  PhotoDirectory,
  TokenStorage,
} from '../../../src/services/storageServices';
import { getPreviewOptions } from '../previewOptions';

export const KEY_VALUE_DATABASE_NAME = 'throwline-values';
export const TOKEN_DATABASE_NAME = 'throwline-token';
export const OBJECT_STORE_NAME = 'entries';
export const TOKEN_KEY = 'token';

function throwInjectedFailure(operation: 'read' | 'write'): void {
  if (getPreviewOptions().storageFailure === operation) {
    throw new Error(`Injected key-value storage ${operation} failure`);
  }
}

export function createBrowserKeyValueStorage(): KeyValueStorage {
  const store = createStore(KEY_VALUE_DATABASE_NAME, OBJECT_STORE_NAME);
  return {
    async listKeys() {
      throwInjectedFailure('read');
      return keys<string>(store);
    },
    async readValues(requestedKeys) {
      throwInjectedFailure('read');
      const values = await getMany<string | undefined>([...requestedKeys], store);
      return values.map((value) => value ?? null);
    },
    async writeEntries(entries) {
      throwInjectedFailure('write');
      const mutableEntries = entries.map((entry): [string, string] => [...entry]);
      await setMany(mutableEntries, store);
    },
    async removeKeys(removedKeys) {
      throwInjectedFailure('write');
      await delMany([...removedKeys], store);
    },
  };
}

export function createBrowserTokenStorage(): TokenStorage {
  const store = createStore(TOKEN_DATABASE_NAME, OBJECT_STORE_NAME);
  return {
    readToken: async () => (await get<string>(TOKEN_KEY, store)) ?? null,
    writeToken: (token) => set(TOKEN_KEY, token, store),
    removeToken: () => del(TOKEN_KEY, store),
  };
}

export function openBrowserPhotoDirectory(directoryName: string): PhotoDirectory {
  const store = createStore(`throwline-photos-${directoryName}`, OBJECT_STORE_NAME);

  async function readPhoto(photoId: string): Promise<Uint8Array<ArrayBuffer> | null> {
    return (await get<Uint8Array<ArrayBuffer>>(photoId, store)) ?? null;
  }

  return {
    listPhotoIds: () => keys<string>(store),
    async getPhotoUri(photoId) {
      const jpegBytes = await readPhoto(photoId);
      return jpegBytes && URL.createObjectURL(new Blob([jpegBytes], { type: 'image/jpeg' }));
    },
    readPhoto,
    writePhoto: (photoId, jpegBytes) => set(photoId, jpegBytes, store),
    removePhoto: (photoId) => del(photoId, store),
  };
}
