import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { languageSchema } from '../../types/api/common';
import type { Platform } from '../../types/platform';
import { credentialStore } from './credentialStore';
import { defaultServer } from './defaultServer';
import { openInBrowser, shareLink } from './links';
import { pushChannel } from './pushChannel';

/** The real device. Files with a `.web.ts` twin are swapped for it in the web build. */
export function createPlatform(): Platform {
  // By default NetInfo polls an address of Google's to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    storage: AsyncStorage,
    credentials: credentialStore,
    push: pushChannel,
    deviceLanguage: languageSchema.catch('en').parse(getLocales()[0].languageCode),
    server: defaultServer,
    onConnectionChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    onForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
    openInBrowser,
    shareLink,
  };
}
