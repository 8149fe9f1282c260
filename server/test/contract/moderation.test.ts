import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { describeContract } from '../support/api.js';
import { expectError, type ApiClient } from '../support/apiClient.js';
import { ALL_ROUTES, listReachingRoutes, publishStaffPick } from '../support/reachability.js';
import { WORLD_ZIP } from '../support/worldZip.js';

const EMPTY_QUEUE = ['The review queue is empty.'];

function reportAtOnce(reporters: ApiClient[], worldId: string) {
  return Promise.all(
    reporters.map((reporter) =>
      reporter.call(`POST /worlds/${worldId}/report`, { reason: 'spam' }),
    ),
  );
}

describeContract((startApi) => {
  describe('reports', () => {
    it('from two creators leave a world visible, however many they send', async () => {
      const api = await startApi();
      const { world } = await publishStaffPick(api);
      const reporters = await api.registerMany(2);

      await reportAtOnce([...reporters, ...reporters], world.id);

      expect(await api.guest.listTitles()).toEqual([world.title]);
    });

    it('from three creators hide a world everywhere, also from its owner', async () => {
      const api = await startApi();
      const { owner, world } = await publishStaffPick(api);

      for (const reporter of await api.registerMany(3)) {
        await reportAtOnce([reporter], world.id);
      }

      expect(await listReachingRoutes(owner, world)).toEqual([]);
      expect(await owner.listTitles('/me/worlds')).toEqual([]);
    });

    it('hide a world when three arrive at once', async () => {
      const api = await startApi();
      const [owner, reporters] = [await api.register(), await api.registerMany(3)];

      for (let round = 0; round < 5; round++) {
        await reportAtOnce(reporters, (await owner.publishWorld()).id);
      }

      expect(await api.guest.listTitles()).toEqual([]);
    });

    it('from the same creators do not hide a restored world, but three new ones do', async () => {
      const api = await startApi();
      const { owner, world } = await publishStaffPick(api);
      const reporters = await api.registerMany(3);
      await reportAtOnce(reporters, world.id);
      await api.moderate('restore', world.code);

      await reportAtOnce([...reporters, ...(await api.registerMany(2))], world.id);
      expect(await listReachingRoutes(owner, world)).toEqual(ALL_ROUTES);

      await reportAtOnce([await api.register()], world.id);
      expect(await api.guest.listTitles()).toEqual([]);
    });

    it('from a creator who was banned since do not count', async () => {
      const api = await startApi();
      const { world } = await publishStaffPick(api);
      const bannedReporter = await api.register();
      await reportAtOnce([bannedReporter], world.id);
      await api.moderate('ban', bannedReporter.id);

      await reportAtOnce(await api.registerMany(2), world.id);

      expect(await api.guest.listTitles()).toEqual([world.title]);
    });

    it.each(['worlds', 'creators'])(
      'of %s are refused when own, unknown or without a reason',
      async (collection) => {
        const api = await startApi();
        const { owner, world } = await publishStaffPick(api);
        const request = `POST /${collection}/${collection === 'worlds' ? world.id : owner.id}/report`;
        const body = { reason: 'other' };

        expectError(await owner.send(request, body), 'forbidden');
        expectError(
          await owner.send(`POST /${collection}/${randomUUID()}/report`, body),
          'not_found',
        );
        expectError(
          await (await api.register()).send(request, { reason: 'ugly' }),
          'invalid_request',
        );
      },
    );
  });

  describe('POST /worlds/{id}/hide', () => {
    it('hides a world for a moderator', async () => {
      const api = await startApi();
      const { world } = await publishStaffPick(api);
      const moderator = await api.register();
      await api.moderate('grant-moderator', moderator.id);

      await moderator.call(`POST /worlds/${world.id}/hide`);

      expect(await moderator.call('GET /me')).toMatchObject({ isModerator: true });
      expect(await listReachingRoutes(moderator, world)).toEqual([]);
      expectError(await moderator.send(`POST /worlds/${randomUUID()}/hide`), 'not_found');
    });

    it('refuses a creator whose flag was revoked, and the owner', async () => {
      const api = await startApi();
      const { owner, world } = await publishStaffPick(api);
      const formerModerator = await api.register();
      await api.moderate('grant-moderator', formerModerator.id);
      await api.moderate('revoke-moderator', formerModerator.id);

      expectError(await formerModerator.send(`POST /worlds/${world.id}/hide`), 'forbidden');
      expectError(await owner.send(`POST /worlds/${world.id}/hide`), 'forbidden');
    });
  });

  describe('the moderation command', () => {
    it('lists hidden worlds, reported worlds and reported creators until they are reviewed', async () => {
      const api = await startApi();
      const [owner, reporter] = [await api.register(), await api.register()];
      await owner.call('PATCH /me', { displayName: 'Ember' });
      const reported = await owner.publishWorld({ title: 'Reported' });
      const hidden = await owner.publishWorld({ title: 'Hidden' });
      await reportAtOnce([reporter], reported.id);
      await reportAtOnce(await api.registerMany(3), hidden.id);
      await reporter.call(`POST /creators/${owner.id}/report`, { reason: 'offensive' });
      await reporter.call(`POST /creators/${owner.id}/report`, { reason: 'spam' });

      expect(await api.moderate('queue')).toEqual([
        `world ${hidden.code} hidden "Hidden" by ${owner.id}: spam,spam,spam`,
        `world ${reported.code} visible "Reported" by ${owner.id}: spam`,
        `creator ${owner.id} "Ember": offensive`,
      ]);

      await api.moderate('hide', hidden.code);
      await api.moderate('restore', reported.id);
      await api.moderate('clear', owner.id);
      expect(await api.moderate('queue')).toEqual(EMPTY_QUEUE);
    });

    it('keeps a hidden world in the queue after its reporters leave', async () => {
      const api = await startApi();
      const { world } = await publishStaffPick(api);
      const reporters = await api.registerMany(3);
      await reportAtOnce(reporters, world.id);

      await Promise.all(reporters.map((reporter) => reporter.call('DELETE /me')));

      expect(await api.moderate('queue')).toEqual([expect.stringContaining(world.code)]);
    });

    it('exports the files of a hidden world', async () => {
      const api = await startApi();
      const { world } = await publishStaffPick(api);
      await api.moderate('hide', world.code);

      const [zipPath = ''] = await api.moderate(
        'export',
        world.code,
        path.join(api.directory, 'review'),
      );

      expect(await readFile(zipPath)).toEqual(WORLD_ZIP);
    });

    it('removes a staff pick', async () => {
      const api = await startApi();
      const { world } = await publishStaffPick(api);

      await api.moderate('unpick', world.code);

      expect(await api.guest.listTitles('/worlds?tab=staff')).toEqual([]);
    });

    it('resets a display name', async () => {
      const api = await startApi();
      const creator = await api.register();
      await creator.call('PATCH /me', { displayName: 'Rude Name' });

      await api.moderate('reset-name', creator.id);

      expect(await creator.call('GET /me')).toMatchObject({ displayName: null });
    });

    it('names an argument that it cannot act on', async () => {
      const api = await startApi();
      const { code } = await (await api.register()).publishWorld({ visibility: 'unlisted' });

      await expect(api.moderate('pick', code)).rejects.toThrow('not listed');
      await expect(api.moderate('restore', 'ABCDEF')).rejects.toThrow('"ABCDEF"');
      await expect(api.moderate('ban', randomUUID())).rejects.toThrow('No creator has the id');
    });
  });

  describe('a ban', () => {
    it("removes the creator's page, worlds and entries until it is lifted", async () => {
      const api = await startApi();
      const { owner, world } = await publishStaffPick(api);
      const viewer = await api.register();
      await owner.submitEntry();

      await api.moderate('ban', owner.id);
      expect(await listReachingRoutes(viewer, world)).toEqual([]);
      expect(await viewer.getStatus(`GET /creators/${owner.id}`)).toBe(404);
      expect((await viewer.getLeaderboard()).entries).toEqual([]);

      await api.moderate('clear', owner.id);
      expect(await listReachingRoutes(viewer, world)).toEqual(ALL_ROUTES);
    });

    it('refuses contributions, but not browsing or deleting the account', async () => {
      const api = await startApi();
      const { world } = await publishStaffPick(api);
      const creator = await api.register();
      await api.moderate('ban', creator.id);

      expectError(await creator.sendWorld(), 'account_banned');
      expectError(await creator.sendEntry({}), 'account_banned');
      for (const request of [
        'PATCH /me',
        `POST /worlds/${world.id}/like`,
        `POST /worlds/${world.id}/report`,
      ]) {
        expectError(await creator.send(request), 'account_banned');
      }
      expect(await creator.listTitles()).toEqual([world.title]);
      expect(await creator.getStatus('DELETE /me')).toBe(204);
    });
  });
});
