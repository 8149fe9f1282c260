import { expect } from '@playwright/test';
import { inflateSync } from 'node:zlib';
import { test, type AppDriver } from './appDriver';

interface SaveRules {
  worldLaws: { list: { name: string; boolVal?: boolean }[] };
  mapStats: object;
}

async function installAndReadRules(app: AppDriver): Promise<SaveRules> {
  const { zip } = await app.installWorld(1);
  const saveBytes = await zip.files['save1/map.wbox'].async('nodebuffer');
  return JSON.parse(inflateSync(saveBytes).toString()) as SaveRules;
}

test('a custom mod is listed by two worlds, and both saves have its laws', async ({
  app,
  page,
}) => {
  const frostCheckbox = page.getByRole('checkbox', { name: 'Frost' });
  await app.createWorld('river42', ['Small']);
  await app.tapButton('Mods');
  await app.tapButton('New mod');
  await page.getByRole('textbox', { name: 'Name' }).fill('Frost');
  await app.selectOption('Lasting snow: On');
  await app.selectOption('Gentle beasts: On');
  await app.tapButton('Save');
  await expect(frostCheckbox).toBeChecked();
  await app.tapButton('Back');
  const firstSave = await installAndReadRules(app);

  await page.goto('/');
  await app.createWorld('tundra', ['Small']);
  await app.tapButton('Mods');
  await frostCheckbox.tap();
  await expect(frostCheckbox).toBeChecked();
  await page.getByRole('checkbox', { name: 'Eternal Winter' }).tap();
  await app.tapButton('Endless ice');
  await app.tapButton('Back');
  const secondSave = await installAndReadRules(app);

  for (const { worldLaws } of [firstSave, secondSave]) {
    // Both laws are off by default, and an entry without `boolVal` is on.
    expect(worldLaws.list).toContainEqual({ name: 'world_law_forever_cold' });
    expect(worldLaws.list).toContainEqual({ name: 'world_law_peaceful_monsters' });
  }
  expect(secondSave.mapStats).toMatchObject({
    world_age_id: 'age_ice',
    is_world_ages_paused: true,
  });
});
