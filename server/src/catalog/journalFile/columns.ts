import { slug, type JournalEntry } from '../entries';

/** In the order of an export. */
export const COLUMNS = [
  'id',
  'nlmId',
  'title',
  'abbreviation',
  'shortNames',
  'issn',
  'issns',
  'category',
  'field',
  'tier',
  'scope',
  'reason',
  'active',
  'formerNlmIds',
  'top',
] as const satisfies (keyof JournalEntry)[];

export type Column = (typeof COLUMNS)[number];

const OTHER_HEADINGS: Partial<Record<Column, string[]>> = {
  nlmId: ['NlmUniqueID', 'NLM'],
  title: ['journal', 'JournalTitle'],
  abbreviation: ['medlineAbbr', 'MedAbbr'],
  issns: ['issnPrint', 'issnOnline', 'issnElectronic', 'eISSN', 'issnLinking', 'issnElsewhere'],
};

const plain = (heading: string): string => slug(heading).replaceAll('-', '');

const BY_HEADING = new Map(
  COLUMNS.flatMap((column) =>
    [column, ...(OTHER_HEADINGS[column] ?? [])].map((heading) => [plain(heading), column] as const),
  ),
);

/** "NLM ID", "nlm_id" and "nlmId" are the same column. */
export function columnOf(heading: string): Column | undefined {
  return heading.length > 100 ? undefined : BY_HEADING.get(plain(heading));
}

export interface FileRow {
  /** "Row 7" as a spreadsheet numbers it, or "Entry 7" in JSON. */
  place: string;
  /** The filled cells, each under its heading as the file spells it. */
  cells: { heading: string; column: Column; text: string }[];
}

export interface JournalFile {
  rows: FileRow[];
  ignoredHeadings: string[];
}

export const LIST_SEPARATOR = '; ';

// What a spreadsheet may run as a formula, and the apostrophe that keeps it from doing so.
const FORMULA_START = /^[=+\-@＝＋－＠']/;

export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** Also drops the apostrophe that people type to keep a number's leading zero. */
export function unescapeFormula(text: string): string {
  const rest = text.slice(1);
  return text.startsWith("'") && (FORMULA_START.test(rest) || /^\d+$/.test(rest)) ? rest : text;
}

/** One line, without the stray and invisible spaces that pasting leaves behind. */
export function tidy(text: string): string {
  return text
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();
}
