import { readdirSync, writeFileSync } from 'node:fs';
import { generateWorld } from '../../src/world/generation/generateWorld';
import { DEFAULT_GEN_PARAMS, type GenParams } from '../../src/world/generation/genParams';
import { runTaskSync } from '../../src/world/task';
import { createPlayedSaveFile } from '../fakes/playedSaves';
import { createZip, decodeSaveGrid } from './saveFormat/worldZipFixtures';
import { COMMAND_PATH, setUpWorldCommand } from './worldCommandHarness';

const VALID_ARGS = ['generate', '--seed', 'river42', '--output', 'world.zip'];

const { resolvePath, runWorldCommand, readOutputZip } = setUpWorldCommand();

describe('the world command', () => {
  it('writes the map that the app generates for the seed into slot 1', async () => {
    const expectedGrid = runTaskSync(generateWorld('river42', DEFAULT_GEN_PARAMS));

    expect(runWorldCommand(VALID_ARGS)).toMatchObject({ status: 0, stderr: '' });

    const { saveBytes } = await readOutputZip(1);
    const grid = decodeSaveGrid(saveBytes);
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

    runWorldCommand([
      ...VALID_ARGS,
      ...optionArgs,
      '--slot',
      '30',
      '--seed',
      ' delta ',
      '--kingdom-count=3',
      '--mod=tiny-towns',
      '--mod=lava-world',
    ]);

    const { manifest } = await readOutputZip(30);
    expect(manifest).toMatchObject({
      seed: 'delta',
      width: 256,
      genParams: options,
      modIds: ['tiny-towns', 'lava-world'],
    });
    expect(manifest.kingdoms).toHaveLength(3);
  });

  it('imports the chosen save of a zip, and names the saves when none is chosen', async () => {
    const zipBytes = await createZip({
      'save1/map.wbox': 'damaged',
      'save2/map.wbox': createPlayedSaveFile(),
    });
    writeFileSync(resolvePath('saves.zip'), zipBytes);
    const args = ['import', 'saves.zip', '--output', 'world.zip', '--kingdom-count', '1'];

    expect(runWorldCommand(args).stderr).toContain('"save1", "save2"');
    expect(runWorldCommand([...args, '--save', 'save2'])).toMatchObject({ status: 0, stderr: '' });

    expect((await readOutputZip(1)).document.kingdoms).toHaveLength(2);
  });

  it.each([
    ['no seed', ['generate', '--output', 'world.zip'], '--seed'],
    ['no output', ['generate', '--seed', 'river42'], '--output'],
    ['a blank seed', [...VALID_ARGS, '--seed', ' '], '--seed'],
    ['an unknown layout', [...VALID_ARGS, '--layout', 'two\nlines'], 'continents'],
    ['a slider out of range', [...VALID_ARGS, '--land', '101'], '--land'],
    ['an empty slider value', [...VALID_ARGS, '--rain', ''], '--rain'],
    ['a slot out of range', [...VALID_ARGS, '--slot', '31'], '1 to 30'],
    ['an unknown mod', [...VALID_ARGS, '--mod', 'frost'], 'eternal-winter'],
    ['too many kingdoms', [...VALID_ARGS, '--kingdom-count', '13'], '0 to 12'],
    [
      'a file that is no save',
      ['import', COMMAND_PATH, '--output', 'a.zip'],
      'File not recognised',
    ],
    ['a misspelled option', [...VALID_ARGS, '--lnd', '50'], '--land'],
    ['a missing output directory', [...VALID_ARGS, '--output', 'missing/world.zip'], 'ENOENT'],
  ])('prints one line, exits with 1 and writes nothing for %s', (_, args, expectedText) => {
    const { status, stdout, stderr } = runWorldCommand(args);

    expect(status).toBe(1);
    expect(stdout + stderr).toMatch(/^error: .+\n$/);
    expect(stderr).toContain(expectedText);
    expect(readdirSync(resolvePath('.'))).toEqual([]);
  });
});
