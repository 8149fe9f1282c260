import { act, screen } from '@testing-library/react-native';
import { createFakeDocumentSource } from '../fakes/fakeDocumentSource';
import { createPlayedSaveFile } from '../fakes/playedSaves';
import { addTestKingdoms, paintSquare } from '../unit/saveFormat/projectEdits';
import { createOceanProject, createZip, exportProject } from '../unit/saveFormat/worldZipFixtures';
import { pressControl, renderApp, waitForPendingWork } from './renderApp';

async function pickFile(fileBytes: Uint8Array) {
  const app = await renderApp();
  const { documentSource } = app.device;
  documentSource.pickedUri = documentSource.addDocument(fileBytes);
  await pressControl('button', 'Create');
  await pressControl('button', 'Import file');
  await pressControl('button', 'Choose a file');
  return app;
}

it('stores a played world with its save, once the user has seen it', async () => {
  const saveBytes = createPlayedSaveFile();
  const { repository } = await pickFile(saveBytes);
  expect(await screen.findByText('Aldermark')).toBeOnTheScreen();
  expect(await repository.listProjects()).toEqual([]);

  await pressControl('button', 'Import');

  const [{ id }] = await repository.listProjects();
  const { project } = await repository.loadProject(id);
  expect(project).toMatchObject({ name: 'Old Empire', source: 'import' });
  expect([...(project.sourceSave ?? [])]).toEqual([...saveBytes]);
});

it('shows "File not recognised" for a corrupt file and creates nothing', async () => {
  const { device } = await pickFile(createPlayedSaveFile().subarray(0, 100));

  expect(await screen.findByRole('heading', { name: 'File not recognised' })).toBeOnTheScreen();
  expect(device.files.size).toBe(0);
});

it('lets the user choose among the slots of a zip, past a damaged one', async () => {
  await pickFile(
    await createZip({
      'save1/map.wbox': 'damaged',
      'save2/map.wbox': createPlayedSaveFile({ saveVersion: 13 }),
    }),
  );

  await pressControl('button', 'save1, File not recognised');
  await pressControl('button', 'Back');
  await pressControl('button', 'save2, Old Empire, 128×128');

  expect(await screen.findByText('Saved by an older WorldBox')).toBeOnTheScreen();
  await pressControl('button', 'Import');
  expect(screen.getByRole('button', { name: 'Install' })).toBeOnTheScreen();
});

it('keeps the world on the screen when the storage is full', async () => {
  const { device } = await pickFile(createPlayedSaveFile());
  device.isStorageFull = true;

  await pressControl('button', 'Import');

  expect(screen.getByText(/Your storage is full/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Old Empire' })).toBeOnTheScreen();
});

it('opens a world zip that is sent to the running app', async () => {
  const project = addTestKingdoms(paintSquare(createOceanProject(), 'soil_low', 0, 0, 64), 2);
  const zipBytes = await exportProject({ ...project, modIds: ['tiny-towns'] });
  const { documentSource } = (await renderApp()).device;

  act(() => documentSource.openWithApp(documentSource.addDocument(zipBytes)));

  expect(await screen.findByText('2 kingdoms')).toBeOnTheScreen();
  expect(screen.getByText('Tiny Towns')).toBeOnTheScreen();
});

it('opens the file that the app was started with only once', async () => {
  const documentSource = createFakeDocumentSource();
  const launchUri = documentSource.addDocument(createPlayedSaveFile());
  let finishLaunch: (uri: string) => void = () => undefined;
  const launch = new Promise<string>((resolve) => (finishLaunch = resolve));
  await renderApp({
    overrideServices: () => ({ documentSource: { ...documentSource, getLaunchUri: () => launch } }),
  });

  finishLaunch(launchUri);
  await pressControl('button', 'Import');
  await waitForPendingWork();

  expect(screen.getByRole('button', { name: 'Install' })).toBeOnTheScreen();
  expect(documentSource.readUris).toEqual([launchUri]);
});
