import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { executeSql } from '../scripts/databaseAdministration.js';
import type { CommunityWorld } from '../src/worlds/worldSchema.js';
import { setUpPostgresApi, type TestApi } from './support/api.js';
import { ApiClient, expectError } from './support/apiClient.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { startServerProcess } from './support/entryPoint.js';
import { WORLD_ZIP } from './support/worldZip.js';

const { startApi, databaseUrl } = setUpPostgresApi();
const POLL_OPTIONS = { timeout: 20_000, interval: 10 };

async function startApiWithProxy() {
  const proxy = await startDatabaseProxy(databaseUrl);
  const api = await startApi({ databaseUrl: proxy.databaseUrl });
  return { proxy, api, creator: await api.register() };
}

/** Starts a server process on the files of `api`. `register` returns a client of that process. */
async function startProcess(api: TestApi, processDatabaseUrl = databaseUrl) {
  const server = await startServerProcess({
    DATABASE_URL: processDatabaseUrl,
    FILES_DIRECTORY: api.directory,
  });
  // The process has the real clock, so it issues its own tokens.
  return {
    ...server,
    register: (deviceId: string) => new ApiClient(server.baseUrl).register(deviceId),
  };
}

async function listStoredFiles(api: TestApi) {
  return (await api.listFiles()).filter((name) => /\.(png|zip)$/.test(name));
}

async function countLockWaits() {
  const sql = `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return (await executeSql(databaseUrl, sql)).length;
}

describe('a server that is killed during a publish', () => {
  it.each(['before', 'after'])(
    'recovers at its restart when it died %s the commit',
    async (moment) => {
      const { api, proxy } = await startApiWithProxy();
      const [deviceId, key] = [randomUUID(), randomUUID()];
      const server = await startProcess(api, proxy.databaseUrl);
      const creator = await server.register(deviceId);
      const acknowledgedWorld = await creator.publishWorld();
      await creator.call(`POST /worlds/${acknowledgedWorld.id}/like`);

      const interception = proxy.interceptCommit();
      const failure = expect(creator.sendWorld({}, key)).rejects.toThrow('fetch failed');
      const { forwardCommit } = await interception;
      if (moment === 'after') {
        forwardCommit();
      }
      server.sendSignal('SIGKILL');
      await failure;
      await executeSql(databaseUrl, "UPDATE unreferenced_files SET reserved_until = '2000-01-01'");
      const client = await (await startProcess(api)).register(deviceId);
      const { body: retriedWorld } = await client.sendWorld({}, key);

      const ids = [acknowledgedWorld.id, retriedWorld.id];
      expect(await client.call('GET /me/worlds')).toMatchObject({
        worlds: [{ id: retriedWorld.id }, { id: acknowledgedWorld.id, likes: 1 }],
      });
      await expect
        .poll(() => listStoredFiles(api), POLL_OPTIONS)
        .toEqual(ids.flatMap((id) => [`${id}.png`, `${id}.zip`]).sort());
    },
  );
});

describe('a database connection that is lost at the commit of a publish', () => {
  it('keeps the files if the commit takes effect after the server has given up', async () => {
    const { proxy, creator } = await startApiWithProxy();
    const key = randomUUID();
    const interception = proxy.interceptCommit();
    const response = creator.sendWorld({}, key);
    const { disconnectClient, forwardCommit } = await interception;

    disconnectClient();
    await expect.poll(countLockWaits, POLL_OPTIONS).toBe(1);
    forwardCommit();

    expectError(await response, 'internal_error');
    expect(await creator.listTitles()).toHaveLength(1);
    const { body: world } = await creator.sendWorld({}, key);
    expect(await creator.call(`GET /worlds/${world.id}/file`)).toEqual(WORLD_ZIP);
  });
});

describe('database connections under load', () => {
  it('can be cut without losing an acknowledged world or like', async () => {
    const { api, proxy } = await startApiWithProxy();
    const likes: { client: ApiClient; worldId: string }[] = [];
    const worlds: CommunityWorld[] = [];
    const state = { failureCount: 0, isRunning: true };
    async function sendLoad(client: ApiClient) {
      while (state.isRunning) {
        const { status, body: world } = await client.sendWorld();
        if (status !== 201) {
          state.failureCount++;
          continue;
        }
        worlds.push(world);
        if ((await client.getStatus(`POST /worlds/${world.id}/like`)) === 200) {
          likes.push({ client, worldId: world.id });
        }
      }
    }
    const load = Promise.all((await api.registerMany(6)).map(sendLoad));

    for (let cutCount = 0; cutCount < 5; cutCount++) {
      await expect.poll(() => likes.length, POLL_OPTIONS).toBeGreaterThan(likes.length + 3);
      proxy.stop();
      await expect.poll(() => state.failureCount, POLL_OPTIONS).toBeGreaterThan(state.failureCount);
      await proxy.restart();
    }
    state.isRunning = false;
    await load;

    for (const { id } of worlds) {
      expect(await api.guest.call(`GET /worlds/${id}/file`)).toEqual(WORLD_ZIP);
    }
    for (const { client, worldId } of likes) {
      expect(await client.call(`GET /worlds/${worldId}`)).toMatchObject({
        likes: 1,
        isLiked: true,
      });
    }
    await api.deleteAbandonedFilesLater();
    const rows = (await executeSql(databaseUrl, 'SELECT id FROM worlds')) as { id: string }[];
    expect(await api.listFiles()).toEqual(
      rows.flatMap(({ id }) => [`${id}.png`, `${id}.zip`]).sort(),
    );
  });

  it('are replaced when they stop answering', async () => {
    const { api, proxy } = await startApiWithProxy();
    proxy.pause();

    expectError(await api.guest.send('GET /worlds'), 'internal_error');

    proxy.resume();
    expect(await api.guest.listTitles()).toEqual([]);
  });
});
