import { createServer } from 'node:net';
import { describe, expect, it } from 'vitest';
import { reserveDatabaseUrl } from './support/database.js';
import { spawnEntryPoint, startServerProcess } from './support/entryPoint.js';
import { listenOnLoopback } from './support/listen.js';

describe('startup', () => {
  it('succeeds when the database does not exist', async () => {
    const { client } = await startServerProcess({ DATABASE_URL: reserveDatabaseUrl() });

    await client.get('/health').expect(503);
  });

  it('fails with one line that names an invalid variable and omits its value', async () => {
    const server = spawnEntryPoint('src/main.ts', {
      DATABASE_URL: 'postgres://user:secret-password@127.0.0.1:invalid/terraquill',
    });

    expect(await server.waitForExitCode()).toBe(1);
    expect(server.getOutput()).toMatch(/^Invalid configuration: DATABASE_URL .+\n$/);
    expect(server.getOutput()).not.toContain('secret-password');
  });

  it('fails without a token secret', async () => {
    const server = spawnEntryPoint('src/main.ts', {
      DATABASE_URL: reserveDatabaseUrl(),
      TOKEN_SECRET: undefined,
    });

    expect(await server.waitForExitCode()).toBe(1);
    expect(server.getOutput()).toMatch(/^Invalid configuration: TOKEN_SECRET .+\n$/);
  });

  it('fails with the address when the port is in use', async () => {
    const port = await listenOnLoopback(createServer());

    const server = spawnEntryPoint('src/main.ts', {
      DATABASE_URL: reserveDatabaseUrl(),
      PORT: String(port),
    });

    expect(await server.waitForExitCode()).toBe(1);
    expect(server.getOutput()).toContain(`address already in use 127.0.0.1:${port}`);
  });
});
