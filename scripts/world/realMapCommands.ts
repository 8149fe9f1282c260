import type { Command } from 'commander';

export function addRealMapCommands(_: Command): void {
  return undefined;
}
