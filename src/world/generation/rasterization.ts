import { createTileGrid, type TileGrid } from '../tileGrid';
import { assignTiles } from './biomes';
import { upsampleField } from './field';
import { SIDE_LENGTH_BY_SIZE, type GenParams } from './genParams';
import type { Geography } from './geography';
import { createRandom } from './random';
import { carveRivers } from './riverChannels';
import { removeSpeckle } from './speckle';
import { processInStrips, type Steps } from './steps';
import { THEMES } from './themes';
import { writeTileHeights } from './tileHeights';
import { createNoise, type NoiseSpectrum } from './valueNoise';

const DETAIL_SPECTRUM: NoiseSpectrum = { frequency: 85, octaveCount: 2, persistence: 0.8 };

/** Turns `geography` into tiles at the size and in the theme of `params`. */
export function* rasterizeGeography(
  seed: string,
  params: GenParams,
  geography: Geography,
): Steps<TileGrid> {
  const side = SIDE_LENGTH_BY_SIZE[params.size];
  const detail = yield* createNoise(createRandom(seed, 'detail'), DETAIL_SPECTRUM, side);
  const coastDistance = upsampleField(geography.coastDistance, side);
  yield;
  const samples = { coastDistance, heights: upsampleField(geography.heights, side), detail };
  yield;
  const grid = createTileGrid(side, side);
  yield* processInStrips(side, (rows) => writeTileHeights(grid.heights, samples, rows));
  yield* assignTiles(grid, THEMES[params.theme], geography.climate, detail);
  carveRivers(grid, geography.rivers);
  yield;
  removeSpeckle(grid);
  return grid;
}
