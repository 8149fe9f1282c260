import type { MapDesign } from '../designedMap';
import { createTileRule, parsePoints } from '../strokes';
import {
  createBiomeStroke,
  getPolarPoint,
  HILL_RULE,
  LAND_RULE,
  MAP_CENTER,
  MOUNTAIN_RULE,
} from './designParts';

const LAVA_FLOWS = [
  '192,192 208,166 204,146 220,128 218,108 230,94',
  '192,192 220,206 236,226 258,228 272,246 286,250',
  '192,192 170,214 166,236 146,248 140,268 128,278',
  '192,192 164,180 148,162 128,164 112,150',
].map(parsePoints);

const FLOW_LAYERS = [
  [HILL_RULE, 9],
  [MOUNTAIN_RULE, 6.5],
] as const;

/** Tile key, radius in the crater and radius along a flow. */
const LAVA_LAYERS = [
  ['lava0', 25, 3.6],
  ['lava1', 20, 1.6],
  ['lava2', 14, 0],
  ['lava3', 8, 0],
] as const;

/** A jungle island around a crater with four lava flows. */
export const VOLCANO_DESIGN: MapDesign = {
  seed: 'volcano',
  params: { coasts: 50, mountains: 0, rivers: 35, climate: 62, rain: 100 },
  sketch: [
    { rule: LAND_RULE, points: [MAP_CENTER], radius: 142, roughness: 20 },
    ...[0.12, 0.39, 0.63, 0.87].map((turns) => ({
      rule: LAND_RULE,
      points: [getPolarPoint(turns, 196)],
      radius: 20,
    })),
    { rule: MOUNTAIN_RULE, points: [MAP_CENTER], radius: 46 },
  ],
  details: [
    createBiomeStroke('jungle', [MAP_CENTER], 150, 50),
    createBiomeStroke('maple', [MAP_CENTER], 88, 26),
    ...LAVA_FLOWS.map((points) => createBiomeStroke('maple', points, 24)),
    createBiomeStroke('infernal', [MAP_CENTER], 74, 26),
    ...LAVA_FLOWS.map((points) => createBiomeStroke('infernal', points, 16, 10)),
    ...FLOW_LAYERS.flatMap(([rule, radius]) =>
      LAVA_FLOWS.map((points) => ({ rule, points, radius, roughness: 3 })),
    ),
    { rule: MOUNTAIN_RULE, points: [MAP_CENTER], radius: 46, roughness: 16 },
    { rule: createTileRule('summit'), points: [MAP_CENTER], radius: 35, roughness: 12 },
    ...LAVA_LAYERS.flatMap(([tileKey, craterRadius, flowRadius]) => {
      const rule = createTileRule(tileKey);
      return [
        { rule, points: [MAP_CENTER], radius: craterRadius, roughness: 9 },
        ...LAVA_FLOWS.map((points) => ({
          rule,
          points,
          radius: flowRadius,
          roughness: flowRadius,
        })),
      ];
    }),
  ],
};
