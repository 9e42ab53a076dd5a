import type { Credentials } from '../src/types/client';
import type { NotificationPermission, Platform, PushChannel } from '../src/types/platform';

export const SERVER = 'https://digest.example.org';

function events<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    listeners,
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    on(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** The push channel that records. `answer` is what the reader says to the system's question. */
function recordingPush() {
  const taps = events();
  let tapWaits = false;
  const state = {
    permission: 'undetermined' as NotificationPermission,
    answer: 'granted' as NotificationPermission,
    collecting: false,
    settingsOpened: 0,
    shown: [] as { text: string; at: Date | null }[],
    tap() {
      tapWaits = taps.listeners.size === 0;
      taps.emit();
    },
  };
  const channel: PushChannel = {
    getPermission: async () => state.permission,
    requestPermission: async () => (state.permission = state.answer),
    getToken: async () => ({ token: 'test-device', platform: 'ios' }),
    onOpen(listener) {
      if (tapWaits) listener();
      tapWaits = false;
      return taps.on(listener);
    },
    start: async () => void (state.collecting = true),
    stop: async () => void (state.collecting = false),
    show: async (text, at) => void state.shown.push({ text, at }),
    withdraw: async () => void (state.shown.length = 0),
    openSettings: async () => void state.settingsOpened++,
  };
  return { state, channel };
}

/** A phone in memory. Give the same `storage` to another one to restart the app. */
export function fakeDevice(storage = new Map<string, string>()) {
  const [connection, foreground, push] = [events<boolean>(), events(), recordingPush()];
  const background = events();
  const opened: string[] = [];
  const shared: { title: string; url: string }[] = [];
  const files: { name: string; mimeType: string; text: string }[] = [];
  const copied: string[] = [];
  const platform: Platform = {
    storage: {
      getItem: async (key) => storage.get(key) ?? null,
      setItem: async (key, value) => void storage.set(key, value),
      removeItem: async (key) => void storage.delete(key),
    },
    articleStorage: {
      keys: async () => [...storage.keys()].flatMap((key) => /^article:(.*)/.exec(key)?.[1] ?? []),
      getMany: async (keys) => keys.map((key) => storage.get(`article:${key}`)),
      setMany: async (rows) => rows.forEach(([key, value]) => storage.set(`article:${key}`, value)),
      deleteMany: async (keys) => keys.forEach((key) => storage.delete(`article:${key}`)),
    },
    credentials: {
      read: async () => JSON.parse(storage.get('credentials.v1') ?? 'null') as Credentials | null,
      write: async (credentials) => void storage.set('credentials.v1', JSON.stringify(credentials)),
      clear: async () => void storage.delete('credentials.v1'),
    },
    push: push.channel,
    deviceLanguage: 'en',
    server: { address: SERVER, fixed: false, allowHttp: false },
    onConnectionChange: connection.on,
    onStorageChange: () => () => undefined,
    onForeground: foreground.on,
    onBackground: background.on,
    openInBrowser: async (url) => void opened.push(url),
    shareLink: async (link) => (shared.push(link), 'shared'),
    shareFile: async (file) => (files.push(file), 'offered'),
    removeSharedFiles: async () => void (files.length = 0),
    copyText: async (text) => (copied.push(text), true),
  };
  return {
    platform,
    storage,
    opened,
    shared,
    files,
    copied,
    push: push.state,
    setConnected: connection.emit,
    foreground: () => foreground.emit(),
    background: () => background.emit(),
  };
}
export type FakeDevice = ReturnType<typeof fakeDevice>;
