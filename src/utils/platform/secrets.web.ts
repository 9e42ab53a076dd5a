import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../types/platform';
import { onStorageChange } from './storageChanges';

/** A browser has no keychain; its local storage is at least private to the page's origin. */
export const secrets: KeyValueStorage = AsyncStorage;

// A tab that another has signed out, or in as someone else, must not go on showing its reader.
onStorageChange((key) => {
  if (key.startsWith('credentials.')) location.reload();
});
