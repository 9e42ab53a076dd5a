import type { Catalog } from '../../types/api/catalog';
import type { GroupKind, Selection } from '../../types/api/selection';
import { optionTree, type OptionNode } from '../matching/optionTree';
import { mapGroups, SELECTION_FIELDS } from '../matching/selection';
import { findSection, standingId } from './optionLabels';

/** Something that the reader can tick. */
export interface Choice {
  id: string;
  kind: GroupKind;
  parent: Choice | null;
  children: Choice[];
  retired: boolean;
  /** It holds whatever of its parent fits no sibling. */
  general: boolean;
}

export interface Offer {
  catalog: Catalog;
  roots: Record<GroupKind, Choice[]>;
}

/** No new article can arrive under it. A journal section lives as long as one of its journals. */
export function isRetired(catalog: Catalog, kind: GroupKind, node: OptionNode): boolean {
  if (kind !== 'journal' || !findSection(catalog, node.id)) return !node.active;
  return node.children.every((child) => isRetired(catalog, kind, child));
}

/** All that is active, and those retired entries that the reader has in `kept`. */
export function offerChoices(catalog: Catalog, kept: Selection): Offer {
  const roots = mapGroups((kind) => {
    const keptIds = new Set(
      kept[SELECTION_FIELDS[kind]].map((id) => standingId(catalog, kind, id)),
    );
    const offer = (nodes: OptionNode[], parent: Choice | null): Choice[] =>
      nodes.flatMap((node) => {
        const retired = isRetired(catalog, kind, node);
        const { id, general } = node;
        const choice: Choice = { id, kind, parent, children: [], retired, general };
        choice.children = offer(node.children, choice);
        return !retired || keptIds.has(node.id) || choice.children.length > 0 ? [choice] : [];
      });
    return offer(optionTree(catalog, kind).roots, null);
  });
  return { catalog, roots };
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
