import { isDeepStrictEqual } from 'node:util';
import type { JournalEntry } from '../entries';
import { describeIdentifier, identifiersOf, nameOf } from '../journals/journalIndex';
import { newJournal, newJournalId, patchedJournal } from '../journals/journalValues';
import { refuseProblems } from '../validated';
import type { Column, FileRow } from './columns';
import { canBeDamaged, parseRow, type ParsedRow } from './parseRow';

type Complain = (column: Column, message: string) => undefined;

interface List {
  byId: Map<string, JournalEntry>;
  /** The journal id of each NLM id and ISSN. */
  owners: Map<string, string>;
}

/** The journal that a row is about. Its identifiers must all agree on that. */
function findJournal(
  { values, damagedNlmId }: ParsedRow,
  list: List,
  complain: Complain,
): JournalEntry | undefined {
  const ownerOf = (identifier = ''): JournalEntry | undefined =>
    list.byId.get(list.owners.get(identifier) ?? '');
  const byIssn = values.issns?.map(ownerOf).find(Boolean);
  const named = list.byId.get(values.id ?? '');
  const journal =
    named ?? (values.nlmId ? ownerOf(values.nlmId) : (ownerOf(damagedNlmId) ?? byIssn));
  const claims = {
    nlmId: [values.nlmId ?? []].flat(),
    issns: values.issns,
    formerNlmIds: values.formerNlmIds,
  };
  for (const [column, identifiers = []] of Object.entries(claims)) {
    const taken = identifiers.find((identifier) => (ownerOf(identifier) ?? journal) !== journal);
    if (!taken) continue;
    const owner = ownerOf(taken) as JournalEntry;
    const but = journal ? `but this row is ${nameOf(journal)}` : `whose NLM id is ${owner.nlmId}`;
    complain(column as Column, `${describeIdentifier(taken)} belongs to ${nameOf(owner)}, ${but}`);
  }
  if (damagedNlmId && !(journal && canBeDamaged(damagedNlmId, journal.nlmId))) {
    complain(
      'nlmId',
      `"${damagedNlmId}" has lost digits; format the column as text and type the id again`,
    );
  }
  // An id that a copied row kept must not turn the original into another journal.
  if (named && values.nlmId && !ownerOf(values.nlmId) && !ownerOf(values.issn)) {
    complain(
      'id',
      `is that of ${nameOf(named)}, whose NLM id and ISSN differ; leave it empty for a new journal`,
    );
  }
  return journal;
}

function updated(journal: JournalEntry, { id: _, ...values }: ParsedRow['values']): JournalEntry {
  // A list that was built from a ranking may still name the journal's former record.
  const current = values.nlmId && !journal.formerNlmIds.includes(values.nlmId);
  return patchedJournal(journal, {
    ...values,
    nlmId: (current && values.nlmId) || journal.nlmId,
    issns: [...journal.issns, ...(values.issns ?? [])],
    formerNlmIds: [...journal.formerNlmIds, ...(values.formerNlmIds ?? [])],
  });
}

function created(
  values: ParsedRow['values'],
  list: List,
  complain: Complain,
): JournalEntry | undefined {
  const { nlmId, title, issn = values.issns?.[0], category } = values;
  if (nlmId && title && issn && category) {
    const id =
      values.id ?? newJournalId(values.abbreviation ?? title, nlmId, (free) => list.byId.has(free));
    return newJournal({ ...values, id, nlmId, title, issn, category });
  }
  for (const [column, value] of Object.entries({ nlmId, title, issn, category })) {
    if (!value) complain(column as Column, 'is needed for a journal that is not on the list yet');
  }
  return undefined;
}

/** The list with the rows added or updated. Refuses them all if any is wrong, naming each fault. */
export function importRows(stored: JournalEntry[], rows: FileRow[]): JournalEntry[] {
  const list: List = { byId: new Map(), owners: new Map() };
  const put = (journal: JournalEntry): void => {
    list.byId.set(journal.id, journal);
    for (const identifier of identifiersOf(journal)) list.owners.set(identifier, journal.id);
  };
  stored.forEach(put);
  const places = new Map<string, string>();
  const problems: string[] = [];
  for (const row of rows) {
    const known = problems.length;
    const report = (heading: string, message: string): undefined =>
      void problems.push(`${row.place}, column ${heading}: ${message}`);
    const complain: Complain = (column, message) => {
      const cell = row.cells.find((c) => c.column === column || `${c.column}s` === column);
      return report(cell?.heading ?? column, message);
    };
    const parsed = parseRow(row);
    for (const problem of parsed.problems) report(...problem);
    if (problems.length > known) continue;
    const journal = findJournal(parsed, list, complain);
    if (problems.length > known) continue;
    const next = journal ? updated(journal, parsed.values) : created(parsed.values, list, complain);
    if (!next) continue;
    const earlier = places.get(next.id);
    if (earlier && !isDeepStrictEqual(next, journal)) {
      complain('nlmId', `${next.id} is also in ${earlier.toLowerCase()}, with other values`);
    }
    places.set(next.id, earlier ?? row.place);
    put(next);
  }
  refuseProblems(problems, 'Nothing was changed: ');
  return [...list.byId.values()];
}
