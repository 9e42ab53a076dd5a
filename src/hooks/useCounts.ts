import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useState } from 'react';
import type { Language } from '../types/api/common';
import {
  queryCounts,
  queryFeed,
  type FeedCounts,
  type FeedItem,
  type FeedPage,
} from '../types/api/feed';
import type { FeedFilter } from '../types/api/selection';
import type { FailureKind } from '../types/client';
import { api, failureOf, request } from '../utils/store/api';
import { useOffline } from './useAppStatus';
import { useLanguage } from './useLanguage';

/** Ticks in quick succession ask only once. */
const PAUSE_MS = 200;

type CountsOf = { filter: FeedFilter; interestId?: string };

const { useCountsQuery, useHiddenInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    counts: build.query<FeedCounts, CountsOf>({
      query: (body) => request(queryCounts, { body }),
    }),
    hidden: build.infiniteQuery<FeedPage, { filter: FeedFilter; lang: Language }, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) =>
        request(queryFeed, {
          body: { ...queryArg, mutedOnly: true, cursor: pageParam ?? undefined },
        }),
    }),
  }),
});

export interface CountsState {
  /** While `stale`, these are still those of an earlier filter. */
  counts: FeedCounts | null;
  stale: boolean;
}

/** What a filter brings, with one of its interests in focus. Nothing is asked for null. */
export function useCounts(filter: FeedFilter | null, interestId?: string): CountsState {
  const offline = useOffline();
  const interests = filter?.interests.map((interest) => ({ ...interest, name: null }));
  const wanted = JSON.stringify(filter && { filter: { ...filter, interests }, interestId });
  const [asked, setAsked] = useState(wanted);
  useEffect(() => {
    const timer = setTimeout(() => setAsked(wanted), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wanted]);

  const body = useMemo(() => JSON.parse(asked) as CountsOf | null, [asked]);
  const { data, isFetching, isError } = useCountsQuery(body && !offline ? body : skipToken);
  if (!filter || offline) return { counts: null, stale: false };
  return { counts: (!isError && data) || null, stale: isFetching || asked !== wanted };
}

interface HiddenArticles {
  /** Null until the first page is there. */
  total: number | null;
  items: FeedItem[];
  failure: FailureKind | null;
  /** Fetches the next page, or again the one that failed. */
  more: () => void;
}

/** The articles that match one of a filter's interests and that its mutes hide. */
export function useHiddenArticles(filter: FeedFilter): HiddenArticles {
  const query = useHiddenInfiniteQuery({ filter, lang: useLanguage() });
  const pages = query.currentData?.pages;
  return {
    total: pages?.[0]?.muted.total ?? null,
    items: useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]),
    failure: (query.isError && failureOf(query.error)?.kind) || null,
    more() {
      if (query.isFetching) return;
      if (!pages) void query.refetch();
      else if (query.hasNextPage) void query.fetchNextPage();
    },
  };
}
