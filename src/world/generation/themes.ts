import { splitWords } from '../text';
import { getBiome } from '../tiles/tileCatalog';
import type { Biome } from '../tiles/tileTypes';
import type { ThemeId } from './genParams';

export interface Theme {
  readonly name: string;
  readonly swatchColor: string;
  /** Rows run from cold to hot, and the columns of a row from dry to wet. */
  readonly biomes: readonly (readonly Biome[])[];
  /** Added to the temperatures below which snow and sea ice form. */
  readonly snowOffset: number;
  /** How far noise moves the temperature, which breaks the climate zones into patches. */
  readonly temperatureNoise: number;
  /** Persistence of the climate noise. Lower values give smoother patches. */
  readonly climateRoughness: number;
}

function parseBiomeRows(...rows: string[]): Biome[][] {
  return rows.map((row) => splitWords(row).map(getBiome));
}

export const THEMES: Readonly<Record<ThemeId, Theme>> = {
  natural: {
    name: 'Natural',
    swatchColor: getBiome('grass').low.color,
    biomes: parseBiomeRows(
      'permafrost permafrost permafrost frozen     frozen     frozen',
      'permafrost permafrost permafrost permafrost permafrost permafrost',
      'garlic     clover     clover     clover     clover     clover',
      'garlic     grass      grass      grass      clover     clover',
      'savanna    grass      grass      birch      birch      jungle',
      'desert     savanna    savanna    grass      birch      jungle',
      'desert     desert     savanna    grass      jungle     jungle',
      'desert     desert     desert     savanna    jungle     jungle',
    ),
    snowOffset: 0,
    temperatureNoise: 0.22,
    climateRoughness: 0.6,
  },
  fantasy: {
    name: 'Fantasy',
    swatchColor: getBiome('celestial').low.color,
    biomes: parseBiomeRows(
      'permafrost permafrost permafrost permafrost frozen',
      'permafrost crystal    crystal    crystal    crystal',
      'celestial  celestial  celestial  clover     clover',
      'celestial  celestial  enchanted  enchanted  mushroom',
      'maple      enchanted  enchanted  flower     mushroom',
      'desert     maple      lemon      flower     jungle',
    ),
    snowOffset: 0,
    temperatureNoise: 0.34,
    climateRoughness: 0.5,
  },
  candy: {
    name: 'Candy',
    swatchColor: getBiome('candy').low.color,
    biomes: parseBiomeRows(
      'frozen    frozen    frozen frozen  frozen',
      'celestial celestial crystal crystal crystal',
      'celestial candy     candy  candy   crystal',
      'lemon     candy     candy  candy   celestial',
      'lemon     lemon     candy  candy   enchanted',
      'desert    lemon     lemon  candy   enchanted',
    ),
    snowOffset: 0.1,
    temperatureNoise: 0.4,
    climateRoughness: 0.5,
  },
  frozen: {
    name: 'Frozen',
    swatchColor: getBiome('permafrost').high.color,
    biomes: parseBiomeRows(
      'permafrost frozen     frozen     frozen     frozen',
      'permafrost permafrost frozen     frozen     frozen',
      'permafrost permafrost permafrost frozen     frozen',
      'rocklands  permafrost permafrost permafrost crystal',
      'rocklands  permafrost permafrost clover     clover',
      'garlic     permafrost clover     clover     clover',
    ),
    snowOffset: 0.32,
    temperatureNoise: 0.25,
    climateRoughness: 0.6,
  },
  desert: {
    name: 'Desert',
    swatchColor: getBiome('desert').low.color,
    biomes: parseBiomeRows(
      'rocklands rocklands rocklands garlic  garlic  clover',
      'rocklands garlic    desert    garlic  garlic  grass',
      'desert    desert    desert    savanna savanna grass',
      'maple     desert    desert    desert  savanna grass',
      'maple     desert    desert    desert  savanna jungle',
    ),
    snowOffset: -0.25,
    temperatureNoise: 0.25,
    climateRoughness: 0.6,
  },
  cursed: {
    name: 'Cursed',
    swatchColor: getBiome('corrupted').low.color,
    biomes: parseBiomeRows(
      'rocklands rocklands permafrost permafrost permafrost',
      'rocklands wasteland wasteland  wasteland  mushroom',
      'wasteland wasteland corrupted  corrupted  singularity',
      'paradox   corrupted corrupted  corrupted  singularity',
      'infernal  infernal  corrupted  corrupted  swamp',
      'infernal  infernal  infernal   infernal   swamp',
    ),
    snowOffset: -0.15,
    temperatureNoise: 0.32,
    climateRoughness: 0.55,
  },
  chaos: {
    name: 'Chaos',
    swatchColor: getBiome('infernal').low.color,
    biomes: parseBiomeRows(
      'rocklands permafrost frozen    crystal   permafrost',
      'paradox   crystal    celestial clover    singularity',
      'corrupted lemon      infernal  candy     enchanted',
      'desert    flower     savanna   corrupted jungle',
      'infernal  maple      crystal   mushroom  swamp',
    ),
    snowOffset: 0,
    temperatureNoise: 0.55,
    climateRoughness: 0.3,
  },
};
