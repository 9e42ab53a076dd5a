import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Selection } from '../../../types/api/selection';
import type { FailureKind } from '../../../types/client';
import type { FeedList, FeedQuery } from '../../articles/feedList';

/** Why a page is asked for. A `background` load is one that the reader did not ask for. */
export type LoadReason = 'query' | 'refresh' | 'background' | 'more';

type FeedRequest =
  | { state: 'idle' }
  | { state: 'loading'; reason: LoadReason }
  | { state: 'failed'; reason: LoadReason; failure: FailureKind };

export interface FeedState {
  unreadOnly: boolean;
  /** The top of the latest list under the saved selection, for the next launch. */
  cached: FeedList | null;
  temporary: Selection | null;
  query: FeedQuery | null;
  request: FeedRequest;
  /** While another query loads, this is still the last one's list. */
  shown: FeedList | null;
  /** Rises when `shown` becomes a list to be read from the top. */
  edition: number;
  /** A refresh that is held back, so that the list does not move under the reader's finger. */
  waiting: FeedList | null;
  /** Null until this visit's first reply. */
  since: number | null;
  /** The feed was shown on this device in an earlier visit. */
  returning: boolean;
  /** When the app went to the background, while it is there. */
  leftAt: number | null;
  /** When the top of the feed was last asked for. Sections are dated from this moment. */
  checkedAt: number;
  scrolled: boolean;
  /** Roughly the index of the first card in view. */
  place: number;
  /** Until this moment the list may change unasked: it has only just come into view. */
  unnoticedUntil: number;
}

declare module '../rootState' {
  interface RootState {
    feed: FeedState;
  }
}

const initialState: FeedState = {
  unreadOnly: false,
  cached: null,
  temporary: null,
  query: null,
  request: { state: 'idle' },
  shown: null,
  edition: 0,
  waiting: null,
  since: null,
  returning: false,
  leftAt: null,
  checkedAt: 0,
  scrolled: false,
  place: 0,
  unnoticedUntil: 0,
};

export const feedSlice = createSlice({
  name: 'feed',
  initialState,
  reducers: {
    feedChanged(state, { payload }: PayloadAction<Partial<FeedState>>) {
      Object.assign(state, payload);
    },
    listReplaced(state, { payload: shown }: PayloadAction<FeedList | null>) {
      const before = original(state)?.shown?.items;
      const sameTop = shown?.items.every(({ id }, place) => before?.[place]?.id === id);
      if (state.scrolled || !sameTop) state.edition += 1;
      Object.assign(state, { shown, waiting: null, scrolled: false, place: 0 });
    },
  },
});

export const { feedChanged, listReplaced } = feedSlice.actions;
