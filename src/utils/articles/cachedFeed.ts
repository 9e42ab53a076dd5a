import type { Catalog } from '../../types/api/catalog';
import { toCriteria } from '../matching/criteria';
import { matches } from '../matching/matches';
import { hasCard, type FeedList, type FeedQuery } from './feedList';

export const MOST_CACHED_CARDS = 200;

// Android keeps at most 2 MB in a row. A character takes up to three bytes, or an escape.
const MOST_CACHED_CHARACTERS = 500_000;

export function fitsCache(list: FeedList): boolean {
  return (
    list.items.length <= MOST_CACHED_CARDS && JSON.stringify(list).length <= MOST_CACHED_CHARACTERS
  );
}

/** As many cards from the top as fit. A list that was cut has no cursor that leads on. */
export function cutToFit(list: FeedList): FeedList {
  if (fitsCache(list) || list.items.length === 0) return list;
  const items = list.items.slice(0, Math.floor(list.items.length / 2));
  return cutToFit({ ...list, items, nextCursor: null, sifted: true });
}

/** The best answer to `query` that the cache of another one can give. */
export function siftCache(
  cached: FeedList,
  query: FeedQuery,
  catalog: Catalog,
  readHere: ReadonlySet<string>,
): FeedList {
  const criteria = toCriteria(query.selection, catalog);
  const items = cached.items
    .filter(hasCard)
    .filter(
      (item) =>
        matches(item, criteria) && !(query.unreadOnly && (item.read || readHere.has(item.id))),
    );
  const newCount = items.filter((item) => item.isNew).length;
  return { ...cached, query, items, newCount, nextCursor: null, emptiedBy: null, sifted: true };
}
