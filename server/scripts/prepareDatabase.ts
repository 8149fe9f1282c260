import { formatDatabaseAddress } from '../src/database/address.js';
import { runCommand } from '../src/runCommand.js';
import { createDatabaseIfMissing, runMigrations } from './databaseAdministration.js';
import { loadDevelopmentConfig } from './developmentConfig.js';
import { createDevelopmentLogger } from './developmentLogger.js';

function describeError(error: unknown): string {
  // A host with several addresses, such as localhost, gives an AggregateError without a message.
  return error instanceof AggregateError ? error.errors.join('; ') : String(error);
}

await runCommand(async () => {
  const { databaseUrl, logLevel } = loadDevelopmentConfig();
  const logger = createDevelopmentLogger(logLevel);
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const address = formatDatabaseAddress(databaseUrl);
    // The exit code stays 0 so that the server starts and the app's offline features can be used.
    logger.warn(
      `Cannot open the database at ${address} (${describeError(error)}). ` +
        'Start PostgreSQL or set DATABASE_URL in server/.env, then run this command again.',
    );
    return;
  }
  await runMigrations(databaseUrl, 'up', logger);
});
