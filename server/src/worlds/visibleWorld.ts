import { ApiError } from '../http/ApiError.js';
import type { World, WorldRepository } from './repository.js';

export function rejectUnknownWorld(): never {
  throw new ApiError('not_found', 'This world is no longer available.');
}

/** Throws the same error for a world that is unknown, hidden or by a blocked or banned creator. */
export async function getVisibleWorld(
  worldRepository: WorldRepository,
  worldId: string,
  viewerId?: string,
): Promise<World> {
  return (await worldRepository.findWorld({ id: worldId }, viewerId)) ?? rejectUnknownWorld();
}
