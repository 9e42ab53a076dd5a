import { OPTION_GROUPS, type Entries } from './entries';
import { withFields } from './journals/fields';
import { journalProblems } from './journals/journalIndex';
import { withGenerals } from './vocabulary/generals';
import { treeProblems } from './vocabulary/treeProblems';

/** Adds what the entries imply: a section for each field, and a General for each parent topic. */
export function completed(entries: Entries): Entries {
  return withFields({ ...entries, topic: withGenerals(entries.topic) });
}

/** Empty for a catalog that may be stored, whichever way the change came. */
export function catalogProblems(entries: Entries): string[] {
  return [
    ...journalProblems(entries.journal),
    ...OPTION_GROUPS.flatMap((group) => treeProblems(entries[group])),
  ];
}
