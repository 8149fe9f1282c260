import * as fc from 'fast-check';
import { generateWorld } from '../../../src/world/generation/generateWorld';
import { SIDE_LENGTH_BY_SIZE, SIZE_IDS } from '../../../src/world/generation/genParams';
import { runTaskSync } from '../../../src/world/task';
import { ELEVATION } from '../../../src/world/tiles/elevation';
import {
  assertProperty,
  createParams,
  getWorld,
  seedArbitrary,
  settingsArbitrary,
} from './generatedWorlds';
import { isLand, measureAgreement, type TilePredicate } from './worldMeasurements';

const isHighland: TilePredicate = (tile) => tile.elevation >= ELEVATION.hills;

describe('generateWorld', () => {
  it('gives the same tiles and heights for the same seed and settings', () => {
    assertProperty(
      4,
      fc.property(seedArbitrary, settingsArbitrary, (seed, settings) => {
        const first = getWorld(seed, settings);
        const second = runTaskSync(generateWorld(seed, createParams(settings)));
        expect(Buffer.compare(first.tiles, second.tiles)).toBe(0);
        expect(Buffer.compare(first.heights, second.heights)).toBe(0);
      }),
    );
  });

  it('is not affected by another world that is generated between its steps', () => {
    const task = generateWorld('river42', createParams());
    const otherTask = generateWorld('other', createParams({ layout: 'islands' }));
    let step = task.next();
    while (!step.done) {
      otherTask.next();
      step = task.next();
    }
    expect(Buffer.compare(step.value.tiles, getWorld('river42').tiles)).toBe(0);
  });

  it('gives other coasts for a seed that differs in one character', () => {
    expect(measureAgreement(getWorld('river42'), getWorld('river43'), isLand)).toBeLessThan(0.85);
  });

  it.each(SIZE_IDS)('fills a square of the %s size', (size) => {
    const { width, height, tiles, heights } = getWorld('river42', { size });
    const side = SIDE_LENGTH_BY_SIZE[size];
    expect([width, height]).toEqual([side, side]);
    expect([tiles.length, heights.length]).toEqual([side * side, side * side]);
  });

  it.each(['medium', 'large'] as const)('shows the small world again at the %s size', (size) => {
    const small = getWorld('river42');
    const larger = getWorld('river42', { size });
    expect(measureAgreement(small, larger, isLand)).toBeGreaterThan(0.97);
    expect(measureAgreement(small, larger, isHighland)).toBeGreaterThan(0.98);
  });

  it('reports progress that never falls and ends at 1', () => {
    const progressValues = [...generateWorld('river42', createParams())];
    expect(progressValues).toEqual([...progressValues].sort((first, second) => first - second));
    expect(progressValues.at(-1)).toBe(1);
  });
});
