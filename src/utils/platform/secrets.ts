import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from '../../types/platform';

// The background task needs the token while the phone is locked; no backup carries it elsewhere.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
