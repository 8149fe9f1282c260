import type { CellRectangle } from '../../src/world/geometry';
import type { Kingdom } from '../../src/world/kingdoms/kingdom';
import type { PlayedWorld } from '../../src/world/project/playedWorld';
import type { WorldProject } from '../../src/world/project/worldProject';
import { createTileGrid, type TileGrid } from '../../src/world/tileGrid';
import { getDefaultHeight } from '../../src/world/tiles/elevation';
import { getTile } from '../../src/world/tiles/tileCatalog';
import { createTestProject } from './testWorlds';

export const GRASS_KEY = 'soil_low:grass_low';

export function createLandProject(
  overrides: Partial<WorldProject> = {},
  tileKey = GRASS_KEY,
): WorldProject {
  const { width = 100, height = 100 } = overrides;
  return createTestProject({ ...createTileGrid(width, height, getTile(tileKey)), ...overrides });
}

/** Paints the part of `area` that is inside `grid`, in place. */
export function fillArea<Grid extends TileGrid>(
  grid: Grid,
  area: CellRectangle,
  tileKey: string,
): Grid {
  const tile = getTile(tileKey);
  for (let y = area.y; y < Math.min(area.y + area.height, grid.height); y++) {
    const start = y * grid.width + area.x;
    const end = y * grid.width + Math.min(area.x + area.width, grid.width);
    grid.tiles.fill(tile.index, start, end);
    grid.heights.fill(getDefaultHeight(tile.elevation), start, end);
  }
  return grid;
}

/** The id equals the name. */
export function createKingdom(
  name: string,
  capitalX = 0,
  capitalY = 0,
  overrides: Partial<Kingdom> = {},
): Kingdom {
  return { id: name, name, race: 'human', bannerId: 0, capitalX, capitalY, ...overrides };
}

/** A played world with one kingdom, Oldrealm, whose capital is on cell 4, 4. */
export function createPlayedWorld(occupiedZones = [0]): PlayedWorld {
  const kingdom = {
    name: 'Oldrealm',
    speciesId: 'orc',
    colorId: 0,
    bannerBackgroundId: 1,
    bannerIconId: 52,
    population: 40,
    capital: { x: 4, y: 4 },
  };
  return { hasRecords: true, kingdoms: [kingdom], occupiedZones, laws: {} };
}

export function createIdGenerator(): () => string {
  let count = 0;
  return () => `kingdom-${++count}`;
}
