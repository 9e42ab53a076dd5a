import type { Catalog } from '../../types/api/catalog';
import { GROUP_KINDS, type GroupKind, type Selection } from '../../types/api/selection';
import { SELECTION_FIELDS, selectionKey, toSelection } from '../matching/selection';
import { ancestorsOf, withDescendants, type Choice, type Offer } from './offerChoices';
import { standingId } from './optionLabels';
import { tickState, type Ticks } from './ticks';

export function withGroup(selection: Selection, kind: GroupKind, ids: string[]): Selection {
  return { ...selection, [SELECTION_FIELDS[kind]]: ids };
}

export function widen(selection: Selection, kind: GroupKind): Selection {
  return withGroup(selection, kind, []);
}

function clear(ticks: Set<string>, choice: Choice): void {
  for (const { id } of withDescendants([choice])) ticks.delete(id);
}

/** A ticked parent is stored in place of its children. */
function tick(ticks: Set<string>, choice: Choice): void {
  clear(ticks, choice);
  ticks.add(choice.id);
  if (choice.parent && tickState(choice.parent, ticks) === true) tick(ticks, choice.parent);
}

function untick(ticks: Set<string>, choice: Choice): void {
  for (const ancestor of ancestorsOf(choice)) {
    if (ticks.delete(ancestor.id)) ancestor.children.forEach((child) => ticks.add(child.id));
  }
  clear(ticks, choice);
}

/** The group's ids after a tap on `choice`. Ticking the last one gives the empty list: all. */
export function toggle(before: Ticks, choice: Choice, offer: Offer): string[] {
  const ticks = new Set(before);
  if (tickState(choice, ticks) === true) untick(ticks, choice);
  else tick(ticks, choice);
  const whole = offer.roots[choice.kind].every((root) => tickState(root, ticks) === true);
  return whole ? [] : [...ticks];
}

/** The group's ids without this one, which may be one that the catalog lacks. */
export function without(ticks: Ticks, kind: GroupKind, id: string, offer: Offer): string[] {
  const choice = withDescendants(offer.roots[kind]).find((offered) => offered.id === id);
  return choice ? toggle(ticks, choice, offer) : [...ticks].filter((other) => other !== id);
}

/** The same choices, each merged option under its present id. */
export function settleMerges(selection: Selection, catalog: Catalog): Selection {
  return GROUP_KINDS.reduce((settled, kind) => {
    const ids = selection[SELECTION_FIELDS[kind]].map((id) => standingId(catalog, kind, id));
    return withGroup(settled, kind, [...new Set(ids)]);
  }, selection);
}

/** Only the lists that differ. */
export function changedGroups(before: Selection, after: Selection): Partial<Selection> {
  const key = (ids: string[]): string => selectionKey(toSelection({ topicIds: ids }));
  return Object.fromEntries(
    Object.values(SELECTION_FIELDS)
      .filter((field) => key(before[field]) !== key(after[field]))
      .map((field) => [field, after[field]]),
  );
}
