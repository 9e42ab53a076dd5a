import { useEffect, useState } from 'react';
import {
  getSearch,
  RESULTS_PER_PAGE,
  type SearchPage,
  type SearchScope,
} from '../types/api/search';
import type { Language } from '../types/api/common';
import type { Selection } from '../types/api/selection';
import type { FailureKind } from '../types/client';
import { toSelectionQuery } from '../utils/filters/toSelectionQuery';
import { useOffline } from './useOffline';
import { useServices } from './useServices';

export interface SearchRequest {
  q: string;
  scope: SearchScope;
  facets: Selection;
  lang: Language;
}

/** One call. Each try is a new object, and a reply counts only for the object that asked. */
interface Attempt {
  request: SearchRequest | null;
  page: number;
}

export interface Found extends SearchPage {
  request: SearchRequest;
  pages: number;
}

export interface SearchResults {
  /** While a first page loads, these are still the results of the search before it. */
  found: Found | null;
  loading: 'first' | 'more' | null;
  failure: FailureKind | null;
  loadMore: () => void;
  retry: () => void;
}

/** A run that adds hits between two pages pushes some that were shown onto the next. */
function withPage(found: Found | null, reply: SearchPage): SearchPage {
  const shown = new Set(found?.items.map(({ id }) => id));
  const fresh = reply.items.filter(({ id }) => !shown.has(id));
  return { ...reply, items: [...(found?.items ?? []), ...fresh] };
}

/** The pages of one search. `request` must keep its identity for as long as it is the same. */
export function useSearchResults(request: SearchRequest | null): SearchResults {
  const { call } = useServices();
  const offline = useOffline();
  const [attempt, setAttempt] = useState<Attempt>({ request, page: 1 });
  const [outcome, setOutcome] = useState<{ attempt: Attempt; failure: FailureKind | null }>();
  const [found, setFound] = useState<Found | null>(null);
  const [wasOffline, setWasOffline] = useState(offline);
  const settled = outcome?.attempt === attempt;
  const failure = settled ? outcome.failure : null;
  const retry = (): void => setAttempt({ ...attempt });

  if (attempt.request !== request) {
    setAttempt({ request, page: 1 });
    if (!request) setFound(null);
  } else if (wasOffline !== offline) {
    setWasOffline(offline);
    if (!offline && failure) retry();
  }

  useEffect(() => {
    const { request: asked, page } = attempt;
    if (!asked) return;
    const { facets, ...words } = asked;
    const stop = new AbortController();
    const query = { ...words, ...toSelectionQuery(facets), page };
    void call(getSearch, { query }, { signal: stop.signal }).then((result) => {
      if (stop.signal.aborted) return;
      setOutcome({ attempt, failure: result.ok ? null : result.kind });
      setFound((before) => {
        const kept = page > 1 ? before : null;
        return result.ok ? { ...withPage(kept, result.data), request: asked, pages: page } : kept;
      });
    });
    return () => stop.abort();
  }, [attempt, call]);

  return {
    found,
    loading: settled || !request ? null : attempt.page > 1 ? 'more' : 'first',
    failure,
    loadMore() {
      if (!settled || failure || !found || found.pages * RESULTS_PER_PAGE >= found.total) return;
      setAttempt({ request, page: found.pages + 1 });
    },
    retry,
  };
}
