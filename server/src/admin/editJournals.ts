import type { EditResult } from '../../../src/types/api/admin/edits';
import type { ImportFormat, JournalPatch } from '../../../src/types/api/admin/journals';
import { editCatalog, type Editor } from '../catalog/editCatalog';
import { importRows } from '../catalog/journalFile/importRows';
import { readJournalFile } from '../catalog/journalFile/journalFile';
import { requireJournal } from '../catalog/journals/journalIndex';
import { patchedJournal } from '../catalog/journals/journalValues';
import type { Context } from '../db/store';
import { recoverHeldBack } from '../pipeline/reclassify';
import { Refusal } from '../runtime/errors';

/** Recovers what a wider scope admits, and says what the next run will catch up on. */
async function closeHoles(context: Context, result: EditResult): Promise<EditResult> {
  if (!result.applied) return result;
  const changes = result.changes.filter(({ kind }) => kind === 'journal');
  const edits = changes.filter(({ before }) => before !== null);
  const notes = [...result.notes];
  const widened = edits.filter(({ after }) => after.scope === 'all' || after.active === true);
  if (widened.length > 0) {
    const recovered = await recoverHeldBack(
      context,
      widened.map(({ subjectId }) => subjectId),
    );
    if (recovered > 0) notes.push(`Held-back records that are now articles: ${recovered}.`);
  }
  if (
    changes.some(({ before, after }) => before === null || 'nlmId' in after || 'issns' in after)
  ) {
    notes.push('The next run fetches the last 30 days for new journals and new identifiers.');
  }
  if (edits.some(({ after }) => after.active === true)) {
    notes.push('The next run fetches what a reactivated journal published in the meantime.');
  }
  if (edits.some(({ after }) => after.scope === 'neurology-only')) {
    notes.push(
      'The narrower scope holds for new records; articles that readers already have stay.',
    );
  }
  return { ...result, notes };
}

/** `name` is the journal's id, an NLM id, an ISSN or any of its names. */
export async function editJournal(
  context: Context,
  editor: Editor,
  name: string,
  patch: JournalPatch,
): Promise<EditResult> {
  const result = await editCatalog(context, editor, (entries) => {
    const edited = requireJournal(entries.journal, name);
    const journal = entries.journal.map((j) => (j === edited ? patchedJournal(j, patch) : j));
    return { ...entries, journal };
  });
  return closeHoles(context, result);
}

export async function importJournals(
  context: Context,
  editor: Editor,
  bytes: Buffer,
  format: ImportFormat,
): Promise<EditResult> {
  const { rows, ignoredHeadings } = await readJournalFile(bytes, format);
  if (rows.length === 0) throw new Refusal('invalid', 'The file holds no journals');
  const result = await editCatalog(context, editor, (entries) => ({
    ...entries,
    journal: importRows(entries.journal, rows),
  }));
  const ignored = JSON.stringify(ignoredHeadings.slice(0, 20)).slice(1, -1);
  const notes = ignored ? [`Columns that were not read: ${ignored}.`] : [];
  return closeHoles(context, { ...result, notes });
}
