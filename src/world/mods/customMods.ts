import { z } from 'zod';
import { createUniqueName } from '../project/uniqueName';
import { createNameSchema } from '../schemas';
import { findPresetMod, PRESET_MODS } from './presetMods';
import { ruleModSchema, type RuleMod } from './ruleMod';
import { selectKnownSwitches } from './worldRules';

export const MAXIMUM_MOD_NAME_LENGTH = 30;
const MAXIMUM_MOD_ID_LENGTH = 64;

export type ModDraft = Pick<RuleMod, 'name' | 'laws'>;

function listUsedNames(customMods: readonly RuleMod[]): string[] {
  return [...PRESET_MODS, ...customMods].map(({ name }) => name);
}

/** The rules of the Mod Builder's form. `otherMods` are the custom mods whose names are taken. */
export function createModDraftSchema(otherMods: readonly RuleMod[]): z.ZodType<ModDraft, ModDraft> {
  const usedNames = listUsedNames(otherMods);
  return z.object({
    name: createNameSchema('mod', MAXIMUM_MOD_NAME_LENGTH).refine(
      (name) => !usedNames.includes(name),
      'Another mod has this name',
    ),
    laws: ruleModSchema.shape.laws.refine(
      (laws) => Object.keys(laws).length > 0,
      'Pick On or Off for at least one law.',
    ),
  });
}

/** Returns `name` when it is valid and free, and a shortened or numbered form of it otherwise. */
export function createUniqueModName(name: string, otherMods: readonly RuleMod[]): string {
  return createUniqueName(name.trim() || 'Mod', listUsedNames(otherMods), MAXIMUM_MOD_NAME_LENGTH);
}

/**
 * Returns the element of `customMods` that is identical to `importedMod`, or else a new mod whose
 * id and name are both free.
 */
export function localizeMod(
  importedMod: RuleMod,
  customMods: readonly RuleMod[],
  generateId: () => string,
): RuleMod {
  const laws = selectKnownSwitches(importedMod.laws);
  const lawsJson = JSON.stringify(laws);
  const equalMods = customMods.filter(
    (mod) => JSON.stringify(selectKnownSwitches(mod.laws)) === lawsJson,
  );
  // Only a different mod takes a name, so a second import finds the copy that the first renamed.
  const name = createUniqueModName(
    importedMod.name,
    customMods.filter((mod) => !equalMods.includes(mod)),
  );
  const identicalMod = equalMods.find((mod) => mod.id === importedMod.id || mod.name === name);
  if (identicalMod) {
    return identicalMod;
  }
  const isIdUsable =
    importedMod.id.length <= MAXIMUM_MOD_ID_LENGTH &&
    !findPresetMod(importedMod.id) &&
    customMods.every((mod) => mod.id !== importedMod.id);
  const id = isIdUsable ? importedMod.id : generateId();
  return { id, name, laws, preset: false, createdAt: importedMod.createdAt };
}
