import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { describeContract } from '../support/api.js';
import { expectError } from '../support/apiClient.js';
import {
  ALL_ROUTES,
  listReachingRoutes,
  PUBLIC_ROUTES,
  publishStaffPick,
} from '../support/reachability.js';

describeContract((startApi) => {
  it('removes a blocked creator from every route that knows the caller', async () => {
    const api = await startApi();
    const { owner, world } = await publishStaffPick(api);
    const viewer = await api.register();

    await viewer.call('POST /blocks', { creatorId: owner.id });

    expect(await listReachingRoutes(viewer, world)).toEqual(PUBLIC_ROUTES);
    expect(await viewer.getStatus(`GET /creators/${owner.id}`)).toBe(404);
    expect(await listReachingRoutes(await api.register(), world)).toEqual(ALL_ROUTES);
  });

  it('removes a blocked creator from the leaderboard without improving any rank', async () => {
    const api = await startApi();
    const [winner, viewer] = [await api.register(), await api.register()];
    await winner.submitEntry(0);
    await viewer.submitEntry(2);

    await viewer.call('POST /blocks', { creatorId: winner.id });

    expect((await viewer.getLeaderboard()).entries).toMatchObject([{ rank: 2, isMine: true }]);
  });

  it('shows the creator again after an unblock', async () => {
    const api = await startApi();
    const { owner, world } = await publishStaffPick(api);
    const viewer = await api.register();
    await viewer.call('POST /blocks', { creatorId: owner.id });

    await viewer.call(`DELETE /blocks/${owner.id}`);
    await viewer.call(`DELETE /blocks/${owner.id}`);

    expect(await listReachingRoutes(viewer, world)).toEqual(ALL_ROUTES);
    expect(await viewer.call('GET /blocks')).toEqual({ creators: [] });
  });

  it('lists each blocked creator once, latest first', async () => {
    const api = await startApi();
    const [viewer, coral, ember] = [
      await api.register(),
      await api.register(),
      await api.register(),
    ];
    await ember.call('PATCH /me', { displayName: 'Ember' });

    for (const { id } of [coral, ember, coral]) {
      await viewer.call('POST /blocks', { creatorId: id });
    }

    expect(await viewer.call('GET /blocks')).toMatchObject({
      creators: [{ id: ember.id, creatorName: 'Ember' }, { id: coral.id }],
    });
  });

  it('refuses to block oneself', async () => {
    const viewer = await (await startApi()).register();

    expectError(
      await viewer.send('POST /blocks', { creatorId: viewer.id.toUpperCase() }),
      'forbidden',
    );
  });

  it('refuses to block an unknown creator', async () => {
    const viewer = await (await startApi()).register();

    expectError(await viewer.send('POST /blocks', { creatorId: randomUUID() }), 'not_found');
  });

  it('still takes a report of a blocked creator', async () => {
    const api = await startApi();
    const { owner, world } = await publishStaffPick(api);
    const viewer = await api.register();
    await viewer.call('POST /blocks', { creatorId: owner.id });

    expect(await viewer.getStatus(`POST /worlds/${world.id}/report`, { reason: 'spam' })).toBe(204);
  });
});
