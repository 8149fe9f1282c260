import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { generateWorld } from '../../src/world/generation/generateWorld';
import { DEFAULT_GEN_PARAMS, type GenParams } from '../../src/world/generation/genParams';
import { decodeTerrain, parseTerrainDocument } from '../../src/world/saveFormat/terrainDocument';
import { convertToTileGrid } from '../../src/world/saveFormat/tileMatching';
import { runTaskSync } from '../../src/world/task';
import { readWorldZip } from './saveFormat/worldZipFixtures';

const COMMAND_PATH = path.resolve(__dirname, '../../scripts/world/main.ts');
const VALID_ARGS = ['generate', '--seed', 'river42', '--output', 'world.zip'];

let workingDirectory: string;

beforeEach(() => {
  workingDirectory = mkdtempSync(path.join(tmpdir(), 'terraquill-world-'));
});

afterEach(() => {
  rmSync(workingDirectory, { recursive: true });
});

function runWorldCommand(args: string[]) {
  return spawnSync(process.execPath, [require.resolve('tsx/cli'), COMMAND_PATH, ...args], {
    cwd: workingDirectory,
    encoding: 'utf8',
  });
}

function readOutputZip(slot: number) {
  return readWorldZip(readFileSync(path.join(workingDirectory, 'world.zip')), slot);
}

describe('world generate', () => {
  it('writes the map that the app generates for the seed into slot 1', async () => {
    const expectedGrid = runTaskSync(generateWorld('river42', DEFAULT_GEN_PARAMS));

    expect(runWorldCommand(VALID_ARGS)).toMatchObject({ status: 0, stderr: '' });

    const { saveBytes } = await readOutputZip(1);
    const grid = convertToTileGrid(decodeTerrain(parseTerrainDocument(saveBytes)));
    expect(Buffer.compare(grid.tiles, expectedGrid.tiles)).toBe(0);
  });

  it('applies every option', async () => {
    const options: Partial<GenParams> = {
      layout: 'twin-lands',
      theme: 'candy',
      size: 'small',
      land: 70,
      mountains: 0,
      rivers: 100,
      climate: 20,
      rain: 80,
    };
    const optionArgs = Object.entries(options).map(([name, value]) => `--${name}=${value}`);

    runWorldCommand([...VALID_ARGS, ...optionArgs, '--slot', '30', '--seed', ' delta ']);

    const { manifest } = await readOutputZip(30);
    expect(manifest).toMatchObject({ seed: 'delta', width: 256, genParams: options });
  });

  it.each([
    ['no seed', ['generate', '--output', 'world.zip'], '--seed'],
    ['no output', ['generate', '--seed', 'river42'], '--output'],
    ['a blank seed', [...VALID_ARGS, '--seed', ' '], '--seed'],
    ['an unknown layout', [...VALID_ARGS, '--layout', 'two\nlines'], 'continents'],
    ['a slider out of range', [...VALID_ARGS, '--land', '101'], '--land'],
    ['an empty slider value', [...VALID_ARGS, '--rain', ''], '--rain'],
    ['a slot out of range', [...VALID_ARGS, '--slot', '31'], '1 to 30'],
    ['a misspelled option', [...VALID_ARGS, '--lnd', '50'], '--land'],
    ['a missing output directory', [...VALID_ARGS, '--output', 'missing/world.zip'], 'ENOENT'],
  ])('prints one line, exits with 1 and writes nothing for %s', (_, args, expectedText) => {
    const { status, stdout, stderr } = runWorldCommand(args);

    expect(status).toBe(1);
    expect(stdout + stderr).toMatch(/^error: .+\n$/);
    expect(stderr).toContain(expectedText);
    expect(readdirSync(workingDirectory)).toEqual([]);
  });
});
