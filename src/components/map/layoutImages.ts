import archipelago from '../../../assets/layouts/archipelago.png';
import continents from '../../../assets/layouts/continents.png';
import islands from '../../../assets/layouts/islands.png';
import lakeLand from '../../../assets/layouts/lake-land.png';
import pangaea from '../../../assets/layouts/pangaea.png';
import ringAtoll from '../../../assets/layouts/ring-atoll.png';
import twinLands from '../../../assets/layouts/twin-lands.png';
import type { LayoutId } from '../../world/generation/genParams';

/** Pictures of the worlds in `LAYOUT_EXAMPLES`, drawn by `npm run generate:art`. */
export const LAYOUT_IMAGES: Readonly<Record<LayoutId, number>> = {
  continents,
  islands,
  archipelago,
  pangaea,
  'twin-lands': twinLands,
  'ring-atoll': ringAtoll,
  'lake-land': lakeLand,
};
