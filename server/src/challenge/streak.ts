import { getDayNumber } from './dates.js';
import type { Streak } from './schemas.js';

/**
 * Counts the consecutive days at the start of `entryDates`, which is in descending order. A stored
 * counter would depend on the order in which submissions around midnight are committed.
 */
export function computeStreak(entryDates: readonly string[], today: string): Streak {
  const [lastDate] = entryDates;
  if (lastDate === undefined || getDayNumber(lastDate) < getDayNumber(today) - 1) {
    return { count: 0, lastDate: lastDate ?? null };
  }
  const gapIndex = entryDates.findIndex(
    (date, index) => getDayNumber(date) !== getDayNumber(lastDate) - index,
  );
  return { count: gapIndex === -1 ? entryDates.length : gapIndex, lastDate };
}
