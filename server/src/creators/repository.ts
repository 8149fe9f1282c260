export const MAXIMUM_BLOCK_COUNT = 1000;

export interface Creator {
  id: string;
  displayName: string | null;
  isModerator: boolean;
  isBanned: boolean;
  createdAt: Date;
}

export type BlockOutcome = 'blocked' | 'unknownCreator' | 'limitReached';

export interface CreatorRepository {
  /** Returns the creator of `deviceIdHash`, and creates it with a random id if there is none. */
  registerDevice(deviceIdHash: string, currentTime: Date): Promise<Creator>;
  findCreator(creatorId: string): Promise<Creator | undefined>;
  setDisplayName(creatorId: string, displayName: string | null): Promise<void>;
  /** Deletes every row of the creator, corrects like counts, and returns the deleted world ids. */
  deleteCreator(creatorId: string): Promise<string[]>;
  /** Latest block first. */
  listBlockedCreators(creatorId: string): Promise<Creator[]>;
  hasBlocked(creatorId: string, blockedId: string): Promise<boolean>;
  blockCreator(creatorId: string, blockedId: string): Promise<BlockOutcome>;
  unblockCreator(creatorId: string, blockedId: string): Promise<void>;
}
