import type { Config } from '../config.js';
import { createLogger } from '../logger.js';
import { openDependencies } from '../openDependencies.js';
import { createModerationCommand } from './command.js';

/** Runs the moderation command on the arguments of this process. */
export async function runModerationCommand(config: Config): Promise<void> {
  const dependencies = await openDependencies(config, createLogger(config.logLevel));
  await createModerationCommand({ ...dependencies, printLine: console.log }).parseAsync();
  await dependencies.close();
}
