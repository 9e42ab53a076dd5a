import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { AppState, Platform as System, type AppStateStatus } from 'react-native';
import { z } from 'zod';
import { languageSchema } from '../../types/api/common';
import type { CredentialStore, Platform, Surroundings } from '../../types/platform';
import { createSend, httpsOnly } from '../api/send';
import { pushChannel } from './pushChannel';
import { openInBrowser, removeSharedFiles, shareFile, shareLink } from './sharing';
import { articleStorage, onStorageChange, secrets } from './storage';

const CREDENTIALS_KEY = 'credentials.v1';
const credentialsSchema = z.object({ server: z.string(), token: z.string() }).nullable();

const credentials: CredentialStore = {
  async read() {
    try {
      return credentialsSchema.parse(
        JSON.parse((await secrets.getItem(CREDENTIALS_KEY)) ?? 'null'),
      );
    } catch {
      // Android cannot decrypt what came from another phone's backup. Signing in mends that.
      return null;
    }
  },
  write: (written) => secrets.setItem(CREDENTIALS_KEY, JSON.stringify(written)),
  clear: () => secrets.removeItem(CREDENTIALS_KEY),
};

function serverOfBuild(): Platform['server'] {
  if (System.OS === 'web') return { address: location.origin, fixed: true, allowHttp: true };
  return {
    address: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
    fixed: false,
    allowHttp: __DEV__ || Constants.expoConfig?.extra?.allowHttp === true,
  };
}

function onAppState(wanted: AppStateStatus): Platform['onForeground'] {
  return (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === wanted) listener();
    });
    return () => subscription.remove();
  };
}

/**
 * Resolves once the reader can see the app. iOS mounts the whole app to run a background task, and
 * that must not count as a visit to the feed.
 */
export function whenShown(): Promise<void> {
  if (AppState.currentState !== 'background') return Promise.resolve();
  return new Promise((resolve) => {
    const stop = onAppState('active')(() => {
      stop();
      resolve();
    });
  });
}

/** The real device, network and clock. A file's `.web.ts` twin replaces it in the web build. */
export function realSurroundings(): Surroundings {
  // By default NetInfo polls an address of Google's to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const platform: Platform = {
    storage: AsyncStorage,
    articleStorage,
    credentials,
    push: pushChannel,
    deviceLanguage: languageSchema.catch('en').parse(getLocales()[0].languageCode),
    server: serverOfBuild(),
    onConnectionChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    onStorageChange,
    onForeground: onAppState('active'),
    onBackground: onAppState('background'),
    openInBrowser,
    shareLink,
    shareFile,
    removeSharedFiles,
    copyText: (text) => setStringAsync(text).catch(() => false),
  };
  const send = platform.server.allowHttp ? createSend() : httpsOnly(createSend());
  return { platform, send, now: () => new Date() };
}
