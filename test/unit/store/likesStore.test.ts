import { MutationObserver } from '@tanstack/react-query';
import * as fc from 'fast-check';
import { createAppStores } from '../../../src/store/appStores';
import { createRefusal } from '../../fakes/fakeApiServer';
import { createFakeServices } from '../../fakes/fakeServices';
import { createCommunityWorld, serveWorlds } from '../../fakes/testCommunity';

const WORLD_IDS = ['a', 'b', 'c'];

function startApp(storedValues = new Map<string, string>()) {
  const { services, device } = createFakeServices(undefined, storedValues);
  const { server } = device;
  serveWorlds(
    server,
    WORLD_IDS.map((id) => createCommunityWorld(id)),
  );
  const stores = createAppStores(services);
  return {
    ...stores,
    ...stores.likesStore.getState(),
    services,
    server,
    storedValues,
    listLikeRoutes: () =>
      server.requests.map(({ route }) => route).filter((route) => route.endsWith('/like')),
  };
}

async function queueLikesOffline(worldIds: string[]) {
  const app = startApp();
  app.server.setConnected(false);
  for (const worldId of worldIds) {
    await app.setLike(worldId, true);
  }
  app.server.setConnected(true);
  return app;
}

it('replays offline likes in order after a restart', async () => {
  const app = startApp((await queueLikesOffline(['b', 'a', 'c'])).storedValues);
  await app.sendQueue();
  expect(app.listLikeRoutes()).toEqual([
    'POST /worlds/b/like',
    'POST /worlds/a/like',
    'POST /worlds/c/like',
  ]);
  expect(app.storedValues.get('like-queue')).toBe('[]');
});

it('drops a refused like, says so, and sends the rest', async () => {
  const app = await queueLikesOffline(['a', 'b']);
  app.server.setRoute('POST /worlds/a/like', () => createRefusal(404, 'not_found', 'It is gone.'));
  await app.sendQueue();
  expect(app.listLikeRoutes()).toContain('POST /worlds/b/like');
  expect(app.likesStore.getState().queue).toEqual([]);
  expect(app.toastStore.getState().toast?.text).toContain('It is gone.');
});

it('keeps a like while registration is rate limited', async () => {
  const app = startApp();
  app.server.setRoute('POST /auth/device', () => createRefusal(429, 'rate_limited', 'Wait.'));
  await app.setLike('a', true);
  expect(app.likesStore.getState().queue).toHaveLength(1);
});

it('sends the queue once another request has reached the server', async () => {
  const app = await queueLikesOffline(['a']);
  await app.queryClient.query({ queryKey: ['test'], queryFn: () => 1 });
  await new Promise((resolve) => setTimeout(resolve, 50));
  expect(app.listLikeRoutes()).toEqual(['POST /worlds/a/like']);
});

it('sends the queue after a mutation succeeds', async () => {
  const app = await queueLikesOffline(['a']);
  await new MutationObserver(app.queryClient, { mutationFn: () => Promise.resolve() }).mutate();
  await new Promise((resolve) => setTimeout(resolve, 50));
  expect(app.listLikeRoutes()).toEqual(['POST /worlds/a/like']);
});

it('does not register again for the likes of a deleted account', async () => {
  const app = await queueLikesOffline(['a']);
  app.server.setRoute('DELETE /me', () => undefined);
  await app.services.apiClient.deleteAccount();
  const requestCount = app.server.requests.length;
  await app.sendQueue();
  expect(app.server.requests).toHaveLength(requestCount);
});

it('works on after a damaged queue', async () => {
  const app = startApp(new Map([['like-queue', '{']]));
  await app.setLike('a', true);
  expect(app.listLikeRoutes()).toEqual(['POST /worlds/a/like']);
});

it('leaves the server with the last choice for each world', async () => {
  const tapArbitrary = fc.record({
    worldId: fc.constantFrom(...WORLD_IDS),
    isLiked: fc.boolean(),
    isConnected: fc.boolean(),
    isAwaited: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(tapArbitrary, { maxLength: 8 }), async (taps) => {
      const app = startApp();
      const calls = [];
      for (const { worldId, isLiked, isConnected, isAwaited } of taps) {
        app.server.setConnected(isConnected);
        calls.push(app.setLike(worldId, isLiked));
        await (isAwaited ? Promise.all(calls) : Promise.resolve());
      }
      await Promise.all(calls);
      app.server.setConnected(true);
      await app.sendQueue();
      const sentChoices = app
        .listLikeRoutes()
        .map((route) => [route.split('/')[2], route.startsWith('POST')]);
      const expectedChoices = taps.map(({ worldId, isLiked }) => [worldId, isLiked]);
      expect(Object.fromEntries(sentChoices)).toEqual(Object.fromEntries(expectedChoices));
    }),
    { numRuns: 40 },
  );
});
