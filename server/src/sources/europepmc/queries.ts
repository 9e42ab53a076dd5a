import type { DayWindow, SourceJournal } from '../source';

/** The service states a limit of 1,500 characters; the rest is for the dates. */
const MOST_JOURNAL_CHARACTERS = 1350;

export function dateClause(field: string, { from, to }: DayWindow): string {
  return `${field}:[${from} TO ${to}]`;
}

/** Queries that together cover the journals, each once. Preprints are left out. */
export function journalQueries(journals: SourceJournal[], dates: string): string[] {
  const groups: string[] = [];
  for (const { issns } of journals) {
    if (issns.length === 0) continue;
    // Print and online numbers have a field each, and the list does not say which is which.
    const terms = issns.map((issn) => `ISSN:"${issn}" OR ESSN:"${issn}"`).join(' OR ');
    const last = groups.at(-1);
    const fits = last && last.length + terms.length <= MOST_JOURNAL_CHARACTERS;
    groups.push(fits ? `${groups.pop()} OR ${terms}` : terms);
  }
  return groups.map((group) => `(${group}) AND ${dates} AND (SRC:MED OR SRC:PMC)`);
}
