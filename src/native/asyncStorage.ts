import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../shared/services/deviceServices';

export const asyncStorage: KeyValueStore = {
  getItem: (key) => AsyncStorage.getItem(key),
  getItems: (keys) => AsyncStorage.multiGet(keys),
  getKeys: () => AsyncStorage.getAllKeys(),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  // AsyncStorage throws on an empty list of entries.
  async setItems(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  removeItems: (keys) => AsyncStorage.multiRemove(keys),
};
