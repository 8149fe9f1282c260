import type { Pool, PoolClient } from 'pg';
import type { UnreferencedFileRepository } from './repository.js';

/** Throws if the reservation is cancelled, because the files may already be deleted. */
export async function consumeReservation(client: PoolClient, worldId: string): Promise<void> {
  const { rowCount } = await client.query(
    'DELETE FROM unreferenced_files WHERE world_id = $1 AND reserved_until IS NOT NULL',
    [worldId],
  );
  if (rowCount === 0) {
    throw new Error(`The files of world ${worldId} are not reserved`);
  }
}

export function createPostgresUnreferencedFileRepository(pool: Pool): UnreferencedFileRepository {
  return {
    async reserveFiles(worldId, reservedUntil): Promise<void> {
      await pool.query(
        'INSERT INTO unreferenced_files (world_id, reserved_until) VALUES ($1, $2)',
        [worldId, reservedUntil],
      );
    },

    async cancelReservations(worldIds): Promise<string[]> {
      // The update waits for a transaction that has consumed the reservation. The query is a
      // separate statement, so that its snapshot includes that transaction.
      await pool.query(
        `UPDATE unreferenced_files SET reserved_until = NULL
         WHERE world_id = ANY ($1) AND reserved_until IS NOT NULL`,
        [worldIds],
      );
      const { rows } = await pool.query<{ id: string }>(
        'SELECT unnest($1::uuid[]) AS id EXCEPT SELECT id FROM worlds WHERE id = ANY ($1)',
        [worldIds],
      );
      return rows.map(({ id }) => id);
    },

    async listDueWorldIds(currentTime, limit): Promise<string[]> {
      const { rows } = await pool.query<{ id: string }>(
        `SELECT world_id AS id FROM unreferenced_files
         WHERE reserved_until IS NULL OR reserved_until < $1 LIMIT $2`,
        [currentTime, limit],
      );
      return rows.map(({ id }) => id);
    },

    async deleteRecord(worldId): Promise<void> {
      await pool.query('DELETE FROM unreferenced_files WHERE world_id = $1', [worldId]);
    },
  };
}
