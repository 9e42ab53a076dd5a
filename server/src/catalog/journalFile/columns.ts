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
