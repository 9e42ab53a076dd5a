import { formatIssn } from '../../../../src/types/api/admin/identifiers';
import { Refusal } from '../../runtime/errors';
import { slug, type JournalEntry } from '../entries';

export const MOST_JOURNALS = 5000;

/** Everything that the sources know a journal by. No two journals may share any of it. */
export function identifiersOf(journal: JournalEntry): string[] {
  return [journal.nlmId, ...journal.formerNlmIds, ...journal.issns];
}

export function describeIdentifier(identifier: string): string {
  return `${identifier.includes('-') ? 'ISSN' : 'NLM id'} ${identifier}`;
}

export function nameOf({ title, id }: Pick<JournalEntry, 'title' | 'id'>): string {
  return `${title} (${id})`;
}

export function journalProblems(journals: JournalEntry[]): string[] {
  if (journals.length > MOST_JOURNALS) return [`the list holds at most ${MOST_JOURNALS} journals`];
  const owners = new Map<string, JournalEntry>();
  const problems: string[] = [];
  for (const journal of journals) {
    if (!slug(journal.field)) {
      problems.push(`the field of ${nameOf(journal)} needs a Latin letter or a digit`);
    }
    for (const identifier of identifiersOf(journal)) {
      const owner = owners.get(identifier) ?? journal;
      owners.set(identifier, owner);
      if (owner === journal) continue;
      const both = `${nameOf(owner)} and ${nameOf(journal)}`;
      problems.push(`${describeIdentifier(identifier)} cannot belong to both ${both}`);
    }
  }
  return problems;
}

/** The journals that a curator may mean by an id, an NLM id, an ISSN or any of their names. */
function journalsCalled<T extends JournalEntry>(journals: T[], typed: string): T[] {
  const identifier = formatIssn(typed) ?? typed.trim().toUpperCase();
  const exact = journals.filter((j) => j.id === typed || identifiersOf(j).includes(identifier));
  if (exact.length > 0) return exact;
  const name = slug(typed);
  return journals.filter(({ id, title, abbreviation, shortNames }) =>
    [id, title, abbreviation, ...shortNames].some((known) => name && slug(known) === name),
  );
}

export function requireJournal<T extends JournalEntry>(journals: T[], typed: string): T {
  const found = journalsCalled(journals, typed);
  if (found.length > 1) {
    throw new Refusal('invalid', `"${typed}" may be ${found.map(nameOf).join(' or ')}; use the id`);
  }
  if (!found[0]) throw new Refusal('notFound', `No journal on the list is known as "${typed}"`);
  return found[0];
}

/**
 * Finds a record's journal by its present or a former NLM id. The ISSN serves a record without an
 * id, and keeps a journal's articles coming when NLM moves it to a record that is not listed yet.
 */
export function journalFinder<T extends JournalEntry>(
  journals: Iterable<T>,
): (named: { nlmId: string | null; issns: string[] }) => T | undefined {
  const owners = new Map<string | null, T>();
  for (const journal of journals) for (const id of identifiersOf(journal)) owners.set(id, journal);
  return ({ nlmId, issns }) => [nlmId, ...issns].map((id) => owners.get(id)).find(Boolean);
}
