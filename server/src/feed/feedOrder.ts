import type { Catalog } from '../../../src/types/api/catalog';
import { optionTree } from '../../../src/utils/matching/optionTree';
import { listingsOfDay, type Listing, type View } from '../articles/matchIndex/listing';
import type { MatchIndex } from '../articles/matchIndex/matchIndex';
import type { Version } from '../articles/matchIndex/version';

/** A place in the feed: later days come first, and within a day lower ranks. */
export interface Place {
  day: number;
  rank: number;
}

const ARTICLE_IDS = 2 ** 31;
const TIERS = 4;

type Ranker = (index: MatchIndex, version: Version) => number;

function createRanker(catalog: Catalog): Ranker {
  const designs: (string | undefined)[] = optionTree(catalog, 'design').roots.map(({ id }) => id);
  // An article without a design is most often original research, which outranks a case report.
  designs.splice(designs.indexOf('case-report'), 0, undefined);
  const strengths = new Map(designs.map((id, place) => [id, place]));
  const tiers = new Map<string | undefined, number>(catalog.journals.map((j) => [j.id, j.tier]));
  return ({ groups }, { position, articleId }) => {
    const strength = strengths.get(groups.design.idsAt(position).at(-1)) ?? designs.length;
    const tier = tiers.get(groups.journal.idsAt(position)[0]) ?? TIERS - 1;
    return (strength * TIERS + tier + 1) * ARTICLE_IDS - articleId;
  };
}

const rankers = new WeakMap<Catalog, Ranker>();

/** Up to `count` articles after a place: newest day first, then by evidence, then by tier. */
export function listFeed(
  view: View,
  after: Place | undefined,
  count: number,
  keep: (listing: Listing) => boolean = () => true,
): (Listing & Place)[] {
  const { index } = view;
  const ranker = rankers.get(index.catalog) ?? createRanker(index.catalog);
  rankers.set(index.catalog, ranker);
  const page: (Listing & Place)[] = [];
  for (const day of index.days) {
    if (page.length >= count) break;
    if (after && day > after.day) continue;
    const lowestRank = day === after?.day ? after.rank : 0;
    const listings = listingsOfDay(view, day)
      .filter(keep)
      .map(({ current, arrival }) => ({ current, arrival, day, rank: ranker(index, current) }))
      .filter(({ rank }) => rank > lowestRank)
      .sort((a, b) => a.rank - b.rank);
    page.push(...listings.slice(0, count - page.length));
  }
  return page;
}
