import { AGE_IDS, DEFAULT_AGE_CYCLE } from '../../../src/world/mods/ages';
import { LAWS } from '../../../src/world/mods/laws';

it('has 60 distinct law and age ids', () => {
  const ids = [...LAWS.map((law) => law.id), ...AGE_IDS];

  expect(ids).toHaveLength(60);
  expect(new Set(ids).size).toBe(60);
});

it('has a default cycle of eight ages', () => {
  expect(DEFAULT_AGE_CYCLE).toHaveLength(8);
});

it('does not start the default cycle with a random age', () => {
  expect(DEFAULT_AGE_CYCLE[0]).not.toBe('age_unknown');
});
