import { AGE_IDS } from '../../../src/world/mods/ages';
import { LAWS } from '../../../src/world/mods/laws';
import { findModConflicts, resolveMods } from '../../../src/world/mods/modStack';
import { PRESET_MODS } from '../../../src/world/mods/presetMods';
import { matchesSwitchQuery, RULE_SWITCHES } from '../../../src/world/mods/ruleSwitches';
import { computeWorldRules } from '../../../src/world/mods/worldRules';
import { createMod, FROST_MOD } from './modFixtures';

it('has one switch for each law and each named age', () => {
  const expectedIds = [...LAWS.map(({ id }) => id), ...AGE_IDS.slice(0, -1)];

  expect(RULE_SWITCHES.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
});

it.each([
  [' LAVA  hot ', 'Lasting lava'],
  ['diplomacy', 'Wars and treaties'],
])('finds one switch for the query "%s"', (query, expectedName) => {
  const matches = RULE_SWITCHES.filter((ruleSwitch) => matchesSwitchQuery(ruleSwitch, query));

  expect(matches.map(({ name }) => name)).toEqual([expectedName]);
});

it('has ten presets with distinct ids', () => {
  expect(new Set(PRESET_MODS.map(({ id }) => id)).size).toBe(10);
});

it.each(PRESET_MODS)('$name changes real laws and keeps achievements', (preset) => {
  const { laws, changedLaws } = computeWorldRules({ mods: [preset] });

  expect(laws).toMatchObject(preset.laws);
  expect(changedLaws).not.toEqual({});
  expect(preset.laws).not.toHaveProperty('world_law_cursed_world');
});

it('resolves ids in stacking order and skips an unknown one', () => {
  const mods = resolveMods(['frost', 'deleted', 'eternal-winter'], [FROST_MOD]);

  expect(mods.map(({ name }) => name)).toEqual(['Frost', 'Eternal Winter']);
});

describe('conflicts', () => {
  const first = createMod('First', { world_law_hunger: true, world_law_old_age: true });
  const second = createMod('Second', { world_law_hunger: false, world_law_old_age: true });

  it('names only the laws on which two mods differ', () => {
    expect(findModConflicts([first, second])).toEqual([
      { winningMod: second, overriddenMod: first, switchIds: ['world_law_hunger'] },
    ]);
  });

  it('does not list a mod whose value a still later mod restores', () => {
    const third = createMod('Third', { world_law_hunger: true });

    expect(findModConflicts([first, second, third])).toEqual([
      { winningMod: third, overriddenMod: second, switchIds: ['world_law_hunger'] },
    ]);
  });
});
