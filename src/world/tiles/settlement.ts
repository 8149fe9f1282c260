import { BIOMES } from './tileCatalog';
import type { Tile } from './tileTypes';

/** The subspecies trait that the game requires for founding a city on each hostile biome. */
const ADAPTATION_TRAITS_BY_BIOME: Readonly<Partial<Record<string, string>>> = {
  desert: 'adaptation_desert',
  swamp: 'adaptation_swamp',
  permafrost: 'adaptation_permafrost',
  wasteland: 'adaptation_wasteland',
  corrupted: 'adaptation_corruption',
  infernal: 'adaptation_infernal',
};

/** Whether the game builds on `tile`: sand, bare soil, a biome, a road or a field. */
export function canHoldTown({ group, kind }: Tile): boolean {
  return kind === 'biome' || kind === 'structure' || (kind === 'terrain' && group === 'ground');
}

export function findBiomeId(tile: Tile): string | undefined {
  return BIOMES.find(({ low, high }) => tile === low || tile === high)?.id;
}

export function findAdaptationTrait(tile: Tile): string | undefined {
  return ADAPTATION_TRAITS_BY_BIOME[findBiomeId(tile) ?? ''];
}
