import { Refusal } from '../runtime/refusal';
import type { Place } from './feedOrder';

/** Where a page ended, and the point in history that all pages of that walk show. */
export interface Cursor extends Place {
  asOf: number;
}

export function writeCursor({ asOf, day, rank }: Cursor): string {
  return [asOf, day, rank].join('_');
}

export function readCursor(text: string): Cursor {
  const parts = /^(\d{1,10})_(-?\d{1,7})_(\d{1,15})$/.exec(text);
  if (!parts) throw new Refusal('invalid', 'cursor: is not the nextCursor of an earlier page');
  return { asOf: Number(parts[1]), day: Number(parts[2]), rank: Number(parts[3]) };
}
