/**
 * Jest does not load the .mjs build of d3-geo, so this selects the UMD build.
 * @jest-environment-options {"customExportConditions": ["node", "umd"]}
 */
import * as fc from 'fast-check';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { encodeStoredGrid } from '../../../scripts/realMaps/gridEncoding';
import { SIZE_IDS } from '../../../src/world/generation/genParams';
import { loadRealMap } from '../../../src/world/realMaps/loadRealMap';
import { getRealMapSize, REGION_IDS } from '../../../src/world/realMaps/regions';
import { decodeStoredGrid } from '../../../src/world/realMaps/storedGrid';
import { runTaskSync } from '../../../src/world/task';
import type { TileGrid } from '../../../src/world/tileGrid';
import { DEEP_OCEAN, TILES } from '../../../src/world/tiles/tileCatalog';
import { findInvalidHeightCell } from '../generation/worldMeasurements';
import { listFailingMaps } from './realMapFixtures';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../../assets/real-maps');

/** Counts the cells, away from the border, for which `isMatch` holds. */
function countInnerCells(
  { tiles, width, height }: TileGrid,
  isMatch: (tile: number, neighbors: number[]) => boolean,
) {
  let cellCount = 0;
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
      const neighbors = [
        tiles[index - 1],
        tiles[index + 1],
        tiles[index - width],
        tiles[index + width],
      ];
      cellCount += isMatch(tiles[index], neighbors) ? 1 : 0;
    }
  }
  return cellCount;
}

describe('every bundled map', () => {
  it('has the dimensions that the picker shows', () => {
    for (const regionId of REGION_IDS) {
      for (const size of SIZE_IDS) {
        const { width, height, heights } = runTaskSync(loadRealMap(regionId, size));
        expect({ width, height }).toEqual(getRealMapSize(regionId, size));
        expect(heights.length).toBe(width * height);
      }
    }
  });

  it('has heights in the elevation level of their tiles', () => {
    const failingMaps = listFailingMaps(
      REGION_IDS,
      ({ grid }) => findInvalidHeightCell(grid) === -1,
    );
    expect(failingMaps).toEqual([]);
  });

  it('has no deep ocean beside land', () => {
    const deepOceanIndex = DEEP_OCEAN.index;
    const isLand = TILES.map((tile) => tile.isLand);
    const isDeepCoast = (tile: number, neighbors: number[]) =>
      isLand[tile] && neighbors.includes(deepOceanIndex);
    expect(
      listFailingMaps(REGION_IDS, ({ grid }) => countInnerCells(grid, isDeepCoast) === 0),
    ).toEqual([]);
  });

  it('has no tile that differs from all four neighbours', () => {
    const isIsolated = (tile: number, neighbors: number[]) => !neighbors.includes(tile);
    expect(
      listFailingMaps(REGION_IDS, ({ grid }) => countInnerCells(grid, isIsolated) === 0),
    ).toEqual([]);
  });
});

it('keeps the grids and previews under 4 MB', () => {
  const byteCount = readdirSync(ASSET_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .map((fileName) => statSync(path.join(ASSET_DIRECTORY, fileName)).size)
    .reduce((sum, size) => sum + size);
  expect(byteCount).toBeLessThan(4_000_000);
});

it('gives an unedited map after an earlier copy was edited', () => {
  const firstDraft = runTaskSync(loadRealMap('oceania', 'small'));
  const expectedTiles = firstDraft.tiles.slice();
  firstDraft.tiles.fill(DEEP_OCEAN.index);
  expect(Buffer.compare(runTaskSync(loadRealMap('oceania', 'small')).tiles, expectedTiles)).toBe(0);
});

it('evaluates only the grid that is requested', () => {
  const evaluateGrid = jest.fn(() => encodeStoredGrid(runTaskSync(loadRealMap('asia', 'small'))));
  jest.isolateModules(() => {
    jest.doMock('../../../assets/real-maps/grids/africa-small.json', evaluateGrid);
    const isolated = jest.requireActual<{ loadRealMap: typeof loadRealMap }>(
      '../../../src/world/realMaps/loadRealMap',
    );
    runTaskSync(isolated.loadRealMap('africa', 'medium'));
    expect(evaluateGrid).not.toHaveBeenCalled();
    runTaskSync(isolated.loadRealMap('africa', 'small'));
    expect(evaluateGrid).toHaveBeenCalledTimes(1);
    jest.dontMock('../../../assets/real-maps/grids/africa-small.json');
  });
});

it('decodes any grid that the build script encodes', () => {
  const runArbitrary = fc.tuple(fc.nat(TILES.length - 1), fc.integer({ min: 1, max: 600 }));
  fc.assert(
    fc.property(fc.array(runArbitrary, { minLength: 1 }), (runs) => {
      const tiles = Uint8Array.from(
        runs.flatMap(([tile, length]) => Array<number>(length).fill(tile)),
      );
      const grid = {
        width: tiles.length,
        height: 1,
        tiles,
        heights: tiles.map((tile, index) => tile + index),
      };
      expect(runTaskSync(decodeStoredGrid(encodeStoredGrid(grid)))).toEqual(grid);
    }),
    { numRuns: 20 },
  );
});
