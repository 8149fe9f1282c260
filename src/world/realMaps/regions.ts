import { SIDE_LENGTH_BY_SIZE, type SizeId } from '../generation/genParams';
import type { GridSize } from '../tileGrid';

export const REGION_IDS = [
  'planet',
  'europe',
  'asia',
  'north-america',
  'south-america',
  'africa',
  'oceania',
] as const;

export type RegionId = (typeof REGION_IDS)[number];

export const REGION_NAMES: Readonly<Record<RegionId, string>> = {
  planet: 'Planet Earth',
  europe: 'Europe',
  asia: 'Asia',
  'north-america': 'North America',
  'south-america': 'South America',
  africa: 'Africa',
  oceania: 'Oceania',
};

const PLANET_HEIGHT_BY_SIZE: Readonly<Record<SizeId, number>> = {
  small: 192,
  medium: 256,
  large: 384,
};

export function getRealMapSize(regionId: RegionId, size: SizeId): GridSize {
  return regionId === 'planet'
    ? { width: 2 * PLANET_HEIGHT_BY_SIZE[size], height: PLANET_HEIGHT_BY_SIZE[size] }
    : { width: SIDE_LENGTH_BY_SIZE[size], height: SIDE_LENGTH_BY_SIZE[size] };
}
