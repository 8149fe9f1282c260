import { expect } from '@playwright/test';
import type { AppDriver } from '../../test/e2e/appDriver';
import { captureScreen, test } from './screenshotTest';

async function paintStroke(app: AppDriver): Promise<void> {
  await app.dragFinger(
    { x: 90, y: 300 },
    { x: 130, y: 260 },
    { x: 180, y: 290 },
    { x: 220, y: 340 },
  );
}

async function showPalette(app: AppDriver): Promise<void> {
  if (await app.getButton('Show palette').isVisible()) {
    await app.tapButton('Show palette');
  }
}

test('editor views and sheets', async ({ app, page }) => {
  await app.createWorld('river42');
  await app.tapButton('Got it');
  await app.toggleSwitch('Terrain view');
  await app.toggleSwitch('Chunk grid');
  await captureScreen(app, 'editor-terrain-and-grid');
  await app.toggleSwitch('Terrain view');
  await app.toggleSwitch('Replace mode');
  await captureScreen(app, 'editor-replace-target');
  await app.tapButton('Close');
  await app.tapButton('More');
  await captureScreen(app, 'editor-more');
  await app.tapButton('Statistics');
  await captureScreen(app, 'editor-statistics');
  await app.tapButton('Close');
  await app.selectEditorAction('Resize');
  await page.getByRole('textbox', { name: 'Width' }).fill('5000');
  await captureScreen(app, 'editor-resize-invalid');
  await page.getByRole('textbox', { name: 'Width' }).fill('600');
  await app.selectOption('Left');
  await captureScreen(app, 'editor-resize');
  await app.tapButton('Resize');
  await captureScreen(app, 'editor-resized');
});

test('editor tools', async ({ app, page }) => {
  await app.createOcean(200, 200);
  await app.tapButton('Got it');
  await showPalette(app);
  await app.toggleSwitch('Coast');
  await app.tapButton('Mirror off');
  await app.dragFinger({ x: 60, y: 210 }, { x: 90, y: 190 }, { x: 130, y: 220 });
  await app.selectOption('Shapes');
  await app.selectOption('Ellipse');
  await app.holdTouches([[{ x: 30, y: 290 }], [{ x: 130, y: 350 }]]);
  await captureScreen(app, 'editor-ellipse-and-loupe');
  await app.liftFingers();
  await app.selectOption('Polygon');
  for (const point of [
    { x: 170, y: 270 },
    { x: 250, y: 300 },
    { x: 200, y: 345 },
  ]) {
    await app.dragFinger(point);
  }
  await captureScreen(app, 'editor-polygon');
  await app.tapButton('Apply');
  await app.selectOption('Height');
  await app.dragFinger({ x: 60, y: 320 }, { x: 100, y: 320 });
  await captureScreen(app, 'editor-height');

  await app.selectEditorAction('Copy');
  await app.holdTouches([[{ x: 15, y: 270 }], [{ x: 150, y: 370 }]]);
  await captureScreen(app, 'editor-copy');
  await app.liftFingers();
  await app.dragFinger({ x: 100, y: 300 }, { x: 120, y: 440 });
  await app.tapButton('Rotate');
  await captureScreen(app, 'editor-paste');
  await app.tapButton('Close');

  for (const mirrorLabel of ['Mirror left-right', 'Mirror top-bottom', 'Mirror both ways']) {
    await app.tapButton(mirrorLabel);
  }
  await app.toggleSwitch('Coast');
  await app.selectEditorAction('Text');
  await page.getByRole('textbox', { name: 'Text' }).fill('Hi Ж');
  await captureScreen(app, 'editor-text-dialog');
  await page.getByRole('textbox', { name: 'Text' }).fill('Ærø Bay 7!');
  await app.tapButton('Place');
  await app.dragFinger({ x: 150, y: 420 });
  await captureScreen(app, 'editor-text');
});

test('editor', async ({ app }) => {
  await app.createWorld('river42');
  await captureScreen(app, 'editor-first-use');
  await app.tapButton('Got it');
  await showPalette(app);
  await captureScreen(app, 'editor');
  await app.tapButton('All tiles');
  await captureScreen(app, 'editor-all-tiles');
  await app.page.getByRole('searchbox').fill('nothing');
  await captureScreen(app, 'editor-all-tiles-no-match');
  await app.page.getByRole('searchbox').fill('c');
  await captureScreen(app, 'editor-all-tiles-search');
  await app.page.getByRole('dialog').getByRole('radio', { name: 'Candy' }).tap();
  await paintStroke(app);
  await app.tapButton('Show whole map');
  await captureScreen(app, 'editor-whole-map');
  await app.tapButton(/^(Hide|Show) palette$/);
  await app.performTouches([
    [
      { x: 170, y: 330 },
      { x: 200, y: 360 },
    ],
    [
      { x: 60, y: 200 },
      { x: 310, y: 490 },
    ],
  ]);
  await captureScreen(app, 'editor-zoomed-tray-toggled');

  await app.setFault('storage-full');
  await paintStroke(app);
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen(app, 'editor-storage-full');
  await app.tapButton('Back');
  await captureScreen(app, 'worlds-storage-full');

  await app.setFault('none');
  await app.tapButton('Retry');
  await expect(app.getButton('Retry')).toBeHidden();
  await app.setFault('read-error');
  await app.getWorldCard().tap();
  await captureScreen(app, 'editor-error');
  await app.setFault('no-response');
  await app.tapButton('Try again');
  await captureScreen(app, 'editor-loading');
});
