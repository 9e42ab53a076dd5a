import type { FeedList } from './feedList';

interface Visit {
  /** The feed was shown on this device in an earlier visit. */
  returning: boolean;
  /** The server has answered in this visit, and nothing that it sent is held back. */
  upToDate: boolean;
}

/**
 * What the top of the feed says. "Caught up" is a promise, so it is not made from the cache, after
 * a missed night, on a first visit, or above a list that the reader has narrowed to the unread.
 */
export function feedNews(
  { items, newCount, sifted, status, query }: FeedList,
  readHere: ReadonlySet<string>,
  { returning, upToDate }: Visit,
): 'new' | 'caughtUp' | null {
  if (sifted || items.length === 0) return null;
  const unread = items.filter(({ id, read }) => !read && !readHere.has(id));
  if (unread.some(({ isNew }) => isNew)) return 'new';
  if (!upToDate || status.state === 'failed' || status.state === 'overdue') return null;
  if (unread.length === 0) return 'caughtUp';
  return !query.unreadOnly && (returning || newCount > 0) ? 'caughtUp' : null;
}
