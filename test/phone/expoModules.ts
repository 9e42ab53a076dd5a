import Database from 'better-sqlite3';
import { EventEmitter } from 'node:events';

// Stand-ins for the Swift and Kotlin halves of Expo's packages, whose JavaScript runs as it is.
// Each follows the files named above it, in that package.

/** What every native module inherits. The name makes `LegacyEventEmitter` use it directly. */
function emitting(name: string) {
  const events = new EventEmitter();
  return {
    __expo_module_name__: name,
    emit: (event, body) => events.emit(event, body),
    addListener(event, listener) {
      events.on(event, listener);
      return { remove: () => events.off(event, listener) };
    },
  };
}

/** expo-notifications: NotificationPermissionsModule.kt, NotificationsEmitter.kt, EmitterModule.swift. */
function notifications(phone) {
  const state = phone.notifications;
  const android = phone.os === 'android';
  const permissions = async () => ({
    // Android 13 calls it denied until notifications are enabled, and allows one more question.
    status: state.permission === 'undetermined' && android ? 'denied' : state.permission,
    granted: state.permission === 'granted',
    canAskAgain: android ? state.prompts < 2 : state.permission !== 'denied',
    expires: 'never',
  });
  const emitter = emitting('ExpoNotificationsEmitter');
  let lastResponse = null;
  const keepOnly = (keep) => async () => void (state.all = state.all.filter(keep));
  const waits = ({ trigger }) => trigger?.timestamp > Date.now();
  return {
    tap() {
      const request = state.all.find((each) => !waits(each));
      if (!request) throw new Error('No notification is showing');
      state.all = state.all.filter((each) => each !== request);
      const actionIdentifier = 'expo.modules.notifications.actions.DEFAULT';
      lastResponse = { actionIdentifier, notification: { date: Date.now(), request } };
      emitter.emit('onDidReceiveNotificationResponse', lastResponse);
    },
    modules: {
      ExpoNotificationPermissionsModule: {
        getPermissionsAsync: permissions,
        async requestPermissionsAsync() {
          const asks = state.permission !== 'granted' && (await permissions()).canAskAgain;
          if (asks) Object.assign(state, { permission: state.answer, prompts: state.prompts + 1 });
          return permissions();
        },
      },
      ExpoNotificationChannelManager: {
        setNotificationChannelAsync: async (id, channel) => (state.channels[id] = channel),
      },
      ExpoNotificationChannelGroupManager: {},
      ExpoNotificationScheduler: {
        async scheduleNotificationAsync(identifier, content, trigger) {
          const others = state.all.filter((each) => each.identifier !== identifier);
          state.all = [...others, { identifier, content, trigger }];
          return identifier;
        },
        cancelAllScheduledNotificationsAsync: keepOnly((each) => !waits(each)),
      },
      ExpoNotificationPresenter: { dismissAllNotificationsAsync: keepOnly(waits) },
      ExpoNotificationsEmitter: {
        ...emitter,
        getLastNotificationResponse: () => lastResponse,
        clearLastNotificationResponse: () => void (lastResponse = null),
      },
      NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
    },
  };
}

/** expo-task-manager's TaskManagerModule and expo-background-task's BackgroundTaskModule. */
function tasks(phone) {
  const EVENT_NAME = 'TaskManager.executeTask';
  const manager = emitting('ExpoTaskManager');
  return {
    wake() {
      for (const taskName of phone.tasks.keys()) {
        manager.emit(EVENT_NAME, { data: {}, error: null, executionInfo: { taskName } });
      }
    },
    modules: {
      ExpoTaskManager: {
        ...manager,
        EVENT_NAME,
        isTaskRegisteredAsync: async (name) => phone.tasks.has(name),
        notifyTaskFinishedAsync: async (_name, { result }) => void phone.taskResults.push(result),
      },
      ExpoBackgroundTask: {
        getStatusAsync: async () => 2,
        registerTaskAsync: async (name, options) => void phone.tasks.set(name, options),
        unregisterTaskAsync: async (name) => void phone.tasks.delete(name),
      },
    },
  };
}

/** expo-secure-store: SecureStoreModule.swift, SecureStoreAccessible.swift and SecureStoreModule.kt. */
function secureStore(phone) {
  const ios = { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, WHEN_UNLOCKED: 5 };
  return {
    ...(phone.os === 'ios' && ios),
    async getValueWithKeyAsync(key) {
      const item = phone.keychain.get(key);
      const needsUnlock = phone.os === 'ios' && item?.accessible === ios.WHEN_UNLOCKED;
      if (item?.damaged || (phone.locked && needsUnlock)) throw new Error('Could not decrypt');
      return item?.value ?? null;
    },
    async setValueWithKeyAsync(value, key, { keychainAccessible = ios.WHEN_UNLOCKED }) {
      phone.keychain.set(key, { value, accessible: keychainAccessible });
    },
    deleteValueWithKeyAsync: async (key) => void phone.keychain.delete(key),
  };
}

/** expo-sqlite: NativeDatabase.ts and NativeStatement.ts, on real SQLite files. */
function sqlite(phone) {
  class NativeStatement {
    async runAsync(_database, params) {
      const values = Object.values(params);
      if (!this.prepared.reader) {
        const { changes, lastInsertRowid } = this.prepared.run(values);
        return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
      }
      this.rows = this.prepared.raw().all(values);
      return { changes: 0, lastInsertRowId: 0, firstRowValues: this.rows.shift() ?? [] };
    }
    stepAsync = async () => this.rows.shift() ?? null;
    getAllAsync = async () => this.rows.splice(0);
    getColumnNamesAsync = async () => this.prepared.columns().map(({ name }) => name);
    finalizeAsync = async () => {};
  }
  class NativeDatabase {
    constructor(path) {
      // Like the real one it does not wait for a lock, so overlapping writes fail here too.
      this.connection = new Database(path, { timeout: 0 });
      phone.openDatabases.push(this.connection);
    }
    initAsync = async () => {};
    closeAsync = async () => void this.connection.close();
    execAsync = async (source) => void this.connection.exec(source);
    prepareAsync = async (statement, source) => {
      statement.prepared = this.connection.prepare(source);
    };
  }
  return {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: phone.folder,
    ensureDatabasePathExistsAsync: async () => {},
  };
}

/** The modules of one launch, by native name, and the two things that the system does to them. */
export function expoModules(phone) {
  const [notifying, background] = [notifications(phone), tasks(phone)];
  const manifest = { scheme: 'neurodigest', extra: { allowHttp: phone.build === 'allowHttp' } };
  const modules = {
    ...notifying.modules,
    ...background.modules,
    ExpoSecureStore: secureStore(phone),
    ExpoSQLite: sqlite(phone),
    ExpoGo: phone.build === 'expoGo' ? { projectConfig: {} } : null,
    ExpoUpdates: null,
    ExponentConstants: { manifest: phone.os === 'android' ? JSON.stringify(manifest) : manifest },
    ExpoCrypto: { randomUUID: () => jest.requireActual('node:crypto').randomUUID() },
    ExpoLocalization: { getLocales: () => [{ languageCode: phone.language }] },
    ExpoWebBrowser: {
      openBrowserAsync: async (url) => (phone.browsed.push(url), { type: 'opened' }),
    },
    ExpoSharing: {
      shareAsync: async (uri, options) => void phone.shared.push({ uri, ...options }),
    },
    ExpoClipboard: { setStringAsync: async (text) => ((phone.clipboard = text), true) },
  };
  return { modules, tapNotification: notifying.tap, wakeTasks: background.wake };
}
