import type { FeedItem, FeedPage } from '../../types/api/feed';
import type { FeedFilter } from '../../types/api/selection';
import { filterKey } from '../matching/selection';
import { isToday, type FeedList } from './feedList';

/** "Mark all as read": everything that the filter matched at that point in the server's history. */
interface Sweep {
  kind: 'sweep';
  id: string;
  filter: FeedFilter;
  asOf: number;
  historyId?: string;
}

export type ReadChange =
  { kind: 'mark'; articleId: string; read: boolean } | Sweep | { kind: 'undoSweep'; id: string };

type Unread = FeedPage['unread'];

function countOf(items: FeedItem[], now: number): Unread {
  return {
    total: items.length,
    new: items.filter(({ isNew }) => isNew).length,
    today: items.filter((item) => isToday(item, now)).length,
  };
}

function add(counts: Unread, more: Unread, sign: 1 | -1): Unread {
  const sum = (key: keyof Unread): number => Math.max(0, counts[key] + sign * more[key]);
  return { total: sum('total'), new: sum('new'), today: sum('today') };
}

function setRead(items: FeedItem[], ids: string[], read: boolean): FeedItem[] {
  const chosen = new Set(ids);
  return items.map((item) => (chosen.has(item.id) ? { ...item, read } : item));
}

function withMark(list: FeedList, articleId: string, read: boolean, now: number): FeedList {
  const item = list.items.find(({ id }) => id === articleId);
  if (!item) return list;
  const one = countOf([item], now);
  const unread = item.read === read ? list.unread : add(list.unread, one, read ? -1 : 1);
  // The article now has a mark of its own, which an undo of the sweep leaves alone.
  const swept = list.swept?.articleIds.includes(articleId)
    ? {
        id: list.swept.id,
        articleIds: list.swept.articleIds.filter((id) => id !== articleId),
        unread: add(list.swept.unread, one, -1),
      }
    : list.swept;
  return { ...list, unread, swept, items: setRead(list.items, [articleId], read) };
}

function withSweep(list: FeedList, sweep: Sweep, now: number, covered: string[]): FeedList {
  const whole = list.asOf <= sweep.asOf && filterKey(list.query.filter) === filterKey(sweep.filter);
  const known = new Set(covered);
  const changed = list.items.filter(({ id, read }) => !read && (whole || known.has(id)));
  const swept = {
    id: sweep.id,
    articleIds: changed.map(({ id }) => id),
    unread: whole ? list.unread : countOf(changed, now),
  };
  const items = setRead(list.items, swept.articleIds, true);
  return { ...list, items, swept, unread: add(list.unread, swept.unread, -1) };
}

function withoutSweep({ swept, ...list }: FeedList, id: string): FeedList {
  if (swept?.id !== id) return { ...list, swept };
  const items = setRead(list.items, swept.articleIds, false);
  return { ...list, items, unread: add(list.unread, swept.unread, 1) };
}

/**
 * A list, its counts included, once the reader has made a change. A sweep of another list reaches
 * only the articles that it is known to have `covered`.
 */
export function withReadChange(
  list: FeedList,
  change: ReadChange,
  now: number,
  covered: string[] = [],
): FeedList {
  if (change.kind === 'mark') return withMark(list, change.articleId, change.read, now);
  if (change.kind === 'sweep') return withSweep(list, change, now, covered);
  return withoutSweep(list, change.id);
}

/**
 * The unread articles of the whole list. Wherever the device holds them all it counts for itself,
 * since the server's count of "today" ages and a cached list may be days old.
 */
export function countUnread(list: FeedList, now: number): Unread {
  const held = countOf(
    list.items.filter(({ read }) => !read),
    now,
  );
  if (list.nextCursor === null) return held;
  const pastToday = list.items.some((item) => !isToday(item, now));
  return {
    total: Math.max(held.total, list.unread.total),
    new: Math.max(held.new, list.unread.new),
    today: pastToday ? held.today : Math.max(held.today, list.unread.today),
  };
}

export function markOf(item: FeedItem): 'read' | 'newlyMatched' | 'new' | undefined {
  if (item.read) return 'read';
  return item.isNew ? (item.newlyMatched ? 'newlyMatched' : 'new') : undefined;
}

/** In a list of the unread, an opened article stays in its place, but a sweep clears them all. */
export function visibleItems({ items, query, swept }: FeedList): FeedItem[] {
  return query.unreadOnly && swept ? items.filter(({ read }) => !read) : items;
}

export interface FeedNews {
  kind: 'new' | 'unreadToday' | 'caughtUp' | 'nothingToday';
  count?: number;
}

/**
 * What the top of the feed says. That nothing awaits the reader is a promise, so it is made only
 * when `sure` that this is their whole feed as it stands, and never after a missed night.
 */
export function feedNews(list: FeedList, now: number, sure: boolean): FeedNews | null {
  if (list.incomplete) return null;
  const unread = countUnread(list, now);
  if (unread.new > 0) return { kind: 'new', count: unread.new };
  if (unread.today > 0) return { kind: 'unreadToday', count: unread.today };
  if (!sure || list.status.state === 'failed' || list.status.state === 'overdue') return null;
  return { kind: unread.total === 0 || list.newCount > 0 ? 'caughtUp' : 'nothingToday' };
}
