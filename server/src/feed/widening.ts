import type { Widening } from '../../../src/types/api/feed';
import { GROUP_KINDS, type GroupKind } from '../../../src/types/api/selection';
import { countBits, intersect } from '../articles/matchIndex/bits';
import type { GroupBits, MatchIndex } from '../articles/matchIndex/matchIndex';

export function bestWidening(gainOf: (group: GroupKind) => number): Widening | null {
  const gains = GROUP_KINDS.map((group) => ({ group, gain: gainOf(group) }));
  const best = gains.reduce((a, b) => (b.gain > a.gain ? b : a));
  return best.gain > 0 ? best : null;
}

/** The group that keeps most articles out of a feed in which nothing matches; else null. */
export function emptiedBy(index: MatchIndex, groups: GroupBits): Widening | null {
  const count = (sets: GroupBits): number =>
    countBits(intersect([index.live, ...Object.values(sets)], index.versions.length));
  if (count(groups) > 0) return null;
  return bestWidening((group) => (groups[group] ? count({ ...groups, [group]: null }) : 0));
}
