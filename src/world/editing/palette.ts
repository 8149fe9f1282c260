import { BIOMES, TILES } from '../tiles/tileCatalog';
import type { TileGroup } from '../tiles/tileTypes';
import { getPaintTiles, type Paint } from './paint';

const BIOME_TILES = new Set(BIOMES.flatMap(({ low, high }) => [low, high]));

/** One paint for each single tile and each biome, in catalog order. */
export const PAINTS: readonly Paint[] = [
  ...TILES.filter((tile) => !BIOME_TILES.has(tile)).map((tile): Paint => ({ kind: 'tile', tile })),
  ...BIOMES.map((biome): Paint => ({ kind: 'biome', biome })),
];

export function getPaintGroup(paint: Paint): TileGroup {
  return getPaintTiles(paint)[0].group;
}

export function listPaintsInGroup(group: TileGroup): Paint[] {
  return PAINTS.filter((paint) => getPaintGroup(paint) === group);
}
