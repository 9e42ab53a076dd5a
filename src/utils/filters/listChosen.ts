import type { Catalog } from '../../types/api/catalog';
import type { GroupKind, Selection } from '../../types/api/selection';
import { optionTree, type OptionNode } from '../matching/optionTree';
import { SELECTION_FIELDS } from '../matching/selection';
import { isRetired } from './offerChoices';

/** One of the reader's choices; a whole section counts as one. */
export interface Chosen {
  kind: GroupKind;
  id: string;
  retired: boolean;
  /** The ids that the reader chose and that have since been merged into this one. */
  formerIds: string[];
}

export function hasChanged({ retired, formerIds }: Chosen): boolean {
  return retired || formerIds.length > 0;
}

/** A group's choices in the order they were made, after those that a curator has since changed. */
export function listChosen(selection: Selection, catalog: Catalog, kind: GroupKind): Chosen[] {
  const { byId } = optionTree(catalog, kind);
  const chosen = new Map<string, Chosen>();
  for (const ticked of selection[SELECTION_FIELDS[kind]]) {
    const node = byId.get(ticked);
    const id = node?.id ?? ticked;
    const retired = node ? isRetired(catalog, kind, node) : false;
    const formerIds = [...(chosen.get(id)?.formerIds ?? []), ...(id === ticked ? [] : [ticked])];
    chosen.set(id, { kind, id, retired, formerIds });
  }
  const covered = (node?: OptionNode): boolean =>
    !!node?.parent && (chosen.has(node.parent.id) || covered(node.parent));
  const all = [...chosen.values()];
  return [
    ...all.filter(hasChanged),
    ...all.filter((entry) => !hasChanged(entry) && !covered(byId.get(entry.id))),
  ];
}

/** The outermost active entries of a group that none of `chosen` reaches. */
export function listLeftOut(chosen: Chosen[], catalog: Catalog, kind: GroupKind): string[] {
  const ids = new Set(chosen.map(({ id }) => id));
  const touched = (node: OptionNode): boolean => ids.has(node.id) || node.children.some(touched);
  const leftOut = (node: OptionNode): string[] => {
    if (ids.has(node.id) || isRetired(catalog, kind, node)) return [];
    return touched(node) ? node.children.flatMap(leftOut) : [node.id];
  };
  return optionTree(catalog, kind).roots.flatMap(leftOut);
}
