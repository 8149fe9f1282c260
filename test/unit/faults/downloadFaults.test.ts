import * as fc from 'fast-check';
import { fetchWorldZip } from '../../../src/api/communityQueries';
import { describeRequestError } from '../../../src/store/requestMessages';
import { FIXED_TIME } from '../../fakes/fakeServices';
import { createOceanProject, exportProject } from '../saveFormat/worldZipFixtures';
import { createFaultHarness, FAULT_TIMINGS, sweepFaults, type FaultHarness } from './faultSweep';

const FROST_MOD = {
  id: 'frost',
  name: 'Frost',
  preset: false,
  laws: { world_law_forever_cold: true },
  createdAt: FIXED_TIME.toISOString(),
};

let zipBytes: Uint8Array;

beforeAll(async () => {
  const project = { ...createOceanProject(), modIds: [FROST_MOD.id] };
  zipBytes = await exportProject(project, { customMods: [FROST_MOD] });
});

async function prepareDownload(harness: FaultHarness, responseBytes = zipBytes) {
  harness.device.server.setRoute('GET /worlds/a/file', () => new Response(responseBytes.slice()));
  const { addCommunityWorld } = (await harness.startApp()).importStore.getState();
  const worldFile = { id: 'a', fileByteLength: zipBytes.length };
  return async () => addCommunityWorld(await fetchWorldZip(harness.services.apiClient, worldFile));
}

it.each(FAULT_TIMINGS)(
  'stores one world with one mod when a download is retried after a failure %s any call',
  (timing) =>
    sweepFaults(timing, async (harness) => {
      const downloadWorld = await prepareDownload(harness);

      const { error } = await harness.runWithFault(downloadWorld);
      if (error) {
        expect(harness.device.files.size).toBe(0);
        await downloadWorld();
      }

      const { projectsStore, modsStore } = await harness.startApp();
      const customMods = await modsStore.getState().loadMods();
      expect(customMods).toMatchObject([{ name: 'Frost' }]);
      expect(projectsStore.getState().entries).toMatchObject([
        { summary: { modIds: [customMods[0].id] } },
      ]);
    }),
);

it('stores nothing of a download that is truncated at any length', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(zipBytes.length - 1), async (byteCount) => {
      const harness = createFaultHarness();
      const downloadWorld = await prepareDownload(harness, zipBytes.subarray(0, byteCount));

      const message = await downloadWorld().catch(describeRequestError);

      expect(message).toContain('Check your connection');
      expect(harness.device.files.size + harness.device.storedValues.size).toBe(0);
    }),
    { numRuns: 20 },
  ));

it('asks for free space when a download does not fit', async () => {
  const harness = createFaultHarness();
  const downloadWorld = await prepareDownload(harness);
  harness.device.isStorageFull = true;

  expect(await downloadWorld().catch(describeRequestError)).toContain('Free up some space');
});
