import type { MapDesign } from '../designedMap';
import { createArc, createBiomeStroke, LAND_RULE } from './designParts';

const PATH = createArc([0.4, 2.65], [14, 168], { x: 190, y: 174 });
const BIOME_IDS = 'infernal maple savanna lemon flower clover crystal celestial candy'.split(' ');
const POINTS_PER_BIOME = (PATH.length - 1) / BIOME_IDS.length;

/** One strip of land that winds outwards through the colours of the rainbow. */
export const SPIRAL_DESIGN: MapDesign = {
  seed: 'spiral',
  params: { coasts: 22, mountains: 6, rivers: 40, climate: 85 },
  sketch: [{ rule: LAND_RULE, points: PATH, radius: 22 }],
  details: BIOME_IDS.map((biomeId, index) =>
    createBiomeStroke(
      biomeId,
      PATH.slice(index * POINTS_PER_BIOME, (index + 1) * POINTS_PER_BIOME + 1),
      35,
      5,
    ),
  ),
};
