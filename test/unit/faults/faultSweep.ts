import { setImmediate } from 'node:timers/promises';
import { ApiClient } from '../../../src/api/apiClient';
import type { AppServices } from '../../../src/services/appServices';
import { createAppStores } from '../../../src/store/appStores';
import { FAKE_SERVER_URL } from '../../fakes/fakeApiServer';
import { createFakeServices } from '../../fakes/fakeServices';

export const FAULT_TIMINGS = ['before', 'after'] as const;
type FaultTiming = (typeof FAULT_TIMINGS)[number];
type Method = (...parameters: unknown[]) => Promise<unknown>;

/** A device on which one storage or network call can reject, before or after its effect. */
export function createFaultHarness(timing: FaultTiming = 'before', faultIndex = 0) {
  const { services, device } = createFakeServices();
  const secureStorage = createFakeServices(undefined, device.secureValues).services.keyValueStorage;
  let isArmed = false;
  let callCount = 0;
  let deviceIdCount = 0;

  function wrapService<Service extends object>(service: Service): Service {
    const entries = Object.entries(service as Record<string, Method>).map(([name, method]) => [
      name,
      async (...parameters: unknown[]) => {
        if (!isArmed || callCount++ !== faultIndex) {
          return method(...parameters);
        }
        if (timing === 'after') {
          await method(...parameters);
        }
        throw new Error(`Injected a failure ${timing} ${name}, call ${faultIndex}`);
      },
    ]);
    return Object.fromEntries(entries) as Service;
  }

  const faultyServices: AppServices = {
    ...services,
    fileStorage: wrapService(services.fileStorage),
    keyValueStorage: wrapService(services.keyValueStorage),
    apiClient: new ApiClient({
      baseUrl: FAKE_SERVER_URL,
      ...wrapService({ fetch: device.server.fetch }),
      secureStorage: wrapService(secureStorage),
      generateDeviceId: () => `device-${++deviceIdCount}`,
    }),
  };

  return {
    device,
    services: faultyServices,
    wasFaultReached: () => callCount > faultIndex,
    /** Creates the stores over the stored state. A second call is a restart. */
    async startApp() {
      const stores = createAppStores(faultyServices);
      await stores.projectsStore.getState().loadEntries();
      await setImmediate();
      return stores;
    },
    /** Counts calls only while `action` runs, and returns its rejection instead of throwing it. */
    async runWithFault<Value>(
      action: () => Promise<Value>,
    ): Promise<{ value?: Value; error?: unknown }> {
      isArmed = true;
      try {
        return { value: await action() };
      } catch (error) {
        return { error };
      } finally {
        isArmed = false;
      }
    },
  };
}

export type FaultHarness = ReturnType<typeof createFaultHarness>;

/** Runs `scenario` once for each call that it makes, with the fault in that call. */
export async function sweepFaults(
  timing: FaultTiming,
  scenario: (harness: FaultHarness) => Promise<void>,
) {
  for (let faultIndex = 0; ; faultIndex++) {
    const harness = createFaultHarness(timing, faultIndex);
    await scenario(harness);
    if (!harness.wasFaultReached()) {
      expect(faultIndex).toBeGreaterThan(0);
      return;
    }
  }
}
