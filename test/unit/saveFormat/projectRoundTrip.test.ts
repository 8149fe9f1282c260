import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as fc from 'fast-check';
import { createRandomSetup } from '../../../scripts/sampleWorlds';
import { DEFAULT_GEN_PARAMS } from '../../../src/world/generation/genParams';
import { createGeneratedDraft } from '../../../src/world/generation/generatedDraft';
import { listAlliances, listWars } from '../../../src/world/kingdoms/relations';
import { fillAgeCycle } from '../../../src/world/mods/ages';
import { createProject } from '../../../src/world/project/worldProject';
import { createRandom } from '../../../src/world/random';
import { exportSlotFiles } from '../../../src/world/saveFormat/slotFiles';
import { getElevationOfHeight } from '../../../src/world/tiles/elevation';
import { TILES } from '../../../src/world/tiles/tileCatalog';
import { encodePngOnNode } from '../../../scripts/nodePngEncoder';
import { createPlayedSaveFile } from '../../fakes/playedSaves';
import { createMod } from '../mods/modFixtures';
import { addTestKingdoms, paintSquare } from './projectEdits';
import { listSaveProblems } from './saveChecks';
import {
  CREATION_TIME,
  createOceanProject,
  createZip,
  EXPORT_TIME,
  exportAndRead,
  exportProject,
  importFile,
  readWorldZip,
} from './worldZipFixtures';

const FROST_MOD = createMod('Frost', { world_law_forever_cold: true, world_law_hunger: false });

/** Grassland of any size with squares of any tile on it. */
const mapArbitrary = fc
  .record({
    width: fc.integer({ min: 40, max: 150 }),
    height: fc.integer({ min: 40, max: 150 }),
    squares: fc.array(
      fc.record({ tile: fc.constantFrom(...TILES), x: fc.nat(), y: fc.nat(), side: fc.nat(30) }),
    ),
  })
  .map(({ width, height, squares }) => {
    const project = createOceanProject(width, height);
    const grassSide = Math.min(width, height);
    paintSquare(project, 'soil_low:grass_low', width - grassSide, height - grassSide, grassSide);
    squares.forEach(({ tile, x, y, side }) =>
      paintSquare(project, tile.key, x % (width - side), y % (height - side), side),
    );
    return { ...project, heights: project.heights.map((value, index) => value + (index % 11)) };
  });

function createSettledProject() {
  return addTestKingdoms(paintSquare(createOceanProject(100, 70), 'soil_low', 0, 0, 70), 2);
}

describe('a world zip', () => {
  it('is consistent and imports to the same project, for any map, kingdoms and mods', () =>
    fc.assert(
      fc.asyncProperty(mapArbitrary, fc.nat(), async (map, seed) => {
        const generated = createGeneratedDraft(`seed${seed}`, DEFAULT_GEN_PARAMS, map);
        const { draft, customMods } = createRandomSetup(generated, createRandom(`${seed}`));
        const project = createProject(draft, 'id', CREATION_TIME);

        const zipBytes = await exportProject(project, { customMods });

        const { document } = await readWorldZip(zipBytes);
        expect(listSaveProblems(document)).toEqual([]);
        expect(document.kingdoms).toMatchObject(
          project.kingdoms.map(({ name, race }) => ({ name, original_actor_asset: race })),
        );
        expect(document.wars).toHaveLength(listWars(project).length);
        expect(document.alliances).toHaveLength(listAlliances(project).length);
        const imported = await importFile(zipBytes);
        const { tiles, heights, ...details } = imported.draft;
        expect({ ...project, tiles: 0, heights: 0, source: 'import' }).toMatchObject(details);
        expect(details).toMatchObject({ seed: project.seed, ageCycle: project.ageCycle });
        expect([Buffer.compare(tiles, map.tiles), Buffer.compare(heights, map.heights)]).toEqual([
          0, 0,
        ]);
        expect(imported.customMods).toEqual(customMods);
      }),
      { numRuns: 25 },
    ));

  it('has the laws of its mods, the later mod winning, and its age cycle', async () => {
    const modIds = ['immortal-civs', 'frost', 'deleted'];
    const customMods = [{ ...FROST_MOD, laws: { ...FROST_MOD.laws, world_law_old_age: true } }];
    const project = { ...createOceanProject(), modIds, ageCycle: fillAgeCycle(['age_ice']) };

    const { document } = await readWorldZip(await exportProject(project, { customMods }));

    expect(document.worldLaws.list).toEqual(
      expect.arrayContaining([
        { name: 'world_law_forever_cold' },
        { name: 'world_law_old_age' },
        { name: 'world_law_hunger', boolVal: false },
      ]),
    );
    expect(document.mapStats).toMatchObject({
      world_age_id: 'age_ice',
      is_world_ages_paused: true,
    });
  });

  it('holds no custom mod that the world does not use', async () => {
    const zipBytes = await exportProject(createOceanProject(), { customMods: [FROST_MOD] });

    expect((await readWorldZip(zipBytes)).manifest.customMods).toEqual([]);
  });

  it('has the same save as a direct export', async () => {
    const project = createSettledProject();

    const files = await exportSlotFiles(project, {
      exportTime: EXPORT_TIME,
      encodePng: encodePngOnNode,
      customMods: [],
    });

    expect(Buffer.from(files['map.wbox'])).toEqual((await exportAndRead(project)).saveBytes);
  });

  it('is refused for a capital under water', async () => {
    const project = paintSquare(createSettledProject(), 'deep_ocean', 0, 0, 70);

    await expect(exportProject(project)).rejects.toThrow('must be on land');
  });

  it('imports whole with manifest version 1', async () => {
    const { draft, notice } = await importFile(
      readFileSync(path.join(__dirname, '../../fixtures/world-manifest-v1.zip')),
    );

    expect(draft).toMatchObject({
      name: 'First Release',
      width: 3,
      height: 2,
      seed: 'river42',
      genParams: { layout: 'continents' },
      heights: Uint8Array.of(90, 120, 3, 255, 180, 60),
    });
    expect(TILES[draft.tiles[3]].key).toBe('summit');
    expect([draft.playedWorld, notice]).toEqual([undefined, undefined]);
  });
});

