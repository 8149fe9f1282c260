import * as fc from 'fast-check';
import { AGE_IDS } from '../../../src/world/mods/ages';
import type { RuleMod } from '../../../src/world/mods/ruleMod';
import { RULE_SWITCHES } from '../../../src/world/mods/ruleSwitches';
import { FIXED_TIME } from '../../fakes/fakeServices';

export function createMod(name: string, laws: RuleMod['laws'], id = name.toLowerCase()): RuleMod {
  return { id, name, laws, preset: false, createdAt: FIXED_TIME.toISOString() };
}

export const FROST_MOD = createMod('Frost', { world_law_forever_cold: true, age_sun: true });

const switchIdArbitrary = fc.oneof(
  fc.constantFrom(...RULE_SWITCHES.map(({ id }) => id)),
  fc.constantFrom(...AGE_IDS.slice(0, -1)),
);

export const lawsArbitrary = fc.dictionary(switchIdArbitrary, fc.boolean(), { maxKeys: 30 });

export const modStackArbitrary = fc
  .array(lawsArbitrary, { maxLength: 4 })
  .map((stack) => stack.map((laws, index) => createMod(`Mod ${index}`, laws)));

export const ageCycleArbitrary = fc.array(fc.constantFrom(...AGE_IDS), {
  minLength: 8,
  maxLength: 8,
});
