import type { Pool, PoolClient, QueryConfig } from 'pg';
import { getOnlyRow } from '../database/rows.js';
import { runCreatorTransaction } from '../database/transaction.js';
import { insertWorldRow } from './insertWorldRow.js';
import {
  buildFindQuery,
  buildIndexSearchQuery,
  buildListQuery,
  buildWindowSearchQuery,
} from './postgresQueries.js';
import type {
  CreatorTotals,
  InsertOutcome,
  World,
  WorldQuery,
  WorldRepository,
} from './repository.js';

async function selectWorlds(pool: Pool, query: QueryConfig): Promise<World[]> {
  return getOnlyRow(await pool.query<{ worlds: World[] }>(query)).worlds;
}

async function selectPage(pool: Pool, query: WorldQuery): Promise<World[]> {
  if (!query.searchTerms?.length) {
    return selectWorlds(pool, buildListQuery(query));
  }
  const rows = await selectWorlds(pool, buildWindowSearchQuery(query));
  return rows.length === query.limit ? rows : selectWorlds(pool, buildIndexSearchQuery(query));
}

async function selectIdByIdempotencyKey(
  database: Pool | PoolClient,
  creatorId: string,
  idempotencyKey: string | null,
): Promise<string | undefined> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT id FROM worlds WHERE creator_id = $1 AND idempotency_key = $2',
    [creatorId, idempotencyKey],
  );
  return rows[0]?.id;
}

export function createPostgresWorldRepository(pool: Pool): WorldRepository {
  return {
    insertWorld(world): Promise<InsertOutcome> {
      return runCreatorTransaction(pool, world.creatorId, async (client) => {
        if (await selectIdByIdempotencyKey(client, world.creatorId, world.idempotencyKey)) {
          return 'redundant';
        }
        return (await insertWorldRow(client, world)) ? 'inserted' : 'codeTaken';
      });
    },

    findIdByIdempotencyKey(creatorId, idempotencyKey): Promise<string | undefined> {
      return selectIdByIdempotencyKey(pool, creatorId, idempotencyKey);
    },

    async findWorld(selector, viewerId): Promise<World | undefined> {
      const [world] = await selectWorlds(pool, buildFindQuery(selector, viewerId));
      return world;
    },

    listWorlds: (query) => selectPage(pool, query),

    async getCreatorTotals(creatorId): Promise<CreatorTotals> {
      const result = await pool.query<CreatorTotals>(
        `SELECT count(*)::integer AS "worldCount", coalesce(sum(like_count), 0)::integer AS likes
         FROM worlds WHERE creator_id = $1 AND visibility = 'listed' AND status = 'visible'`,
        [creatorId],
      );
      return getOnlyRow(result);
    },

    async deleteWorld(worldId): Promise<void> {
      await pool.query('DELETE FROM worlds WHERE id = $1', [worldId]);
    },

    setLike(worldId, creatorId, isLiked): Promise<number | undefined> {
      return runCreatorTransaction(pool, creatorId, async (client) => {
        const lockResult = await client.query<{ likes: number }>(
          'SELECT like_count AS likes FROM worlds WHERE id = $1 FOR NO KEY UPDATE',
          [worldId],
        );
        const [world] = lockResult.rows;
        if (!world) {
          return undefined;
        }
        // A trigger applies the same change to like_count.
        const { rowCount } = await client.query(
          isLiked
            ? 'INSERT INTO likes (world_id, creator_id) VALUES ($1, $2) ON CONFLICT DO NOTHING'
            : 'DELETE FROM likes WHERE world_id = $1 AND creator_id = $2',
          [worldId, creatorId],
        );
        return world.likes + (isLiked ? 1 : -1) * (rowCount ?? 0);
      });
    },
  };
}
