import type { GroupKind, Selection } from '../../types/api/selection';
import { SELECTION_FIELDS } from '../matching/selection';
import { ancestorsOf, type Choice, type Offer } from './offerChoices';
import { standingId } from './optionLabels';

/** The ids ticked in one group, a merged one under its present id. */
export type Ticks = ReadonlySet<string>;

export type TickState = boolean | 'mixed';

/** A group that is not narrowed has no ticks, or all of them while the reader is leaving some out. */
export function ticksOf(
  selection: Selection,
  offer: Offer,
  kind: GroupKind,
  leavingOut = false,
): Ticks {
  const ids = selection[SELECTION_FIELDS[kind]];
  if (ids.length === 0 && leavingOut) return new Set(offer.roots[kind].map((root) => root.id));
  return new Set(ids.map((id) => standingId(offer.catalog, kind, id)));
}

/**
 * A section is ticked only by its own box, since it then covers what a curator adds. The exception
 * is a topic, whose subspecialties and "General" hold all of its articles whatever is added.
 */
export function tickState(choice: Choice, ticks: Ticks): TickState {
  if ([choice, ...ancestorsOf(choice)].some(({ id }) => ticks.has(id))) return true;
  const states = choice.children.map((child) => tickState(child, ticks));
  if (!states.some(Boolean)) return false;
  const exhaustive = choice.children.some((child) => child.general);
  return (exhaustive && states.every((state) => state === true)) || 'mixed';
}
