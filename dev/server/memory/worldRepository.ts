import { getCursor } from '../../../server/src/worlds/cursor.js';
import type {
  Cursor,
  World,
  WorldQuery,
  WorldRepository,
} from '../../../server/src/worlds/repository.js';
import type { MemoryTables, Synchronous, WorldRow } from './tables.js';

/** Negative if `first` precedes `second` in a list. */
function compareCursors(first: Cursor, second: Cursor): number {
  return second.sortValue - first.sortValue || second.sequenceNumber - first.sequenceNumber;
}

function matchesQuery(row: WorldRow, query: WorldQuery): boolean {
  const { order, creatorId = row.creatorId, includesUnlisted, searchTerms = [] } = query;
  return (
    (includesUnlisted ? row.visibility !== 'challenge' : row.visibility === 'listed') &&
    (order !== 'staff' || row.staffPickNumber !== undefined) &&
    row.creatorId === creatorId &&
    searchTerms.every((term) => row.searchText.includes(term))
  );
}

export function createWorldRepository(tables: MemoryTables): Synchronous<WorldRepository> {
  const listRows = (): WorldRow[] => [...tables.worlds.values()];

  function convertRow(row: WorldRow, viewerId = ''): World {
    return {
      id: row.id,
      code: row.code,
      creatorId: row.creatorId,
      visibility: row.visibility,
      title: row.title,
      tags: row.tags,
      width: row.width,
      height: row.height,
      kingdomCount: row.kingdomCount,
      modNames: row.modNames,
      fileByteLength: row.fileByteLength,
      createdAtMs: row.createdAt.getTime(),
      creatorDisplayName: tables.creators.get(row.creatorId)?.creator.displayName ?? null,
      likes: row.likerIds.size,
      isLiked: row.likerIds.has(viewerId),
      staffPickNumber: row.staffPickNumber ?? null,
      sequenceNumber: row.sequenceNumber,
    };
  }

  function findIdByIdempotencyKey(creatorId: string, key: string): string | undefined {
    return listRows().find((row) => row.creatorId === creatorId && row.idempotencyKey === key)?.id;
  }

  return {
    insertWorld(world) {
      tables.getActingCreator(world.creatorId);
      if (world.idempotencyKey && findIdByIdempotencyKey(world.creatorId, world.idempotencyKey)) {
        return 'redundant';
      }
      return tables.insertWorld(world) ? 'inserted' : 'codeTaken';
    },

    findIdByIdempotencyKey,

    findWorld(selector, viewerId) {
      const row =
        'id' in selector ? tables.worlds.get(selector.id) : tables.findWorldByCode(selector.code);
      return row && tables.isVisible(row, viewerId) ? convertRow(row, viewerId) : undefined;
    },

    listWorlds(query) {
      const { viewerId, order, cursor, limit } = query;
      return listRows()
        .filter((row) => tables.isVisible(row, viewerId) && matchesQuery(row, query))
        .map((row) => convertRow(row, viewerId))
        .filter((world) => !cursor || compareCursors(cursor, getCursor(world, order)) < 0)
        .sort((first, second) => compareCursors(getCursor(first, order), getCursor(second, order)))
        .slice(0, limit);
    },

    getCreatorTotals(creatorId) {
      const rows = listRows().filter(
        (row) =>
          row.creatorId === creatorId && row.visibility === 'listed' && row.status === 'visible',
      );
      return {
        worldCount: rows.length,
        likes: rows.reduce((sum, row) => sum + row.likerIds.size, 0),
      };
    },

    deleteWorld(worldId) {
      tables.deleteWorld(worldId);
    },

    setLike(worldId, creatorId, isLiked) {
      tables.getActingCreator(creatorId);
      const likerIds = tables.worlds.get(worldId)?.likerIds;
      if (isLiked) {
        likerIds?.add(creatorId);
      } else {
        likerIds?.delete(creatorId);
      }
      return likerIds?.size;
    },
  };
}
