import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { addAuthRoutes } from './auth/routes.js';
import { addChallengeRoutes } from './challenge/routes.js';
import { addCreatorRoutes } from './creators/routes.js';
import type { AppDependencies } from './dependencies.js';
import { addHealthRoutes } from './health/routes.js';
import { createApiRouter } from './http/apiRouter.js';
import { handleError, rejectUnknownRoute } from './http/errorHandlers.js';
import { createRequestLogger } from './http/requestLogger.js';
import { addModerationRoutes } from './moderation/routes.js';
import { addWorldFileRoutes } from './worlds/fileRoutes.js';
import { addWorldRoutes } from './worlds/routes.js';
import { addShareRoutes, handleSharePageError } from './worlds/shareRoutes.js';

export function createApp(dependencies: AppDependencies): Express {
  const { config, logger } = dependencies;
  const router = createApiRouter(dependencies);
  addHealthRoutes(router, dependencies);
  addAuthRoutes(router, dependencies);
  addCreatorRoutes(router, dependencies);
  addWorldRoutes(router, dependencies);
  addWorldFileRoutes(router, dependencies);
  addShareRoutes(router, dependencies);
  addModerationRoutes(router, dependencies);
  addChallengeRoutes(router, dependencies);

  const app = express().set('trust proxy', config.trustedProxies).disable('etag');
  app.use(createRequestLogger(logger));
  // The share page loads its thumbnail from publicUrl only, with that URL's own protocol.
  const directives = { imgSrc: [config.publicUrl], upgradeInsecureRequests: null };
  app.use(helmet({ contentSecurityPolicy: { directives } }));
  app.use(cors({ origin: config.corsOrigins }));
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.use(router.middleware);
  app.use(rejectUnknownRoute);
  app.use('/w', handleSharePageError);
  app.use(handleError);
  return app;
}
