import type { MapDesign } from '../designedMap';
import { parsePoints } from '../strokes';
import { createBiomeStroke, LAND_RULE, MAP_CENTER, MOUNTAIN_RULE } from './designParts';

const HOMELAND_CENTERS = parsePoints('82,82 302,82 82,302 302,302');
const HOMELAND_BIOME_IDS = ['permafrost', 'flower', 'grass', 'savanna'];

/** Four equal homelands, each with one land bridge to the middle. */
export const ARENA_DESIGN: MapDesign = {
  seed: 'arena2',
  isSymmetric: true,
  params: { coasts: 28, mountains: 0, rivers: 40, climate: 80 },
  sketch: [
    ...HOMELAND_CENTERS.flatMap((center) => [
      { rule: LAND_RULE, points: [center], radius: 60 },
      { rule: LAND_RULE, points: [center, MAP_CENTER], radius: 13 },
    ]),
    { rule: LAND_RULE, points: [MAP_CENTER], radius: 46 },
    { rule: MOUNTAIN_RULE, points: parsePoints('50,76 58,58 76,50'), radius: 5 },
  ],
  details: [
    ...HOMELAND_CENTERS.map((center, index) =>
      createBiomeStroke(HOMELAND_BIOME_IDS[index], [center], 116, 0),
    ),
    createBiomeStroke('celestial', [MAP_CENTER], 64, 16),
    createBiomeStroke('crystal', [MAP_CENTER], 24, 24),
  ],
};
