// Filters and orders hits in a search's thread, from flat lists that the main thread shares with it.
import { hasBit, type Bits } from '../articles/matchIndex/bits';
import { dayOf, type MatchIndex } from '../articles/matchIndex/matchIndex';

/** Every article, lowest id first, with its present position in the match index and its first day. */
export type ArticleList = Record<'ids' | 'positions' | 'days', Int32Array>;

/** The first place from `from` on that holds `id` or a higher one. Quickest when that is near. */
function seek(ids: Int32Array, id: number, from = 0): number {
  let place = from;
  let step = 1;
  for (; place + step <= ids.length && ids[place + step - 1]! < id; step *= 2) place += step;
  for (; step > 0; step >>= 1)
    if (place + step <= ids.length && ids[place + step - 1]! < id) place += step;
  return place;
}

const lists = new WeakMap<MatchIndex, { list: ArticleList; versionsRead: number }>();

/** A list is never changed once given out, since threads may still be reading it. */
export function listArticles(index: MatchIndex): ArticleList {
  const { versions } = index;
  const before = lists.get(index);
  if (before?.versionsRead === versions.length) return before.list;
  const unread = versions.slice(before?.versionsRead);
  let length = before?.list.ids.length ?? 0;
  const room = length + unread.length;
  const [ids, positions, days] = (['ids', 'positions', 'days'] as const).map((name) => {
    const copy = new Int32Array(new SharedArrayBuffer(room * Int32Array.BYTES_PER_ELEMENT));
    if (before) copy.set(before.list[name].subarray(0, length));
    return copy;
  }) as [Int32Array, Int32Array, Int32Array];

  for (const { articleId, position, first } of unread) {
    const isLast = length === 0 || articleId > ids[length - 1]!;
    const at = isLast ? length : seek(ids.subarray(0, length), articleId);
    if (ids[at] !== articleId) {
      if (!isLast)
        for (const column of [ids, positions, days]) column.copyWithin(at + 1, at, length);
      ids[at] = articleId;
      days[at] = dayOf(first.at);
      length += 1;
    }
    positions[at] = position;
  }
  const list = { ids: ids.subarray(0, length), positions, days };
  lists.set(index, { list, versionsRead: versions.length });
  return list;
}

/** Lowest first. */
export function idsWithin({ ids, positions }: ArticleList, passing: Bits): Int32Array {
  return ids.filter((_, at) => hasBit(passing, positions[at]!));
}

function placesOf({ ids, positions }: ArticleList, tier: Int32Array, passing: Bits): Int32Array {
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
function newestFirst(list: ArticleList, places: Int32Array, start: number, end: number): number[] {
  const runs: { day: number; last: number; length: number }[] = [];
  for (let i = places.length - 1; i >= 0; i -= 1) {
    const day = list.days[places[i]!]!;
    const run = runs[runs.length - 1];
    if (run?.day === day) run.length += 1;
    else runs.push({ day, last: i, length: 1 });
  }
  const page: number[] = [];
  let before = 0;
  for (const { last, length } of runs.sort((a, b) => b.day - a.day)) {
    for (let i = Math.max(0, start - before); i < Math.min(length, end - before); i += 1)
      page.push(list.ids[places[last - i]!]!);
    before += length;
  }
  return page;
}

/** The hits from `start` up to `end` that pass the filters: tier by tier, each newest first. */
export function rankHits(
  list: ArticleList,
  tiers: Int32Array[],
  passing: Bits,
  start: number,
  end: number,
): { ids: number[]; total: number } {
  const ids: number[] = [];
  let total = 0;
  for (const tier of tiers) {
    const places = placesOf(list, tier, passing);
    if (total < end && total + places.length > start)
      ids.push(...newestFirst(list, places, Math.max(0, start - total), end - total));
    total += places.length;
  }
  return { ids, total };
}
