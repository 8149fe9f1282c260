import { ELEVATION } from '../../src/world/tiles/elevation';
import { COVER } from './coastline';
import {
  blurField,
  blurWeighted,
  createField,
  evaluateCurve,
  measureDistances,
  type Field,
} from './fields';
import type { MapFrame } from './mapFrame';
import { smoothAlongRidges } from './ridgeSmoothing';
import type { Samples } from './samples';

const LEVEL_BY_RANGE_STRENGTH = [
  [0, ELEVATION.lowSoil],
  [0.42, ELEVATION.highSoil],
  [0.86, ELEVATION.hills],
  [1.14, ELEVATION.mountains],
  [1.62, ELEVATION.summit],
  [2.8, ELEVATION.summit + 0.99],
] as const;

/** Altitude alone makes a plateau, never a mountain. */
const LEVEL_BY_ALTITUDE = [
  [0, ELEVATION.lowSoil],
  [520, ELEVATION.highSoil],
  [4500, ELEVATION.highSoil + 0.9],
] as const;

/** Land narrower than a few cells keeps soil to settle on. By distance to water in cells. */
const STRENGTH_FACTOR_BY_WATER_DISTANCE = [
  [1, 0.62],
  [2, 0.92],
  [3, 1],
] as const;

/**
 * Rates how much each cell is part of a mountain range, from its relief and its rise above the
 * surroundings. The rating is relative to the region around the cell, so that the Urals stand out
 * from their plain and Tibet resolves into separate ranges.
 */
function measureRangeStrength(frame: MapFrame, samples: Samples, isLand: Field): Field {
  const { altitude, relief } = samples;
  const nearAltitude = blurField(frame, altitude, 3);
  const farAltitude = blurWeighted(frame, altitude, isLand, 9);
  const ruggedness = createField(frame, (index) =>
    Math.max(
      0,
      0.7 * relief[index] +
        0.8 * (altitude[index] - nearAltitude[index]) +
        0.3 * (altitude[index] - farAltitude[index]) +
        0.1 * altitude[index],
    ),
  );
  const ranges = smoothAlongRidges(frame, blurField(frame, ruggedness, 0.7), 3);
  const regionalMeans = blurWeighted(frame, ranges, isLand, frame.width / 32);
  return ranges.map(
    (value, index) =>
      (0.85 * value + 0.15 * ruggedness[index]) / (330 + 0.8 * regionalMeans[index]),
  );
}

/** Returns an elevation level for each land cell. The fraction is the position within the level. */
export function computeLandLevels(frame: MapFrame, samples: Samples, cover: Uint8Array): Field {
  const isLand = createField(frame, (index) => Number(cover[index] !== COVER.water));
  const strengths = measureRangeStrength(frame, samples, isLand);
  const waterDistances = measureDistances(frame, (index) => cover[index] !== COVER.land);
  const altitude = blurField(frame, samples.altitude, 0.7);
  const regionalAltitude = blurWeighted(frame, altitude, isLand, 10);
  return strengths.map((strength, index) => {
    const factor = evaluateCurve(STRENGTH_FACTOR_BY_WATER_DISTANCE, waterDistances[index]);
    // Exaggerating the local rise gives plains their uplands and plateaus their basins.
    const rise = altitude[index] - regionalAltitude[index];
    const apparentAltitude =
      200 + 0.4 * altitude[index] + 4 * Math.max(rise, -0.08 * altitude[index]);
    return Math.max(
      evaluateCurve(LEVEL_BY_RANGE_STRENGTH, strength * factor),
      evaluateCurve(LEVEL_BY_ALTITUDE, apparentAltitude * factor),
    );
  });
}
