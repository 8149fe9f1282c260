import { ProjectRepository } from '../../src/services/projects/projectRepository';
import type { WorldProject } from '../../src/world/project/worldProject';
import type { AppDriver } from '../../test/e2e/appDriver';
import { createMemoryFileStorage } from '../../test/fakes/fakeServices';
import { drawSketch } from '../../test/fakes/sketches';
import { createKingdom } from '../../test/fakes/testKingdoms';
import { createTestProject } from '../../test/fakes/testWorlds';
import { captureScreen, test } from './screenshotTest';

/** Writes the project into the preview's IndexedDB, which is quicker than drawing it by touch. */
async function openProject(app: AppDriver, overrides: Partial<WorldProject>): Promise<void> {
  const files = new Map<string, Uint8Array>();
  await new ProjectRepository(createMemoryFileStorage(files)).saveProject(
    createTestProject(overrides),
  );
  await app.getButton('Create').first().waitFor();
  await app.page.evaluate(
    async (entries) => {
      const request = indexedDB.open('keyval-store');
      await new Promise((resolve) => (request.onsuccess = resolve));
      const transaction = request.result.transaction('keyval', 'readwrite');
      entries.forEach(([path, bytes]) => transaction.objectStore('keyval').put(bytes, path));
      await new Promise((resolve) => (transaction.oncomplete = resolve));
    },
    [...files],
  );
  await app.page.reload();
  await app.getWorldCard().tap();
  await app.waitForEditor();
}

test('naturalise', async ({ app, page }) => {
  await openProject(app, drawSketch(384, 384));
  await app.selectEditorAction('Naturalise');
  await app.waitForPreview();
  await captureScreen(app, 'naturalise');
  await app.selectOption('Before');
  await captureScreen(app, 'naturalise-before');
  await app.selectOption('Fantasy');
  await page.getByText(/^Your land, lakes/).scrollIntoViewIfNeeded();
  await app.waitForPreview();
  await captureScreen(app, 'naturalise-sliders');
  await app.tapButton('Apply');
  await captureScreen(app, 'naturalise-applied');
});

test('naturalise a wide map with a capital at sea', async ({ app }) => {
  await openProject(app, { ...drawSketch(512, 256), kingdoms: [createKingdom('Atlantis')] });
  await app.selectEditorAction('Naturalise');
  await app.waitForPreview();
  await captureScreen(app, 'naturalise-capital-warning');
});

test('naturalise without land', async ({ app }) => {
  await openProject(app, drawSketch(256, 256, []));
  await app.selectEditorAction('Naturalise');
  await captureScreen(app, 'naturalise-no-land');
});
