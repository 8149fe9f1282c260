import * as fc from 'fast-check';
import type { SliderId } from '../../../src/world/generation/genParams';
import { ELEVATION } from '../../../src/world/tiles/elevation';
import { assertProperty, getWorld, layoutArbitrary, seedArbitrary } from './generatedWorlds';
import {
  countCells,
  isLand,
  isWater,
  measureAgreement,
  selectCells,
  type TilePredicate,
} from './worldMeasurements';

const SLIDER_VALUES = [0, 25, 50, 75, 100];
const RUN_COUNT = 2;

function createBiomePredicate(pattern: RegExp): TilePredicate {
  return (tile) => pattern.test(tile.key);
}

const SLIDER_EFFECTS: [SliderId, string, TilePredicate][] = [
  ['land', 'land', isLand],
  ['mountains', 'mountains', (tile) => tile.elevation >= ELEVATION.mountains],
  ['rivers', 'water', isWater],
  ['climate', 'warm biomes', createBiomePredicate(/desert|savanna|jungle|birch/)],
  ['rain', 'forests', createBiomePredicate(/jungle|birch|clover/)],
];

describe('a slider', () => {
  it.each(SLIDER_EFFECTS)('for %s gives more %s at each step', (sliderId, _, predicate) => {
    assertProperty(
      RUN_COUNT,
      fc.property(seedArbitrary, layoutArbitrary, (seed, layout) => {
        const counts = SLIDER_VALUES.map((value) =>
          countCells(getWorld(seed, { layout, [sliderId]: value }), predicate),
        );
        counts.slice(1).forEach((count, index) => expect(count).toBeGreaterThan(counts[index]));
      }),
    );
  });

  it.each(['mountains', 'rivers', 'climate', 'rain'])('for %s keeps the coasts', (sliderId) => {
    assertProperty(
      RUN_COUNT,
      fc.property(seedArbitrary, layoutArbitrary, (seed, layout) => {
        const lowWorld = getWorld(seed, { layout, [sliderId]: 25 });
        const highWorld = getWorld(seed, { layout, [sliderId]: 75 });
        expect(measureAgreement(lowWorld, highWorld, isLand)).toBeGreaterThan(0.95);
      }),
    );
  });

  it('for land grows the same landmasses', () => {
    assertProperty(
      RUN_COUNT,
      fc.property(seedArbitrary, layoutArbitrary, (seed, layout) => {
        const lowWorld = getWorld(seed, { layout, land: 25, rivers: 0 });
        const highLand = selectCells(getWorld(seed, { layout, land: 75, rivers: 0 }), isLand);
        const lostCells = selectCells(lowWorld, isLand).filter(
          (wasLand, cell) => wasLand && !highLand[cell],
        );
        expect(lostCells.length / countCells(lowWorld, isLand)).toBeLessThan(0.001);
      }),
    );
  });
});
