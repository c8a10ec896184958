import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

/** One JSON value under one key of a store that has `getItem`, `setItem` and `removeItem`. */
export const jsonSlot = (storage, key) => ({
  read: async () => JSON.parse(await storage.getItem(key)),
  write: async (value) => storage.setItem(key, JSON.stringify(value)),
  clear: async () => storage.removeItem(key),
});

const keychain = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) =>
    SecureStore.setItemAsync(key, value, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};

export const session = jsonSlot(keychain, 'session');
export const preferences = jsonSlot(AsyncStorage, 'preferences');
