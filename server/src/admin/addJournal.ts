import { formatIssn, issnSchema } from '../../../src/types/api/admin/identifiers';
import type { JournalRequest, postJournal } from '../../../src/types/api/admin/journals';
import type { RouteResponse } from '../../../src/types/api/route';
import { editCatalog, type Editor } from '../catalog/editCatalog';
import { sectionIdOf, slug, type JournalEntry } from '../catalog/entries';
import { identifiersOf, nameOf } from '../catalog/journals/journalIndex';
import { newJournal, newJournalId } from '../catalog/journals/journalValues';
import { validated } from '../catalog/validated';
import type { Context } from '../db/store';
import { fetchBackIssues, type RunOptions } from '../pipeline/run';
import { describeFailure } from '../pipeline/runs/describeRun';
import { Refusal } from '../runtime/errors';
import { findJournal } from '../sources/findJournal';

function refuseListed(journals: JournalEntry[], identifiers: string[], nlmId?: string): void {
  const listed = journals.find((j) =>
    identifiersOf(j).some((known) => identifiers.includes(known)),
  );
  if (!listed) return;
  let advice = listed.active ? '' : ', deactivated; reactivate it instead';
  if (nlmId && !identifiersOf(listed).includes(nlmId)) {
    advice += `, under NLM id ${listed.nlmId}; if it has moved, edit that to ${nlmId}`;
  }
  throw new Refusal('conflict', `${nameOf(listed)} is already on the list${advice}`);
}

async function backIssuesNote(context: Context, id: string, options: RunOptions): Promise<string> {
  const run = await fetchBackIssues(context, id, options);
  const failure = describeFailure(run);
  const counts = `Back issues of the last 30 days: ${run.fetched} records read, ${run.added} articles added, nobody notified.`;
  return failure ? `${counts} ${failure}; the next run fetches the rest.` : counts;
}

/** Looks a journal up in PubMed, adds it and fetches its back issues. A dry run only looks. */
export async function addJournal(
  context: Context,
  editor: Editor,
  { query, category = 'related', ...values }: JournalRequest,
  options: RunOptions = {},
): Promise<RouteResponse<typeof postJournal>> {
  const typed = formatIssn(query) ? validated(issnSchema, query) : query;
  const { journals } = await context.catalog();
  const abbreviated = journals.find(
    ({ abbreviation }) => slug(abbreviation) === slug(typed) && slug(typed),
  );
  refuseListed(journals, [abbreviated?.nlmId ?? typed.toUpperCase()]);
  const { recentTitles, ...found } = await findJournal(context.config, typed, options.signal);
  const [issn] = found.issns;
  if (!issn) {
    throw new Refusal('invalid', `PubMed gives no ISSN for ${found.title}; import it from a file`);
  }
  const id = newJournalId(found.abbreviation, found.nlmId, (free) =>
    journals.some((j) => j.id === free),
  );
  const journal = newJournal({ ...found, id, issn, category, ...values });
  const result = await editCatalog(context, editor, (entries) => {
    refuseListed(entries.journal, identifiersOf(journal), journal.nlmId);
    return { ...entries, journal: [...entries.journal, journal] };
  });
  const notes = result.applied ? [await backIssuesNote(context, id, options)] : [];
  return {
    ...result,
    notes,
    journal: { ...journal, sectionId: sectionIdOf(journal) },
    recentTitles,
  };
}
