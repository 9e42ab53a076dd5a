import { GROUP_KINDS, type GroupKind } from '../../types/api/selection';
import type { Criteria } from './criteria';
import { tagsInGroup, type Tags } from './tags';

/** The narrowed groups in which the article has no accepted value. */
export function excludingGroups(article: Tags, criteria: Criteria): GroupKind[] {
  return GROUP_KINDS.filter((kind) => {
    const accepted = criteria[kind];
    return accepted !== null && !tagsInGroup(article, kind).some((id) => accepted.has(id));
  });
}

/** Groups are ANDed and the values within one are ORed. */
export function matches(article: Tags, criteria: Criteria): boolean {
  return excludingGroups(article, criteria).length === 0;
}
