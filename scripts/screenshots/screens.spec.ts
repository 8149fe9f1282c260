import { expect } from '@playwright/test';
import { test, type AppDriver } from '../../test/e2e/appDriver';

const SETTLE_MILLISECONDS = 500;
const LONGEST_NAME = 'The Wide Western Marches of Wolfmere Way';

async function captureScreen({ page }: AppDriver, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MILLISECONDS);
  await page.screenshot({ path: `screenshots/${page.viewportSize()?.width ?? 0}/${name}.png` });
}

async function paintStroke(app: AppDriver): Promise<void> {
  await app.dragFinger(
    { x: 90, y: 300 },
    { x: 130, y: 260 },
    { x: 180, y: 290 },
    { x: 220, y: 340 },
  );
}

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

test.beforeEach(async ({ app }) => {
  await app.devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 32, bottom: 20 },
  });
  await app.page.reload();
});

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

test('generator', async ({ app, page }) => {
  await page.clock.install();
  await app.selectTab('Create');
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.tapButton(/^Generate,/);
  await captureScreen(app, 'generator-loading');
  await page.clock.resume();

  const seedField = page.getByRole('textbox', { name: 'Seed' });
  await seedField.fill('');
  await captureScreen(app, 'generator-invalid-seed');
  await seedField.fill('river42');
  await seedField.blur();
  await app.waitForPreview();
  await captureScreen(app, 'generator');
  await page.getByRole('slider', { name: 'Rain' }).scrollIntoViewIfNeeded();
  await captureScreen(app, 'generator-sliders');

  await app.setFault('storage-full');
  await app.tapButton('Create');
  await captureScreen(app, 'generator-storage-full');
});

test('editor', async ({ app }) => {
  await app.createWorld('river42');
  await captureScreen(app, 'editor');
  await app.tapButton(/^All tiles/);
  await captureScreen(app, 'editor-all-tiles');
  await app.page.getByRole('dialog').getByRole('radio', { name: 'Candy' }).tap();
  await paintStroke(app);
  await app.tapButton('Show whole map');
  await captureScreen(app, 'editor-whole-map');
  await app.tapButton(/^(Hide|Show) palette$/);
  await app.performTouches([
    [
      { x: 170, y: 330 },
      { x: 200, y: 360 },
    ],
    [
      { x: 60, y: 200 },
      { x: 310, y: 490 },
    ],
  ]);
  await captureScreen(app, 'editor-zoomed-tray-toggled');

  await app.setFault('storage-full');
  await paintStroke(app);
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen(app, 'editor-storage-full');
  await app.tapButton('Back');
  await captureScreen(app, 'worlds-storage-full');

  await app.setFault('none');
  await app.tapButton('Retry');
  await expect(app.getButton('Retry')).toBeHidden();
  await app.setFault('read-error');
  await app.getWorldCard().tap();
  await captureScreen(app, 'editor-error');
  await app.setFault('no-response');
  await app.tapButton('Try again');
  await captureScreen(app, 'editor-loading');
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

test('install', async ({ app, page }) => {
  await app.createWorld('river42');
  await app.tapButton('Install');
  await app.selectOption('Slot 3');
  await captureScreen(app, 'install');
  await app.setFault('storage-full');
  await app.tapButton('Install');
  await expect(page.getByText('The zip was not saved')).toBeVisible();
  await captureScreen(app, 'install-storage-full');
  await app.setFault('none');
  await app.receiveZip('Install');
  await captureScreen(app, 'install-saved');
  await app.tapButton('On a PC');
  await captureScreen(app, 'install-pc');

  await page.goto('/?os=ios');
  await app.getWorldCard().tap();
  await app.tapButton('Install');
  await captureScreen(app, 'install-ios');
  await app.receiveZip('Share');
  await captureScreen(app, 'install-ios-shared');

  await page.goto('/');
  await app.getWorldCard().tap();
  await app.tapButton('Install');
  await app.setFault('no-response');
  await app.tapButton('Install');
  await captureScreen(app, 'install-in-progress');
});
