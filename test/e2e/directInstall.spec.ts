import { expect } from '@playwright/test';
import { test } from './appDriver';
import { setGameDirectoryFault } from './gameDirectoryFaults';

test('Android 10 replaces a slot, restores it, and saves a zip when a write fails', async ({
  app,
  page,
}) => {
  await page.goto('/?os=android10');
  await app.createWorld('river42', ['Small']);
  await app.tapButton('Install');
  await app.selectOption('Slot 1');
  await app.tapButton('Install');
  await app.tapButton('Choose folder');
  await expect(page.getByText('Slot 1 holds “Avalon”')).toBeInViewport();

  await app.tapButton('Install');
  await expect(page.getByText('Installed in slot 1')).toBeInViewport();
  await app.tapButton('Restore');
  await expect(page.getByRole('radio', { name: 'Slot 1, taken by Avalon' })).toBeVisible();

  await setGameDirectoryFault(page, 'write-error');
  const { fileName } = await app.receiveZip('Install');
  await expect(page.getByText('Could not write save; saved a zip instead')).toBeInViewport();
  await expect(page.getByText(`${fileName} is in Downloads`)).toBeInViewport();
});
