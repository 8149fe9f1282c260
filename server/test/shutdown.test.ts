import { describe, expect, it } from 'vitest';
import { createTestDatabase } from './support/database.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { startServerProcess } from './support/entryPoint.js';

/** Starts a server with one request that stays in flight until the proxy resumes. */
async function startServerWithPendingRequest(environment: NodeJS.ProcessEnv = {}) {
  const proxy = await startDatabaseProxy();
  const server = await startServerProcess({ DATABASE_URL: proxy.databaseUrl, ...environment });
  proxy.pause();
  const pendingStatus = server.client.get('/health').then(
    (response) => response.status,
    () => 'aborted',
  );
  await proxy.waitForConnection();
  return { proxy, server, pendingStatus };
}

describe('shutdown', () => {
  it.each(['SIGINT', 'SIGTERM'] as const)('exits with code 0 on %s', async (signal) => {
    const server = await startServerProcess({ DATABASE_URL: await createTestDatabase() });
    await server.client.get('/health').expect(200);

    server.sendSignal(signal);

    expect(await server.waitForExitCode()).toBe(0);
  });

  it('completes an in-flight request', async () => {
    const { proxy, server, pendingStatus } = await startServerWithPendingRequest();

    server.sendSignal('SIGTERM');
    await server.waitForOutput('Shutdown started');
    proxy.resume();

    expect(await pendingStatus).toBe(200);
    expect(await server.waitForExitCode()).toBe(0);
  });

  it('completes an in-flight request when the signal repeats', async () => {
    const { proxy, server, pendingStatus } = await startServerWithPendingRequest();

    server.sendSignal('SIGINT');
    await server.waitForOutput('Shutdown started');
    server.sendSignal('SIGINT');
    proxy.resume();

    expect(await pendingStatus).toBe(200);
  });

  it('refuses new connections while a request is in flight', async () => {
    const { server } = await startServerWithPendingRequest();

    server.sendSignal('SIGTERM');

    await expect.poll(() => server.client.get('/unknown').catch(String)).toContain('ECONNREFUSED');
  });

  it('aborts a request that exceeds SHUTDOWN_TIMEOUT_MS and exits with code 1', async () => {
    const { server, pendingStatus } = await startServerWithPendingRequest({
      SHUTDOWN_TIMEOUT_MS: '50',
    });

    server.sendSignal('SIGTERM');

    expect(await pendingStatus).toBe('aborted');
    expect(await server.waitForExitCode()).toBe(1);
  });
});
