import { AccountDeletedError } from '../../../server/src/auth/AccountDeletedError.js';
import type { Creator } from '../../../server/src/creators/repository.js';
import type { ReportReason } from '../../../server/src/moderation/schemas.js';
import type { NewWorld } from '../../../server/src/worlds/repository.js';

export interface CreatorRow {
  creator: Creator;
  deviceIdHash: string;
  /** In the order of blocking. */
  blockedIds: Set<string>;
  reasonsByReporterId: Map<string, ReportReason>;
  entriesByDate: Map<string, { score: number; worldId: string; sequenceNumber: number }>;
}

export interface WorldRow extends NewWorld {
  sequenceNumber: number;
  status: 'visible' | 'pending_review' | 'hidden';
  staffPickNumber?: number;
  likerIds: Set<string>;
  reportsByReporterId: Map<string, { reason: ReportReason; isReviewed: boolean }>;
}

/** The state that the in-memory repositories share. */
export class MemoryTables {
  readonly creators = new Map<string, CreatorRow>();
  readonly worlds = new Map<string, WorldRow>();
  /** The end of each reservation by world id, or null for files that are due for deletion. */
  readonly unreferencedFiles = new Map<string, Date | null>();
  private lastSequenceNumber = 0;

  takeSequenceNumber(): number {
    return ++this.lastSequenceNumber;
  }

  /** Returns the row of the creator who makes a change. */
  getActingCreator(creatorId: string): CreatorRow {
    const row = this.creators.get(creatorId);
    if (!row) {
      throw new AccountDeletedError();
    }
    return row;
  }

  hasBlocked(viewerId: string | undefined, creatorId: string): boolean {
    return this.creators.get(viewerId ?? '')?.blockedIds.has(creatorId) ?? false;
  }

  isBanned(creatorId: string): boolean {
    return this.creators.get(creatorId)?.creator.isBanned ?? false;
  }

  isVisible({ status, creatorId }: WorldRow, viewerId?: string): boolean {
    return (
      status === 'visible' && !this.isBanned(creatorId) && !this.hasBlocked(viewerId, creatorId)
    );
  }

  findWorldByCode(code: string): WorldRow | undefined {
    return [...this.worlds.values()].find((world) => world.code === code);
  }

  /** Returns false, and inserts nothing, if another world has `world.code`. */
  insertWorld(world: NewWorld): boolean {
    if (this.findWorldByCode(world.code)) {
      return false;
    }
    if (!this.unreferencedFiles.get(world.id)) {
      throw new Error(`The files of world ${world.id} are not reserved`);
    }
    this.unreferencedFiles.delete(world.id);
    this.worlds.set(world.id, {
      ...world,
      sequenceNumber: this.takeSequenceNumber(),
      status: 'visible',
      likerIds: new Set(),
      reportsByReporterId: new Map(),
    });
    return true;
  }

  deleteWorld(worldId: string): void {
    if (this.worlds.delete(worldId)) {
      this.unreferencedFiles.set(worldId, null);
    }
  }
}

/** A repository whose methods return their results directly, which makes each one atomic. */
export type Synchronous<Repository> = {
  [Name in keyof Repository]: Repository[Name] extends (...input: infer Input) => infer Result
    ? (...input: Input) => Awaited<Result>
    : never;
};
