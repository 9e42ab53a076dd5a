import { createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { getFilters, type Filters } from '../../../types/api/catalog';
import type { FailureKind } from '../../../types/client';
import { api, failureOf, request } from '../api';
import type { AppThunk, Feature, RootState } from '../rootState';

/** The last catalog that the server gave, kept for starting offline. */
interface CatalogState {
  filters: Filters | null;
}

declare module '../rootState' {
  interface RootState {
    catalog: CatalogState;
  }
}

const { catalog: endpoint } = api.injectEndpoints({
  endpoints: (build) => ({
    catalog: build.query<Filters, void>({
      query: () => request(getFilters, {}),
      keepUnusedDataFor: Infinity,
    }),
  }),
}).endpoints;

const catalogSlice = createSlice({
  name: 'catalog',
  initialState: { filters: null } as CatalogState,
  reducers: {},
  // An unchanged catalog keeps its identity, on which every index and row built from it rests.
  extraReducers: (builder) =>
    builder.addMatcher(endpoint.matchFulfilled, (state, { payload }) =>
      copyWithStructuralSharing(original(state), { ...state, filters: payload }),
    ),
});

export const loadCatalog = (): AppThunk<Promise<unknown>> => (dispatch) =>
  dispatch(endpoint.initiate(undefined, { forceRefetch: true, subscribe: false }));

export const catalogFeature: Feature<CatalogState> = {
  reducer: catalogSlice.reducer,
  persist: { version: 1, fields: ['filters'] },
  sync: loadCatalog,
};

export const selectCatalog = (state: RootState): Filters | null => state.catalog.filters;

const selectRequest = endpoint.select();

/** Why the last attempt to load it failed. */
export function selectCatalogFailure(state: RootState): FailureKind | null {
  const { isError, error } = selectRequest(state);
  return (isError && failureOf(error)?.kind) || null;
}
