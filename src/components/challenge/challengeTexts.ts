import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ChecklistItem } from '../../world/challenge/checklist';

export const SUBMISSION_DISCLOSURE =
  'Everyone can see a submitted world and your display name, so the community rules apply.';

const MILLISECONDS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;

/** Rounds up, so that the last minute of a challenge shows as "1 min". */
export function formatCountdown(remainingMilliseconds: number): string {
  const minuteCount = Math.max(1, Math.ceil(remainingMilliseconds / MILLISECONDS_PER_MINUTE));
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const minutesText = `${minuteCount % MINUTES_PER_HOUR} min`;
  return hourCount > 0 ? `${hourCount} h ${minutesText}` : minutesText;
}

/** Formats a YYYY-MM-DD date as "11 Jan" in every time zone. */
export function formatChallengeDate(date: string): string {
  return format(parseISO(date), 'd MMM');
}

export function describeChecklistItem({ rule, valueText, isMet }: ChecklistItem): string {
  return `${rule.text}: ${valueText}, ${isMet ? 'met' : 'not met'}`;
}
