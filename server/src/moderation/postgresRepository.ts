import type { Pool, PoolClient } from 'pg';
import { runCreatorTransaction, runTransaction } from '../database/transaction.js';
import {
  AUTO_HIDE_REPORT_COUNT,
  type ModerationRepository,
  type Report,
  type ReportedCreator,
  type ReportedWorld,
} from './repository.js';

async function insertWorldReport(client: PoolClient, report: Report): Promise<void> {
  const { targetId, reporterId, reason, createdAt } = report;
  // The row lock puts simultaneous reports in sequence, so each count includes the earlier ones.
  const { rowCount } = await client.query(
    `WITH world AS (SELECT id FROM worlds WHERE id = $1 FOR NO KEY UPDATE)
     INSERT INTO world_reports (world_id, reporter_id, reason, created_at)
     SELECT id, $2, $3, $4 FROM world ON CONFLICT DO NOTHING`,
    [targetId, reporterId, reason, createdAt],
  );
  if (rowCount === 1) {
    await client.query(
      `UPDATE worlds SET status = 'pending_review'
       WHERE id = $1 AND status = 'visible' AND $2 <= (
         SELECT count(*) FROM world_reports JOIN creators ON creators.id = reporter_id
         WHERE world_id = $1 AND NOT is_reviewed AND NOT is_banned
       )`,
      [targetId, AUTO_HIDE_REPORT_COUNT],
    );
  }
}

export function createPostgresModerationRepository(pool: Pool): ModerationRepository {
  return {
    reportWorld(report): Promise<void> {
      return runCreatorTransaction(pool, report.reporterId, (client) =>
        insertWorldReport(client, report),
      );
    },

    async reportCreator({ targetId, reporterId, reason, createdAt }): Promise<void> {
      await runCreatorTransaction(pool, reporterId, (client) =>
        client.query(
          `WITH creator AS (SELECT id FROM creators WHERE id = $1 FOR KEY SHARE)
           INSERT INTO creator_reports (creator_id, reporter_id, reason, created_at)
           SELECT id, $2, $3, $4 FROM creator ON CONFLICT DO NOTHING`,
          [targetId, reporterId, reason, createdAt],
        ),
      );
    },

    async listReportedWorlds(limit): Promise<ReportedWorld[]> {
      // A hidden world stays in the queue even if its reporters have deleted their accounts.
      const { rows } = await pool.query<ReportedWorld>(
        `SELECT * FROM (
           SELECT id, code, title, creator_id AS "creatorId", status <> 'visible' AS "isHidden",
             ARRAY(SELECT reason::text FROM world_reports
                   WHERE world_id = worlds.id AND NOT is_reviewed ORDER BY 1) AS reasons
           FROM worlds WHERE id IN (
             SELECT id FROM worlds WHERE status = 'pending_review'
             UNION SELECT world_id FROM world_reports WHERE NOT is_reviewed
           )
         ) AS queue ORDER BY "isHidden" DESC, cardinality(reasons) DESC, id LIMIT $1`,
        [limit],
      );
      return rows;
    },

    async listReportedCreators(limit): Promise<ReportedCreator[]> {
      const { rows } = await pool.query<ReportedCreator>(
        `SELECT creators.id, display_name AS "displayName",
           array_agg(reason::text ORDER BY reason::text) AS reasons
         FROM creator_reports JOIN creators ON creators.id = creator_id
         GROUP BY creators.id ORDER BY count(*) DESC, creators.id LIMIT $1`,
        [limit],
      );
      return rows;
    },

    async findWorldIdByCode(code): Promise<string | undefined> {
      const { rows } = await pool.query<{ id: string }>('SELECT id FROM worlds WHERE code = $1', [
        code,
      ]);
      return rows[0]?.id;
    },

    reviewWorld(worldId, status): Promise<boolean> {
      return runTransaction(pool, async (client) => {
        const { rowCount } = await client.query('UPDATE worlds SET status = $2 WHERE id = $1', [
          worldId,
          status,
        ]);
        await client.query('UPDATE world_reports SET is_reviewed = true WHERE world_id = $1', [
          worldId,
        ]);
        return rowCount === 1;
      });
    },

    async reviewCreator(creatorId, isBanned): Promise<boolean> {
      const { rowCount } = await pool.query(
        `WITH reviewed AS (DELETE FROM creator_reports WHERE creator_id = $1)
         UPDATE creators SET is_banned = $2 WHERE id = $1`,
        [creatorId, isBanned],
      );
      return rowCount === 1;
    },

    async setStaffPick(worldId, isStaffPick): Promise<boolean> {
      const { rowCount } = await pool.query(
        `UPDATE worlds SET staff_pick_number =
           CASE WHEN $2 THEN coalesce(staff_pick_number, nextval('staff_pick_numbers')) END
         WHERE id = $1 AND visibility = 'listed'`,
        [worldId, isStaffPick],
      );
      return rowCount === 1;
    },

    async setModerator(creatorId, isModerator): Promise<boolean> {
      const { rowCount } = await pool.query('UPDATE creators SET is_moderator = $2 WHERE id = $1', [
        creatorId,
        isModerator,
      ]);
      return rowCount === 1;
    },
  };
}
