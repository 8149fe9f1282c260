import type { ReportReason } from './schemas.js';

/** The number of unreviewed reports, from creators who are not banned, that hides a world. */
export const AUTO_HIDE_REPORT_COUNT = 3;

export interface Report {
  /** The id of the reported world or creator. */
  targetId: string;
  reporterId: string;
  reason: ReportReason;
  createdAt: Date;
}

export interface ReportedWorld {
  id: string;
  code: string;
  title: string;
  creatorId: string;
  isHidden: boolean;
  reasons: ReportReason[];
}

export interface ReportedCreator {
  id: string;
  displayName: string | null;
  reasons: ReportReason[];
}

/** A method that returns a boolean gives false if its world or creator does not exist. */
export interface ModerationRepository {
  /** Ignores a reporter's further reports of the world, also after a review. */
  reportWorld(report: Report): Promise<void>;
  /** Ignores a reporter's further reports of the creator until a review. */
  reportCreator(report: Report): Promise<void>;
  /** Worlds that are hidden pending review, then other reported worlds; most reports first. */
  listReportedWorlds(limit: number): Promise<ReportedWorld[]>;
  /** Most reports first. */
  listReportedCreators(limit: number): Promise<ReportedCreator[]>;
  /** Also finds a hidden world. */
  findWorldIdByCode(code: string): Promise<string | undefined>;
  /** Hides or restores the world, and marks its reports as reviewed. */
  reviewWorld(worldId: string, status: 'hidden' | 'visible'): Promise<boolean>;
  /** Bans the creator or lifts the ban, and deletes the reports about the creator. */
  reviewCreator(creatorId: string, isBanned: boolean): Promise<boolean>;
  /** Gives false for a world that is not listed. */
  setStaffPick(worldId: string, isStaffPick: boolean): Promise<boolean>;
  setModerator(creatorId: string, isModerator: boolean): Promise<boolean>;
}
