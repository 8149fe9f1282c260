import type { Command } from 'commander';

export function addImportCommand(_: Command): void {
  return undefined;
}
