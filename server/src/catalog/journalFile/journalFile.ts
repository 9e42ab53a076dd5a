import { analyse } from 'chardet';
import { stringify } from 'csv-stringify/sync';
import iconv from 'iconv-lite';
import type { ImportFormat, JournalFormat } from '../../../../src/types/api/admin/journals';
import { Refusal } from '../../runtime/errors';
import type { JournalEntry } from '../entries';
import { MOST_JOURNALS } from '../journals/journalIndex';
import { COLUMNS, escapeFormula, LIST_SEPARATOR, type JournalFile } from './columns';
import { readJsonList } from './readJsonList';
import { readDelimited, readWorkbook } from './readTable';

const LARGEST_FILE_MB = 5;
export const LARGEST_FILE_BYTES = LARGEST_FILE_MB * 2 ** 20;

/** Unicode in any form, or Excel's plain "CSV", whose code page is too short to be told from others. */
function decode(bytes: Buffer): string {
  const unicode = analyse(bytes).find(({ name }) => name.startsWith('UTF'));
  return iconv.decode(bytes, unicode?.name ?? 'windows-1252');
}

export async function readJournalFile(bytes: Buffer, format: ImportFormat): Promise<JournalFile> {
  if (bytes.length > LARGEST_FILE_BYTES) {
    throw new Refusal('tooLarge', `A journal file is at most ${LARGEST_FILE_MB} MB`);
  }
  if (format === 'xlsx') return readWorkbook(bytes);
  return format === 'json'
    ? readJsonList(decode(bytes), MOST_JOURNALS)
    : readDelimited(decode(bytes));
}

function cellOf(value: JournalEntry[keyof JournalEntry]): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return escapeFormula([value].flat().join(LIST_SEPARATOR));
}

export function writeJournalFile(journals: JournalEntry[], format: JournalFormat): string {
  if (format === 'json') return `${JSON.stringify(journals, [...COLUMNS], 2)}\n`;
  const rows = journals.map((journal) => COLUMNS.map((column) => cellOf(journal[column])));
  return stringify([[...COLUMNS], ...rows], {
    delimiter: format === 'csv' ? ',' : '\t',
    // Excel takes a file without the mark for its own code page, and damages "Neurología".
    bom: true,
    // Where a spreadsheet splits on semicolons, an unquoted one would start a cell of its own.
    quoted_match: /;/,
  });
}
