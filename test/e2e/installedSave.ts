import type JSZip from 'jszip';
import { createHash } from 'node:crypto';
import { inflateSync } from 'node:zlib';
import type { Point } from '../../src/components/map/viewport';

interface SaveTerrain {
  tileMap: string[];
  tileArray: number[][];
  tileAmounts: number[][];
}

/** Returns the tile ids with the top row first, decoded independently of the app's decoder. */
export async function readTileRows(zip: JSZip, slot: number): Promise<string[][]> {
  const saveBytes = await zip.files[`save${slot}/map.wbox`].async('nodebuffer');
  const { tileMap, tileArray, tileAmounts } = JSON.parse(
    inflateSync(saveBytes).toString(),
  ) as SaveTerrain;
  return tileArray
    .map((runs, y) =>
      runs.flatMap((tileIndex, runIndex) =>
        Array<string>(tileAmounts[y][runIndex]).fill(tileMap[tileIndex]),
      ),
    )
    .reverse();
}

export function hashTileRows(rows: string[][]): string {
  return createHash('sha256').update(JSON.stringify(rows)).digest('hex');
}

export function findCells(rows: string[][], tileId: string): Point[] {
  return rows.flatMap((row, y) =>
    row.flatMap((cellTileId, x) => (cellTileId === tileId ? [{ x, y }] : [])),
  );
}
