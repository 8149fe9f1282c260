import type { MapDesign } from '../designedMap';
import { parsePoints } from '../strokes';
import { createArc, createBiomeStroke, LAND_RULE, MAP_CENTER, WATER_RULE } from './designParts';

const LOBE_RADIUS = 82;
const LIGHT_CENTER = { x: MAP_CENTER.x, y: MAP_CENTER.y - LOBE_RADIUS };
const DARK_CENTER = { x: MAP_CENTER.x, y: MAP_CENTER.y + LOBE_RADIUS };

/** Two interlocking lands that meet in the middle. Each holds a patch of the other's biome. */
export const YIN_YANG_DESIGN: MapDesign = {
  seed: 'yin yang',
  params: { coasts: 18, mountains: 8, rivers: 30, climate: 75 },
  sketch: [
    { rule: LAND_RULE, points: [MAP_CENTER], radius: 162 },
    ...[
      createArc([-0.05, 0.44], [LOBE_RADIUS, LOBE_RADIUS], LIGHT_CENTER),
      createArc([0.45, 0.94], [LOBE_RADIUS, LOBE_RADIUS], DARK_CENTER),
    ].map((points) => ({ rule: WATER_RULE, points, radius: 8 })),
    { rule: LAND_RULE, points: [MAP_CENTER], radius: 22 },
  ],
  details: [
    createBiomeStroke('corrupted', [MAP_CENTER], 200, 0),
    createBiomeStroke('enchanted', parsePoints('100,0 100,384'), 100, 0),
    createBiomeStroke('enchanted', [LIGHT_CENTER], LOBE_RADIUS, 4),
    createBiomeStroke('corrupted', [DARK_CENTER], LOBE_RADIUS, 4),
    createBiomeStroke('corrupted', [LIGHT_CENTER], 28, 10),
    createBiomeStroke('enchanted', [DARK_CENTER], 28, 10),
  ],
};
