import { TILES } from '../tiles/tileCatalog';
import { type Tile, type TileKind, NATURAL_TILE_KINDS } from '../tiles/tileTypes';

const HAZARD_KINDS: readonly TileKind[] = ['lava', 'explosive', 'goo'];

/** Returns the tiles that a colour can match, in catalog order. */
export function listPhotoTiles(hasHazardTiles: boolean): Tile[] {
  const kinds = hasHazardTiles ? [...NATURAL_TILE_KINDS, ...HAZARD_KINDS] : NATURAL_TILE_KINDS;
  return TILES.filter(({ kind }) => kinds.includes(kind));
}
