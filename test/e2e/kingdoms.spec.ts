import { expect } from '@playwright/test';
import { inflateSync } from 'node:zlib';
import { test } from './appDriver';
import { openKingdoms, placeKingdoms, selectRelation, tapOcean } from './kingdomActions';

test('Add is disabled with 12 kingdoms, and all of them reach the save', async ({ app }) => {
  await openKingdoms(app);
  await expect(app.getButton('Add')).toBeEnabled();
  await placeKingdoms(app, 12);
  await expect(app.getButton('Add')).toBeDisabled();

  await app.selectOption('Relations');
  await selectRelation(app, 10, 'At war');
  await app.tapButton('Back');
  const { zip } = await app.installWorld(1);
  const saveJson = inflateSync(await zip.files['save1/map.wbox'].async('nodebuffer')).toString();
  expect(JSON.parse(saveJson)).toMatchObject({
    kingdoms: Array.from({ length: 12 }, (_, index) => ({ id: index + 1 })),
    wars: [{ main_attacker: 1, main_defender: 12 }],
  });
});

test('a capital on ocean shows "Capital must be on land" and is not saved', async ({
  app,
  page,
}) => {
  await openKingdoms(app);
  await app.tapButton('Add');
  await tapOcean(app);
  await expect(page.getByText('Capital must be on land')).toBeVisible();

  await app.tapButton('Save');
  await expect(page.getByRole('heading', { name: 'New kingdom' })).toBeVisible();
  await app.tapButton('Back');
  await expect(page.getByText('No kingdoms yet')).toBeVisible();
});