describe('an altered manifest', () => {
  async function importWithManifest(overrides: object, replacedSave?: Uint8Array) {
    const { saveBytes, manifest } = await exportAndRead(createSettledProject());
    const manifestText = JSON.stringify({ ...manifest, ...overrides });
    return importFile(
      await createZip({
        'a/save1/map.wbox': replacedSave ?? saveBytes,
        'a/terraquill.json': manifestText,
      }),
    );
  }

  const [kingdom] = createSettledProject().kingdoms;

  it.each([
    ['a later version', { formatVersion: 3 }],
    ['another checksum', { saveAdler32: 1 }],
    ['a huge size', { width: 1e9 }],
    ['a size that cuts off land', { width: 65 }],
    ['truncated heights', { heights: '////' }],
    ['heights that are not base64', { heights: '?' }],
    ['fewer kingdoms than the save', { kingdoms: [kingdom] }],
    ['a repeated kingdom id', { kingdoms: [kingdom, kingdom] }],
    ['a capital outside the map', { kingdoms: [kingdom, { ...kingdom, id: 'b', capitalX: 100 }] }],
    ['a relation to an unknown kingdom', { relations: [{ a: kingdom.id, b: 'x', state: 'war' }] }],
    ['a mod that claims to be a preset', { customMods: [{ ...FROST_MOD, preset: true }] }],
  ])('with %s is ignored, and the save is kept as a played world', async (_, overrides) => {
    const { draft, notice } = await importWithManifest(overrides);

    expect(notice).toBe('ignoredManifest');
    expect(draft.playedWorld?.kingdoms).toHaveLength(2);
  });

  it('is ignored beside a save that was replaced', async () => {
    expect((await importWithManifest({}, createPlayedSaveFile())).draft.name).toBe('Old Empire');
  });

  it('cannot bring in unknown laws, unknown mods or a mod twice', async () => {
    const customMods = [{ ...FROST_MOD, laws: { ...FROST_MOD.laws, invented_law: true } }];

    const world = await importWithManifest({ customMods, modIds: ['frost', 'unknown', 'frost'] });

    expect([world.draft.modIds, world.customMods]).toEqual([['frost'], [FROST_MOD]]);
  });

  it('cannot give a cell a height outside the level of its tile', async () => {
    const { heights } = (await exportAndRead(createOceanProject(100, 70))).manifest;

    const { draft } = await importWithManifest({ heights });

    expect(getElevationOfHeight(draft.heights[0])).toBe(TILES[draft.tiles[0]].elevation);
  });
});
