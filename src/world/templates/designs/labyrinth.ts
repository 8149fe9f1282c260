import type { MapDesign } from '../designedMap';
import { createTileRule } from '../strokes';
import {
  createArc,
  createBiomeStroke,
  getPolarPoint,
  HILL_RULE,
  LAND_RULE,
  MAP_CENTER,
  MOUNTAIN_RULE,
} from './designParts';

const [INNER, MIDDLE, OUTER] = [44, 84, 124];

/** Start turns, end turns and distance of each ring segment. The gaps between them are gates. */
const RING_SEGMENTS = [
  [0.06, 0.44, INNER],
  [0.56, 0.94, INNER],
  [-0.22, 0.22, MIDDLE],
  [0.28, 0.72, MIDDLE],
  [0.02, 0.48, OUTER],
  [0.52, 0.98, OUTER],
];

/** Turns, inner distance and outer distance of each wall across a corridor. */
const RADIAL_SEGMENTS = [
  [0.14, INNER, MIDDLE],
  [0.64, INNER, MIDDLE],
  [0.4, MIDDLE, OUTER],
  [0.9, MIDDLE, OUTER],
];

const WALLS = [
  ...RING_SEGMENTS.map(([start, end, distance]) => createArc([start, end], [distance, distance])),
  ...RADIAL_SEGMENTS.map(([turns, ...distances]) =>
    distances.map((distance) => getPolarPoint(turns, distance)),
  ),
];

/** Rule, radius and roughness, from the foot of a wall to its crest. */
const WALL_LAYERS = [
  [HILL_RULE, 7, 9],
  [MOUNTAIN_RULE, 4.5, 4],
  [createTileRule('summit:snow_summit'), 0.8, 6],
] as const;

/** Three rings of mountains around a valley. */
export const LABYRINTH_DESIGN: MapDesign = {
  seed: 'labyrinth',
  params: { coasts: 30, mountains: 0, rivers: 22, climate: 55, rain: 75 },
  sketch: [{ rule: LAND_RULE, points: [MAP_CENTER], radius: 168, roughness: 10 }],
  details: [
    createBiomeStroke('birch', [MAP_CENTER], OUTER, 6),
    createBiomeStroke('maple', [MAP_CENTER], MIDDLE, 6),
    createBiomeStroke('crystal', [MAP_CENTER], INNER, 6),
    ...WALL_LAYERS.flatMap(([rule, radius, roughness]) =>
      WALLS.map((points) => ({ rule, points, radius, roughness })),
    ),
  ],
};
