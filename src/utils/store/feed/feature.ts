import type { Feature } from '../feature';
import { feedSlice, type FeedState } from './feedSlice';
import { followReader } from './followReader';
import { loadTop } from './loadFeed';
import { resumeApp } from './visits';

export const feedFeature: Feature<FeedState> = {
  reducer: feedSlice.reducer,
  persist: { version: 1, fields: ['unreadOnly', 'cached'] },
  // The screen makes a session's first request, as soon as it knows the reader's selection.
  sync: (reason) => (dispatch) => {
    if (reason === 'foreground') return dispatch(resumeApp());
    if (reason === 'reconnect') {
      return Promise.all([dispatch(loadTop('background')), dispatch(followReader())]);
    }
  },
};
