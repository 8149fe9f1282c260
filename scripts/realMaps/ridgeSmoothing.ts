import type { GridSize } from '../../src/world/tileGrid';
import { blurField, createField, readCell, type Field } from './fields';

/** In cells: the area over which the direction of a range is estimated. */
const DIRECTION_SIGMA = 4;

/** Returns the angle of the contour lines at each cell, from the structure tensor of `field`. */
function measureRidgeAngles(size: GridSize, field: Field): Field {
  const computeGradient = (stepX: number, stepY: number): Field =>
    createField(size, (index) => {
      const x = index % size.width;
      const y = Math.floor(index / size.width);
      return (
        readCell(size, field, x + stepX, y + stepY) - readCell(size, field, x - stepX, y - stepY)
      );
    });
  const slopeX = computeGradient(1, 0);
  const slopeY = computeGradient(0, 1);
  const [cosines, sines] = [
    slopeX.map((slope, index) => slope ** 2 - slopeY[index] ** 2),
    slopeX.map((slope, index) => 2 * slope * slopeY[index]),
  ].map((component) => blurField(size, component, DIRECTION_SIGMA));
  return sines.map((sine, index) => (Math.atan2(sine, cosines[index]) + Math.PI) / 2);
}

function interpolateField(size: GridSize, field: Field, x: number, y: number): number {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const interpolateRow = (row: number): number =>
    readCell(size, field, left, row) * (left + 1 - x) +
    readCell(size, field, left + 1, row) * (x - left);
  return interpolateRow(top) * (top + 1 - y) + interpolateRow(top + 1) * (y - top);
}

/** Blurs `field` by `sigma` cells along its ridges only, which joins a row of peaks into a range. */
export function smoothAlongRidges(size: GridSize, field: Field, sigma: number): Field {
  const radius = Math.ceil(2 * sigma);
  return measureRidgeAngles(size, blurField(size, field, 1)).map((angle, index) => {
    const x = index % size.width;
    const y = Math.floor(index / size.width);
    const stepX = Math.cos(angle);
    const stepY = Math.sin(angle);
    let sum = 0;
    let totalWeight = 0;
    for (let offset = -radius; offset <= radius; offset++) {
      const weight = Math.exp(-(offset ** 2) / (2 * sigma ** 2));
      sum += weight * interpolateField(size, field, x + offset * stepX, y + offset * stepY);
      totalWeight += weight;
    }
    return sum / totalWeight;
  });
}
