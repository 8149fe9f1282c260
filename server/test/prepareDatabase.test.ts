import { describe, expect, it } from 'vitest';
import { executeSql } from '../scripts/databaseAdministration.js';
import { createTestDatabase, reserveDatabaseUrl } from './support/database.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { spawnEntryPoint } from './support/entryPoint.js';

async function runPrepareDatabase(databaseUrl: string) {
  const script = spawnEntryPoint('scripts/prepareDatabase.ts', { DATABASE_URL: databaseUrl });
  const exitCode = await script.waitForExitCode();
  return { exitCode, output: script.getOutput() };
}

describe('development database preparation', () => {
  it('creates and migrates a missing database', async () => {
    const databaseUrl = reserveDatabaseUrl();

    const { exitCode } = await runPrepareDatabase(databaseUrl);

    expect(exitCode).toBe(0);
    expect(await executeSql(databaseUrl, 'SELECT * FROM creators')).toEqual([]);
  });

  it('keeps the rows of an existing database', async () => {
    const databaseUrl = reserveDatabaseUrl();
    await runPrepareDatabase(databaseUrl);
    await executeSql(databaseUrl, "INSERT INTO creators (device_id_hash) VALUES ('hash')");

    const { exitCode } = await runPrepareDatabase(databaseUrl);

    expect(exitCode).toBe(0);
    expect(await executeSql(databaseUrl, 'SELECT * FROM creators')).toHaveLength(1);
  });

  it('reports an unreachable address without the password and exits with code 0', async () => {
    const proxy = await startDatabaseProxy();
    proxy.stop();
    const url = new URL(proxy.databaseUrl);
    url.password = 'secret-password';

    const { exitCode, output } = await runPrepareDatabase(url.href);

    expect(exitCode).toBe(0);
    expect(output).toContain(`Cannot open the database at ${url.host}${url.pathname}`);
    expect(output).not.toContain('secret-password');
  });

  it('exits with code 1 when a migration fails', async () => {
    const databaseUrl = await createTestDatabase();
    await executeSql(databaseUrl, 'CREATE TABLE creators ()');

    const { exitCode, output } = await runPrepareDatabase(databaseUrl);

    expect(exitCode).toBe(1);
    expect(output).toContain('creators');
  });
});
