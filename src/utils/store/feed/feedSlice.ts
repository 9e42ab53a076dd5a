import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { FeedFilter, Selection } from '../../../types/api/selection';
import type { FailureKind } from '../../../types/client';
import { renewCache } from '../../articles/cachedFeed';
import {
  appendPage,
  bringsArticles,
  sameQuery,
  sameSnapshot,
  updateInPlace,
  withNothingNew,
  withUpdates,
  type CardUpdates,
  type FeedList,
  type FeedQuery,
} from '../../articles/feedList';
import { visibleItems, withReadChange } from '../../articles/feedReads';
import { toFilter } from '../../matching/selection';
import { choicesSaved, selectChoices } from '../preferences/preferencesSlice';
import { historyWentBack, readChanged } from '../reads/readsSlice';
import type { RootState } from '../rootState';
import { selectLanguage } from '../session/selectLanguage';

/** Which articles the feed lists: the reader's own, those of one interest, or a passing choice. */
export type FeedScope =
  { kind: 'own' } | { kind: 'interest'; id: string } | { kind: 'temporary'; selection: Selection };

/** Why a page is asked for. A `background` load is one that the reader did not ask for. */
export type LoadReason = 'query' | 'refresh' | 'background' | 'more';

type FeedRequest =
  | { state: 'idle' }
  /** An article beyond the loaded pages was marked, so the counts must be asked for again. */
  | { state: 'due' }
  | { state: 'loading'; reason: LoadReason; id: string }
  | { state: 'failed'; reason: LoadReason; failure: FailureKind };

/** A list that has only just come into view may change unasked `until` the reader starts on it. */
type Attention = { state: 'arriving'; until: number } | { state: 'reading' | 'scrolled' };

interface Visit {
  /** The server's latest answer in this visit. Every later request repeats its `since`. */
  answer: { since: number; asOf: number } | null;
  /** When the top of the feed was last asked for. Sections are dated from this moment. */
  checkedAt: number;
  /** When the app went to the background, while it is there. */
  leftAt: number | null;
}

export interface FeedState {
  unreadOnly: boolean;
  compact: boolean;
  scope: FeedScope;
  request: FeedRequest;
  /** While another query loads, this is still the last one's list. */
  shown: FeedList | null;
  /** Changes when `shown` becomes a list to be read from the top. */
  listKey: number;
  /** A refresh that waits behind a button, so that nothing moves under the reader's finger. */
  heldBack: FeedList | null;
  /** The top of the reader's own feed, read and unread, for the next launch and for offline. */
  cached: FeedList | null;
  attention: Attention;
  visit: Visit;
}

declare module '../rootState' {
  interface RootState {
    feed: FeedState;
  }
}

const OWN: FeedScope = { kind: 'own' };
const IDLE: FeedRequest = { state: 'idle' };
const ARRIVING_MS = 2000;

const initialState: FeedState = {
  unreadOnly: false,
  compact: false,
  scope: OWN,
  request: IDLE,
  shown: null,
  listKey: 0,
  heldBack: null,
  cached: null,
  attention: { state: 'reading' },
  visit: { answer: null, checkedAt: 0, leftAt: null },
};

// Lists are read without their drafts, which would wrap each of a thousand cards in a proxy.
const plain = (state: FeedState): FeedState => original(state) ?? state;

function changeLists(state: FeedState, change: (list: FeedList) => FeedList): void {
  for (const name of ['shown', 'heldBack', 'cached'] as const) {
    const list = plain(state)[name];
    if (list) state[name] = change(list);
  }
}

/** Ends the request in flight, and gives its reason. Any other reply has been overtaken. */
function finish(state: FeedState, id: string): LoadReason | null {
  const { request } = state;
  if (request.state !== 'loading' || request.id !== id) return null;
  state.request = IDLE;
  return request.reason;
}

function show(state: FeedState, list: FeedList | null): void {
  const before = plain(state).shown?.items;
  const scrolled = state.attention.state === 'scrolled';
  const sameTop = list?.items.every(({ id }, place) => (before?.[place]?.id ?? id) === id);
  if (scrolled || !sameTop) state.listKey += 1;
  if (scrolled) state.attention = { state: 'reading' };
  state.shown = list;
  state.heldBack = null;
}

type Reply<Data> = PayloadAction<{ id: string } & Data>;

