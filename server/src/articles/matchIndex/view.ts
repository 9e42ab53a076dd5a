import { forEachBit, hasBit, intersect, type Bits } from './bits';
import { dayOf, type MatchIndex } from './matchIndex';
import type { Version } from './version';

/** One reader's view of the index at one point in history. */
export interface View {
  index: MatchIndex;
  /** The versions, past and present, that the reader's filter lets through. */
  matching: Bits;
  /** One version of each article in view: the one in force at that point. */
  shown: Bits;
  joinedAtSeq: number;
}

export interface Listing {
  current: Version;
  /** The article's first version, unless it came to match later: then the version that did. */
  arrival: Version;
}

export function openView(
  index: MatchIndex,
  matching: Bits,
  asOf: number,
  joinedAtSeq: number,
): View {
  const shown = intersect([matching, index.liveAt(asOf)], index.versions.length);
  return { index, matching, shown, joinedAtSeq };
}

function arrivalOf({ matching, joinedAtSeq }: View, current: Version): Version {
  const { first } = current;
  if (first === current) return first;
  const earliest = first.asOf(Math.min(joinedAtSeq, current.seq));
  let arrival = earliest;
  while (!hasBit(matching, arrival.position)) arrival = arrival.next!;
  // Two sources in one run can tag an article twice before anyone has seen it.
  const sameRun = arrival.runId !== null && arrival.runId === first.runId;
  return arrival === earliest || arrival.quiet || sameRun ? first : arrival;
}

/** Visits the articles that the feed files under one day, in no order. */
export function forEachOfDay(
  view: View,
  day: number,
  visit: (current: Version, arrival: Version) => void,
): void {
  const { versions, rangesByDay } = view.index;
  const visitPosition = (position: number): void => {
    const arrival = arrivalOf(view, versions[position]!);
    if (dayOf(arrival.at) === day) visit(versions[position]!, arrival);
  };
  const ranges = rangesByDay.get(day) ?? [];
  for (let i = 0; i < ranges.length; i += 2) {
    forEachBit(view.shown, ranges[i]!, ranges[i + 1]!, visitPosition);
  }
}

/** Counts the articles that the feed files under `time` or later. */
export function countListedSince(view: View, time: number): number {
  let count = 0;
  for (const day of view.index.days) {
    if (day < dayOf(time)) break;
    forEachOfDay(view, day, (_, arrival) => (count += Number(arrival.at >= time)));
  }
  return count;
}

export function isNew(arrival: Version, since: number): boolean {
  return arrival.seq > since && !arrival.quiet;
}

export function countNew(view: View, since: number): number {
  const { index, shown } = view;
  let count = 0;
  forEachBit(shown, index.positionAfter(since), index.versions.length, (position) => {
    if (isNew(arrivalOf(view, index.versions[position]!), since)) count += 1;
  });
  return count;
}
