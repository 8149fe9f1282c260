import { describe, expect, it } from 'vitest';
import { executeSql, runMigrations } from '../scripts/databaseAdministration.js';
import { createLogger } from '../src/logger.js';
import { createTestDatabase } from './support/database.js';

const INSERT_CREATOR_SQL = "INSERT INTO creators (device_id_hash) VALUES ('hash') RETURNING *";
const logger = createLogger('silent');

async function createMigratedDatabase() {
  const databaseUrl = await createTestDatabase();
  await runMigrations(databaseUrl, 'up', logger);
  return databaseUrl;
}

describe('migrations', () => {
  it('give a new creator an id, no display name and no moderator rights', async () => {
    const databaseUrl = await createMigratedDatabase();

    expect(await executeSql(databaseUrl, INSERT_CREATOR_SQL)).toEqual([
      {
        id: expect.stringMatching(/^[0-9a-f-]{36}$/) as unknown,
        device_id_hash: 'hash',
        display_name: null,
        is_moderator: false,
        is_banned: false,
        created_at: expect.any(Date) as unknown,
      },
    ]);
  });

  it('allow one creator per device_id_hash', async () => {
    const databaseUrl = await createMigratedDatabase();
    await executeSql(databaseUrl, INSERT_CREATOR_SQL);

    await expect(executeSql(databaseUrl, INSERT_CREATOR_SQL)).rejects.toMatchObject({
      constraint: 'creators_device_id_hash_key',
    });
  });

  it('leave only the migrations table when reverted', async () => {
    const databaseUrl = await createMigratedDatabase();

    await runMigrations(databaseUrl, 'down', logger);

    const tables = await executeSql(
      databaseUrl,
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
    );
    expect(tables).toEqual([{ tablename: 'pgmigrations' }]);
  });
});
