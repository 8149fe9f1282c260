import type { PoolClient, QueryConfig } from 'pg';
import type { NewWorld, WorldQuery, WorldSelector } from './repository.js';

const WORLD_COLUMNS = `worlds.id, code, worlds.creator_id AS "creatorId", visibility, title, tags,
  width, height, kingdom_count AS "kingdomCount", mod_names AS "modNames",
  file_byte_length AS "fileByteLength", worlds.created_at AS "createdAt",
  display_name AS "creatorDisplayName", like_count AS likes,
  staff_pick_number IS NOT NULL AS "staffPick",
  EXISTS (SELECT FROM likes WHERE world_id = worlds.id AND likes.creator_id = $1) AS "isLiked"`;

/** In both fragments, $1 is the viewer's id or null. */
const VISIBLE_WORLDS = `worlds JOIN creators ON creators.id = worlds.creator_id
  WHERE status = 'visible' AND NOT is_banned
    AND NOT EXISTS (SELECT FROM blocks WHERE blocks.creator_id = $1 AND blocked_id = creators.id)`;

/** Each order has an index on exactly these columns. */
const SORT_COLUMNS_BY_ORDER = {
  new: ['sequence_number'],
  top: ['like_count', 'sequence_number'],
  staff: ['staff_pick_number', 'sequence_number'],
} as const;

export function buildFindQuery(selector: WorldSelector, viewerId?: string): QueryConfig {
  const [column, value] = 'id' in selector ? ['worlds.id', selector.id] : ['code', selector.code];
  return {
    text: `SELECT ${WORLD_COLUMNS} FROM ${VISIBLE_WORLDS} AND ${column} = $2`,
    values: [viewerId, value],
  };
}

export function buildListQuery(query: WorldQuery): QueryConfig {
  const { order, viewerId, creatorId, includesUnlisted, searchTerms = [], cursor, limit } = query;
  const values: unknown[] = [viewerId];
  const addParameter = (value: unknown): string => `$${values.push(value)}`;
  const sortColumns = SORT_COLUMNS_BY_ORDER[order];

  const conditions = [includesUnlisted ? "visibility <> 'challenge'" : "visibility = 'listed'"];
  if (order === 'staff') {
    conditions.push('staff_pick_number IS NOT NULL');
  }
  if (creatorId) {
    conditions.push(`worlds.creator_id = ${addParameter(creatorId)}`);
  }
  for (const term of searchTerms) {
    conditions.push(`search_text LIKE ${addParameter(`%${term.replace(/[\\%_]/g, '\\$&')}%`)}`);
  }
  if (cursor) {
    const sortKey = [cursor.sortValue, cursor.sequenceNumber].slice(-sortColumns.length);
    const parameters = sortKey.map((value) => `${addParameter(value)}::bigint`);
    conditions.push(`(${sortColumns.join(', ')}) < (${parameters.join(', ')})`);
  }

  return {
    text: `SELECT ${WORLD_COLUMNS},
        json_build_object('sortValue', ${sortColumns[0]}, 'sequenceNumber', sequence_number) AS cursor
      FROM ${VISIBLE_WORLDS} AND ${conditions.join(' AND ')}
      ORDER BY ${sortColumns.map((column) => `${column} DESC`).join(', ')}
      LIMIT ${addParameter(limit)}`,
    values,
  };
}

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
  return rowCount === 1;
}
