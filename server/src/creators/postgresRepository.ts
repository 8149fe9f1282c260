import type { Pool, PoolClient } from 'pg';
import { createBatchedLookup } from '../database/batchedLookup.js';
import { prepareQuery } from '../database/prepareQuery.js';
import { getOnlyRow } from '../database/rows.js';
import { runCreatorTransaction } from '../database/transaction.js';
import {
  MAXIMUM_BLOCK_COUNT,
  type BlockOutcome,
  type Creator,
  type CreatorRepository,
} from './repository.js';

const CREATOR_COLUMNS = `id, display_name AS "displayName", is_moderator AS "isModerator",
  is_banned AS "isBanned", created_at AS "createdAt"`;

async function selectCreators(pool: Pool, creatorIds: string[]): Promise<Creator[]> {
  // The subquery hides the array's length from the planner, which then keeps one plan.
  const { rows } = await pool.query<Creator>(
    prepareQuery(
      `SELECT ${CREATOR_COLUMNS} FROM unnest((SELECT $1::uuid[])) AS id JOIN creators USING (id)`,
      [creatorIds],
    ),
  );
  return rows;
}

async function insertBlock(
  client: PoolClient,
  creatorId: string,
  blockedId: string,
): Promise<BlockOutcome> {
  const { rowCount } = await client.query('SELECT FROM creators WHERE id = $1 FOR KEY SHARE', [
    blockedId,
  ]);
  if (rowCount === 0) {
    return 'unknownCreator';
  }
  const { otherBlockCount } = getOnlyRow(
    await client.query<{ otherBlockCount: number }>(
      `SELECT count(*)::integer AS "otherBlockCount" FROM blocks
       WHERE creator_id = $1 AND blocked_id <> $2`,
      [creatorId, blockedId],
    ),
  );
  if (otherBlockCount >= MAXIMUM_BLOCK_COUNT) {
    return 'limitReached';
  }
  await client.query(
    'INSERT INTO blocks (creator_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [creatorId, blockedId],
  );
  return 'blocked';
}

export function createPostgresCreatorRepository(pool: Pool): CreatorRepository {
  return {
    async registerDevice(deviceIdHash, currentTime): Promise<Creator> {
      // Unlike DO NOTHING, the update returns the row that a concurrent request has inserted.
      const result = await pool.query<Creator>(
        `INSERT INTO creators (device_id_hash, created_at) VALUES ($1, $2)
         ON CONFLICT (device_id_hash) DO UPDATE SET created_at = creators.created_at
         RETURNING ${CREATOR_COLUMNS}`,
        [deviceIdHash, currentTime],
      );
      return getOnlyRow(result);
    },

    findCreator: createBatchedLookup((creatorIds) => selectCreators(pool, creatorIds)),

    async setDisplayName(creatorId, displayName): Promise<void> {
      await pool.query('UPDATE creators SET display_name = $2 WHERE id = $1', [
        creatorId,
        displayName,
      ]);
    },

    deleteCreator(creatorId): Promise<string[]> {
      return runCreatorTransaction(pool, creatorId, async (client) => {
        const { rows } = await client.query<{ id: string }>(
          'DELETE FROM worlds WHERE creator_id = $1 RETURNING id',
          [creatorId],
        );
        await client.query('DELETE FROM creators WHERE id = $1', [creatorId]);
        return rows.map(({ id }) => id);
      });
    },

    async listBlockedCreators(creatorId): Promise<Creator[]> {
      const { rows } = await pool.query<Creator>(
        `SELECT ${CREATOR_COLUMNS} FROM blocks JOIN creators ON id = blocked_id
         WHERE creator_id = $1 ORDER BY sequence_number DESC`,
        [creatorId],
      );
      return rows;
    },

    async hasBlocked(creatorId, blockedId): Promise<boolean> {
      const { rowCount } = await pool.query(
        'SELECT FROM blocks WHERE creator_id = $1 AND blocked_id = $2',
        [creatorId, blockedId],
      );
      return rowCount === 1;
    },

    blockCreator(creatorId, blockedId): Promise<BlockOutcome> {
      return runCreatorTransaction(pool, creatorId, (client) =>
        insertBlock(client, creatorId, blockedId),
      );
    },

    async unblockCreator(creatorId, blockedId): Promise<void> {
      await pool.query('DELETE FROM blocks WHERE creator_id = $1 AND blocked_id = $2', [
        creatorId,
        blockedId,
      ]);
    },
  };
}
