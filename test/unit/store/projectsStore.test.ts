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
  await app.getEditor().openProject(app.firstId);
  app.paintCell(0);
  await app.getEditor().closeProject();
}

async function readThumbnail(projectId: string) {
  const summary =
    findSummary(app.getProjects(), projectId) ?? (await app.loadStoredProject(projectId));
  const uri = await app.getProjects().library.getThumbnailUri(summary);
  return PNG.sync.read(
    Buffer.from(await app.services.fileStorage.readFile(uri.replace('memory://', ''))),
  );
}

it('numbers a duplicate', async () => {
  await app.getProjects().duplicateProject(app.firstId);
  expect(app.listNames()).toEqual(['First 2', 'Second', 'First']);
});

it('leaves a duplicate unchanged when the original is edited', async () => {
  await app.getProjects().duplicateProject(app.firstId);
  const duplicateId = app.getProjects().entries[0].id;
  await editFirstWorld();
  expect(await app.readStoredRow(duplicateId)).toBe('...');
});

it('lists no new world when its first save fails', async () => {
  app.device.isStorageFull = true;
  await expect(app.getProjects().addProject(createDraft())).rejects.toThrow();
  expect(app.listNames()).toEqual(['Second', 'First']);
});

it('tells the user when a world is restored from its previous copy', async () => {
  await editFirstWorld();
  app.device.files.get(`projects/${app.firstId}/project.bin`)?.fill(7, -4);
  await app.getEditor().openProject(app.firstId);
  expect(app.getToast()?.text).toMatch(/^First was damaged/);
});

it('ignores a world that finishes loading after the editor has closed', async () => {
  await Promise.all([app.getEditor().openProject(app.firstId), app.getEditor().closeProject()]);
  expect(app.getEditor().session).toBeUndefined();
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

  it('is reused without loading the project', async () => {
    await readThumbnail(app.firstId);
    app.device.files.delete(`projects/${app.firstId}/project.bin`);
    expect(await readThumbnail(app.firstId)).toMatchObject({ width: 3, height: 1 });
  });

  it('is scaled down for a very large map', async () => {
    const projectId = await app
      .getProjects()
      .addProject(createDraft('Wide', createTileGrid(1152, 64)));
    expect(await readThumbnail(projectId)).toMatchObject({ width: 576, height: 32 });
  });
});
