import type { AppDependencies } from '../dependencies.js';
import { ApiError } from '../http/ApiError.js';
import type { ApiRouter } from '../http/apiRouter.js';
import { createErrorHandler } from '../http/errorHandlers.js';
import { describeWorld } from './describeWorld.js';
import { getSharePageOperation, getWorldByCodeOperation } from './schemas.js';
import { parseShareCode } from './shareCode.js';
import { renderErrorPage, renderWorldPage } from './sharePage.js';
import type { CommunityWorld } from './worldSchema.js';

export function addShareRoutes(router: ApiRouter, dependencies: AppDependencies): void {
  const { config, worldRepository } = dependencies;

  async function getWorldByCode(text: string, viewerId?: string): Promise<CommunityWorld> {
    const code = parseShareCode(text);
    const world = code && (await worldRepository.findWorld({ code }, viewerId));
    if (!world) {
      throw new ApiError('not_found', 'Code not found');
    }
    return describeWorld(world, config.publicUrl, viewerId);
  }

  router.addRoute(getWorldByCodeOperation, ({ caller, params }) =>
    getWorldByCode(params.code, caller?.id),
  );

  router.addRoute(getSharePageOperation, async ({ params }, response) => {
    response.send(renderWorldPage(await getWorldByCode(params.code)));
  });
}

/** A browser opens the share page, so its errors are pages too. */
export const handleSharePageError = createErrorHandler((response, error) => {
  response.send(renderErrorPage(error));
});
