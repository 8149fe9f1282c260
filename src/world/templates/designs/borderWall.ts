import type { MapDesign } from '../designedMap';
import { createTileRule, parsePoints, type Stroke } from '../strokes';
import { createBiomeStroke, LAND_RULE, MOUNTAIN_RULE } from './designParts';

const WALL_HALVES = ['104,166 144,158 184,164', '200,164 242,170 284,160'].map(parsePoints);
const ROAD_RULE = createTileRule('soil_low:road');

const WALL_STROKES = WALL_HALVES.flatMap((points): Stroke[] => [
  { rule: createTileRule('soil_high:wall_ancient'), points, radius: 3.5 },
  { rule: createTileRule('soil_high:wall_order'), points, radius: 1.5 },
  ...points.flatMap((point) => [
    { rule: createTileRule('soil_high:wall_ancient'), points: [point], radius: 6.5 },
    { rule: createTileRule('soil_high:wall_order'), points: [point], radius: 4 },
  ]),
]);

/** A wall with one gate across the isthmus between a frozen and a green land. */
export const BORDER_WALL_DESIGN: MapDesign = {
  seed: 'wall',
  params: { coasts: 42, mountains: 16, rivers: 35, climate: 40, rain: 78 },
  sketch: [
    {
      rule: LAND_RULE,
      points: parsePoints('92,92 150,72 226,84 294,78'),
      radius: 50,
      roughness: 30,
    },
    { rule: LAND_RULE, points: parsePoints('192,100 192,240'), radius: 80 },
    {
      rule: LAND_RULE,
      points: parsePoints('92,272 150,296 226,278 290,292'),
      radius: 58,
      roughness: 40,
    },
    { rule: MOUNTAIN_RULE, points: parsePoints('84,76 120,52 166,50'), radius: 5 },
    { rule: MOUNTAIN_RULE, points: parsePoints('240,66 290,58 312,84'), radius: 5 },
  ],
  details: [
    createBiomeStroke('clover', parsePoints('60,164 324,164'), 40),
    createBiomeStroke('permafrost', parsePoints('0,64 384,64'), 94, 0),
    ...WALL_HALVES.map((points) =>
      createBiomeStroke(
        'permafrost',
        points.map(({ x, y }) => ({ x, y: y - 14 })),
        16,
        0,
      ),
    ),
    createBiomeStroke('frozen', parsePoints('0,10 384,10'), 48, 30),
    { rule: ROAD_RULE, points: parsePoints('192,150 192,186 186,208 192,232'), radius: 2 },
    ...WALL_STROKES,
  ],
};
