import { DAY_MS } from '../runtime/time';

const SHORTEST_SILENCE = 14;
/** Longer than the gap between a quarterly's issues. */
const SILENCE_WITHOUT_RHYTHM = 120;
const LONGEST_OVERDUE = 90;
/** Fewer records than this can be one thick issue. */
const SMALLEST_SURGE = 150;
const SURGE_FACTOR = 4;
const SURGE_SHOWN_DAYS = 7;

export interface Delivery {
  day: string;
  records: number;
}

export function daysBetween(from: string, to: string): number {
  return Math.floor((Date.parse(to.slice(0, 10)) - Date.parse(from.slice(0, 10))) / DAY_MS);
}

/**
 * The longest pause between the days on which a journal delivered, oldest first. Null while there
 * is too little to go by: one issue that arrives over a few days looks like a daily journal.
 */
export function longestPause(days: string[]): number | null {
  const pauses = days.slice(1).map((day, place) => daysBetween(days[place] ?? day, day));
  const span = pauses.reduce((total, pause) => total + pause, 0);
  return pauses.length >= 4 && span >= SHORTEST_SILENCE ? Math.max(...pauses) : null;
}

/** The days of silence that are still in keeping with that pause. */
export function allowedSilence(pause: number | null): number {
  if (pause === null) return SILENCE_WITHOUT_RHYTHM;
  return Math.max(SHORTEST_SILENCE, Math.min(3 * pause, pause + LONGEST_OVERDUE));
}

/** The fullest day of the last week, if it brought several times as much as any day before. */
export function findSurge(
  deliveries: Delivery[],
  today: string,
): (Delivery & { usual: number }) | null {
  const isRecent = ({ day }: Delivery): boolean => daysBetween(day, today) <= SURGE_SHOWN_DAYS;
  const usual = Math.max(0, ...deliveries.flatMap((one) => (isRecent(one) ? [] : one.records)));
  const [fullest] = deliveries.filter(isRecent).sort((a, b) => b.records - a.records);
  // With no earlier day to go by, the bar is that of a journal which delivers thick issues.
  const bar = Math.max(SMALLEST_SURGE, SURGE_FACTOR * (usual || SMALLEST_SURGE));
  return fullest && fullest.records >= bar ? { ...fullest, usual } : null;
}
