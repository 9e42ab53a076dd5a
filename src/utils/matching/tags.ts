import type { Article } from '../../types/api/articles';
import type { Catalog } from '../../types/api/catalog';
import type { GroupId } from '../../types/api/selection';
import { optionTree, type OptionNode } from './optionTree';

export type Tags = Pick<Article, 'topicIds' | 'designId' | 'phaseId' | 'journalId'> & {
  /** By group, for those beyond the four above. */
  moreTags?: Record<GroupId, string[]>;
};

/**
 * An article stores its most specific topics. This adds each one's parent, and "General" for a
 * topic with no active subspecialty on the article, so that moving or retiring needs no retagging.
 */
export function expandTopics(storedIds: string[], catalog: Catalog): string[] {
  const { byId } = optionTree(catalog, 'topic');
  const nodes = new Set<OptionNode>();
  for (const id of storedIds) {
    const node = byId.get(id);
    if (node) nodes.add(node.parent ?? node).add(node);
  }
  for (const { children } of nodes) {
    const general = children.find((child) => child.general);
    if (general && !children.some((child) => child.active && nodes.has(child))) nodes.add(general);
  }
  return [...nodes].map((node) => node.id);
}

/** One group's stored ids as readers see them under today's catalog. */
export function publicIds(storedIds: string[], catalog: Catalog, group: GroupId): string[] {
  if (group === 'topic') return expandTopics(storedIds, catalog);
  const { byId } = optionTree(catalog, group);
  return storedIds.flatMap((id) => byId.get(id)?.id ?? []);
}

export function publicTags(stored: Tags, catalog: Catalog): Tags {
  const ids = (group: GroupId): string[] => publicIds(tagsInGroup(stored, group), catalog, group);
  return {
    topicIds: ids('topic'),
    designId: ids('design')[0] ?? null,
    phaseId: ids('phase')[0] ?? null,
    journalId: stored.journalId,
    moreTags: Object.fromEntries(Object.keys(stored.moreTags ?? {}).map((g) => [g, ids(g)])),
  };
}

export function tagsInGroup(tags: Tags, group: GroupId): string[] {
  if (group === 'topic') return tags.topicIds;
  if (group !== 'design' && group !== 'phase' && group !== 'journal') {
    return tags.moreTags?.[group] ?? [];
  }
  const id = tags[`${group}Id`];
  return id === null ? [] : [id];
}
