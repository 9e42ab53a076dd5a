import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Filters } from '../../../types/api/catalog';
import type { FailureKind } from '../../../types/client';
import type { RootState } from '../rootState';

export interface CatalogState {
  filters: Filters | null;
  /** Why the last attempt to load it failed. */
  failure: FailureKind | null;
}

declare module '../rootState' {
  interface RootState {
    catalog: CatalogState;
  }
}

const initialState: CatalogState = { filters: null, failure: null };

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    catalogReceived: (_, { payload }: PayloadAction<Filters>) => ({
      filters: payload,
      failure: null,
    }),
    catalogFailureSet(state, { payload }: PayloadAction<FailureKind | null>) {
      state.failure = payload;
    },
  },
});

export const { catalogReceived, catalogFailureSet } = catalogSlice.actions;

export const selectCatalog = (state: RootState): Filters | null => state.catalog.filters;
