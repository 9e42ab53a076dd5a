import type { Catalog } from '../../types/api/catalog';
import type { GroupId } from '../../types/api/selection';
import { optionTree, type OptionNode } from '../matching/optionTree';
import { tickedGroups, withIds, type Lists } from '../matching/selection';
import { ancestorsOf, offerGroup, withDescendants, type Choice } from './offerChoices';
import { currentId } from './optionLabels';

/** The ids ticked in one group, a merged one under its present id. */
export type Ticks = ReadonlySet<string>;

export type TickState = boolean | 'mixed';

export function toTicks(ids: string[], group: GroupId, catalog: Catalog): Ticks {
  return new Set(ids.map((id) => currentId(catalog, group, id)));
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

/** The group's ids after a tap on `choice`. */
export function toggle(before: Ticks, choice: Choice): string[] {
  const ticks = new Set(before);
  if (tickState(choice, ticks) === true) untick(ticks, choice);
  else tick(ticks, choice);
  return [...ticks];
}

/** Whether these ids hold an option, or something above it. */
export function covers(ids: string[], group: GroupId, id: string, catalog: Catalog): boolean {
  const ticks = toTicks(ids, group, catalog);
  const isCovered = (node?: OptionNode | null): boolean =>
    !!node && (ticks.has(node.id) || isCovered(node.parent));
  return ticks.has(id) || isCovered(optionTree(catalog, group).byId.get(id));
}

/** These ids without one option, which may lie under one of them, or be unknown to the catalog. */
export function without(ids: string[], group: GroupId, id: string, catalog: Catalog): string[] {
  if (!covers(ids, group, id, catalog)) return ids;
  const ticks = new Set(toTicks(ids, group, catalog));
  const choice = withDescendants(offerGroup(catalog, group, [...ids, id])).find(
    (it) => it.id === id,
  );
  if (choice) untick(ticks, choice);
  return [...ticks].filter((other) => other !== id);
}

/** The same choices, each merged option under its present id. */
export function settleMerges<T extends Lists>(lists: T, catalog: Catalog): T {
  return tickedGroups(lists).reduce(
    (settled, [group, ids]) => withIds(settled, group, [...toTicks(ids, group, catalog)]),
    lists,
  );
}
