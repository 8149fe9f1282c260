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
import { raiseSummits } from './summits';

/** The ruggedness in metres that makes a range on a plain, by the side of a cell in kilometres. */
const RANGE_RUGGEDNESS_BY_CELL_SIZE = [
  [9, 300],
  [20, 360],
  [52, 410],
  [104, 400],
] as const;

/** In cells. It stays narrower than a plateau, which would otherwise count as one range. */
const SURROUNDINGS_SIGMA_BY_CELL_SIZE = [
  [25, 9],
  [52, 4],
] as const;

const LEVEL_BY_RANGE_STRENGTH = [
  [0, ELEVATION.lowSoil],
  [0.42, ELEVATION.highSoil],
  [0.88, ELEVATION.hills],
  [1.2, ELEVATION.mountains],
  [2.4, ELEVATION.mountains + 0.99],
] as const;

/** Altitude alone makes a plateau, never a mountain. */
const LEVEL_BY_ALTITUDE = [
  [-200, ELEVATION.lowSoil],
  [330, ELEVATION.highSoil],
  [4500, ELEVATION.highSoil + 0.9],
] as const;

/** Narrow land keeps soil to settle on. By distance to a sea or lake in cells. */
const STRENGTH_FACTOR_BY_WATER_DISTANCE = [
  [1, 0.6],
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
  const nearAltitude = blurWeighted(frame, altitude, isLand, 3);
  const farSigma = evaluateCurve(SURROUNDINGS_SIGMA_BY_CELL_SIZE, frame.cellKilometres);
  const farAltitude = blurWeighted(frame, altitude, isLand, farSigma);
  const iceDensity = blurField(frame, samples.iceShare, 3);
  const ruggedness = altitude.map((metres, index) => {
    const rise = 0.8 * (metres - nearAltitude[index]) + 0.3 * (metres - farAltitude[index]);
    // The dome of an ice sheet is high but no range.
    return Math.max(0, 0.7 * relief[index] + (1 - iceDensity[index]) * (rise + 0.1 * metres));
  });
  const ranges = smoothAlongRidges(frame, blurField(frame, ruggedness, 0.7), frame.height / 170);
  const regionalMeans = blurWeighted(frame, ranges, isLand, frame.height / 32);
  const baseRuggedness = evaluateCurve(RANGE_RUGGEDNESS_BY_CELL_SIZE, frame.cellKilometres);
  return ranges.map(
    (smoothed, index) =>
      (0.8 * smoothed + 0.2 * ruggedness[index]) / (baseRuggedness + 0.75 * regionalMeans[index]),
  );
}

/** Exaggerates the rise above the surroundings, which gives plains uplands and plateaus basins. */
function exaggerateAltitude(frame: MapFrame, altitude: Field, isLand: Field): Field {
  const regionalAltitude = blurWeighted(frame, altitude, isLand, 10);
  return altitude.map(
    (metres, index) => 0.45 * metres + 4 * Math.max(metres - regionalAltitude[index], -metres / 14),
  );
}

/** Returns an elevation level for each land cell. The fraction is the position within the level. */
export function computeLandLevels(frame: MapFrame, samples: Samples, cover: Uint8Array): Field {
  const isLand = createField(frame, (index) => Number(cover[index] !== COVER.water));
  const strengths = measureRangeStrength(frame, samples, isLand);
  const altitude = exaggerateAltitude(frame, blurField(frame, samples.altitude, 1), isLand);
  const levels = measureDistances(frame, (index) => cover[index] === COVER.water).map(
    (waterDistance, index) => {
      const factor = evaluateCurve(STRENGTH_FACTOR_BY_WATER_DISTANCE, waterDistance);
      return Math.max(
        evaluateCurve(LEVEL_BY_RANGE_STRENGTH, strengths[index] * factor),
        evaluateCurve(LEVEL_BY_ALTITUDE, altitude[index] * factor),
      );
    },
  );
  return raiseSummits(frame, samples, { cover, levels, strengths });
}
