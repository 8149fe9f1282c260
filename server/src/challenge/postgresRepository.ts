import type { Pool, PoolClient } from 'pg';
import { MAXIMUM_BLOCK_COUNT } from '../creators/repository.js';
import { runCreatorTransaction } from '../database/transaction.js';
import { insertWorldRow } from '../worlds/insertWorldRow.js';
import type { ChallengeRepository, NewEntry, RankedEntry, SaveEntryResult } from './repository.js';

/**
 * The entries of the date $1 that have a rank. Hidden worlds and banned creators are few and have
 * partial indexes, so excluding them is much faster than joining the others.
 */
const RANKED_ENTRIES = `challenge_entries WHERE date = $1 AND world_id IS NOT NULL
  AND NOT EXISTS (SELECT FROM worlds WHERE id = world_id AND status <> 'visible')
  AND NOT EXISTS (SELECT FROM creators WHERE id = creator_id AND is_banned)`;

/** The entries of the date $1 that come before `own_entry`, with a rank or not. */
const PRECEDING_ENTRIES = `challenge_entries WHERE date = $1 AND world_id IS NOT NULL
  AND score >= own_entry.score
  AND (score > own_entry.score OR sequence_number < own_entry.sequence_number)`;

const ENTRY_COLUMNS = `score, creator_id AS "creatorId", world_id AS "worldId",
  (SELECT display_name FROM creators WHERE id = creator_id) AS "creatorDisplayName"`;

async function replaceEntry(
  client: PoolClient,
  { date, score, world }: NewEntry,
): Promise<SaveEntryResult> {
  const { rows } = await client.query<{ score: number; worldId: string }>(
    `SELECT score, world_id AS "worldId" FROM challenge_entries
     WHERE creator_id = $1 AND date = $2 AND world_id IS NOT NULL`,
    [world.creatorId, date],
  );
  const [previousEntry] = rows;
  if (previousEntry && previousEntry.score >= score) {
    return { outcome: 'redundant' };
  }
  if (!(await insertWorldRow(client, world))) {
    return { outcome: 'codeTaken' };
  }
  await client.query(
    `INSERT INTO challenge_entries (creator_id, date, score, world_id) VALUES ($1, $2, $3, $4)
     ON CONFLICT (creator_id, date) DO UPDATE
     SET score = $3, world_id = $4, sequence_number = excluded.sequence_number`,
    [world.creatorId, date, score, world.id],
  );
  const deletion = await client.query<{ id: string }>(
    "DELETE FROM worlds WHERE id = $1 AND status = 'visible' RETURNING id",
    [previousEntry?.worldId],
  );
  return { outcome: 'inserted', deletedWorldId: deletion.rows[0]?.id };
}

export function createPostgresChallengeRepository(pool: Pool): ChallengeRepository {
  return {
    saveEntry(entry): Promise<SaveEntryResult> {
      return runCreatorTransaction(pool, entry.world.creatorId, (client) =>
        replaceEntry(client, entry),
      );
    },

    async listEntryDates(creatorId): Promise<string[]> {
      // pg would convert a date column to midnight in the local time zone.
      const { rows } = await pool.query<{ text: string }>(
        `SELECT to_char(date, 'YYYY-MM-DD') AS text FROM challenge_entries
         WHERE creator_id = $1 ORDER BY date DESC`,
        [creatorId],
      );
      return rows.map(({ text }) => text);
    },

    async listTopEntries(date, limit, viewerId): Promise<RankedEntry[]> {
      // Each blocked creator has at most one entry, so the inner limit leaves enough rows.
      const { rows } = await pool.query<RankedEntry>(
        `SELECT rank::integer, ${ENTRY_COLUMNS} FROM (
           SELECT *, row_number() OVER (ORDER BY score DESC, sequence_number) AS rank
           FROM ${RANKED_ENTRIES} ORDER BY score DESC, sequence_number LIMIT $4
         ) AS top_entries
         WHERE creator_id NOT IN (SELECT blocked_id FROM blocks WHERE blocks.creator_id = $3)
         ORDER BY score DESC, sequence_number LIMIT $2`,
        [date, limit, viewerId, limit + MAXIMUM_BLOCK_COUNT],
      );
      return rows;
    },

    async findRankedEntry(date, creatorId): Promise<RankedEntry | undefined> {
      // Subtracting the few entries without a rank is faster than testing each entry.
      const { rows } = await pool.query<RankedEntry>(
        `SELECT ${ENTRY_COLUMNS}, (1 + (SELECT count(*) FROM ${PRECEDING_ENTRIES}) - (
           SELECT count(*) FROM (
             SELECT creator_id FROM ${PRECEDING_ENTRIES} AND world_id = ANY (ARRAY(
               SELECT id FROM worlds WHERE status <> 'visible' AND visibility = 'challenge'))
             UNION SELECT creator_id FROM ${PRECEDING_ENTRIES} AND creator_id = ANY (ARRAY(
               SELECT id FROM creators WHERE is_banned))
           ) AS unranked_entries
         ))::integer AS rank
         FROM (SELECT * FROM ${RANKED_ENTRIES} AND creator_id = $2) AS own_entry`,
        [date, creatorId],
      );
      return rows[0];
    },
  };
}
