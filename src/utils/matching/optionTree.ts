import type { Catalog } from '../../types/api/catalog';
import type { GroupId } from '../../types/api/selection';

/** An option, a journal or a journal section, placed in its group's tree. */
export interface OptionNode {
  id: string;
  parent: OptionNode | null;
  /** In display order, retired ones included and merged ones left out. */
  children: OptionNode[];
  active: boolean;
  general: boolean;
}

export interface OptionTree {
  roots: OptionNode[];
  /** The id of a merged option leads to the option that it became part of. */
  byId: ReadonlyMap<string, OptionNode>;
}

interface Entry {
  id: string;
  parentId: string | null;
  active?: boolean;
  general?: boolean;
  mergedInto?: string | null;
}

function entriesOf(catalog: Catalog, group: GroupId): Entry[] {
  if (group !== 'journal') return catalog.options.filter((option) => option.groupId === group);
  return [
    ...catalog.journalSections,
    ...catalog.journals.map(({ id, sectionId, active }) => ({ id, parentId: sectionId, active })),
  ];
}

function buildTree(entries: Entry[]): OptionTree {
  const current = entries.filter((entry) => !entry.mergedInto);
  const byId = new Map<string, OptionNode>(
    current.map(({ id, active = true, general = false }) => [
      id,
      { id, parent: null, children: [], active, general },
    ]),
  );
  const mergedInto = new Map(entries.map((entry) => [entry.id, entry.mergedInto]));
  for (const { id } of entries) {
    let target: string | null | undefined = id;
    for (let hops = 0; target && !byId.has(target) && hops < entries.length; hops += 1) {
      target = mergedInto.get(target);
    }
    const node = target && byId.get(target);
    if (node) byId.set(id, node);
  }
  const roots: OptionNode[] = [];
  for (const { id, parentId } of current) {
    const node = byId.get(id) as OptionNode;
    node.parent = (parentId && byId.get(parentId)) || null;
    (node.parent?.children ?? roots).push(node);
  }
  return { roots, byId };
}

const trees = new WeakMap<Catalog, Map<GroupId, OptionTree>>();

/** One group of the catalog as a tree, built once per catalog object. */
export function optionTree(catalog: Catalog, group: GroupId): OptionTree {
  let known = trees.get(catalog);
  if (!known) trees.set(catalog, (known = new Map()));
  let tree = known.get(group);
  if (!tree) {
    tree = buildTree(entriesOf(catalog, group));
    // A caller can name any group, and those that do not exist must not pile up.
    if (tree.roots.length > 0) known.set(group, tree);
  }
  return tree;
}
