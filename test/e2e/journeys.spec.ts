import { expect } from '@playwright/test';
import { inflateSync } from 'node:zlib';
import { test } from './appDriver';
import { placeKingdoms, selectRelation } from './kingdomActions';

interface SaveContent {
  kingdoms: { id: number }[];
  wars: { main_attacker: number; main_defender: number }[];
  worldLaws: { list: object[] };
}

/** The matrix cells of the pairs 1 and 2, 3 and 4, 5 and 6. */
const WAR_CELL_INDEXES = [0, 12, 24];

test('Europe with six warring kingdoms and Eternal Winter installs into slot 3', async ({
  app,
  page,
}) => {
  await app.tapButton('Create');
  await app.tapButton(/^Real Map,/);
  await app.selectOption('Europe');
  await app.tapButton('Create');
  await app.waitForEditor();

  await app.tapButton('Kingdoms');
  await placeKingdoms(app, 6);
  await app.selectOption('Relations');
  for (const cellIndex of WAR_CELL_INDEXES) {
    await selectRelation(app, cellIndex, 'At war');
  }
  await app.tapButton('Back');

  await app.tapButton('Mods');
  await page.getByRole('checkbox', { name: 'Eternal Winter' }).tap();
  await app.tapButton('Back');

  const { zip } = await app.installWorld(3);
  await expect(page.getByText('Open WorldBox and load slot 3.')).toBeVisible();

  const saveBytes = await zip.files['save3/map.wbox'].async('nodebuffer');
  const { kingdoms, wars, worldLaws } = JSON.parse(
    inflateSync(saveBytes).toString(),
  ) as SaveContent;
  const warringIds = wars.flatMap((war) => [war.main_attacker, war.main_defender]);
  expect(kingdoms).toHaveLength(6);
  expect(new Set(warringIds)).toEqual(new Set(kingdoms.map(({ id }) => id)));
  // The law is off by default, and an entry without `boolVal` is on.
  expect(worldLaws.list).toContainEqual({ name: 'world_law_forever_cold' });
});
