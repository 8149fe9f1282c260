import { expect } from '@playwright/test';
import { createGeneratedDraft } from '../../src/world/generation/generatedDraft';
import { generateWorld } from '../../src/world/generation/generateWorld';
import { DEFAULT_GEN_PARAMS, type GenParams } from '../../src/world/generation/genParams';
import { createProject, type WorldProject } from '../../src/world/project/worldProject';
import { runTaskSync } from '../../src/world/task';
import { chooseFile, openImportScreen } from '../../test/e2e/importDriver';
import { createPlayedSaveFile } from '../../test/fakes/playedSaves';
import { addTestKingdoms } from '../../test/unit/saveFormat/projectEdits';
import {
  createZip,
  exportAndRead,
  exportProject,
} from '../../test/unit/saveFormat/worldZipFixtures';
import { captureScreen, LONGEST_NAME, test } from './screenshotTest';

function createWorld(kingdomCount: number, overrides: Partial<GenParams> = {}): WorldProject {
  const params = { ...DEFAULT_GEN_PARAMS, ...overrides };
  const draft = createGeneratedDraft(
    'river42',
    params,
    runTaskSync(generateWorld('river42', params)),
  );
  return addTestKingdoms(createProject(draft, 'id', new Date()), kingdomCount);
}

test('import', async ({ app, page }) => {
  const world = { ...createWorld(12), name: LONGEST_NAME, modIds: ['tiny-towns', 'wild-nature'] };
  const { saveBytes, document } = await exportAndRead(
    createWorld(0, { layout: 'ring-atoll', theme: 'candy' }),
  );

  await openImportScreen(app);
  await captureScreen(app, 'import');
  await chooseFile(app, saveBytes.subarray(0, 100));
  await captureScreen(app, 'import-not-recognised');
  await chooseFile(app, await exportProject(world));
  await expect(app.getButton('Import')).toBeVisible();
  await captureScreen(app, 'import-world-zip');
  await app.setFault('storage-full');
  await app.tapButton('Import');
  await captureScreen(app, 'import-storage-full');
  await app.setFault('none');
  await app.tapButton('Cancel');

  const items = Array.from({ length: 1_500_000 }, (_, id) => ({ id, asset_id: 'sword' }));
  await chooseFile(
    app,
    await createZip({
      'saves/save1/map.wbox': (await exportAndRead(world)).saveBytes,
      'saves/save2/map.wbox': saveBytes,
      'saves/save3/map.wbox': 'damaged',
      'saves/save4/map.wbax': JSON.stringify({ ...document, saveVersion: 13 }),
      'saves/save10/map.wbox': createPlayedSaveFile({ items }),
    }),
  );
  await expect(app.getButton(/^save4, .*×/)).toBeVisible();
  await captureScreen(app, 'import-slots');
  await app.tapButton(/^save1,/);
  await expect(app.getButton('Import')).toBeVisible();
  await captureScreen(app, 'import-played-world');
  await app.tapButton('Other worlds');
  await app.tapButton(/^save4,/);
  await expect(app.getButton('Import')).toBeVisible();
  await captureScreen(app, 'import-old-version');
  await app.tapButton('Other worlds');
  await app.devTools.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await app.tapButton(/^save10,/);
  await expect(page.getByRole('progressbar', { name: 'Reading the world' })).toBeVisible();
  await captureScreen(app, 'import-in-progress');
});
