import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import {
  createDatabaseIfMissing,
  executeMaintenanceSql,
  getDatabaseIdentifier,
  replaceDatabaseName,
} from '../../scripts/databaseAdministration.js';
import { loadDevelopmentConfig } from '../../scripts/developmentConfig.js';

/** Returns the URL of a database that does not exist yet and is dropped after the current test. */
export function reserveDatabaseUrl(): string {
  const databaseName = `terraquill_test_${randomUUID()}`;
  const databaseUrl = replaceDatabaseName(loadDevelopmentConfig().databaseUrl, databaseName);
  onTestFinished(() =>
    executeMaintenanceSql(
      databaseUrl,
      `DROP DATABASE IF EXISTS ${getDatabaseIdentifier(databaseUrl)} WITH (FORCE)`,
    ),
  );
  return databaseUrl;
}

/** Returns the URL of an empty database that is dropped after the current test. */
export async function createTestDatabase(): Promise<string> {
  const databaseUrl = reserveDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}
