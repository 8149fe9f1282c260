import continents from '../../../assets/layouts/continents.png';
import lakeLand from '../../../assets/layouts/lake-land.png';
import ringAtoll from '../../../assets/layouts/ring-atoll.png';

/** Pictures of generated worlds, drawn by `npm run generate:art`. */
export const LAYOUT_IMAGES = {
  continents,
  'ring-atoll': ringAtoll,
  'lake-land': lakeLand,
} as const;
