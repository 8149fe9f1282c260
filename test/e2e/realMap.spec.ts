import { expect } from '@playwright/test';
import { createMapFrame, locateCell } from '../../scripts/realMaps/mapFrame';
import { test } from './appDriver';
import { readTileRows } from './installedSave';

test('a real map of Africa installs with the Sahara in its place', async ({ app }) => {
  await app.selectTab('Create');
  await app.tapButton(/^Real Map,/);
  await app.selectOption('Africa');
  await app.selectOption('Small, 256×256');
  await app.tapButton('Create');
  await app.waitForEditor();

  const rows = await readTileRows((await app.installWorld(1)).zip, 1);
  const sahara = locateCell(createMapFrame('africa', 'small'), [0, 22]);
  expect(rows).toHaveLength(256);
  expect(sahara && rows[sahara.y][sahara.x]).toContain('desert');
});
