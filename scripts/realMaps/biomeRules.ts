/** Ids of catalog biomes. `clover` stands for taiga, `garlic` for steppe and `frozen` for ice. */
export const BIOME_IDS = [
  'grass',
  'birch',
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

/** IGBP classes. */
const EVERGREEN_BROADLEAF_FOREST = 2;
const OPEN_SHRUBLAND = 7;
const GRASSLAND = 10;
const CROPLAND = 12;
const BARREN = 16;
const WOODED_CLASSES = [1, 2, 3, 4, 5, 8];
const TREELESS_CLASSES = [GRASSLAND, BARREN];

/** In the order of the climate raster's values, from 1. */
const CLIMATE_CODES =
  'Af Am Aw BWh BWk BSh BSk Csa Csb Csc Cwa Cwb Cwc Cfa Cfb Cfc Dsa Dsb Dsc Dsd Dwa Dwb Dwc Dwd Dfa Dfb Dfc Dfd ET EF'.split(
    ' ',
  );

interface BiomeRule {
  /** Matches Köppen-Geiger codes. */
  readonly climate: RegExp;
  readonly landCover?: readonly number[];
  /** In degrees north, at sea level. */
  readonly minimumLatitude?: number;
  readonly biomeId: BiomeId;
}

/** The first match wins. Climate leads, because land cover shows farms where forest is natural. */
const RULES: readonly BiomeRule[] = [
  { climate: /Af|Am/, biomeId: 'jungle' },
  { climate: /Aw|Cw|Cfa/, landCover: [EVERGREEN_BROADLEAF_FOREST], biomeId: 'jungle' },
  { climate: /Aw/, landCover: WOODED_CLASSES, biomeId: 'grass' },
  { climate: /BW/, landCover: [CROPLAND], biomeId: 'grass' },
  { climate: /BW/, biomeId: 'desert' },
  { climate: /BS/, landCover: [BARREN], biomeId: 'desert' },
  { climate: /Aw|BSh/, biomeId: 'savanna' },
  { climate: /BSk/, biomeId: 'garlic' },
  { climate: /Csa/, biomeId: 'lemon' },
  { climate: /D.[ab]/, landCover: TREELESS_CLASSES, biomeId: 'garlic' },
  { climate: /D.[ab]/, landCover: WOODED_CLASSES, biomeId: 'birch' },
  { climate: /[CD].[ab]/, biomeId: 'grass' },
  { climate: /D/, landCover: TREELESS_CLASSES, minimumLatitude: 64, biomeId: 'permafrost' },
  { climate: /D/, landCover: [OPEN_SHRUBLAND], minimumLatitude: 70, biomeId: 'permafrost' },
  { climate: /[CD]/, biomeId: 'clover' },
  { climate: /ET/, biomeId: 'permafrost' },
  { climate: /EF/, biomeId: 'frozen' },
];

const RULES_BY_CLIMATE = CLIMATE_CODES.map((code) =>
  RULES.filter(({ climate }) => climate.test(code)),
);

/** The tree line moves one degree of latitude south with this much altitude. */
const METRES_PER_DEGREE = 130;

interface BiomeConditions {
  readonly climate: number;
  readonly landCover: number;
  readonly latitude: number;
  readonly altitude: number;
}

export function chooseBiome({ climate, landCover, latitude, altitude }: BiomeConditions): BiomeId {
  const equivalentLatitude = latitude + altitude / METRES_PER_DEGREE;
  const rule = RULES_BY_CLIMATE[climate - 1].find(
    (candidate) =>
      (candidate.landCover?.includes(landCover) ?? true) &&
      equivalentLatitude >= (candidate.minimumLatitude ?? -90),
  );
  if (!rule) {
    throw new RangeError(`No biome rule matches climate=${climate}, landCover=${landCover}`);
  }
  return rule.biomeId;
}
