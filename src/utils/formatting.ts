import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import type { GridSize } from '../world/tileGrid';

export function formatGridSize({ width, height }: GridSize): string {
  return `${width}×${height}`;
}

export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatEditTime(editTime: Date, currentTime: Date): string {
  const elapsedMinutes = differenceInMinutes(currentTime, editTime);
  const elapsedDays = differenceInCalendarDays(currentTime, editTime);
  if (elapsedMinutes === 0) {
    return 'Just now';
  }
  if (elapsedMinutes > 0 && elapsedMinutes < 60) {
    return `${elapsedMinutes} min ago`;
  }
  if (elapsedDays === 0) {
    return 'Today';
  }
  if (elapsedDays === 1) {
    return 'Yesterday';
  }
  return format(editTime, isSameYear(editTime, currentTime) ? 'd MMM' : 'MMM yyyy');
}

/** Adds a zero-width space after each path separator, so that a long path wraps between names. */
export function addPathBreakPoints(text: string): string {
  return text.replace(/[/\\]/g, '$&\u200B');
}

/** Formats a fraction as a percentage with one decimal. A share that is not 0 never shows as 0. */
export function formatShare(share: number): string {
  return share > 0 && share < 0.001 ? '<0.1%' : `${Number((share * 100).toFixed(1))}%`;
}
