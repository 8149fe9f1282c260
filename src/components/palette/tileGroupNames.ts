import type { TileGroup } from '../../world/tiles/tileTypes';

export const TILE_GROUP_NAMES: Readonly<Record<TileGroup, string>> = {
  water: 'Water',
  ground: 'Ground',
  hill: 'Hills',
  mountain: 'Mountains',
  biome: 'Biomes',
};
