import { CsvError, parse } from 'csv-parse/sync';
import { Refusal } from '../../runtime/refusal';
import { MOST_JOURNALS } from '../journals/journalIndex';
import { refuseProblems } from '../validated';
import { tidy, unescapeFormula } from './cellText';
import { columnOf, type FileRow, type JournalFile } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_BEFORE_HEADER = 30;
const MOST_ROWS = 4 * MOST_JOURNALS;
const MOST_COLUMNS = 200;

function unclosedQuote(index: number): Refusal {
  return new Refusal(
    'invalid',
    `Row ${index + 1}: a quotation mark is not closed where its cell ends`,
  );
}

function parseRows(bytes: Buffer, delimiter: string, to: number, lenient = false): string[][] {
  try {
    return parse(bytes, {
      delimiter,
      to,
      bom: true,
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

/** The header is the row that names the most columns, and that settles the delimiter too. */
function findHeader(bytes: Buffer): { delimiter: string; index: number } {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseRows(bytes, delimiter, ROWS_BEFORE_HEADER, true).map((cells, index) => {
      return { delimiter, index, known: new Set(cells.flatMap((c) => columnOf(c) ?? [])).size };
    }),
  );
  const [best] = candidates.sort((a, b) => b.known - a.known);
  if (best && best.known >= 2) return best;
  throw new Refusal(
    'invalid',
    `None of the first ${ROWS_BEFORE_HEADER} rows names the columns, such as nlmId, title, issn and category`,
  );
}

/** A table with commas, semicolons or tabs, and perhaps a title above its header. */
export function readTable(bytes: Buffer): JournalFile {
  const { delimiter, index } = findHeader(bytes);
  const raw = parseRows(bytes, delimiter, MOST_ROWS + 1);
  // A stray quotation mark swallows the rows up to the next one, and is then kept as text.
  const swallowing = raw.findIndex((cells) => cells.some((c) => c[0] === '"' && /[\r\n]/.test(c)));
  if (swallowing >= 0) throw unclosedQuote(swallowing);
  const table = raw.map((cells) => cells.map(cellText));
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
      problems.push(
        `${place}, column ${extra + 1}: has no heading; is a "${delimiter}" in a cell without quotes?`,
      );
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
