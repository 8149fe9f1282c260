import type { CommunityWorld } from '../../api/apiTypes';
import { useLikesStore } from '../../hooks/useAppContext';

interface LikeState extends Pick<CommunityWorld, 'likes' | 'isLiked'> {
  /** Whether a change is queued because the server was not reached. */
  isWaitingForServer: boolean;
}

/** Returns the server's figures with the user's queued like applied. */
export function useLikeState(world: CommunityWorld): LikeState {
  const queuedLike = useLikesStore(({ queue }) => queue.find((like) => like.worldId === world.id));
  const isWaitingForServer = useLikesStore((state) => state.isWaitingForServer);
  const { isLiked } = queuedLike ?? world;
  return {
    isLiked,
    likes: world.likes + Number(isLiked) - Number(world.isLiked),
    isWaitingForServer: isWaitingForServer && queuedLike !== undefined,
  };
}
