import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { executeSql } from '../scripts/databaseAdministration.js';
import { setUpPostgresApi, START_TIME, type TestApi } from './support/api.js';
import { expectError } from './support/apiClient.js';
import { spawnEntryPoint } from './support/entryPoint.js';

const hourlyRateLimits = { registration: 3, upload: 2, report: 2, codeLookup: 2 };
const { startApi, databaseUrl } = setUpPostgresApi();

describe('rate limits', () => {
  it('apply to registration, and say when to retry', async () => {
    const api = await startApi({ hourlyRateLimits });
    await api.registerMany(3);

    const response = await api.guest.send('POST /auth/device', { deviceId: randomUUID() });

    expectError(response, 'rate_limited');
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  it("apply to each creator's publishing and challenge entries together", async () => {
    const api = await startApi({ hourlyRateLimits });
    const creator = await api.register();
    await creator.publishWorld();
    await creator.submitEntry();

    expectError(await creator.sendWorld(), 'rate_limited');
    expect((await (await api.register()).sendWorld()).status).toBe(201);
  });

  it('apply to reports of worlds and creators together', async () => {
    const api = await startApi({ hourlyRateLimits });
    const [owner, reporter] = [await api.register(), await api.register()];
    const request = `POST /worlds/${(await owner.publishWorld()).id}/report`;
    await reporter.call(request, { reason: 'spam' });
    await reporter.call(`POST /creators/${owner.id}/report`, { reason: 'spam' });

    expectError(await reporter.send(request, { reason: 'spam' }), 'rate_limited');
  });

  it('apply to code look-ups and share pages together', async () => {
    const { guest } = await startApi({ hourlyRateLimits });
    await guest.send('GET /codes/AAAAAA');
    await guest.send('GET /w/BBBBBB');

    expectError(await guest.send('GET /codes/CCCCCC'), 'rate_limited');
    expect(await guest.getStatus('GET /w/CCCCCC')).toBe(429);
  });

  it.each([
    { trustedProxies: [], expectedStatus: 429 },
    { trustedProxies: ['loopback'], expectedStatus: 404 },
  ])(
    'use X-Forwarded-For only from a trusted proxy: $trustedProxies',
    async ({ trustedProxies, expectedStatus }) => {
      const { guest } = await startApi({ hourlyRateLimits, trustedProxies });
      const lookUpCode = (address: string) =>
        guest.send('GET /codes/AAAAAA', undefined, { 'X-Forwarded-For': address });
      await lookUpCode('192.0.2.1');
      await lookUpCode('192.0.2.1');

      expect((await lookUpCode('192.0.2.2')).status).toBe(expectedStatus);
    },
  );
});

describe('credentials', () => {
  async function useCredentials(api: TestApi) {
    const deviceId = randomUUID();
    const creator = await api.register(deviceId);
    await api.guest.send('POST /auth/device', `{"deviceId":"${deviceId}"`);
    await creator.call('GET /me');
    await expect.poll(api.getLog).toContain('"url":"/me"');
    return [deviceId, String(creator.token)];
  }

  it('are not in the log', async () => {
    const api = await startApi();

    for (const credential of await useCredentials(api)) {
      expect(api.getLog()).not.toContain(credential);
    }
  });

  it('are not in the database', async () => {
    const credentials = await useCredentials(await startApi());

    const rows = JSON.stringify(await executeSql(databaseUrl, 'SELECT * FROM creators'));

    for (const credential of credentials) {
      expect(rows).not.toContain(credential);
    }
  });
});

describe('the database', () => {
  it('records when the community rules were accepted', async () => {
    await (await (await startApi()).register()).publishWorld();

    expect(await executeSql(databaseUrl, 'SELECT rules_accepted_at FROM worlds')).toEqual([
      { rules_accepted_at: new Date(START_TIME) },
    ]);
  });

  it('holds at most 1,000 blocks for a creator', async () => {
    const api = await startApi();
    const [viewer, other] = [await api.register(), await api.register()];
    await executeSql(
      databaseUrl,
      `WITH blocked AS (
         INSERT INTO creators (device_id_hash) SELECT generate_series(1, 1000) RETURNING id
       ) INSERT INTO blocks (creator_id, blocked_id) SELECT $1, id FROM blocked`,
      [viewer.id],
    );

    expectError(await viewer.send('POST /blocks', { creatorId: other.id }), 'forbidden');
  });

  it('is changed by the moderation command in a process of its own', async () => {
    const creator = await (await startApi()).register();

    const command = spawnEntryPoint('src/moderate.ts', { DATABASE_URL: databaseUrl }, [
      'grant-moderator',
      creator.id,
    ]);

    expect(await command.waitForExitCode()).toBe(0);
    expect(await creator.call('GET /me')).toMatchObject({ isModerator: true });
  });
});
