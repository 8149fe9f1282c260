import { ApiError } from '../http/ApiError.js';
import type { Creator, CreatorRepository } from './repository.js';

export function rejectUnknownCreator(): never {
  throw new ApiError('not_found', 'This creator is no longer available.');
}

/** Throws `not_found` if the creator is unknown, banned, or blocked by `viewerId`. */
export async function getVisibleCreator(
  creatorRepository: CreatorRepository,
  creatorId: string,
  viewerId?: string,
): Promise<Creator> {
  const creator = await creatorRepository.findCreator(creatorId);
  const isBlocked = viewerId && (await creatorRepository.hasBlocked(viewerId, creatorId));
  return creator && !creator.isBanned && !isBlocked ? creator : rejectUnknownCreator();
}
