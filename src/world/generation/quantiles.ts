import type { Field } from './field';

const BIN_COUNT = 4096;

/**
 * For each of `counts`, returns the value that about that many cells of `field` exceed. Only cells
 * that are set in `mask` take part.
 */
export function findThresholds(
  field: Field,
  mask: Uint8Array,
  counts: readonly number[],
): number[] {
  const cellCount = field.length;
  let minimum = Infinity;
  let maximum = -Infinity;
  for (let index = 0; index < cellCount; index++) {
    if (mask[index]) {
      const value = field[index];
      minimum = value < minimum ? value : minimum;
      maximum = value > maximum ? value : maximum;
    }
  }
  const binWidth = (maximum - minimum) / (BIN_COUNT - 1);
  const histogram = new Int32Array(BIN_COUNT);
  for (let index = 0; index < cellCount; index++) {
    if (mask[index]) {
      histogram[((field[index] - minimum) / binWidth) | 0]++;
    }
  }
  return counts.map((count) => {
    let bin = BIN_COUNT;
    for (let countAbove = 0; bin > 0 && countAbove < count; countAbove += histogram[bin]) {
      bin--;
    }
    return minimum + bin * binWidth;
  });
}
