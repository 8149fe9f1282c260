import { expect } from '@playwright/test';
import type { AppDriver } from '../../test/e2e/appDriver';
import { captureScreen, LONGEST_NAME, test } from './screenshotTest';

/** Writes an empty project file into idb-keyval's default store. */
async function addDamagedProject({ page }: AppDriver): Promise<void> {
  await page.evaluate(async () => {
    const request = indexedDB.open('keyval-store');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction('keyval', 'readwrite');
    transaction.objectStore('keyval').put(new Uint8Array(), 'projects/damaged/project.bin');
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  });
}

test('first start', async ({ app, page }) => {
  await expect(page.getByText('No worlds yet')).toBeVisible();
  await captureScreen(app, 'worlds-empty');
  await app.selectTab('Create');
  await captureScreen(app, 'create');

  await app.setFault('no-response');
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Loading worlds' })).toBeVisible();
  await captureScreen(app, 'worlds-loading');

  await app.setFault('read-error');
  await page.reload();
  await expect(app.getButton('Try again')).toBeVisible();
  await captureScreen(app, 'worlds-error');
});

test('worlds', async ({ app, page }) => {
  const worlds: [string, string[]][] = [
    ['frost76', ['Lake land', 'Frozen', 'Small']],
    ['ember64', ['Twin lands', 'Cursed', 'Large']],
    ['sugar31', ['Ring atoll', 'Candy']],
    ['reef58', ['Archipelago']],
    ['river42', []],
  ];
  for (const [seed, optionNames] of worlds) {
    await app.createWorld(seed, optionNames);
    await app.tapButton('Back');
  }
  await captureScreen(app, 'worlds');
  await app.getWorldCard().first().click({ delay: 900 });
  await captureScreen(app, 'worlds-menu');
  await page.getByRole('menuitem', { name: 'Rename' }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill(`${LONGEST_NAME}s`);
  await captureScreen(app, 'worlds-rename-invalid');
  await page.getByRole('textbox', { name: 'Name' }).fill(LONGEST_NAME);
  await app.tapButton('Save');
  await app.selectMenuAction(LONGEST_NAME, 'Duplicate');
  await captureScreen(app, 'worlds-duplicated');
  await app.selectMenuAction(LONGEST_NAME, 'Delete');
  await captureScreen(app, 'worlds-delete');
  await app.tapButton('Cancel');

  await app.getWorldCard(LONGEST_NAME).tap();
  await app.waitForEditor();
  await captureScreen(app, 'editor-longest-name');
  await app.tapButton('Back');

  await addDamagedProject(app);
  await page.reload();
  await expect(page.getByText('Unreadable world')).toBeVisible();
  await page.getByText('Unreadable world').scrollIntoViewIfNeeded();
  await captureScreen(app, 'worlds-damaged');

  await app.setFault('crash');
  await app.selectMenuAction('Unreadable world', 'Delete');
  await captureScreen(app, 'crash');
});
