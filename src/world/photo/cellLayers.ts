import { processInStrips } from '../batches';
import type { Task } from '../task';
import type { GridSize } from '../tileGrid';

/** The picture's colour at each cell of the map, as the words of `getPixelWords`. */
export interface ColorLayer extends GridSize {
  readonly words: Int32Array;
}

/** Marks a transparent cell in an array of tile or palette indexes. */
export const TRANSPARENT_INDEX = 255;

const CELLS_PER_STEP = 16_384;

/** Passes whole rows to `processCells`, from cell `start` up to but excluding cell `end`. */
export function processRowsInSteps(
  size: GridSize,
  processCells: (start: number, end: number) => void,
): Task<void> {
  const { width } = size;
  return processInStrips(
    size,
    ({ start, end }) => processCells(start * width, end * width),
    CELLS_PER_STEP,
  );
}
