import type { Express } from 'express';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { createApp } from '../../src/app.js';
import { createHttpServer } from '../../src/http/httpServer.js';
import { createLogger } from '../../src/logger.js';
import { openDependencies } from '../../src/openDependencies.js';
import { createTestConfig } from './config.js';
import { reserveDatabaseUrl } from './database.js';
import { listenOnLoopback } from './listen.js';

export function createMemoryLogger() {
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  return { logger, getLog: () => logLines.join('') };
}

export async function createHttpClient(app: Express) {
  const port = await listenOnLoopback(createHttpServer(app));
  return supertest(`http://127.0.0.1:${port}`);
}

/** Serves the app until the current test ends. By default its database does not exist. */
export async function startApp({
  databaseUrl = reserveDatabaseUrl(),
  corsOrigins = [],
}: { databaseUrl?: string; corsOrigins?: string[] } = {}) {
  const { logger, getLog } = createMemoryLogger();
  const dependencies = await openDependencies(
    createTestConfig({ databaseUrl, corsOrigins }),
    logger,
  );
  onTestFinished(dependencies.close);
  const client = await createHttpClient(createApp(dependencies));
  return { client, getLog };
}
