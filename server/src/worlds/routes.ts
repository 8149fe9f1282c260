import { getVisibleCreator } from '../creators/visibleCreator.js';
import type { AppDependencies } from '../dependencies.js';
import { ApiError } from '../http/ApiError.js';
import type { ApiRouter } from '../http/apiRouter.js';
import { checkUpload } from '../uploads/checkUpload.js';
import { formatCursor, getCursor } from './cursor.js';
import { describeWorld } from './describeWorld.js';
import { publishWorldOperation } from './publishSchemas.js';
import type { WorldQuery } from './repository.js';
import {
  getWorldOperation,
  likeWorldOperation,
  listCreatorWorldsOperation,
  listMyWorldsOperation,
  listWorldsOperation,
  unlikeWorldOperation,
  unpublishWorldOperation,
} from './schemas.js';
import { parseSearchTerms } from './search.js';
import { storeWorld } from './storeWorld.js';
import { getVisibleWorld, rejectUnknownWorld } from './visibleWorld.js';
import { deleteWorldFiles } from './worldFiles.js';
import type { CommunityWorld, WorldPage } from './worldSchema.js';

export function addWorldRoutes(router: ApiRouter, dependencies: AppDependencies): void {
  const { config, creatorRepository, worldRepository, getCurrentTime } = dependencies;

  async function getWorld(worldId: string, viewerId?: string): Promise<CommunityWorld> {
    const world = await getVisibleWorld(worldRepository, worldId, viewerId);
    return describeWorld(world, config.publicUrl, viewerId);
  }

  async function getPage(query: WorldQuery): Promise<WorldPage> {
    // The extra row shows whether another page follows.
    const rows = await worldRepository.listWorlds({ ...query, limit: query.limit + 1 });
    const pageRows = rows.slice(0, query.limit);
    const lastRow = pageRows.at(-1);
    return {
      worlds: pageRows.map((world) => describeWorld(world, config.publicUrl, query.viewerId)),
      nextCursor:
        lastRow && rows.length > query.limit ? formatCursor(getCursor(lastRow, query.order)) : null,
    };
  }

  router.addRoute(listWorldsOperation, ({ caller, query: { tab, search = '', ...page } }) =>
    getPage({ ...page, order: tab, searchTerms: parseSearchTerms(search), viewerId: caller?.id }),
  );

  router.addRoute(listMyWorldsOperation, ({ caller: { id }, query }) =>
    getPage({ ...query, order: 'new', creatorId: id, viewerId: id, includesUnlisted: true }),
  );

  router.addRoute(listCreatorWorldsOperation, async ({ caller, params, query }) => {
    const page = await getPage({
      ...query,
      order: 'new',
      creatorId: params.id,
      viewerId: caller?.id,
    });
    // A visible world implies a visible creator.
    if (page.worlds.length === 0) {
      await getVisibleCreator(creatorRepository, params.id, caller?.id);
    }
    return page;
  });

  router.addRoute(getWorldOperation, ({ caller, params }) => getWorld(params.id, caller?.id));

  router.addRoute(publishWorldOperation, async ({ caller, headers, body }) => {
    const idempotencyKey = headers['idempotency-key'];
    const findWorldId = (): Promise<string | undefined> =>
      worldRepository.findIdByIdempotencyKey(caller.id, idempotencyKey);

    if (!(await findWorldId())) {
      const { visibility, title = 'Shared world', tags = [], acceptsRules } = body;
      const rulesAcceptedAt = acceptsRules === 'true' ? getCurrentTime() : null;
      await storeWorld(
        dependencies,
        await checkUpload(body),
        { creatorId: caller.id, idempotencyKey, visibility, title, tags, rulesAcceptedAt },
        (world) => worldRepository.insertWorld(world),
      );
    }
    // The key now names this request's world, or that of an earlier or a simultaneous request.
    return getWorld((await findWorldId()) ?? rejectUnknownWorld(), caller.id);
  });

  router.addRoute(unpublishWorldOperation, async ({ caller, params }) => {
    const world = await getVisibleWorld(worldRepository, params.id, caller.id);
    if (world.creatorId !== caller.id) {
      throw new ApiError('forbidden', 'You can only remove your own worlds.');
    }
    await worldRepository.deleteWorld(world.id);
    await deleteWorldFiles(dependencies, [world.id]);
  });

  for (const operation of [likeWorldOperation, unlikeWorldOperation]) {
    const isLiked = operation === likeWorldOperation;
    router.addRoute(operation, async ({ caller, params }) => {
      const world = await getVisibleWorld(worldRepository, params.id, caller.id);
      const likes = await worldRepository.setLike(world.id, caller.id, isLiked);
      return { likes: likes ?? rejectUnknownWorld(), isLiked };
    });
  }
}
