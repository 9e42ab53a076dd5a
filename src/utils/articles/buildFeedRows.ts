import type { FeedEntry, FeedList } from './feedList';

const DAY_MS = 86_400_000;

const SECTIONS = [
  { id: 'today', within: DAY_MS },
  { id: 'thisWeek', within: 7 * DAY_MS },
  { id: 'earlier', within: Infinity },
] as const;

export type FeedSection = (typeof SECTIONS)[number]['id'];

export type FeedRow =
  | { type: 'section'; key: string; section: FeedSection }
  | { type: 'article'; key: string; item: FeedEntry }
  | { type: 'endOfNew'; key: string };

const utcDay = (item: FeedEntry | undefined): string | undefined => item?.listedAt.slice(0, 10);

/** The index of the last new article, or -1 while a later page may hold another. */
function lastNewIndex({ items, newCount, nextCursor, query, sifted }: FeedList): number {
  const fresh = items.filter((item) => item.isNew);
  const last = fresh.at(-1);
  if (!last || sifted) return -1;
  // `newCount` includes read articles, so without them only reaching an older day tells.
  const pastItsDay = query.unreadOnly && utcDay(items.at(-1)) !== utcDay(last);
  const complete = fresh.length >= newCount || nextCursor === null || pastItsDay;
  return complete ? items.lastIndexOf(last) : -1;
}

/**
 * Keeps the server's order, in which the articles of one day go by evidence and not by time. So a
 * section, once left, never returns: nothing old stands under Today, and no heading repeats.
 */
export function buildFeedRows(list: FeedList, now: number): FeedRow[] {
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
    if (index === lastNew) rows.push({ type: 'endOfNew', key: 'endOfNew' });
  });
  return rows;
}
