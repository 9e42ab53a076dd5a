import { sameQuery } from '../../articles/feedList';
import { feedVisited, sendReads } from '../reads/readsSlice';
import type { AppThunk } from '../rootState';
import { feedActions, selectFeedQuery, selectScope } from './feedSlice';
import { loadTop } from './loadFeed';

/** A shorter absence, such as reading an original in the browser, is part of the same visit. */
const VISIT_GAP_MS = 30 * 60_000;

export const beginVisit = (): AppThunk => (dispatch, getState) => {
  dispatch(feedActions.visitBegan(getState().reads.visit?.asOf ?? null));
};

export const resumeApp =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, { now }) => {
    const [{ leftAt }, at] = [getState().feed.visit, now().getTime()];
    if (leftAt !== null && Math.abs(at - leftAt) >= VISIT_GAP_MS) dispatch(beginVisit());
    dispatch(feedActions.appResumed());
    dispatch(feedActions.cameIntoView(at));
    return dispatch(loadTop('background'));
  };

/** For counts that are out of date, and for an app that stays open for hours, as on a desk. */
export const refreshIfDue =
  (): AppThunk =>
  (dispatch, getState, { now }) => {
    const { request, visit } = getState().feed;
    const due = request.state === 'due' || now().getTime() - visit.checkedAt >= VISIT_GAP_MS;
    if (due && visit.leftAt === null) void dispatch(loadTop('background'));
  };

/**
 * To be called while the feed is on screen. Only the server's list of the reader's own feed counts,
 * and only after this visit's first answer, whose `since` an earlier record would have raised.
 */
export const recordVisit = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  const { shown, visit } = state.feed;
  if (!shown || shown.incomplete || !sameQuery(shown.query, selectFeedQuery(state))) return;
  if (selectScope(state).kind !== 'own' || !visit.answer || visit.leftAt !== null) return;
  if (shown.asOf === state.reads.visit?.asOf) return;
  dispatch(feedVisited({ asOf: shown.asOf, historyId: shown.status.historyId }));
  void dispatch(sendReads());
};
