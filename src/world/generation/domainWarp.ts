import { FIELD_CELL_COUNT, FIELD_SIDE, getSide, SAMPLE_MARGIN, type Field } from './field';
import type { Random } from './random';
import type { Steps } from './steps';
import { createNoise, type NoiseSpectrum } from './valueNoise';

/** A displacement from -1 to 1 on each axis for each field cell. */
export interface DomainWarp {
  readonly offsetsX: Field;
  readonly offsetsY: Field;
}

const WARP_SPECTRUM: NoiseSpectrum = { frequency: 4.5, octaveCount: 4, persistence: 0.55 };

export function* createDomainWarp(random: Random): Steps<DomainWarp> {
  const offsetsX = yield* createNoise(random, WARP_SPECTRUM);
  const offsetsY = yield* createNoise(random, WARP_SPECTRUM);
  return { offsetsX, offsetsY };
}

/** Resamples `source`, of any side, at positions displaced by up to `amplitude` map widths. */
export function warpField(source: Field, warp: DomainWarp, amplitude: number): Field {
  const { offsetsX, offsetsY } = warp;
  const side = FIELD_SIDE;
  const sourceSide = getSide(source);
  const scale = sourceSide / side;
  const displacement = amplitude * sourceSide;
  const limit = sourceSide - SAMPLE_MARGIN;
  const warped = new Float32Array(FIELD_CELL_COUNT);
  for (let y = 0, index = 0; y < side; y++) {
    for (let x = 0; x < side; x++, index++) {
      let sourceX = x * scale + offsetsX[index] * displacement;
      let sourceY = y * scale + offsetsY[index] * displacement;
      sourceX = sourceX < 0 ? 0 : sourceX > limit ? limit : sourceX;
      sourceY = sourceY < 0 ? 0 : sourceY > limit ? limit : sourceY;
      const column = sourceX | 0;
      const row = sourceY | 0;
      const weightX = sourceX - column;
      const upperIndex = row * sourceSide + column;
      const lowerIndex = upperIndex + sourceSide;
      const upperLeft = source[upperIndex];
      const lowerLeft = source[lowerIndex];
      const upper = upperLeft + (source[upperIndex + 1] - upperLeft) * weightX;
      const lower = lowerLeft + (source[lowerIndex + 1] - lowerLeft) * weightX;
      warped[index] = upper + (lower - upper) * (sourceY - row);
    }
  }
  return warped;
}
