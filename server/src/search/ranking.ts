import type { Selection } from '../../../src/types/api/selection';
import { hasBit, intersect, type Bits } from '../articles/matchIndex/bits';
import { dayOf, type MatchIndex } from '../articles/matchIndex/matchIndex';

/** The first place from `from` on that holds `id` or a higher one. Quickest when that is near. */
function seek(ids: number[], id: number, from = 0): number {
  let place = from;
  let step = 1;
  for (; place + step <= ids.length && ids[place + step - 1]! < id; step *= 2) place += step;
  for (; step > 0; step >>= 1)
    if (place + step <= ids.length && ids[place + step - 1]! < id) place += step;
  return place;
}

/**
 * Filters and orders a search's hits, on the main thread, where the match index lives. It keeps
 * flat lists by article id, as asking the index for each of 30,000 hits takes five times as long.
 */
export class Ranking {
  private readonly ids: number[] = [];
  /** Of each article's present version in the match index. */
  private readonly positions: number[] = [];
  private readonly days: number[] = [];
  private versionsRead = 0;

  constructor(private readonly index: MatchIndex) {}

  /** Lowest first. */
  idsWithin(selection: Selection): Int32Array {
    const passing = this.passing(selection);
    const { ids, positions } = this;
    const within = new Int32Array(ids.length);
    let length = 0;
    for (let at = 0; at < ids.length; at += 1)
      if (hasBit(passing, positions[at]!)) within[length++] = ids[at]!;
    return within.slice(0, length);
  }

  /** The hits from `start` up to `end` that pass the filters: tier by tier, each newest first. */
  page(
    tiers: Int32Array[],
    filters: Selection,
    start: number,
    end: number,
  ): { ids: number[]; total: number } {
    const passing = this.passing(filters);
    const ids: number[] = [];
    let total = 0;
    for (const tier of tiers) {
      const places = this.placesOf(tier, passing);
      if (total < end && total + places.length > start)
        ids.push(...this.newestFirst(places, Math.max(0, start - total), end - total));
      total += places.length;
    }
    return { ids, total };
  }

  private placesOf(tier: Int32Array, passing: Bits): Int32Array {
    const { ids, positions } = this;
    const places = new Int32Array(tier.length);
    let length = 0;
    for (let i = 0, at = 0; i < tier.length; i += 1) {
      at = seek(ids, tier[i]!, at);
      if (at < ids.length && ids[at] === tier[i] && hasBit(passing, positions[at]!))
        places[length++] = at;
    }
    return places.subarray(0, length);
  }

  /** Ids mostly rise with the day, so this sorts runs of one day's articles and not each of them. */
  private newestFirst(places: Int32Array, start: number, end: number): number[] {
    const runs: { day: number; last: number; length: number }[] = [];
    for (let i = places.length - 1; i >= 0; i -= 1) {
      const day = this.days[places[i]!]!;
      const run = runs[runs.length - 1];
      if (run?.day === day) run.length += 1;
      else runs.push({ day, last: i, length: 1 });
    }
    const page: number[] = [];
    let before = 0;
    for (const { last, length } of runs.sort((a, b) => b.day - a.day)) {
      for (let i = Math.max(0, start - before); i < Math.min(length, end - before); i += 1)
        page.push(this.ids[places[last - i]!]!);
      before += length;
    }
    return page;
  }

  private passing(selection: Selection): Bits {
    const { index, ids, positions, days } = this;
    for (; this.versionsRead < index.versions.length; this.versionsRead += 1) {
      const { articleId, position, first } = index.versions[this.versionsRead]!;
      const day = dayOf(first.at);
      if (articleId > (ids[ids.length - 1] ?? 0)) {
        ids.push(articleId);
        positions.push(position);
        days.push(day);
      } else {
        const at = seek(ids, articleId);
        const known = Number(ids[at] === articleId);
        ids.splice(at, known, articleId);
        positions.splice(at, known, position);
        days.splice(at, known, day);
      }
    }
    return intersect([index.select(selection), index.live], index.versions.length);
  }
}
