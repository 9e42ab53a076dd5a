import type { Catalog } from '../../types/api/catalog';
import type { GroupId, GroupKind, Selection } from '../../types/api/selection';
import { optionTree, type OptionNode } from './optionTree';
import { mapGroups, SELECTION_FIELDS } from './selection';

/** The ids that a group accepts, or null when it is not narrowed. */
export type Accepted = ReadonlySet<string> | null;
export type Criteria = Record<GroupKind, Accepted>;

function coversAll(ticked: OptionNode[], nodes: OptionNode[]): boolean {
  return nodes.every(
    (node) =>
      ticked.includes(node) || (node.children.length > 0 && coversAll(ticked, node.children)),
  );
}

/**
 * The options that narrow a group, or null. Ticking everything does not narrow, which lets an
 * article without a value through. Retired options count towards "everything", so that retiring the
 * one option a reader left out does not widen their feed.
 */
export function narrowingNodes(
  ticked: string[],
  catalog: Catalog,
  kind: GroupId,
): OptionNode[] | null {
  if (ticked.length === 0) return null;
  const { roots, byId } = optionTree(catalog, kind);
  const nodes = ticked.map((id) => byId.get(id)).filter((node) => node !== undefined);
  return coversAll(nodes, roots) ? null : nodes;
}

/** A ticked parent accepts all that lies beneath it today. */
export function acceptedIds(ticked: string[], catalog: Catalog, kind: GroupId): Accepted {
  const withDescendants = (node: OptionNode): string[] => [
    node.id,
    ...node.children.flatMap(withDescendants),
  ];
  const nodes = narrowingNodes(ticked, catalog, kind);
  return nodes && new Set(nodes.flatMap(withDescendants));
}

export function toCriteria(selection: Selection, catalog: Catalog): Criteria {
  return mapGroups((kind) => acceptedIds(selection[SELECTION_FIELDS[kind]], catalog, kind));
}
