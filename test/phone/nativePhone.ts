/* eslint-disable @typescript-eslint/no-require-imports -- each launch loads the app afresh */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { signIn, signOut } from '../../src/types/api/accounts';
import { registerDevice } from '../../src/types/api/devices';
import { getHealth } from '../../src/types/api/health';
import { SERVER } from '../fakeDevice';
import { fakeServer } from '../fakeServer';
import { readerReplies } from '../readerReplies';
import { signedInRows } from '../signedInRows';
import { testFeedItem, testFeedPage } from '../testArticles';
import { READER } from '../testStore';
import { expoModules } from './expoModules';
import { networkState, reactNativeModules } from './reactNativeModules';

export const OS = process.env.EXPO_OS;
export const SESSION = { token: 'token-1', user: READER, onboarded: true };

const phones = [];
afterEach(() => {
  console.warn.mockRestore?.();
  for (const phone of phones.splice(0)) {
    phone.kill();
    rmSync(phone.folder, { recursive: true });
  }
});

/** Loads a new copy of every module, on this phone's stand-ins. */
function boot(phone) {
  jest.resetModules();
  jest.unmock('react-native/Libraries/AppState/AppState');
  globalThis.__DEV__ = phone.build === 'expoGo';
  // Expo's packages warn of what Expo Go lacks, and that no development server answers.
  if (phone.build === 'expoGo') jest.spyOn(console, 'warn').mockImplementation(() => {});

  const emit = (name, body) => require('react-native').DeviceEventEmitter.emit(name, body);
  const { default: nativeModules } = require('react-native/Libraries/BatchedBridge/NativeModules');
  for (const [name, value] of Object.entries(reactNativeModules(phone, emit))) {
    Object.defineProperty(nativeModules, name, { value, configurable: true });
  }
  globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;

  const { modules, ...system } = expoModules(phone);
  const core = require('expo-modules-core');
  const { requireOptionalNativeModule: presetModule } = core;
  const find = (name) => (name in modules ? modules[name] : presetModule(name));
  core.requireOptionalNativeModule = core.requireNativeModule = find;

  require('../../index');
  return { ...system, emit, ...require('@testing-library/react-native/pure') };
}

/**
 * A phone that runs `index.ts` and `App.tsx` with the real adapters and their packages. Only the
 * native modules are stood in for, and what they hold lasts from one launch to the next.
 * `build` is 'release', 'allowHttp' or 'expoGo'.
 */
export function nativePhone({ build = 'release', signedIn = true, ...serving } = {}) {
  const server = fakeServer();
  readerReplies({ page: testFeedPage([testFeedItem('1'), testFeedItem('2')]), ...serving })(server);
  server.on(getHealth, () => ({ ok: true, sample: false }));
  server.on(signIn, () => SESSION);
  for (const route of [signOut, registerDevice]) server.on(route, () => ({ ok: true }));

  let running;
  async function happen(event = () => {}) {
    await running.act(async () => void event());
    for (let turn = 0; turn < 5; turn++) await running.act(() => jest.advanceTimersByTimeAsync(20));
  }

  const phone = {
    ...{ os: OS, build, server, language: 'en', online: true, locked: false, appState: 'active' },
    ...{ rows: new Map(), keychain: new Map(), tasks: new Map(), openDatabases: [] },
    ...{ requests: [], taskResults: [], browsed: [], shared: [], clipboard: '', exits: 0 },
    folder: mkdtempSync(join(tmpdir(), 'phone-')),
    /** `answer` is what the reader says to the system's question; `all` are showing or waiting. */
    notifications: {
      ...{ permission: 'undetermined', answer: 'granted', prompts: 0, channels: {}, all: [] },
    },

    /** Puts a device's rows where the app keeps them. */
    holds({ 'credentials.v1': value, ...rows }) {
      phone.keychain.set('credentials.v1', { value, accessible: 1 });
      Object.entries(rows).forEach((row) => phone.rows.set(...row));
    },

    /** `before` is what the system does once the bundle has loaded and before anything is drawn. */
    async launch({ appState = 'active', drawn = true, before = () => {} } = {}) {
      phone.kill();
      phone.appState = appState;
      running = boot(phone);
      before(running);
      const app = require('react').createElement(require('../../App').App);
      if (drawn) phone.screen = running.render(app);
      await happen();
    },
    kill() {
      running?.cleanup();
      running = undefined;
      jest.clearAllTimers();
      phone.openDatabases.splice(0).forEach((database) => database.close());
    },

    shows: (text) => phone.screen.queryAllByText(text).length > 0,
    happen,
    press: (name, role = 'button') =>
      happen(() => running.fireEvent.press(phone.screen.getAllByRole(role, { name })[0])),
    openTab: (name) => phone.press(new RegExp(`^${name}$`), OS === 'ios' ? 'button' : 'tab'),
    type: (label, text) =>
      happen(() => running.fireEvent.changeText(phone.screen.getByLabelText(label), text)),
    async signIn(address = SERVER) {
      await phone.type('Server address', address);
      await phone.type('Email', READER.email);
      await phone.type('Password', 'long enough');
      await phone.press('Sign in');
    },

    wakeTasks: () => happen(running.wakeTasks),
    tapNotification: () => happen(running.tapNotification),
    pressBack: () => happen(() => running.emit('hardwareBackPress')),
    moveTo(appState) {
      phone.appState = appState;
      return happen(() => running.emit('appStateDidChange', { app_state: appState }));
    },
    setOnline(online) {
      phone.online = online;
      return happen(() => running.emit('netInfo.networkStatusDidChange', networkState(phone)));
    },
  };
  if (signedIn) phone.holds(signedInRows(SERVER, SESSION));
  jest.setSystemTime(new Date(2026, 2, 10, 12));
  phones.push(phone);
  return phone;
}
