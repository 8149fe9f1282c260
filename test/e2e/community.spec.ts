import { expect } from '@playwright/test';
import { AppDriver, test } from './appDriver';
import { enterCode, getCommunityCard, openEnterCode, submitPublishForm } from './communityDriver';
import { hashTileRows, readTileRows } from './installedSave';
import { SERVER_URL } from './server/serverAddress';

async function hashInstalledTiles(app: AppDriver) {
  return hashTileRows(await readTileRows((await app.installWorld(1)).zip, 1));
}

test('offline, Community shows the retry banner and editing still works', async ({
  app,
  page,
  context,
}) => {
  // The preview's own host stays reachable, because it serves the assets that a phone has bundled.
  await context.route(`${SERVER_URL}/**`, (route) => route.abort('internetdisconnected'));
  await app.selectTab('Community');
  await expect(page.getByText('Can’t reach the server')).toBeVisible();
  await expect(app.getButton('Retry')).toBeVisible();

  await app.createOcean(64, 64);
  await app.dragFinger({ x: 180, y: 300 }, { x: 220, y: 320 });
  await expect(app.getButton('Undo')).toBeEnabled();

  await app.tapButton(/^Back/);
  await app.selectTab('Community');
  await context.unrouteAll();
  await app.tapButton('Retry');
  await expect(getCommunityCard(app, 'Silk Road Empires')).toBeVisible();
});

test('the code of a published world downloads it on a second device', async ({ app, browser }) => {
  await app.createWorld('river42', ['Small']);
  const publishedHash = await hashInstalledTiles(app);
  await app.tapButton('Share online');
  await app.tapButton('Publish to Community');
  const code = await submitPublishForm(app, 'River Realm');
  expect(code).toMatch(/^[A-HJ-NP-Z]{6}$/);

  const secondContext = await browser.newContext();
  const secondPage = await secondContext.newPage();
  const secondApp = new AppDriver(secondPage, await secondContext.newCDPSession(secondPage));
  await secondPage.goto(`/w/${code}`);
  await expect(secondPage.getByRole('heading', { name: 'River Realm' })).toBeVisible();

  await secondApp.tapButton('Back');
  await openEnterCode(secondApp);
  await enterCode(secondApp, 'OOOOOO');
  await expect(secondPage.getByText('Code not found')).toBeVisible();
  await enterCode(secondApp, ` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase());
  await secondApp.tapButton('Open in editor');
  await secondApp.waitForEditor();
  expect(await hashInstalledTiles(secondApp)).toBe(publishedHash);
  await secondPage.goto('/');
  await expect(secondApp.getWorldCard('River Realm')).toBeVisible();
  await secondContext.close();
});

test('the worlds of a blocked creator vanish from every list', async ({ app, page }) => {
  await app.selectTab('Community');
  const card = getCommunityCard(app, 'Silk Road Empires');
  const creatorName = /, by (.+?), /.exec((await card.getAttribute('aria-label')) ?? '')?.[1];
  const cardsOfCreator = app.getButton(new RegExp(`, by ${String(creatorName)}, `));
  const tabNames = ['New', 'Top', 'Staff Picks'];
  for (const tabName of tabNames) {
    await app.selectOption(tabName);
    await expect(cardsOfCreator.first()).toBeAttached();
  }

  await card.tap();
  await app.tapButton('Block creator');
  await app.tapButton('Block');

  async function expectNoCards() {
    for (const tabName of tabNames) {
      await app.selectOption(tabName);
      await expect(app.getButton(/, by /).first()).toBeVisible();
      await expect(cardsOfCreator).toHaveCount(0);
    }
  }
  await expectNoCards();
  await page.goto('/');
  await app.selectTab('Community');
  await expectNoCards();
});
