import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SearchScope } from '../../../types/api/search';
import { fold } from '../../text/fold';
import type { RootState } from '../rootState';

export interface RecentSearch {
  query: string;
  scope: SearchScope;
  at: string;
}

export interface SearchState {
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

export const searchSlice = createSlice({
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

export const selectRecentSearches = (state: RootState): RecentSearch[] => state.search.recent;
