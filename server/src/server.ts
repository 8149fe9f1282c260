import { once } from 'node:events';
import type { Logger } from 'pino';
import { createApp } from './app.js';
import type { Config } from './config.js';
import { formatDatabaseAddress } from './database/address.js';
import { runPeriodicCleanup } from './files/cleanup.js';
import { createHttpServer } from './http/httpServer.js';
import { openDependencies } from './openDependencies.js';
import { registerGracefulShutdown } from './shutdown.js';

/** Resolves once the server is listening. The database does not have to be reachable. */
export async function startServer(config: Config, logger: Logger): Promise<void> {
  const dependencies = await openDependencies(config, logger);
  const server = createHttpServer(createApp(dependencies));
  registerGracefulShutdown(server, {
    logger,
    timeoutMs: config.shutdownTimeoutMs,
    releaseResources: dependencies.close,
  });
  await once(server.listen(config.port, config.host), 'listening');
  void runPeriodicCleanup(dependencies);

  logger.info(
    { address: server.address(), databaseAddress: formatDatabaseAddress(config.databaseUrl) },
    'Server listening',
  );
}
