import { randomBytes, randomUUID } from 'node:crypto';
import { UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import { signToken } from '../../src/auth/tokens.js';
import { describeContract, START_TIME } from '../support/api.js';
import { ApiClient, expectError, type Session } from '../support/apiClient.js';

const TIME_AFTER_TOKEN_EXPIRY = '2027-04-10T12:00:00Z';

const PROTECTED_REQUESTS = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
  Object.entries<{ security: object[] }>(operations)
    .filter(([, { security }]) => security.length === 1)
    .map(([method]) => `${method.toUpperCase()} ${path.replace('{id}', randomUUID())}`),
);

describeContract((startApi) => {
  describe('POST /auth/device', () => {
    it('creates a creator with a default name and no rights', async () => {
      const { guest } = await startApi();

      const { me } = await guest.call<Session>('POST /auth/device', { deviceId: randomUUID() });

      expect(me).toMatchObject({ displayName: null, isModerator: false, isBanned: false });
      expect(me.creatorName).toMatch(/^Mapmaker \d+$/);
      expect(me.streak).toEqual({ count: 0, lastDate: null });
    });

    it('gives one creator to simultaneous registrations of a device', async () => {
      const api = await startApi();
      const deviceId = randomUUID();

      const clients = await Promise.all([1, 2, 3, 4].map(() => api.register(deviceId)));

      expect(new Set(clients.map(({ id }) => id)).size).toBe(1);
    });

    it('does not accept a creator id as the device ID of that creator', async () => {
      const api = await startApi();
      const creator = await api.register();

      expect((await api.register(creator.id)).id).not.toBe(creator.id);
    });

    it.each([{}, { deviceId: 'short' }, { deviceId: 7 }, '{"deviceId":'])(
      'refuses %j',
      async (body) => {
        const { guest } = await startApi();

        expectError(await guest.send('POST /auth/device', body), 'invalid_request');
      },
    );

    it('refuses an oversized body', async () => {
      const { guest } = await startApi();

      expectError(
        await guest.send('POST /auth/device', { deviceId: 'a'.repeat(9000) }),
        'too_large',
      );
    });
  });

  describe('tokens', () => {
    it('are required by every protected route', async () => {
      const { guest } = await startApi();

      expect(PROTECTED_REQUESTS).toHaveLength(15);
      for (const request of PROTECTED_REQUESTS) {
        expectError(await guest.send(request), 'token_missing');
      }
    });

    it('are refused when malformed, unsigned or signed with another secret', async () => {
      const api = await startApi();
      const { id, baseUrl } = await api.register();
      const tokens = [
        'not-a-token',
        new UnsecuredJWT().setSubject(id).setExpirationTime('10y').encode(),
        await signToken(id, randomBytes(32).toString('hex'), new Date(START_TIME)),
      ];

      for (const token of tokens) {
        expectError(await new ApiClient(baseUrl, token).send('GET /me'), 'token_invalid');
      }
    });

    it('identify each caller among simultaneous requests', async () => {
      const api = await startApi();
      const creators = await Promise.all(Array.from({ length: 5 }, () => api.register()));

      const accounts = await Promise.all(creators.map((creator) => creator.call('GET /me')));

      expect(accounts).toMatchObject(creators.map(({ id }) => ({ id })));
    });

    it('expire, also for browsing, until the device registers again', async () => {
      const api = await startApi();
      const deviceId = randomUUID();
      const creator = await api.register(deviceId);
      await creator.call('GET /worlds');
      api.setTime(TIME_AFTER_TOKEN_EXPIRY);

      expectError(await creator.send('GET /worlds'), 'token_expired');
      expect(await (await api.register(deviceId)).call('GET /me')).toMatchObject({
        id: creator.id,
      });
    });
  });

  describe('PATCH /me', () => {
    it("changes the name on the creator's worlds", async () => {
      const api = await startApi();
      const creator = await api.register();
      const world = await creator.publishWorld();

      await creator.call('PATCH /me', { displayName: '  Coral \n Reef\u0000\u202e ' });

      expect(await api.guest.call(`GET /worlds/${world.id}`)).toMatchObject({
        creatorName: 'Coral Reef',
      });
    });

    it('clears the name with null', async () => {
      const creator = await (await startApi()).register();
      const initialAccount = await creator.call('GET /me');
      await creator.call('PATCH /me', { displayName: 'Coral' });

      await creator.call('PATCH /me', { displayName: null });

      expect(await creator.call('GET /me')).toEqual(initialAccount);
    });

    it.each([
      ['C', 'A display name has 2 to 24 characters.'],
      ['C'.repeat(25), 'A display name has 2 to 24 characters.'],
      ['\u3164\u3164\u3164', 'A display name has 2 to 24 characters.'],
      ['Sh1t Lord', 'That display name has a word that is not allowed here.'],
    ])('refuses %j', async (displayName, message) => {
      const creator = await (await startApi()).register();

      expectError(await creator.send('PATCH /me', { displayName }), 'invalid_request', {
        message,
        field: 'displayName',
      });
    });

    it('ignores the moderator flag', async () => {
      const creator = await (await startApi()).register();

      await creator.call('PATCH /me', { displayName: 'Coral', isModerator: true });

      expect(await creator.call('GET /me')).toMatchObject({ isModerator: false });
    });
  });

  describe('DELETE /me', () => {
    it("removes the creator's worlds, entries and files, hidden ones included", async () => {
      const api = await startApi();
      const creator = await api.register();
      const world = await creator.publishWorld();
      await api.moderate('hide', (await creator.publishWorld()).code);
      await creator.submitEntry();

      await creator.call('DELETE /me');

      expect(await api.guest.getStatus(`GET /codes/${world.code}`)).toBe(404);
      expect(await api.guest.getStatus(`GET /creators/${creator.id}`)).toBe(404);
      expect((await api.guest.getLeaderboard()).entries).toEqual([]);
      expect(await api.listFiles()).toEqual([]);
    });

    it("withdraws the creator's likes and reports", async () => {
      const api = await startApi();
      const [owner, fan] = [await api.register(), await api.register()];
      const world = await owner.publishWorld();
      await owner.call(`POST /worlds/${world.id}/like`);
      await fan.call(`POST /worlds/${world.id}/like`);
      await fan.call(`POST /worlds/${world.id}/report`, { reason: 'spam' });

      await fan.call('DELETE /me');

      expect(await owner.call(`GET /worlds/${world.id}`)).toMatchObject({ likes: 1 });
      expect(await api.moderate('queue')).toEqual(['The review queue is empty.']);
    });

    it.each([START_TIME, TIME_AFTER_TOKEN_EXPIRY])(
      'makes the token give account_deleted at %s',
      async (time) => {
        const api = await startApi();
        const creator = await api.register();
        await creator.call('DELETE /me');
        api.setTime(time);

        expectError(await creator.send('GET /me'), 'account_deleted');
      },
    );

    it('succeeds for creators who like and block each other and leave at once', async () => {
      const api = await startApi();
      const [first, second] = [await api.register(), await api.register()];
      for (const [fan, owner] of [
        [first, second],
        [second, first],
      ] as const) {
        await fan.call(`POST /worlds/${(await owner.publishWorld()).id}/like`);
        await fan.call('POST /blocks', { creatorId: owner.id });
      }

      await Promise.all([first.call('DELETE /me'), second.call('DELETE /me')]);

      expect(await api.listFiles()).toEqual([]);
    });

    it('leaves nothing of an upload that it overtakes', async () => {
      const api = await startApi();
      const creator = await api.register();
      const { worldRepository } = api.dependencies;
      const insertWorld = worldRepository.insertWorld.bind(worldRepository);
      worldRepository.insertWorld = async (world) => {
        await creator.call('DELETE /me');
        return insertWorld(world);
      };

      expectError(await creator.sendWorld(), 'account_deleted');
      expect(await api.listFiles()).toEqual([]);
    });
  });
});
