import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { inflateSync } from 'node:zlib';
import { PNG } from 'pngjs';
import { z } from 'zod';
import { renderGridImage } from '../../../src/world/rgbaImage';
import type { SaveDocument } from '../../../src/world/saveFormat/saveDocument';
import { encodeTerrainRuns, type PalettedTerrain } from '../../../src/world/saveFormat/terrainRuns';
import { runTaskSync } from '../../../src/world/task';
import { addTestKingdoms, paintSquare } from './projectEdits';
import { listSaveProblems } from './saveChecks';
import {
  createOceanProject,
  decodeSaveGrid,
  decodeSaveTerrain,
  exportAndRead,
  exportProject,
  importProject,
} from './worldZipFixtures';

/** Holds one subdirectory per game-written save, and SOURCES.md with a section for each. */
const SAMPLE_DIRECTORY = z.string().optional().parse(process.env.SAMPLE_SAVES_DIRECTORY);

/** Returns the SHA-256 of one line per tile id, from the bottom row up. */
function hashTerrain({ width, height, palette, cells }: PalettedTerrain) {
  const hash = createHash('sha256');
  for (let y = height - 1; y >= 0; y--) {
    const row = cells.subarray(y * width, (y + 1) * width);
    hash.update(Array.from(row, (paletteIndex) => `${palette[paletteIndex]}\n`).join(''));
  }
  return hash.digest('hex');
}

/** Returns the same map with its palette in the opposite order. */
function reversePalette(terrain: PalettedTerrain): PalettedTerrain {
  const palette = [...terrain.palette].reverse();
  return { ...terrain, palette, cells: terrain.cells.map((index) => palette.length - 1 - index) };
}

function listTileIds({ palette, cells }: PalettedTerrain) {
  return Array.from(cells, (paletteIndex) => palette[paletteIndex]);
}

function listLawNames(document: SaveDocument) {
  return document.worldLaws.list.map((entry) => entry.name);
}

function defineSampleTests(sampleDirectory: string) {
  const readSampleFile = (...segments: string[]) =>
    readFileSync(path.join(sampleDirectory, ...segments));
  const decodeSample = (name: string) => decodeSaveTerrain(readSampleFile(name, 'map.wbox'));
  const decodeSampleGrid = (name: string) => decodeSaveGrid(readSampleFile(name, 'map.wbox'));
  const readGameDocument = (name: string) =>
    JSON.parse(inflateSync(readSampleFile(name, 'map.wbox')).toString()) as SaveDocument;

  const samples = readSampleFile('SOURCES.md')
    .toString()
    .split(/^## /m)
    .flatMap((section) => {
      const match = /^(\S+)[^]*Grid SHA-256 \| `([0-9a-f]{64})`/.exec(section);
      return match ? [{ name: match[1], expectedHash: match[2] }] : [];
    });

  it('finds samples in SOURCES.md', () => {
    expect(samples).not.toHaveLength(0);
  });

  it.each(samples)('decodes $name to its published grid hash', ({ name, expectedHash }) => {
    expect(hashTerrain(decodeSample(name))).toBe(expectedHash);
  });

  it.each(samples)('encodes the terrain of $name as the game did', ({ name }) => {
    const { tileMap, tileArray, tileAmounts } = readGameDocument(name);

    const runs = runTaskSync(encodeTerrainRuns(reversePalette(decodeSample(name))));

    expect(runs).toEqual({ tileMap, tileArray, tileAmounts });
  });

  describe.each(samples)('$name as a played world', ({ name }) => {
    const importSample = () => importProject(readSampleFile(name, 'map.wbox'));

    it('is exported unedited with the same JSON, byte for byte', async () => {
      const { saveText } = await exportAndRead(await importSample());

      expect(saveText === inflateSync(readSampleFile(name, 'map.wbox')).toString()).toBe(true);
    });

    it('differs only in its terrain after one cell is painted', async () => {
      const project = paintSquare(await importSample(), 'soil_high:candy_high', 0, 0, 1);
      const noTerrain = { tileMap: [], tileArray: [], tileAmounts: [] };

      const { document, saveBytes } = await exportAndRead(project);

      const expectedTileIds = listTileIds(decodeSample(name)).fill('soil_high:candy_high', 0, 1);
      expect(listTileIds(decodeSaveTerrain(saveBytes)).join() === expectedTileIds.join()).toBe(
        true,
      );
      expect(JSON.stringify({ ...document, ...noTerrain })).toBe(
        JSON.stringify({ ...readGameDocument(name), ...noTerrain }),
      );
    });

    it('gains a new kingdom once over two round trips', async () => {
      const project = addTestKingdoms(paintSquare(await importSample(), 'soil_low', 0, 0, 32), 1);

      const { document } = await exportAndRead(await importProject(await exportProject(project)));

      expect(document.kingdoms.map((kingdom) => kingdom.name)).toEqual([
        ...readGameDocument(name).kingdoms.map((kingdom) => kingdom.name),
        project.kingdoms[0].name,
      ]);
      expect(listSaveProblems(document)).toEqual([]);
    });
  });

  it('keeps a played world consistent when half of its cities are flooded', async () => {
    const project = await importProject(readSampleFile('v17-orc-kingdom-wars', 'map.wbox'));

    const { document } = await exportAndRead(paintSquare(project, 'deep_ocean', 0, 0, 170));

    expect(document.actors_data.length).toBeLessThan(2772);
    expect(listSaveProblems(document)).toEqual([]);
  });

  it('draws the same preview as the game', () => {
    const gamePreview = PNG.sync.read(readSampleFile('v17-orientation', 'preview.png'));

    const { pixels } = renderGridImage(decodeSampleGrid('v17-orientation'));

    expect(Buffer.compare(pixels, gamePreview.data)).toBe(0);
  });

  describe('an export of a played map', () => {
    const SAMPLE_NAME = 'v17-human-kingdom';

    async function exportSample() {
      const grid = decodeSampleGrid(SAMPLE_NAME);
      const { document } = await exportAndRead({ ...createOceanProject(), ...grid });
      return { document, gameDocument: readGameDocument(SAMPLE_NAME) };
    }

    it('has the terrain of the game’s save', async () => {
      const { document, gameDocument } = await exportSample();

      const { width, height, tileMap, tileArray, tileAmounts } = gameDocument;
      expect(document).toMatchObject({ width, height, tileMap, tileArray, tileAmounts });
    });

    it('has the game’s top-level keys in the game’s order', async () => {
      const { document, gameDocument } = await exportSample();

      expect(Object.keys(document)).toEqual(Object.keys(gameDocument));
    });

    it('has only mapStats keys of the game, in the game’s order', async () => {
      const { document, gameDocument } = await exportSample();

      expect(Object.keys(document.mapStats)).toEqual(
        Object.keys(gameDocument.mapStats).filter((key) => key in document.mapStats),
      );
    });

    it('has the game’s laws in the game’s order', async () => {
      const { document, gameDocument } = await exportSample();

      expect(listLawNames(document)).toEqual(listLawNames(gameDocument));
    });
  });

  it('writes each law as the game does in a new world', async () => {
    const { document } = await exportAndRead(createOceanProject());

    expect(readGameDocument('v16-empty-tiny').worldLaws.list).toEqual(
      expect.arrayContaining(document.worldLaws.list),
    );
  });
}

describe('game-written saves', () => {
  if (SAMPLE_DIRECTORY === undefined) {
    it.skip('needs SAMPLE_SAVES_DIRECTORY', () => undefined);
  } else {
    defineSampleTests(SAMPLE_DIRECTORY);
  }
});
