import { expect } from '@playwright/test';
import { chooseFile, openImportScreen } from '../../test/e2e/importDriver';
import { placeKingdoms } from '../../test/e2e/kingdomActions';
import { createPlayedDocument, createPlayedSaveFile } from '../../test/fakes/playedSaves';
import { createKingdom, createLandProject } from '../../test/fakes/testKingdoms';
import { exportProject } from '../../test/unit/saveFormat/worldZipFixtures';
import { captureScreen, LONGEST_NAME, test } from './screenshotTest';

test('played world', async ({ app }) => {
  const { kingdoms } = createPlayedDocument();
  const trees = Array.from({ length: 500 }, (_, index) => ({
    id: 100 + index,
    asset_id: 'tree_green_1',
    mainX: 30 + ((index * 7) % 61),
    mainY: (index * 13) % 127,
  }));
  await openImportScreen(app);
  await chooseFile(
    app,
    createPlayedSaveFile({
      buildings: trees,
      kingdoms: [
        ...kingdoms,
        { id: 4, name: LONGEST_NAME, original_actor_asset: 'civ_crystal_golem', color_id: 40 },
        { id: 5 },
      ],
    }),
  );
  await app.tapButton('Import');
  await app.tapButton('Kingdoms');
  await captureScreen(app, 'kingdoms-from-game');
  await placeKingdoms(app, 2);
  await captureScreen(app, 'kingdoms-from-game-and-new');
  await app.tapButton('Back');
  await app.tapButton('Install');
  await expect(app.page.getByText(/in the way of a new town/)).toBeVisible();
  await captureScreen(app, 'install-new-town-losses');
});

test('naturalise a played world', async ({ app, page }) => {
  await openImportScreen(app);
  await chooseFile(app, createPlayedSaveFile());
  await app.tapButton('Import');
  await app.selectEditorAction('Naturalise');
  await app.waitForPreview();
  await page.getByText(/^Only the land that you added/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'naturalise-played-world');
});

test('kingdom problems', async ({ app, page }) => {
  const kingdoms = [
    createKingdom('Western Wolfmere Marches', 50, 50),
    createKingdom('Avalon', 80, 80),
  ];
  await openImportScreen(app);
  await chooseFile(app, await exportProject(createLandProject({ kingdoms })));
  await app.tapButton('Import');
  await app.waitForEditor();
  await app.tapButton('Got it');
  await app.selectOption('Eraser');
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  await app.dragFinger({ x: width / 2, y: height / 2 });
  await app.tapButton('Kingdoms');
  await captureScreen(app, 'kingdoms-problems');
});
