import { randomUUID } from 'node:crypto';
import {
  MAXIMUM_BLOCK_COUNT,
  type CreatorRepository,
} from '../../../server/src/creators/repository.js';
import type { CreatorRow, MemoryTables, Synchronous } from './tables.js';

export function createCreatorRepository(tables: MemoryTables): Synchronous<CreatorRepository> {
  const { creators, worlds } = tables;
  return {
    registerDevice(deviceIdHash, createdAt) {
      const row: CreatorRow = [...creators.values()].find(
        (candidate) => candidate.deviceIdHash === deviceIdHash,
      ) ?? {
        creator: {
          id: randomUUID(),
          displayName: null,
          isModerator: false,
          isBanned: false,
          createdAt,
        },
        deviceIdHash,
        blockedIds: new Set(),
        reasonsByReporterId: new Map(),
        entriesByDate: new Map(),
      };
      creators.set(row.creator.id, row);
      return row.creator;
    },

    findCreator: (creatorId) => creators.get(creatorId)?.creator,

    setDisplayName(creatorId, displayName) {
      const row = creators.get(creatorId);
      if (row) {
        row.creator = { ...row.creator, displayName };
      }
    },

    deleteCreator(creatorId) {
      tables.getActingCreator(creatorId);
      creators.delete(creatorId);
      for (const row of creators.values()) {
        row.blockedIds.delete(creatorId);
        row.reasonsByReporterId.delete(creatorId);
      }
      const deletedWorldIds: string[] = [];
      for (const world of worlds.values()) {
        world.likerIds.delete(creatorId);
        world.reportsByReporterId.delete(creatorId);
        if (world.creatorId === creatorId) {
          tables.deleteWorld(world.id);
          deletedWorldIds.push(world.id);
        }
      }
      return deletedWorldIds;
    },

    listBlockedCreators: (creatorId) =>
      [...(creators.get(creatorId)?.blockedIds ?? [])]
        .reverse()
        .flatMap((blockedId) => creators.get(blockedId)?.creator ?? []),

    hasBlocked: (creatorId, blockedId) => tables.hasBlocked(creatorId, blockedId),

    blockCreator(creatorId, blockedId) {
      const { blockedIds } = tables.getActingCreator(creatorId);
      if (!creators.has(blockedId)) {
        return 'unknownCreator';
      }
      if (!blockedIds.has(blockedId) && blockedIds.size >= MAXIMUM_BLOCK_COUNT) {
        return 'limitReached';
      }
      blockedIds.add(blockedId);
      return 'blocked';
    },

    unblockCreator(creatorId, blockedId) {
      creators.get(creatorId)?.blockedIds.delete(blockedId);
    },
  };
}
