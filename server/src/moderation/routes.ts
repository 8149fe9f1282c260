import { getVisibleCreator } from '../creators/visibleCreator.js';
import type { AppDependencies } from '../dependencies.js';
import { ApiError } from '../http/ApiError.js';
import type { ApiRouter } from '../http/apiRouter.js';
import { getVisibleWorld, rejectUnknownWorld } from '../worlds/visibleWorld.js';
import { hideWorldOperation, reportCreatorOperation, reportWorldOperation } from './schemas.js';

/** The look-ups here have no viewer, so that a user can block first and report afterwards. */
export function addModerationRoutes(router: ApiRouter, dependencies: AppDependencies): void {
  const { creatorRepository, worldRepository, moderationRepository, getCurrentTime } = dependencies;

  router.addRoute(reportWorldOperation, async ({ caller, params, body }) => {
    const world = await getVisibleWorld(worldRepository, params.id);
    if (world.creatorId === caller.id) {
      throw new ApiError('forbidden', 'You cannot report your own world.');
    }
    await moderationRepository.reportWorld({
      targetId: world.id,
      reporterId: caller.id,
      reason: body.reason,
      createdAt: getCurrentTime(),
    });
  });

  router.addRoute(reportCreatorOperation, async ({ caller, params, body }) => {
    const creator = await getVisibleCreator(creatorRepository, params.id);
    if (creator.id === caller.id) {
      throw new ApiError('forbidden', 'You cannot report yourself.');
    }
    await moderationRepository.reportCreator({
      targetId: creator.id,
      reporterId: caller.id,
      reason: body.reason,
      createdAt: getCurrentTime(),
    });
  });

  router.addRoute(hideWorldOperation, async ({ params }) => {
    if (!(await moderationRepository.reviewWorld(params.id, 'hidden'))) {
      rejectUnknownWorld();
    }
  });
}
