import type { Language } from './api/common';
import type { Device } from './api/devices';
import type { Credentials, Send } from './client';

/**
 * Room for whole articles. Hundreds of them would overflow AsyncStorage, which holds 6 MB on
 * Android and about 5 MB in a browser.
 */
export interface ArticleStorage {
  keys(): Promise<string[]>;
  getMany(keys: string[]): Promise<(string | null | undefined)[]>;
  setMany(entries: [key: string, value: string][]): Promise<void>;
  deleteMany(keys: string[]): Promise<void>;
}

type Unsubscribe = () => void;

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

/**
 * None can arrive in a browser (`unsupported`), or where the system runs no background task, as in
 * Expo Go and the iOS simulator (`noBackgroundTasks`).
 */
export type NotificationPermission =
  'granted' | 'denied' | 'undetermined' | 'unsupported' | 'noBackgroundTasks';

export interface PushChannel {
  getPermission(): Promise<NotificationPermission>;
  /** `channelName` is what the system's settings call these notifications. */
  requestPermission(channelName: string): Promise<NotificationPermission>;
  /** Names this installation to the server; null where nothing can be delivered. */
  getToken(): Promise<Device | null>;
  /** Also reports the tap that started the app. */
  onOpen(listener: () => void): Unsubscribe;
  /** Starts collecting messages while the app is closed. */
  start(channelName: string): Promise<void>;
  stop(): Promise<void>;
  /** Raises a notification in place of the last one, now or at the given moment. */
  show(text: string, at: Date | null): Promise<void>;
  /** Takes back the notification that is showing or waiting. */
  withdraw(): Promise<void>;
  openSettings(): Promise<void>;
}

type ShareOutcome = 'shared' | 'copied' | 'dismissed' | 'failed';

interface TextFile {
  /** With its extension. */
  name: string;
  mimeType: string;
  text: string;
}

/** Everything that the app asks of the device. */
export interface Platform {
  storage: KeyValueStorage;
  articleStorage: ArticleStorage;
  credentials: CredentialStore;
  push: PushChannel;
  deviceLanguage: Language;
  server: {
    address: string;
    /** The web app is fixed to the origin of its page; a phone's reader can name another. */
    fixed: boolean;
    /** Whether this build may use plain HTTP within a local network. */
    allowHttp: boolean;
  };
  onConnectionChange(listener: (connected: boolean) => void): Unsubscribe;
  /** Another copy of the app, in another browser tab, has written this row of `storage`. */
  onStorageChange(listener: (key: string) => void): Unsubscribe;
  onForeground(listener: () => void): Unsubscribe;
  onBackground(listener: () => void): Unsubscribe;
  openInBrowser(url: string): Promise<void>;
  shareLink(link: { title: string; url: string }): Promise<ShareOutcome>;
  /** A phone's share sheet, which never tells what was chosen, or a browser's download. */
  shareFile(file: TextFile): Promise<'offered' | 'downloaded' | 'failed'>;
  /** Removes the copies that `shareFile` left on the device. */
  removeSharedFiles(): Promise<void>;
  /** Tells whether the text is on the clipboard. */
  copyText(text: string): Promise<boolean>;
}

/** All that the store and the background task need from outside. */
export interface Surroundings {
  send: Send;
  platform: Platform;
  now: () => Date;
}
