import { expect } from '@playwright/test';
import { AUTOSAVE_DELAY_MILLISECONDS } from '../../src/services/projects/autosaveQueue';
import { test, type AppDriver } from './appDriver';
import { findCells, readTileRows } from './installedSave';

/** The editor opens with the 384-cell map centred and as tall as the 390 x 844 screen. */
const INITIAL_SCALE = 844 / 384;
const INITIAL_LEFT = (390 - 844) / 2;
const LAVA_ID = 'lava0';

function getScreenPoint(cellX: number, cellY: number) {
  return { x: INITIAL_LEFT + (cellX + 0.5) * INITIAL_SCALE, y: (cellY + 0.5) * INITIAL_SCALE };
}

async function installAndFindLava(app: AppDriver) {
  return findCells(await readTileRows((await app.installWorld(1)).zip, 1), LAVA_ID);
}

/** The natural theme has no lava, so every lava cell in a save was painted. */
test.beforeEach(async ({ app }) => {
  await app.createWorld('river42');
  await app.tapButton('Got it');
  await app.selectTab('Ground');
  await app.selectOption('Red Lava');
  await app.selectSmallestBrush();
});

test('painted cells survive a reload and reach the zip at their position', async ({
  app,
  page,
}) => {
  await app.dragFinger(getScreenPoint(130, 100), getScreenPoint(150, 100));
  await app.dragFinger(getScreenPoint(240, 200));
  await page.waitForTimeout(3 * AUTOSAVE_DELAY_MILLISECONDS);
  await page.reload();
  await app.getWorldCard().tap();
  await app.waitForEditor();

  const strokeCells = Array.from({ length: 21 }, (_, offset) => ({ x: 130 + offset, y: 100 }));
  expect(await installAndFindLava(app)).toEqual([...strokeCells, { x: 240, y: 200 }]);
});

test('the canvas shows a stroke and its undo by a two-finger tap', async ({ app }) => {
  const point = getScreenPoint(240, 200);
  const originalColor = await app.readScreenColor(point);
  await app.dragFinger(point);
  await expect.poll(async () => (await app.readScreenColor(point)).red).toBeGreaterThan(200);
  await app.tapWithFingers({ x: 100, y: 300 }, { x: 160, y: 300 });
  await expect.poll(() => app.readScreenColor(point)).toEqual(originalColor);
});

test('after a pinch, a tap paints the cell under the finger and nothing else', async ({ app }) => {
  const { x, y } = getScreenPoint(192, 150);
  await app.performTouches([
    [{ x: x - 20, y }],
    [
      { x: x - 20, y },
      { x: x + 20, y },
    ],
    [
      { x: x - 80, y },
      { x: x + 80, y },
    ],
  ]);
  await app.dragFinger({ x: x + 10 * 4 * INITIAL_SCALE, y: y - 5 * 4 * INITIAL_SCALE });
  expect(await installAndFindLava(app)).toEqual([{ x: 202, y: 145 }]);
});

test('the Move tool pans with one finger', async ({ app }) => {
  await app.selectEditorAction('Move');
  await app.dragFinger(getScreenPoint(150, 100), getScreenPoint(200, 120));
  await app.selectOption('Brush');
  await app.dragFinger(getScreenPoint(200, 120));
  expect(await installAndFindLava(app)).toEqual([{ x: 150, y: 100 }]);
});
