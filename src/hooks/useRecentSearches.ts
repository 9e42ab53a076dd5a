import { useCallback, useRef } from 'react';
import type { SearchScope } from '../types/api/search';
import {
  recentSearchesCleared,
  searchMade,
  selectRecentSearches,
  type RecentSearch,
} from '../utils/store/search/searchSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useServices } from './useServices';

export interface RecentSearches {
  list: RecentSearch[];
  /** A search that is not `finished` gives way to the longer one that it grows into. */
  remember: (query: string, scope: SearchScope, finished: boolean) => void;
  clear: () => void;
}

export function useRecentSearches(): RecentSearches {
  const dispatch = useAppDispatch();
  const { now } = useServices();
  const last = useRef({ query: '', finished: true });

  const remember = useCallback<RecentSearches['remember']>(
    (query, scope, finished) => {
      const before = last.current;
      // Deleting letters is no new search.
      if (!finished && before.query !== query && before.query.startsWith(query)) return;
      const replacing = !before.finished && query.startsWith(before.query) ? before.query : '';
      last.current = { query, finished: finished || (before.finished && before.query === query) };
      dispatch(searchMade({ query, scope, at: now().toISOString(), replacing }));
    },
    [dispatch, now],
  );

  return {
    list: useAppSelector(selectRecentSearches),
    remember,
    clear: () => dispatch(recentSearchesCleared()),
  };
}
