export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** The UTC day of a moment, `YYYY-MM-DD`. */
export function isoDay(moment: Date): string {
  return moment.toISOString().slice(0, 10);
}

export function addDays(moment: Date, days: number): Date {
  return new Date(moment.getTime() + days * DAY_MS);
}

export function shiftDay(day: string, days: number): string {
  return isoDay(addDays(new Date(day), days));
}

/** When the night in which a moment lies began: the last 02:00 UTC. */
export function nightStart(moment: Date): Date {
  const offset = 2 * HOUR_MS;
  return new Date(Math.floor((moment.getTime() - offset) / DAY_MS) * DAY_MS + offset);
}

/**
 * When something happened on a device, by the server's clock. The device's own clock may be far
 * off, but the time between `at` and `sentAt` is right. Nothing is dated later than `now`.
 */
export function serverTime(at: string, sentAt: string | undefined, now: Date): string {
  const age = (sentAt === undefined ? now.getTime() : Date.parse(sentAt)) - Date.parse(at);
  return new Date(Math.max(0, now.getTime() - Math.max(0, age))).toISOString();
}
