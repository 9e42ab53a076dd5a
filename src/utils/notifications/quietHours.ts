const [QUIET_FROM, QUIET_UNTIL] = [22, 7];

/** The end of the quiet hours that `now` falls in, by the device's clock; null during the day. */
export function endOfQuietHours(now: Date): Date | null {
  const hour = now.getHours();
  if (hour >= QUIET_UNTIL && hour < QUIET_FROM) return null;
  const day = now.getDate() + (hour >= QUIET_FROM ? 1 : 0);
  return new Date(now.getFullYear(), now.getMonth(), day, QUIET_UNTIL);
}
