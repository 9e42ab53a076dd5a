import type { Article } from '../../types/api/articles';
import type { Catalog } from '../../types/api/catalog';
import type { GroupKind } from '../../types/api/selection';
import { optionTree, type OptionNode } from './optionTree';

export type Tags = Pick<Article, 'topicIds' | 'designId' | 'phaseId' | 'journalId'>;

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
export function publicIds(storedIds: string[], catalog: Catalog, kind: GroupKind): string[] {
  if (kind === 'topic') return expandTopics(storedIds, catalog);
  const { byId } = optionTree(catalog, kind);
  return storedIds.flatMap((id) => byId.get(id)?.id ?? []);
}

export function publicTags(stored: Tags, catalog: Catalog): Tags {
  const ids = (kind: GroupKind): string[] => publicIds(tagsInGroup(stored, kind), catalog, kind);
  return {
    topicIds: ids('topic'),
    designId: ids('design')[0] ?? null,
    phaseId: ids('phase')[0] ?? null,
    journalId: stored.journalId,
  };
}

export function tagsInGroup(tags: Tags, kind: GroupKind): string[] {
  if (kind === 'topic') return tags.topicIds;
  const id = tags[`${kind}Id`];
  return id === null ? [] : [id];
}
