import { useState } from 'react';

const MAX_ADDED_KEY_COUNT = 10;

/**
 * Returns the latest of `keys` that were added one at a time since mounting, as a form adds them.
 * Keys that arrive together come from a sync and are omitted.
 */
export function useAddedKeys(keys: readonly string[]): readonly string[] {
  const [previousKeys, setPreviousKeys] = useState(() => new Set(keys));
  const [addedKeys, setAddedKeys] = useState<readonly string[]>([]);
  const currentKeys = new Set(keys);
  const newKeys = keys.filter((key) => !previousKeys.has(key));

  if (newKeys.length > 0 || currentKeys.size !== previousKeys.size) setPreviousKeys(currentKeys);
  if (newKeys.length === 1) setAddedKeys([...addedKeys, ...newKeys].slice(-MAX_ADDED_KEY_COUNT));
  return addedKeys;
}
