import type { KeyValueStorage } from '../../src/services/storageServices';

// Android stores a longer value but cannot read it back.
const MAX_READABLE_VALUE_LENGTH = 2 * 1024 * 1024;

export interface FakeKeyValueStorage extends KeyValueStorage {
  storedValues: Map<string, string>;
  setReadsFailing: (isFailing: boolean) => void;
  setWritesFailing: (isFailing: boolean) => void;
  /** Writes or removes `keyCount` more keys and then fails, even in the middle of a call. */
  failWritesAfter: (keyCount: number) => void;
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const storedValues = new Map<string, string>();
  let isReadFailing = false;
  let remainingWriteCount = Infinity;

  function requireReadable(): void {
    if (isReadFailing) throw new Error('Injected key-value storage read failure');
  }

  function countWrite(key: string): void {
    if (remainingWriteCount === 0) throw new Error(`Injected write failure at key "${key}"`);
    remainingWriteCount -= 1;
  }

  function readValue(key: string): string | null {
    const value = storedValues.get(key) ?? null;
    if (value !== null && value.length > MAX_READABLE_VALUE_LENGTH) {
      throw new Error(`Value of key "${key}" exceeds ${MAX_READABLE_VALUE_LENGTH} characters`);
    }
    return value;
  }

  return {
    storedValues,
    async listKeys() {
      requireReadable();
      return [...storedValues.keys()];
    },
    async readValues(keys) {
      requireReadable();
      return keys.map(readValue);
    },
    async writeEntries(entries) {
      for (const [key, value] of entries) {
        countWrite(key);
        storedValues.set(key, value);
      }
    },
    async removeKeys(keys) {
      for (const key of keys) {
        countWrite(key);
        storedValues.delete(key);
      }
    },
    setReadsFailing(isFailing) {
      isReadFailing = isFailing;
    },
    setWritesFailing(isFailing) {
      remainingWriteCount = isFailing ? 0 : Infinity;
    },
    failWritesAfter(keyCount) {
      remainingWriteCount = keyCount;
    },
  };
}
