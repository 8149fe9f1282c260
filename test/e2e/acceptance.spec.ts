import { expect } from '@playwright/test';
import { test } from './appDriver';
import { hashTileRows, readTileRows } from './installedSave';

test('a new installation shows "No worlds yet" and a Create button', async ({ app, page }) => {
  await expect(page.getByText('No worlds yet')).toBeVisible();
  await expect(app.getButton('Create')).toBeVisible();
});

test('the seed river42 gives two projects with the same tile hash', async ({ app, page }) => {
  const hashes = [];
  for (const slot of [1, 2]) {
    await app.createWorld('river42');
    hashes.push(hashTileRows(await readTileRows((await app.installWorld(slot)).zip, slot)));
    await page.reload();
  }
  await expect(app.getWorldCard()).toHaveCount(2);
  expect(hashes[0]).toBe(hashes[1]);
});

test('Install for slot 3 on Android 13 puts a zip in Downloads and shows the steps', async ({
  app,
  page,
}) => {
  await app.createWorld('river42');
  const { fileName, zip } = await app.installWorld(3);

  expect(Object.keys(zip.files)).toEqual(
    expect.arrayContaining([
      'save3/map.wbox',
      'save3/map.meta',
      'save3/preview.png',
      'save3/preview_small.png',
    ]),
  );
  await expect(page.getByText(`${fileName} is in Downloads`)).toBeInViewport();
  await expect(page.getByText('Open WorldBox and load slot 3.')).toBeInViewport();
});
