import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { Selection } from '../types/api/selection';
import { feedQueryKey, type FeedQuery } from '../utils/articles/feedList';
import { feedNews, type FeedNews } from '../utils/articles/feedReads';
import {
  feedActions,
  selectFeedQuery,
  selectScope,
  type FeedState,
} from '../utils/store/feed/feedSlice';
import {
  filterForNow,
  loadMore,
  markAllRead,
  refreshFeed,
  selectCanMarkAll,
  showFeed,
} from '../utils/store/feed/loadFeed';
import { beginVisit, recordVisit, refreshIfDue } from '../utils/store/feed/visits';
import { useAppDispatch, useAppSelector, useServices } from './useAppStore';

const DUE_CHECK_MS = 60_000;

export interface Feed extends Omit<FeedState, 'cached' | 'attention'> {
  query: FeedQuery | null;
  news: FeedNews | null;
  canMarkAll: boolean;
}

/** Keeps the feed in step with the reader's choices. Only one screen may use it. */
export function useFeed(onScreen: boolean): Feed {
  const dispatch = useAppDispatch();
  const { platform, now } = useServices();
  const feed = useAppSelector((state) => {
    const { cached: _cached, attention: _attention, ...rest } = state.feed;
    const [scope, query] = [selectScope(state), selectFeedQuery(state)];
    return { ...rest, scope, query, canMarkAll: selectCanMarkAll(state) };
  }, shallowEqual);
  const { query, shown, heldBack, request, visit } = feed;
  const queryKey = query && feedQueryKey(query);

  useEffect(() => {
    dispatch(beginVisit());
    return platform.onBackground(() => dispatch(feedActions.appLeft(now().getTime())));
  }, [dispatch, platform, now]);

  useEffect(() => void dispatch(showFeed()), [dispatch, queryKey]);

  useEffect(() => {
    if (onScreen) dispatch(recordVisit());
  }, [dispatch, onScreen, shown, visit]);

  useEffect(() => {
    if (!onScreen) return;
    dispatch(feedActions.cameIntoView(now().getTime()));
    dispatch(refreshIfDue());
    const timer = setInterval(() => dispatch(refreshIfDue()), DUE_CHECK_MS);
    return () => clearInterval(timer);
  }, [dispatch, onScreen, now]);

  const topFailed = request.state === 'failed' && request.reason !== 'more';
  const sure = visit.answer !== null && !heldBack && !topFailed && feed.scope.kind === 'own';
  const news = useMemo(
    () => shown && feedNews(shown, visit.checkedAt, sure),
    [shown, visit.checkedAt, sure],
  );
  return { ...feed, news };
}

/** The filter that stands in for the reader's own choices just now, if there is one. */
export function useTemporaryFilter(): Selection | null {
  return useAppSelector(({ feed: { scope } }) =>
    scope.kind === 'temporary' ? scope.selection : null,
  );
}

export function useFeedScrolled(): boolean {
  return useAppSelector(({ feed }) => feed.attention.state === 'scrolled');
}

interface FeedActions {
  refresh: () => void;
  loadMore: () => void;
  showHeldBack: () => void;
  /** Null returns to all of the reader's own interests. */
  narrowTo: (interestId: string | null) => void;
  filterForNow: (selection: Selection) => void;
  setUnreadOnly: (unreadOnly: boolean) => void;
  setCompact: (compact: boolean) => void;
  /** Gives the undo. */
  markAllRead: () => (() => void) | null;
  noteTouch: () => void;
  /** For every scroll event. Only a change is dispatched. */
  noteScroll: (awayFromTop: boolean) => void;
}

export function useFeedActions(): FeedActions {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      refresh: () => void dispatch(refreshFeed()),
      loadMore: () => void dispatch(loadMore()),
      showHeldBack: () => dispatch(feedActions.heldBackShown()),
      narrowTo: (id) =>
        dispatch(feedActions.scopeChosen(id === null ? { kind: 'own' } : { kind: 'interest', id })),
      filterForNow: (selection) => dispatch(filterForNow(selection)),
      setUnreadOnly: (unreadOnly) => dispatch(feedActions.unreadOnlySwitched(unreadOnly)),
      setCompact: (compact) => dispatch(feedActions.compactSwitched(compact)),
      markAllRead: () => dispatch(markAllRead()),
      noteTouch: () => dispatch(feedActions.listTouched()),
      noteScroll: (away) =>
        dispatch((_, getState) => {
          const wasAway = getState().feed.attention.state === 'scrolled';
          if (away !== wasAway) dispatch(feedActions.listScrolled(away));
        }),
    }),
    [dispatch],
  );
}
