import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import { getLocales } from 'expo-localization';
import { AppState, type AppStateStatus } from 'react-native';
import { languageSchema } from '../../types/api/common';
import type { Platform } from '../../types/platform';
import { articleStorage } from './articleStorage';
import { credentialStore } from './credentialStore';
import { defaultServer } from './defaultServer';
import { openInBrowser, shareFile, shareLink } from './links';
import { pushChannel } from './pushChannel';
import { onStorageChange } from './storageChanges';

function onAppState(wanted: AppStateStatus): Platform['onForeground'] {
  return (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === wanted) listener();
    });
    return () => subscription.remove();
  };
}

/** The real device. Files with a `.web.ts` twin are swapped for it in the web build. */
export function createPlatform(): Platform {
  // By default NetInfo polls an address of Google's to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    storage: AsyncStorage,
    articleStorage,
    credentials: credentialStore,
    push: pushChannel,
    deviceLanguage: languageSchema.catch('en').parse(getLocales()[0].languageCode),
    server: defaultServer,
    onConnectionChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    onStorageChange,
    onForeground: onAppState('active'),
    onBackground: onAppState('background'),
    openInBrowser,
    shareLink,
    shareFile,
    copyText: (text) => setStringAsync(text).catch(() => false),
  };
}
