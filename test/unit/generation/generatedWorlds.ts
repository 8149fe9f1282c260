import * as fc from 'fast-check';
import { generateWorld } from '../../../src/world/generation/generateWorld';
import {
  DEFAULT_GEN_PARAMS,
  LAYOUT_IDS,
  seedSchema,
  SLIDER_MAXIMUM,
  THEME_IDS,
  type GenParams,
} from '../../../src/world/generation/genParams';
import { runTaskSync } from '../../../src/world/task';
import type { TileGrid } from '../../../src/world/tileGrid';

export const seedArbitrary = fc
  .string({ unit: 'grapheme', minLength: 1, maxLength: 12 })
  .filter((text) => seedSchema.safeParse(text).success)
  .map((text) => seedSchema.parse(text));

export const layoutArbitrary = fc.constantFrom(...LAYOUT_IDS);
const themeArbitrary = fc.constantFrom(...THEME_IDS);

const sliderArbitrary = fc.oneof(
  fc.constantFrom(0, SLIDER_MAXIMUM),
  fc.integer({ min: 0, max: SLIDER_MAXIMUM }),
);

export const settingsArbitrary = fc.record({
  layout: layoutArbitrary,
  theme: themeArbitrary,
  land: sliderArbitrary,
  mountains: sliderArbitrary,
  rivers: sliderArbitrary,
  climate: sliderArbitrary,
  rain: sliderArbitrary,
});

/** Every run checks the same cases. Shrinking is off, since a shorter seed is no simpler. */
export function assertProperty<Values>(runCount: number, property: fc.IProperty<Values>): void {
  fc.assert(property, {
    numRuns: runCount,
    endOnFailure: true,
    plugins: [fc.unbiased()],
  });
}

export function createParams(settings: Partial<GenParams> = {}): GenParams {
  return { ...DEFAULT_GEN_PARAMS, size: 'small', ...settings };
}

const worldCache = new Map<string, TileGrid>();

/** Returns a world that the tests of one file share and must not change. */
export function getWorld(seed: string, settings: Partial<GenParams> = {}): TileGrid {
  const params = createParams(settings);
  const key = JSON.stringify([seed, params]);
  const world = worldCache.get(key) ?? runTaskSync(generateWorld(seed, params));
  worldCache.set(key, world);
  return world;
}
