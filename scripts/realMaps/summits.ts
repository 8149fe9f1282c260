import { ELEVATION } from '../../src/world/tiles/elevation';
import { COVER } from './coastline';
import { mergeSmallComponents } from './connectedComponents';
import { blurField, evaluateCurve, measureDistances, type Field } from './fields';
import type { MapFrame } from './mapFrame';
import type { Samples } from './samples';

/** In metres. It lies below the real snow line, because averaging over a cell lowers every peak. */
const SNOW_LINE_BY_LATITUDE = [
  [-55, 700],
  [-42, 1150],
  [-30, 2700],
  [0, 2500],
  [9, 3100],
  [22, 2900],
  [34, 2300],
  [44, 1600],
  [52, 1500],
  [62, 850],
  [72, 500],
] as const;

/** Peaks exceed a cell's mean altitude by about this share of its relief. */
const PEAK_RELIEF_SHARE = 0.3;
/** A crest is this many times as strong a range as its surroundings. */
const CREST_STRENGTH_RATIO = 1.1;
const MINIMUM_SUMMIT_AREA = 6;
/** In cells. It includes diagonal neighbours, so the ring of rock around a summit is closed. */
const FLANK_WIDTH = 1.5;

interface Ranges {
  readonly cover: Uint8Array;
  readonly levels: Field;
  readonly strengths: Field;
}

function selectSummits(frame: MapFrame, samples: Samples, ranges: Ranges): Uint8Array {
  const { cover, levels, strengths } = ranges;
  const footDistances = measureDistances(
    frame,
    (index) => cover[index] !== COVER.land || levels[index] < ELEVATION.hills,
  );
  const smoothStrengths = blurField(frame, strengths, 0.9);
  const surroundingStrengths = blurField(frame, strengths, Math.max(2.4, frame.height / 120));
  const peakAltitude = blurField(
    frame,
    samples.altitude.map((metres, index) => metres + PEAK_RELIEF_SHARE * samples.relief[index]),
    0.7,
  );
  const summits = cover.map((_, index) =>
    Number(
      levels[index] >= ELEVATION.mountains &&
        footDistances[index] > 1 &&
        smoothStrengths[index] > CREST_STRENGTH_RATIO * surroundingStrengths[index] &&
        peakAltitude[index] > evaluateCurve(SNOW_LINE_BY_LATITUDE, samples.latitude[index]),
    ),
  );
  mergeSmallComponents(
    frame,
    summits,
    (isSummit) => isSummit * MINIMUM_SUMMIT_AREA,
    () => true,
  );
  return summits;
}

/** Returns the levels with each crest above the snow line raised to summit and ringed by rock. */
export function raiseSummits(frame: MapFrame, samples: Samples, ranges: Ranges): Field {
  const summits = selectSummits(frame, samples, ranges);
  return measureDistances(frame, (index) => summits[index] === 1).map((distance, index) => {
    const level = ranges.levels[index];
    if (distance === 0) {
      return level + 1;
    }
    return distance < FLANK_WIDTH ? Math.max(level, ELEVATION.mountains) : level;
  });
}
