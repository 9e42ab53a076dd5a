import * as SecureStore from 'expo-secure-store';
import { SQLiteStorage } from 'expo-sqlite/kv-store';
import type { ArticleStorage, KeyValueStorage, Platform } from '../../types/platform';

const database = new SQLiteStorage('articles');

export const articleStorage: ArticleStorage = {
  keys: () => database.getAllKeys(),
  getMany: async (keys) => (await database.multiGet(keys)).map(([, value]) => value),
  setMany: (entries) => database.multiSet(entries),
  deleteMany: (keys) => database.multiRemove(keys),
};

// The background task needs the token while the phone is locked; no backup carries it elsewhere.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};

/** A phone runs one copy of the app, so nothing else writes to its storage. */
export const onStorageChange: Platform['onStorageChange'] = () => () => undefined;
