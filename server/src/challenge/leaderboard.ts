import { formatCreatorName } from '../creators/creatorName.js';
import type { AppDependencies } from '../dependencies.js';
import { formatThumbnailUrl } from '../worlds/describeWorld.js';
import type { RankedEntry } from './repository.js';
import type { Leaderboard, LeaderboardEntry } from './schemas.js';

const LEADERBOARD_LENGTH = 50;

export async function getLeaderboard(
  { challengeRepository, config }: AppDependencies,
  date: string,
  viewerId: string | undefined,
): Promise<Leaderboard> {
  const describeEntry = ({ creatorDisplayName, ...entry }: RankedEntry): LeaderboardEntry => ({
    ...entry,
    creatorName: formatCreatorName(entry.creatorId, creatorDisplayName),
    isMine: entry.creatorId === viewerId,
    thumbUrl: formatThumbnailUrl(config.publicUrl, entry.worldId),
  });

  const entries = await challengeRepository.listTopEntries(date, LEADERBOARD_LENGTH, viewerId);
  const ownEntry =
    entries.find(({ creatorId }) => creatorId === viewerId) ??
    (viewerId && (await challengeRepository.findRankedEntry(date, viewerId)));
  return {
    date,
    entries: entries.map(describeEntry),
    ownEntry: ownEntry ? describeEntry(ownEntry) : null,
  };
}
