import { sumValues } from '../numberArrays';
import { FIELD_CELL_COUNT, FIELD_SIDE, type LandMask } from './field';
import { labelRegions, OCEAN_LABEL, type Region } from './regions';

/** Each list runs from the largest region to the smallest. */
interface MaskMeasurements {
  /** Fractions of all land. */
  readonly landmassShares: readonly number[];
  /** Fractions of the map. */
  readonly landmassAreas: readonly number[];
  readonly lakeAreas: readonly number[];
}

/** Its limits are stricter than the documented ones, since tiles differ slightly from the mask. */
export type LayoutRule = (measurements: MaskMeasurements) => boolean;

/** Fraction of the map below which a region is an islet or a pond. */
const NOTABLE_AREA = 0.0006;

function countAtLeast(values: readonly number[], minimum: number): number {
  return values.filter((value) => value >= minimum).length;
}

export const hasContinents: LayoutRule = ({ landmassShares }) =>
  countAtLeast(landmassShares, 0.07) >= 3 && countAtLeast(landmassShares, 0.04) <= 6;

export const hasIslands: LayoutRule = ({ landmassAreas }) =>
  countAtLeast(landmassAreas, NOTABLE_AREA) >= 11 && landmassAreas[0] > 0.026;

export const hasArchipelago: LayoutRule = ({ landmassAreas }) =>
  landmassAreas[0] < 0.02 && countAtLeast(landmassAreas, NOTABLE_AREA) >= 22;

export const hasSupercontinent: LayoutRule = ({ landmassShares }) => landmassShares[0] >= 0.93;

export const hasTwinLands: LayoutRule = ({ landmassShares: [larger, smaller] }) =>
  smaller / larger >= 0.75 && larger + smaller >= 0.92;

export const hasLagoon: LayoutRule = ({ lakeAreas }) => lakeAreas[0] >= 0.12;

export const hasManyLakes: LayoutRule = ({ lakeAreas }) =>
  countAtLeast(lakeAreas, NOTABLE_AREA) >= 14;

function listAreas(regions: readonly Region[]): number[] {
  return regions.map(({ cellCount }) => cellCount / FIELD_CELL_COUNT).sort((a, b) => b - a);
}

function measureMask(landMask: LandMask): MaskMeasurements {
  const { regions } = labelRegions(landMask);
  const landmassAreas = listAreas(regions.filter(({ isLand }) => isLand));
  const landArea = sumValues(landmassAreas);
  return {
    landmassShares: landmassAreas.map((area) => area / landArea),
    landmassAreas,
    lakeAreas: listAreas(regions.filter(({ isLand }, label) => !isLand && label !== OCEAN_LABEL)),
  };
}

/** Returns `landMask` without its coastal cells. */
function erodeMask(landMask: LandMask): LandMask {
  const side = FIELD_SIDE;
  const eroded = new Uint8Array(FIELD_CELL_COUNT);
  for (let index = side, end = eroded.length - side; index < end; index++) {
    if (landMask[index]) {
      eroded[index] =
        landMask[index - 1] & landMask[index + 1] & landMask[index - side] & landMask[index + side];
    }
  }
  return eroded;
}

/** The rule must also hold for the eroded mask, since detail noise can cut a narrow isthmus. */
export function satisfiesRule(landMask: LandMask, rule: LayoutRule): boolean {
  return rule(measureMask(landMask)) && rule(measureMask(erodeMask(landMask)));
}
