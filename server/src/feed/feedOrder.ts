import { forEachOfDay, type Listing, type View } from '../articles/matchIndex/view';
import { Refusal } from '../runtime/errors';
import { scorerOf } from './importance';

/** A place in the feed. Later days come first, then what matters more, then later ids. */
interface Place {
  day: number;
  importance: number;
  articleId: number;
}

export type PlacedListing = Listing & Place;

/** Where a page ended, and the point in history that all pages of that walk show. */
interface Cursor extends Place {
  asOf: number;
}

const inOrder = (a: Place, b: Place): number =>
  b.day - a.day || b.importance - a.importance || b.articleId - a.articleId;

export function writeCursor({ day, importance, articleId }: Place, asOf: number): string {
  return [asOf, day, importance, articleId].join('_');
}

export function readCursor(text: string): Cursor {
  const parts = /^(\d{1,10})_(-?\d{1,7})_(-?\d{1,5}(?:\.\d)?)_(\d{1,10})$/.exec(text);
  if (!parts) throw new Refusal('invalid', 'cursor: is not the nextCursor of an earlier page');
  const [asOf, day, importance, articleId] = parts.slice(1).map(Number);
  return { asOf: asOf!, day: day!, importance: importance!, articleId: articleId! };
}

/** Up to `count` articles that come after a place, of no day before `firstDay`. */
export function listFeed(
  view: View,
  count: number,
  { after, firstDay = -Infinity }: { after?: Place; firstDay?: number } = {},
): PlacedListing[] {
  const importanceOf = scorerOf(view.index);
  const page: PlacedListing[] = [];
  const trim = (): void => void page.sort(inOrder).splice(count);
  for (const day of view.index.days) {
    if (page.length >= count || day < firstDay) break;
    if (after && day > after.day) continue;
    // An import can put a whole library under one day, so only the best so far are kept.
    let least = -Infinity;
    forEachOfDay(view, day, (current, arrival) => {
      const importance = importanceOf(current);
      if (importance < least) return;
      const listing = { current, arrival, day, importance, articleId: current.articleId };
      if (after && inOrder(after, listing) >= 0) return;
      if (page.push(listing) < 2 * count) return;
      trim();
      least = page.at(-1)!.importance;
    });
  }
  trim();
  return page;
}
