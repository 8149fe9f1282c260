import type { CommunityWorld } from '../../api/apiTypes';

/** Rounds down, so that a count never looks larger than it is: 1299 gives 1.2k. */
export function formatLikes(likes: number): string {
  if (likes < 1000) {
    return String(likes);
  }
  return likes < 10_000 ? `${Math.floor(likes / 100) / 10}k` : `${Math.floor(likes / 1000)}k`;
}

export function getWorldBadge({ staffPick, visibility }: CommunityWorld): string | undefined {
  if (visibility === 'listed') {
    return staffPick ? 'Staff pick' : undefined;
  }
  return visibility === 'unlisted' ? 'Unlisted' : 'Challenge entry';
}

export const CODE_NOT_FOUND = {
  title: 'Code not found',
  message: 'Check the six letters. The world may also have been removed.',
};

export const WORLD_NOT_FOUND = {
  title: 'World not available',
  message: 'It was removed or hidden, or you blocked its creator.',
};
