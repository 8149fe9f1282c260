import type { UnreferencedFileRepository } from '../../../server/src/files/repository.js';
import type { MemoryTables, Synchronous } from './tables.js';

export function createUnreferencedFileRepository({
  unreferencedFiles,
  worlds,
}: MemoryTables): Synchronous<UnreferencedFileRepository> {
  return {
    reserveFiles(worldId, reservedUntil) {
      unreferencedFiles.set(worldId, reservedUntil);
    },

    cancelReservations(worldIds) {
      const unreferencedIds = worldIds.filter((worldId) => !worlds.has(worldId));
      for (const worldId of unreferencedIds) {
        unreferencedFiles.set(worldId, null);
      }
      return unreferencedIds;
    },

    listDueWorldIds: (currentTime, limit) =>
      [...unreferencedFiles]
        .filter(([, reservedUntil]) => !reservedUntil || reservedUntil < currentTime)
        .map(([worldId]) => worldId)
        .slice(0, limit),

    deleteRecord(worldId) {
      unreferencedFiles.delete(worldId);
    },
  };
}
