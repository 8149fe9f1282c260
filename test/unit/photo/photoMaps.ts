import { mapPhoto } from '../../../src/world/photo/mapPhoto';
import { DEFAULT_PHOTO_SETTINGS, type PhotoSettings } from '../../../src/world/photo/photoSettings';
import type { RgbaImage } from '../../../src/world/rgbaImage';
import { runTaskSync } from '../../../src/world/task';
import { createTileGrid, type TileGrid } from '../../../src/world/tileGrid';
import { TILES } from '../../../src/world/tiles/tileCatalog';

export function mapPicture(
  picture: RgbaImage,
  settings: Partial<PhotoSettings> = {},
  world?: TileGrid,
) {
  return runTaskSync(
    mapPhoto(picture, { ...DEFAULT_PHOTO_SETTINGS, size: 'small', ...settings }, world),
  );
}

/** Maps one pixel to one cell of an ocean. */
export function mapUnscaled(picture: RgbaImage, settings: Partial<PhotoSettings> = {}) {
  return mapPicture(picture, settings, createTileGrid(picture.width, picture.height));
}

/** Returns the distinct tile keys of `grid` in order of first occurrence. */
export function listTileKeys({ tiles }: TileGrid) {
  return Array.from(new Set(tiles), (index) => TILES[index].key);
}
