import type { Terrain } from './schemas.js';

function listBiomeTileIds(...biomeIds: string[]): string[] {
  return biomeIds.flatMap((id) => [`soil_low:${id}_low`, `soil_high:${id}_high`]);
}

function defineBiome(id: string, name = id): Terrain {
  return { id, name, tileIds: listBiomeTileIds(id) };
}

const WALL_TYPES = ['order', 'iron', 'ancient', 'green', 'wild', 'light', 'evil'];
const EXPLOSIVE_TYPES = ['tnt', 'tnt_timed', 'landmine', 'water_bomb', 'fireworks', 'fuse'];

/** Each tile of the app's catalog belongs to exactly one terrain. */
export const TERRAINS: readonly Terrain[] = [
  { id: 'water', name: 'water', tileIds: ['deep_ocean', 'close_ocean', 'shallow_waters'] },
  { id: 'sand', name: 'sand', tileIds: ['sand'] },
  { id: 'soil', name: 'bare soil', tileIds: ['soil_low', 'soil_high'] },
  { id: 'hills', name: 'hills', tileIds: ['hills', 'hills:snow_hills'] },
  {
    id: 'mountains',
    name: 'mountains',
    tileIds: ['mountains', 'mountains:snow_block', 'summit', 'summit:snow_summit'],
  },
  {
    id: 'snow',
    name: 'snow and ice',
    tileIds: ['shallow_waters:ice', 'sand:snow_sand', ...listBiomeTileIds('frozen')],
  },
  { id: 'lava', name: 'lava', tileIds: ['lava0', 'lava1', 'lava2', 'lava3'] },
  {
    id: 'pits',
    name: 'pits',
    tileIds: ['pit_shallow_waters', 'pit_close_ocean', 'pit_deep_ocean'],
  },
  {
    id: 'creep',
    name: 'creep',
    tileIds: ['grey_goo', ...listBiomeTileIds('tumor', 'biomass', 'pumpkin', 'cybertile')],
  },
  {
    id: 'structures',
    name: 'roads, fields and walls',
    tileIds: [
      'soil_low:road',
      'soil_low:field',
      ...WALL_TYPES.map((type) => `soil_high:wall_${type}`),
    ],
  },
  {
    id: 'explosives',
    name: 'explosives',
    tileIds: EXPLOSIVE_TYPES.map((type) => `soil_low:${type}`),
  },
  defineBiome('grass'),
  defineBiome('birch', 'birch forest'),
  defineBiome('maple', 'maple forest'),
  defineBiome('flower', 'flower meadow'),
  defineBiome('clover'),
  defineBiome('garlic'),
  defineBiome('jungle'),
  defineBiome('savanna'),
  defineBiome('desert'),
  defineBiome('swamp'),
  defineBiome('permafrost'),
  defineBiome('rocklands'),
  defineBiome('wasteland'),
  defineBiome('mushroom', 'mushroom forest'),
  defineBiome('enchanted', 'enchanted forest'),
  defineBiome('lemon', 'lemon grove'),
  defineBiome('candy', 'candy land'),
  defineBiome('crystal', 'crystal land'),
  defineBiome('celestial', 'celestial land'),
  defineBiome('singularity', 'singularity swamp'),
  defineBiome('paradox', 'paradox land'),
  defineBiome('corrupted', 'corrupted land'),
  defineBiome('infernal', 'infernal land'),
];

const CATALOG_TILE_IDS = new Set(TERRAINS.flatMap(({ tileIds }) => tileIds));
const TILE_ID_BY_TOP_TILE = new Map(
  [...CATALOG_TILE_IDS].filter((id) => id.includes(':')).map((id) => [id.split(':')[1], id]),
);

export function getTerrain(terrainId: string): Terrain {
  const terrain = TERRAINS.find(({ id }) => id === terrainId);
  if (!terrain) {
    throw new RangeError(`terrainId "${terrainId}" is not in TERRAINS`);
  }
  return terrain;
}

/**
 * Returns the catalog tile that the app shows for a save's tile id of the form `main` or `main:top`:
 * that of the full id, else of the top tile, else of the main tile, else low soil.
 */
export function matchTileId(tileId: string): string {
  if (CATALOG_TILE_IDS.has(tileId)) {
    return tileId;
  }
  const [mainId = ''] = tileId.split(':', 1);
  const topMatch = TILE_ID_BY_TOP_TILE.get(tileId.slice(mainId.length + 1));
  return topMatch ?? (CATALOG_TILE_IDS.has(mainId) ? mainId : 'soil_low');
}
