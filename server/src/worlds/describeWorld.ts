import { formatCreatorName } from '../creators/creatorName.js';
import type { World } from './repository.js';
import type { CommunityWorld } from './worldSchema.js';

export function formatThumbnailUrl(publicUrl: string, worldId: string): string {
  return `${publicUrl}/worlds/${worldId}/thumbnail`;
}

export function describeWorld(
  world: World,
  publicUrl: string,
  viewerId: string | undefined,
): CommunityWorld {
  return {
    id: world.id,
    code: world.code,
    title: world.title,
    tags: world.tags,
    creatorId: world.creatorId,
    likes: world.likes,
    isLiked: world.isLiked,
    visibility: world.visibility,
    width: world.width,
    height: world.height,
    kingdomCount: world.kingdomCount,
    modNames: world.modNames,
    fileByteLength: world.fileByteLength,
    staffPick: world.staffPickNumber !== null,
    creatorName: formatCreatorName(world.creatorId, world.creatorDisplayName),
    isMine: world.creatorId === viewerId,
    hidden: false,
    shareUrl: `${publicUrl}/w/${world.code}`,
    fileUrl: `${publicUrl}/worlds/${world.id}/file`,
    thumbUrl: formatThumbnailUrl(publicUrl, world.id),
    createdAt: new Date(world.createdAtMs).toISOString(),
  };
}
