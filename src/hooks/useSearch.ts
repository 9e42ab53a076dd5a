import { skipToken } from '@reduxjs/toolkit/query/react';
import debounce from 'lodash.debounce';
import { useEffect, useMemo, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { SHORTEST_QUERY, type SearchPage, type SearchScope } from '../types/api/search';
import type { Selection } from '../types/api/selection';
import type { FailureKind } from '../types/client';
import { tickedGroups, toSelection } from '../utils/matching/selection';
import { failureOf } from '../utils/store/api';
import {
  recentSearchesCleared,
  searchMade,
  useSearchInfiniteQuery,
  type RecentSearch,
  type SearchRequest,
} from '../utils/store/search/searchSlice';
import { useAppDispatch, useAppSelector, useServices } from './useAppStore';
import { useLanguage } from './useLanguage';

const TYPING_PAUSE_MS = 300;
/** Results that stood this long were looked at. */
const LOOK_MS = 1500;

export type Found = SearchPage & { request: SearchRequest };

export interface SearchResults {
  /** While a first page loads, these are still the results of the search before it. */
  found: Found | null;
  loading: 'first' | 'more' | null;
  failure: FailureKind | undefined;
  loadMore: () => void;
  retry: () => void;
}

function useResults(request: SearchRequest | null): SearchResults {
  const result = useSearchInfiniteQuery(request ?? skipToken);
  const { currentData, isFetching, hasNextPage, fetchNextPage, refetch } = result;
  const data = isFetching ? result.data : currentData;
  const failure = isFetching ? undefined : failureOf(result.error)?.kind;
  const found = useMemo(() => {
    const last = data?.pages.at(-1);
    // A run that adds hits between two pages pushes some that were shown onto the next.
    const items = new Map(data?.pages.flatMap((page) => page.items).map((one) => [one.id, one]));
    return last ? { ...last, items: [...items.values()] } : null;
  }, [data]);
  return {
    found,
    loading: !isFetching ? null : result.isFetchingNextPage ? 'more' : 'first',
    failure,
    loadMore: () => void (hasNextPage && !isFetching && !failure && fetchNextPage()),
    retry: () => void (result.isFetchNextPageError ? fetchNextPage() : refetch()),
  };
}

/**
 * Remembers each search that has hits, and each that was looked at. One that was only passed on the
 * way to a longer one gives way to it. Gives the function that keeps a search for good.
 */
function useRemembering(found: Found | null): (query: string, scope: SearchScope) => void {
  const dispatch = useAppDispatch();
  const { now } = useServices();
  const last = useRef({ query: '', kept: true });
  const remember = useLatestCallback((query: string, scope: SearchScope, keep: boolean) => {
    const before = last.current;
    const same = before.query === query;
    // Deleting letters is no new search, until it is looked at.
    if (query.length < SHORTEST_QUERY || (!keep && !same && before.query.startsWith(query))) return;
    const replacing = !before.kept && query.startsWith(before.query) ? before.query : '';
    last.current = { query, kept: keep || (same && before.kept) };
    dispatch(searchMade({ query, scope, at: now().toISOString(), replacing }));
  });

  const { q = '', scope = 'all' } = found?.request ?? {};
  const hasHits = !!found?.total;
  useEffect(() => {
    if (hasHits) remember(q, scope, false);
    const looked = setTimeout(() => remember(q, scope, true), LOOK_MS);
    return () => clearTimeout(looked);
  }, [q, scope, hasHits, remember]);
  return (query, within) => remember(query, within, true);
}

export interface Search {
  text: string;
  scope: SearchScope;
  filters: Selection;
  hasFilters: boolean;
  /** Null while there is neither a filter nor enough text to search for. */
  results: SearchResults | null;
  recent: RecentSearch[];
  clearRecent: () => void;
  type: (text: string) => void;
  /** Searches at once, for what was typed or for a recent search. */
  submit: (text: string, scope: SearchScope) => void;
  setScope: (scope: SearchScope) => void;
  setFilters: (filters: Selection) => void;
  /** Marks the search on show as one to remember. */
  keep: () => void;
}

export function useSearch(): Search {
  const [dispatch, lang] = [useAppDispatch(), useLanguage()];
  const [text, setText] = useState('');
  const [q, setQ] = useState('');
  const [scope, setScope] = useState<SearchScope>('all');
  const [filters, setFilters] = useState(() => toSelection({}));
  const setQLater = useMemo(() => debounce(setQ, TYPING_PAUSE_MS), []);
  useEffect(() => setQLater.cancel, [setQLater]);

  const hasFilters = tickedGroups(filters).length > 0;
  const request = q || hasFilters ? { q, scope, selection: filters, lang } : null;
  const results = useResults(request);
  const { found } = results;
  const keep = useRemembering(results.loading === 'first' ? null : found);

  const type = (typed: string): void => {
    const enough = typed.trim().length >= SHORTEST_QUERY;
    setText(typed);
    setQLater(enough ? typed.trim() : '');
    if (!enough) setQLater.flush();
  };

  return {
    text,
    scope,
    filters,
    hasFilters,
    results: request && results,
    recent: useAppSelector((state) => state.search.recent),
    clearRecent: () => dispatch(recentSearchesCleared()),
    type,
    submit(typed, within) {
      type(typed);
      setQLater.flush();
      setScope(within);
      if (results.failure) results.retry();
      keep(typed.trim(), within);
    },
    setScope,
    setFilters,
    keep: useLatestCallback(() => void (found && keep(found.request.q, found.request.scope))),
  };
}
