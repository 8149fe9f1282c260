import { pipeline } from 'node:stream';
import type { Response } from 'express';
import type { AppDependencies } from '../dependencies.js';
import type { ApiRouter } from '../http/apiRouter.js';
import { getWorldFileOperation, getWorldThumbnailOperation } from './schemas.js';
import { getVisibleWorld, rejectUnknownWorld } from './visibleWorld.js';
import { getWorldFileKey, type WorldFileType } from './worldFiles.js';

export function addWorldFileRoutes(router: ApiRouter, dependencies: AppDependencies): void {
  const { fileStore, worldRepository } = dependencies;

  async function sendFile(id: string, fileType: WorldFileType, response: Response): Promise<void> {
    const world = await getVisibleWorld(worldRepository, id);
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
