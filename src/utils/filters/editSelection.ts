import type { Catalog } from '../../types/api/catalog';
import { GROUP_KINDS, type GroupKind, type Selection } from '../../types/api/selection';
import { optionTree, type OptionNode } from '../matching/optionTree';
import {
  idsIn,
  SELECTION_FIELDS,
  selectionKey,
  toSelection,
  type Lists,
} from '../matching/selection';
import {
  ancestorsOf,
  offerChoices,
  withDescendants,
  type Choice,
  type Offer,
} from './offerChoices';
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

/** Whether these ids hold an option, or something above it. */
export function covers(ids: string[], group: string, id: string, catalog: Catalog): boolean {
  const ticked = ids.map((each) => standingId(catalog, group as GroupKind, each));
  const isCovered = (node?: OptionNode | null): boolean =>
    !!node && (ticked.includes(node.id) || isCovered(node.parent));
  return ids.includes(id) || isCovered(optionTree(catalog, group).byId.get(id));
}

export function withoutOption(lists: Lists, group: string, id: string, catalog: Catalog): string[] {
  const ids = idsIn(lists, group);
  if (!covers(ids, group, id, catalog)) return ids;
  return without(new Set(ids), group as GroupKind, id, offerChoices(catalog, toSelection(lists)));
}
