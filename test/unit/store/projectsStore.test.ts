import { PNG } from 'pngjs';
import { findSummary } from '../../../src/store/projectsStore';
import { createTileGrid } from '../../../src/world/tileGrid';
import { createDraft } from '../../fakes/testWorlds';
import { createStoreHarness, type StoreHarness } from './storeHarness';

let app: StoreHarness;

beforeEach(async () => {
  app = await createStoreHarness();
});

async function editFirstWorld() {
  await app.getEditorState().openProject(app.firstId);
  app.paintCell(0);
  await app.getEditorState().closeProject();
}

async function readThumbnail(projectId: string) {
  const summary =
    findSummary(app.getProjectsState(), projectId) ?? (await app.loadStoredProject(projectId));
  const uri = await app.getProjectsState().library.getThumbnailUri(summary);
  return PNG.sync.read(
    Buffer.from(await app.services.fileStorage.readFile(uri.replace('memory://', ''))),
  );
}

it('numbers a duplicate', async () => {
  await app.getProjectsState().duplicateProject(app.firstId);
  expect(app.listNames()).toEqual(['First 2', 'Second', 'First']);
});

it('leaves a duplicate unchanged when the original is edited', async () => {
  await app.getProjectsState().duplicateProject(app.firstId);
  const duplicateId = app.getProjectsState().entries[0].id;
  await editFirstWorld();
  expect(await app.readStoredRow(duplicateId)).toBe('...');
});

it('does not bring back a world that is deleted during a rename', async () => {
  await Promise.all([
    app.getProjectsState().renameProject(app.firstId, 'Renamed'),
    app.getProjectsState().deleteProject(app.firstId),
  ]);
  await app.getProjectsState().loadEntries();
  expect(app.listNames()).toEqual(['Second']);
});

it('lists no new world when its first save fails', async () => {
  app.device.isStorageFull = true;
  await expect(app.getProjectsState().addProject(createDraft())).rejects.toThrow();
  expect(app.listNames()).toEqual(['Second', 'First']);
});

it('tells the user when a world is restored from its previous copy', async () => {
  await editFirstWorld();
  app.device.files.get(`projects/${app.firstId}/project.bin`)?.fill(7, -4);
  await app.getEditorState().openProject(app.firstId);
  expect(app.getToast()?.text).toMatch(/^First was damaged/);
});

it('ignores a world that finishes loading after the editor has closed', async () => {
  await Promise.all([
    app.getEditorState().openProject(app.firstId),
    app.getEditorState().closeProject(),
  ]);
  expect(app.getEditorState().session).toBeUndefined();
});

describe('a thumbnail', () => {
  it('shows the latest edit', async () => {
    await readThumbnail(app.firstId);
    await editFirstWorld();
    expect((await readThumbnail(app.firstId)).data.toString('hex')).toBe(
      'f7e898ff3370ccff3370ccff',
    );
  });

  it('replaces the one before it', async () => {
    await readThumbnail(app.firstId);
    await editFirstWorld();
    await readThumbnail(app.firstId);
    expect([...app.device.files.keys()].filter((path) => path.includes('thumbnail'))).toHaveLength(
      1,
    );
  });

  it('stays as it was when the storage is full', async () => {
    const earlierThumbnail = await readThumbnail(app.firstId);
    await editFirstWorld();
    app.device.isStorageFull = true;
    expect((await readThumbnail(app.firstId)).data).toEqual(earlierThumbnail.data);
  });

  it('is reused without loading the project', async () => {
    await readThumbnail(app.firstId);
    app.device.files.delete(`projects/${app.firstId}/project.bin`);
    app.device.files.delete(`projects/${app.firstId}/project.previous.bin`);
    expect(await readThumbnail(app.firstId)).toMatchObject({ width: 3, height: 1 });
  });

  it('is scaled down for a very large map', async () => {
    const projectId = await app
      .getProjectsState()
      .addProject(createDraft('Wide', createTileGrid(1152, 64)));
    expect(await readThumbnail(projectId)).toMatchObject({ width: 576, height: 32 });
  });
});

it('draws no thumbnail for a request that was withdrawn while it waited', async () => {
  const { getProjectsState, loadStoredProject, firstId, device } = await createStoreHarness();
  const summary = await loadStoredProject(firstId);
  const abortController = new AbortController();
  const request = getProjectsState().library.getThumbnailUri(summary, abortController.signal);
  abortController.abort();
  await request.catch(() => undefined);
  expect([...device.files.keys()].filter((path) => path.endsWith('.png'))).toEqual([]);
});
