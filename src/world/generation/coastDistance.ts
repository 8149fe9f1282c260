import { FIELD_CELL_COUNT, FIELD_SIDE, type Field, type LandMask } from './field';

const DIAGONAL_LENGTH = Math.sqrt(2);
/** The coast runs between two cells, half a cell from each centre. */
const COAST_OFFSET = 0.5;

/** One chamfer sweep: from the top left for `direction` 1, from the bottom right for -1. */
function sweepDistances(distances: Field, direction: number): void {
  const side = FIELD_SIDE;
  const rowStep = direction * side;
  for (let row = 1; row < side; row++) {
    const rowStart = direction > 0 ? row * side : FIELD_CELL_COUNT - 1 - row * side;
    let previous = Infinity;
    let aboveBehind = Infinity;
    let above = distances[rowStart - rowStep];
    for (let column = 0, index = rowStart; column < side; column++, index += direction) {
      const aboveAhead = column < side - 1 ? distances[index - rowStep + direction] : Infinity;
      const straight = (previous < above ? previous : above) + 1;
      const diagonal = (aboveBehind < aboveAhead ? aboveBehind : aboveAhead) + DIAGONAL_LENGTH;
      const nearest = straight < diagonal ? straight : diagonal;
      const current = distances[index];
      previous = nearest < current ? nearest : current;
      distances[index] = previous;
      aboveBehind = above;
      above = aboveAhead;
    }
  }
}

/** Lowers each cell of `distances` to the least sum of another cell and the distance to it. */
function propagateDistances(distances: Field): void {
  sweepDistances(distances, 1);
  sweepDistances(distances, -1);
}

/** Returns each cell's distance to the coast in cells: positive on land and negative in water. */
export function measureCoastDistance(landMask: LandMask): Field {
  const side = FIELD_SIDE;
  const cellCount = FIELD_CELL_COUNT;
  const distances = new Float32Array(cellCount).fill(side);
  for (let index = side; index < cellCount; index++) {
    if (landMask[index] !== landMask[index - 1] && index % side > 0) {
      distances[index] = distances[index - 1] = COAST_OFFSET;
    }
    if (landMask[index] !== landMask[index - side]) {
      distances[index] = distances[index - side] = COAST_OFFSET;
    }
  }
  propagateDistances(distances);
  for (let index = 0; index < cellCount; index++) {
    if (!landMask[index]) {
      distances[index] = -distances[index];
    }
  }
  return distances;
}

/**
 * Returns the upper envelope of cones: each cell of `field`, times `gain` and clamped from 0 to
 * `limit`, is the tip of a cone that falls by `slope` per cell.
 */
export function spreadCones(field: Field, gain: number, limit: number, slope: number): Field {
  const cones = new Float32Array(FIELD_CELL_COUNT);
  for (let index = 0, count = cones.length; index < count; index++) {
    const tip = field[index] * gain;
    if (tip > 0) {
      cones[index] = (tip < limit ? tip : limit) / -slope;
    }
  }
  propagateDistances(cones);
  for (let index = 0, count = cones.length; index < count; index++) {
    cones[index] *= -slope;
  }
  return cones;
}
