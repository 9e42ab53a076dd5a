import { configureStore, type Store } from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';
import type { Send } from '../../types/client';
import type { Platform } from '../../types/platform';
import { adoptRow } from './adoptRow';
import { offlineChanged, storageFailedChanged } from './connection/connectionSlice';
import { createClient } from './createClient';
import { createRootReducer } from './createRootReducer';
import { createSync } from './createSync';
import { deviceFeatures, readerFeatures } from './features';
import { reportFailedWrites } from './reportFailedWrites';
import type { AppDispatch, RootState, Services } from './rootState';
import { expireSession } from './session/endSession';
import { resumeSession } from './session/startSession';

export interface AppStore {
  store: Store<RootState> & { dispatch: AppDispatch };
  persistor: Persistor;
  services: Services;
  /** Reads the device's storage, resumes the session and starts syncing. */
  start: () => Promise<void>;
  stop: () => void;
}

interface Surroundings {
  send: Send;
  platform: Platform;
  now: () => Date;
}

export function createAppStore({ send, platform, now }: Surroundings): AppStore {
  const setOffline = (offline: boolean): void => {
    if (store.getState().connection.offline !== offline) store.dispatch(offlineChanged(offline));
  };
  const services: Services = {
    ...createClient({
      send,
      publicServer: () => store.getState().connection.server,
      onReach: (reached) => setOffline(!reached),
      onUnauthorized: () => void store.dispatch(expireSession()),
    }),
    platform,
    now,
    sync: (reason) => sync.run(reason),
    countUnsynced: () => sync.countUnsynced(),
    flush: () => persistor.flush(),
  };
  const store: AppStore['store'] = configureStore({
    reducer: createRootReducer(
      reportFailedWrites(platform.storage, (failed) =>
        store.dispatch(storageFailedChanged(failed)),
      ),
    ),
    // Both checks walk the whole article cache after every action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }),
  });
  const sync = createSync(Object.values({ ...deviceFeatures, ...readerFeatures }), store);

  let onRehydrated = (): void => undefined;
  const rehydrated = new Promise<void>((resolve) => (onRehydrated = resolve));
  const persistor = persistStore(store, null, onRehydrated);
  const subscriptions = [sync.stop];

  async function start(): Promise<void> {
    await rehydrated;
    subscriptions.push(
      store.subscribe(sync.watch),
      platform.onConnectionChange(sync.onConnectionChange),
      platform.onStorageChange((row) => void store.dispatch(adoptRow(row))),
      platform.onForeground(() => void sync.run('foreground')),
    );
    await store.dispatch(resumeSession());
  }

  return { store, persistor, services, start, stop: () => subscriptions.forEach((end) => end()) };
}
