import type { TileGrid } from '../tileGrid';
import { TILES } from '../tiles/tileCatalog';
import { getPaintTiles, type Paint } from './paint';
import { PAINTS } from './palette';

export interface PaintCoverage {
  readonly paint: Paint;
  /** The fraction of the map, from 0 to 1. */
  readonly share: number;
}

/** Returns the number of cells of each tile, by catalog index. */
export function countTiles({ tiles }: Pick<TileGrid, 'tiles'>): Uint32Array {
  const counts = new Uint32Array(TILES.length);
  const cellCount = tiles.length;
  for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
    counts[tiles[cellIndex]]++;
  }
  return counts;
}

/** Returns the biomes and single tiles that occur on the map, the most common first. */
export function listPaintsByCoverage(grid: TileGrid): PaintCoverage[] {
  const counts = countTiles(grid);
  return PAINTS.map((paint) => ({
    paint,
    share:
      getPaintTiles(paint).reduce((count, tile) => count + counts[tile.index], 0) /
      grid.tiles.length,
  }))
    .filter(({ share }) => share > 0)
    .sort((first, second) => second.share - first.share);
}
