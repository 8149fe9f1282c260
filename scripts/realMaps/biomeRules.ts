/** Ids of catalog biomes. `clover` stands for taiga, `garlic` for steppe and `frozen` for ice. */
export const BIOME_IDS = [
  'grass',
  'birch',
  'flower',
  'lemon',
  'clover',
  'garlic',
  'jungle',
  'savanna',
  'desert',
  'permafrost',
  'frozen',
] as const;

export type BiomeId = (typeof BIOME_IDS)[number];

const LAND_COVER = {
  evergreenBroadleafForest: 2,
  mixedForest: 5,
  woodySavanna: 8,
  grassland: 10,
  cropland: 12,
  barren: 16,
} as const;

/** In the order of the climate raster's values, from 1. */
const CLIMATE_CODES =
  'Af Am Aw BWh BWk BSh BSk Csa Csb Csc Cwa Cwb Cwc Cfa Cfb Cfc Dsa Dsb Dsc Dsd Dwa Dwb Dwc Dwd Dfa Dfb Dfc Dfd ET EF'.split(
    ' ',
  );

/** The first pattern that matches a Köppen-Geiger code chooses the biome from the land cover. */
const RULES: readonly (readonly [RegExp, (landCover: number) => BiomeId])[] = [
  [/Af|Am/, () => 'jungle'],
  [/Aw/, chooseSeasonalTropicalBiome],
  [/BW/, (landCover) => (landCover === LAND_COVER.cropland ? 'grass' : 'desert')],
  [/BSh/, (landCover) => (landCover === LAND_COVER.barren ? 'desert' : 'savanna')],
  [/BSk/, (landCover) => (landCover === LAND_COVER.barren ? 'desert' : 'garlic')],
  [/Csa/, () => 'lemon'],
  [
    /Cw|Cfa/,
    (landCover) => (landCover === LAND_COVER.evergreenBroadleafForest ? 'jungle' : 'grass'),
  ],
  [/C.[ab]/, () => 'grass'],
  [/Ds[ab]/, (landCover) => (landCover <= LAND_COVER.woodySavanna ? 'grass' : 'garlic')],
  [/D.[ab]/, (landCover) => (landCover < LAND_COVER.grassland ? 'birch' : 'grass')],
  [/[CD]/, () => 'clover'],
  [/ET/, () => 'permafrost'],
  [/EF/, () => 'frozen'],
];

function chooseSeasonalTropicalBiome(landCover: number): BiomeId {
  if (landCover === LAND_COVER.evergreenBroadleafForest) {
    return 'jungle';
  }
  return landCover <= LAND_COVER.mixedForest || landCover === LAND_COVER.woodySavanna
    ? 'grass'
    : 'savanna';
}

const RULE_BY_CLIMATE = CLIMATE_CODES.map((code) => RULES.find(([pattern]) => pattern.test(code)));

/** Climate leads, because land cover shows farmland where the natural biome is forest. */
export function chooseBiome(climate: number, landCover: number): BiomeId {
  const rule = RULE_BY_CLIMATE[climate - 1];
  if (!rule) {
    throw new RangeError(`Climate class ${climate} is not in 1 to ${CLIMATE_CODES.length}`);
  }
  return rule[1](landCover);
}
