import * as fc from 'fast-check';
import { DEFAULT_AGE_CYCLE, fillAgeCycle, NAMED_AGE_IDS } from '../../../src/world/mods/ages';
import { computeWorldRules } from '../../../src/world/mods/worldRules';
import { ageCycleArbitrary, createMod, lawsArbitrary, modStackArbitrary } from './modFixtures';

function createAgeMod(enabledAgeIds: string[]) {
  const entries = NAMED_AGE_IDS.map((id) => [id, enabledAgeIds.includes(id)] as const);
  return createMod('Ages', Object.fromEntries(entries));
}

describe('a new world', () => {
  it('has the default laws and cycle without mods', () => {
    const rules = computeWorldRules({ mods: [] });

    expect(Object.keys(rules.laws)).toHaveLength(59);
    expect(rules).toMatchObject({
      laws: { world_law_hunger: true, world_law_forever_lava: false, age_ice: true },
      ageCycle: DEFAULT_AGE_CYCLE,
      isAgeCyclePaused: false,
    });
  });

  it('takes each law from the last mod that sets it', () => {
    fc.assert(
      fc.property(modStackArbitrary, (mods) => {
        const defaults = computeWorldRules({ mods: [] }).laws;
        const { laws } = computeWorldRules({ mods });
        for (const id of Object.keys(laws).filter((key) => key !== 'age_hope')) {
          expect(laws[id]).toBe(mods.findLast((mod) => id in mod.laws)?.laws[id] ?? defaults[id]);
        }
      }),
    );
  });

  it('ignores a law id that the game does not have', () => {
    const mod = createMod('Odd', { world_law_dragons: true, constructor: false });

    expect(computeWorldRules({ mods: [mod] })).toEqual(computeWorldRules({ mods: [] }));
  });

  it('pauses a cycle of one age', () => {
    const ageCycle = fillAgeCycle(['age_ice']);

    expect(computeWorldRules({ mods: [], ageCycle })).toMatchObject({
      ageCycle,
      isAgeCyclePaused: true,
    });
  });

  it('closes the gaps of a switched-off age in order', () => {
    const rules = computeWorldRules({
      mods: [createMod('Shade', { age_sun: false })],
      ageCycle: fillAgeCycle(['age_sun', 'age_ice', 'age_sun', 'age_dark']),
    });

    expect(rules.ageCycle).toEqual(fillAgeCycle(['age_ice', 'age_dark']));
  });

  it('keeps the Age of Hope when all ages are off', () => {
    expect(computeWorldRules({ mods: [createAgeMod([])] })).toMatchObject({
      laws: { age_hope: true, age_moon: false },
      ageCycle: fillAgeCycle(['age_hope']),
      isAgeCyclePaused: true,
    });
  });

  it('stays in the only age that is on', () => {
    const { ageCycle } = computeWorldRules({ mods: [createAgeMod(['age_ash'])] });

    expect(ageCycle).toEqual(fillAgeCycle(['age_ash']));
  });

  it('always has eight slots without a switched-off age, and starts in a named one', () => {
    fc.assert(
      fc.property(modStackArbitrary, ageCycleArbitrary, (mods, ageCycle) => {
        const rules = computeWorldRules({ mods, ageCycle });

        expect(rules.ageCycle).toHaveLength(8);
        expect(rules.ageCycle[0]).not.toBe('age_unknown');
        expect(rules.ageCycle.filter((id) => id !== 'age_unknown' && !rules.laws[id])).toEqual([]);
      }),
    );
  });
});

describe('a played world', () => {
  const base = {
    laws: { world_law_hunger: false, modded_law: false },
    ageCycle: fillAgeCycle(['age_unknown', 'age_sun', 'age_moon']),
  };

  it('keeps any laws and cycle when nothing changes them', () => {
    fc.assert(
      fc.property(lawsArbitrary, ageCycleArbitrary, fc.boolean(), (laws, ageCycle, isRepeated) => {
        const rules = computeWorldRules({
          base: { laws, ageCycle },
          mods: isRepeated ? [createMod('Same', laws)] : [],
          ageCycle: isRepeated ? ageCycle : undefined,
        });

        expect(rules.changedLaws).toEqual({});
        expect(rules).toMatchObject({ laws: { ...laws }, ageCycle, isAgeCycleChanged: false });
      }),
    );
  });

  it('reports only the laws that a mod changes', () => {
    const mod = createMod('Calm', { world_law_hunger: false, world_law_old_age: false });
    const rules = computeWorldRules({ base, mods: [mod] });

    expect(rules.changedLaws).toEqual({ world_law_old_age: false });
    expect(rules.laws.modded_law).toBe(false);
  });

  it('keeps its cycle when a mod switches off an age that is not in it', () => {
    const rules = computeWorldRules({ base, mods: [createMod('Warm', { age_ice: false })] });

    expect(rules).toMatchObject({ ageCycle: base.ageCycle, isAgeCycleChanged: false });
  });

  it('loses an age of its cycle that a mod switches off', () => {
    const rules = computeWorldRules({ base, mods: [createMod('Shade', { age_sun: false })] });

    expect(rules.isAgeCycleChanged).toBe(true);
    expect(new Set(rules.ageCycle)).toEqual(new Set(['age_moon', 'age_unknown']));
  });

  it('takes the cycle of the project', () => {
    const ageCycle = fillAgeCycle(['age_ice']);

    expect(computeWorldRules({ base, mods: [], ageCycle })).toMatchObject({
      ageCycle,
      isAgeCycleChanged: true,
    });
  });
});
