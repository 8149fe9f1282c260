import type { Task } from '../task';
import { createTileGrid, type TileGrid } from '../tileGrid';
import { getDefaultHeight } from '../tiles/elevation';
import { getBiome, getTile } from '../tiles/tileCatalog';
import { SIDE_LENGTH_BY_SIZE, type GenParams } from './genParams';
import { createRandom, pickNumber } from './random';

const TILES_FROM_CENTER = [
  getTile('mountains'),
  getBiome('grass').high,
  getBiome('grass').low,
  getTile('sand'),
  getTile('shallow_waters'),
  getTile('close_ocean'),
];

export function* generateWorld(seed: string, params: GenParams): Task<TileGrid> {
  const side = SIDE_LENGTH_BY_SIZE[params.size];
  const grid = createTileGrid(side, side);
  const random = createRandom(seed, params.layout);
  const bandWidth = side * (pickNumber(random, 0.03, 0.05) + params.land / 4000);
  for (let y = 0; y < side; y++) {
    for (let x = 0; x < side; x++) {
      const distance = Math.sqrt((x - side / 2) * (x - side / 2) + (y - side / 2) * (y - side / 2));
      const band = Math.floor(distance / bandWidth);
      if (band < TILES_FROM_CENTER.length) {
        grid.tiles[y * side + x] = TILES_FROM_CENTER[band].index;
        grid.heights[y * side + x] = getDefaultHeight(TILES_FROM_CENTER[band].elevation);
      }
    }
    yield (y + 1) / side;
  }
  return grid;
}
