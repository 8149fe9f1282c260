import { expect } from '@playwright/test';
import { ProjectRepository } from '../../src/services/projects/projectRepository';
import { setGameDirectoryFault } from '../../test/e2e/gameDirectoryFaults';
import { createMemoryFileStorage } from '../../test/fakes/fakeServices';
import { createFloodedProject } from '../../test/fakes/floodedProject';
import { captureScreen, LONGEST_NAME, test } from './screenshotTest';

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
  await app.tapButton(/Try USB$/);
  await captureScreen(app, 'install-usb');
  await app.tapButton('Close');
  await app.tapButton('On a PC');
  await captureScreen(app, 'install-pc');

  await page.goto('/?os=ios');
  await app.getWorldCard().tap();
  await app.tapButton('Install');
  await captureScreen(app, 'install-ios');
  await app.receiveZip('Send zip');
  await captureScreen(app, 'install-ios-shared');

  await page.goto('/');
  await app.getWorldCard().tap();
  await app.tapButton('Install');
  await app.selectOption('Slot 3');
  await app.setFault('no-response');
  await app.tapButton('Install');
  await captureScreen(app, 'install-in-progress');
});

test('direct install', async ({ app, page }) => {
  await page.goto('/?os=android10');
  await app.createWorld('river42');
  await app.tapButton('Install');
  await app.selectOption('Slot 2');
  await captureScreen(app, 'install-direct');
  await app.tapButton('Install');
  await captureScreen(app, 'install-direct-grant');
  await setGameDirectoryFault(page, 'wrong-directory');
  await app.tapButton('Choose folder');
  await captureScreen(app, 'install-direct-wrong-directory');
  await app.tapButton('Choose folder');
  await captureScreen(app, 'install-direct-taken');
  await app.setFault('storage-full');
  await app.tapButton('Install');
  await expect(page.getByText('Could not back up the slot')).toBeVisible();
  await captureScreen(app, 'install-direct-backup-failed');
  await app.setFault('none');
  await app.tapButton('Install');
  await expect(page.getByText('Installed in slot 2')).toBeVisible();
  await captureScreen(app, 'install-direct-installed');

  await app.selectOption('Slot 1, taken by Avalon');
  await setGameDirectoryFault(page, 'write-error');
  await app.receiveZip('Install');
  await captureScreen(app, 'install-direct-zip-instead');
  await app.selectOption('Slot 3');
  await app.tapButton('Backups');
  await captureScreen(app, 'install-direct-backups');
  await app.tapButton('Delete the backup of Avalon');
  await captureScreen(app, 'install-direct-delete-backup');
  await app.tapButton('Cancel');
  await app.tapButton('Close');
  await setGameDirectoryFault(page, 'revoked');
  await app.tapButton('Install');
  await expect(page.getByText(/no longer has access/)).toBeVisible();
  await captureScreen(app, 'install-direct-revoked');
});

test('check before install', async ({ app, page }) => {
  const files = new Map<string, Uint8Array>();
  await new ProjectRepository(createMemoryFileStorage(files)).saveProject({
    ...createFloodedProject(),
    name: LONGEST_NAME,
  });
  await expect(page.getByText('No worlds yet')).toBeVisible();
  await page.evaluate(
    (entries) =>
      new Promise((resolve) => {
        const request = indexedDB.open('keyval-store');
        request.onsuccess = () => {
          const transaction = request.result.transaction('keyval', 'readwrite');
          entries.forEach(({ path, bytes }) =>
            transaction.objectStore('keyval').put(Uint8Array.from(bytes), path),
          );
          transaction.oncomplete = () => resolve(undefined);
        };
      }),
    Array.from(files, ([path, bytes]) => ({ path, bytes: [...bytes] })),
  );
  await page.reload();
  await app.getWorldCard().tap();
  await app.tapButton('Install');
  await captureScreen(app, 'install-problems');
  await app.tapButton('Move capital');
  await expect(page.getByText('Ready for slot 1')).toBeVisible();
  await captureScreen(app, 'install-losses');
});
