import type { z } from 'zod';
import { NLM_ID } from '../../../../src/types/api/admin/identifiers';
import { journalValuesSchema } from '../../../../src/types/api/admin/journals';
import { slug, type JournalEntry } from '../entries';
import type { Column, FileRow } from './columns';

const SCIENTIFIC = /^\d([.,]\d+)?E\+?\d{1,2}$/;
const GROUPED = /^\d{1,3}([ .,']\d{3})+$/;
// A spreadsheet keeps 15 digits, so it ends a 16-digit id with a zero.
const ROUNDED = /^\d{15}0$/;

/** The id as it was before a spreadsheet took it for a number, where that can be told. */
function restoreNlmId(cell: string): string {
  const text = cell.toUpperCase().replace(/[.,]0{1,2}$/, '');
  const digits = GROUPED.test(text) ? text.replace(/\D/g, '') : text;
  return /^\d{5,6}$/.test(digits) ? digits.padStart(7, '0') : digits;
}

function hasLostDigits(nlmId: string): boolean {
  return SCIENTIFIC.test(nlmId) || ROUNDED.test(nlmId) || /^\d{1,4}$/.test(nlmId);
}

/** Whether a cell that has lost digits can have come from this id. */
export function canBeDamaged(cell: string, nlmId: string): boolean {
  const shown = Number(cell.replace(',', '.'));
  const digits = SCIENTIFIC.test(cell) ? cell.replace(/E.*|\D/g, '').length : 15;
  const lastPlace = 10 ** Math.max(0, String(Math.round(shown)).length - digits);
  return NLM_ID.test(nlmId) && Math.abs(Number(nlmId) - shown) < lastPlace;
}

export interface ParsedRow {
  values: Partial<JournalEntry>;
  /** An NLM id of which a spreadsheet lost digits. It is not among `values`. */
  damagedNlmId?: string;
  problems: [heading: string, message: string][];
}

const YES = ['yes', 'y', 'true', '1', 'ja', 'waar', 'si', 'verdadero'];
const NO = ['no', 'n', 'false', '0', 'nee', 'onwaar', 'falso'];

function split(text: string, separator: RegExp): string[] {
  return text.split(separator, 100).flatMap((part) => part.trim() || []);
}

/** A spreadsheet drops the leading zeros of an ISSN that has no hyphen. */
const restoreIssn = (text: string): string =>
  /^\d{5,7}$/.test(text) ? text.padStart(8, '0') : text;
const issnsIn = (text: string): string[] =>
  split(text, /[;,|/]|(?<=\d{3}[\dX]) (?=\d{4}-)/i).map(restoreIssn);

function yesOrNo(text: string): boolean | string {
  if (YES.includes(slug(text))) return true;
  return NO.includes(slug(text)) ? false : text;
}

const FROM_TEXT: Partial<Record<Column, (text: string) => unknown>> = {
  id: (text) => text.toLowerCase(),
  nlmId: restoreNlmId,
  formerNlmIds: (text) => split(text, /[;|]|, /).map(restoreNlmId),
  issns: issnsIn,
  shortNames: (text) => split(text, /;/),
  category: slug,
  scope: slug,
  tier: (text) => Number(text.replace(',', '.')),
  top: yesOrNo,
  active: yesOrNo,
};

/** Reads each cell by the rule that holds for its property everywhere. */
export function parseRow({ cells }: FileRow): ParsedRow {
  const row: ParsedRow = { values: {}, problems: [] };
  const values: Record<string, unknown> = row.values;
  for (const { heading, column, text } of cells) {
    // The cell of the main ISSN often lists the others after it.
    const property = column === 'issn' ? 'issns' : column;
    const typed = FROM_TEXT[property]?.(text) ?? text;
    if (property === 'nlmId' && hasLostDigits(String(typed))) {
      row.damagedNlmId = String(typed);
      continue;
    }
    const schema: z.ZodType = journalValuesSchema.shape[property];
    const { data, error } = schema.safeParse(typed);
    if (error) {
      for (const { message, code } of error.issues) {
        row.problems.push([
          heading,
          code === 'custom' ? message : `${JSON.stringify(text.slice(0, 40))} ${message}`,
        ]);
      }
    } else if (property === 'issns') {
      const issns = data as string[];
      if (column === 'issn' && issns[0]) row.values.issn ??= issns[0];
      row.values.issns = [...new Set([...(row.values.issns ?? []), ...issns])];
    } else if (property in values && String(values[property]) !== String(data)) {
      row.problems.push([heading, `differs from the row's other ${property} column`]);
    } else values[property] = data;
  }
  return row;
}
