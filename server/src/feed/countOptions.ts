import type { Counts } from '../../../src/types/api/feed';
import { GROUP_KINDS } from '../../../src/types/api/selection';
import { mapGroups } from '../../../src/utils/matching/selection';
import {
  countBits,
  emptyBits,
  forEachBit,
  intersect,
  withBit,
  type Bits,
} from '../articles/matchIndex/bits';
import { dayOf, type GroupBits, type MatchIndex } from '../articles/matchIndex/matchIndex';
import { DAY_MS } from '../runtime/time';
import { bestWidening } from './widening';

const WINDOW_DAYS = 28;

interface Window {
  lastSeq: number;
  firstDay: number;
  /** The present versions of the articles indexed since `firstDay`. */
  articles: Bits;
  earliest: number;
}

const windows = new WeakMap<MatchIndex, Window>();

function windowOf(index: MatchIndex, firstDay: number): Window {
  const known = windows.get(index);
  if (known?.lastSeq === index.lastSeq && known.firstDay === firstDay) return known;
  const size = index.versions.length;
  const window = {
    lastSeq: index.lastSeq,
    firstDay,
    articles: emptyBits(size),
    earliest: Infinity,
  };
  forEachBit(index.live, 0, size, (position) => {
    const { at } = index.versions[position]!.first;
    if (dayOf(at) < firstDay) return;
    window.articles = withBit(window.articles, position);
    window.earliest = Math.min(window.earliest, at);
  });
  windows.set(index, window);
  return window;
}

/** What a selection brought in the last four weeks, and what each option would, given the rest. */
export function countOptions(
  index: MatchIndex,
  groups: GroupBits,
  now: Date,
): Omit<Counts, 'latest'> {
  const { articles, firstDay, earliest } = windowOf(index, dayOf(now.getTime()) - WINDOW_DAYS);
  const within = (kinds: readonly (keyof GroupBits)[]): Bits =>
    intersect([articles, ...kinds.map((kind) => groups[kind])], index.versions.length);
  const tallies = mapGroups((kind) => {
    const positions = within(GROUP_KINDS.filter((other) => other !== kind));
    return { ...index.groups[kind].countWithin(positions), total: countBits(positions) };
  });
  const total = countBits(within(GROUP_KINDS));
  // A young store has fewer weeks to go by, and less than one is not multiplied up.
  const weeks = Math.max(1, (now.getTime() - earliest) / (7 * DAY_MS));
  const { topic, design, phase } = mapGroups((kind) => (groups[kind] ? tallies[kind].untagged : 0));
  return {
    from: new Date(firstDay * DAY_MS).toISOString(),
    total,
    perWeek: Math.round((total / weeks) * 10) / 10,
    options: mapGroups((kind) => tallies[kind].options),
    hiddenUntagged: { topic, design, phase },
    widening: bestWidening((kind) => tallies[kind].total - total),
  };
}
