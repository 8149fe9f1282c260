import { clamp } from './arithmetic';

/** A square of numbers in row-major order. */
export type Field = Float32Array;

/** Geography is simulated at this resolution for every world size, so all sizes show one world. */
export const FIELD_SIDE = 192;
export const FIELD_CELL_COUNT = FIELD_SIDE * FIELD_SIDE;

export function getSide(field: ArrayLike<number>): number {
  return Math.sqrt(field.length);
}

/** For each target row or column: the source one before it, and the weight of the next one. */
export interface AxisSamples {
  readonly indices: Int32Array;
  readonly weights: Float32Array;
}

export function createAxisSamples(
  side: number,
  getPosition: (index: number) => number,
  ease = (fraction: number) => fraction,
): AxisSamples {
  const indices = new Int32Array(side);
  const weights = new Float32Array(side);
  for (let index = 0; index < side; index++) {
    const position = getPosition(index);
    indices[index] = position;
    weights[index] = ease(position - indices[index]);
  }
  return { indices, weights };
}

function interpolateRow(target: Field, source: Field, offset: number, columns: AxisSamples): void {
  const { indices, weights } = columns;
  for (let x = 0, side = target.length; x < side; x++) {
    const index = offset + indices[x];
    const left = source[index];
    target[x] = left + (source[index + 1] - left) * weights[x];
  }
}

/** Adds `source` to `target`. Each source row is widened once and shared by the rows near it. */
export function addInterpolated(
  target: Field,
  source: Field,
  columns: AxisSamples,
  rows: AxisSamples,
): void {
  const side = getSide(target);
  const sourceSide = getSide(source);
  const upperRow = new Float32Array(side);
  const lowerRow = new Float32Array(side);
  let lowerRowIndex = rows.indices[0];
  interpolateRow(lowerRow, source, lowerRowIndex * sourceSide, columns);
  for (let y = 0, index = 0; y < side; y++) {
    while (lowerRowIndex <= rows.indices[y]) {
      lowerRowIndex++;
      upperRow.set(lowerRow);
      interpolateRow(lowerRow, source, lowerRowIndex * sourceSide, columns);
    }
    const weight = rows.weights[y];
    for (let x = 0; x < side; x++, index++) {
      const upper = upperRow[x];
      target[index] += upper + (lowerRow[x] - upper) * weight;
    }
  }
}

/** Keeps a sample position below the last row or column, which has no next one. */
export const SAMPLE_MARGIN = 1.001;

/** Enlarges `source` by bilinear interpolation between cell centres. */
export function upsampleField(source: Field, side: number): Field {
  const sourceSide = getSide(source);
  const samples = createAxisSamples(side, (index) =>
    clamp(((index + 0.5) * sourceSide) / side - 0.5, 0, sourceSide - SAMPLE_MARGIN),
  );
  const target = new Float32Array(side * side);
  addInterpolated(target, source, samples, samples);
  return target;
}

/** Averages each cell with its four neighbours. Border cells keep their value. */
export function blurField(field: Field): Field {
  const side = getSide(field);
  const blurred = field.slice();
  for (let y = 1; y < side - 1; y++) {
    for (let index = y * side + 1, end = index + side - 2; index < end; index++) {
      const neighborSum =
        field[index - 1] + field[index + 1] + field[index - side] + field[index + side];
      blurred[index] = field[index] / 2 + neighborSum / 8;
    }
  }
  return blurred;
}
