import type { Readable } from 'node:stream';
import { areLawsInForce, PRESET_MODS } from '../challenge/presetMods.js';
import { createPublicTextSchema } from '../text/publicText.js';
import type { SaveSummary } from './saveSummary.js';
import { scanJson } from './scanJson.js';

const MAXIMUM_MOD_COUNT = 30;
const modNameSchema = createPublicTextSchema('mod name', 1, 30);

/**
 * Returns the names of the mods in a manifest. They are the client's claim and serve for display
 * only. The name of a custom mod is left out unless it passes the word filter.
 */
export async function readManifestModNames(manifestJson: Readable): Promise<string[]> {
  const names: string[] = [];
  await scanJson(manifestJson, ([key, index, field], item) => {
    if (typeof item !== 'string' || !(Number(index) < MAXIMUM_MOD_COUNT)) {
      return;
    }
    if (key === 'modIds') {
      names.push(...PRESET_MODS.filter(({ id }) => id === item).map(({ name }) => name));
    } else if (key === 'customMods' && field === 'name') {
      names.push(item);
    }
    names.splice(MAXIMUM_MOD_COUNT);
  });
  return names.flatMap((name) => modNameSchema.safeParse(name).data ?? []);
}

/** Adds the presets whose laws hold in the save, since a played world's manifest lists no mods. */
export function listModNames(manifestModNames: string[], { laws }: SaveSummary): string[] {
  const presetsInForce = PRESET_MODS.filter((preset) => areLawsInForce(preset.laws, laws));
  return [...new Set([...manifestModNames, ...presetsInForce.map(({ name }) => name)])];
}
