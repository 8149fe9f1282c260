import { inflateSync } from 'node:zlib';
import type { PNG } from 'pngjs';
import { AGE_IDS } from '../../../src/world/mods/ages';
import { LAWS } from '../../../src/world/mods/laws';
import { DEEP_OCEAN, getTile } from '../../../src/world/tiles/tileCatalog';
import { createOceanProject, exportAndRead } from './worldZipFixtures';

const SAND = getTile('sand');

function getPixelColor({ data, width }: PNG, x: number, y: number) {
  const offset = (y * width + x) * 4;
  return `#${data.toString('hex', offset, offset + 4).toUpperCase()}`;
}

function createSandProject(width: number, height: number) {
  const project = createOceanProject(width, height);
  project.tiles.fill(SAND.index);
  return project;
}

describe('map.wbox', () => {
  it('starts with the zlib header that the game writes', async () => {
    const { saveBytes } = await exportAndRead(createOceanProject());

    expect(saveBytes.toString('hex', 0, 2)).toBe('78da');
  });

  it('holds compact JSON without a byte order mark', async () => {
    const { saveBytes, document } = await exportAndRead(createOceanProject());

    expect(inflateSync(saveBytes).toString()).toBe(JSON.stringify(document));
  });

  it('states version 17 and the size in chunks', async () => {
    const { document } = await exportAndRead(createOceanProject(200, 65));

    expect(document).toMatchObject({ saveVersion: 17, width: 4, height: 2 });
  });

  it('centres the camera on the map', async () => {
    const { document } = await exportAndRead(createOceanProject(256, 128));

    expect(document).toMatchObject({ camera_pos_x: 128, camera_pos_y: 64, camera_zoom: 128 });
  });

  it('writes the top row of the project last', async () => {
    const project = createOceanProject();
    project.tiles[2] = SAND.index;

    const { document } = await exportAndRead(project);

    expect(document.tileMap).toEqual(['deep_ocean', 'sand']);
    expect(document.tileArray[63]).toEqual([0, 1, 0]);
    expect(document.tileAmounts[63]).toEqual([2, 1, 61]);
  });

  it('pads the right and the bottom with deep ocean', async () => {
    const { document } = await exportAndRead(createSandProject(60, 63));

    expect(document.tileMap).toEqual(['deep_ocean', 'sand']);
    expect(document.tileArray).toEqual([[0], ...Array<number[]>(63).fill([1, 0])]);
    expect(document.tileAmounts).toEqual([[64], ...Array<number[]>(63).fill([60, 4])]);
  });

  it('lists the laws and then the age switches', async () => {
    const { document } = await exportAndRead(createOceanProject());

    expect(document.worldLaws.list.map((entry) => entry.name)).toEqual([
      ...LAWS.map((law) => law.id),
      ...AGE_IDS,
    ]);
  });

  it.each([
    ['a law that is on', { name: 'world_law_hunger' }],
    ['a law that is off', { name: 'world_law_cursed_world', boolVal: false }],
    ['an age switch', { name: 'age_ice' }],
  ])('writes %s as %j', async (_, expectedEntry) => {
    const { document } = await exportAndRead(createOceanProject());

    expect(document.worldLaws.list).toContainEqual(expectedEntry);
  });

  it('starts in the first age of the cycle', async () => {
    const { mapStats } = (await exportAndRead(createOceanProject())).document;

    expect(mapStats.world_age_id).toBe(mapStats.world_ages_slots[0]);
  });

  it('keeps any characters of the name', async () => {
    const name = 'Мир "世界" \\ 🌍';

    const { document } = await exportAndRead({ ...createOceanProject(), name });

    expect(document.mapStats.name).toBe(name);
  });

  it('derives life_dna from the UTC hour of creation', async () => {
    const { document } = await exportAndRead(createOceanProject());

    expect(document.mapStats.life_dna).toBe(2026030405);
  });
});

describe('map.meta', () => {
  it('summarises the save with the export time in Unix seconds', async () => {
    const { metadata, document } = await exportAndRead(createOceanProject(128, 64));

    expect(Object.entries(metadata)).toEqual([
      ['saveVersion', 17],
      ['width', 2],
      ['height', 1],
      ['mapStats', document.mapStats],
      ['modsActive', []],
      ['timestamp', 1783501812.5],
    ]);
  });
});

describe('previews', () => {
  it('have one pixel per padded tile, and 32 by 32 pixels', async () => {
    const { preview, smallPreview } = await exportAndRead(createOceanProject(200, 65));

    expect([preview.width, preview.height]).toEqual([256, 128]);
    expect([smallPreview.width, smallPreview.height]).toEqual([32, 32]);
  });

  it.each(['preview', 'smallPreview'] as const)('%s has row 0 at the top', async (imageName) => {
    const image = (await exportAndRead(createSandProject(8, 8)))[imageName];

    expect(getPixelColor(image, 0, 0)).toBe(`${SAND.color}FF`);
    expect(getPixelColor(image, 0, image.height - 1)).toBe(`${DEEP_OCEAN.color}FF`);
  });
});
