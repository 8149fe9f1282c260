import type { Point } from '../geometry';
import type { Random } from '../random';
import { FIELD_CELL_COUNT, FIELD_SIDE, getSideLength, SAMPLE_MARGIN, type Field } from './field';
import { createNoiseField, type NoiseSpectrum } from './valueNoise';

/** A displacement from -1 to 1 on each axis for each field cell. */
export interface DomainWarp {
  readonly offsetsX: Field;
  readonly offsetsY: Field;
}

const WARP_SPECTRUM: NoiseSpectrum = { frequency: 4.5, octaveCount: 5, persistence: 0.6 };

export function createDomainWarp(random: Random): DomainWarp {
  const offsetsX = createNoiseField(random, WARP_SPECTRUM);
  const offsetsY = createNoiseField(random, WARP_SPECTRUM);
  return { offsetsX, offsetsY };
}

const UPRIGHT_AXIS: Point = { x: 1, y: 0 };
/**
 * Turns a noise field so that its lattice does not line up with the map. Its length is 0.75, which
 * keeps the map's corners inside the field and enlarges the noise by a third.
 */
export const OBLIQUE_AXIS: Point = { x: 0.66, y: 0.36 };

/**
 * Resamples `source`, of any side, at positions displaced by up to `amplitude` map widths. `axis`
 * is the direction in `source` of the map's x axis.
 */
export function warpField(
  source: Field,
  warp: DomainWarp,
  amplitude: number,
  axis = UPRIGHT_AXIS,
): Field {
  const { offsetsX, offsetsY } = warp;
  const side = FIELD_SIDE;
  const sourceSide = getSideLength(source);
  const stepX = (axis.x * sourceSide) / side;
  const stepY = (axis.y * sourceSide) / side;
  const displacement = amplitude * sourceSide;
  const limit = sourceSide - SAMPLE_MARGIN;
  const warped = new Float32Array(FIELD_CELL_COUNT);
  for (let y = 0, index = 0; y < side; y++) {
    const rowStartX = sourceSide / 2 - (side / 2) * stepX - (y - side / 2) * stepY;
    const rowStartY = sourceSide / 2 - (side / 2) * stepY + (y - side / 2) * stepX;
    for (let x = 0; x < side; x++, index++) {
      let sourceX = rowStartX + x * stepX + offsetsX[index] * displacement;
      let sourceY = rowStartY + x * stepY + offsetsY[index] * displacement;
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
