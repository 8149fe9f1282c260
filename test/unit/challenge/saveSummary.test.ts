import * as fc from 'fast-check';
import { summarizeSave } from '../../../src/world/challenge/saveSummary';
import { addKingdoms } from '../../../src/world/kingdoms/placeKingdoms';
import { PRESET_MODS } from '../../../src/world/mods/presetMods';
import type { WorldProject } from '../../../src/world/project/worldProject';
import { matchTile } from '../../../src/world/saveFormat/tileMatching';
import { createPlayedSaveFile } from '../../fakes/playedSaves';
import { createIdGenerator, createLandProject, fillArea } from '../../fakes/testKingdoms';
import { createGridArbitrary, createTestProject } from '../../fakes/testWorlds';
import { createMod } from '../mods/modFixtures';
import { exportProject, importProject, readWorldZip } from '../saveFormat/worldZipFixtures';

const CUSTOM_MOD = createMod('Famine', { world_law_hunger: true, age_sun: true });
const MODS = [...PRESET_MODS, CUSTOM_MOD];
const LAW_IDS = MODS.flatMap(({ laws }) => Object.keys(laws));

async function expectSummaryToMatchExport(project: WorldProject) {
  const { document } = await readWorldZip(
    await exportProject(project, { customMods: [CUSTOM_MOD] }),
  );
  const exportedCounts = new Map<string, number>();
  const runLengths = document.tileAmounts.flat();
  document.tileArray.flat().forEach((paletteIndex, runIndex) => {
    const { key } = matchTile(document.tileMap[paletteIndex]);
    exportedCounts.set(key, (exportedCounts.get(key) ?? 0) + runLengths[runIndex]);
  });
  const exportedLaws = new Map(
    document.worldLaws.list.map(({ name, boolVal }) => [name, boolVal !== false]),
  );

  const { tileCounts, kingdomCount, laws } = summarizeSave(project, [CUSTOM_MOD]);

  expect(new Map([...tileCounts].filter(([, count]) => count > 0))).toEqual(exportedCounts);
  expect(kingdomCount).toBe(document.kingdoms.length);
  expect(LAW_IDS.map((id) => laws[id])).toEqual(LAW_IDS.map((id) => exportedLaws.get(id)));
}

test('equals the export for any grid and stack of mods', async () => {
  const modIdsArbitrary = fc.shuffledSubarray(MODS.map(({ id }) => id));
  await fc.assert(
    fc.asyncProperty(createGridArbitrary(), modIdsArbitrary, (grid, modIds) =>
      expectSummaryToMatchExport(createTestProject({ ...grid, modIds })),
    ),
    { numRuns: 15 },
  );
});

test('equals the export of a padded world with kingdoms', async () => {
  await expectSummaryToMatchExport(addKingdoms(createLandProject(), 3, createIdGenerator()));
});

test('equals the export of an edited played world with one more kingdom and mods', async () => {
  const project = await importProject(createPlayedSaveFile());
  fillArea(project, { x: 50, y: 0, width: 20, height: 20 }, 'soil_low:desert_low');

  await expectSummaryToMatchExport({
    ...addKingdoms(project, 1, createIdGenerator()),
    modIds: ['total-chaos', 'immortal-civs'],
  });
});
