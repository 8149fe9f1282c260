import type { PoolClient } from 'pg';
import { consumeReservation } from '../files/postgresRepository.js';
import type { NewWorld } from './repository.js';

/** Returns false, and inserts nothing, if another world has `world.code`. */
export async function insertWorldRow(client: PoolClient, world: NewWorld): Promise<boolean> {
  const row = {
    id: world.id,
    code: world.code,
    creator_id: world.creatorId,
    idempotency_key: world.idempotencyKey,
    visibility: world.visibility,
    title: world.title,
    tags: world.tags,
    search_text: world.searchText,
    width: world.width,
    height: world.height,
    kingdom_count: world.kingdomCount,
    mod_names: world.modNames,
    file_byte_length: world.fileByteLength,
    rules_accepted_at: world.rulesAcceptedAt,
    created_at: world.createdAt,
  };
  const columns = Object.keys(row);
  const { rowCount } = await client.query(
    `INSERT INTO worlds (${columns.join(', ')})
     VALUES (${columns.map((_, index) => `$${index + 1}`).join(', ')})
     ON CONFLICT (code) DO NOTHING`,
    Object.values(row),
  );
  if (rowCount === 0) {
    return false;
  }
  await consumeReservation(client, world.id);
  return true;
}
