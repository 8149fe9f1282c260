import { fillAgeCycle } from '../../../src/world/mods/ages';
import { playedWorldSchema } from '../../../src/world/project/playedWorld';
import { createTileGrid } from '../../../src/world/tileGrid';
import {
  createPlayedDocument,
  createPlayedSaveFile,
  formatPlayedSaveText,
  FRAGILE_JSON,
} from '../../fakes/playedSaves';
import { exportDocument, importPlayedWorld, listLosses } from './playedWorldFixtures';
import { addTestKingdoms, paintSquare } from './projectEdits';
import { listSaveProblems } from './saveChecks';
import {
  decodeSaveTerrain,
  exportAndRead,
  exportProject,
  importFile,
  importProject,
} from './worldZipFixtures';

const NO_RECORDS = { cities: [], actors_data: [], buildings: [], kingdoms: [], clans: [] };

describe('importing a played world', () => {
  it('summarises its kingdoms, zones, laws and ages with row 0 at the top', async () => {
    const { playedWorld } = await importPlayedWorld();

    expect(playedWorld).toEqual({
      hasRecords: true,
      kingdoms: [
        {
          name: 'Aldermark',
          speciesId: 'human',
          colorId: 7,
          bannerBackgroundId: 0,
          bannerIconId: 0,
          population: 2,
          capital: { x: 12, y: 116 },
        },
      ],
      occupiedZones: [14 * 16 + 1, 14 * 16 + 2, 13 * 16 + 1, 13 * 16 + 2],
      laws: { world_law_hunger: true, world_law_rebellions: false },
      ageCycle: createPlayedDocument().mapStats.world_ages_slots,
    });
  });

  it('gives a storable summary for fields of the wrong type', async () => {
    const kingdoms = [{ id: 'a', name: 4, color_id: 1e30, capitalID: 4 }];

    const { playedWorld } = await importPlayedWorld({
      kingdoms,
      cities: [{ id: 4, zones: [7, { x: -1 }] }],
    });

    expect(playedWorldSchema.parse(playedWorld).kingdoms).toMatchObject([
      { name: 'Unnamed kingdom', colorId: 0 },
    ]);
  });

  it.each([
    ['', 'Imported World'],
    [' Two\nlines\0', 'Two lines'],
    [`${'a'.repeat(39)}🌍`, 'a'.repeat(39)],
  ])('shows the name %j as %j and leaves it in the save', async (name, expectedName) => {
    const project = await importPlayedWorld({ mapStats: { name } });

    expect(project.name).toBe(expectedName);
    expect((await exportDocument(project)).mapStats.name).toBe(name);
  });

  it('takes only terrain and laws from an old version, with a notice', async () => {
    const saveBytes = createPlayedSaveFile({ saveVersion: 13, actors_data: 'other structure' });

    const document = await exportDocument(await importProject(saveBytes));

    expect((await importFile(saveBytes)).notice).toBe('oldVersion');
    expect(document).toMatchObject({ saveVersion: 17, actors_data: [], kingdoms: [] });
    expect(document.tileMap).toEqual(['soil_low', 'soil_low:grass_low', 'deep_ocean']);
    expect(document.worldLaws.list).toHaveLength(60);
    expect(document.worldLaws.list).toContainEqual({
      name: 'world_law_rebellions',
      boolVal: false,
    });
  });
});

