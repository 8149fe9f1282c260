import type { AppDriver } from './appDriver';

export async function openImportScreen(app: AppDriver) {
  await app.selectTab('Create');
  await app.tapButton('Import file');
}

/** Taps the Import screen's button that opens the picker, and picks a file with these bytes. */
export async function chooseFile(app: AppDriver, fileBytes: Uint8Array) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tapButton(/^Choose (a|another) file$/),
  ]);
  const buffer = Buffer.from(fileBytes);
  await fileChooser.setFiles({ name: 'file', mimeType: 'application/octet-stream', buffer });
}
