import { createAppStores } from '../../../src/store/appStores';
import { MAXIMUM_FILE_BYTE_COUNT } from '../../../src/world/saveFormat/importLimits';
import { createFakeServices, FIXED_TIME } from '../../fakes/fakeServices';
import { createPlayedSaveFile } from '../../fakes/playedSaves';
import { createOceanProject, createZip, exportProject } from '../saveFormat/worldZipFixtures';

function createHarness() {
  const { services, device } = createFakeServices();
  const stores = createAppStores(services);
  return { ...stores, documents: device.documentSource, getState: stores.importStore.getState };
}

describe('the import store', () => {
  it('refuses an oversized file without reading it', async () => {
    const { documents, getState } = createHarness();
    const uri = documents.addDocument(new Uint8Array(0), MAXIMUM_FILE_BYTE_COUNT + 1);

    await getState().openFile(uri);

    expect(getState().step).toMatchObject({ failure: { title: 'File too large' } });
    expect(documents).toMatchObject({ readUris: [], releasedUris: [uri] });
  });

  it('tells a file that cannot be read from one that is damaged', async () => {
    const { getState } = createHarness();

    await getState().openFile('content://documents/missing');

    expect(getState().step).toMatchObject({ failure: { title: 'Could not open the file' } });
  });

  it('keeps its step when the picker is closed', async () => {
    const { documents, getState } = createHarness();
    await getState().openFile(documents.addDocument(createPlayedSaveFile()));

    await getState().pickFile();

    expect(getState().step.kind).toBe('reviewing');
  });

  it('shows no result of a cancelled read', async () => {
    const { documents, getState } = createHarness();
    const zipBytes = await createZip({ 'a/map.wbox': 'x', 'b/map.wbox': 'x' });
    const opening = getState().openFile(documents.addDocument(zipBytes));

    getState().cancelStep();
    await opening;

    expect(getState()).toMatchObject({ step: { kind: 'start' }, slots: [] });
  });

  it('shows the later of two files that are opened at once', async () => {
    const { documents, getState } = createHarness();
    const slowUri = documents.addDocument(await createZip({ 'map.wbox': createPlayedSaveFile() }));
    const laterUri = documents.addDocument(createPlayedSaveFile({ mapStats: { name: 'Later' } }));

    await Promise.all([getState().openFile(slowUri), getState().openFile(laterUri)]);

    expect(getState().step).toMatchObject({ world: { draft: { name: 'Later' } } });
  });

  it('stores a community zip as a project, and adopts its custom mods', async () => {
    const { getState, projectsStore, modsStore } = createHarness();
    const laws = { world_law_forever_cold: true };
    const mod = {
      id: 'a',
      name: 'Frost',
      preset: false,
      laws,
      createdAt: FIXED_TIME.toISOString(),
    };
    const project = { ...createOceanProject(), modIds: ['a', 'tiny-towns'] };

    const projectId = await getState().addCommunityWorld(
      await exportProject(project, { customMods: [mod] }),
    );

    const { customMods } = modsStore.getState();
    expect(customMods).toMatchObject([{ name: 'Frost', laws }]);
    expect(await projectsStore.getState().library.openProject(projectId)).toMatchObject({
      source: 'community',
      modIds: [customMods[0].id, 'tiny-towns'],
    });
  });
});
