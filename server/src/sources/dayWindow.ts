import { addDays, DAY_MS, isoDay } from '../runtime/time';
import type { DayWindow } from './source';

export function shiftDay(day: string, days: number): string {
  return isoDay(addDays(new Date(day), days));
}

export function halveWindow({ from, to }: DayWindow): [DayWindow, DayWindow] {
  const middle = shiftDay(from, Math.floor((Date.parse(to) - Date.parse(from)) / DAY_MS / 2));
  return [
    { from, to: middle },
    { from: shiftDay(middle, 1), to },
  ];
}
