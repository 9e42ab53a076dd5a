import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  getStoredState,
  KEY_PREFIX,
  persistReducer,
  REHYDRATE,
  type PersistedState,
} from 'redux-persist';
import type { KeyValueStorage } from '../../types/platform';
import { api } from './api';
import { deviceFeatures, readerFeatures } from './features';
import type { AppThunk, Feature, RootState } from './rootState';
import { readerLeft } from './session/sessionSlice';

type AnyFeature = Feature<Record<string, unknown>>;

function emptiedOnLeaving({ reducer, ...feature }: AnyFeature): AnyFeature {
  return {
    ...feature,
    reducer: (state, action) => reducer(readerLeft.match(action) ? undefined : state, action),
  };
}

function persisted(key: string, feature: AnyFeature, storage: KeyValueStorage): Reducer {
  const { reducer, persist } = feature;
  if (!persist) return reducer;
  return persistReducer(
    {
      key,
      storage,
      version: persist.version,
      whitelist: persist.fields,
      migrate: createMigrate(persist.migrations ?? {}),
      // By default a read that takes five seconds is given up, and the row then overwritten.
      timeout: 0,
    },
    reducer,
  );
}

/** Every feature's reducer, each with its own row in `storage`. */
export function createRootReducer(storage: KeyValueStorage): Reducer<RootState> {
  const entries = (features: object): [string, AnyFeature][] => Object.entries(features);
  const reducers = [
    [api.reducerPath, api.reducer],
    ...entries(deviceFeatures).map(([key, each]) => [key, persisted(key, each, storage)]),
    ...entries(readerFeatures).map(([key, each]) => [
      key,
      persisted(key, emptiedOnLeaving(each), storage),
    ]),
  ];
  return combineReducers(Object.fromEntries(reducers)) as unknown as Reducer<RootState>;
}

/** Tells after each write whether any row on the device is behind, as on a full phone. */
export function reportFailedWrites(
  storage: KeyValueStorage,
  report: (failed: boolean) => void,
): KeyValueStorage {
  const behind = new Set<string>();
  return {
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    async setItem(key, value) {
      const failedBefore = behind.size > 0;
      await storage.setItem(key, value).then(
        () => behind.delete(key),
        () => behind.add(key),
      );
      if (failedBefore !== behind.size > 0) report(!failedBefore);
    },
  };
}

/**
 * Takes over a row that another browser tab wrote, if it can hold unsent changes. This tab's next
 * write would otherwise replace them.
 */
export const adoptRow =
  (row: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { platform: { storage } }) => {
    for (const [key, { unsynced, persist }] of Object.entries(readerFeatures)) {
      if (row !== KEY_PREFIX + key || !unsynced) continue;
      const payload = (await getStoredState({ key, storage })) as PersistedState;
      if (payload?._persist.version === persist?.version)
        dispatch({ type: REHYDRATE, key, payload });
    }
  };
