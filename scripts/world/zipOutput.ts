import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import type { Command } from 'commander';
import { createProject, type ProjectDraft } from '../../src/world/project/worldProject';
import { SLOT_COUNT, slotSchema } from '../../src/world/saveFormat/slots';
import { exportWorldZip } from '../../src/world/saveFormat/worldZip';
import { encodePngOnNode } from '../nodePngEncoder';
import { parseIntegerArgument } from './argumentParsers';

export interface OutputOptions {
  output: string;
  slot: number;
}

export function addOutputOptions(command: Command): Command {
  return command
    .requiredOption('--output <file>', 'path of the zip to write')
    .option(
      '--slot <number>',
      `save slot, 1 to ${SLOT_COUNT}`,
      (text) => parseIntegerArgument(slotSchema, text),
      1,
    );
}

export async function writeWorldZip(draft: ProjectDraft, options: OutputOptions): Promise<void> {
  const exportTime = new Date();
  const zipBytes = await exportWorldZip(createProject(draft, randomUUID(), exportTime), {
    slot: options.slot,
    exportTime,
    encodePng: encodePngOnNode,
  });
  await writeFile(options.output, zipBytes);
}
