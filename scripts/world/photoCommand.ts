import type { Command } from 'commander';

export function addPhotoCommand(_: Command): void {
  return undefined;
}
