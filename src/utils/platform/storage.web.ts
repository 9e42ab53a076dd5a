import AsyncStorage from '@react-native-async-storage/async-storage';
import { delMany, getMany, keys, setMany } from 'idb-keyval';
import type { ArticleStorage, KeyValueStorage, Platform } from '../../types/platform';

export const articleStorage: ArticleStorage = { keys, getMany, setMany, deleteMany: delMany };

/** A browser has no keychain; its local storage is at least private to the page's origin. */
export const secrets: KeyValueStorage = AsyncStorage;

export const onStorageChange: Platform['onStorageChange'] = (listener) => {
  const onEvent = ({ key }: StorageEvent): void => void (key && listener(key));
  window.addEventListener('storage', onEvent);
  return () => window.removeEventListener('storage', onEvent);
};

// A tab that another has signed out, or in as someone else, must not go on showing its reader.
onStorageChange((key) => {
  if (key.startsWith('credentials.')) location.reload();
});
