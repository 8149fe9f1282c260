import { array, assert, asyncProperty, integer, nat, record, uint8Array } from 'fast-check';
import { DEEP_OCEAN, TILES } from '../../../src/world/tiles/tileCatalog';
import {
  createOceanProject,
  decodeManifestHeights,
  decodeSaveGrid,
  exportAndRead,
} from './worldZipFixtures';

const PROPERTY_OPTIONS = { numRuns: 20 };

/** A map of any size that repeats a sequence of tile runs and a sequence of heights. */
const projectArbitrary = record({
  width: integer({ min: 1, max: 200 }),
  height: integer({ min: 1, max: 200 }),
  runs: array(record({ tileIndex: nat(TILES.length - 1), length: integer({ min: 1, max: 90 }) }), {
    minLength: 1,
    size: 'medium',
  }),
  heightPattern: uint8Array({ minLength: 1, size: 'medium' }),
}).map(({ width, height, runs, heightPattern }) => {
  const project = createOceanProject(width, height);
  const tilePattern = runs.flatMap(({ tileIndex, length }) =>
    Array<number>(length).fill(tileIndex),
  );
  return {
    ...project,
    tiles: project.tiles.map((_, index) => tilePattern[index % tilePattern.length]),
    heights: project.heights.map((_, index) => heightPattern[index % heightPattern.length]),
  };
});

describe('an exported map of any size', () => {
  it('decodes to the same tiles in the top left corner, with deep ocean elsewhere', () =>
    assert(
      asyncProperty(projectArbitrary, async (project) => {
        const { saveBytes } = await exportAndRead(project);

        const grid = decodeSaveGrid(saveBytes);

        const expectedTiles = grid.tiles.map((_, index) => {
          const [x, y] = [index % grid.width, Math.floor(index / grid.width)];
          const isInside = x < project.width && y < project.height;
          return isInside ? project.tiles[y * project.width + x] : DEEP_OCEAN.index;
        });
        expect(grid.width).toBe(Math.ceil(project.width / 64) * 64);
        expect(grid.height).toBe(Math.ceil(project.height / 64) * 64);
        expect(Buffer.compare(grid.tiles, expectedTiles)).toBe(0);
      }),
      PROPERTY_OPTIONS,
    ));

  it('keeps every height in the manifest', () =>
    assert(
      asyncProperty(projectArbitrary, async (project) => {
        const { manifest } = await exportAndRead(project);

        expect(decodeManifestHeights(manifest)?.join()).toBe(project.heights.join());
      }),
      PROPERTY_OPTIONS,
    ));

  it('has no two adjacent runs of one tile', () =>
    assert(
      asyncProperty(projectArbitrary, async (project) => {
        const { tileArray } = (await exportAndRead(project)).document;

        const repeatingRows = tileArray.filter((row) =>
          row.some((tileMapIndex, runIndex) => tileMapIndex === row[runIndex + 1]),
        );
        expect(repeatingRows).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    ));
});
