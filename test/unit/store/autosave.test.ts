import { AUTOSAVE_DELAY_MILLISECONDS } from '../../../src/services/projects/autosaveQueue';
import { formatGrid } from '../../fakes/testWorlds';
import { createStoreHarness, type StoreHarness } from './storeHarness';

let app: StoreHarness;

function waitForAutosave() {
  return jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MILLISECONDS);
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createStoreHarness();
  await app.getEditorState().openProject(app.firstId);
});
afterEach(() => jest.useRealTimers());

it('saves shortly after an edit', async () => {
  app.paintCell(0);
  await waitForAutosave();
  expect(await app.readStoredRow(app.firstId)).toBe('s..');
});

it('saves an undo', async () => {
  app.paintCell(0);
  await waitForAutosave();
  app.getEditorState().undo();
  await waitForAutosave();
  expect(await app.readStoredRow(app.firstId)).toBe('...');
});

it('saves during a run of edits that follow each other faster than the delay', async () => {
  for (const x of [0, 1]) {
    app.paintCell(x);
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MILLISECONDS * 0.6);
  }
  expect(await app.readStoredRow(app.firstId)).toBe('ss.');
});

it('stores no part of a stroke that is cancelled after the delay has passed', async () => {
  app.paintCell(0);
  app.getEditorState().beginGesture({ x: 2, y: 0 });
  await waitForAutosave();
  app.getEditorState().cancelGesture();
  await jest.advanceTimersByTimeAsync(0);
  expect(await app.readStoredRow(app.firstId)).toBe('s..');
});

it('stores no part of a cancelled stroke that began after the save was requested', async () => {
  app.paintCell(0);
  const pendingSave = app.getEditorState().saveNow();
  app.getEditorState().beginGesture({ x: 2, y: 0 });
  await pendingSave;
  app.getEditorState().cancelGesture();
  await jest.advanceTimersByTimeAsync(0);
  expect(await app.readStoredRow(app.firstId)).toBe('s..');
});

it('saves an edit that was made while the previous save was being written', async () => {
  const { fileStorage } = app.services;
  const writeFile = fileStorage.writeFile.bind(fileStorage);
  jest.spyOn(fileStorage, 'writeFile').mockImplementationOnce((path, bytes) => {
    app.paintCell(1);
    return writeFile(path, bytes);
  });
  app.paintCell(0);
  await waitForAutosave();
  await waitForAutosave();
  expect(await app.readStoredRow(app.firstId)).toBe('ss.');
});

it('saves at once when the editor closes, with the stroke in progress', async () => {
  app.getEditorState().beginGesture({ x: 1, y: 0 });
  await app.getEditorState().closeProject();
  expect(await app.readStoredRow(app.firstId)).toBe('.s.');
});

it('keeps a pending save with its own project when another one opens', async () => {
  app.paintCell(0);
  await app.getEditorState().openProject(app.secondId);
  app.paintCell(2);
  await waitForAutosave();
  expect(await Promise.all([app.firstId, app.secondId].map(app.readStoredRow))).toEqual([
    's..',
    '..s',
  ]);
});

it('does not bring a deleted project back with a pending save', async () => {
  app.paintCell(0);
  await app.getProjectsState().deleteProject(app.firstId);
  await waitForAutosave();
  await app.getProjectsState().loadEntries();
  expect(app.listNames()).toEqual(['Second']);
});

it('moves the edited project to the top of the list', async () => {
  app.paintCell(0);
  await waitForAutosave();
  expect(app.listNames()).toEqual(['First', 'Second']);
});

describe('when the storage is full', () => {
  beforeEach(async () => {
    app.device.isStorageFull = true;
    app.paintCell(0);
    await app.getEditorState().closeProject();
  });

  it('names the world and the cause', () => {
    expect(app.getProjectsState().saveFailures).toEqual([
      {
        projectId: app.firstId,
        projectName: 'First',
        message: 'Your storage is full. Free up some space, then try again.',
      },
    ]);
  });

  it('leaves the stored world intact', async () => {
    expect(await app.readStoredRow(app.firstId)).toBe('...');
  });

  it('reopens the world with its edits', async () => {
    await app.getEditorState().openProject(app.firstId);
    const { session } = app.getEditorState();
    expect(session && formatGrid(session.mapEditor.grid)).toEqual(['s..']);
  });

  it('saves the edits once deleting another world has freed space', async () => {
    app.device.isStorageFull = false;
    await app.getProjectsState().deleteProject(app.secondId);
    expect(await app.readStoredRow(app.firstId)).toBe('s..');
  });

  it('keeps both the edits and a new name', async () => {
    app.device.isStorageFull = false;
    await app.getProjectsState().renameProject(app.firstId, 'Renamed');
    await app.getEditorState().saveNow();
    const project = await app.loadStoredProject(app.firstId);
    expect([project.name, ...formatGrid(project)]).toEqual(['Renamed', 's..']);
  });

  it('clears the failure after a successful retry', async () => {
    app.device.isStorageFull = false;
    await app.getEditorState().saveNow();
    expect(app.getProjectsState().saveFailures).toEqual([]);
  });
});
