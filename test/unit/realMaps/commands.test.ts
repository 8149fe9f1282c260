/**
 * Jest does not load the .mjs build of d3-geo, so this selects the UMD build.
 * @jest-environment-options {"customExportConditions": ["node", "umd"]}
 */
import { Command } from 'commander';
import * as fc from 'fast-check';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createMapFrame, getCoordinates } from '../../../scripts/realMaps/mapFrame';
import { addRealMapCommands } from '../../../scripts/world/realMapCommands';
import { SIZE_IDS } from '../../../src/world/generation/genParams';
import { loadRealMap } from '../../../src/world/realMaps/loadRealMap';
import { REGION_IDS } from '../../../src/world/realMaps/regions';
import { runTaskSync } from '../../../src/world/task';
import { decodeSaveGrid, readWorldZip } from '../saveFormat/worldZipFixtures';

async function runCommand(name: string, options: Record<string, string | number>) {
  const program = new Command().exitOverride().configureOutput({ outputError: jest.fn() });
  addRealMapCommands(program);
  const args = Object.entries(options).flatMap(([option, value]) => [`--${option}`, `${value}`]);
  await program.parseAsync([name, ...args], { from: 'user' });
}

async function runLocateCommand(options: Record<string, string | number>): Promise<unknown> {
  const log = jest.spyOn(console, 'log').mockImplementation();
  try {
    await runCommand('locate', options);
    return JSON.parse(String(log.mock.calls[0][0]));
  } finally {
    log.mockRestore();
  }
}

describe('world real-map', () => {
  it('exports the bundled map of the region and size', async () => {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'terraquill-real-map-'));
    const output = path.join(outputDirectory, 'world.zip');
    await runCommand('real-map', { region: 'planet', size: 'small', slot: 2, output });
    const { saveBytes } = await readWorldZip(readFileSync(output), 2);
    rmSync(outputDirectory, { recursive: true });

    const expectedTiles = runTaskSync(loadRealMap('planet', 'small')).tiles;
    expect(Buffer.compare(decodeSaveGrid(saveBytes).tiles, expectedTiles)).toBe(0);
  });
});

describe('world locate', () => {
  it.each([
    [90, -168.9, { x: 0, y: 0 }],
    [-0.1, 11.1, { x: 192, y: 96 }],
    [-90, -169.1, { x: 383, y: 191 }],
  ])('finds latitude %d, longitude %d on the planet', async (latitude, longitude, expectedCell) => {
    const options = { region: 'planet', size: 'small', latitude, longitude };
    expect(await runLocateCommand(options)).toEqual(expectedCell);
  });

  it('finds the cell that the build script sampled at the same coordinates', async () => {
    const cellArbitrary = fc.record({ x: fc.nat(255), y: fc.nat(191) });
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...REGION_IDS),
        fc.constantFrom(...SIZE_IDS),
        cellArbitrary,
        async (region, size, { x, y }) => {
          const [longitude, latitude] = getCoordinates(
            createMapFrame(region, size),
            x + 0.5,
            y + 0.5,
          );
          expect(await runLocateCommand({ region, size, latitude, longitude })).toEqual({ x, y });
        },
      ),
    );
  });

  it.each([
    ['a place outside the region', { latitude: -33.9, longitude: 151.2 }, 'outside region europe'],
    ['the antipode of the centre', { latitude: -54, longitude: -163 }, 'outside region europe'],
    ['a latitude out of range', { latitude: 91 }, '-90 to 90'],
    ['an empty longitude', { longitude: '' }, '-180 to 180'],
    ['an unknown region', { region: 'atlantis' }, 'north-america'],
  ])('rejects %s', async (_, options, expectedText) => {
    const validOptions = { region: 'europe', latitude: 50, longitude: 10 };
    await expect(runLocateCommand({ ...validOptions, ...options })).rejects.toThrow(expectedText);
  });
});
