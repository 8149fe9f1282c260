import { ELEVATION, ELEVATION_COUNT, getMinimumHeight, HEIGHT_COUNT } from '../tiles/elevation';
import { accumulateFlow, type Drainage } from './drainage';
import { blurField, FIELD_CELL_COUNT, type Field, type LandMask } from './field';
import { findThresholds } from './quantiles';
import { mapSlider, type SliderRange } from './sliderRange';

/** Slope of land without uplift, which gives plains their shallow valleys. */
const PLAIN_SLOPE = 0.06;
/** Below 1, so that long slopes do not pile up into one massif that outranks every ridge. */
const ALTITUDE_RETENTION = 0.85;
/** Share of the uplift that erosion leaves untouched, which keeps a range continuous. */
const UPLIFT_WEIGHT = 0.15;

/**
 * Returns the relative altitude at which erosion balances uplift. By the stream power law, slope
 * falls with the square root of the drained area, which cuts branching valleys into the ranges.
 */
export function erodeRelief(landMask: LandMask, uplift: Field, drainage: Drainage): Field {
  const { receivers, upstreamOrder } = drainage;
  const { sqrt } = Math;
  const drainedArea = accumulateFlow(drainage, landMask);
  const altitude = new Float32Array(FIELD_CELL_COUNT);
  const relief = new Float32Array(FIELD_CELL_COUNT);
  for (let position = 0, count = upstreamOrder.length; position < count; position++) {
    const cell = upstreamOrder[position];
    if (landMask[cell]) {
      const cellUplift = uplift[cell];
      const slope = (PLAIN_SLOPE + cellUplift * cellUplift) / sqrt(drainedArea[cell]);
      altitude[cell] = altitude[receivers[cell]] * ALTITUDE_RETENTION + slope;
      relief[cell] = altitude[cell] + cellUplift * UPLIFT_WEIGHT;
    }
  }
  return blurField(relief);
}

/**
 * Fraction of the land, by the mountains slider, that is at or above high soil, hills, mountains
 * and summit. The last row marks the highest point.
 */
const SHARES_FROM_HIGH_SOIL: readonly SliderRange[] = [
  [0.25, 0.5, 0.72],
  [0, 0.16, 0.4],
  [0, 0.085, 0.26],
  [0, 0.026, 0.09],
  [0, 0, 0],
];

/** Returns the share of the land in each row of `SHARES_FROM_HIGH_SOIL`. */
export function getElevationShares(mountains: number): number[] {
  return SHARES_FROM_HIGH_SOIL.map((share) => mapSlider(mountains, share));
}

/** Maps `relief` to heights by quantile, so each elevation takes its share of any land. */
export function levelRelief(relief: Field, landMask: LandMask, shares: readonly number[]): Field {
  const landCellCount = landMask.reduce((sum, isLand) => sum + isLand, 0);
  const counts = shares.map((share) => share * landCellCount);
  const thresholds = [0, ...findThresholds(relief, landMask, counts)];
  const lowestHeight = getMinimumHeight(ELEVATION.lowSoil);
  const heightsPerLevel = HEIGHT_COUNT / ELEVATION_COUNT;
  const heights = new Float32Array(FIELD_CELL_COUNT).fill(lowestHeight);
  for (let index = 0, count = heights.length; index < count; index++) {
    if (landMask[index]) {
      const value = relief[index];
      let level = 0;
      while (value >= thresholds[level + 1]) {
        level++;
      }
      const fraction = (value - thresholds[level]) / (thresholds[level + 1] - thresholds[level]);
      heights[index] += (level + fraction) * heightsPerLevel;
    }
  }
  return heights;
}
