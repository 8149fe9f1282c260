import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { seedCommunity } from '../../../../dev/server/seed/seedCommunity';
import {
  createDatabaseIfMissing,
  dropDatabase,
  runMigrations,
} from '../../../../server/scripts/databaseAdministration.js';
import { createApp } from '../../../../server/src/app.js';
import { createLogger } from '../../../../server/src/logger.js';
import { openDependencies } from '../../../../server/src/openDependencies.js';
import { registerGracefulShutdown } from '../../../../server/src/shutdown.js';
import { loadTestConfig } from './testConfig';

const config = loadTestConfig();
const logger = createLogger('error', process.stderr);

async function deleteData(): Promise<void> {
  await dropDatabase(config.databaseUrl);
  await rm(config.fileStore.directory, { recursive: true, force: true });
}

// Holding the port first proves that no other run is using the data that is deleted next.
const server = createServer((_request, response) => response.writeHead(503).end());
await once(server.listen(config.port, config.host), 'listening');
await deleteData();
await createDatabaseIfMissing(config.databaseUrl);
await runMigrations(config.databaseUrl, 'up', logger);

const dependencies = {
  ...(await openDependencies(config, logger)),
  // A fixed clock also fixes the day's rules.
  getCurrentTime: () => new Date(process.env.E2E_SERVER_TIME ?? Date.now()),
};
if (process.env.E2E_SERVER_SEED === '1') {
  await seedCommunity(dependencies);
}

server.removeAllListeners('request').on('request', createApp(dependencies));
registerGracefulShutdown(server, {
  logger,
  timeoutMs: config.shutdownTimeoutMs,
  releaseResources: async () => {
    await dependencies.close();
    await deleteData();
  },
});
console.log(`Test server listening at ${config.publicUrl}`);
