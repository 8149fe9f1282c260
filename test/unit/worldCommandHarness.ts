import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readWorldZip } from './saveFormat/worldZipFixtures';

export const COMMAND_PATH = path.resolve(__dirname, '../../scripts/world/main.ts');

/** Gives each test of the enclosing block an empty working directory for the `world` command. */
export function setUpWorldCommand() {
  let workingDirectory: string;

  beforeEach(() => {
    workingDirectory = mkdtempSync(path.join(tmpdir(), 'terraquill-world-'));
  });

  afterEach(() => {
    rmSync(workingDirectory, { recursive: true });
  });

  const resolvePath = (fileName: string) => path.join(workingDirectory, fileName);
  return {
    resolvePath,
    runWorldCommand: (args: string[]) =>
      spawnSync(process.execPath, [require.resolve('tsx/cli'), COMMAND_PATH, ...args], {
        cwd: workingDirectory,
        encoding: 'utf8',
      }),
    readOutputZip: (slot: number) => readWorldZip(readFileSync(resolvePath('world.zip')), slot),
  };
}
