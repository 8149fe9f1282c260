import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { Client, DatabaseError, escapeIdentifier } from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_TIMEOUT_MS } from '../src/database/pool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const SQLSTATE_UNKNOWN_DATABASE = '3D000';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Returns the quoted SQL identifier of the database that `databaseUrl` names. */
function getDatabaseIdentifier(databaseUrl: string): string {
  return escapeIdentifier(new Client(databaseUrl).database ?? '');
}

/** Runs `sql` on a connection of its own and returns the rows. */
export async function executeSql(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<unknown[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    const result = await client.query<Record<string, unknown>>(sql, values);
    return result.rows;
  } finally {
    await client.end();
  }
}

/** Runs `sql` in the `postgres` maintenance database of the server that `databaseUrl` names. */
async function executeMaintenanceSql(databaseUrl: string, sql: string): Promise<void> {
  await executeSql(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeSql(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === SQLSTATE_UNKNOWN_DATABASE)) {
      throw error;
    }
    await executeMaintenanceSql(
      databaseUrl,
      `CREATE DATABASE ${getDatabaseIdentifier(databaseUrl)}`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeMaintenanceSql(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${getDatabaseIdentifier(databaseUrl)} WITH (FORCE)`,
  );
}

/** Applies every pending migration (`up`) or reverts every applied one (`down`). */
export async function runMigrations(
  databaseUrl: string,
  direction: 'up' | 'down',
  logger: Logger,
): Promise<void> {
  await runner({
    databaseUrl,
    direction,
    logger,
    count: Infinity,
    dir: MIGRATIONS_DIRECTORY,
    // These two values are the defaults of the command line that `npm run migrate` uses.
    migrationsTable: 'pgmigrations',
    singleTransaction: true,
  });
}
