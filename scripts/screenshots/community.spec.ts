import { expect, type Page } from '@playwright/test';
import { getTestDeviceId, MODERATOR_NAME } from '../../dev/server/seed/testLogins';
import {
  enterCode,
  getCommunityCard,
  openEnterCode,
  submitPublishForm,
} from '../../test/e2e/communityDriver';
import { SERVER_URL } from '../../test/e2e/server/serverAddress';
import { captureScreen, LONGEST_NAME, test } from './screenshotTest';

const WORLD_LIST_URL = `${SERVER_URL}/worlds?*`;

async function searchWorlds(page: Page, text: string): Promise<void> {
  await page.getByRole('searchbox').fill(text);
}

test('browsing', async ({ app, page, context }) => {
  // The stale token makes the app register with the moderator's device ID.
  await page.evaluate((deviceId) => {
    localStorage.setItem('deviceId', deviceId);
    localStorage.setItem('sessionToken', 'stale');
  }, getTestDeviceId(MODERATOR_NAME));
  await app.selectTab('Community');
  await expect(getCommunityCard(app, 'Silk Road Empires')).toBeVisible();
  await captureScreen(app, 'community-staff-picks');
  await app.selectOption('New');
  await captureScreen(app, 'community-new');
  await app.tapButton('Search worlds');
  await searchWorlds(page, 'atlantis');
  await expect(page.getByText('No worlds found')).toBeVisible();
  await captureScreen(app, 'community-search-empty');
  await searchWorlds(page, 'chaos');
  await getCommunityCard(app, 'The Shattered Realm.*').tap();
  await captureScreen(app, 'community-world-long-title');
  await app.tapButton('Back');
  await searchWorlds(page, 'real map');
  await expect(getCommunityCard(app, 'Silk Road Empires')).toBeVisible();
  await captureScreen(app, 'community-search');

  await getCommunityCard(app, 'Silk Road Empires').tap();
  await captureScreen(app, 'community-world');
  await app.tapButton('Zoom into the map');
  await app.tapButton('Zoom in');
  await captureScreen(app, 'community-map');
  await app.tapButton('Back');
  await app.tapButton('Download');
  await app.getButton('Hide world').scrollIntoViewIfNeeded();
  await expect(app.getButton('Open in editor')).toBeVisible();
  await captureScreen(app, 'community-world-actions');
  await app.tapButton('Report world');
  await app.selectOption('Stolen');
  await captureScreen(app, 'community-report');
  await app.tapButton('Close');

  await page.getByText('See all their worlds').tap();
  await expect(app.getButton('Block')).toBeVisible();
  await captureScreen(app, 'community-creator');
  await context.setOffline(true);
  await app.tapButton('Block');
  await app.getButton('Block').last().tap();
  await captureScreen(app, 'community-block-offline');
  await app.tapButton('Cancel');
  await app.tapButton('Back');
  await app.tapButton(/^(Like|Unlike), /);
  await captureScreen(app, 'community-like-offline');
});

test('lists without worlds', async ({ app, page, context }) => {
  await page.route(WORLD_LIST_URL, () => undefined);
  await app.selectTab('Community');
  await captureScreen(app, 'community-loading');
  await page.route(WORLD_LIST_URL, (route) =>
    route.fulfill({ json: { worlds: [], nextCursor: null } }),
  );
  await app.selectOption('New');
  await captureScreen(app, 'community-empty');
  await page.unrouteAll();
  await context.setOffline(true);
  await app.selectOption('Top');
  await captureScreen(app, 'community-offline');
  await context.setOffline(false);
  await page.evaluate(() => localStorage.setItem('apiUrl', ''));
  await page.goto('/');
  await app.selectTab('Community');
  await captureScreen(app, 'community-no-server');
});

test('codes', async ({ app, page }) => {
  await openEnterCode(app);
  await expect(app.getButton('Paste')).toBeVisible();
  await captureScreen(app, 'code-empty');
  await enterCode(app, 'AAAAAA');
  await captureScreen(app, 'code-not-found');
  await page.goto('/w/AAAAAA');
  await expect(page.getByText('Code not found')).toBeVisible();
  await captureScreen(app, 'code-link-not-found');
});

test('sharing and publishing', async ({ app, page, context }) => {
  await app.createWorld('river42');
  await app.tapButton('Install');
  await captureScreen(app, 'share-from-install');
  await app.tapButton('Share online');
  await captureScreen(app, 'share');
  await app.tapButton('Get a code');
  await expect(app.getButton('Copy code')).toBeVisible();
  await captureScreen(app, 'share-code');

  await page.goto('/');
  await app.tapButton(/^Options for /);
  await captureScreen(app, 'publish-menu');
  await page.getByRole('menuitem', { name: 'Publish' }).tap();
  await captureScreen(app, 'publish');
  await page.getByRole('textbox', { name: 'Title' }).fill('Ab');
  await app.tapButton('Add the tag islands');
  await app.tapButton('Publish');
  await captureScreen(app, 'publish-invalid');
  await page.getByRole('textbox', { name: 'Title' }).fill(LONGEST_NAME);
  await page.getByRole('checkbox').tap();
  await context.setOffline(true);
  await app.tapButton('Publish');
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen(app, 'publish-offline');
  await context.setOffline(false);
  await page.getByRole('checkbox').tap();
  await submitPublishForm(app, LONGEST_NAME);
  await captureScreen(app, 'publish-done');

  await app.tapButton('View world');
  await page.getByText('Your creator page').tap();
  await expect(getCommunityCard(app, LONGEST_NAME)).toBeVisible();
  await captureScreen(app, 'community-own-page');
  await getCommunityCard(app, LONGEST_NAME).tap();
  await app.tapButton('Unpublish world');
  await captureScreen(app, 'community-unpublish');
  await app.tapButton('Unpublish');
  await expect(page.getByText('World unpublished')).toBeVisible();
});
