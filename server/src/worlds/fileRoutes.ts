import { pipeline } from 'node:stream';
import type { Response } from 'express';
import { getUtcDate } from '../challenge/dates.js';
import type { AppDependencies } from '../dependencies.js';
import { ApiError } from '../http/ApiError.js';
import type { ApiRouter } from '../http/apiRouter.js';
import { getWorldFileOperation, getWorldThumbnailOperation } from './schemas.js';
import { getVisibleWorld, rejectUnknownWorld } from './visibleWorld.js';
import { getWorldFileKey, type WorldFileType } from './worldFiles.js';

export function addWorldFileRoutes(router: ApiRouter, dependencies: AppDependencies): void {
  const { fileStore, worldRepository, getCurrentTime } = dependencies;

  async function sendFile(id: string, fileType: WorldFileType, response: Response): Promise<void> {
    const world = await getVisibleWorld(worldRepository, id);
    // A copy of the leading entry could otherwise be submitted as one's own.
    const isFromToday = getUtcDate(new Date(world.createdAtMs)) === getUtcDate(getCurrentTime());
    if (fileType === 'zip' && world.visibility === 'challenge' && isFromToday) {
      throw new ApiError(
        'forbidden',
        'Entries can be opened once today’s challenge ends, at 00:00 UTC.',
      );
    }
    // A file never changes, but a cache must revalidate it, because its world can become hidden.
    response.set({ ETag: `"${world.id}"`, 'Cross-Origin-Resource-Policy': 'cross-origin' });
    if (response.req.fresh) {
      response.set('Cache-Control', 'no-cache').status(304).end();
      return;
    }

    const file = await fileStore.openFile(getWorldFileKey(world.id, fileType));
    if (!file) {
      rejectUnknownWorld();
    }
    response.set('Cache-Control', 'no-cache');
    if (fileType === 'zip') {
      response.attachment(`terraquill-${world.code}.zip`);
    }
    response.type(fileType).set('Content-Length', String(file.byteLength));
    pipeline(file.content, response, (error) => {
      // A client that leaves early is not a fault.
      if (error && error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
        response.log.error({ err: error }, 'Could not read a world file');
      }
    });
  }

  router.addRoute(getWorldFileOperation, ({ params }, response) =>
    sendFile(params.id, 'zip', response),
  );
  router.addRoute(getWorldThumbnailOperation, ({ params }, response) =>
    sendFile(params.id, 'png', response),
  );
}
