import { cutToFit, fitsCache, siftCache } from '../../articles/cachedFeed';
import {
  appendPage,
  bringsArticles,
  sameQuery,
  toFeedList,
  updateInPlace,
  type FeedList,
  type FeedQuery,
} from '../../articles/feedList';
import { selectCatalog } from '../catalog/catalogSlice';
import { selectReadHere } from '../reads/readsSlice';
import type { AppThunk, RootState } from '../rootState';
import { feedChanged, listReplaced, type LoadReason } from './feedSlice';
import { cancelRequest, requestPage } from './requestPage';

/** What the device can show for a query without the server. */
function fromCache(state: RootState, query: FeedQuery): FeedList | null {
  const [{ cached }, catalog, readHere] = [state.feed, selectCatalog(state), selectReadHere(state)];
  if (!cached) return null;
  if (!sameQuery(cached.query, query))
    return catalog && siftCache(cached, query, catalog, readHere);
  if (!query.unreadOnly) return cached;
  return { ...cached, items: cached.items.filter(({ id }) => !readHere.has(id)) };
}

const receiveTop =
  (fresh: FeedList, reason: LoadReason): AppThunk =>
  (dispatch, getState, { now }) => {
    const { shown, temporary, scrolled, unnoticedUntil } = getState().feed;
    dispatch(feedChanged({ since: fresh.since, ...(!temporary && { cached: cutToFit(fresh) }) }));
    const engaged = scrolled || now().getTime() >= unnoticedUntil;
    const inUse = shown?.items.length && sameQuery(shown.query, fresh.query) && engaged;
    if (reason !== 'background' || !inUse) dispatch(listReplaced(fresh));
    else {
      const waiting = bringsArticles(shown, fresh) ? fresh : null;
      dispatch(feedChanged({ shown: updateInPlace(shown, fresh), waiting }));
    }
  };

/** Asks for the top of the feed. A background load gives way to one that the reader asked for. */
export const loadTop =
  (reason: Exclude<LoadReason, 'more'>): AppThunk<Promise<void>> =>
  async (dispatch, getState, { now }) => {
    const { query, since, request } = getState().feed;
    const busy = request.state === 'loading' && request.reason !== 'more';
    if (!query || (reason === 'background' && busy)) return;
    dispatch(feedChanged({ checkedAt: now().getTime() }));
    await dispatch(
      requestPage({ query, reason, since }, (result) => {
        if (result.ok) dispatch(receiveTop(toFeedList(query, result.data), reason));
        else if (!sameQuery(getState().feed.shown?.query, query)) {
          dispatch(listReplaced(fromCache(getState(), query)));
        }
      }),
    );
  };

/** At launch the cache paints at once. After that the last list stays until the new one is there. */
export const showQuery =
  (query: FeedQuery): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const { query: previous } = getState().feed;
    const changed = previous !== null && !sameQuery(previous, query);
    dispatch(feedChanged({ query, waiting: null }));
    if (!previous) dispatch(listReplaced(fromCache(getState(), query)));
    return dispatch(loadTop(changed ? 'query' : 'background'));
  };

export const loadMore = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { shown, query, request } = getState().feed;
  if (!shown?.nextCursor || !sameQuery(shown.query, query) || request.state === 'loading') return;
  const { since, nextCursor: cursor } = shown;
  await dispatch(
    requestPage({ query: shown.query, reason: 'more', since, cursor }, (result) => {
      if (!result.ok) return;
      const { shown: current, temporary, waiting } = getState().feed;
      const longer = appendPage(current ?? shown, result.data);
      const cacheable = !temporary && !waiting && fitsCache(longer);
      dispatch(feedChanged({ shown: longer, ...(cacheable && { cached: longer }) }));
    }),
  );
};

export const showWaiting = (): AppThunk => (dispatch, getState) => {
  const { waiting, request } = getState().feed;
  if (!waiting) return;
  if (request.state === 'loading' && request.reason === 'more') dispatch(cancelRequest());
  dispatch(listReplaced(waiting));
};
