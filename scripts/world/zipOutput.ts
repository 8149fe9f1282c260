import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import type { Command } from 'commander';
import { z } from 'zod';
import { MAXIMUM_KINGDOM_COUNT } from '../../src/world/kingdoms/kingdom';
import { addKingdoms } from '../../src/world/kingdoms/placeKingdoms';
import { PRESET_MODS } from '../../src/world/mods/presetMods';
import type { RuleMod } from '../../src/world/mods/ruleMod';
import { createProject, type ProjectDraft } from '../../src/world/project/worldProject';
import { SLOT_COUNT, slotSchema } from '../../src/world/saveFormat/slots';
import { exportWorldZip } from '../../src/world/saveFormat/worldZip';
import { createIntegerSchema } from '../../src/world/schemas';
import { encodePngOnNode } from '../nodePngEncoder';
import { parseArgument, parseIntegerArgument } from './argumentParsers';

export interface OutputOptions {
  output: string;
  slot: number;
  /** Preset ids to stack on the draft's mods. */
  mod?: string[];
  /** The number of kingdoms to add to those of the draft. */
  kingdomCount?: number;
  /** The custom mods that the draft's `modIds` name. */
  customMods?: RuleMod[];
}

const PRESET_IDS = PRESET_MODS.map((mod) => mod.id);
const presetIdSchema = z.enum(PRESET_IDS, `Expected one of ${PRESET_IDS.join(', ')}`);

const kingdomCountSchema = createIntegerSchema(
  0,
  MAXIMUM_KINGDOM_COUNT,
  `Expected 0 to ${MAXIMUM_KINGDOM_COUNT}`,
);

export function addOutputOptions(command: Command): Command {
  return command
    .requiredOption('--output <file>', 'path of the zip to write')
    .option(
      '--slot <number>',
      `save slot, 1 to ${SLOT_COUNT}`,
      (text) => parseIntegerArgument(slotSchema, text),
      1,
    )
    .option(
      '--mod <id>',
      `preset mod; repeat it to stack, the later mod wins (${PRESET_IDS.join(', ')})`,
      (text, earlierIds?: string[]) => [...(earlierIds ?? []), parseArgument(presetIdSchema, text)],
    )
    .option('--kingdom-count <number>', `kingdoms to add, 0 to ${MAXIMUM_KINGDOM_COUNT}`, (text) =>
      parseIntegerArgument(kingdomCountSchema, text),
    );
}

export async function writeWorldZip(draft: ProjectDraft, options: OutputOptions): Promise<void> {
  const { slot, mod: addedModIds = [], kingdomCount = 0, customMods = [] } = options;
  const modIds = [...(draft.modIds ?? []), ...addedModIds].filter(
    (modId, index, stack) => stack.lastIndexOf(modId) === index,
  );
  const exportTime = new Date();
  const finalDraft = addKingdoms({ ...draft, modIds }, kingdomCount, randomUUID);
  const zipBytes = await exportWorldZip(createProject(finalDraft, randomUUID(), exportTime), {
    slot,
    exportTime,
    customMods,
    encodePng: encodePngOnNode,
  });
  await writeFile(options.output, zipBytes);
}
