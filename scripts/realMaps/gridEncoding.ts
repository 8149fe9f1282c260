import { deflateRawSync } from 'node:zlib';
import type { StoredGrid } from '../../src/world/realMaps/storedGrid';
import type { TileGrid } from '../../src/world/tileGrid';
import { TILES } from '../../src/world/tiles/tileCatalog';

const MAXIMUM_RUN_LENGTH = 255;

function compressBytes(bytes: Uint8Array): string {
  return deflateRawSync(bytes, { level: 9 }).toString('base64');
}

export function encodeStoredGrid({ width, height, tiles, heights }: TileGrid): StoredGrid {
  const usedTiles = [...new Set(tiles)];
  const runs: [keyIndex: number, length: number][] = [];
  for (const tile of tiles) {
    const keyIndex = usedTiles.indexOf(tile);
    const lastRun = runs.at(-1);
    if (lastRun?.[0] === keyIndex && lastRun[1] < MAXIMUM_RUN_LENGTH) {
      lastRun[1]++;
    } else {
      runs.push([keyIndex, 1]);
    }
  }
  return {
    width,
    height,
    tileKeys: usedTiles.map((tile) => TILES[tile].key),
    tileRuns: compressBytes(Uint8Array.from(runs.flat())),
    heights: compressBytes(heights),
  };
}
