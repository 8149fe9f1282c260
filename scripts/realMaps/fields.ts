import { clamp, interpolate } from '../../src/world/arithmetic';
import { sumValues } from '../../src/world/numberArrays';
import type { GridSize } from '../../src/world/tileGrid';

/** One number per cell, in row-major order. */
export type Field = Float32Array;

export function createField(size: GridSize, getValue: (index: number) => number): Field {
  return new Float32Array(size.width * size.height).map((_, index) => getValue(index));
}

/** Interpolates linearly between `[input, output]` points, and is constant beyond the outer ones. */
export function evaluateCurve(
  points: readonly (readonly [input: number, output: number])[],
  input: number,
): number {
  const nextPointIndex = points.findIndex(([pointInput]) => pointInput > input);
  const upperIndex = nextPointIndex === -1 ? points.length - 1 : Math.max(1, nextPointIndex);
  const [[input0, output0], [input1, output1]] = [points[upperIndex - 1], points[upperIndex]];
  return interpolate(output0, output1, clamp((input - input0) / (input1 - input0), 0, 1));
}

/** Returns the value of the cell at `x`, `y`, or of the nearest cell inside the grid. */
export function readCell({ width, height }: GridSize, field: Field, x: number, y: number): number {
  return field[clamp(y, 0, height - 1) * width + clamp(x, 0, width - 1)];
}

/** A Gaussian blur whose standard deviation is `sigma` cells. */
export function blurField(size: GridSize, field: Field, sigma: number): Field {
  const radius = Math.ceil(2.5 * sigma);
  const weights = Array.from({ length: 2 * radius + 1 }, (_, index) =>
    Math.exp(-((index - radius) ** 2) / (2 * sigma ** 2)),
  );
  const totalWeight = sumValues(weights);
  const blurAxis = (source: Field, stepX: number, stepY: number): Field =>
    createField(size, (index) => {
      const x = index % size.width;
      const y = Math.floor(index / size.width);
      let sum = 0;
      for (let offset = -radius; offset <= radius; offset++) {
        const value = readCell(size, source, x + offset * stepX, y + offset * stepY);
        sum += weights[offset + radius] * value;
      }
      return sum / totalWeight;
    });
  return blurAxis(blurAxis(field, 1, 0), 0, 1);
}

/** Blurs `field` over the cells that `weights` selects, so that the sea does not dilute the land. */
export function blurWeighted(size: GridSize, field: Field, weights: Field, sigma: number): Field {
  const weightedField = field.map((value, index) => value * weights[index]);
  const totalWeights = blurField(size, weights, sigma);
  return blurField(size, weightedField, sigma).map((sum, index) =>
    totalWeights[index] > 0 ? sum / totalWeights[index] : 0,
  );
}

/** The half of a 5 x 5 chamfer mask that precedes a cell in row-major order. */
const CHAMFER_OFFSETS = [
  [-1, 0],
  [-2, -1],
  [-1, -1],
  [0, -1],
  [1, -1],
  [2, -1],
  [-1, -2],
  [1, -2],
].map(([x, y]) => ({ x, y, length: Math.hypot(x, y) }));

/** Returns each cell's distance in cells to the nearest cell that satisfies `isSource`. */
export function measureDistances(size: GridSize, isSource: (index: number) => boolean): Field {
  const distances = createField(size, (index) => (isSource(index) ? 0 : size.width));
  for (const direction of [1, -1]) {
    for (let step = 0; step < distances.length; step++) {
      const index = direction > 0 ? step : distances.length - 1 - step;
      const x = index % size.width;
      const y = Math.floor(index / size.width);
      for (const offset of CHAMFER_OFFSETS) {
        const neighborDistance = readCell(
          size,
          distances,
          x + direction * offset.x,
          y + direction * offset.y,
        );
        distances[index] = Math.min(distances[index], neighborDistance + offset.length);
      }
    }
  }
  return distances;
}
