import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage, PhotoDirectory } from '../storageServices';

const PHOTO_EXTENSION = '.jpg';

function ensureDirectory(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

/** Creates the parent directory on each call, because the system can clear the cache at any time. */
export function prepareExportFile(fileName: string): File {
  return new File(ensureDirectory(new Directory(Paths.cache, 'exports')), fileName);
}

function openPhotoDirectory(directoryName: string): PhotoDirectory {
  const directory = new Directory(Paths.document, 'photos', directoryName);

  function getPhotoFile(photoId: string): File {
    return new File(directory, photoId + PHOTO_EXTENSION);
  }

  return {
    async listPhotoIds() {
      if (!directory.exists) return [];
      return directory.list().map((file) => Paths.basename(file.name, PHOTO_EXTENSION));
    },
    async getPhotoUri(photoId) {
      const file = getPhotoFile(photoId);
      return file.exists ? file.uri : null;
    },
    async readPhoto(photoId) {
      const file = getPhotoFile(photoId);
      return file.exists ? file.bytes() : null;
    },
    async writePhoto(photoId, jpegBytes) {
      // `write` is not atomic: on a full disk it would leave a truncated photo in `directory`.
      const temporaryFile = new File(Paths.cache, photoId + PHOTO_EXTENSION);
      temporaryFile.write(jpegBytes);
      ensureDirectory(directory);
      await temporaryFile.move(getPhotoFile(photoId), { overwrite: true });
    },
    async removePhoto(photoId) {
      const file = getPhotoFile(photoId);
      if (file.exists) file.delete();
    },
  };
}

export const fileStorage: FileStorage = {
  openPhotoDirectory,
  async writeExportFile(fileName, text) {
    const file = prepareExportFile(fileName);
    file.write(text);
    return file.uri;
  },
};
