import { createRandom } from '../random';
import { ELEVATION, getDefaultHeight, getMinimumHeight } from '../tiles/elevation';
import type { Field, LandMask } from './field';
import { labelRegions, OCEAN_LABEL } from './regions';
import { createNoiseField, type NoiseSpectrum } from './valueNoise';

const SHELF_SPECTRUM: NoiseSpectrum = { frequency: 8, octaveCount: 4, persistence: 0.65 };

const SHORE_HEIGHT = getMinimumHeight(ELEVATION.shallowWater) + 6;
const ABYSS_HEIGHT = getDefaultHeight(ELEVATION.deepOcean) / 2;
/** Distance in cells from the coast at which the floor has dropped halfway to the abyss. */
const MEAN_SHELF_WIDTH = 3.6;
/** Lakes and lagoons are shallower: their shelf is wider, and their floor is coastal ocean. */
const LAKE_FLOOR_HEIGHT = getDefaultHeight(ELEVATION.coastalOcean);
const LAKE_FLOOR_VARIATION = 26;
const LAKE_SHELF_WIDTH = 4;

/** Writes the water cells of `heights`: a shelf of varying width that drops to the floor. */
export function shapeSeaFloor(
  seed: string,
  heights: Field,
  landMask: LandMask,
  coastDistance: Field,
): void {
  const noise = createNoiseField(createRandom(seed, 'sea floor'), SHELF_SPECTRUM);
  const { labels } = labelRegions(landMask);
  for (let index = 0, count = heights.length; index < count; index++) {
    if (!landMask[index]) {
      const isOcean = labels[index] === OCEAN_LABEL;
      const floorHeight = isOcean
        ? ABYSS_HEIGHT
        : LAKE_FLOOR_HEIGHT + noise[index] * LAKE_FLOOR_VARIATION;
      const widthFactor = 1 + noise[index];
      const shelfWidth =
        (isOcean ? MEAN_SHELF_WIDTH : LAKE_SHELF_WIDTH) * widthFactor * widthFactor;
      const offshore = coastDistance[index] / shelfWidth;
      heights[index] = floorHeight + (SHORE_HEIGHT - floorHeight) / (1 + offshore * offshore);
    }
  }
}
