import type { Biome, Tile } from '../tiles/tileTypes';

/** What a tool writes: one tile, or a biome in the variant that matches each cell's level. */
export type Paint = { kind: 'tile'; tile: Tile } | { kind: 'biome'; biome: Biome };

export function getPaintedTile(paint: Paint, currentTile: Tile): Tile {
  return paint.kind === 'tile' ? paint.tile : paint.biome[currentTile.level];
}

export function getPaintName(paint: Paint): string {
  return paint.kind === 'tile' ? paint.tile.name : paint.biome.name;
}

/** Returns the tile of a tile paint, or the low and the high tile of a biome paint. */
export function getPaintTiles(paint: Paint): Tile[] {
  return paint.kind === 'tile' ? [paint.tile] : [paint.biome.low, paint.biome.high];
}
