import * as fc from 'fast-check';
import { addModTerrain, hasModTerrain } from '../../../src/world/mods/modTerrain';
import { CAPITAL_CLEARANCE, type SettledGrid } from '../../../src/world/mods/patchPlacement';
import { runTaskSync } from '../../../src/world/task';
import { createTileGrid } from '../../../src/world/tileGrid';
import { getElevationOfHeight } from '../../../src/world/tiles/elevation';
import { getTile, TILES } from '../../../src/world/tiles/tileCatalog';
import { createKingdom, fillArea } from '../../fakes/testKingdoms';

const WIDTH = 128;
const HEIGHT = 96;
const RIVER_X = 60;

/** Grassland with a river from top to bottom. */
function createWorld(overrides: Partial<SettledGrid> = {}): SettledGrid {
  const grid = createTileGrid(WIDTH, HEIGHT, getTile('soil_low:grass_low'));
  fillArea(grid, { x: RIVER_X, y: 0, width: 1, height: HEIGHT }, 'shallow_waters');
  return { ...grid, kingdoms: [], ...overrides };
}

describe.each(['lava', 'tumor'] as const)('%s', (terrainId) => {
  function listChangedCells(world: SettledGrid, seed: string) {
    const { tiles, heights } = runTaskSync(addModTerrain(world, terrainId, seed)) ?? world;
    return [...tiles.keys()]
      .filter((index) => tiles[index] !== world.tiles[index])
      .map((index) => ({
        x: index % WIDTH,
        y: Math.floor(index / WIDTH),
        isHeightValid: getElevationOfHeight(heights[index]) === TILES[tiles[index]].elevation,
      }));
  }

  it('is added to a copy of the map', () => {
    const world = createWorld();
    const grid = runTaskSync(addModTerrain(world, terrainId, 'seed'));

    expect(grid && hasModTerrain(grid, terrainId)).toBe(true);
    expect(hasModTerrain(world, terrainId)).toBe(false);
  });

  it('covers a small part of the land, away from the capital and the water', () => {
    fc.assert(
      fc.property(
        fc.string(),
        fc.nat(WIDTH - 1),
        fc.nat(HEIGHT - 1),
        (seed, capitalX, capitalY) => {
          const kingdom = createKingdom('A', capitalX, capitalY);
          const cells = listChangedCells(createWorld({ kingdoms: [kingdom] }), seed);
          const invalidCells = cells.filter(
            ({ x, y, isHeightValid }) =>
              !isHeightValid ||
              Math.abs(x - RIVER_X) <= 1 ||
              Math.hypot(x - capitalX, y - capitalY) < CAPITAL_CLEARANCE,
          );

          expect(invalidCells).toEqual([]);
          expect(cells.length / (WIDTH * HEIGHT)).toBeGreaterThan(0.02);
          expect(cells.length / (WIDTH * HEIGHT)).toBeLessThan(0.25);
        },
      ),
      { numRuns: 15 },
    );
  });

  it('stays out of the zones of a played world', () => {
    const occupiedZones = Array.from({ length: (WIDTH / 8) * 6 }, (_, index) => index);
    const playedWorld = { hasRecords: true, kingdoms: [], laws: {}, occupiedZones };
    const cells = listChangedCells(createWorld({ playedWorld }), 'seed');

    expect(cells).not.toEqual([]);
    expect(cells.filter(({ y }) => y < 6 * 8)).toEqual([]);
  });

  it('has no room on an ocean', () => {
    const ocean = createWorld(createTileGrid(WIDTH, HEIGHT));

    expect(runTaskSync(addModTerrain(ocean, terrainId, 'seed'))).toBeUndefined();
  });
});
