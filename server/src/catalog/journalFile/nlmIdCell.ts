import { NLM_ID } from '../../../../src/types/api/admin/identifiers';

const SCIENTIFIC = /^\d([.,]\d+)?E\+?\d{1,2}$/;
const GROUPED = /^\d{1,3}([ .,']\d{3})+$/;
// A spreadsheet keeps 15 digits, so it ends a 16-digit id with a zero.
const ROUNDED = /^\d{15}0$/;

/** The id as it was before a spreadsheet took it for a number, where that can be told. */
export function restoreNlmId(cell: string): string {
  const text = cell.toUpperCase().replace(/[.,]0{1,2}$/, '');
  const digits = GROUPED.test(text) ? text.replace(/\D/g, '') : text;
  return /^\d{5,6}$/.test(digits) ? digits.padStart(7, '0') : digits;
}

export function hasLostDigits(nlmId: string): boolean {
  return SCIENTIFIC.test(nlmId) || ROUNDED.test(nlmId) || /^\d{1,4}$/.test(nlmId);
}

/** Whether a cell that has lost digits can have come from this id. */
export function canBeDamaged(cell: string, nlmId: string): boolean {
  const shown = Number(cell.replace(',', '.'));
  const digits = SCIENTIFIC.test(cell) ? cell.replace(/E.*|\D/g, '').length : 15;
  const lastPlace = 10 ** Math.max(0, String(Math.round(shown)).length - digits);
  return NLM_ID.test(nlmId) && Math.abs(Number(nlmId) - shown) < lastPlace;
}
