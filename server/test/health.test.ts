import { describe, expect, it } from 'vitest';
import { executeSql } from '../scripts/databaseAdministration.js';
import { startApp } from './support/app.js';
import { createTestDatabase } from './support/database.js';
import { startDatabaseProxy } from './support/databaseProxy.js';

async function startAppWithProxy() {
  const proxy = await startDatabaseProxy();
  return { proxy, ...(await startApp({ databaseUrl: proxy.databaseUrl })) };
}

describe('GET /health', () => {
  it('returns 200 when the database answers', async () => {
    const { client } = await startApp({ databaseUrl: await createTestDatabase() });

    await client.get('/health').expect(200, { status: 'ok' });
  });

  it('forbids caching', async () => {
    const { client } = await startApp({ databaseUrl: await createTestDatabase() });

    await client.get('/health').expect('Cache-Control', 'no-store');
  });

  it('returns 503 when the database refuses connections', async () => {
    const { client, proxy } = await startAppWithProxy();
    proxy.stop();

    const response = await client.get('/health').expect(503);

    expect(response.body).toMatchObject({ error: { code: 'database_unavailable' } });
  });

  it('returns 503 when a new connection hangs', async () => {
    const { client, proxy } = await startAppWithProxy();
    proxy.pause();

    await client.get('/health').expect(503);
  });

  it('returns 503 when an open connection hangs', async () => {
    const { client, proxy } = await startAppWithProxy();
    await client.get('/health').expect(200);
    proxy.pause();

    await client.get('/health').expect(503);
  });

  it('recovers when the database accepts connections again', async () => {
    const { client, proxy } = await startAppWithProxy();
    await client.get('/health').expect(200);
    proxy.stop();
    await client.get('/health').expect(503);

    await proxy.restart();

    await client.get('/health').expect(200);
  });

  it('recovers when the database stops hanging', async () => {
    const { client, proxy } = await startAppWithProxy();
    await client.get('/health').expect(200);
    proxy.pause();
    await client.get('/health').expect(503);

    proxy.resume();

    await client.get('/health').expect(200);
  });

  it('recovers when the database terminates an idle connection', async () => {
    const databaseUrl = await createTestDatabase();
    const { client, getLog } = await startApp({ databaseUrl });
    await client.get('/health').expect(200);

    await executeSql(
      databaseUrl,
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
    );
    await expect.poll(getLog, { timeout: 10_000 }).toContain('Idle database connection failed');

    await client.get('/health').expect(200);
  });
});
