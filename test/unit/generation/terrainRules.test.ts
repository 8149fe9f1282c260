import * as fc from 'fast-check';
import { isBorderCell } from '../../../scripts/realMaps/connectedComponents';
import { SIZE_IDS } from '../../../src/world/generation/genParams';
import type { TileGrid } from '../../../src/world/tileGrid';
import { ELEVATION_COUNT } from '../../../src/world/tiles/elevation';
import { DEEP_OCEAN, TILES } from '../../../src/world/tiles/tileCatalog';
import { assertProperty, getWorld, seedArbitrary, settingsArbitrary } from './generatedWorlds';
import { countCells, hasInvalidHeight, isSpeckle } from './worldMeasurements';

const sizeArbitrary = fc.constantFrom(...SIZE_IDS);

function assertForWorlds(assertWorld: (world: TileGrid) => void): void {
  assertProperty(
    10,
    fc.property(seedArbitrary, settingsArbitrary, sizeArbitrary, (seed, settings, size) =>
      assertWorld(getWorld(seed, { ...settings, size })),
    ),
  );
}

function assertNoCell(isViolation: (world: TileGrid, cell: number) => boolean): void {
  assertForWorlds((world) => {
    expect(world.tiles.findIndex((_, cell) => isViolation(world, cell))).toBe(-1);
  });
}

function isLandCell({ tiles }: TileGrid, cell: number): boolean {
  return TILES[tiles[cell]].isLand;
}

describe('a world with any seed and settings', () => {
  it('has each height in the elevation of its tile', () => {
    assertNoCell(hasInvalidHeight);
  });

  it('has many heights within each elevation', () => {
    assertForWorlds(({ heights }) => {
      expect(new Set(heights).size).toBeGreaterThan(ELEVATION_COUNT * 10);
    });
  });

  it('has no deep ocean beside or diagonal to land', () => {
    assertNoCell(
      (world, cell) =>
        isLandCell(world, cell) &&
        [cell - world.width, cell, cell + world.width].some((center) =>
          [center - 1, center, center + 1].some(
            (neighbor) => world.tiles[neighbor] === DEEP_OCEAN.index,
          ),
        ),
    );
  });

  it('has no land on the edge of the map', () => {
    assertNoCell((world, cell) => isLandCell(world, cell) && isBorderCell(world, cell));
  });

  it('has no tile that differs from all its neighbours', () => {
    assertNoCell(isSpeckle);
  });

  it('has soil to settle on', () => {
    assertForWorlds((world) => {
      const soilCellCount = countCells(world, (tile) => tile.key.startsWith('soil'));
      expect(soilCellCount / world.tiles.length).toBeGreaterThan(0.02);
    });
  });
});
