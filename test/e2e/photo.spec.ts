import { expect } from '@playwright/test';
import { loadIntoSharp } from '../fakes/testImageFiles';
import { parsePicture } from '../fakes/testPictures';
import { test } from './appDriver';
import { choosePicture, getPreviewCenter, openPhotoScreen } from './photoDriver';

test('a cropped picture is dragged into place and opens in the editor', async ({ app, page }) => {
  await openPhotoScreen(app);
  await choosePicture(
    app,
    await loadIntoSharp(parsePicture(['s__']))
      .png()
      .toBuffer(),
  );
  await app.selectOption('Crop');
  await expect(page.getByText('0% land · 384×384', { exact: true })).toBeVisible();

  const { x, y } = await getPreviewCenter(app);
  for (let dragCount = 0; dragCount < 2; dragCount++) {
    await app.dragFinger(...[-120, -80, 0, 140].map((distance) => ({ x: x + distance, y })));
  }
  await expect(page.getByText('100% land · 384×384')).toBeVisible();
  await app.tapButton('Create');
  await app.waitForEditor();
});
