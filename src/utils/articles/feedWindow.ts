import { articleCardSchema, type ArticleDetail } from '../../types/api/articles';
import { MOST_CACHED_CARDS } from './cachedFeed';
import { toTeaser } from './chooseSummary';
import { hasCard, type FeedEntry, type FeedList } from './feedList';

/** Cards this near to the reader's place are fetched again, well before they come into view. */
const NEAR = 80;
/** Beyond this they are let go. The gap saves a reader who turns around from fetching at once. */
const FAR = 120;

/** Keeps memory flat in a long scroll. The top stays whole, as the cache holds it anyway. */
export function withoutFarCards(list: FeedList, place: number): FeedList {
  const isFar = (entry: FeedEntry, index: number): boolean =>
    index >= MOST_CACHED_CARDS && Math.abs(index - place) > FAR && hasCard(entry);
  if (!list.items.some(isFar)) return list;
  const items = list.items.map((entry, index) => {
    const { id, listedAt, newlyMatched, isNew, read } = entry;
    return isFar(entry, index) ? { id, listedAt, newlyMatched, isNew, read } : entry;
  });
  return { ...list, items };
}

/** The ids near the reader's place whose cards were let go, nearest first. */
export function lackingCards({ items }: FeedList, place: number): string[] {
  const from = Math.max(0, place - NEAR);
  return items
    .slice(from, place + NEAR)
    .flatMap((entry, i) =>
      hasCard(entry) ? [] : { id: entry.id, away: Math.abs(from + i - place) },
    )
    .sort((a, b) => a.away - b.away)
    .map(({ id }) => id);
}

/** Of the `asked` ids, one that the server leaves out was merged away, and leaves the list. */
export function withCards(list: FeedList, asked: string[], articles: ArticleDetail[]): FeedList {
  const byId = new Map(articles.map((article) => [article.id, article]));
  const items = list.items.flatMap((entry) => {
    if (hasCard(entry)) return entry;
    const article = byId.get(entry.id);
    if (!article) return asked.includes(entry.id) ? [] : entry;
    const teaser = toTeaser(article, list.query.language);
    return { ...articleCardSchema.parse({ ...article, teaser }), ...entry };
  });
  return { ...list, items };
}
