import { expect } from '@playwright/test';
import { captureScreen, test } from './screenshotTest';

test('real map', async ({ app, page }) => {
  await app.selectTab('Create');
  await app.tapButton(/^Real Map,/);
  await expect(page.getByRole('img', { name: 'Preview of Europe' })).toBeVisible();
  await captureScreen(app, 'real-map');

  await app.selectOption('Planet Earth');
  await app.selectOption('Large, 768×384');
  await captureScreen(app, 'real-map-planet');

  await app.tapButton(/^Data: /);
  await captureScreen(app, 'real-map-credits');
  await app.tapButton('Close');

  await app.selectOption('Asia');
  await app.setFault('storage-full');
  await app.tapButton('Create');
  await captureScreen(app, 'real-map-storage-full');

  await app.setFault('none');
  await app.tapButton('Create');
  await app.waitForEditor();
  await captureScreen(app, 'real-map-editor');
});
