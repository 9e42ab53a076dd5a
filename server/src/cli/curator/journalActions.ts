import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { z } from 'zod';
import {
  journalPatchSchema,
  journalRequestSchema,
  type JournalFormat,
  type JournalPatch,
} from '../../../../src/types/api/admin/journals';
import type { Journal } from '../../../../src/types/api/catalog';
import { LARGEST_FILE_BYTES, writeJournalFile } from '../../catalog/journalFile/journalFile';
import { requireJournal } from '../../catalog/journals/journalIndex';
import { validated } from '../../catalog/validated';
import { citationReport } from '../../health/citedJournals';
import { describeError, Refusal } from '../../runtime/errors';
import { withContext } from '../withContext';
import { withLongWork } from '../withLongWork';
import { editorOf, print, table, type EditOptions, type Output } from './conventions';
import { describeEdit, describeValues } from './describeEdit';

const FORMATS: Record<string, JournalFormat> = {
  '.csv': 'csv',
  '.tsv': 'tsv',
  '.txt': 'tsv',
  '.json': 'json',
};

function formatOf(file: string): JournalFormat {
  const format = FORMATS[extname(file).toLowerCase()];
  if (format) return format;
  throw new Refusal('invalid', `${file} must end in .csv, .tsv or .json; import also reads .xlsx`);
}

const storedJournals = (): Promise<Journal[]> =>
  withContext(async (context) => (await context.catalog()).journals);

export async function list(output: Output): Promise<void> {
  const journals = await storedJournals();
  print(output, journals, () =>
    table(
      ['Id', 'NLM id', 'ISSN', 'Category', 'Tier', 'Scope', 'Title'],
      journals.map(({ id, nlmId, issn, category, tier, top, scope, title, active }) => {
        const name = active ? title : `${title} [deactivated]`;
        return [id, nlmId, issn, category, top ? `${tier} (top)` : tier, scope, name];
      }),
    ),
  );
}

export async function show(name: string, output: Output): Promise<void> {
  const journal = requireJournal(await storedJournals(), name);
  print(output, journal, () => describeValues(journal));
}

export async function cited({ json, limit }: Output & { limit: string }): Promise<void> {
  const most = validated(z.coerce.number().int().min(1), limit, '--limit');
  const report = await withContext(citationReport);
  const { citingArticles, recentReferences, toListedJournals } = report;
  const unlisted = report.unlisted.slice(0, most);
  const share = Math.round((100 * toListedJournals) / recentReferences);
  print({ json }, { ...report, unlisted }, () =>
    recentReferences === 0
      ? ['No stored article has references yet; PubMed gives them for some of the new ones.']
      : [
          ...table(
            ['Journal', 'References', 'Citing articles'],
            unlisted.map((one) => [one.name, one.references, one.citingArticles]),
          ),
          `${share}% of ${recentReferences} recent references, in ${citingArticles} articles, are to listed journals.`,
        ],
  );
}

export async function add(query: string, { json, dryRun, ...values }: EditOptions): Promise<void> {
  const request = validated(journalRequestSchema, { ...values, query });
  const { addJournal } = await import('../../admin/addJournal');
  const result = await withLongWork((context, controls) =>
    addJournal(context, editorOf({ dryRun }), request, controls),
  );
  print({ json }, result, () => [
    `PubMed has ${result.journal.abbreviation} (NLM id ${result.journal.nlmId}), with these recent titles:`,
    ...result.recentTitles.map((title) => `  ${title}`),
    ...describeEdit(result),
  ]);
}

export async function edit(
  name: string,
  { json, dryRun, ...values }: EditOptions & JournalPatch,
): Promise<void> {
  const patch = validated(journalPatchSchema, values);
  const { editJournal } = await import('../../admin/editJournals');
  const result = await withContext((context) =>
    editJournal(context, editorOf({ dryRun }), name, patch),
  );
  print({ json }, result, () => describeEdit(result));
}

export async function importFile(file: string, options: EditOptions): Promise<void> {
  const format = extname(file).toLowerCase() === '.xlsx' ? 'xlsx' : formatOf(file);
  // One byte past the limit is enough to refuse a file of any size.
  const bytes = await buffer(createReadStream(file, { end: LARGEST_FILE_BYTES })).catch((error) => {
    throw new Refusal('invalid', `Cannot read ${file}: ${describeError(error)}`);
  });
  const { importJournals } = await import('../../admin/editJournals');
  const result = await withContext((context) =>
    importJournals(context, editorOf(options), bytes, format),
  );
  print(options, result, () => describeEdit(result));
}

export async function exportFile(file: string): Promise<void> {
  const format = formatOf(file);
  const journals = await storedJournals();
  await writeFile(file, writeJournalFile(journals, format));
  process.stderr.write(`Wrote ${journals.length} journals to ${file}\n`);
}
