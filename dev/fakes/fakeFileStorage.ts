import type { FileStorage, PhotoDirectory } from '../../src/services/storageServices';
import { encodeExportFileUri } from './exportFileUri';

function createPhotoDirectory(directoryName: string): PhotoDirectory {
  if (!/^[\w-]+$/.test(directoryName)) {
    throw new Error(`directoryName must match [\\w-]+; received "${directoryName}"`);
  }
  const bytesByPhotoId = new Map<string, Uint8Array<ArrayBuffer>>();
  return {
    listPhotoIds: async () => [...bytesByPhotoId.keys()],
    getPhotoUri: async (photoId) =>
      bytesByPhotoId.has(photoId) ? `file:///${directoryName}/${photoId}.jpg` : null,
    readPhoto: async (photoId) => bytesByPhotoId.get(photoId) ?? null,
    async writePhoto(photoId, jpegBytes) {
      bytesByPhotoId.set(photoId, jpegBytes);
    },
    async removePhoto(photoId) {
      bytesByPhotoId.delete(photoId);
    },
  };
}

export function createFakeFileStorage(): FileStorage {
  const directoryByName = new Map<string, PhotoDirectory>();
  return {
    openPhotoDirectory(directoryName) {
      const directory = directoryByName.get(directoryName) ?? createPhotoDirectory(directoryName);
      directoryByName.set(directoryName, directory);
      return directory;
    },
    writeExportFile: async (fileName, text) => encodeExportFileUri({ fileName, text }),
  };
}
