import type { Catalog } from '../../types/api/catalog';
import type { GroupKind, Selection } from '../../types/api/selection';
import { optionTree, type OptionNode } from './optionTree';
import { mapGroups, SELECTION_FIELDS } from './selection';

/** The ids that a group accepts, or null when it is not narrowed. */
export type Accepted = ReadonlySet<string> | null;
export type Criteria = Record<GroupKind, Accepted>;

/**
 * A ticked parent accepts all that lies beneath it today. Ticking everything does not narrow, which
 * lets an article without a value through. Retired options count towards "everything", so that
 * retiring the one option a reader left out does not widen their feed.
 */
export function acceptedIds(ticked: string[], catalog: Catalog, kind: GroupKind): Accepted {
  if (ticked.length === 0) return null;
  const { roots, byId } = optionTree(catalog, kind);
  const accepted = new Set<string>();
  const accept = (node: OptionNode): void => {
    accepted.add(node.id);
    node.children.forEach(accept);
  };
  for (const id of ticked) {
    const node = byId.get(id);
    if (node) accept(node);
  }
  const covered = (node: OptionNode): boolean =>
    accepted.has(node.id) || (node.children.length > 0 && node.children.every(covered));
  return roots.every(covered) ? null : accepted;
}

export function toCriteria(selection: Selection, catalog: Catalog): Criteria {
  return mapGroups((kind) => acceptedIds(selection[SELECTION_FIELDS[kind]], catalog, kind));
}
