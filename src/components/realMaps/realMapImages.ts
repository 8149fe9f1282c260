import africa from '../../../assets/real-maps/africa.png';
import asia from '../../../assets/real-maps/asia.png';
import europe from '../../../assets/real-maps/europe.png';
import northAmerica from '../../../assets/real-maps/north-america.png';
import oceania from '../../../assets/real-maps/oceania.png';
import planet from '../../../assets/real-maps/planet.png';
import southAmerica from '../../../assets/real-maps/south-america.png';
import type { RegionId } from '../../world/realMaps/regions';

/** Pictures of the large maps, drawn by `npm run generate:real-maps`. The planet's is 2:1. */
export const REAL_MAP_IMAGES: Readonly<Record<RegionId, number>> = {
  planet,
  europe,
  asia,
  'north-america': northAmerica,
  'south-america': southAmerica,
  africa,
  oceania,
};
