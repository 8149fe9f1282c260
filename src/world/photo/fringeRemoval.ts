import type { Task } from '../task';
import { processRowsInSteps, TRANSPARENT_INDEX, type ColorLayer } from './cellLayers';
import { computeBlendDistance, computeSquaredDistance, unpackColor, type RgbColor } from './colors';

/** A cell within this distance of its key colour is never a fringe. */
const EXACT_MATCH_DISTANCE = 6;

/**
 * A smoothed edge between two key colours can be nearest to a third, as grey is between black and
 * white. Returns a copy of `indexes` in which each such cell has the nearer colour of the two sides.
 * `pixelSize` is the number of cells that one pixel of the picture spans, at least 1.
 */
export function* removeFringes(
  layer: ColorLayer,
  indexes: Uint8Array,
  palette: readonly RgbColor[],
  pixelSize: number,
): Task<Uint8Array> {
  const { width, words } = layer;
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
    if (blendDistance + EXACT_MATCH_DISTANCE ** 2 >= keyDistance) {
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
    for (let reach = pixelSize; reach <= 2 * pixelSize; reach += pixelSize) {
      const rowOffset = reach * width;
      if (
        (x >= reach && x + reach < width && correctBlend(cell, reach)) ||
        (cell >= rowOffset && cell + rowOffset < words.length && correctBlend(cell, rowOffset))
      ) {
        return;
      }
    }
  }

  const columnOffset = 2 * pixelSize;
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