export const feedSlice = createSlice({
  name: 'feed',
  initialState,
  reducers: {
    scopeChosen(state, { payload }: PayloadAction<FeedScope>) {
      state.scope = payload;
    },
    unreadOnlySwitched(state, { payload }: PayloadAction<boolean>) {
      state.unreadOnly = payload;
    },
    compactSwitched(state, { payload }: PayloadAction<boolean>) {
      state.compact = payload;
    },
    requestStarted(state, { payload }: Reply<{ reason: LoadReason; at: number }>) {
      const { id, reason, at } = payload;
      state.request = { state: 'loading', reason, id };
      if (reason !== 'more') state.visit.checkedAt = at;
      if (reason === 'query') state.heldBack = null;
    },
    requestFailed(state, { payload: { id, failure } }: Reply<{ failure: FailureKind }>) {
      const reason = finish(state, id);
      if (reason && failure !== 'cancelled') state.request = { state: 'failed', reason, failure };
    },
    /** `own`: it is of the reader's own feed, read and unread, which is what the cache holds. */
    topReceived(state, { payload }: Reply<{ fresh: FeedList; own: boolean; at: number }>) {
      const { fresh, own, at } = payload;
      const reason = finish(state, payload.id);
      if (!reason) return;
      const { shown, attention, cached: old } = plain(state);
      const cached = own ? renewCache(old, fresh) : old;
      state.cached = cached;
      state.visit.answer = { since: fresh.since, asOf: fresh.asOf };

      const undisturbed = attention.state === 'arriving' && at < attention.until;
      const inUse =
        shown &&
        visibleItems(shown).length > 0 &&
        sameQuery(shown.query, fresh.query) &&
        !undisturbed;
      if (reason !== 'background' || !inUse)
        show(state, sameSnapshot(cached, fresh) ? cached : fresh);
      else {
        state.shown = updateInPlace(shown, fresh);
        state.heldBack = bringsArticles(shown, fresh) ? fresh : null;
      }
    },
    pageReceived(state, { payload: { id, page } }: Reply<{ page: FeedList }>) {
      const { shown } = plain(state);
      if (finish(state, id) && shown) state.shown = appendPage(shown, page);
    },
    /** What the cache holds for a query. It takes the place of no list of that same query. */
    cacheConsulted(state, { payload }: PayloadAction<{ query: FeedQuery; list: FeedList | null }>) {
      const [{ shown }, { query, list }] = [plain(state), payload];
      if (!shown || !sameQuery(shown.query, query)) show(state, list);
      else if (list && list.asOf === shown.asOf && shown.nextCursor) {
        state.shown = appendPage(shown, { items: list.items, nextCursor: shown.nextCursor });
      }
    },
    heldBackShown(state) {
      const { heldBack, cached, request } = plain(state);
      if (!heldBack) return;
      if ('reason' in request && request.reason === 'more') state.request = IDLE;
      show(state, sameSnapshot(cached, heldBack) ? cached : heldBack);
    },
    cacheFilled(state, { payload: list }: PayloadAction<FeedList>) {
      const { shown } = plain(state);
      state.cached = list;
      if (shown && sameSnapshot(shown, list) && shown.items.length < list.items.length) {
        state.shown = appendPage(shown, list);
      }
    },
    cardsChecked(state, { payload }: PayloadAction<CardUpdates>) {
      changeLists(state, (list) => withUpdates(list, payload));
    },
    cameIntoView(state, { payload: at }: PayloadAction<number>) {
      if (state.attention.state === 'scrolled') return;
      state.attention = { state: 'arriving', until: at + ARRIVING_MS };
    },
    listTouched(state) {
      if (state.attention.state === 'arriving') state.attention = { state: 'reading' };
    },
    listScrolled(state, { payload: away }: PayloadAction<boolean>) {
      state.attention = { state: away ? 'scrolled' : 'reading' };
    },
    /** What the reader was shown in earlier visits, up to the mark `seen`, is no longer new. */
    visitBegan(state, { payload: seen }: PayloadAction<number | null>) {
      changeLists(state, (list) =>
        seen !== null && list.asOf <= seen ? withNothingNew(list) : list,
      );
      state.heldBack = null;
      state.request = IDLE;
      state.visit.answer = null;
    },
    appLeft(state, { payload: at }: PayloadAction<number>) {
      state.visit.leftAt ??= at;
    },
    appResumed(state) {
      state.visit.leftAt = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(choicesSaved, (state) => {
        state.scope = OWN;
      })
      .addCase(readChanged, (state, { payload: { change, at, covered } }) => {
        const { shown, request } = plain(state);
        changeLists(state, (list) => withReadChange(list, change, at, covered));
        const unloaded =
          change.kind === 'mark' && shown?.items.every(({ id }) => id !== change.articleId);
        if (unloaded && shown?.nextCursor && request.state === 'idle')
          state.request = { state: 'due' };
      })
      .addCase(historyWentBack, (state) => {
        show(state, null);
        state.cached = null;
        state.visit.answer = null;
      }),
});

export const feedActions = feedSlice.actions;

/** The scope in force. An interest that has been removed, or stands alone, narrows nothing. */
export function selectScope(state: RootState): FeedScope {
  const { scope } = state.feed;
  if (scope.kind !== 'interest') return scope;
  const interests = selectChoices(state)?.interests ?? [];
  return interests.length > 1 && interests.some(({ id }) => id === scope.id) ? scope : OWN;
}

function filterOf({ interests, muted }: FeedFilter, scope: FeedScope): FeedFilter {
  if (scope.kind === 'temporary') return toFilter(scope.selection, muted);
  if (scope.kind === 'own') return { interests, muted };
  return { interests: interests.filter(({ id }) => id === scope.id), muted };
}

/** What the cache is of. Null, like the next, until this device knows the reader's choices. */
export const selectOwnQuery = createSelector(
  [selectChoices, selectLanguage],
  (choices, language): FeedQuery | null =>
    choices && { filter: filterOf(choices, OWN), language, unreadOnly: false },
);

/** What the feed should be showing. */
export const selectFeedQuery = createSelector(
  [selectOwnQuery, selectScope, (state: RootState) => state.feed.unreadOnly],
  (own, scope, unreadOnly): FeedQuery | null =>
    own && { ...own, filter: filterOf(own.filter, scope), unreadOnly },
);
