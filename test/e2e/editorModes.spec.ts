import { expect } from '@playwright/test';
import { test, type AppDriver } from './appDriver';
import { findCells, readTileRows } from './installedSave';

/** This size covers the 390 x 844 screen when it is as wide as the screen, and is then centred. */
const MAP_SIZE = { width: 200, height: 440 };
const SCALE = 390 / MAP_SIZE.width;
const TOP = (844 - MAP_SIZE.height * SCALE) / 2;

function getScreenPoint(cellX: number, cellY: number) {
  return { x: (cellX + 0.5) * SCALE, y: TOP + (cellY + 0.5) * SCALE };
}

async function installAndReadRows(app: AppDriver) {
  return readTileRows((await app.installWorld(1)).zip, 1);
}

test.beforeEach(async ({ app }) => {
  await app.createOcean(MAP_SIZE.width, MAP_SIZE.height);
  await app.tapButton('Got it');
  await app.selectSmallestBrush();
  await app.selectTab('Ground');
  await app.selectOption('Sand');
});

test('replace mode changes only the sand under a stroke over sand and soil', async ({
  app,
  page,
}) => {
  await app.dragFinger(getScreenPoint(40, 200), getScreenPoint(49, 200));
  await app.selectOption('Low Soil');
  await app.dragFinger(getScreenPoint(50, 200), getScreenPoint(59, 200));
  await app.toggleSwitch('Replace mode');
  await page
    .getByRole('radiogroup', { name: 'On this map' })
    .getByRole('radio', { name: 'Sand' })
    .tap();
  await expect(page.getByText('Paint only over')).toBeHidden();
  await app.selectTab('Biomes');
  await app.selectOption('Desert');
  await app.dragFinger(getScreenPoint(30, 200), getScreenPoint(70, 200));

  expect((await installAndReadRows(app))[200].slice(39, 61)).toEqual([
    'deep_ocean',
    ...Array<string>(10).fill('soil_low:desert_low'),
    ...Array<string>(10).fill('soil_low'),
    'deep_ocean',
  ]);
});

test('a dot at x=10 on a 200-wide map is mirrored to x=189', async ({ app }) => {
  await app.tapButton('Mirror off');
  await app.dragFinger(getScreenPoint(10, 220));
  expect(findCells(await installAndReadRows(app), 'sand')).toEqual([
    { x: 10, y: 220 },
    { x: 189, y: 220 },
  ]);
});
