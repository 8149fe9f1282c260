import { createLikesStore } from '../../../src/store/likesStore';
import { createSettingsStore } from '../../../src/store/settingsStore';
import { createCommunityWorld, serveWorlds } from '../../fakes/testCommunity';
import { createFaultHarness } from './faultSweep';

it('keeps stored likes after a temporary read failure at start-up', async () => {
  const harness = createFaultHarness('before', 0);
  const { server, storedValues } = harness.device;
  serveWorlds(server, [createCommunityWorld('a'), createCommunityWorld('b')]);
  storedValues.set('like-queue', JSON.stringify([{ worldId: 'a', isLiked: true }]));
  const { queryClient, toastStore } = await createFaultHarness().startApp();
  const { value } = await harness.runWithFault(() =>
    Promise.resolve(createLikesStore({ services: harness.services, queryClient, toastStore })),
  );
  await value?.getState().setLike('b', true);
  await (await harness.startApp()).likesStore.getState().sendQueue();
  expect(server.listRequests('POST /worlds/a/like')).toHaveLength(1);
});

it('keeps the other stored setting after a temporary read failure at start-up', async () => {
  const harness = createFaultHarness('before', 0);
  harness.device.storedValues.set(
    'settings',
    JSON.stringify({ version: 1, settings: { hasAdConsent: false, isHapticsEnabled: false } }),
  );
  const { value } = await harness.runWithFault(() =>
    Promise.resolve(createSettingsStore(harness.services)),
  );
  await value?.getState().updateSettings({ hasAdConsent: true });
  expect((await harness.startApp()).settingsStore.getState().settings.isHapticsEnabled).toBe(false);
});
