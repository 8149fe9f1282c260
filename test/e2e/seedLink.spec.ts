import { expect } from '@playwright/test';
import { findSeedLinkPath } from '../../src/world/generation/seedLink';
import { test } from './appDriver';

const SEED = 'a & 100% + 世界';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a shared seed link starts the app on the same seed and settings', async ({ app, page }) => {
  const seedField = page.getByRole('textbox', { name: 'Seed' });
  await app.openGenerator();
  await seedField.fill(SEED);
  await app.selectOption('Islands');
  await app.tapButton('Share seed');
  const sharedText = await page.evaluate(() => navigator.clipboard.readText());

  await page.goto(findSeedLinkPath(sharedText) ?? '/');

  await expect(seedField).toHaveValue(SEED);
  await expect(page.getByRole('radio', { name: 'Islands' })).toBeChecked();
  await app.tapButton('Back');
  await expect(page.getByRole('heading', { name: 'My Worlds' })).toBeVisible();
});
