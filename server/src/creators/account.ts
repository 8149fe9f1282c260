import { getUtcDate } from '../challenge/dates.js';
import { computeStreak } from '../challenge/streak.js';
import type { AppDependencies } from '../dependencies.js';
import { formatCreatorName } from './creatorName.js';
import type { Creator } from './repository.js';
import type { Me } from './schemas.js';

export async function describeAccount(
  { challengeRepository, getCurrentTime }: AppDependencies,
  { id, displayName, isModerator, isBanned }: Creator,
): Promise<Me> {
  const entryDates = await challengeRepository.listEntryDates(id);
  return {
    id,
    displayName,
    creatorName: formatCreatorName(id, displayName),
    isModerator,
    isBanned,
    streak: computeStreak(entryDates, getUtcDate(getCurrentTime())),
  };
}
