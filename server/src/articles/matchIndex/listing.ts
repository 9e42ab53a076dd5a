import { forEachBit, hasBit, type Bits } from './bits';
import { dayOf, type MatchIndex } from './matchIndex';
import type { Version } from './version';

/** One reader's view of the index at one point in history. */
export interface View {
  index: MatchIndex;
  /** From `index.select`. */
  matching: Bits;
  asOf: number;
  joinedAtSeq: number;
}

export interface Listing {
  current: Version;
  /** The article's first version, unless it came to match later: then the version that did. */
  arrival: Version;
}

function arrivalOf({ matching, joinedAtSeq }: View, current: Version): Version {
  const { first } = current;
  const earliest = first.asOf(Math.min(joinedAtSeq, current.seq));
  let arrival = earliest;
  while (!hasBit(matching, arrival.position)) arrival = arrival.next!;
  // Two sources in one run can tag an article twice before anyone has seen it.
  const sameRun = arrival.runId !== null && arrival.runId === first.runId;
  return arrival === earliest || sameRun ? first : arrival;
}

/** The matching articles that the feed files under one day, each once, in no order. */
export function listingsOfDay(view: View, day: number): Listing[] {
  const { index, matching, asOf } = view;
  const listings: Listing[] = [];
  const visit = (position: number): void => {
    const version = index.versions[position]!;
    const current = version.asOf(asOf);
    if (version.seq > asOf || current.merged || !hasBit(matching, current.position)) return;
    const arrival = arrivalOf(view, current);
    const stands = version === (arrival === current.first ? current : arrival);
    if (stands && dayOf(arrival.at) === day) listings.push({ current, arrival });
  };
  const ranges = index.rangesByDay.get(day) ?? [];
  for (let i = 0; i < ranges.length; i += 2)
    forEachBit(matching, ranges[i]!, ranges[i + 1]!, visit);
  return listings;
}

export function isNew(arrival: Version, since: number): boolean {
  return arrival.seq > since && !arrival.quiet;
}

/** Counts the articles that are new since `since`, of one run if it is named. */
export function countNew(view: View, since: number, runId?: string): number {
  const { index, matching, asOf } = view;
  let start = index.versions.length;
  for (let step = start; step > 0; step >>= 1) {
    while (start - step >= 0 && index.versions[start - step]!.seq > since) start -= step;
  }
  let count = 0;
  forEachBit(matching, start, index.versions.length, (position) => {
    const version = index.versions[position]!;
    if (version.seq > asOf || version.merged || version.asOf(asOf) !== version) return;
    const arrival = arrivalOf(view, version);
    if (isNew(arrival, since) && (runId === undefined || arrival.runId === runId)) count += 1;
  });
  return count;
}
