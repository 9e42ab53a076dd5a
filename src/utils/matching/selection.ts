import type { Catalog } from '../../types/api/catalog';
import { GROUP_KINDS, type GroupKind, type Selection } from '../../types/api/selection';
import { optionTree } from './optionTree';

export const SELECTION_FIELDS = {
  topic: 'topicIds',
  design: 'designIds',
  phase: 'phaseIds',
  journal: 'journalIds',
} as const satisfies Record<GroupKind, keyof Selection>;

export function mapGroups<T>(valueOf: (kind: GroupKind) => T): Record<GroupKind, T> {
  return {
    topic: valueOf('topic'),
    design: valueOf('design'),
    phase: valueOf('phase'),
    journal: valueOf('journal'),
  };
}

/** Just the four lists of anything that has some of them; a missing one means all. */
export function toSelection(source: Partial<Selection>): Selection {
  const { topicIds = [], designIds = [], phaseIds = [], journalIds = [] } = source;
  return { topicIds, designIds, phaseIds, journalIds };
}

/** Equal for selections that tick the same ids. */
export function selectionKey(selection: Selection): string {
  return GROUP_KINDS.map((kind) => [...new Set(selection[SELECTION_FIELDS[kind]])].sort()).join(
    '|',
  );
}

export function unknownIds(selection: Selection, catalog: Catalog): string[] {
  return GROUP_KINDS.flatMap((kind) => {
    const { byId } = optionTree(catalog, kind);
    return selection[SELECTION_FIELDS[kind]].filter((id) => !byId.has(id));
  });
}
