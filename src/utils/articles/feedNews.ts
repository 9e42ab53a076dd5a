import type { FeedList } from './feedList';

/**
 * What the top of the feed says. A reader on a first visit has nothing new, but is not caught up,
 * and a list sifted from the cache cannot tell.
 */
export function feedNews(
  { items, newCount, sifted }: FeedList,
  readHere: ReadonlySet<string>,
  returning: boolean,
): 'new' | 'caughtUp' | null {
  if (sifted || items.length === 0) return null;
  const unread = items.filter(({ id, read }) => !read && !readHere.has(id));
  if (unread.some(({ isNew }) => isNew)) return 'new';
  return returning || newCount > 0 || unread.length === 0 ? 'caughtUp' : null;
}
