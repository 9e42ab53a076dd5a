import type { Language } from './api/common';
import type { ArticleStorage } from './articleStorage';
import type { Credentials } from './client';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface CredentialStore {
  read(): Promise<Credentials | null>;
  write(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

export interface PushChannel {
  getPermission(): Promise<NotificationPermission>;
  /** `channelName` is what the system's settings call these notifications. */
  requestPermission(channelName: string): Promise<NotificationPermission>;
  /** Names this installation to the server; null where nothing can be delivered. */
  getToken(): Promise<{ token: string; platform: 'ios' | 'android' } | null>;
  /** Also reports the tap that started the app. */
  onOpen(listener: () => void): Unsubscribe;
  /** Starts collecting messages while the app is closed. */
  start(): Promise<void>;
  /** Stops collecting, and withdraws whatever is waiting or showing. */
  stop(): Promise<void>;
  openSettings(): Promise<void>;
}

export type ShareOutcome = 'shared' | 'copied' | 'dismissed' | 'failed';

/** Everything that the app asks of the device. */
export interface Platform {
  storage: KeyValueStorage;
  articleStorage: ArticleStorage;
  credentials: CredentialStore;
  push: PushChannel;
  deviceLanguage: Language;
  /** The web app is `fixed` to the origin of its page; a phone's reader can name another. */
  server: { address: string; fixed: boolean };
  onConnectionChange(listener: (connected: boolean) => void): Unsubscribe;
  onForeground(listener: () => void): Unsubscribe;
  onBackground(listener: () => void): Unsubscribe;
  openInBrowser(url: string): Promise<void>;
  shareLink(link: { title: string; url: string }): Promise<ShareOutcome>;
}
