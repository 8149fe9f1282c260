import { z } from 'zod';
import { ruleModSchema, type RuleMod } from '../world/mods/ruleMod';
import type { KeyValueStorage } from './appServices';

const STORAGE_KEY = 'custom-mods';
const STORAGE_VERSION = 1;

/** A mod takes up to 2.3 kB, and Android's AsyncStorage cannot read back a value over 2 MB. */
export const MAXIMUM_CUSTOM_MOD_COUNT = 500;

const versionSchema = z.object({ version: z.int() });
const storedModsSchema = z.object({ mods: z.array(ruleModSchema) });

export class NewerModsVersionError extends Error {
  constructor(version: number) {
    super(`Stored mods have version ${version}; the newest known version is ${STORAGE_VERSION}`);
  }
}

export class ModLimitError extends Error {
  constructor() {
    super(`The custom mod count would exceed ${MAXIMUM_CUSTOM_MOD_COUNT}`);
  }
}

export async function readCustomMods(storage: KeyValueStorage): Promise<RuleMod[]> {
  const json = await storage.getItem(STORAGE_KEY);
  if (json === null) {
    return [];
  }
  const document: unknown = JSON.parse(json);
  const { version } = versionSchema.parse(document);
  if (version > STORAGE_VERSION) {
    throw new NewerModsVersionError(version);
  }
  return storedModsSchema.parse(document).mods;
}

export function writeCustomMods(storage: KeyValueStorage, mods: RuleMod[]): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify({ version: STORAGE_VERSION, mods }));
}
