import { ELEVATION } from '../../src/world/tiles/elevation';
import { COVER } from './coastline';
import { blurField, evaluateCurve, measureDistances, type Field } from './fields';
import type { MapFrame } from './mapFrame';
import type { Samples } from './samples';

/** The bands are wide over a continental shelf and narrow above a trench. By depth in metres. */
const BAND_SCALE_BY_DEPTH = [
  [15, 2.3],
  [120, 1.6],
  [600, 1.1],
  [3500, 0.8],
] as const;

/** By distance to land, in cells of a medium map. */
const LEVEL_BY_DISTANCE = [
  [0, ELEVATION.shallowWater + 0.99],
  [2.3, ELEVATION.shallowWater],
  [6.5, ELEVATION.coastalOcean],
  [16, ELEVATION.deepOcean + 0.5],
] as const;

/** Shelves such as the North Sea are coastal ocean at any distance from land. */
const LEVEL_BY_DEPTH = [
  [0, ELEVATION.coastalOcean + 0.5],
  [170, ELEVATION.coastalOcean],
  [1000, ELEVATION.deepOcean + 0.5],
] as const;

/** Returns an elevation level for each water cell. The fraction is the position within the level. */
export function computeWaterLevels(frame: MapFrame, samples: Samples, cover: Uint8Array): Field {
  const landDistances = measureDistances(frame, (index) => cover[index] === COVER.land);
  const depth = blurField(frame, samples.depth, 1);
  const mapScale = Math.sqrt(frame.height / 384);
  return landDistances.map((distance, index) => {
    const bandScale = mapScale * evaluateCurve(BAND_SCALE_BY_DEPTH, depth[index]);
    const level = Math.max(
      evaluateCurve(LEVEL_BY_DISTANCE, distance / bandScale),
      evaluateCurve(LEVEL_BY_DEPTH, depth[index]),
    );
    return distance < 1.5 ? Math.max(level, ELEVATION.shallowWater) : level;
  });
}
