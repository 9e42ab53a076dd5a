import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { createMigrate, persistReducer } from 'redux-persist';
import type { KeyValueStorage } from '../../types/platform';
import type { Feature } from './feature';
import { deviceFeatures, readerFeatures } from './features';
import type { RootState } from './rootState';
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

export function createRootReducer(storage: KeyValueStorage): Reducer<RootState> {
  const entries = (features: object): [string, AnyFeature][] => Object.entries(features);
  const reducers = [
    ...entries(deviceFeatures).map(([key, each]) => [key, persisted(key, each, storage)]),
    ...entries(readerFeatures).map(([key, each]) => [
      key,
      persisted(key, emptiedOnLeaving(each), storage),
    ]),
  ];
  return combineReducers(Object.fromEntries(reducers)) as unknown as Reducer<RootState>;
}
