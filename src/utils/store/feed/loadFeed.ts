import { nanoid } from '@reduxjs/toolkit';
import { queryFeed } from '../../../types/api/feed';
import type { Selection } from '../../../types/api/selection';
import type { CallResult, Failure } from '../../../types/client';
import { filterCache, untriedTerms } from '../../articles/cachedFeed';
import { sameQuery, toFeedList, type FeedList, type FeedQuery } from '../../articles/feedList';
import { withReadChange } from '../../articles/feedReads';
import { selectionKey } from '../../matching/selection';
import { emptyLibrary, readLibrary } from '../articles/libraryThunks';
import { selectCatalog } from '../catalog/catalogSlice';
import { refreshChoices } from '../preferences/syncPreferences';
import { askAfterReads, changeRead, historyWentBack, sendReads } from '../reads/readsSlice';
import type { AppThunk, RootState, Services } from '../rootState';
import { feedActions, selectFeedQuery, selectOwnQuery, type LoadReason } from './feedSlice';
import { keepOffline } from './keepOffline';

const PAGE_SIZE = 40;

const inFlight = new WeakMap<Services, AbortController>();

/** The feed has one request at a time. This one cancels the last, and gives its own id. */
const requestPage =
  (
    query: FeedQuery,
    reason: LoadReason,
    after?: FeedList,
  ): AppThunk<Promise<[id: string, CallResult<FeedList>]>> =>
  async (dispatch, getState, services) => {
    const { call, now } = services;
    const [id, controller] = [nanoid(), new AbortController()];
    inFlight.get(services)?.abort();
    inFlight.set(services, controller);
    dispatch(feedActions.requestStarted({ id, reason, at: now().getTime() }));

    const since = after?.since ?? getState().feed.visit.answer?.since;
    // Without a `since` the server goes by the last visit that it heard of.
    if (since === undefined && getState().reads.visit?.sent === false) await dispatch(sendReads());
    const { filter, language: lang, unreadOnly } = query;
    const cursor = after?.nextCursor ?? undefined;
    const body = { filter, lang, unreadOnly, since, cursor, limit: PAGE_SIZE };
    const [result, unheard] = await dispatch(
      askAfterReads(() => call(queryFeed, { body }, { signal: controller.signal })),
    );
    if (!result.ok) return [id, result];
    const data = unheard.reduce(
      (list, change) => withReadChange(list, change, now().getTime()),
      toFeedList(query, result.data),
    );
    return [id, { ok: true, data }];
  };

const isLatest = ({ feed: { request } }: RootState, id: string): boolean =>
  request.state === 'loading' && request.id === id;

function fromCache(state: RootState, query: FeedQuery): FeedList | null {
  const { cached } = state.feed;
  return cached && filterCache(cached, query, selectCatalog(state), state.articles.byId);
}

/** The device then shows what it can by itself. */
const fail =
  (id: string, query: FeedQuery, { kind: failure }: Failure): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { cached } = getState().feed;
    if (isLatest(getState(), id) && cached && untriedTerms(cached, query).length > 0) {
      await dispatch(readLibrary(cached.items.map((item) => item.id)));
    }
    if (isLatest(getState(), id) && failure !== 'cancelled') {
      dispatch(feedActions.cacheConsulted({ query, list: fromCache(getState(), query) }));
    }
    dispatch(feedActions.requestFailed({ id, failure }));
  };

/** A list from release 1.0 names no history, and only a lower mark gives a restore away. */
function wentBack({ feed }: RootState, fresh: FeedList): boolean {
  const known = feed.cached ?? feed.shown;
  if (!known) return false;
  const { historyId } = known.status;
  return historyId ? historyId !== fresh.status.historyId : fresh.asOf < known.asOf;
}

/** The library goes first: were the app to stop in between, the cache would still tell. */
const startOver = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(emptyLibrary());
  dispatch(historyWentBack());
  await dispatch(loadTop('query'));
};

