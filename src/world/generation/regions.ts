import { FIELD_CELL_COUNT, FIELD_SIDE, type LandMask } from './field';

/** A 4-connected set of land cells or of water cells. */
export interface Region {
  readonly isLand: boolean;
  readonly cellCount: number;
}

export interface LabelledRegions {
  /** The index in `regions` of each cell's region. */
  readonly labels: Int32Array;
  readonly regions: readonly Region[];
}

/** The region of the first cell, which includes the whole border. */
export const OCEAN_LABEL = 0;
const NO_LABEL = -1;

/** Scanline flood fill from `firstCell`. Returns the number of cells that took `label`. */
function fillRegion(
  landMask: LandMask,
  labels: Int32Array,
  firstCell: number,
  label: number,
): number {
  const side = FIELD_SIDE;
  const value = landMask[firstCell];
  const pendingCells = [firstCell];
  let cellCount = 0;
  for (const cell of pendingCells) {
    if (labels[cell] !== NO_LABEL) {
      continue;
    }
    let start = cell;
    let end = cell;
    while (start % side > 0 && landMask[start - 1] === value) {
      start--;
    }
    do {
      end++;
    } while (end % side > 0 && landMask[end] === value);
    labels.fill(label, start, end);
    cellCount += end - start;
    for (let offset = -side; offset <= side; offset += 2 * side) {
      let isInRun = false;
      for (let neighbor = start + offset, limit = end + offset; neighbor < limit; neighbor++) {
        const isMatch = landMask[neighbor] === value;
        if (isMatch && !isInRun) {
          pendingCells.push(neighbor);
        }
        isInRun = isMatch;
      }
    }
  }
  return cellCount;
}

/** Labels the landmasses and water bodies of a `landMask` that has water along its border. */
export function labelRegions(landMask: LandMask): LabelledRegions {
  const labels = new Int32Array(FIELD_CELL_COUNT).fill(NO_LABEL);
  const regions: Region[] = [];
  for (let cell = 0; cell >= 0; cell = labels.indexOf(NO_LABEL, cell)) {
    const cellCount = fillRegion(landMask, labels, cell, regions.length);
    regions.push({ isLand: landMask[cell] === 1, cellCount });
  }
  return { labels, regions };
}
