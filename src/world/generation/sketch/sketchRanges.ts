import type { Random } from '../../random';
import { spreadCones } from '../coastDistance';
import { warpField } from '../domainWarp';
import { FIELD_CELL_COUNT, type Field } from '../field';
import type { Landforms } from '../geography';
import { createNoiseField, type NoiseSpectrum } from '../valueNoise';

/** Lifts a line that is thinner than a field cell to the height of a range. */
const THIN_RANGE_GAIN = 2.5;
/** Loss of height per cell beside a range. */
const FLANK_SLOPE = 0.13;
const BEND_SPECTRUM: NoiseSpectrum = { frequency: 17, octaveCount: 2, persistence: 0.8 };
const BEND_AMPLITUDE = 0.03;
/** How strongly noise varies the height along a range. */
const HEIGHT_VARIATION = 0.42;

/** Generated ranges stay below drawn ones, so the highest elevations go to those first. */
const GENERATED_UPLIFT_WEIGHT = 0.62;
/** How much the generated crests add to a drawn range, which gives a massif its ridges. */
const RIDGE_WEIGHT = 0.25;
/** The height of a drawn range from which a cell counts for high soil, hills and mountains. */
const LEVEL_THRESHOLDS = [0.2, 0.55, 0.78];
const SUMMITS_PER_MOUNTAIN = 0.25;

/** Returns the height of the drawn ranges, about 1 on crests, with flanks and small bends. */
export function shapeDrawnRanges(random: Random, coverage: Field, scale: number): Field {
  const offsetsX = createNoiseField(random, BEND_SPECTRUM);
  const offsetsY = createNoiseField(random, BEND_SPECTRUM);
  const cones = spreadCones(coverage, THIN_RANGE_GAIN, 1, FLANK_SLOPE / scale);
  const ranges = warpField(cones, { offsetsX, offsetsY }, BEND_AMPLITUDE * scale);
  for (let index = 0, count = ranges.length; index < count; index++) {
    // The mirrored read is unrelated to the bend of this cell.
    ranges[index] *= 1 + offsetsX[count - 1 - index] * HEIGHT_VARIATION;
  }
  return ranges;
}

/** Raises `ranges` on the land of `landforms`, and adds their area to its elevation shares. */
export function addDrawnRanges(landforms: Landforms, ranges: Field): Landforms {
  const { landMask, uplift: generatedUplift } = landforms;
  const uplift = new Float32Array(FIELD_CELL_COUNT);
  const levelCounts = [0, 0, 0];
  let landCellCount = 0;
  for (let index = 0, count = uplift.length; index < count; index++) {
    if (landMask[index]) {
      const height = ranges[index];
      const drawn = height * (1 + generatedUplift[index] * RIDGE_WEIGHT);
      const generated = generatedUplift[index] * GENERATED_UPLIFT_WEIGHT;
      uplift[index] = drawn > generated ? drawn : generated;
      landCellCount++;
      for (let level = 0; height >= LEVEL_THRESHOLDS[level]; level++) {
        levelCounts[level]++;
      }
    }
  }
  const drawnCounts = [...levelCounts, levelCounts[2] * SUMMITS_PER_MOUNTAIN, 0];
  const elevationShares = landforms.elevationShares.map(
    (share, level) => share + ((1 - share) * drawnCounts[level]) / landCellCount,
  );
  return { ...landforms, uplift, elevationShares };
}
