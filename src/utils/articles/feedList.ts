import type { ArticleCard } from '../../types/api/articles';
import type { Language } from '../../types/api/common';
import type { FeedItem, FeedPage } from '../../types/api/feed';
import type { FeedFilter } from '../../types/api/selection';
import { filterKey } from '../matching/selection';

export const DAY_MS = 86_400_000;

export interface FeedQuery {
  filter: FeedFilter;
  language: Language;
  unreadOnly: boolean;
}

/** The pages loaded so far of one query at one point in history. Its counts cover all pages. */
export interface FeedList extends Omit<FeedPage, 'preferenceVersion'> {
  query: FeedQuery;
  /** Put together on the device, so it may lack articles and its counts are not to be trusted. */
  incomplete: boolean;
  /** What the latest "mark all as read" changed in it, for the undo. */
  swept?: { id: string; articleIds: string[]; unread: FeedPage['unread'] };
}

export function feedQueryKey({ filter, language, unreadOnly }: FeedQuery): string {
  return `${filterKey(filter)}|${language}|${unreadOnly}`;
}

export function sameQuery(a: FeedQuery | null | undefined, b: FeedQuery | null): boolean {
  return Boolean(a && b && feedQueryKey(a) === feedQueryKey(b));
}

/** Whether two lists are parts of the same whole, so that either can continue the other. */
export function sameSnapshot(a: FeedList | null, b: FeedList): boolean {
  if (!a || a.incomplete || b.incomplete) return false;
  return a.asOf === b.asOf && a.since === b.since && sameQuery(a.query, b.query);
}

/** Today is the last 24 hours, since a night's run falls on the evening before in the Americas. */
export function isToday({ listedAt }: FeedItem, now: number): boolean {
  return now - Date.parse(listedAt) < DAY_MS;
}

export function toFeedList(query: FeedQuery, page: FeedPage): FeedList {
  const { preferenceVersion: _version, ...rest } = page;
  return { ...rest, query, incomplete: false };
}

/** Those of `items` that the list lacks. */
export function lackedBy(list: FeedList, items: FeedItem[]): FeedItem[] {
  const held = new Set(list.items.map(({ id }) => id));
  return items.filter(({ id }) => !held.has(id));
}

export function appendPage(list: FeedList, page: Pick<FeedPage, 'items' | 'nextCursor'>): FeedList {
  const items = [...list.items, ...lackedBy(list, page.items)];
  return { ...list, items, nextCursor: page.nextCursor };
}

/** Whether showing `fresh` would bring articles that `list` does not lead to. */
export function bringsArticles(list: FeedList, fresh: FeedList): boolean {
  if (sameSnapshot(fresh, list) && list.nextCursor) return false;
  const leadsOn = list.incomplete && fresh.nextCursor !== null;
  return leadsOn || fresh.newCount > list.newCount || lackedBy(list, fresh.items).length > 0;
}

/** What is now known of some articles. One that is `gone` was merged or withdrawn from the feed. */
export interface CardUpdates {
  cards: (ArticleCard & { leading?: boolean })[];
  read: Record<string, boolean>;
  gone: string[];
}

/** Each article keeps its place, and an unchanged card its identity, so that it is not drawn again. */
export function withUpdates(list: FeedList, { cards, read, gone }: CardUpdates): FeedList {
  const byId = new Map(cards.map((card) => [card.id, card]));
  const items = list.items.flatMap((item) => {
    if (gone.includes(item.id)) return [];
    const [card, isRead] = [byId.get(item.id), read[item.id] ?? item.read];
    const revised = card && card.revision > item.revision;
    if (!revised && isRead === item.read) return item;
    const { listedAt, isNew, newlyMatched } = item;
    return { ...item, ...(revised && card), listedAt, isNew, newlyMatched, read: isRead };
  });
  return { ...list, items };
}

/** A list that stays as it is on screen, with what a fresh first page says of it. */
export function updateInPlace(list: FeedList, fresh: FeedList): FeedList {
  const read = Object.fromEntries(fresh.items.map((item) => [item.id, item.read]));
  const updated = withUpdates(list, { cards: fresh.items, read, gone: [] });
  const { status, unread, muted } = fresh;
  if (bringsArticles(list, fresh)) return { ...updated, status };
  const seenElsewhere = list.newCount > 0 && fresh.newCount === 0;
  const current = seenElsewhere ? withNothingNew(updated) : updated;
  return { ...current, status, unread, muted, incomplete: false };
}

/** The list at the next visit, to a reader who has seen it. */
export function withNothingNew(list: FeedList): FeedList {
  if (list.since === list.asOf && list.newCount === 0) return list;
  const items = list.items.map((item) =>
    item.isNew ? { ...item, isNew: false, newlyMatched: false } : item,
  );
  return { ...list, items, since: list.asOf, newCount: 0, unread: { ...list.unread, new: 0 } };
}
