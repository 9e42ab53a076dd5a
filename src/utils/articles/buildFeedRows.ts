import type { FeedItem } from '../../types/api/feed';
import { DAY_MS, type FeedList } from './feedList';
import { visibleItems } from './feedReads';

const SECTIONS = [
  { id: 'today', within: DAY_MS },
  { id: 'thisWeek', within: 7 * DAY_MS },
  { id: 'earlier', within: Infinity },
] as const;

type FeedSection = (typeof SECTIONS)[number]['id'];

export type FeedRow =
  | { type: 'section'; key: string; section: FeedSection }
  | { type: 'article'; key: string; item: FeedItem }
  | { type: 'endOfNew'; key: string };

const utcDay = (item: FeedItem | undefined): string | undefined => item?.listedAt.slice(0, 10);

/** The index of the last new article, or -1 while a later page may hold another. */
function lastNewIndex({ items, newCount, nextCursor, query, incomplete }: FeedList): number {
  const fresh = items.filter((item) => item.isNew);
  const last = fresh.at(-1);
  if (!last || incomplete) return -1;
  // `newCount` includes read articles, so without them only reaching an older day tells.
  const pastItsDay = query.unreadOnly && utcDay(items.at(-1)) !== utcDay(last);
  const complete = fresh.length >= newCount || nextCursor === null || pastItsDay;
  return complete ? items.lastIndexOf(last) : -1;
}

/**
 * Keeps the server's order, in which the articles of one day go by importance and not by time. So a
 * section, once left, never returns: nothing old stands under Today, and no heading repeats.
 */
export function buildFeedRows(whole: FeedList, now: number): FeedRow[] {
  const list = { ...whole, items: visibleItems(whole) };
  const rows: FeedRow[] = [];
  const lastNew = lastNewIndex(list);
  let reached = -1;
  list.items.forEach((item, index) => {
    const age = now - Date.parse(item.listedAt);
    const position = SECTIONS.findIndex(({ within }) => age < within);
    const section = SECTIONS[position];
    if (section && position > reached) {
      reached = position;
      rows.push({ type: 'section', key: section.id, section: section.id });
    }
    rows.push({ type: 'article', key: item.id, item });
    if (index === lastNew && (list.nextCursor || index < list.items.length - 1))
      rows.push({ type: 'endOfNew', key: 'endOfNew' });
  });
  return rows;
}