describe('exporting a played world', () => {
  it('gives the same text when nothing was edited', async () => {
    expect((await exportAndRead(await importPlayedWorld())).saveText).toBe(formatPlayedSaveText());
  });

  it('keeps the spelling of unknown values inside everything that it changes', async () => {
    const flooded = paintSquare(await importPlayedWorld(), 'deep_ocean', 12, 115, 1);
    const project = { ...addTestKingdoms(flooded, 2), name: 'New', modIds: ['immortal-civs'] };

    const { saveText, document } = await exportAndRead(project);

    expect(document.mapStats.name).toBe('New');
    expect(saveText.split(FRAGILE_JSON)).toHaveLength(
      formatPlayedSaveText().split(FRAGILE_JSON).length,
    );
  });

  it('keeps a modded tile id on the cells that were not painted', async () => {
    const { saveBytes } = await exportAndRead(
      paintSquare(await importPlayedWorld(), 'sand', 0, 0, 1),
    );

    const { palette, cells } = decodeSaveTerrain(saveBytes);
    expect([palette[cells[0]], palette[cells[1]]]).toEqual(['sand', 'soil_low:modded_low']);
  });

  it('ends the frost of a cell that was painted', async () => {
    const project = paintSquare(await importPlayedWorld(), 'sand', 6, 127, 1);

    expect(await exportDocument(project)).toMatchObject({ frozen_tiles: [5] });
  });

  it('applies mods on top of its laws', async () => {
    const document = await exportDocument({
      ...(await importPlayedWorld()),
      modIds: ['immortal-civs'],
    });

    expect(document.worldLaws.list.map(({ name, boolVal }) => [name, boolVal])).toEqual([
      ['world_law_hunger', false],
      ['world_law_rebellions', false],
      ['modded_law', false],
      ['world_law_old_age', false],
    ]);
    expect(document.mapStats.world_age_id).toBe('age_moon');
  });

  it('restarts the ages at the current time for a new cycle', async () => {
    const ageCycle = fillAgeCycle(['age_ice']);

    const { mapStats } = await exportDocument({ ...(await importPlayedWorld()), ageCycle });

    expect(mapStats).toMatchObject({
      world_age_id: 'age_ice',
      world_ages_slots: ageCycle,
      is_world_ages_paused: true,
      world_age_started_at: 600.5,
    });
    expect(mapStats).not.toHaveProperty('world_age_slot_index');
  });

  it('stays paused in its current age when a mod takes another age out', async () => {
    const ageStats = { ...createPlayedDocument().mapStats, is_world_ages_paused: true };
    const project = await importPlayedWorld({ mapStats: ageStats });

    const { mapStats } = await exportDocument({ ...project, modIds: ['eternal-winter'] });

    expect(mapStats).toMatchObject({
      world_age_id: 'age_moon',
      world_ages_slots: fillAgeCycle(['age_hope', 'age_moon']),
      world_age_slot_index: 1,
      current_age_progress: 0.5,
      is_world_ages_paused: true,
    });
  });

  it('starts in the first slot when a mod takes its current age out', async () => {
    const sunStats = { world_age_id: 'age_sun', world_age_slot_index: 2 };
    const project = await importPlayedWorld({
      mapStats: { ...createPlayedDocument().mapStats, ...sunStats },
    });

    const { mapStats } = await exportDocument({ ...project, modIds: ['eternal-winter'] });

    expect(mapStats).toMatchObject({ world_age_id: 'age_hope', world_age_started_at: 600.5 });
    expect(mapStats).not.toHaveProperty('world_age_slot_index');
  });

  it('adds new kingdoms once, with fresh ids and free zones', async () => {
    const project = addTestKingdoms(await importPlayedWorld(), 3);

    const reimported = await importProject(await exportProject(project));
    const document = await exportDocument(reimported);

    expect(reimported.kingdoms).toEqual([]);
    expect(document.kingdoms.map(({ id }) => id)).toEqual([3, 9, 10, 11]);
    expect(listSaveProblems(document)).toEqual([]);
  });

  it('keeps edited heights through its zip', async () => {
    const project = await importPlayedWorld();
    project.heights[0] += 5;

    const { heights } = await importProject(await exportProject(project));

    expect(heights[0]).toBe(project.heights[0]);
  });

  it('counts its records in map.meta', async () => {
    const { metadata } = await exportAndRead(await importPlayedWorld());

    expect(metadata).toMatchObject({
      units: 3,
      population: 2,
      mobs: 1,
      structures: 3,
      kingdoms: 1,
    });
  });

  it('writes the new size of a resized world without records', async () => {
    const project = { ...(await importPlayedWorld(NO_RECORDS)), ...createTileGrid(200, 60) };

    const { document, saveText } = await exportAndRead(project);

    expect(document).toMatchObject({ width: 4, height: 1, camera_pos_x: 128, frozen_tiles: [] });
    expect(saveText).toContain(FRAGILE_JSON);
    expect(await importProject(await exportProject(project))).toMatchObject({ width: 256 });
    expect(listLosses(project)).toEqual([expect.stringContaining('tiles from game mods')]);
  });

  it('refuses a resized world with records', async () => {
    const project = { ...(await importPlayedWorld()), ...createTileGrid(64, 64) };

    await expect(exportProject(project)).rejects.toThrow('cannot be resized');
  });
});
