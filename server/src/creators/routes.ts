import type { AppDependencies } from '../dependencies.js';
import { ApiError } from '../http/ApiError.js';
import type { ApiRouter } from '../http/apiRouter.js';
import { deleteWorldFiles } from '../worlds/worldFiles.js';
import { describeAccount } from './account.js';
import { formatCreatorName } from './creatorName.js';
import { MAXIMUM_BLOCK_COUNT } from './repository.js';
import {
  blockCreatorOperation,
  deleteMeOperation,
  getCreatorOperation,
  getMeOperation,
  listBlocksOperation,
  unblockCreatorOperation,
  updateMeOperation,
} from './schemas.js';
import { getVisibleCreator, rejectUnknownCreator } from './visibleCreator.js';

export function addCreatorRoutes(router: ApiRouter, dependencies: AppDependencies): void {
  const { creatorRepository, worldRepository } = dependencies;

  router.addRoute(getMeOperation, ({ caller }) => describeAccount(dependencies, caller));

  router.addRoute(updateMeOperation, async ({ caller, body: { displayName } }) => {
    await creatorRepository.setDisplayName(caller.id, displayName);
    return describeAccount(dependencies, { ...caller, displayName });
  });

  router.addRoute(deleteMeOperation, async ({ caller }) => {
    await deleteWorldFiles(dependencies, await creatorRepository.deleteCreator(caller.id));
  });

  router.addRoute(getCreatorOperation, async ({ caller, params }) => {
    const creator = await getVisibleCreator(creatorRepository, params.id, caller?.id);
    return {
      id: creator.id,
      creatorName: formatCreatorName(creator.id, creator.displayName),
      ...(await worldRepository.getCreatorTotals(creator.id)),
      isMine: creator.id === caller?.id,
      createdAt: creator.createdAt.toISOString(),
    };
  });

  router.addRoute(listBlocksOperation, async ({ caller }) => {
    const creators = await creatorRepository.listBlockedCreators(caller.id);
    return {
      creators: creators.map(({ id, displayName }) => ({
        id,
        creatorName: formatCreatorName(id, displayName),
      })),
    };
  });

  router.addRoute(blockCreatorOperation, async ({ caller, body: { creatorId } }) => {
    if (creatorId === caller.id) {
      throw new ApiError('forbidden', 'You cannot block yourself.');
    }
    const outcome = await creatorRepository.blockCreator(caller.id, creatorId);
    if (outcome === 'unknownCreator') {
      rejectUnknownCreator();
    }
    if (outcome === 'limitReached') {
      const limit = MAXIMUM_BLOCK_COUNT.toLocaleString('en');
      throw new ApiError('forbidden', `You can block ${limit} creators. Unblock one first.`);
    }
  });

  router.addRoute(unblockCreatorOperation, ({ caller, params }) =>
    creatorRepository.unblockCreator(caller.id, params.id),
  );
}
