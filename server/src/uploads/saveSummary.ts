import type { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { z } from 'zod';
import { createLimitError, MAXIMUM_SIDE_LENGTH } from './limits.js';
import { scanJson, START_OF_OBJECT, type JsonItem, type JsonPath } from './scanJson.js';

const CHUNK_SIDE_LENGTH = 64;
/** Of the tile ids and of the laws. The unmodified game has about a hundred of each. */
const MAXIMUM_LIST_LENGTH = 4096;
/** The rows that are counted between two turns of the event loop. */
const ROWS_PER_SLICE = 16;
const JUDGED_KEYS = new Set<unknown>([
  'width',
  'height',
  'tileMap',
  'tileArray',
  'tileAmounts',
  'kingdoms',
  'worldLaws',
]);

/** The facts that the server takes from map.wbox. Sizes and counts include the padding. */
export interface SaveSummary {
  width: number;
  height: number;
  tileCounts: ReadonlyMap<string, number>;
  kingdomCount: number;
  laws: ReadonlyMap<string, boolean>;
}

/** The parts of a save that are kept while it is scanned. `width` and `height` count chunks. */
interface SaveFields {
  width?: JsonItem;
  height?: JsonItem;
  tileMap: JsonItem[];
  tileArray: number[][];
  tileAmounts: number[][];
  kingdomCount: number;
  lawEntries: { name?: JsonItem; boolVal?: JsonItem }[];
}

function appendItem<Item>(list: Item[], item: Item): void {
  if (list.push(item) > MAXIMUM_LIST_LENGTH) {
    throw new Error(`A list of the save has more than ${MAXIMUM_LIST_LENGTH} items`);
  }
}

function collectRuns(rows: number[][], path: JsonPath, item: JsonItem): void {
  const row = rows.at(-1);
  if (path.length === 2 && typeof path[1] === 'number') {
    rows.push([]);
  } else if (row && path.length === 3 && typeof path[2] === 'number' && typeof item === 'number') {
    row.push(item);
  } else if (path.length > 1) {
    throw new Error(`${path.join('.')} is neither a row nor a number in a row`);
  }
  if (Math.max(rows.length, row?.length ?? 0) > MAXIMUM_SIDE_LENGTH) {
    throw createLimitError('map');
  }
}

function collectLaw(entries: SaveFields['lawEntries'], path: JsonPath, item: JsonItem): void {
  const [, , , entryKey] = path;
  const entry = entries.at(-1);
  if (path.length === 3) {
    appendItem(entries, {});
  } else if (entry && path.length === 4 && (entryKey === 'name' || entryKey === 'boolVal')) {
    entry[entryKey] = item;
  }
}

function collectField(fields: SaveFields, path: JsonPath, item: JsonItem): void {
  const [key] = path;
  if (key === 'tileArray' || key === 'tileAmounts') {
    collectRuns(fields[key], path, item);
  } else if ((key === 'width' || key === 'height') && path.length === 1) {
    fields[key] = item;
  } else if (key === 'tileMap' && path.length === 2) {
    appendItem(fields.tileMap, item);
  } else if (key === 'kingdoms' && path.length === 2 && item === START_OF_OBJECT) {
    fields.kingdomCount++;
  } else if (key === 'worldLaws' && path[1] === 'list') {
    collectLaw(fields.lawEntries, path, item);
  }
}

async function countTiles(
  fields: SaveFields,
  width: number,
  height: number,
): Promise<Map<string, number>> {
  const { tileMap, tileArray, tileAmounts } = fields;
  if (tileArray.length !== height || tileAmounts.length !== height) {
    throw new Error(`tileArray and tileAmounts do not have ${height} rows each`);
  }
  const tileCounts = new Map<string, number>();
  for (const [rowIndex, tileIndexes] of tileArray.entries()) {
    const runLengths = tileAmounts[rowIndex] ?? [];
    let rowLength = 0;
    tileIndexes.forEach((tileIndex, runIndex) => {
      const tileId = tileMap[tileIndex];
      const runLength = runLengths[runIndex] ?? 0;
      if (typeof tileId !== 'string' || !Number.isInteger(runLength) || runLength < 1) {
        throw new Error(`Run ${runIndex} of row ${rowIndex} has no tile id or no length`);
      }
      tileCounts.set(tileId, (tileCounts.get(tileId) ?? 0) + runLength);
      rowLength += runLength;
    });
    if (rowLength !== width || runLengths.length !== tileIndexes.length) {
      throw new Error(`Row ${rowIndex} does not have ${width} tiles`);
    }
    if (rowIndex % ROWS_PER_SLICE === 0) {
      await setImmediate();
    }
  }
  return tileCounts;
}

function parseSideLength(chunkCount: unknown): number {
  const sideLength = z.int().positive().parse(chunkCount) * CHUNK_SIDE_LENGTH;
  if (sideLength > MAXIMUM_SIDE_LENGTH) {
    throw createLimitError('map');
  }
  return sideLength;
}

/** Reads the JSON of a save. Rejects unless it holds consistent terrain. */
export async function readSaveSummary(json: Readable): Promise<SaveSummary> {
  const fields: SaveFields = {
    tileMap: [],
    tileArray: [],
    tileAmounts: [],
    kingdomCount: 0,
    lawEntries: [],
  };
  const unreadKeys = new Set(JUDGED_KEYS);
  await scanJson(json, (path, item) => {
    // Other readers keep only the last value of a repeated key, and would see another world.
    if (path.length === 1 && JUDGED_KEYS.has(path[0]) && !unreadKeys.delete(path[0])) {
      throw new Error(`The save repeats the key ${path[0]}`);
    }
    collectField(fields, path, item);
  });

  const width = parseSideLength(fields.width);
  const height = parseSideLength(fields.height);
  return {
    width,
    height,
    tileCounts: await countTiles(fields, width, height),
    kingdomCount: fields.kingdomCount,
    // An entry without boolVal is on.
    laws: new Map(fields.lawEntries.map(({ name, boolVal }) => [String(name), boolVal !== false])),
  };
}
