import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../../../types/api/common';
import {
  postSearch,
  RESULTS_PER_PAGE,
  type SearchPage,
  type SearchScope,
} from '../../../types/api/search';
import type { Selection } from '../../../types/api/selection';
import { fold } from '../../text/fold';
import { api, request } from '../api';
import type { Feature } from '../rootState';

export interface RecentSearch {
  query: string;
  scope: SearchScope;
  at: string;
}

interface SearchState {
  /** Newest first. */
  recent: RecentSearch[];
}

declare module '../rootState' {
  interface RootState {
    search: SearchState;
  }
}

const MOST_RECENT = 10;
const initialState: SearchState = { recent: [] };

const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    /** `replacing` is an earlier, unfinished form of the same query. */
    searchMade(state, { payload }: PayloadAction<RecentSearch & { replacing?: string }>) {
      const { replacing = '', ...search } = payload;
      const dropped = [search.query, replacing].map(fold);
      const others = state.recent.filter(({ query }) => !dropped.includes(fold(query)));
      state.recent = [search, ...others].slice(0, MOST_RECENT);
    },
    recentSearchesCleared(state) {
      state.recent = [];
    },
  },
});

export const { searchMade, recentSearchesCleared } = searchSlice.actions;

export const searchFeature: Feature<SearchState> = {
  reducer: searchSlice.reducer,
  persist: { version: 1 },
};

export interface SearchRequest {
  q: string;
  scope: SearchScope;
  selection: Selection;
  lang: Language;
}

export const { useSearchInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    search: build.infiniteQuery<SearchPage & { request: SearchRequest }, SearchRequest, number>({
      query: ({ queryArg, pageParam }) =>
        request(postSearch, { body: { ...queryArg, page: pageParam } }),
      transformResponse: (page: SearchPage, _meta, { queryArg }) => ({
        ...page,
        request: queryArg,
      }),
      infiniteQueryOptions: {
        initialPageParam: 1,
        getNextPageParam: ({ total }, _pages, page) =>
          page * RESULTS_PER_PAGE < total ? page + 1 : undefined,
      },
    }),
  }),
});
