import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../storageServices';

// AsyncStorage's batch methods throw on an empty list.
export const keyValueStorage: KeyValueStorage = {
  listKeys: () => AsyncStorage.getAllKeys(),
  async readValues(keys) {
    if (keys.length === 0) return [];
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => value);
  },
  async writeEntries(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async removeKeys(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
