import { FIELD_CELL_COUNT, FIELD_SIDE, type Field } from './field';
import type { LandMask } from './landMask';

const DIAGONAL_LENGTH = Math.sqrt(2);
/** The coast runs between two cells, half a cell from each centre. */
const COAST_OFFSET = 0.5;

/** One chamfer sweep: from the first cell for `direction` 1, from the last for -1. */
function sweepDistances(distances: Field, direction: number): void {
  const side = FIELD_SIDE;
  const rowStep = direction * side;
  let index = direction > 0 ? side + 1 : FIELD_CELL_COUNT - side - 2;
  for (
    let remaining = FIELD_CELL_COUNT - side - 1;
    remaining > 0;
    remaining--, index += direction
  ) {
    const above = index - rowStep;
    const behind = distances[index - direction];
    const straight = (behind < distances[above] ? behind : distances[above]) + 1;
    const aboveLeft = distances[above - 1];
    const aboveRight = distances[above + 1];
    const diagonal = (aboveLeft < aboveRight ? aboveLeft : aboveRight) + DIAGONAL_LENGTH;
    const nearest = straight < diagonal ? straight : diagonal;
    if (nearest < distances[index]) {
      distances[index] = nearest;
    }
  }
}

/** Returns each cell's distance to the coast in cells: positive on land and negative in water. */
export function measureCoastDistance(landMask: LandMask): Field {
  const side = FIELD_SIDE;
  const cellCount = FIELD_CELL_COUNT;
  const distances = new Float32Array(cellCount).fill(side);
  for (let index = side; index < cellCount; index++) {
    if (landMask[index] !== landMask[index - 1]) {
      distances[index] = distances[index - 1] = COAST_OFFSET;
    }
    if (landMask[index] !== landMask[index - side]) {
      distances[index] = distances[index - side] = COAST_OFFSET;
    }
  }
  sweepDistances(distances, 1);
  sweepDistances(distances, -1);
  for (let index = 0; index < cellCount; index++) {
    if (!landMask[index]) {
      distances[index] = -distances[index];
    }
  }
  return distances;
}
