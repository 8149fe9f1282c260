import { BIOMES, TILES } from '../tiles/tileCatalog';
import type { Tile, TileGroup, TileLevel } from '../tiles/tileTypes';
import { getPaintName, getPaintTiles, type Paint } from './paint';

// Paints are compared by identity, so each one is created once.
const TILE_PAINTS = TILES.map((tile): Paint => ({ kind: 'tile', tile }));
const BIOME_PAINTS = BIOMES.map((biome): Paint => ({ kind: 'biome', biome }));
const BIOME_PAINT_BY_TILE = new Map(
  BIOME_PAINTS.flatMap((paint) => getPaintTiles(paint).map((tile) => [tile, paint])),
);

/** One paint for each single tile and each biome, in catalog order. */
export const PAINTS: readonly Paint[] = [
  ...TILE_PAINTS.filter((_, index) => !BIOME_PAINT_BY_TILE.has(TILES[index])),
  ...BIOME_PAINTS,
];

/** Returns the paint that writes exactly `tile`. */
export function getTilePaint(tile: Tile): Paint {
  return TILE_PAINTS[tile.index];
}

/** Returns the entry of `PAINTS` that contains `tile`. */
export function getPalettePaint(tile: Tile): Paint {
  return BIOME_PAINT_BY_TILE.get(tile) ?? getTilePaint(tile);
}

/** Narrows a biome paint to its tile of one level. Other paints are returned unchanged. */
export function getPaintAtLevel(paint: Paint, level: TileLevel): Paint {
  return paint.kind === 'biome' ? getTilePaint(paint.biome[level]) : paint;
}

export function getPaintGroup(paint: Paint): TileGroup {
  return getPaintTiles(paint)[0].group;
}

export function listPaintsInGroup(group: TileGroup): Paint[] {
  return PAINTS.filter((paint) => getPaintGroup(paint) === group);
}

/** Returns the paints whose name, group or kind contains every word of `query`. */
export function searchPaints(query: string): Paint[] {
  const words = query.toLowerCase().split(/\s+/);
  return PAINTS.filter((paint) => {
    const [{ group, kind }] = getPaintTiles(paint);
    const description = `${getPaintName(paint)} ${group} ${kind}`.toLowerCase();
    return words.every((word) => description.includes(word));
  });
}
