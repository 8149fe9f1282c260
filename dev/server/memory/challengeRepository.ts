import type { ChallengeRepository, RankedEntry } from '../../../server/src/challenge/repository.js';
import type { MemoryTables, Synchronous } from './tables.js';

export function createChallengeRepository(tables: MemoryTables): Synchronous<ChallengeRepository> {
  const { creators, worlds } = tables;

  function rankEntries(date: string): RankedEntry[] {
    return [...creators.values()]
      .flatMap(({ creator, entriesByDate }) => {
        const entry = entriesByDate.get(date);
        const world = entry && worlds.get(entry.worldId);
        return world && tables.isVisible(world) ? [{ ...entry, creator }] : [];
      })
      .sort(
        (first, second) =>
          second.score - first.score || first.sequenceNumber - second.sequenceNumber,
      )
      .map(({ score, worldId, creator }, index) => ({
        rank: index + 1,
        score,
        worldId,
        creatorId: creator.id,
        creatorDisplayName: creator.displayName,
      }));
  }

  return {
    saveEntry({ date, score, world }) {
      const { entriesByDate } = tables.getActingCreator(world.creatorId);
      const previousEntry = entriesByDate.get(date);
      const previousWorld = previousEntry && worlds.get(previousEntry.worldId);
      if (previousWorld && previousEntry.score >= score) {
        return { outcome: 'redundant' };
      }
      if (!tables.insertWorld(world)) {
        return { outcome: 'codeTaken' };
      }
      const sequenceNumber = tables.takeSequenceNumber();
      entriesByDate.set(date, { score, worldId: world.id, sequenceNumber });
      if (previousWorld?.status !== 'visible') {
        return { outcome: 'inserted' };
      }
      tables.deleteWorld(previousWorld.id);
      return { outcome: 'inserted', deletedWorldId: previousWorld.id };
    },

    listEntryDates: (creatorId) =>
      [...(creators.get(creatorId)?.entriesByDate.keys() ?? [])].sort().reverse(),

    listTopEntries: (date, limit, viewerId) =>
      rankEntries(date)
        .filter(({ creatorId }) => !tables.hasBlocked(viewerId, creatorId))
        .slice(0, limit),

    findRankedEntry: (date, creatorId) =>
      rankEntries(date).find((entry) => entry.creatorId === creatorId),
  };
}
