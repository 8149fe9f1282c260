import * as fc from 'fast-check';
import { suggestColorKey } from '../../../src/world/photo/colorKey';
import { DEFAULT_PLACEMENT, type Placement } from '../../../src/world/photo/photoSettings';
import { runTaskSync } from '../../../src/world/task';
import { createTileGrid, copyGrid } from '../../../src/world/tileGrid';
import { createPicture, parsePicture } from '../../fakes/testPictures';
import { createGridArbitrary, formatGrid, parseGrid } from '../../fakes/testWorlds';
import { findInvalidHeightCell } from '../generation/worldMeasurements';
import { listTileKeys, mapPicture } from './photoMaps';

const createSandPicture = (width: number, height: number) =>
  createPicture(width, height, () => [0xf7, 0xe8, 0x98]);

function placeOnOcean(rows: string[], sideLength: number, changes: Partial<Placement>) {
  const placement = { ...DEFAULT_PLACEMENT, ...changes };
  const ocean = createTileGrid(sideLength, sideLength);
  return formatGrid(mapPicture(parsePicture(rows), { placement }, ocean));
}

describe('a new world', () => {
  it.each([
    { width: 40, height: 30, size: 'small', expectedSize: [256, 192] },
    { width: 9, height: 16, size: 'medium', expectedSize: [216, 384] },
    { width: 1152, height: 1, size: 'large', expectedSize: [576, 1] },
  ] as const)('of $width x $height pixels at $size is $expectedSize', (testCase) => {
    const { width, height, size, expectedSize } = testCase;
    const grid = mapPicture(createSandPicture(width, height), { size });
    expect([grid.width, grid.height]).toEqual(expectedSize);
  });

  it('is a square when cropped', () => {
    const placement = { ...DEFAULT_PLACEMENT, framing: 'crop' } as const;
    const grid = mapPicture(parsePicture(['msg']), { placement });
    expect([grid.width, grid.height, listTileKeys(grid)]).toEqual([256, 256, ['sand']]);
  });

  it('is filled to its edges at any aspect ratio', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 700 }),
        fc.integer({ min: 1, max: 9 }),
        (width, height) => {
          expect(listTileKeys(mapPicture(createSandPicture(width, height)))).toEqual(['sand']);
        },
      ),
      { numRuns: 25 },
    );
  });
});

describe('scaling', () => {
  it('enlarges pixel art without blur', () => {
    expect(placeOnOcean(['sm', 'gs'], 4, {})).toEqual(['ssmm', 'ssmm', 'ggss', 'ggss']);
  });

  it('reduces flat artwork without blended edges', () => {
    expect(placeOnOcean(Array<string>(4).fill('sssm'), 2, {})).toEqual(['sm', 'sm']);
  });

  it('averages the pixels of a photograph', () => {
    const picture = createPicture(2, 2, (x, y) => [0x41 + 100 * x - 50, 0x45 + 100 * y - 50, 0x45]);
    expect(formatGrid(mapPicture(picture, {}, createTileGrid(1, 1)))).toEqual(['m']);
  });
});

describe('the placement', () => {
  it('centres a fitted picture', () => {
    expect(placeOnOcean(['smg'], 3, {})).toEqual(['...', 'smg', '...']);
  });

  it('keeps a small picture inside the map', () => {
    const placement = { scalePercentage: 50, offsetX: 5, offsetY: -5 };
    expect(placeOnOcean(['s'], 2, placement)).toEqual(['.s', '..']);
  });

  it('keeps a cropped picture over the whole map', () => {
    const placement = { framing: 'crop', offsetX: 5 } as const;
    expect(placeOnOcean(['smg', 'msg'], 2, placement)).toEqual(['sm', 'ms']);
  });
});

describe('an overlay', () => {
  it('gives a biome the level of each cell', () => {
    const grid = mapPicture(parsePicture(['ggggg']), {}, parseGrid(['.slhm']));
    expect(formatGrid(grid)).toEqual(['gggGG']);
  });

  it('keeps the height of a cell whose level stays', () => {
    const world = parseGrid(['h']);
    world.heights[0] += 5;
    expect(mapPicture(parsePicture(['g']), {}, world).heights).toEqual(world.heights);
  });

  it('leaves the world as it is under transparent pixels', () => {
    const grid = mapPicture(parsePicture(['ss_ss']), { isCleanedUp: true }, parseGrid(['llmll']));
    expect(formatGrid(grid)).toEqual(['ssmss']);
  });

  it('gives valid cells and leaves its input unchanged for any settings', () => {
    const picture = createPicture(9, 7, (x, y) => [31 * x, 40 * y, 97 * x * y, 255 - 20 * x]);
    const colorKey = runTaskSync(suggestColorKey(picture));
    const offset = fc.double({ min: -2, max: 2, noNaN: true });
    const settingsArbitrary = fc.record({
      mode: fc.constantFrom('nearest-biome', 'height-map', 'color-key'),
      isCleanedUp: fc.boolean(),
      isDithered: fc.boolean(),
      placement: fc.record({
        framing: fc.constantFrom('fit', 'crop'),
        scalePercentage: fc.nat(300),
        offsetX: offset,
        offsetY: offset,
      }),
    });
    fc.assert(
      fc.property(createGridArbitrary(), settingsArbitrary, (world, settings) => {
        const originalWorld = copyGrid(world);
        const grid = mapPicture(picture, { ...settings, colorKey }, world);
        expect(findInvalidHeightCell(grid)).toBe(-1);
        expect(world).toEqual(originalWorld);
      }),
      { numRuns: 60 },
    );
  });
});
