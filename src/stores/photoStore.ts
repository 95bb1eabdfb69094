import { createStore, type StoreApi } from 'zustand/vanilla';

import { createItemStorage } from '../db/itemStorage';
import { getUserKeyPrefix } from '../db/storageKeys';
import type { AppServices } from '../services/appServices';
import type { PhotoDirectory } from '../services/storageServices';

type JpegBytes = Uint8Array<ArrayBuffer>;

export interface PhotoState extends Pick<PhotoDirectory, 'getPhotoUri' | 'readPhoto'> {
  /** The photos that have a file on this phone. */
  storedIds: ReadonlySet<string>;
  /** The photos that the server does not have. Each is uploaded once a record refers to it. */
  pendingUploadIds: ReadonlySet<string>;
  /** Stores a new photo and returns the `photoId` to put in a mutation. */
  addPhoto: (jpegBytes: JpegBytes) => Promise<string>;
  cachePhoto: (photoId: string, jpegBytes: JpegBytes) => Promise<void>;
  enqueueUploads: (photoIds: readonly string[]) => Promise<void>;
  dequeueUpload: (photoId: string) => Promise<void>;
  removePhotos: (photoIds: readonly string[]) => Promise<void>;
}

export type PhotoStore = StoreApi<PhotoState>;

function omitId(ids: ReadonlySet<string>, omittedId: string): Set<string> {
  const remainingIds = new Set(ids);
  remainingIds.delete(omittedId);
  return remainingIds;
}

export async function openPhotoStore(
  services: Pick<AppServices, 'keyValueStorage' | 'fileStorage' | 'generateId'>,
  userId: string,
): Promise<PhotoStore> {
  const directory = services.fileStorage.openPhotoDirectory(`photos-${userId}`);
  const uploadQueue = createItemStorage<{ id: string }>(
    services.keyValueStorage,
    `${getUserKeyPrefix(userId)}uploads/`,
  );
  const storedIds = new Set(await directory.listPhotoIds());
  const pendingUploads = await uploadQueue.loadItems();

  return createStore<PhotoState>((setState, getState) => ({
    storedIds,
    pendingUploadIds: new Set(pendingUploads.map(({ id }) => id)),
    getPhotoUri: directory.getPhotoUri,
    readPhoto: directory.readPhoto,
    async addPhoto(jpegBytes) {
      const photoId = services.generateId();
      // Queued first, so that a sync does not remove the file while its form is still open.
      await getState().enqueueUploads([photoId]);
      await getState().cachePhoto(photoId, jpegBytes);
      return photoId;
    },
    async cachePhoto(photoId, jpegBytes) {
      await directory.writePhoto(photoId, jpegBytes);
      setState((state) => ({ storedIds: new Set(state.storedIds).add(photoId) }));
    },
    async enqueueUploads(photoIds) {
      await uploadQueue.saveItems(photoIds.map((id) => ({ id })));
      setState((state) => ({
        pendingUploadIds: new Set([...state.pendingUploadIds, ...photoIds]),
      }));
    },
    async dequeueUpload(photoId) {
      await uploadQueue.removeItems([photoId]);
      setState((state) => ({ pendingUploadIds: omitId(state.pendingUploadIds, photoId) }));
    },
    async removePhotos(photoIds) {
      for (const photoId of photoIds) {
        await directory.removePhoto(photoId);
        setState((state) => ({ storedIds: omitId(state.storedIds, photoId) }));
        await getState().dequeueUpload(photoId);
      }
    },
  }));
}
