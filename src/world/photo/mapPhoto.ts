import { getPaintTiles } from '../editing/paint';
import { getPalettePaint, getTilePaint } from '../editing/palette';
import type { ProjectDraft } from '../project/worldProject';
import type { RgbaImage } from '../rgbaImage';
import { scaleProgress, type Task } from '../task';
import type { TileGrid } from '../tileGrid';
import { TILES } from '../tiles/tileCatalog';
import type { ColorLayer } from './cellLayers';
import { findNearestTile, getTileColor } from './colors';
import { composeNewWorld, composeOverlay, type TileLayer } from './composition';
import { isPixelArt } from './dominantColors';
import { removeFringes } from './fringeRemoval';
import { mapLuminance } from './heightMap';
import { removeIsolatedCells } from './isolatedCells';
import { ditherColors, matchColors } from './paletteMatching';
import type { PhotoMode, PhotoSettings } from './photoSettings';
import { listPhotoTiles } from './photoTiles';
import { getNewWorldSize, getPictureRectangle } from './placement';
import { resamplePicture } from './resampling';
import { restoreThinLines } from './thinLines';

/** `fringeWidth` is the number of cells that a smoothed pixel spans, and 0 for pixel art. */
type ModeMapper = (
  layer: ColorLayer,
  settings: PhotoSettings,
  fringeWidth: number,
) => Task<Omit<TileLayer, 'width' | 'height'>>;

const MAPPER_BY_MODE: Record<PhotoMode, ModeMapper> = {
  *'nearest-biome'(layer, { hasHazardTiles, isDithered }) {
    const palette = listPhotoTiles(hasHazardTiles);
    const findIndexes = isDithered ? ditherColors : matchColors;
    const indexes = yield* findIndexes(layer, palette.map(getTileColor));
    return { palette, paints: palette.map(getPalettePaint), indexes };
  },

  *'height-map'(layer, settings) {
    const { tiles, heights } = yield* mapLuminance(layer, settings);
    return { palette: TILES, paints: TILES.map(getTilePaint), indexes: tiles, heights };
  },

  *'color-key'(layer, { colorKey, isDithered }, fringeWidth) {
    const colors = colorKey.map(({ color }) => color);
    const palette = colorKey.map(({ color, paint }) =>
      findNearestTile(color, getPaintTiles(paint)),
    );
    const paints = colorKey.map(({ paint }) => paint);
    if (isDithered) {
      return { palette, paints, indexes: yield* ditherColors(layer, colors) };
    }
    const nearestIndexes = yield* scaleProgress(matchColors(layer, colors), 0, 0.5);
    const fringeRemoval = removeFringes(layer, nearestIndexes, colors, fringeWidth);
    return { palette, paints, indexes: yield* scaleProgress(fringeRemoval, 0.5, 1) };
  },
};

/**
 * Turns `picture` into a new world, or lays it over a copy of `world`. The preview and the result
 * both come from this function.
 */
export function* mapPhoto(
  picture: RgbaImage,
  settings: PhotoSettings,
  world?: TileGrid,
): Task<TileGrid> {
  const { width, height } = world ?? getNewWorldSize(picture, settings);
  const size = { width, height };
  const rectangle = getPictureRectangle(picture, size, settings.placement);
  const colorLayer = yield* scaleProgress(resamplePicture(picture, size, rectangle), 0, 0.15);
  yield* scaleProgress(restoreThinLines(picture, colorLayer, rectangle), 0.15, 0.3);
  const fringeWidth = isPixelArt(picture) ? 0 : Math.ceil(rectangle.width / picture.width);
  const mapping = MAPPER_BY_MODE[settings.mode](colorLayer, settings, fringeWidth);
  const tileLayer = { ...size, ...(yield* scaleProgress(mapping, 0.3, 0.8)) };
  if (settings.isCleanedUp) {
    yield* scaleProgress(removeIsolatedCells(tileLayer.indexes, size), 0.8, 0.9);
  }
  const composition = world ? composeOverlay(tileLayer, world) : composeNewWorld(tileLayer);
  return yield* scaleProgress(composition, 0.9, 1);
}

export function createPhotoDraft(grid: TileGrid): ProjectDraft {
  return { ...grid, name: 'Photo World', source: 'photo' };
}
