import type { Visibility } from './worldSchema.js';

export interface NewWorld {
  id: string;
  code: string;
  creatorId: string;
  idempotencyKey: string | null;
  visibility: Visibility;
  title: string;
  tags: string[];
  searchText: string;
  width: number;
  height: number;
  kingdomCount: number;
  modNames: string[];
  fileByteLength: number;
  rulesAcceptedAt: Date | null;
  createdAt: Date;
}

/** A world as one viewer sees it. */
export interface World extends Omit<
  NewWorld,
  'idempotencyKey' | 'searchText' | 'rulesAcceptedAt' | 'createdAt'
> {
  createdAtMs: number;
  creatorDisplayName: string | null;
  likes: number;
  isLiked: boolean;
  /** The order in which staff picked the worlds; null for the others. */
  staffPickNumber: number | null;
  /** The order of publication. */
  sequenceNumber: number;
}

export type WorldSelector = { id: string } | { code: string };

/** The sort key of a world in a list. Lists are in descending order of both fields. */
export interface Cursor {
  sortValue: number;
  sequenceNumber: number;
}

export interface WorldQuery {
  /** `staff` also leaves out the worlds that staff have not picked. */
  order: 'staff' | 'new' | 'top';
  viewerId?: string;
  creatorId?: string;
  includesUnlisted?: boolean;
  /** Each must be a substring of the world's `searchText`. */
  searchTerms?: string[];
  cursor?: Cursor;
  limit: number;
}

export interface CreatorTotals {
  worldCount: number;
  likes: number;
}

/** `redundant`: an earlier request has already stored the world that counts. */
export type InsertOutcome = 'inserted' | 'codeTaken' | 'redundant';

/**
 * `findWorld` and `listWorlds` leave out hidden worlds, the worlds of banned creators, and those of
 * creators that the viewer has blocked.
 */
export interface WorldRepository {
  /** Gives `redundant` if the creator has used `world.idempotencyKey` before. */
  insertWorld(world: NewWorld): Promise<InsertOutcome>;
  findIdByIdempotencyKey(creatorId: string, idempotencyKey: string): Promise<string | undefined>;
  findWorld(selector: WorldSelector, viewerId?: string): Promise<World | undefined>;
  listWorlds(query: WorldQuery): Promise<World[]>;
  /** Counts the creator's listed worlds that are not hidden, and their likes. */
  getCreatorTotals(creatorId: string): Promise<CreatorTotals>;
  deleteWorld(worldId: string): Promise<void>;
  /** Returns the new like count, or undefined if the world does not exist. */
  setLike(worldId: string, creatorId: string, isLiked: boolean): Promise<number | undefined>;
}
