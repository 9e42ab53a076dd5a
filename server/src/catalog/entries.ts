import type { FilterOption, Journal, StartingPoint } from '../../../src/types/api/catalog';
import type { Labels } from '../../../src/types/api/common';
import { fold } from '../../../src/utils/text/fold';

export type JournalEntry = Omit<Journal, 'sectionId'>;

/** A field within a category. It outlives its journals, since readers may have ticked it. */
export interface FieldEntry {
  id: string;
  category: Journal['category'];
  name: string;
  labels: Labels;
  order: number;
}

type StartingPointEntry = StartingPoint & { order: number; active: boolean };

/** The catalog as it is stored and edited. `buildCatalog` makes it what readers get. */
export interface Entries {
  journal: JournalEntry[];
  field: FieldEntry[];
  topic: FilterOption[];
  design: FilterOption[];
  phase: FilterOption[];
  startingPoint: StartingPointEntry[];
}

export type EntryKind = keyof Entries;
export type Entry = Entries[EntryKind][number];

export const OPTION_GROUPS = ['topic', 'design', 'phase'] as const;
export const ENTRY_KINDS = ['field', 'journal', ...OPTION_GROUPS, 'startingPoint'] as const;

export function mapKinds(entriesOf: (kind: EntryKind) => object[]): Entries {
  const pairs = ENTRY_KINDS.map((kind) => [kind, entriesOf(kind)]);
  return Object.fromEntries(pairs) as Entries;
}

export function slug(text: string): string {
  return (fold(text).match(/[a-z0-9]+/g) ?? []).join('-');
}

export function sectionIdOf({ category, field }: Pick<Journal, 'category' | 'field'>): string {
  return `field:${category}:${slug(field)}`;
}