/** Asks for the top of the feed. A background load gives way to one that the reader asked for. */
export const loadTop =
  (reason: Exclude<LoadReason, 'more'>): AppThunk<Promise<void>> =>
  async (dispatch, getState, { now }) => {
    const [query, { request }] = [selectFeedQuery(getState()), getState().feed];
    const busy = request.state === 'loading' && request.reason !== 'more';
    if (!query || (reason === 'background' && busy)) return;
    const [id, result] = await dispatch(requestPage(query, reason));
    if (!result.ok) return dispatch(fail(id, query, result));
    if (!isLatest(getState(), id)) return;
    if (wentBack(getState(), result.data)) return dispatch(startOver());
    const own = sameQuery(query, selectOwnQuery(getState()));
    dispatch(feedActions.topReceived({ id, fresh: result.data, own, at: now().getTime() }));
    void dispatch(keepOffline());
  };

/** For a new query. At launch the cache paints at once; later the last list stays meanwhile. */
export const showFeed = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const [query, { shown, request }] = [selectFeedQuery(getState()), getState().feed];
  if (!query) return;
  const atLaunch = !shown && request.state !== 'loading';
  if (atLaunch) dispatch(feedActions.cacheConsulted({ query, list: fromCache(getState(), query) }));
  await dispatch(loadTop(atLaunch ? 'background' : 'query'));
};

/** The reader's own refresh, which also brings the journal list and their other devices' choices. */
export const refreshFeed = (): AppThunk<Promise<unknown>> => (dispatch) =>
  Promise.all([dispatch(loadTop('refresh')), dispatch(refreshChoices())]);

/** A filter that says the same as the reader's only interest is no filter. */
export const filterForNow =
  (selection: Selection): AppThunk =>
  (dispatch, getState) => {
    const [only, other] = selectOwnQuery(getState())?.filter.interests ?? [];
    const same = only && !other && selectionKey(only) === selectionKey(selection);
    dispatch(feedActions.scopeChosen(same ? { kind: 'own' } : { kind: 'temporary', selection }));
  };

export const loadMore = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { shown, request } = getState().feed;
  if (!shown?.nextCursor || request.state === 'loading') return;
  if (!sameQuery(shown.query, selectFeedQuery(getState()))) return;
  const [id, result] = await dispatch(requestPage(shown.query, 'more', shown));
  if (!result.ok) return dispatch(fail(id, shown.query, result));
  if (!isLatest(getState(), id)) return;
  if (wentBack(getState(), result.data)) return dispatch(startOver());
  dispatch(feedActions.pageReceived({ id, page: result.data }));
};

/** Whether the list on show is the one asked for, and has anything unread on any of its pages. */
export function selectCanMarkAll(state: RootState): boolean {
  const { shown } = state.feed;
  if (!shown || !sameQuery(shown.query, selectFeedQuery(state))) return false;
  return shown.items.some(({ read }) => !read) || (!!shown.nextCursor && shown.unread.total > 0);
}

/** Covers the whole list on show, its unloaded pages too, and nothing newer. Gives the undo. */
export const markAllRead =
  (): AppThunk<(() => void) | null> =>
  (dispatch, getState, { now }) => {
    const { shown, cached, heldBack } = getState().feed;
    if (!shown || !selectCanMarkAll(getState())) return null;
    const { query, asOf, status } = shown;
    const alike = cached && cached.asOf <= asOf ? fromCache(getState(), query) : null;
    const covered = [...shown.items, ...(alike?.items ?? [])].map((item) => item.id);
    const id = nanoid();
    const historyId = status.historyId || undefined;
    dispatch(changeRead({ kind: 'sweep', id, filter: query.filter, asOf, historyId }, covered));
    // Nothing is left to read, so a refresh that is on its way need not wait behind a button.
    dispatch(feedActions.cameIntoView(now().getTime()));
    if (heldBack) void dispatch(loadTop('background'));

    return () => {
      const { shown: current } = getState().feed;
      const lacksThem = current?.query.unreadOnly && current.swept?.id !== id;
      dispatch(changeRead({ kind: 'undoSweep', id }));
      dispatch(feedActions.listTouched());
      void dispatch(loadTop(lacksThem ? 'query' : 'background'));
    };
  };
