import { createRandom } from '../random';
import { scaleProgress, type Task } from '../task';
import { createTileGrid, type TileGrid } from '../tileGrid';
import { processInStrips } from '../batches';
import { assignTiles } from './biomes';
import { createUpsampledLayer, sumLayers, type Field } from './field';
import type { ThemeId } from './genParams';
import type { Geography } from './geography';
import { carveRivers } from './riverChannels';
import { removeSpeckle } from './speckle';
import { THEMES } from './themes';
import { writeTileHeights } from './tileHeights';
import { createOctaves, type NoiseSpectrum } from './valueNoise';

const DETAIL_SPECTRUM: NoiseSpectrum = { frequency: 85, octaveCount: 2, persistence: 0.8 };

/** Writes the heights of `grid`, and returns the detail noise of each tile. */
function* rasterizeHeights(seed: string, geography: Geography, grid: TileGrid): Task<Field> {
  const side = grid.width;
  const detail = new Float32Array(side * side);
  const detailLayers = createOctaves(createRandom(seed, 'detail'), DETAIL_SPECTRUM, side);
  const coastLayer = createUpsampledLayer(geography.coastDistance, side);
  const heightLayer = createUpsampledLayer(geography.heights, side);
  yield 0;
  yield* processInStrips(grid, (rows) => {
    const samples = {
      coastDistance: sumLayers([coastLayer], rows),
      heights: sumLayers([heightLayer], rows),
      detail: sumLayers(detailLayers, rows),
    };
    detail.set(samples.detail, rows.start * side);
    writeTileHeights(grid.heights.subarray(rows.start * side, rows.end * side), samples);
  });
  return detail;
}

/** Turns `geography` into a square of tiles. `side` is at least that of a small world. */
export function* rasterizeGeography(
  seed: string,
  theme: ThemeId,
  geography: Geography,
  side: number,
): Task<TileGrid> {
  yield 0;
  const grid = createTileGrid(side, side);
  const detail = yield* scaleProgress(rasterizeHeights(seed, geography, grid), 0, 0.55);
  yield* scaleProgress(assignTiles(grid, THEMES[theme], geography.climate, detail), 0.55, 0.8);
  yield* scaleProgress(carveRivers(grid, geography.rivers), 0.8, 0.9);
  yield* scaleProgress(
    processInStrips(grid, (rows) => removeSpeckle(grid, rows)),
    0.9,
    1,
  );
  return grid;
}
