import type { Task } from '../task';
import { createTileGrid, type TileGrid } from '../tileGrid';
import { assignTiles, createTileTable } from './biomes';
import { simulateClimate } from './climate';
import { measureCoastDistance } from './coastDistance';
import { traceDrainage } from './drainage';
import { upsampleField } from './field';
import { SIDE_LENGTH_BY_SIZE, type GenParams } from './genParams';
import { createLandMask } from './landMask';
import { createUplift } from './mountainRanges';
import { createRandom } from './random';
import { erodeRelief, levelRelief } from './relief';
import { carveRivers } from './riverChannels';
import { traceRivers } from './riverNetwork';
import { createSeaFloor } from './seaFloor';
import { removeSpeckle } from './speckle';
import { reportProgress, type Steps } from './steps';
import { THEMES } from './themes';
import { computeTileHeights } from './tileHeights';
import { createNoise } from './valueNoise';

function* runStages(seed: string, params: GenParams): Steps<TileGrid> {
  const landMask = yield* createLandMask(seed, params);
  const coastDistance = measureCoastDistance(landMask);
  yield;
  const uplift = yield* createUplift(createRandom(seed, 'mountains', params.layout), coastDistance);
  const drainage = yield* traceDrainage(createRandom(seed, 'drainage'), coastDistance, uplift);
  yield;
  const surface = levelRelief(erodeRelief(landMask, uplift, drainage), landMask, params.mountains);
  yield;
  const seaFloor = yield* createSeaFloor(createRandom(seed, 'sea floor'), coastDistance);
  const climate = yield* simulateClimate(seed, params, landMask, surface);
  yield;
  const rivers = traceRivers(drainage, landMask, climate.rainfall, params.rivers);
  yield;
  const side = SIDE_LENGTH_BY_SIZE[params.size];
  const detail = yield* createNoise(
    createRandom(seed, 'detail'),
    { frequency: 75, octaveCount: 2, persistence: 0.8 },
    side,
  );
  const grid = createTileGrid(side, side);
  const a = upsampleField(coastDistance, side);
  yield;
  const b = upsampleField(surface, side);
  yield;
  const c = upsampleField(seaFloor, side);
  yield;
  computeTileHeights(grid.heights, a, b, c, detail, 0, side * side);
  yield;
  const temperature = upsampleField(climate.temperature, side);
  yield;
  const rainfall = upsampleField(climate.rainfall, side);
  yield;
  assignTiles(
    grid,
    createTileTable(THEMES[params.theme]),
    { temperature, rainfall },
    detail,
    0,
    side * side,
  );
  yield;
  carveRivers(grid, rivers);
  yield;
  removeSpeckle(grid);
  return grid;
}

export function generateWorld(seed: string, params: GenParams): Task<TileGrid> {
  return reportProgress(runStages(seed, params), 60);
}
