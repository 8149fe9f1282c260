import { readWorldZip } from '../saveFormat/worldZipFixtures';
import { createStoreHarness, type StoreHarness } from './storeHarness';

let app: StoreHarness;

beforeEach(async () => {
  app = await createStoreHarness();
  app.getInstallState().selectSlot(3);
});

function saveToDownloads() {
  return app.getInstallState().deliverZip(app.firstId, 'downloads');
}

it('exports edits that could not be saved', async () => {
  app.device.isStorageFull = true;
  await app.getEditorState().openProject(app.firstId);
  app.paintCell(0);
  await app.getEditorState().saveNow();
  await app.getInstallState().deliverZip(app.firstId, 'share-sheet');
  const { document } = await readWorldZip(app.device.sharedFiles[0].bytes, 3);
  expect(document.tileMap).toContain('sand');
});

it('reports the name that the file got in Downloads', async () => {
  jest.spyOn(app.services.downloadsWriter, 'saveFile').mockResolvedValue('First-save3 (1).zip');
  await saveToDownloads();
  expect(app.getInstallState().delivery).toEqual({
    destination: 'downloads',
    fileName: 'First-save3 (1).zip',
  });
});

it('still refers to Downloads after the zip was also shared', async () => {
  await saveToDownloads();
  await app.getInstallState().deliverZip(app.firstId, 'share-sheet');
  expect(app.getInstallState().delivery?.destination).toBe('downloads');
});

it('clears the result when another slot is selected', async () => {
  await saveToDownloads();
  app.getInstallState().selectSlot(4);
  expect(app.getInstallState().delivery).toBeUndefined();
});

it('writes no zip when the slot changes during the export', async () => {
  const pendingDelivery = saveToDownloads();
  app.getInstallState().selectSlot(4);
  await pendingDelivery;
  expect([app.device.downloads, app.getInstallState().failure]).toEqual([[], undefined]);
});

it('writes no zip after a cancellation', async () => {
  const pendingDelivery = saveToDownloads();
  app.getInstallState().cancelExport();
  await pendingDelivery;
  expect(app.device.downloads).toEqual([]);
  expect(app.getInstallState()).toMatchObject({ progress: undefined, failure: undefined });
});

it('saves one zip for a double tap', async () => {
  await Promise.all([saveToDownloads(), saveToDownloads()]);
  expect(app.device.downloads).toHaveLength(1);
});
