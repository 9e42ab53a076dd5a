import type { FilterOption, Journal, StartingPoint } from '../../../src/types/api/catalog';
import type { Labels } from '../../../src/types/api/common';
import type { GroupId } from '../../../src/types/api/selection';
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

interface GroupEntry {
  id: GroupId;
  labels: Labels;
  order: number;
}

/** The catalog as it is stored and edited. `buildCatalog` makes it what readers get. */
export interface Entries {
  group: GroupEntry[];
  field: FieldEntry[];
  journal: JournalEntry[];
  /** For each group but the journals. */
  options: Record<GroupId, FilterOption[]>;
  startingPoint: StartingPointEntry[];
}

export type Entry = GroupEntry | FieldEntry | JournalEntry | FilterOption | StartingPointEntry;

/** Entries as they are stored and logged. The kind of an option is its group. */
export type EntriesByKind = Record<string, Entry[]>;

export function byKind({ options, startingPoint, ...others }: Entries): EntriesByKind {
  return { ...others, ...options, startingPoint };
}

export function fromKinds(kinds: EntriesByKind): Entries {
  const { group = [], field = [], journal = [], startingPoint = [], ...options } = kinds;
  return { group, field, journal, options, startingPoint } as Entries;
}

export function withOptions(entries: Entries, group: GroupId, options: FilterOption[]): Entries {
  return { ...entries, options: { ...entries.options, [group]: options } };
}

export function slug(text: string): string {
  return (fold(text).match(/[a-z0-9]+/g) ?? []).join('-');
}

export function sectionIdOf({ category, field }: Pick<Journal, 'category' | 'field'>): string {
  return `field:${category}:${slug(field)}`;
}
