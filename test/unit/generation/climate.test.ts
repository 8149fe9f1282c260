import { simulateClimate } from '../../../src/world/generation/climate';
import { FIELD_CELL_COUNT, FIELD_SIDE } from '../../../src/world/generation/field';
import { ELEVATION, getDefaultHeight } from '../../../src/world/tiles/elevation';
import { createParams } from './generatedWorlds';

const CENTER = FIELD_SIDE / 2;
const CENTER_CELL = CENTER * FIELD_SIDE + CENTER;
const RANGE_HALF_WIDTH = 5;

/** Simulates a map of land with a north-south strip of `centerElevation` through its centre. */
function simulateStrip(centerElevation: number) {
  const heights = Float32Array.from({ length: FIELD_CELL_COUNT }, (_, cell) => {
    const isInStrip = Math.abs((cell % FIELD_SIDE) - CENTER) <= RANGE_HALF_WIDTH;
    return getDefaultHeight(isInStrip ? centerElevation : ELEVATION.lowSoil);
  });
  const landMask = new Uint8Array(FIELD_CELL_COUNT).fill(1);
  return simulateClimate('river42', createParams(), landMask, heights);
}

describe('the climate', () => {
  const plain = simulateStrip(ELEVATION.lowSoil);
  const range = simulateStrip(ELEVATION.summit);

  it('is colder at the top of the map than at the bottom', () => {
    const bottomCell = FIELD_CELL_COUNT - CENTER;
    expect(plain.temperature[CENTER]).toBeLessThan(plain.temperature[bottomCell]);
  });

  it('is colder on a range than on a plain', () => {
    expect(range.temperature[CENTER_CELL]).toBeLessThan(plain.temperature[CENTER_CELL]);
  });

  it('has a rain shadow on one side of a range only', () => {
    const [windwardLoss, leewardLoss] = [-2 * RANGE_HALF_WIDTH, 2 * RANGE_HALF_WIDTH]
      .map((offset) => plain.rainfall[CENTER_CELL + offset] - range.rainfall[CENTER_CELL + offset])
      .sort((first, second) => first - second);
    expect(windwardLoss).toBeCloseTo(0);
    expect(leewardLoss).toBeGreaterThan(0.05);
  });
});
