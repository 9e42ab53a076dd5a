import { withOptions, type Entries } from './entries';
import { withFields } from './journals/fields';
import { journalProblems } from './journals/journalIndex';
import { withGenerals } from './vocabulary/generals';
import { treeProblems } from './vocabulary/treeProblems';

/** Adds what the entries imply: a section for each field, and a General for each parent topic. */
export function completed(entries: Entries): Entries {
  return withFields(withOptions(entries, 'topic', withGenerals(entries.options.topic ?? [])));
}

/** Empty for a catalog that may be stored, whichever way the change came. */
export function catalogProblems(entries: Entries): string[] {
  return [
    ...journalProblems(entries.journal),
    ...Object.values(entries.options).flatMap(treeProblems),
  ];
}
