import type { PersistedState } from 'redux-persist';
import { articleCardSchema } from '../../../types/api/articles';
import type { Selection } from '../../../types/api/selection';
import type { FeedList } from '../../articles/feedList';
import { toFilter } from '../../matching/selection';
import type { Feature } from '../rootState';
import { feedSlice, type FeedState } from './feedSlice';
import { loadTop } from './loadFeed';
import { resumeApp } from './visits';

type Version1 = FeedList & { query: { selection: Selection } };

/** The cache was of one selection, and had no counts: as an incomplete list it claims none. */
function fromVersion1(stored: PersistedState): PersistedState {
  const { cached } = stored as PersistedState & { cached: Version1 | null };
  if (!cached) return stored;
  const { selection, language, unreadOnly } = cached.query;
  const unranked = { interestIds: [], matchedTerms: [], importance: 0, leading: false };
  const upgraded: FeedList = {
    ...cached,
    items: cached.items.map((item) => ({ ...item, ...articleCardSchema.parse(item), ...unranked })),
    query: { filter: toFilter(selection), language, unreadOnly },
    status: { ...cached.status, historyId: '' },
    unread: { total: 0, new: 0, today: 0 },
    muted: { total: 0, week: 0 },
    nextCursor: null,
    incomplete: true,
  };
  return { ...stored, cached: upgraded } as PersistedState;
}

export const feedFeature: Feature<FeedState> = {
  reducer: feedSlice.reducer,
  persist: {
    version: 2,
    fields: ['unreadOnly', 'compact', 'cached'],
    migrations: { 2: fromVersion1 },
  },
  // The screen makes a session's first request, as soon as it knows the reader's choices.
  sync: (reason) => (dispatch) => {
    if (reason === 'foreground') return dispatch(resumeApp());
    if (reason === 'reconnect') return dispatch(loadTop('background'));
  },
};
