import assert from 'node:assert/strict';
import type { AppStores } from '../../../src/store/appStores';
import { findSummary } from '../../../src/store/projectsStore';
import { createPlayedSaveFile } from '../../fakes/playedSaves';
import { createDraft, formatGrid, parseGrid } from '../../fakes/testWorlds';
import { importFile } from '../saveFormat/worldZipFixtures';
import { FAULT_TIMINGS, sweepFaults, type FaultHarness } from './faultSweep';

const ROW = '.sm';

async function addWorld(harness: FaultHarness) {
  const { projectsStore } = await harness.startApp();
  const { addProject, library } = projectsStore.getState();
  const projectId = await addProject(createDraft('Gaia', parseGrid([ROW])));
  return { projectsStore, library, projectId };
}

function openAllProjects({ projectsStore }: AppStores) {
  const { entries, library } = projectsStore.getState();
  return Promise.all(entries.map(({ id }) => library.openProject(id)));
}

describe.each(FAULT_TIMINGS)('a failure %s the effect of any one storage call', (timing) => {
  it('leaves a played import complete or without a file', async () => {
    const { draft } = await importFile(createPlayedSaveFile());
    await sweepFaults(timing, async (harness) => {
      const { addProject } = (await harness.startApp()).projectsStore.getState();

      const { error } = await harness.runWithFault(() => addProject(draft));

      const projects = await openAllProjects(await harness.startApp());
      expect(projects.map(({ sourceSave }) => sourceSave)).toEqual(error ? [] : [draft.sourceSave]);
      expect(harness.device.files.size === 0).toBe(error !== undefined);
    });
  });

  it('keeps the original of a duplicate, and makes a whole copy or none', () =>
    sweepFaults(timing, async (harness) => {
      const { projectsStore, projectId } = await addWorld(harness);

      const { error } = await harness.runWithFault(() =>
        projectsStore.getState().duplicateProject(projectId),
      );

      const projects = await openAllProjects(await harness.startApp());
      expect(projects.flatMap(formatGrid)).toEqual(error ? [ROW] : [ROW, ROW]);
    }));

  it('keeps a world whose damaged file is being restored from its backup', () =>
    sweepFaults(timing, async (harness) => {
      const { library, projectId } = await addWorld(harness);
      harness.device.files.set(`projects/${projectId}/project.bin`, new Uint8Array(64));

      await harness.runWithFault(() => library.openProject(projectId));

      expect((await openAllProjects(await harness.startApp())).flatMap(formatGrid)).toEqual([ROW]);
    }));

  it('gives the thumbnail of the latest revision on the next request', () =>
    sweepFaults(timing, async (harness) => {
      const { projectsStore, library, projectId } = await addWorld(harness);
      function requestThumbnail() {
        const summary = findSummary(projectsStore.getState(), projectId);
        assert(summary);
        return library.getThumbnailUri(summary);
      }
      const earlierUri = await requestThumbnail();
      await projectsStore.getState().renameProject(projectId, 'Terra');

      await harness.runWithFault(requestThumbnail);

      const uri = await requestThumbnail();
      const paths = [...harness.device.files.keys()].filter((path) => path.includes('thumbnail'));
      expect(uri).not.toBe(earlierUri);
      expect(paths.map((path) => `memory://${path}`)).toEqual([uri]);
    }));
});
