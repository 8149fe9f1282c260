import * as fc from 'fast-check';
import { createGeneratedDraft } from '../../../src/world/generation/generatedDraft';
import { seedSchema } from '../../../src/world/generation/genParams';
import { createRandomSeed, suggestWorldName } from '../../../src/world/generation/worldNames';
import { createTileGrid } from '../../../src/world/tileGrid';
import { assertProperty, createParams, seedArbitrary, settingsArbitrary } from './generatedWorlds';

describe('suggestWorldName', () => {
  it('gives capitalised words of at most 20 characters', () => {
    assertProperty(
      2000,
      fc.property(seedArbitrary, settingsArbitrary, (seed, settings) => {
        expect(suggestWorldName(seed, createParams(settings))).toMatch(/^[A-Z][A-Za-z ]{5,19}$/);
      }),
    );
  });

  it('keeps the name when a slider or the size changes', () => {
    assertProperty(
      50,
      fc.property(seedArbitrary, settingsArbitrary, (seed, settings) => {
        const { layout, theme } = settings;
        expect(suggestWorldName(seed, createParams(settings))).toBe(
          suggestWorldName(seed, createParams({ layout, theme, size: 'large' })),
        );
      }),
    );
  });

  it('gives most seeds different names', () => {
    const names = Array.from({ length: 50 }, (_, index) =>
      suggestWorldName(`river${index}`, createParams()),
    );
    expect(new Set(names).size).toBeGreaterThan(40);
  });
});

describe('createRandomSeed', () => {
  it('gives a word and a number that are a valid seed', () => {
    assertProperty(
      200,
      fc.property(fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }), (value) => {
        const seed = createRandomSeed(() => value);
        expect(seed).toMatch(/^[a-z]{3,6}\d{2,3}$/);
        expect(seedSchema.parse(seed)).toBe(seed);
      }),
    );
  });
});

describe('createGeneratedDraft', () => {
  it('records the seed and settings with the grid and the suggested name', () => {
    const grid = createTileGrid(2, 2);
    const params = createParams({ theme: 'candy' });
    expect(createGeneratedDraft('river42', params, grid)).toEqual({
      ...grid,
      name: suggestWorldName('river42', params),
      source: 'generated',
      seed: 'river42',
      genParams: params,
    });
  });
});
