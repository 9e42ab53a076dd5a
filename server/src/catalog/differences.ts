import { isDeepStrictEqual } from 'node:util';
import { byKind, type Entries, type Entry } from './entries';

type Values = Record<string, unknown>;

export interface Difference {
  kind: string;
  entry: Entry;
  /** The changed properties, by a path such as `labels.nl`. Null for a new entry. */
  before: Values | null;
  after: Values;
}

export function isValues(value: unknown): value is Values {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function byPath(values: object, prefix = ''): Values {
  const flat: Values = {};
  for (const [key, value] of Object.entries(values)) {
    if (isValues(value)) Object.assign(flat, byPath(value, `${prefix}${key}.`));
    else if (value !== null) flat[prefix + key] = value;
  }
  return flat;
}

function compare(stored: Entry, entry: Entry): Pick<Difference, 'before' | 'after'> {
  const [before, after] = [byPath(stored), byPath(entry)];
  const paths = Object.keys({ ...before, ...after }).filter(
    (path) => !isDeepStrictEqual(before[path], after[path]),
  );
  const changed = (values: Values): Values =>
    Object.fromEntries(paths.map((path) => [path, values[path] ?? null]));
  return { before: changed(before), after: changed(after) };
}

export function differences(before: Entries, after: Entries): Difference[] {
  return Object.entries(byKind(after)).flatMap(([kind, entries]) => {
    const stored = new Map<string, Entry>(byKind(before)[kind]?.map((entry) => [entry.id, entry]));
    return entries.flatMap((entry): Difference[] => {
      const old = stored.get(entry.id);
      if (!old) return [{ kind, entry, before: null, after: byPath(entry) }];
      return isDeepStrictEqual(old, entry) ? [] : [{ kind, entry, ...compare(old, entry) }];
    });
  });
}
