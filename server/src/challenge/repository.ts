import type { InsertOutcome, NewWorld } from '../worlds/repository.js';

export interface NewEntry {
  date: string;
  score: number;
  world: NewWorld;
}

export interface SaveEntryResult {
  /** `redundant` if the creator's entry of that date has an equal or a higher score. */
  outcome: InsertOutcome;
  /** The world of the replaced entry. A hidden one is kept for review instead. */
  deletedWorldId?: string;
}

export interface RankedEntry {
  rank: number;
  score: number;
  creatorId: string;
  creatorDisplayName: string | null;
  worldId: string;
}

/**
 * Entries rank by score, then by order of submission. An entry has no rank if its world is hidden
 * or deleted, or its creator is banned.
 */
export interface ChallengeRepository {
  /** Inserts the world and makes it the creator's entry, as one atomic change. */
  saveEntry(entry: NewEntry): Promise<SaveEntryResult>;
  /** Latest first. */
  listEntryDates(creatorId: string): Promise<string[]>;
  /** Leaves out the creators that the viewer has blocked, without changing any rank. */
  listTopEntries(date: string, limit: number, viewerId?: string): Promise<RankedEntry[]>;
  findRankedEntry(date: string, creatorId: string): Promise<RankedEntry | undefined>;
}
