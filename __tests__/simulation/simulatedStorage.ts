import { createFakeKeyValueStorage } from '../../dev/fakes/fakeKeyValueStorage';

const TOKEN_KEY = 'token';

/** One device's persistent state. After a scheduled kill, no further write takes effect. */
export function createSimulatedStorage() {
  const storage = createFakeKeyValueStorage();
  let isKillScheduled = false;
  let writeError = null;

  function recordWriteError(error) {
    writeError ??= error;
    throw error;
  }

  const keyValueStorage = {
    ...storage,
    writeEntries: (entries) => storage.writeEntries(entries).catch(recordWriteError),
    removeKeys: (keys) => storage.removeKeys(keys).catch(recordWriteError),
  };

  // The token shares the write count, so a kill can also fall between the two kinds of storage.
  const tokenStorage = {
    readToken: async () => storage.storedValues.get(TOKEN_KEY) ?? null,
    writeToken: (token) => keyValueStorage.writeEntries([[TOKEN_KEY, token]]),
    removeToken: () => keyValueStorage.removeKeys([TOKEN_KEY]),
  };

  function limitWrites(writeCount, { isKill }) {
    storage.failWritesAfter(writeCount);
    isKillScheduled = isKill;
    writeError = null;
  }

  function corruptBucket({ bucketIndex, isRemoved }) {
    const bucketKeys = [...storage.storedValues.keys()].filter((key) => key.includes('/records/'));
    if (bucketKeys.length === 0) return;
    const key = bucketKeys[bucketIndex % bucketKeys.length];
    if (isRemoved) storage.storedValues.delete(key);
    else storage.storedValues.set(key, '[{"id":');
  }

  return {
    services: { keyValueStorage, tokenStorage },
    corruptBucket,
    scheduleKill: (writeCount) => limitWrites(writeCount, { isKill: true }),
    failWritesAfter: (writeCount) => limitWrites(writeCount, { isKill: false }),
    allowWrites: () => limitWrites(Infinity, { isKill: false }),
    hasFailedWrite: () => writeError !== null,
    /** Returns the error of the write at which the app was killed, or null while it runs. */
    getKillError: () => (isKillScheduled ? writeError : null),
  };
}
