const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the UTC date of `time` as YYYY-MM-DD. */
export function getUtcDate(time: Date): string {
  return time.toISOString().slice(0, 10);
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function getDayNumber(date: string): number {
  return Date.parse(date) / DAY_MS;
}

/** Returns the 00:00 UTC that ends `date`. */
export function getResetTime(date: string): Date {
  return new Date(Date.parse(date) + DAY_MS);
}
