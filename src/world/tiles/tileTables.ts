import { getDefaultHeight, getElevationOfHeight, HEIGHT_COUNT } from './elevation';
import { getTile, TILES } from './tileCatalog';

// Per-cell loops read these tables, since a call costs more than a lookup on Hermes.

export const ELEVATION_BY_TILE = Uint8Array.from(TILES, ({ elevation }) => elevation);
export const DEFAULT_HEIGHT_BY_TILE = ELEVATION_BY_TILE.map(getDefaultHeight);
export const ELEVATION_BY_HEIGHT = Uint8Array.from({ length: HEIGHT_COUNT }, (_, height) =>
  getElevationOfHeight(height),
);

/** The tile without a biome or snow at each elevation. */
export const PLAIN_TILE_BY_ELEVATION = [
  'deep_ocean',
  'close_ocean',
  'shallow_waters',
  'sand',
  'soil_low',
  'soil_high',
  'hills',
  'mountains',
  'summit',
].map(getTile);
