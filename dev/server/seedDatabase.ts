import {
  createDatabaseIfMissing,
  runMigrations,
} from '../../server/scripts/databaseAdministration.js';
import { loadDevelopmentConfig } from '../../server/scripts/developmentConfig.js';
import { formatDatabaseAddress } from '../../server/src/database/address.js';
import { createLogger } from '../../server/src/logger.js';
import { openDependencies } from '../../server/src/openDependencies.js';
import { runCommand } from '../../server/src/runCommand.js';
import { seedCommunity } from './seed/seedCommunity';
import { getTestDeviceId, MODERATOR_NAME } from './seed/testLogins';

await runCommand(async () => {
  const config = loadDevelopmentConfig();
  const logger = createLogger('error');
  await createDatabaseIfMissing(config.databaseUrl);
  await runMigrations(config.databaseUrl, 'up', logger);

  const dependencies = await openDependencies(config, logger);
  await seedCommunity(dependencies);
  await dependencies.close();
  console.log(`Seeded ${formatDatabaseAddress(config.databaseUrl)}`);
  console.log(`Device ID of the moderator: ${getTestDeviceId(MODERATOR_NAME)}`);
});
