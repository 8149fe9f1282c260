import { expect } from '@playwright/test';
import { captureScreen, test } from './screenshotTest';

test('install', async ({ app, page }) => {
  await app.createWorld('river42');
  await app.tapButton('Install');
  await app.selectOption('Slot 3');
  await captureScreen(app, 'install');
  await app.setFault('storage-full');
  await app.tapButton('Install');
  await expect(page.getByText('The zip was not saved')).toBeVisible();
  await captureScreen(app, 'install-storage-full');
  await app.setFault('none');
  await app.receiveZip('Install');
  await captureScreen(app, 'install-saved');
  await app.tapButton('On a PC');
  await captureScreen(app, 'install-pc');

  await page.goto('/?os=ios');
  await app.getWorldCard().tap();
  await app.tapButton('Install');
  await captureScreen(app, 'install-ios');
  await app.receiveZip('Share');
  await captureScreen(app, 'install-ios-shared');

  await page.goto('/');
  await app.getWorldCard().tap();
  await app.tapButton('Install');
  await app.setFault('no-response');
  await app.tapButton('Install');
  await captureScreen(app, 'install-in-progress');
});
