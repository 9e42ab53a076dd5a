import debounce from 'lodash.debounce';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { SHORTEST_QUERY, type SearchScope } from '../types/api/search';
import type { Selection } from '../types/api/selection';
import { toSelection } from '../utils/matching/selection';
import { useLanguage } from './useLanguage';
import { useRecentSearches, type RecentSearches } from './useRecentSearches';
import { useSearchResults, type SearchResults } from './useSearchResults';

const TYPING_PAUSE_MS = 300;

export interface Search {
  text: string;
  scope: SearchScope;
  facets: Selection;
  /** Null while the text is too short to search for. */
  results: SearchResults | null;
  recent: RecentSearches;
  type: (text: string) => void;
  /** Searches at once, for what was typed or for a recent search. */
  submit: (text: string, scope: SearchScope) => void;
  setScope: (scope: SearchScope) => void;
  setFacets: (facets: Selection) => void;
  /** Marks the search on show as one to keep. */
  keep: () => void;
}

export function useSearch(): Search {
  const lang = useLanguage();
  const [text, setText] = useState('');
  const [q, setQ] = useState('');
  const [scope, setScope] = useState<SearchScope>('all');
  const [facets, setFacets] = useState(() => toSelection({}));
  const setQLater = useMemo(() => debounce(setQ, TYPING_PAUSE_MS), []);
  useEffect(() => setQLater.cancel, [setQLater]);

  const request = useMemo(
    () => (q.length >= SHORTEST_QUERY ? { q, scope, facets, lang } : null),
    [q, scope, facets, lang],
  );
  const results = useSearchResults(request);
  const recent = useRecentSearches();
  const { remember } = recent;
  const fruitful = results.found?.total ? results.found.request : null;
  useEffect(() => {
    if (fruitful) remember(fruitful.q, fruitful.scope, false);
  }, [fruitful, remember]);

  const type = (typed: string): void => {
    setText(typed);
    setQLater(typed.trim());
    if (typed.trim().length < SHORTEST_QUERY) setQLater.flush();
  };

  return {
    text,
    scope,
    facets,
    results: request && results,
    recent,
    type,
    submit(typed, within) {
      type(typed);
      setQLater.flush();
      setScope(within);
      if (results.failure) results.retry();
      if (typed.trim().length >= SHORTEST_QUERY) remember(typed.trim(), within, true);
    },
    setScope,
    setFacets,
    keep: useCallback(() => {
      if (fruitful) remember(fruitful.q, fruitful.scope, true);
    }, [fruitful, remember]),
  };
}
