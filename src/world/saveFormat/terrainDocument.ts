import type { Task } from '../task';
import { CHUNK_SIDE_LENGTH } from './chunks';
import { flipRow } from './flipRow';
import { type GameRecord, readInteger, readList } from './gameRecords';
import { assertRecognised, assertWithinLimit, MAXIMUM_SIDE_LENGTH } from './importLimits';
import type { PalettedTerrain } from './terrainRuns';

/** Cells are 16-bit indexes into `tileMap`, to which an export can add the catalog's 8-bit range. */
const MAXIMUM_TILE_ID_COUNT = 0x10000 - 0x100;
const ROWS_PER_STEP = 8;

function readSideLength(chunkCount: unknown): number {
  const sideLength = readInteger(chunkCount) * CHUNK_SIDE_LENGTH;
  assertRecognised(sideLength > 0, 'a positive width and height');
  assertWithinLimit(sideLength, MAXIMUM_SIDE_LENGTH, 'map-too-large');
  return sideLength;
}

function readPalette(tileMap: unknown): readonly string[] {
  const tileIds = readList(tileMap);
  assertRecognised(tileIds.length <= MAXIMUM_TILE_ID_COUNT, 'fewer entries in tileMap');
  assertRecognised(
    tileIds.every((tileId) => typeof tileId === 'string'),
    'strings in tileMap',
  );
  return tileIds;
}

function expandRow(
  row: Uint16Array,
  runIndexes: readonly unknown[],
  runLengths: readonly unknown[],
  paletteLength: number,
): void {
  let x = 0;
  for (let runIndex = 0; runIndex < runIndexes.length; runIndex++) {
    const paletteIndex = readInteger(runIndexes[runIndex], -1);
    const runLength = readInteger(runLengths[runIndex], -1);
    assertRecognised(
      paletteIndex >= 0 && paletteIndex < paletteLength && runLength > 0,
      'an index into tileMap and a positive length for each run',
    );
    row.fill(paletteIndex, x, x + runLength);
    x += runLength;
  }
  assertRecognised(
    x === row.length && runIndexes.length === runLengths.length,
    'runs that fill each row',
  );
}

/** Validates and expands the terrain of a save of any version. */
export function* decodeTerrain(document: GameRecord): Task<PalettedTerrain> {
  const palette = readPalette(document.tileMap);
  assertRecognised(palette.length > 0, 'a tileMap');
  const width = readSideLength(document.width);
  const height = readSideLength(document.height);
  const tileArray = readList(document.tileArray);
  const tileAmounts = readList(document.tileAmounts);
  assertRecognised(
    tileArray.length === height && tileAmounts.length === height,
    `${height} rows in tileArray and tileAmounts`,
  );

  const cells = new Uint16Array(width * height);
  for (let rowIndex = 0; rowIndex < height; rowIndex++) {
    const rowOffset = flipRow(rowIndex, height) * width;
    const row = cells.subarray(rowOffset, rowOffset + width);
    expandRow(row, readList(tileArray[rowIndex]), readList(tileAmounts[rowIndex]), palette.length);
    if (rowIndex % ROWS_PER_STEP === 0) {
      yield rowIndex / height;
    }
  }
  return { width, height, palette, cells };
}
