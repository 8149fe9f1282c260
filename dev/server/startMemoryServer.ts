import { once } from 'node:events';
import { loadDevelopmentConfig } from '../../server/scripts/developmentConfig.js';
import { createDevelopmentLogger } from '../../server/scripts/developmentLogger.js';
import { createApp } from '../../server/src/app.js';
import { runCommand } from '../../server/src/runCommand.js';
import { createMemoryFileStore } from './memory/fileStore';
import { createMemoryRepositories } from './memory/repositories';
import { UNREACHABLE_RATE_LIMITS } from './rateLimits';
import { seedCommunity } from './seed/seedCommunity';

const FIXED_TIME = '2027-01-15T17:48:00Z';

await runCommand(async () => {
  const config = { ...loadDevelopmentConfig(), hourlyRateLimits: UNREACHABLE_RATE_LIMITS };
  const logger = createDevelopmentLogger(config.logLevel);
  const dependencies = {
    config,
    logger,
    fileStore: createMemoryFileStore(),
    getCurrentTime: () => new Date(FIXED_TIME),
    ...createMemoryRepositories(),
  };
  await seedCommunity(dependencies);
  await once(createApp(dependencies).listen(config.port, config.host), 'listening');
  logger.info(`In-memory server listening at ${config.publicUrl}, with the clock at ${FIXED_TIME}`);
});
