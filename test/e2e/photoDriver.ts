import type { AppDriver } from './appDriver';

export async function openPhotoScreen(app: AppDriver) {
  await app.selectTab('Create');
  await app.tapButton(/^Photo,/);
}

export async function choosePicture(app: AppDriver, buffer: Buffer) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tapButton(/^Choose (a|another) picture$/),
  ]);
  await fileChooser.setFiles({ name: 'picture.png', mimeType: 'image/png', buffer });
}

export async function getPreviewCenter({ page }: AppDriver) {
  const box = await page.getByLabel('Picture on the map').boundingBox();
  if (!box) {
    throw new Error('The photo preview has no bounding box');
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}
