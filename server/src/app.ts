import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { HealthRepository } from './health/repository.js';
import { createHealthRouter } from './health/routes.js';
import { handleError, rejectUnknownRoute } from './http/errorHandlers.js';
import { createRequestLogger } from './http/requestLogger.js';

export interface AppDependencies {
  logger: Logger;
  corsOrigins: string[];
  healthRepository: HealthRepository;
}

export function createApp({ logger, corsOrigins, healthRepository }: AppDependencies): Express {
  const app = express();

  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(cors({ origin: corsOrigins }));

  app.use(createHealthRouter(healthRepository));

  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
