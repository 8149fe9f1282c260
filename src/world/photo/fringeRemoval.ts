import type { Task } from '../task';
import { processRowsInSteps, TRANSPARENT_INDEX, type ColorLayer } from './cellLayers';
import { computeBlendDistance, computeSquaredDistance, unpackColor, type RgbColor } from './colors';

/** The squared RGB distance by which rounding can move a blend off its line. */
const ROUNDING_TOLERANCE = 3;

/**
 * A smoothed edge between two key colours can be nearest to a third, as grey is between black and
 * white. Returns the indexes with each such cell given the nearer colour of its two sides.
 * `fringeWidth` is the number of cells that one pixel of such an edge spans.
 */
export function* removeFringes(
  layer: ColorLayer,
  indexes: Uint8Array,
  palette: readonly RgbColor[],
  fringeWidth: number,
): Task<Uint8Array> {
  const { width, words } = layer;
  if (fringeWidth === 0) {
    return indexes;
  }
  const result = indexes.slice();

  /** Returns whether `cell` is a blend of the cells `offset` before and after it, and corrects it. */
  function correctBlend(cell: number, offset: number): boolean {
    const index = indexes[cell];
    const before = indexes[cell - offset];
    const after = indexes[cell + offset];
    if (before === index || after === index || before === after) {
      return false;
    }
    if (before === TRANSPARENT_INDEX || after === TRANSPARENT_INDEX) {
      return false;
    }
    const color = unpackColor(words[cell]);
    const keyDistance = computeSquaredDistance(color, palette[index]);
    const blendDistance = computeBlendDistance(color, palette[before], palette[after]);
    if (blendDistance > keyDistance + ROUNDING_TOLERANCE) {
      return false;
    }
    const isNearerToBefore =
      computeSquaredDistance(color, palette[before]) <
      computeSquaredDistance(color, palette[after]);
    result[cell] = isNearerToBefore ? before : after;
    return true;
  }

  function correctCell(cell: number): void {
    const x = cell % width;
    for (
      let sampleDistance = fringeWidth;
      sampleDistance <= 2 * fringeWidth;
      sampleDistance += fringeWidth
    ) {
      const rowOffset = sampleDistance * width;
      if (
        (x >= sampleDistance && x + sampleDistance < width && correctBlend(cell, sampleDistance)) ||
        (cell >= rowOffset && cell + rowOffset < words.length && correctBlend(cell, rowOffset))
      ) {
        return;
      }
    }
  }

  const columnOffset = 2 * fringeWidth;
  const rowOffset = columnOffset * width;
  yield* processRowsInSteps(layer, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      const index = indexes[cell];
      const isOnEdge =
        (index !== indexes[cell - columnOffset] && index !== indexes[cell + columnOffset]) ||
        (index !== indexes[cell - rowOffset] && index !== indexes[cell + rowOffset]);
      if (isOnEdge && index !== TRANSPARENT_INDEX) {
        correctCell(cell);
      }
    }
  });
  return result;
}
