import { clamp } from '../arithmetic';
import { blurField, FIELD_CELL_COUNT, FIELD_SIDE, type Field } from './field';
import type { RiverSegment } from './riverNetwork';

/** Before the blur, which spreads it over about five cells. Grows with the square root of flow. */
const MOISTURE_PER_UNIT_FLOW = 0.17;
const MAXIMUM_MOISTURE = 2.4;
const BLUR_PASS_COUNT = 3;
/** Moisture moves rainfall towards this value, so it has most effect on dry land. */
const WETTEST_FLOODPLAIN = 0.85;

/** Raises `rainfall` along `rivers`, so that they run through greener land. */
export function moistenFloodplains(rainfall: Field, rivers: readonly RiverSegment[]): void {
  const riverMoisture = new Float32Array(FIELD_CELL_COUNT);
  for (const { start, flow } of rivers) {
    const cell = Math.floor(start.y * FIELD_SIDE) * FIELD_SIDE + Math.floor(start.x * FIELD_SIDE);
    riverMoisture[cell] = clamp(Math.sqrt(flow) * MOISTURE_PER_UNIT_FLOW, 0, MAXIMUM_MOISTURE);
  }
  const moisture = blurField(riverMoisture, BLUR_PASS_COUNT);
  for (let index = 0, count = rainfall.length; index < count; index++) {
    const dryness = WETTEST_FLOODPLAIN - rainfall[index];
    if (dryness > 0) {
      rainfall[index] += dryness * moisture[index];
    }
  }
}
