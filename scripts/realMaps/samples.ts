import { BIOME_IDS, chooseBiome } from './biomeRules';
import {
  CELLS_PER_DEGREE,
  getRasterIndex,
  SURFACE,
  SURFACE_CELLS_PER_DEGREE,
  type Coordinates,
  type EarthData,
} from './earthData';
import { createField, type Field } from './fields';
import { getCoordinates, type MapFrame } from './mapFrame';

const SAMPLES_PER_SIDE = 4;
const SAMPLE_WEIGHT = 1 / SAMPLES_PER_SIDE ** 2;

/** The source data averaged over each cell. A share is a fraction of the cell's area. */
export interface Samples {
  readonly landShare: Field;
  /** Glaciers, ice sheets and ice shelves. */
  readonly iceShare: Field;
  /** In the order of `BIOME_IDS`. */
  readonly biomeShares: readonly Field[];
  /** Metres above sea level, with the sea at 0. */
  readonly altitude: Field;
  /** Metres below sea level, with the land at 0. */
  readonly depth: Field;
  readonly relief: Field;
  readonly latitude: Field;
}

function addSample(samples: Samples, index: number, earth: EarthData, point: Coordinates): void {
  const surface = earth.surface[getRasterIndex(point, SURFACE_CELLS_PER_DEGREE)];
  const source = getRasterIndex(point, CELLS_PER_DEGREE);
  const elevation = earth.elevation[source];
  const altitude = Math.max(0, elevation);
  const [, latitude] = point;
  samples.latitude[index] += SAMPLE_WEIGHT * latitude;
  samples.relief[index] += SAMPLE_WEIGHT * earth.relief[source];
  if (surface === SURFACE.ocean) {
    samples.depth[index] += SAMPLE_WEIGHT * Math.max(0, -elevation);
    return;
  }
  samples.altitude[index] += SAMPLE_WEIGHT * altitude;
  if (surface === SURFACE.glacier || surface === SURFACE.iceShelf) {
    samples.iceShare[index] += SAMPLE_WEIGHT;
  }
  if (surface === SURFACE.glacier || surface === SURFACE.land) {
    const biomeId =
      surface === SURFACE.glacier
        ? 'frozen'
        : chooseBiome({
            climate: earth.climate[source],
            landCover: earth.landCover[source],
            latitude,
            altitude,
          });
    samples.landShare[index] += SAMPLE_WEIGHT;
    samples.biomeShares[BIOME_IDS.indexOf(biomeId)][index] += SAMPLE_WEIGHT;
  }
}

export function sampleEarth(frame: MapFrame, earth: EarthData): Samples {
  const createEmptyField = (): Field => createField(frame, () => 0);
  const samples: Samples = {
    landShare: createEmptyField(),
    iceShare: createEmptyField(),
    biomeShares: BIOME_IDS.map(createEmptyField),
    altitude: createEmptyField(),
    depth: createEmptyField(),
    relief: createEmptyField(),
    latitude: createEmptyField(),
  };
  for (let row = 0; row < frame.height * SAMPLES_PER_SIDE; row++) {
    const y = (row + 0.5) / SAMPLES_PER_SIDE;
    for (let column = 0; column < frame.width * SAMPLES_PER_SIDE; column++) {
      const x = (column + 0.5) / SAMPLES_PER_SIDE;
      const index = Math.floor(y) * frame.width + Math.floor(x);
      addSample(samples, index, earth, getCoordinates(frame, x, y));
    }
  }
  return samples;
}
