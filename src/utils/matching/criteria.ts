import type { Catalog } from '../../types/api/catalog';
import type { GroupId } from '../../types/api/selection';
import { optionTree, type OptionNode } from './optionTree';

/** The ids that a group accepts, or null when it is not narrowed. */
export type Accepted = ReadonlySet<string> | null;

function coversAll(ticked: ReadonlySet<OptionNode>, nodes: OptionNode[]): boolean {
  return nodes.every(
    (node) => ticked.has(node) || (node.children.length > 0 && coversAll(ticked, node.children)),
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
  group: GroupId,
): OptionNode[] | null {
  if (ticked.length === 0) return null;
  const { roots, byId } = optionTree(catalog, group);
  const nodes = ticked.map((id) => byId.get(id)).filter((node) => node !== undefined);
  return roots.length > 0 && coversAll(new Set(nodes), roots) ? null : nodes;
}

const withDescendants = (node: OptionNode): string[] => [
  node.id,
  ...node.children.flatMap(withDescendants),
];

/** These options and all that lies beneath them today. */
export function idsUnder(ids: string[], catalog: Catalog, group: GroupId): ReadonlySet<string> {
  const { byId } = optionTree(catalog, group);
  return new Set(ids.flatMap((id) => byId.get(id) ?? []).flatMap(withDescendants));
}

export function acceptedIds(ticked: string[], catalog: Catalog, group: GroupId): Accepted {
  return narrowingNodes(ticked, catalog, group) && idsUnder(ticked, catalog, group);
}
