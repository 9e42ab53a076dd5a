import type { Catalog } from '../../types/api/catalog';
import type { GroupId } from '../../types/api/selection';
import { optionTree, type OptionNode } from '../matching/optionTree';
import { groupsOf, idsIn, type Lists } from '../matching/selection';
import { findSection, currentId } from './optionLabels';

/** Something that the reader can tick. */
export interface Choice {
  id: string;
  group: GroupId;
  parent: Choice | null;
  children: Choice[];
  retired: boolean;
  /** It holds whatever of its parent fits no sibling. */
  general: boolean;
}

export interface Offer {
  catalog: Catalog;
  rootsOf: (group: GroupId) => Choice[];
}

/** No new article can arrive under it. A journal section lives as long as one of its journals. */
export function isRetired(catalog: Catalog, group: GroupId, node: OptionNode): boolean {
  if (group !== 'journal' || !findSection(catalog, node.id)) return !node.active;
  return node.children.every((child) => isRetired(catalog, group, child));
}

/** All of a group that is active, and those of its retired entries that are in `kept`. */
export function offerGroup(catalog: Catalog, group: GroupId, kept: string[]): Choice[] {
  const keptIds = new Set(kept.map((id) => currentId(catalog, group, id)));
  const offer = (nodes: OptionNode[], parent: Choice | null): Choice[] =>
    nodes.flatMap((node) => {
      const { id, general } = node;
      const retired = isRetired(catalog, group, node);
      const choice: Choice = { id, group, parent, children: [], retired, general };
      choice.children = offer(node.children, choice);
      return !retired || keptIds.has(id) || choice.children.length > 0 ? [choice] : [];
    });
  return offer(optionTree(catalog, group).roots, null);
}

export function offerChoices(catalog: Catalog, ...kept: Lists[]): Offer {
  const keptIn = (group: GroupId): string[] => kept.flatMap((lists) => idsIn(lists, group));
  const roots = new Map(groupsOf(catalog).map((id) => [id, offerGroup(catalog, id, keptIn(id))]));
  return { catalog, rootsOf: (group) => roots.get(group) ?? [] };
}

/** A group without sections, such as the designs, shows as plain chips with explanations. */
export function isFlat(offer: Offer, group: GroupId): boolean {
  return offer.rootsOf(group).every(({ children }) => children.length === 0);
}

/** These choices and everything beneath them, each parent before its children. */
export function withDescendants(choices: Choice[]): Choice[] {
  return choices.flatMap((choice) => [choice, ...withDescendants(choice.children)]);
}

export function leavesOf(choice: Choice): Choice[] {
  return choice.children.length === 0 ? [choice] : choice.children.flatMap(leavesOf);
}

/** From the root down to the parent. */
export function ancestorsOf(choice: Choice): Choice[] {
  return choice.parent ? [...ancestorsOf(choice.parent), choice.parent] : [];
}
