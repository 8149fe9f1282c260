import * as fc from 'fast-check';
import { seedSchema } from '../../../src/world/generation/genParams';
import {
  findSeedLinkPath,
  formatSeedLink,
  parseSeedLink,
} from '../../../src/world/generation/seedLink';
import { assertProperty, createParams, seedArbitrary, settingsArbitrary } from './generatedWorlds';

const LINK = formatSeedLink('river42', createParams());

function readQuery(link: string) {
  return Object.fromEntries(new URL(link).searchParams);
}

describe('a seed link', () => {
  it('has the released format', () => {
    expect(LINK).toBe(
      'terraquill://generate?seed=river42&layout=continents&theme=natural&size=small' +
        '&land=50&mountains=50&rivers=50&climate=50&rain=50&generatorVersion=1',
    );
  });

  it('carries any seed and settings', () => {
    const reservedText = fc.constantFrom(
      'a b',
      'a&land=1',
      '100%',
      '%20',
      'a+b',
      '#?/=',
      'Мир 世界',
    );
    assertProperty(
      200,
      fc.property(fc.oneof(seedArbitrary, reservedText), settingsArbitrary, (seed, settings) => {
        const params = createParams(settings);
        expect(parseSeedLink(readQuery(formatSeedLink(seed, params)))).toEqual({ seed, params });
      }),
    );
  });

  it('is malformed when it is truncated anywhere', () => {
    for (let length = LINK.indexOf('?'); length < LINK.length; length++) {
      expect(parseSeedLink(readQuery(LINK.slice(0, length)))).toEqual({ problem: 'malformed' });
    }
  });

  it.each([
    { land: '101' },
    { land: '' },
    { land: '5e1' },
    { land: null },
    { layout: 'constructor' },
    { seed: ['a', 'b'] },
    { seed: ' ' },
    { seed: 'x'.repeat(65) },
    { generatorVersion: 'one' },
  ])('is malformed with %j', (values) => {
    expect(parseSeedLink({ ...readQuery(LINK), ...values })).toEqual({ problem: 'malformed' });
  });

  it('has an unknown version whatever its other values are', () => {
    expect(parseSeedLink({ generatorVersion: '2', layout: 'new' })).toEqual({
      problem: 'unknown-version',
    });
  });

  it('is found without the punctuation that follows it', () => {
    const link = formatSeedLink('oak7', createParams({}));
    expect(findSeedLinkPath(`(see ${link}).`)).toBe(findSeedLinkPath(link));
  });

  it('is found inside a message', () => {
    expect(findSeedLinkPath(`Look:\n${LINK} Nice?`)).toBe(LINK.replace('terraquill:/', ''));
  });
});

describe('a seed', () => {
  it('is trimmed and composed', () => {
    expect(seedSchema.parse(' cafe\u0301 ')).toBe('caf\u00e9');
  });

  it('cannot hold half of a surrogate pair, which no link could carry', () => {
    expect(seedSchema.safeParse('🌋'.slice(0, 1)).success).toBe(false);
  });
});
