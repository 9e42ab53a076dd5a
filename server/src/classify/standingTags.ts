import type { Evidence } from '../../../src/types/api/articles';
import type { Catalog } from '../../../src/types/api/catalog';
import { optionTree, type OptionNode } from '../../../src/utils/matching/optionTree';
import type { Tag } from './classification';

type Group = 'topic' | 'design' | 'phase';

function standing(node: OptionNode | undefined): OptionNode | undefined {
  if (node?.parent && !node.parent.active) return undefined;
  if (node?.active && !node.general) return node;
  return node?.parent ?? undefined;
}

/**
 * Tags under today's catalog, the first for each id. A merged option counts as its survivor and a
 * retired subspecialty as its topic; other retired or unknown options are dropped.
 */
export function standingTags(catalog: Catalog, group: Group, tags: Tag[]): Evidence[] {
  const { byId } = optionTree(catalog, group);
  const evidence = new Map<string, Evidence>();
  for (const { id, basis, detail } of tags) {
    const node = standing(byId.get(id));
    if (node && !evidence.has(node.id))
      evidence.set(node.id, { group, id: node.id, basis, detail });
  }
  return [...evidence.values()];
}

/** The ids without the topics that one of their subspecialties implies. */
export function mostSpecific(catalog: Catalog, ids: string[]): string[] {
  const { byId } = optionTree(catalog, 'topic');
  const implied = new Set(ids.map((id) => byId.get(id)?.parent?.id));
  return ids.filter((id) => !implied.has(id));
}
