import { expect } from '@playwright/test';
import { test } from './appDriver';

test.beforeEach(async ({ app }) => {
  await app.createWorld('river42', ['Small']);
  await app.tapButton('Back');
});

test('a world renamed through a long press keeps its name after a reload', async ({
  app,
  page,
}) => {
  await app.getWorldCard().click({ delay: 900 });
  await page.getByRole('menuitem', { name: 'Rename' }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Old Europe');
  await app.tapButton('Save');
  await expect(app.getWorldCard('Old Europe')).toBeVisible();
  await page.reload();
  await expect(app.getWorldCard('Old Europe')).toBeVisible();
});

test('deleting the last world shows the empty state', async ({ app, page }) => {
  await app.selectMenuAction('', 'Delete');
  await app.tapButton('Delete');
  await expect(page.getByText('No worlds yet')).toBeVisible();
});
