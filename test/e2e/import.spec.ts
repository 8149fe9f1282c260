import { expect } from '@playwright/test';
import { inflateSync } from 'node:zlib';
import { createPlayedSaveFile, formatPlayedSaveText } from '../fakes/playedSaves';
import { test } from './appDriver';
import { chooseFile, openImportScreen } from './importDriver';

test('a played world is imported after a corrupt file, and installs unchanged after a restart', async ({
  app,
  page,
}) => {
  await openImportScreen(app);
  await chooseFile(app, createPlayedSaveFile().subarray(0, 100));
  await expect(page.getByText('File not recognised')).toBeVisible();
  await chooseFile(app, createPlayedSaveFile());
  await app.tapButton('Import');
  await app.waitForEditor();

  await page.goto('/');
  await app.getWorldCard().tap();
  const { zip } = await app.installWorld(2);

  const saveBytes = await zip.files['save2/map.wbox'].async('nodebuffer');
  expect(inflateSync(saveBytes).toString()).toBe(formatPlayedSaveText());
});
