import { createRefusal } from '../../fakes/fakeApiServer';
import { createCommunityWorld, serveWorlds } from '../../fakes/testCommunity';
import { FAULT_TIMINGS, sweepFaults, type FaultHarness } from './faultSweep';

function requestAccount({ services }: FaultHarness) {
  return services.apiClient.callSignedIn((client) => client.GET('/me'));
}

function listRegisteredDeviceIds({ device }: FaultHarness) {
  const requests = device.server.listRequests('POST /auth/device');
  return [...new Set(requests.map(({ body }) => body?.deviceId))];
}

describe.each(FAULT_TIMINGS)('a failure %s the effect of any storage or network call', (timing) => {
  it('makes one account when the first action is retried', () =>
    sweepFaults(timing, async (harness) => {
      await harness.runWithFault(() => requestAccount(harness));

      await requestAccount(harness);

      const storedDeviceId = harness.device.secureValues.get('deviceId');
      expect(listRegisteredDeviceIds(harness)).toEqual([storedDeviceId]);
    }));

  it('leaves no identity and registers nothing when a deletion is retried', () =>
    sweepFaults(timing, async (harness) => {
      const { server, secureValues } = harness.device;
      const { apiClient } = harness.services;
      server.setRoute('DELETE /me', () =>
        server.listRequests('DELETE /me').length > 1
          ? createRefusal(401, 'account_deleted', 'This account has been deleted.')
          : undefined,
      );
      await requestAccount(harness);

      await harness.runWithFault(() => apiClient.deleteAccount());
      await apiClient.deleteAccount();

      expect(server.listRequests('DELETE /me')).not.toEqual([]);
      expect(server.listRequests('POST /auth/device')).toHaveLength(1);
      expect(secureValues.size).toBe(0);
    }));

  it('delivers a like, at the latest after a restart', () =>
    sweepFaults(timing, async (harness) => {
      const { server } = harness.device;
      serveWorlds(server, [createCommunityWorld('a')]);
      const { setLike } = (await harness.startApp()).likesStore.getState();

      const { error } = await harness.runWithFault(() => setLike('a', true));
      const { likesStore } = await harness.startApp();
      await likesStore.getState().sendQueue();

      expect(error).toBeUndefined();
      expect(server.listRequests('POST /worlds/a/like')).not.toEqual([]);
      expect(likesStore.getState().queue).toEqual([]);
    }));
});
