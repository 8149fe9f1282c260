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

test('editor', async ({ app }) => {
  await app.createWorld('river42');
  await captureScreen(app, 'editor');
  await app.tapButton(/^All tiles/);
  await captureScreen(app, 'editor-all-tiles');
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
