import { scaleProgress, type Task } from '../task';
import { getMinimumHeight } from '../tiles/elevation';
import { getBiome, getTile } from '../tiles/tileCatalog';
import type { Tile } from '../tiles/tileTypes';
import { processRowsInSteps, TRANSPARENT_INDEX, type ColorLayer } from './cellLayers';
import { MAXIMUM_SEA_LEVEL, type HeightMapSettings, type PhotoSettings } from './photoSettings';

/** A tile, and the fraction of the water's or the land's luminance range at which it ends. */
type Band = readonly [tile: Tile, end: number];

const WATER_BANDS: readonly Band[] = [
  [getTile('deep_ocean'), 0.55],
  [getTile('close_ocean'), 0.82],
  [getTile('shallow_waters'), 1],
];
const LAND_BANDS: readonly Band[] = [
  [getTile('sand'), 0.08],
  [getTile('soil_low'), 0.4],
  [getTile('soil_high'), 0.67],
  [getTile('hills'), 0.82],
  [getTile('mountains'), 1],
];
const GRASS = getBiome('grass');
const GRASS_BY_SOIL_KEY: Partial<Record<string, Tile>> = {
  soil_low: GRASS.low,
  soil_high: GRASS.high,
};

const LUMINANCE_COUNT = 256;
/** The contrast stretch clips this fraction of the cells at each end. */
const CLIPPED_SHARE = 0.01;
/** A 4x4 Bayer matrix, as luminance offsets. */
const DITHER_OFFSETS = [-8, 0, -6, 2, 4, -4, 6, -2, -5, 3, -7, 1, 7, -1, 5, -3];

export interface HeightMapCells {
  readonly tiles: Uint8Array;
  readonly heights: Uint8Array;
}

/** Returns the tile and the height for `luminance`, from 0 to 255. */
function classifyLuminance(luminance: number, settings: HeightMapSettings): [Tile, number] {
  const brightness = (luminance + 0.5) / LUMINANCE_COUNT;
  const seaLevel = settings.seaLevel / MAXIMUM_SEA_LEVEL;
  const [bands, fraction] =
    brightness < seaLevel
      ? [WATER_BANDS, brightness / seaLevel]
      : [LAND_BANDS, (brightness - seaLevel) / (1 - seaLevel)];
  const bandIndex = bands.findIndex(([, end]) => fraction < end);
  const [tile, end] = bands[bandIndex];
  const start = bandIndex > 0 ? bands[bandIndex - 1][1] : 0;
  const minimumHeight = getMinimumHeight(tile.elevation);
  const heightCount = getMinimumHeight(tile.elevation + 1) - minimumHeight;
  const height = minimumHeight + Math.floor(((fraction - start) / (end - start)) * heightCount);
  return [settings.hasGrass ? (GRASS_BY_SOIL_KEY[tile.key] ?? tile) : tile, height];
}

/** Returns the luminances that the contrast stretch moves to 0 and 255. */
function findLuminanceRange(histogram: Uint32Array): [minimum: number, maximum: number] {
  let cellCount = 0;
  const cumulativeCounts = histogram.map((count) => (cellCount += count));
  const minimum = cumulativeCounts.findIndex((count) => count > cellCount * CLIPPED_SHARE);
  const maximum = cumulativeCounts.findIndex((count) => count >= cellCount * (1 - CLIPPED_SHARE));
  return minimum >= 0 && maximum > minimum ? [minimum, maximum] : [0, LUMINANCE_COUNT - 1];
}

function createLookupTables(histogram: Uint32Array, settings: HeightMapSettings): HeightMapCells {
  const white = LUMINANCE_COUNT - 1;
  const [minimum, maximum] = settings.isContrastStretched
    ? findLuminanceRange(histogram)
    : [0, white];
  const stretchedLuminances = new Uint8ClampedArray(LUMINANCE_COUNT).map(
    (_, luminance) => ((luminance - minimum) * white) / (maximum - minimum),
  );
  const cells = Array.from(stretchedLuminances, (luminance) =>
    classifyLuminance(settings.isInverted ? white - luminance : luminance, settings),
  );
  return {
    tiles: Uint8Array.from(cells, ([tile]) => tile.index),
    heights: Uint8Array.from(cells, ([, height]) => height),
  };
}

/** Returns each opaque cell's luminance, 0.299 R + 0.587 G + 0.114 B, and counts them. */
function* computeLuminances(layer: ColorLayer, histogram: Uint32Array): Task<Uint8ClampedArray> {
  const { words } = layer;
  const luminances = new Uint8ClampedArray(words.length);
  yield* processRowsInSteps(layer, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      const word = words[cell];
      if (word < 0) {
        luminances[cell] =
          0.299 * (word & 0xff) + 0.587 * ((word >> 8) & 0xff) + 0.114 * ((word >> 16) & 0xff);
        histogram[luminances[cell]]++;
      }
    }
  });
  return luminances;
}

/** Turns each cell's luminance into a height and its tile. */
export function* mapLuminance(layer: ColorLayer, settings: PhotoSettings): Task<HeightMapCells> {
  const { width, words } = layer;
  const { isDithered } = settings;
  const histogram = new Uint32Array(LUMINANCE_COUNT);
  const luminances = yield* scaleProgress(computeLuminances(layer, histogram), 0, 0.5);
  const { tiles: tileTable, heights: heightTable } = createLookupTables(histogram, settings);
  const tiles = new Uint8Array(words.length);
  const heights = new Uint8Array(words.length);

  function writeCells(start: number, end: number): void {
    for (let cell = start; cell < end; cell++) {
      if (isDithered) {
        luminances[cell] += DITHER_OFFSETS[4 * ((cell / width) & 3) + ((cell % width) & 3)];
      }
      const luminance = luminances[cell];
      tiles[cell] = words[cell] < 0 ? tileTable[luminance] : TRANSPARENT_INDEX;
      heights[cell] = heightTable[luminance];
    }
  }

  yield* scaleProgress(processRowsInSteps(layer, writeCells), 0.5, 1);
  return { tiles, heights };
}
