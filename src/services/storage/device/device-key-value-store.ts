import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../key-value-store';

export const deviceKeyValueStore: KeyValueStore = {
  listKeys: () => AsyncStorage.getAllKeys(),
  readValues: async (keys) => {
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => value);
  },
  // AsyncStorage rejects an empty batch.
  writeEntries: async (entries) => {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  deleteKeys: async (keys) => {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
