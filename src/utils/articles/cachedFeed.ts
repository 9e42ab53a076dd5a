import type { Catalog } from '../../types/api/catalog';
import type { FeedItem } from '../../types/api/feed';
import { createRule } from '../matching/rule';
import { termsOf } from '../matching/selection';
import { matchesQuery, toSearchText } from '../text/matchQuery';
import { parseTerm } from '../text/parseQuery';
import {
  isToday,
  lackedBy,
  sameQuery,
  sameSnapshot,
  updateInPlace,
  type FeedList,
  type FeedQuery,
} from './feedList';
import type { KnownArticle } from './knownArticle';

/** The cache holds all of today, and at least this many cards. */
const LEAST_CARDS = 200;
const MOST_CARDS = 1000;
/** Android keeps at most 2 MB in a row. */
const MOST_BYTES = 1_800_000;

export function fitsCache({ items }: FeedList): boolean {
  // The row holds the list as JSON within JSON.
  const stored = JSON.stringify(JSON.stringify(items));
  return items.length <= MOST_CARDS && new TextEncoder().encode(stored).length <= MOST_BYTES;
}

export function fillsCache({ items, nextCursor, incomplete }: FeedList, now: number): boolean {
  if (incomplete) return false;
  return !nextCursor || (items.length >= LEAST_CARDS && items.some((item) => !isToday(item, now)));
}

/** As many cards from the top as fit. A list that was cut has no cursor that leads on. */
export function cutToFit(list: FeedList): FeedList {
  if (fitsCache(list)) return list;
  const items = list.items.slice(0, Math.floor(list.items.length * 0.75));
  return cutToFit({ ...list, items, nextCursor: null, incomplete: true });
}

/** The cache with a fresh first page. Its older cards stay until the next pages have come. */
export function renewCache(cached: FeedList | null, fresh: FeedList): FeedList {
  if (!fresh.nextCursor || !cached || !sameQuery(cached.query, fresh.query)) return cutToFit(fresh);
  const older = lackedBy(fresh, cached.items);
  if (older.length === 0) return cutToFit(fresh);
  if (sameSnapshot(cached, fresh)) return updateInPlace(cached, fresh);
  return cutToFit({
    ...fresh,
    items: [...fresh.items, ...older],
    nextCursor: null,
    incomplete: true,
  });
}

/** The terms of a query that the server has not tried on the cached cards. */
export function untriedTerms(cached: FeedList, { filter }: FeedQuery): string[] {
  const tried = termsOf(cached.query.filter);
  return termsOf(filter).filter((term) => !tried.includes(term));
}

/**
 * The best answer to any query that the cache can give, by the one matching rule. A card has no
 * abstract, so an untried term is looked for in its article, if that is among the `known`.
 */
export function filterCache(
  cached: FeedList,
  query: FeedQuery,
  catalog: Catalog | null,
  known: Record<string, KnownArticle>,
): FeedList | null {
  if (sameQuery(cached.query, query)) return cached;
  if (!catalog) return null;
  const judge = createRule(query.filter, catalog);
  const untried = new Map(untriedTerms(cached, query).map((term) => [term, parseTerm(term)]));
  const hasTerm = (item: FeedItem, term: string): boolean => {
    const parsed = untried.get(term);
    if (!parsed) return item.matchedTerms.includes(term);
    return 'query' in parsed && matchesQuery(parsed.query, toSearchText(known[item.id] ?? item));
  };
  const items = cached.items.filter(
    (item) =>
      !(query.unreadOnly && item.read) && judge(item, (term) => hasTerm(item, term)).matches,
  );
  const newCount = items.filter(({ isNew }) => isNew).length;
  const { swept: _swept, ...list } = cached;
  return { ...list, query, items, newCount, nextCursor: null, emptiedBy: null, incomplete: true };
}
