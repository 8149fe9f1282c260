import * as fc from 'fast-check';
import { isBorderCell } from '../../../scripts/realMaps/connectedComponents';
import {
  DEFAULT_NATURALISE_PARAMS,
  type NaturaliseParams,
} from '../../../src/world/generation/sketch/naturaliseParams';
import { naturaliseSketch } from '../../../src/world/generation/sketch/naturaliseSketch';
import { runTaskSync } from '../../../src/world/task';
import type { TileGrid } from '../../../src/world/tileGrid';
import { ELEVATION } from '../../../src/world/tiles/elevation';
import { drawSketch } from '../../fakes/sketches';
import { GRASS_KEY } from '../../fakes/testKingdoms';
import { hashGrid } from './frozenWorlds';
import { assertProperty } from './generatedWorlds';
import {
  countCells,
  findLakes,
  findRegions,
  hasInvalidHeight,
  isLand,
  isSpeckle,
  isWater,
  measureAgreement,
  selectCells,
} from './worldMeasurements';

const SIDE = 256;
const SKETCH = drawSketch(SIDE, SIDE);

function naturaliseGrid(
  sketch: TileGrid,
  settings: Partial<NaturaliseParams> = {},
  seed = 'river42',
) {
  return runTaskSync(naturaliseSketch(sketch, seed, { ...DEFAULT_NATURALISE_PARAMS, ...settings }));
}

function getCell(xPercentage: number, yPercentage: number): number {
  return Math.floor((yPercentage * SIDE) / 100) * SIDE + Math.floor((xPercentage * SIDE) / 100);
}

describe.each(['river42', 'oak7', 'dune23'])('a sketch naturalised with seed %s', (seed) => {
  const world = naturaliseGrid(SKETCH, { mountains: 0, rivers: 0 }, seed);
  const landmasses = findRegions(world, isLand);
  const findLandmass = (x: number, y: number) =>
    landmasses.find((cells) => cells.includes(getCell(x, y)));

  it('has its land where it was drawn, with other coasts', () => {
    const agreement = measureAgreement(SKETCH, world, isLand);
    expect(agreement).toBeGreaterThan(0.8);
    expect(agreement).toBeLessThan(0.95);
  });

  it('keeps the lake', () => {
    expect(findLakes(world)[0].includes(getCell(35, 65))).toBe(true);
  });

  it('keeps the isthmus', () => {
    expect(landmasses[0].includes(getCell(84, 26))).toBe(true);
  });

  it('keeps the island apart', () => {
    expect(findLandmass(83, 74) === landmasses[1]).toBe(true);
  });

  it('has its mountains along the drawn range', () => {
    const cells = findRegions(world, (tile) => tile.elevation >= ELEVATION.mountains).flat();
    const nearCells = cells.filter((cell) => Math.abs(cell / SIDE / SIDE - 0.24) < 0.08);
    expect(nearCells.length / cells.length).toBeGreaterThan(0.9);
  });
});

describe('naturaliseSketch', () => {
  const world = naturaliseGrid(SKETCH);

  it('gives the same world for the same input', () => {
    expect(hashGrid(naturaliseGrid(SKETCH))).toBe(hashGrid(world));
  });

  it('leaves the sketch unchanged', () => {
    expect(hashGrid(SKETCH)).toBe(hashGrid(drawSketch(SIDE, SIDE)));
  });

  it('follows the sketch more closely with the coasts slider at 0', () => {
    expect(measureAgreement(SKETCH, naturaliseGrid(SKETCH, { coasts: 0 }), isLand)).toBeGreaterThan(
      measureAgreement(SKETCH, world, isLand),
    );
  });

  it('adds rivers that reach a sea or lake', () => {
    const dryWorld = naturaliseGrid(SKETCH, { rivers: 0 });
    const standingWater = selectCells(dryWorld, isWater);
    expect(countCells(world, isWater)).toBeGreaterThan(countCells(dryWorld, isWater));
    expect(
      findRegions(world, isWater).every((cells) => cells.some((cell) => standingWater[cell])),
    ).toBe(true);
  });

  it('grows no cape across the edge of the map', () => {
    const result = naturaliseGrid(drawSketch(SIDE, SIDE, [[GRASS_KEY, 3, 3, 97, 97]]), {
      coasts: 100,
    });
    const land = selectCells(result, isLand);
    expect(land.findIndex((value, cell) => value === 1 && isBorderCell(result, cell))).toBe(-1);
  });

  it.each([
    ['land', [[GRASS_KEY, 0, 0, 100, 100]], isLand],
    ['water', [], isWater],
  ] as const)('keeps a map that is all %s so', (_, boxes, predicate) => {
    const result = naturaliseGrid(drawSketch(64, 64, boxes), { rivers: 0 });
    expect(countCells(result, predicate)).toBe(64 * 64);
  });

  it('gives a valid grid of the same size for any width and height', () => {
    const sideLength = fc.integer({ min: 64, max: 400 });
    assertProperty(
      4,
      fc.property(sideLength, sideLength, (width, height) => {
        const result = naturaliseGrid(drawSketch(width, height));
        expect([result.width, result.tiles.length]).toEqual([width, width * height]);
        expect(
          result.tiles.findIndex(
            (_, cell) => hasInvalidHeight(result, cell) || isSpeckle(result, cell),
          ),
        ).toBe(-1);
      }),
    );
  });
});
