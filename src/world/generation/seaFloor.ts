import { ELEVATION, getDefaultHeight, getMinimumHeight } from '../tiles/elevation';
import type { Field } from './field';
import { createRandom } from './random';
import type { Steps } from './steps';
import { createNoise, type NoiseSpectrum } from './valueNoise';

const SHELF_SPECTRUM: NoiseSpectrum = { frequency: 8, octaveCount: 4, persistence: 0.65 };

const SHORE_HEIGHT = getMinimumHeight(ELEVATION.shallowWater) + 6;
const ABYSS_HEIGHT = getDefaultHeight(ELEVATION.deepOcean) / 2;
/** Distance in cells from the coast at which the floor has dropped halfway to the abyss. */
const MEAN_SHELF_WIDTH = 3.6;

function lowerSeaFloor(heights: Field, coastDistance: Field, noise: Field): void {
  for (let index = 0, count = heights.length; index < count; index++) {
    if (coastDistance[index] < 0) {
      const widthFactor = 1 + noise[index];
      const offshore = coastDistance[index] / (MEAN_SHELF_WIDTH * widthFactor * widthFactor);
      heights[index] = ABYSS_HEIGHT + (SHORE_HEIGHT - ABYSS_HEIGHT) / (1 + offshore * offshore);
    }
  }
}

/** Writes the water cells of `heights`: a shelf of varying width that drops to the deep ocean. */
export function* shapeSeaFloor(seed: string, heights: Field, coastDistance: Field): Steps<void> {
  const noise = yield* createNoise(createRandom(seed, 'sea floor'), SHELF_SPECTRUM);
  lowerSeaFloor(heights, coastDistance, noise);
}
