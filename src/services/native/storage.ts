import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../types';

export function createNativeStorage(): KeyValueStorage {
  return {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    multiGet: (keys) => AsyncStorage.multiGet(keys),

    // One transaction on Android. On iOS a rejected call can have stored some of the entries.
    async multiSet(entries) {
      // AsyncStorage throws on an empty list.
      if (entries.length > 0) {
        await AsyncStorage.multiSet(entries);
      }
    },

    multiRemove: (keys) => AsyncStorage.multiRemove(keys),
  };
}
