import { type Command, Option } from 'commander';
import { createGeneratedDraft } from '../../src/world/generation/generatedDraft';
import { generateWorld } from '../../src/world/generation/generateWorld';
import {
  DEFAULT_GEN_PARAMS,
  genParamsSchema,
  seedSchema,
  SLIDER_IDS,
  SLIDER_MAXIMUM,
} from '../../src/world/generation/genParams';
import { runTaskSync } from '../../src/world/task';
import { parseArgument, parseIntegerArgument } from './argumentParsers';
import { addOutputOptions, type OutputOptions, writeWorldZip } from './zipOutput';

const CHOICE_IDS = ['layout', 'theme', 'size'] as const;

async function runGenerateCommand(options: OutputOptions & { seed: string }): Promise<void> {
  const params = genParamsSchema.parse({ ...DEFAULT_GEN_PARAMS, ...options });
  const grid = runTaskSync(generateWorld(options.seed, params));
  await writeWorldZip(createGeneratedDraft(options.seed, params, grid), options);
}

export function addGenerateCommand(program: Command): void {
  const command = program
    .command('generate')
    .description('generate a world from a seed')
    .requiredOption('--seed <text>', 'seed of the generator', (text) =>
      parseArgument(seedSchema, text),
    );
  for (const id of CHOICE_IDS) {
    command.addOption(
      new Option(`--${id} <id>`, `${id} of the world`)
        .choices(genParamsSchema.shape[id].options)
        .default(DEFAULT_GEN_PARAMS[id]),
    );
  }
  for (const id of SLIDER_IDS) {
    command.option(
      `--${id} <number>`,
      `${id} slider, 0 to ${SLIDER_MAXIMUM}`,
      (text) => parseIntegerArgument(genParamsSchema.shape[id], text),
      DEFAULT_GEN_PARAMS[id],
    );
  }
  addOutputOptions(command).action(runGenerateCommand);
}
