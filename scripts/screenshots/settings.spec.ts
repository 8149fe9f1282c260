import { expect } from '@playwright/test';
import { registerCreator } from '../../test/e2e/challengeDriver';
import { SERVER_URL } from '../../test/e2e/server/serverAddress';
import { executeServerSql } from '../../test/e2e/server/serverState';
import { captureScreen, test } from './screenshotTest';

const LONGEST_DISPLAY_NAME = 'Warden of Wolfmere Woods';

test('without an account', async ({ app, page }) => {
  await app.tapButton('Settings');
  await captureScreen(app, 'settings');
  await app.tapButton('Blocked creators');
  await captureScreen(app, 'settings-blocked-empty');
  await app.tapButton('Back');
  await app.tapButton('About');
  await captureScreen(app, 'settings-about');
  await page.getByText(/^Icons:/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'settings-about-credits');
  await app.tapButton('Back');
  await app.toggleSwitch('Allow ads');
  await app.tapButton('Back');
  await captureScreen(app, 'settings-ad-banner');
});

test('with an account', async ({ app, page }) => {
  const creatorId = await registerCreator(app, LONGEST_DISPLAY_NAME);
  await executeServerSql(
    `INSERT INTO blocks (creator_id, blocked_id)
     SELECT $1, id FROM creators WHERE display_name IN ('Ember', 'Old Cartographer')`,
    [creatorId],
  );
  await app.tapButton('Settings');
  await captureScreen(app, 'settings-named');
  await app.tapButton(/^Display name: .*/);
  await page.getByRole('textbox', { name: 'Name' }).fill('W');
  await app.tapButton('Save');
  await expect(page.getByText(/^A display name has/)).toBeVisible();
  await captureScreen(app, 'settings-name-refused');
  await app.tapButton('Cancel');
  await app.tapButton('Blocked creators');
  await expect(app.getButton('Unblock Ember')).toBeVisible();
  await captureScreen(app, 'settings-blocked');

  await page.route(`${SERVER_URL}/**`, (route) => route.abort());
  await page.goto('/');
  await app.tapButton('Settings');
  await captureScreen(app, 'settings-offline');
  await app.tapButton('Blocked creators');
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen(app, 'settings-blocked-offline');
  await app.tapButton('Back');
  await app.tapButton('Delete my account data');
  await app.tapButton('Delete');
  await captureScreen(app, 'settings-delete-offline');
  await page.unrouteAll();
  await app.tapButton('Delete');
  await expect(page.getByText(/^You have no account yet/)).toBeVisible();
  await captureScreen(app, 'settings-deleted');
});
