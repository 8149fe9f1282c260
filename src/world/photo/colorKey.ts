import tinycolor from 'tinycolor2';
import { getPalettePaint } from '../editing/palette';
import { findMinimumIndex } from '../numberArrays';
import type { RgbaImage } from '../rgbaImage';
import type { Task } from '../task';
import { DEEP_OCEAN } from '../tiles/tileCatalog';
import type { Tile } from '../tiles/tileTypes';
import {
  computeSquaredDistance,
  findNearestTile,
  getPixelWords,
  getTileColor,
  unpackColor,
  type RgbColor,
} from './colors';
import { findDominantColors } from './dominantColors';
import type { ColorKeyEntry } from './photoSettings';
import { listPhotoTiles } from './photoTiles';

const SAFE_TILES = listPhotoTiles(false);
const WATER_TILES = SAFE_TILES.filter(({ group, kind }) => group === 'water' && kind === 'terrain');
/** Land without mountains, so that white and black do not become impassable. */
const WALKABLE_TILES = SAFE_TILES.filter(({ isLand, group }) => isLand && group !== 'mountain');

const WHITE = { r: 255, g: 255, b: 255 };
const BLACK = { r: 0, g: 0, b: 0 };
const MAXIMUM_LOGO_COLOR_COUNT = 6;
const MINIMUM_BACKGROUND_BORDER_SHARE = 0.75;

/** Squared RGB distances. */
const GAME_COLOR_TOLERANCE = 6 ** 2;
const BACKGROUND_TOLERANCE = 20 ** 2;
const USED_TILE_PENALTY = 35 ** 2;
const OTHER_HUE_PENALTY = 120 ** 2;

/** Hues are in degrees, and chroma is the difference of the largest and the smallest channel. */
const MAXIMUM_HUE_DIFFERENCE = 35;
const MINIMUM_HUE_CHROMA = 8;
const WATER = { minimumHue: 185, maximumHue: 250, minimumChroma: 30 };

function getChroma({ r, g, b }: RgbColor): number {
  return Math.max(r, g, b) - Math.min(r, g, b);
}

function getHue({ r, g, b }: RgbColor): number {
  return tinycolor({ r, g, b }).toHsv().h;
}

function isWhiteOrBlack(color: RgbColor): boolean {
  return [WHITE, BLACK].some((end) => computeSquaredDistance(color, end) <= BACKGROUND_TOLERANCE);
}

function isWaterColor(color: RgbColor): boolean {
  const hue = getHue(color);
  return (
    hue >= WATER.minimumHue && hue <= WATER.maximumHue && getChroma(color) >= WATER.minimumChroma
  );
}

function hasOtherHue(color: RgbColor, tileColor: RgbColor): boolean {
  const difference = Math.abs(getHue(color) - getHue(tileColor));
  return (
    getChroma(color) >= MINIMUM_HUE_CHROMA &&
    Math.min(difference, 360 - difference) > MAXIMUM_HUE_DIFFERENCE
  );
}

/** Prefers a tile of the same hue that no other colour has, so that pale green is not snow. */
function suggestLandTile(color: RgbColor, usedTiles: readonly Tile[]): Tile {
  const costs = WALKABLE_TILES.map((tile) => {
    const tileColor = getTileColor(tile);
    return (
      computeSquaredDistance(color, tileColor) +
      (hasOtherHue(color, tileColor) ? OTHER_HUE_PENALTY : 0) +
      (usedTiles.includes(tile) ? USED_TILE_PENALTY : 0)
    );
  });
  return WALKABLE_TILES[findMinimumIndex(costs)];
}

function findGameTile(color: RgbColor): Tile | undefined {
  const tile = findNearestTile(color, SAFE_TILES);
  const isMatch = computeSquaredDistance(color, getTileColor(tile)) <= GAME_COLOR_TOLERANCE;
  return isMatch && !isWhiteOrBlack(color) ? tile : undefined;
}

/** Returns whether `isMatch` holds for most of the pixel words on the picture's border. */
function isSurroundedBy(picture: RgbaImage, isMatch: (word: number) => boolean): boolean {
  const { width, height } = picture;
  const words = getPixelWords(picture);
  const borderWords = [
    ...words.subarray(0, width),
    ...words.subarray(words.length - width),
    ...Array.from({ length: height }, (_, y) => words[y * width]),
    ...Array.from({ length: height }, (_, y) => words[(y + 1) * width - 1]),
  ];
  return borderWords.filter(isMatch).length >= MINIMUM_BACKGROUND_BORDER_SHARE * borderWords.length;
}

function isBackground(picture: RgbaImage, color: RgbColor): boolean {
  const isMatch = (word: number): boolean =>
    word < 0 && computeSquaredDistance(unpackColor(word), color) <= BACKGROUND_TOLERANCE;
  return isWhiteOrBlack(color) && isSurroundedBy(picture, isMatch);
}

/**
 * Lists the picture's dominant colours, each with a suggested tile. A white or black background
 * becomes ocean, and blue becomes water unless the picture is a logo on such a background or on a
 * transparent one. The list is empty when no pixel is opaque.
 */
export function* suggestColorKey(picture: RgbaImage): Task<ColorKeyEntry[]> {
  const dominantColors = yield* findDominantColors(picture);
  const background = dominantColors.find(({ color }) => isBackground(picture, color))?.color;
  const isLogo = background !== undefined || isSurroundedBy(picture, (word) => word >= 0);
  const tiles: Tile[] = [];
  for (const { color } of dominantColors) {
    const waterTile =
      !isLogo && isWaterColor(color) ? findNearestTile(color, WATER_TILES) : undefined;
    tiles.push(
      color === background
        ? DEEP_OCEAN
        : (findGameTile(color) ?? waterTile ?? suggestLandTile(color, tiles)),
    );
    yield 1;
  }
  return dominantColors.map((entry, index) => ({ ...entry, paint: getPalettePaint(tiles[index]) }));
}

/** Returns whether `colorKey` is that of a drawing in few colours on a white or black background. */
export function isLogoColorKey(colorKey: readonly ColorKeyEntry[]): boolean {
  const oceanPaint = getPalettePaint(DEEP_OCEAN);
  return (
    colorKey.length <= MAXIMUM_LOGO_COLOR_COUNT &&
    colorKey.some(({ color, paint }) => paint === oceanPaint && isWhiteOrBlack(color))
  );
}
