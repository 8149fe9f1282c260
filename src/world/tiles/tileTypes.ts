export const TILE_GROUPS = ['water', 'ground', 'hill', 'mountain', 'biome'] as const;
export type TileGroup = (typeof TILE_GROUPS)[number];

export type TileKind =
  | 'terrain'
  | 'biome'
  | 'creep'
  | 'snow'
  | 'pit'
  | 'lava'
  | 'goo'
  | 'structure'
  | 'wall'
  | 'explosive';

/** The kinds that are neither built nor hazardous. */
export const NATURAL_TILE_KINDS: readonly TileKind[] = ['terrain', 'biome', 'snow'];

export type TileLevel = 'low' | 'high';

export interface Tile {
  /** Index in the catalog. It is valid only in memory; files store `key`. */
  readonly index: number;
  readonly key: string;
  readonly name: string;
  readonly group: TileGroup;
  readonly kind: TileKind;
  readonly color: string;
  readonly level: TileLevel;
  /** One of the nine values of `ELEVATION`. */
  readonly elevation: number;
  readonly isLand: boolean;
}

export interface Biome {
  readonly id: string;
  readonly name: string;
  readonly low: Tile;
  readonly high: Tile;
}

export type SingleTileDefinition = readonly [
  key: string,
  name: string,
  group: TileGroup,
  kind: TileKind,
  color: string,
];

export type BiomeDefinition = readonly [
  id: string,
  name: string,
  group: TileGroup,
  kind: TileKind,
  lowColor: string,
  highColor: string,
];
