import { FIELD_CELL_COUNT, type Field } from './field';
import type { Random } from './random';
import type { Steps } from './steps';
import { createNoise, type NoiseSpectrum } from './valueNoise';

const SHELF_SPECTRUM: NoiseSpectrum = { frequency: 7, octaveCount: 4, persistence: 0.6 };

const SHORE_HEIGHT = 70;
const ABYSS_HEIGHT = 8;
const SHELF_WIDTH = 4.2;
const SHELF_VARIATION = 1;

function lowerSeaFloor(coastDistance: Field, noise: Field): Field {
  const seaFloor = new Float32Array(FIELD_CELL_COUNT).fill(SHORE_HEIGHT);
  for (let index = 0, count = seaFloor.length; index < count; index++) {
    const distance = -coastDistance[index];
    if (distance > 0) {
      const scale = 1 + noise[index] * SHELF_VARIATION;
      const relativeDistance = distance / (SHELF_WIDTH * scale * scale);
      seaFloor[index] =
        ABYSS_HEIGHT + (SHORE_HEIGHT - ABYSS_HEIGHT) / (1 + relativeDistance * relativeDistance);
    }
  }
  return seaFloor;
}

export function* createSeaFloor(random: Random, coastDistance: Field): Steps<Field> {
  return lowerSeaFloor(coastDistance, yield* createNoise(random, SHELF_SPECTRUM));
}
