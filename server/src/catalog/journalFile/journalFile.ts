import { stringify } from 'csv-stringify/sync';
import type { JournalFormat } from '../../../../src/types/api/admin/journals';
import { Refusal } from '../../runtime/refusal';
import type { JournalEntry } from '../entries';
import { MOST_JOURNALS } from '../journals/journalIndex';
import { escapeFormula, LIST_SEPARATOR } from './cellText';
import { COLUMNS, type JournalFile } from './columns';
import { readJsonList } from './readJsonList';
import { readTable } from './readTable';

const LARGEST_FILE_MB = 5;
export const LARGEST_FILE_BYTES = LARGEST_FILE_MB * 2 ** 20;

export function readJournalFile(bytes: Buffer, format: JournalFormat): JournalFile {
  if (bytes.length > LARGEST_FILE_BYTES) {
    throw new Refusal('tooLarge', `A journal file is at most ${LARGEST_FILE_MB} MB`);
  }
  return format === 'json' ? readJsonList(bytes, MOST_JOURNALS) : readTable(bytes);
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
