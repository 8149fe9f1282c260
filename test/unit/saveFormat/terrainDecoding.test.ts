import { deflateSync } from 'node:zlib';
import { ImportError } from '../../../src/world/saveFormat/importLimits';
import { matchTile } from '../../../src/world/saveFormat/tileMatching';
import { TILES } from '../../../src/world/tiles/tileCatalog';
import { findInvalidHeightCell } from '../generation/worldMeasurements';
import { decodeSaveGrid, decodeSaveTerrain } from './worldZipFixtures';

/** Returns 64 rows: `bottomRow` and 63 copies of `otherRow`. */
function createRows(bottomRow: number[], otherRow: number[]) {
  return [bottomRow, ...Array<number[]>(63).fill(otherRow)];
}

const VALID_DOCUMENT = {
  width: 1,
  height: 1,
  tileMap: ['summit', 'deep_ocean'],
  tileArray: createRows([0, 1], [1]),
  tileAmounts: createRows([1, 63], [64]),
};

function compressDocument(overrides: object = {}) {
  return deflateSync(JSON.stringify({ ...VALID_DOCUMENT, ...overrides }));
}

describe('decoding terrain', () => {
  it('puts the first row of the save at the bottom', () => {
    const { palette, cells } = decodeSaveTerrain(compressDocument());

    expect(cells.indexOf(palette.indexOf('summit'))).toBe(63 * 64);
  });

  it('gives each cell a height in the elevation level of its tile', () => {
    const grid = decodeSaveGrid(compressDocument());

    expect(findInvalidHeightCell(grid)).toBe(-1);
  });

  it('keeps more than 256 tile ids apart', () => {
    const tileMap = Array.from({ length: 300 }, (_, index) => `sand:modded_${index}`);
    const saveBytes = compressDocument({ tileMap, tileArray: createRows([0, 1], [299]) });

    const { palette, cells } = decodeSaveTerrain(saveBytes);

    expect(palette[cells[0]]).toBe('sand:modded_299');
  });

  it.each([
    ['no bytes', new Uint8Array(0)],
    ['bytes that are not compressed', Buffer.from('not a save')],
    ['a truncated stream', compressDocument().subarray(0, 40)],
    ['compressed text that is not JSON', deflateSync('not a save')],
    ['JSON that is not an object', deflateSync('null')],
    ['no tileMap', compressDocument({ tileMap: undefined })],
    ['too few rows', compressDocument({ height: 2 })],
    ['a row that is too short', compressDocument({ tileAmounts: createRows([1, 62], [64]) })],
    ['a negative run length', compressDocument({ tileAmounts: createRows([-1, 65], [64]) })],
    ['a run without a tile', compressDocument({ tileArray: createRows([0], [1]) })],
    ['an index outside tileMap', compressDocument({ tileArray: createRows([0, 2], [1]) })],
    [
      'a map wider than 2048 tiles',
      compressDocument({ width: 33, tileAmounts: createRows([1, 2111], [2112]) }),
    ],
  ])('rejects %s', (_, saveBytes) => {
    expect(() => decodeSaveTerrain(saveBytes)).toThrow(ImportError);
  });
});

describe('matching a tile id', () => {
  it('gives every catalog tile for its own key', () => {
    expect(TILES.map((tile) => matchTile(tile.key))).toEqual(TILES);
  });

  it.each([
    ['the top tile before the main tile', 'pit_deep_ocean:road', 'soil_low:road'],
    ['the main tile under an unknown top tile', 'soil_high:modded_high', 'soil_high'],
    ['only a whole top tile id', 'sand:low', 'sand'],
    ['bare soil when neither tile is known', 'modded:modded_top', 'soil_low'],
    ['bare soil for an unknown main tile', 'modded', 'soil_low'],
  ])('takes %s', (_, tileId, expectedKey) => {
    expect(matchTile(tileId).key).toBe(expectedKey);
  });
});
