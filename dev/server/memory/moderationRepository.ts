import type { Creator } from '../../../server/src/creators/repository.js';
import {
  AUTO_HIDE_REPORT_COUNT,
  type ModerationRepository,
} from '../../../server/src/moderation/repository.js';
import type { ReportReason } from '../../../server/src/moderation/schemas.js';
import type { MemoryTables, Synchronous, WorldRow } from './tables.js';

function listOpenReports(world: WorldRow): { reporterId: string; reason: ReportReason }[] {
  return [...world.reportsByReporterId]
    .filter(([, { isReviewed }]) => !isReviewed)
    .map(([reporterId, { reason }]) => ({ reporterId, reason }));
}

export function createModerationRepository(
  tables: MemoryTables,
): Synchronous<ModerationRepository> {
  const { creators, worlds } = tables;

  function updateCreator(creatorId: string, changes: Partial<Creator>): boolean {
    const row = creators.get(creatorId);
    if (row) {
      row.creator = { ...row.creator, ...changes };
    }
    return row !== undefined;
  }

  return {
    reportWorld({ targetId, reporterId, reason }) {
      tables.getActingCreator(reporterId);
      const world = worlds.get(targetId);
      if (!world || world.reportsByReporterId.has(reporterId)) {
        return;
      }
      world.reportsByReporterId.set(reporterId, { reason, isReviewed: false });
      const reports = listOpenReports(world).filter((open) => !tables.isBanned(open.reporterId));
      if (world.status === 'visible' && reports.length >= AUTO_HIDE_REPORT_COUNT) {
        world.status = 'pending_review';
      }
    },

    reportCreator({ targetId, reporterId, reason }) {
      tables.getActingCreator(reporterId);
      const reasons = creators.get(targetId)?.reasonsByReporterId;
      reasons?.set(reporterId, reasons.get(reporterId) ?? reason);
    },

    listReportedWorlds: (limit) =>
      [...worlds.values()]
        .filter((world) => world.status === 'pending_review' || listOpenReports(world).length > 0)
        .map((world) => ({
          id: world.id,
          code: world.code,
          title: world.title,
          creatorId: world.creatorId,
          isHidden: world.status !== 'visible',
          reasons: listOpenReports(world)
            .map(({ reason }) => reason)
            .sort(),
        }))
        .sort(
          (first, second) =>
            Number(second.isHidden) - Number(first.isHidden) ||
            second.reasons.length - first.reasons.length,
        )
        .slice(0, limit),

    listReportedCreators: (limit) =>
      [...creators.values()]
        .map(({ creator: { id, displayName }, reasonsByReporterId }) => ({
          id,
          displayName,
          reasons: [...reasonsByReporterId.values()].sort(),
        }))
        .filter(({ reasons }) => reasons.length > 0)
        .sort((first, second) => second.reasons.length - first.reasons.length)
        .slice(0, limit),

    findWorldIdByCode: (code) => tables.findWorldByCode(code)?.id,

    reviewWorld(worldId, status) {
      const world = worlds.get(worldId);
      if (!world) {
        return false;
      }
      world.status = status;
      for (const report of world.reportsByReporterId.values()) {
        report.isReviewed = true;
      }
      return true;
    },

    reviewCreator(creatorId, isBanned) {
      creators.get(creatorId)?.reasonsByReporterId.clear();
      return updateCreator(creatorId, { isBanned });
    },

    setStaffPick(worldId, isStaffPick) {
      const world = worlds.get(worldId);
      if (world?.visibility !== 'listed') {
        return false;
      }
      world.staffPickNumber = isStaffPick
        ? (world.staffPickNumber ?? tables.takeSequenceNumber())
        : undefined;
      return true;
    },

    setModerator: (creatorId, isModerator) => updateCreator(creatorId, { isModerator }),
  };
}
