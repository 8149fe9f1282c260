import { readFile, stat } from 'node:fs/promises';
import type { Command } from 'commander';
import {
  assertFileSize,
  IMPORT_PROBLEMS,
  ImportError,
} from '../../src/world/saveFormat/importLimits';
import {
  IMPORT_NOTICES,
  type ImportedWorld,
  listSaveCandidates,
} from '../../src/world/saveFormat/importWorld';
import { addOutputOptions, type OutputOptions, writeWorldZip } from './zipOutput';

async function readWorld(filePath: string, saveLabel?: string): Promise<ImportedWorld> {
  assertFileSize((await stat(filePath)).size);
  const candidates = await listSaveCandidates(await readFile(filePath));
  const matches = candidates.filter(({ label }) => saveLabel === undefined || label === saveLabel);
  if (matches.length !== 1) {
    const labels = candidates.map(({ label }) => `"${label}"`).join(', ');
    throw new Error(`Expected --save with one of the file's saves: ${labels}`);
  }
  return matches[0].readWorld();
}

function rethrowInUserWords(error: unknown): never {
  if (error instanceof ImportError) {
    const { title, message } = IMPORT_PROBLEMS[error.problem];
    throw new Error(`${title}. ${message} (${error.message})`);
  }
  throw error;
}

async function runImportCommand(
  filePath: string,
  options: OutputOptions & { save?: string },
): Promise<void> {
  const { draft, customMods, notice } = await readWorld(filePath, options.save).catch(
    rethrowInUserWords,
  );
  await writeWorldZip(draft, { ...options, customMods });
  if (notice) {
    console.warn(`warning: ${IMPORT_NOTICES[notice].title}. ${IMPORT_NOTICES[notice].text}`);
  }
}

export function addImportCommand(program: Command): void {
  const command = program
    .command('import')
    .description('import a save or a world zip')
    .argument('<file>', 'map.wbox, map.wbax or zip')
    .option('--save <name>', 'the save to take from a zip with several, such as save3');
  addOutputOptions(command).action(runImportCommand);
}
