import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { FeedQuery } from '../utils/articles/feedList';
import { feedNews } from '../utils/articles/feedNews';
import { stockLibrary } from '../utils/store/articles/libraryThunks';
import type { FeedState } from '../utils/store/feed/feedSlice';
import { showQuery } from '../utils/store/feed/loadFeed';
import {
  beginVisit,
  comeIntoView,
  leaveApp,
  recordVisit,
  refreshIfStale,
} from '../utils/store/feed/visits';
import { selectSelection } from '../utils/store/preferences/preferencesSlice';
import { selectReadHere } from '../utils/store/reads/readsSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useLanguage } from './useLanguage';
import { useServices } from './useServices';

const STALE_CHECK_MS = 60_000;

export interface Feed extends Omit<FeedState, 'cached' | 'scrolled' | 'place' | 'unnoticedUntil'> {
  /** Lately opened on this device, of which the list's own flags may not know yet. */
  readHere: ReadonlySet<string>;
  news: ReturnType<typeof feedNews>;
}

/** Keeps the feed in step with the reader's choices. Only one screen may use it. */
export function useFeed(onScreen: boolean): Feed {
  const dispatch = useAppDispatch();
  const { platform } = useServices();
  const language = useLanguage();
  const feed = useAppSelector(
    ({ feed: { cached, scrolled, place, unnoticedUntil, ...rest } }) => rest,
    shallowEqual,
  );
  const { temporary, unreadOnly, shown, since, leftAt } = feed;
  const selection = useAppSelector((state) => temporary ?? selectSelection(state));
  const query = useMemo<FeedQuery | null>(
    () => selection && { selection, language, unreadOnly },
    [selection, language, unreadOnly],
  );

  useEffect(() => {
    dispatch(beginVisit());
    return platform.onBackground(() => dispatch(leaveApp()));
  }, [dispatch, platform]);

  useEffect(() => {
    if (query) void dispatch(showQuery(query));
  }, [dispatch, query]);

  useEffect(() => {
    if (onScreen) dispatch(recordVisit());
  }, [dispatch, onScreen, shown, since, leftAt]);

  useEffect(() => {
    if (!onScreen) return;
    dispatch(comeIntoView());
    dispatch(refreshIfStale());
    const timer = setInterval(() => dispatch(refreshIfStale()), STALE_CHECK_MS);
    return () => clearInterval(timer);
  }, [dispatch, onScreen]);

  // An effect, so that the cards are on screen before their articles are fetched.
  const cached = useAppSelector((state) => state.feed.cached);
  const reachedServer = since !== null;
  useEffect(() => {
    if (reachedServer) void dispatch(stockLibrary());
  }, [dispatch, cached, reachedServer]);

  const readHere = useAppSelector(selectReadHere);
  const visit = { returning: feed.returning, upToDate: reachedServer && !feed.waiting };
  return { ...feed, readHere, news: shown && feedNews(shown, readHere, visit) };
}
