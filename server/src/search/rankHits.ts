// The part of a search that asks the match index, which lives on the main thread.
import type { Selection } from '../../../src/types/api/selection';
import { forEachBit, hasBit, intersect, type Bits } from '../articles/matchIndex/bits';
import { dayOf, type MatchIndex } from '../articles/matchIndex/matchIndex';
import type { Version } from '../articles/matchIndex/version';

function passing(index: MatchIndex, selection: Selection): Bits {
  return intersect([index.select(selection), index.live], index.versions.length);
}

/** In no order. */
export function idsWithin(index: MatchIndex, selection: Selection): Int32Array {
  const ids = new Int32Array(index.versions.length);
  let length = 0;
  forEachBit(passing(index, selection), 0, ids.length, (position) => {
    ids[length++] = index.versions[position]!.articleId;
  });
  return ids.slice(0, length);
}

/** Sorting by day alone keeps this linear: within a day, the version visited last comes first. */
function newestFirst(versions: Version[], start: number, end: number): number[] {
  const counts = new Map<number, number>();
  const days = versions.map((version) => dayOf(version.first.at));
  for (const day of days) counts.set(day, (counts.get(day) ?? 0) + 1);
  const nextPlace = new Map<number, number>();
  let [place, newest, oldest] = [0, -Infinity, Infinity];
  for (const [day, count] of [...counts].sort((a, b) => b[0] - a[0])) {
    if (place < end && place + count > start) {
      nextPlace.set(day, place);
      [newest, oldest] = [Math.max(newest, day), day];
    }
    place += count;
  }
  const page: number[] = [];
  for (let at = versions.length - 1; at >= 0; at -= 1) {
    const day = days[at]!;
    if (day < oldest || day > newest) continue;
    const own = nextPlace.get(day)!;
    nextPlace.set(day, own + 1);
    if (own >= start && own < end) page[own - start] = versions[at]!.articleId;
  }
  return page;
}

/**
 * The ids from `start` up to `end` of the hits that pass the filters: tier by tier, each newest
 * first. Without tiers, all that passes is a hit.
 */
export function rankHits(
  index: MatchIndex,
  tiers: Int32Array[] | null,
  filters: Selection,
  start: number,
  end: number,
): { ids: number[]; total: number } {
  const allowed = passing(index, filters);
  const ids: number[] = [];
  let total = 0;
  for (const tier of tiers ?? [null]) {
    const versions: Version[] = [];
    if (!tier)
      forEachBit(allowed, 0, index.versions.length, (at) => versions.push(index.versions[at]!));
    for (const id of tier ?? []) {
      const version = index.latestOf(id);
      if (version && hasBit(allowed, version.position)) versions.push(version);
    }
    if (total < end && total + versions.length > start)
      ids.push(...newestFirst(versions, Math.max(0, start - total), end - total));
    total += versions.length;
  }
  return { ids, total };
}
