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

export interface ModConflict {
  readonly winningMod: RuleMod;
  readonly overriddenMod: RuleMod;
  readonly switchIds: string[];
}

/** Lists each mod whose value for a switch differs from that of the last mod that sets it. */
export function findModConflicts(mods: readonly RuleMod[]): ModConflict[] {
  const lastModBySwitchId = new Map(
    mods.flatMap((mod) => Object.keys(mod.laws).map((switchId) => [switchId, mod] as const)),
  );
  return mods.flatMap((winningMod, index) =>
    mods.slice(0, index).flatMap((overriddenMod) => {
      const switchIds = Object.keys(overriddenMod.laws).filter(
        (id) =>
          lastModBySwitchId.get(id) === winningMod &&
          overriddenMod.laws[id] !== winningMod.laws[id],
      );
      return switchIds.length > 0 ? [{ winningMod, overriddenMod, switchIds }] : [];
    }),
  );
}

/** Returns `modIds` with `modId` last when `isEnabled`, and without it otherwise. */
export function setModEnabled(
  modIds: readonly string[],
  modId: string,
  isEnabled: boolean,
): string[] {
  const otherIds = modIds.filter((id) => id !== modId);
  return isEnabled ? [...otherIds, modId] : otherIds;
}

export function swapMods(modIds: readonly string[], firstId: string, secondId: string): string[] {
  const replacements = new Map([
    [firstId, secondId],
    [secondId, firstId],
  ]);
  return modIds.map((id) => replacements.get(id) ?? id);
}
