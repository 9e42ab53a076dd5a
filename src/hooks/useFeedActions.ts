import { useMemo } from 'react';
import type { Selection } from '../types/api/selection';
import { feedChanged } from '../utils/store/feed/feedSlice';
import { filterForNow } from '../utils/store/feed/filterForNow';
import { noteScroll } from '../utils/store/feed/followReader';
import { loadMore, loadTop, showWaiting } from '../utils/store/feed/loadFeed';
import { markAllRead } from '../utils/store/feed/markAllRead';
import { useAppDispatch } from './useAppStore';

interface FeedActions {
  refresh: () => void;
  loadMore: () => void;
  showWaiting: () => void;
  /** Null returns to the saved preferences. */
  filterForNow: (selection: Selection | null) => void;
  setUnreadOnly: (unreadOnly: boolean) => void;
  /** Gives the undo. */
  markAllRead: () => (() => void) | null;
  noteTouch: () => void;
  noteScroll: (scrolled: boolean, firstVisible: number) => void;
}

export function useFeedActions(): FeedActions {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      refresh: () => void dispatch(loadTop('refresh')),
      loadMore: () => void dispatch(loadMore()),
      showWaiting: () => dispatch(showWaiting()),
      filterForNow: (selection) => dispatch(filterForNow(selection)),
      setUnreadOnly: (unreadOnly) => dispatch(feedChanged({ unreadOnly })),
      markAllRead: () => dispatch(markAllRead()),
      noteTouch: () => dispatch(feedChanged({ unnoticedUntil: 0 })),
      noteScroll: (scrolled, firstVisible) => dispatch(noteScroll(scrolled, firstVisible)),
    }),
    [dispatch],
  );
}
