import { TILES } from '../tiles/tileCatalog';
import type { Tile, TileKind } from '../tiles/tileTypes';

const SAFE_KINDS: readonly TileKind[] = ['terrain', 'biome', 'snow'];
const HAZARD_KINDS: readonly TileKind[] = ['lava', 'explosive', 'goo'];

/** Returns the tiles that a colour can match, in catalog order. */
export function listPhotoTiles(hasHazardTiles: boolean): Tile[] {
  const kinds = hasHazardTiles ? [...SAFE_KINDS, ...HAZARD_KINDS] : SAFE_KINDS;
  return TILES.filter(({ kind }) => kinds.includes(kind));
}
