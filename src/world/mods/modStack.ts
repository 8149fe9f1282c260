import { findPresetMod } from './presetMods';
import type { RuleMod } from './ruleMod';

/** Returns the mods of `modIds` in stacking order. An id that names no mod is skipped. */
export function resolveMods(modIds: readonly string[], customMods: readonly RuleMod[]): RuleMod[] {
  return modIds.flatMap(
    (modId) => findPresetMod(modId) ?? customMods.find(({ id }) => id === modId) ?? [],
  );
}

/** Returns the switches that `mods` set. A later mod wins. */
export function mergeModLaws(mods: readonly RuleMod[]): RuleMod['laws'] {
  return Object.fromEntries(mods.flatMap((mod) => Object.entries(mod.laws)));
}
