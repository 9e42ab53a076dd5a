import type { FeedList } from './feedList';

interface Visit {
  /** The feed was shown on this device in an earlier visit. */
  returning: boolean;
  /** The server has answered in this visit, and nothing that it sent is held back. */
  upToDate: boolean;
}

/**
 * What the top of the feed says. "Caught up" is a promise, so it is not made from the cache, after
 * a missed night, or to a reader who on a first visit has everything still to read.
 */
export function feedNews(
  { items, newCount, sifted, status }: FeedList,
  readHere: ReadonlySet<string>,
  { returning, upToDate }: Visit,
): 'new' | 'caughtUp' | null {
  if (sifted || items.length === 0) return null;
  const unread = items.filter(({ id, read }) => !read && !readHere.has(id));
  if (unread.some(({ isNew }) => isNew)) return 'new';
  if (!upToDate || status.state === 'failed' || status.state === 'overdue') return null;
  return returning || newCount > 0 || unread.length === 0 ? 'caughtUp' : null;
}
