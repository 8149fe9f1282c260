import { formatCreatorName } from '../creators/creatorName.js';
import type { World } from './repository.js';
import type { CommunityWorld } from './worldSchema.js';

export function formatThumbnailUrl(publicUrl: string, worldId: string): string {
  return `${publicUrl}/worlds/${worldId}/thumbnail`;
}

export function describeWorld(
  { creatorDisplayName, createdAt, ...world }: World,
  publicUrl: string,
  viewerId: string | undefined,
): CommunityWorld {
  return {
    ...world,
    creatorName: formatCreatorName(world.creatorId, creatorDisplayName),
    isMine: world.creatorId === viewerId,
    hidden: false,
    shareUrl: `${publicUrl}/w/${world.code}`,
    fileUrl: `${publicUrl}/worlds/${world.id}/file`,
    thumbUrl: formatThumbnailUrl(publicUrl, world.id),
    createdAt: createdAt.toISOString(),
  };
}
