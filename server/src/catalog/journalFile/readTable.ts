import { CsvError, parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { describeError, Refusal } from '../../runtime/errors';
import { MOST_JOURNALS } from '../journals/journalIndex';
import { refuseProblems } from '../validated';
import { columnOf, tidy, unescapeFormula, type FileRow, type JournalFile } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_BEFORE_HEADER = 30;
const MOST_ROWS = 4 * MOST_JOURNALS;
const MOST_COLUMNS = 200;
const LARGEST_UNPACKED_MB = 50;

function unclosedQuote(index: number): Refusal {
  return new Refusal(
    'invalid',
    `Row ${index + 1}: a quotation mark is not closed where its cell ends`,
  );
}

function parseRows(text: string, delimiter: string, to: number, lenient = false): string[][] {
  try {
    return parse(text, {
      delimiter,
      to,
      record_delimiter: ['\r\n', '\n', '\r'],
      trim: delimiter !== '\t',
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_error: lenient,
      ignore_last_delimiters: MOST_COLUMNS,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw unclosedQuote(Number(error.records));
  }
}

/** Past the last column that is read, a row's empty cells arrive as one run of delimiters. */
function cellText(cell: string, at: number): string {
  return at === MOST_COLUMNS - 1 && !/[^,;|]/.test(cell) ? '' : tidy(cell);
}

/** The header is the row that names the most columns, which also settles the delimiter or sheet. */
function findHeader<T>(
  choices: T[],
  rowsOf: (choice: T) => string[][],
): { choice: T; index: number } {
  const candidates = choices.flatMap((choice) =>
    rowsOf(choice)
      .slice(0, ROWS_BEFORE_HEADER)
      .map((cells, index) => ({
        choice,
        index,
        known: new Set(cells.flatMap((c) => columnOf(c) ?? [])).size,
      })),
  );
  const [best] = candidates.sort((a, b) => b.known - a.known);
  if (best && best.known >= 2) return best;
  throw new Refusal(
    'invalid',
    `None of the first ${ROWS_BEFORE_HEADER} rows names the columns, such as nlmId, title, issn and category`,
  );
}

function readTable(table: string[][], index: number, strayCellHint = ''): JournalFile {
  if (table.length > MOST_ROWS) {
    throw new Refusal(
      'tooLarge',
      `A journal file has at most ${MOST_ROWS} rows, empty ones included`,
    );
  }
  const headings = table[index] ?? [];
  const columns = headings.map(columnOf);
  const problems: string[] = [];
  const rows = table.slice(index + 1).flatMap((texts, offset): FileRow[] => {
    const place = `Row ${index + offset + 2}`;
    if (texts.every((text, at) => !text || text === headings[at])) return [];
    const extra = texts.findIndex((text, at) => text && at >= headings.length);
    if (extra >= 0) {
      problems.push(`${place}, column ${extra + 1}: has no heading${strayCellHint}`);
    }
    const cells = texts.flatMap((text, at) => {
      const [heading = '', column] = [headings[at], columns[at]];
      return text && column ? { heading, column, text: unescapeFormula(text) } : [];
    });
    return [{ place, cells }];
  });
  refuseProblems(problems, 'Nothing was changed: ');
  return { rows, ignoredHeadings: headings.filter((heading, at) => heading && !columns[at]) };
}

/** A table with commas, semicolons or tabs, and perhaps a title above its header. */
export function readDelimited(text: string): JournalFile {
  const { choice: delimiter, index } = findHeader(DELIMITERS, (tried) =>
    parseRows(text, tried, ROWS_BEFORE_HEADER, true),
  );
  const raw = parseRows(text, delimiter, MOST_ROWS + 1);
  // A stray quotation mark swallows the rows up to the next one, and is then kept as text.
  const swallowing = raw.findIndex((cells) => cells.some((c) => c[0] === '"' && /[\r\n]/.test(c)));
  if (swallowing >= 0) throw unclosedQuote(swallowing);
  const table = raw.map((cells) => cells.map(cellText));
  return readTable(table, index, `; is a "${delimiter}" in a cell without quotes?`);
}

async function readSheets(bytes: Buffer): Promise<string[][][]> {
  let unpacked = 0;
  unzipSync(bytes, { filter: ({ originalSize }) => ((unpacked += originalSize), false) });
  if (unpacked > LARGEST_UNPACKED_MB * 2 ** 20) {
    throw new Error(`unpacked, it is larger than ${LARGEST_UNPACKED_MB} MB`);
  }
  // As a number, a 16-digit NLM id would be rounded.
  const sheets = await readXlsxFile(bytes, { parseNumber: (digits) => digits });
  return sheets.map(({ data }) =>
    data.map((cells) => cells.map((cell) => tidy(String(cell ?? '')))),
  );
}

/** The sheet of an Excel workbook that holds the list. */
export async function readWorkbook(bytes: Buffer): Promise<JournalFile> {
  const sheets = await readSheets(bytes).catch((error: unknown) => {
    throw new Refusal(
      'invalid',
      `The file cannot be read as an Excel workbook: ${describeError(error)}`,
    );
  });
  const { choice, index } = findHeader(sheets, (sheet) => sheet);
  return readTable(choice, index);
}
