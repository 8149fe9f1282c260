import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../scripts/databaseAdministration.js';
import { loadDevelopmentConfig } from '../../scripts/developmentConfig.js';

export function generateDatabaseUrl(): string {
  const databaseName = `terraquill_test_${randomUUID()}`;
  return replaceDatabaseName(loadDevelopmentConfig().databaseUrl, databaseName);
}

/** Returns the URL of a database that does not exist yet and is dropped after the current test. */
export function reserveDatabaseUrl(): string {
  const databaseUrl = generateDatabaseUrl();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

/** Returns the URL of an empty database that is dropped after the current test. */
export async function createTestDatabase(): Promise<string> {
  const databaseUrl = reserveDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}
