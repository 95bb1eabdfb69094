/** Persistent strings. Each method accepts an empty list, and rejects when storage fails. */
export interface KeyValueStorage {
  listKeys: () => Promise<readonly string[]>;
  /** Returns one value per key, in the order of `keys`; null for a key that is not stored. */
  readValues: (keys: readonly string[]) => Promise<(string | null)[]>;
  /** Not atomic: a failure or a crash can leave only some entries written. */
  writeEntries: (entries: readonly (readonly [key: string, value: string])[]) => Promise<void>;
  removeKeys: (keys: readonly string[]) => Promise<void>;
}

/** The session token, in the keychain or keystore. On iOS it survives an uninstall. */
export interface TokenStorage {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  removeToken: () => Promise<void>;
}

/** The JPEG files in one directory, by photo id. */
export interface PhotoDirectory {
  listPhotoIds: () => Promise<string[]>;
  /** Returns null when the photo is not on this device. A URI is valid until the app restarts. */
  getPhotoUri: (photoId: string) => Promise<string | null>;
  readPhoto: (photoId: string) => Promise<Uint8Array<ArrayBuffer> | null>;
  writePhoto: (photoId: string, jpegBytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  removePhoto: (photoId: string) => Promise<void>;
}

export interface FileStorage {
  /** Returns a persistent directory. `directoryName` has only letters, digits, `-` and `_`. */
  openPhotoDirectory: (directoryName: string) => PhotoDirectory;
  /** Writes UTF-8 to the cache, replacing a file of that name, and returns its URI. */
  writeExportFile: (fileName: string, text: string) => Promise<string>;
}
