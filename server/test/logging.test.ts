import { describe, expect, it } from 'vitest';
import { startApp } from './support/app.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { startServerProcess } from './support/entryPoint.js';

describe('the log', () => {
  it('records the URL and status of a request', async () => {
    const { client, getLog } = await startApp();

    await client.get('/unknown');

    await expect.poll(getLog).toMatch(/"url":"\/unknown".*"statusCode":404/);
  });

  it.each(['Authorization', 'Proxy-Authorization', 'Cookie'])(
    'omits the %s header',
    async (name) => {
      const { client, getLog } = await startApp();

      await client.get('/unknown').set(name, 'Bearer secret-token');

      await expect.poll(getLog).toContain('"url":"/unknown"');
      expect(getLog()).not.toContain('secret-token');
    },
  );

  it('records the cause of an internal error', async () => {
    const { client, getLog } = await startApp();

    await client.get('/worlds').expect(500);

    await expect.poll(getLog).toMatch(/database .+ does not exist/);
  });

  it('omits the database password when a connection is refused', async () => {
    const proxy = await startDatabaseProxy();
    proxy.stop();
    const url = new URL(proxy.databaseUrl);
    url.password = 'secret-password';
    const server = await startServerProcess({ DATABASE_URL: url.href });

    await server.client.get('/health');

    await server.waitForOutput('ECONNREFUSED');
    expect(server.getOutput()).not.toContain('secret-password');
  });

  it('omits the connection parameters when an idle connection fails', async () => {
    const proxy = await startDatabaseProxy();
    const { client, getLog } = await startApp({ databaseUrl: proxy.databaseUrl });
    await client.get('/health').expect(200);

    proxy.stop();

    await expect.poll(getLog).toContain('Idle database connection failed');
    expect(getLog()).not.toContain('connectionParameters');
  });
});
