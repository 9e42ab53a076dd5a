import { configureStore, type Store } from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';
import type { Surroundings } from '../../types/platform';
import { api, apiFeature } from './api';
import { noteResult, storageFailedChanged } from './connection/connectionSlice';
import { createClient } from './createClient';
import { createSync } from './createSync';
import { deviceFeatures, readerFeatures } from './features';
import { adoptRow, createRootReducer, reportFailedWrites } from './persistence';
import type { AppDispatch, RootState, Services } from './rootState';
import { loseSession } from './session/endSession';
import { resumeSession } from './session/startSession';

export interface AppStore {
  store: Store<RootState> & { dispatch: AppDispatch };
  persistor: Persistor;
  services: Services;
  /** Reads the device's storage, resumes the session and starts syncing. */
  start: () => Promise<void>;
  stop: () => void;
}

export function createAppStore({ send, platform, now }: Surroundings): AppStore {
  const services: Services = {
    ...createClient({
      send,
      publicServer: () => store.getState().connection.server,
      onResult: (result) => store.dispatch(noteResult(result)),
      onSessionEnded: (failure) => void store.dispatch(loseSession(failure)),
    }),
    platform,
    now,
    sync: (reason) => syncing.sync(reason),
    countUnsynced: () => syncing.countUnsynced(),
    sendUnsynced: () => syncing.sendUnsynced(),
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
      }).concat(api.middleware),
  });
  const syncing = createSync(
    Object.values({ ...deviceFeatures, ...readerFeatures, apiFeature }),
    store,
  );

  let onRehydrated = (): void => undefined;
  const rehydrated = new Promise<void>((resolve) => (onRehydrated = resolve));
  const persistor = persistStore(store, null, onRehydrated);
  const subscriptions = [syncing.stop];

  async function start(): Promise<void> {
    await rehydrated;
    subscriptions.push(
      store.subscribe(syncing.watch),
      platform.onConnectionChange(syncing.onConnectionChange),
      platform.onStorageChange((row) => void store.dispatch(adoptRow(row))),
      platform.onForeground(() => void syncing.sync('foreground')),
    );
    await store.dispatch(resumeSession());
  }

  return { store, persistor, services, start, stop: () => subscriptions.forEach((end) => end()) };
}
