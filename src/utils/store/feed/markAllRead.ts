import { nanoid } from '@reduxjs/toolkit';
import { sameQuery, withRead } from '../../articles/feedList';
import { sweepChanged } from '../reads/readsSlice';
import { sendReads } from '../reads/readsThunks';
import type { AppThunk } from '../rootState';
import { feedChanged } from './feedSlice';
import { followReader } from './followReader';
import { loadTop } from './loadFeed';
import { cancelRequest } from './requestPage';

/** Covers the whole list on show, its unloaded pages too, and nothing newer. Gives the undo. */
export const markAllRead = (): AppThunk<(() => void) | null> => (dispatch, getState) => {
  const { shown, cached, waiting, query, edition } = getState().feed;
  if (!shown || !sameQuery(shown.query, query)) return null;
  const id = nanoid();
  const change = (body: Parameters<typeof sweepChanged>[0]['body']): void => {
    // A page on its way would not know of the change.
    dispatch(cancelRequest());
    dispatch(sweepChanged({ id, body }));
    void dispatch(sendReads());
  };

  change({ selection: shown.query.selection, asOf: shown.asOf });
  dispatch(
    feedChanged({
      shown: withRead(shown, shown),
      cached: cached && withRead(cached, shown),
      waiting: waiting && withRead(waiting, shown),
    }),
  );

  return () => {
    change(null);
    const { feed } = getState();
    const sameList = feed.edition === edition && sameQuery(feed.query, query);
    dispatch(feedChanged({ cached, ...(sameList && { shown, waiting }) }));
    void dispatch(sameList ? followReader() : loadTop('query'));
  };
};
