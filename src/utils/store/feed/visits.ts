import { sameQuery, withNothingNew, type FeedList } from '../../articles/feedList';
import { feedVisited } from '../reads/readsSlice';
import { sendReads } from '../reads/readsThunks';
import type { AppThunk } from '../rootState';
import { feedChanged } from './feedSlice';
import { loadTop } from './loadFeed';
import { cancelRequest } from './requestPage';

/** A shorter absence, such as reading an original in the browser, is part of the same visit. */
const VISIT_GAP_MS = 30 * 60_000;

// After this long the reader has begun to read, even without touching the list.
const UNNOTICED_MS = 2000;

export const comeIntoView =
  (): AppThunk =>
  (dispatch, _getState, { now }) => {
    dispatch(feedChanged({ unnoticedUntil: now().getTime() + UNNOTICED_MS }));
  };

/** What the reader was shown in earlier visits is no longer new. */
export const beginVisit = (): AppThunk => (dispatch, getState) => {
  const { feed, reads } = getState();
  const aged = (list: FeedList | null): FeedList | null =>
    list && reads.visit && list.asOf <= reads.visit.asOf ? withNothingNew(list) : list;
  dispatch(cancelRequest());
  dispatch(
    feedChanged({
      since: null,
      returning: reads.visit !== null,
      waiting: null,
      shown: aged(feed.shown),
      cached: aged(feed.cached),
    }),
  );
};

export const leaveApp =
  (): AppThunk =>
  (dispatch, getState, { now }) => {
    dispatch(feedChanged({ leftAt: getState().feed.leftAt ?? now().getTime() }));
  };

export const resumeApp =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, { now }) => {
    const { leftAt } = getState().feed;
    if (leftAt !== null && Math.abs(now().getTime() - leftAt) >= VISIT_GAP_MS)
      dispatch(beginVisit());
    dispatch(feedChanged({ leftAt: null }));
    dispatch(comeIntoView());
    return dispatch(loadTop('background'));
  };

/** For an app that stays open for hours, as on a desk. */
export const refreshIfStale =
  (): AppThunk =>
  (dispatch, getState, { now }) => {
    const { checkedAt, leftAt } = getState().feed;
    if (leftAt === null && now().getTime() - checkedAt >= VISIT_GAP_MS) {
      void dispatch(loadTop('background'));
    }
  };

/**
 * To be called while the feed is on screen. Only the whole list under the saved selection counts,
 * and only after this visit's first reply, whose `since` an earlier record would have raised.
 */
export const recordVisit = (): AppThunk => (dispatch, getState) => {
  const { feed, reads } = getState();
  const { shown, query, temporary, since, leftAt } = feed;
  if (!shown || shown.sifted || !sameQuery(shown.query, query)) return;
  if (temporary || since === null || leftAt !== null || shown.asOf === reads.visit?.asOf) return;
  dispatch(feedVisited(shown.asOf));
  void dispatch(sendReads());
};
