import type { QueryConfig } from 'pg';
import { prepareQuery } from '../database/prepareQuery.js';
import type { WorldQuery, WorldSelector } from './repository.js';

/** How many worlds from the start of a page `buildWindowSearchQuery` examines. */
const SEARCH_WINDOW_LENGTH = 2000;

/**
 * The viewer's id or null. A subquery hides a parameter's value from the planner, which then keeps one
 * plan for a prepared statement instead of making a new one for each call.
 */
const VIEWER_ID = '(SELECT $1::uuid)';

const WORLD_COLUMNS = `worlds.id, code, worlds.creator_id AS "creatorId", visibility, title, tags,
  width, height, kingdom_count AS "kingdomCount", mod_names AS "modNames",
  file_byte_length AS "fileByteLength",
  round(date_part('epoch', worlds.created_at) * 1000) AS "createdAtMs",
  display_name AS "creatorDisplayName", like_count AS likes,
  staff_pick_number AS "staffPickNumber", sequence_number AS "sequenceNumber",
  ${VIEWER_ID} IS NOT NULL AND (
    SELECT true FROM likes WHERE world_id = worlds.id AND likes.creator_id = ${VIEWER_ID}
  ) IS NOT NULL AS "isLiked"`;
const VISIBLE_WORLDS = `worlds JOIN creators ON creators.id = worlds.creator_id
  WHERE status = 'visible' AND NOT is_banned
    AND creators.id <> ALL (ARRAY(SELECT blocked_id FROM blocks WHERE blocks.creator_id = ${VIEWER_ID}))`;

/** Each order has an index on exactly these columns. */
const SORT_COLUMNS_BY_ORDER = {
  new: ['sequence_number'],
  top: ['like_count', 'sequence_number'],
  staff: ['staff_pick_number', 'sequence_number'],
} as const;

/** Returns the placeholder of `value`. */
function addParameter(values: unknown[], value: unknown): string {
  return `$${values.push(value)}`;
}

/** Gives one row with the JSON array `worlds`, which pg parses much faster than typed columns. */
function selectAsJson(source: string): string {
  return `SELECT array_to_json(ARRAY(SELECT world FROM (SELECT ${WORLD_COLUMNS} FROM ${source}) AS world)) AS worlds`;
}

function buildPageCondition(query: WorldQuery, values: unknown[]): string {
  const { order, creatorId, includesUnlisted, cursor } = query;
  const conditions = [includesUnlisted ? "visibility <> 'challenge'" : "visibility = 'listed'"];
  if (order === 'staff') {
    conditions.push('staff_pick_number IS NOT NULL');
  }
  if (creatorId) {
    conditions.push(`worlds.creator_id = ${addParameter(values, creatorId)}`);
  }
  if (cursor) {
    const sortColumns = SORT_COLUMNS_BY_ORDER[order];
    const sortKey = [cursor.sortValue, cursor.sequenceNumber].slice(-sortColumns.length);
    const parameters = sortKey.map((value) => `(SELECT ${addParameter(values, value)}::bigint)`);
    conditions.push(`(${sortColumns.join(', ')}) < (${parameters.join(', ')})`);
  }
  return conditions.join(' AND ');
}

function buildTermConditions({ searchTerms = [] }: WorldQuery, values: unknown[]): string[] {
  return searchTerms.map(
    (term) => `search_text LIKE ${addParameter(values, `%${term.replace(/[\\%_]/g, '\\$&')}%`)}`,
  );
}

/** `limit` is no parameter, because PostgreSQL would then plan a prepared statement anew each time. */
function buildOrderClause(order: WorldQuery['order'], limit: number): string {
  const sortKeys = SORT_COLUMNS_BY_ORDER[order].map((column) => `${column} DESC`);
  return `ORDER BY ${sortKeys.join(', ')} LIMIT ${limit}`;
}

export function buildFindQuery(selector: WorldSelector, viewerId?: string): QueryConfig {
  const [column, value] = 'id' in selector ? ['worlds.id', selector.id] : ['code', selector.code];
  return prepareQuery(selectAsJson(`${VISIBLE_WORLDS} AND ${column} = $2`), [viewerId, value]);
}

export function buildListQuery(query: WorldQuery): QueryConfig {
  const values: unknown[] = [query.viewerId];
  const source = `${VISIBLE_WORLDS} AND ${buildPageCondition(query, values)}`;
  return prepareQuery(
    selectAsJson(`${source} ${buildOrderClause(query.order, query.limit)}`),
    values,
  );
}

/** Searches the worlds that come next in the list, which fills a page if the terms are frequent. */
export function buildWindowSearchQuery(query: WorldQuery): QueryConfig {
  const values: unknown[] = [query.viewerId];
  const window = `SELECT * FROM worlds WHERE status = 'visible' AND ${buildPageCondition(query, values)}
    ${buildOrderClause(query.order, SEARCH_WINDOW_LENGTH)}`;
  const conditions = buildTermConditions(query, values).join(' AND ');
  return {
    text: selectAsJson(
      `(${window}) AS ${VISIBLE_WORLDS} AND ${conditions} ${buildOrderClause(query.order, query.limit)}`,
    ),
    values,
  };
}

/** Searches all worlds through the indexes, which is fast if the terms are rare. */
export function buildIndexSearchQuery(query: WorldQuery): QueryConfig {
  const values: unknown[] = [query.viewerId];
  const conditions = [buildPageCondition(query, values), ...buildTermConditions(query, values)];
  const termsWithoutTrigram = (query.searchTerms ?? []).filter(
    (term) => /[^a-z0-9 ]/.test(term) && !/[\p{L}\p{Nd}]{3}/u.test(term),
  );
  if (termsWithoutTrigram.length > 0) {
    const parameter = addParameter(values, termsWithoutTrigram.join(' '));
    conditions.push(`list_short_grams(search_text) @> list_short_grams(${parameter})`);
  }
  return {
    text: selectAsJson(
      `${VISIBLE_WORLDS} AND ${conditions.join(' AND ')} ${buildOrderClause(query.order, query.limit)}`,
    ),
    values,
  };
}
