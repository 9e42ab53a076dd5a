import type { Language } from '../../types/api/common';
import type { FeedItem, FeedPage } from '../../types/api/feed';
import type { Selection } from '../../types/api/selection';
import { selectionKey } from '../matching/selection';

export interface FeedQuery {
  selection: Selection;
  language: Language;
  unreadOnly: boolean;
}

/** An article's place in the feed. Far from the reader it is without its card. */
export type FeedEntry =
  FeedItem | Pick<FeedItem, 'id' | 'listedAt' | 'newlyMatched' | 'isNew' | 'read'>;

export function hasCard(entry: FeedEntry): entry is FeedItem {
  return 'title' in entry;
}

/** The pages loaded so far of one query at one point in history. */
export interface FeedList extends Omit<FeedPage, 'items' | 'preferenceVersion'> {
  items: FeedEntry[];
  query: FeedQuery;
  /** Sifted from the cache of another query, so it may lack articles. */
  sifted: boolean;
}

function queryKey({ selection, language, unreadOnly }: FeedQuery): string {
  return `${selectionKey(selection)}|${language}|${unreadOnly}`;
}

export function sameQuery(a: FeedQuery | null | undefined, b: FeedQuery | null): boolean {
  return Boolean(a && b && queryKey(a) === queryKey(b));
}

export function toFeedList(query: FeedQuery, page: FeedPage): FeedList {
  const { preferenceVersion: _version, ...rest } = page;
  return { ...rest, query, sifted: false };
}

export function appendPage(list: FeedList, { items, nextCursor }: FeedPage): FeedList {
  const held = new Set(list.items.map(({ id }) => id));
  return {
    ...list,
    nextCursor,
    items: [...list.items, ...items.filter(({ id }) => !held.has(id))],
  };
}

/** Whether showing `fresh` would bring articles that `list` does not lead to. */
export function bringsArticles(list: FeedList, fresh: FeedList): boolean {
  if (fresh.asOf === list.asOf && !list.sifted) return false;
  const held = new Set(list.items.map(({ id }) => id));
  const leadsOn = list.sifted && fresh.nextCursor !== null;
  return leadsOn || fresh.newCount > list.newCount || fresh.items.some(({ id }) => !held.has(id));
}

/** What `fresh` says of the articles on show, each of which keeps its place. */
export function updateInPlace(list: FeedList, fresh: FeedList): FeedList {
  const updates = new Map(fresh.items.filter(hasCard).map((item) => [item.id, item]));
  const update = (item: FeedEntry): FeedEntry => {
    const { listedAt, isNew, newlyMatched } = item;
    const updated = updates.get(item.id);
    if (!updated || !hasCard(item)) return item;
    if (updated.revision === item.revision && updated.read === item.read) return item;
    return { ...updated, listedAt, isNew, newlyMatched };
  };
  const sifted = list.sifted && bringsArticles(list, fresh);
  return { ...list, sifted, status: fresh.status, items: list.items.map(update) };
}

/** The list at the next visit, to a reader who has seen it. */
export function withNothingNew(list: FeedList): FeedList {
  const items = list.items.map((item) => (item.isNew ? { ...item, isNew: false } : item));
  return { ...list, items, since: list.asOf, newCount: 0 };
}

/** The list once all of `swept` is read. Of another list only the articles they share are known. */
export function withRead(list: FeedList, swept: FeedList): FeedList {
  const ids = new Set(swept.items.map(({ id }) => id));
  const whole = list.asOf <= swept.asOf && sameQuery(list.query, swept.query);
  const items = list.items.map((item) =>
    whole || ids.has(item.id) ? { ...item, read: true } : item,
  );
  if (!list.query.unreadOnly) return { ...list, items };
  const nextCursor = whole ? null : list.nextCursor;
  return { ...list, nextCursor, items: items.filter(({ read }) => !read) };
}
