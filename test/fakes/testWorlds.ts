import * as fc from 'fast-check';
import type { Paint } from '../../src/world/editing/paint';
import {
  createProject,
  type ProjectDraft,
  type WorldProject,
} from '../../src/world/project/worldProject';
import { createTileGrid, type TileGrid } from '../../src/world/tileGrid';
import { getDefaultHeight, getMinimumHeight } from '../../src/world/tiles/elevation';
import { getTile, TILES } from '../../src/world/tiles/tileCatalog';
import type { Tile } from '../../src/world/tiles/tileTypes';
import { FIXED_TIME } from './fakeServices';

const TILE_BY_SYMBOL: Record<string, Tile> = {
  '.': getTile('deep_ocean'),
  '-': getTile('close_ocean'),
  '~': getTile('shallow_waters'),
  s: getTile('sand'),
  l: getTile('soil_low'),
  h: getTile('soil_high'),
  m: getTile('mountains'),
  g: getTile('soil_low:grass_low'),
  G: getTile('soil_high:grass_high'),
};

export const SAND_PAINT: Paint = { kind: 'tile', tile: TILE_BY_SYMBOL.s };

/** Builds a grid from one string per row, with the symbols of `TILE_BY_SYMBOL`. */
export function parseGrid(rows: string[]): TileGrid {
  const tiles = Array.from(rows.join(''), (symbol) => TILE_BY_SYMBOL[symbol]);
  return {
    width: rows[0].length,
    height: rows.length,
    tiles: Uint8Array.from(tiles, (tile) => tile.index),
    heights: Uint8Array.from(tiles, (tile) => getDefaultHeight(tile.elevation)),
  };
}

export function formatGrid({ width, height, tiles }: TileGrid): string[] {
  const symbolByIndex = new Map(
    Object.entries(TILE_BY_SYMBOL).map(([symbol, tile]) => [tile.index, symbol]),
  );
  return Array.from({ length: height }, (_, y) =>
    Array.from(
      tiles.subarray(y * width, (y + 1) * width),
      (index) => symbolByIndex.get(index) ?? '?',
    ).join(''),
  );
}

export function createDraft(name = 'Gaia', grid = createTileGrid(8, 8)): ProjectDraft {
  return { ...grid, name, source: 'generated' };
}

export function createTestProject(overrides: Partial<WorldProject> = {}): WorldProject {
  return { ...createProject(createDraft(), 'project-a', FIXED_TIME), ...overrides };
}

/** Grids of up to 24 cells a side, whose heights vary inside each tile's elevation level. */
export function createGridArbitrary(tiles = TILES): fc.Arbitrary<TileGrid> {
  const sideLength = fc.integer({ min: 1, max: 24 });
  const cell = fc.record({ tile: fc.constantFrom(...tiles), heightOffset: fc.nat(27) });
  return fc.tuple(sideLength, sideLength).chain(([width, height]) =>
    fc.array(cell, { minLength: width * height, maxLength: width * height }).map((cells) => ({
      width,
      height,
      tiles: Uint8Array.from(cells, ({ tile }) => tile.index),
      heights: Uint8Array.from(
        cells,
        ({ tile, heightOffset }) => getMinimumHeight(tile.elevation) + heightOffset,
      ),
    })),
  );
}
