import { clamp } from '../arithmetic';
import type { IndexRange } from '../batches';

/** A square of numbers in row-major order. */
export type Field = Float32Array;

/** One byte per field cell: 1 for land and 0 for water. */
export type LandMask = Uint8Array;

/** Geography is simulated at this resolution for every world size, so all sizes show one world. */
export const FIELD_SIDE = 192;
export const FIELD_CELL_COUNT = FIELD_SIDE * FIELD_SIDE;

export function getSideLength(field: ArrayLike<number>): number {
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
  applyEasing = (fraction: number) => fraction,
): AxisSamples {
  const indices = new Int32Array(side);
  const weights = new Float32Array(side);
  for (let index = 0; index < side; index++) {
    const position = getPosition(index);
    indices[index] = position;
    weights[index] = applyEasing(position - indices[index]);
  }
  return { indices, weights };
}

/** A square `source` and the positions in it of each column and row of a larger square. */
export interface Layer {
  readonly source: Field;
  readonly columns: AxisSamples;
  readonly rows: AxisSamples;
}

function interpolateRow(target: Field, source: Field, offset: number, columns: AxisSamples): void {
  const { indices, weights } = columns;
  for (let x = 0, side = target.length; x < side; x++) {
    const index = offset + indices[x];
    const left = source[index];
    target[x] = left + (source[index + 1] - left) * weights[x];
  }
}

/** Each source row is widened once and shared by the target rows near it. */
function addLayer(target: Field, layer: Layer, firstRow: number, isTargetEmpty: boolean): void {
  const { source, columns, rows } = layer;
  const side = columns.indices.length;
  const sourceSide = getSideLength(source);
  const upperRow = new Float32Array(side);
  const lowerRow = new Float32Array(side);
  let lowerRowIndex = rows.indices[firstRow];
  interpolateRow(lowerRow, source, lowerRowIndex * sourceSide, columns);
  for (let y = firstRow, index = 0; index < target.length; y++) {
    while (lowerRowIndex <= rows.indices[y]) {
      lowerRowIndex++;
      upperRow.set(lowerRow);
      interpolateRow(lowerRow, source, lowerRowIndex * sourceSide, columns);
    }
    const weight = rows.weights[y];
    for (let x = 0; x < side; x++, index++) {
      const upper = upperRow[x];
      const value = upper + (lowerRow[x] - upper) * weight;
      // Skipping the read of a zero saves a quarter of this loop's array accesses.
      target[index] = isTargetEmpty ? value : target[index] + value;
    }
  }
}

/** Returns the sum of `layers`, which have one side, in `rows`. */
export function sumLayers(layers: readonly Layer[], rows: IndexRange): Field {
  const sum = new Float32Array((rows.end - rows.start) * layers[0].columns.indices.length);
  layers.forEach((layer, index) => addLayer(sum, layer, rows.start, index === 0));
  return sum;
}

/** Keeps a sample position below the last row or column, which has no next one. */
export const SAMPLE_MARGIN = 1.001;

/** Enlarges `source` to `side` by bilinear interpolation between cell centres. */
export function createUpsampledLayer(source: Field, side: number): Layer {
  const sourceSide = getSideLength(source);
  const samples = createAxisSamples(side, (index) =>
    clamp(((index + 0.5) * sourceSide) / side - 0.5, 0, sourceSide - SAMPLE_MARGIN),
  );
  return { source, columns: samples, rows: samples };
}

function blurOnce(field: Field): Field {
  const side = getSideLength(field);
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

/** Averages each cell with its four neighbours, `passCount` times. Border cells keep their value. */
export function blurField(field: Field, passCount = 1): Field {
  return passCount === 0 ? field : blurField(blurOnce(field), passCount - 1);
}
