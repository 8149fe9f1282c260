import { clamp } from '../arithmetic';
import {
  ELEVATION,
  ELEVATION_COUNT,
  getElevationOfHeight,
  getMinimumHeight,
  getMaximumHeight,
} from '../tiles/elevation';
import { TILES } from '../tiles/tileCatalog';
import { PLAIN_TILE_BY_ELEVATION } from '../tiles/tileTables';
import type { Tile } from '../tiles/tileTypes';
import { getPaintedTile, type Paint } from './paint';
import { getPalettePaint } from './palette';

/** What a tool makes of a cell, as lookup tables. */
export interface CellRule {
  readonly tileByOldTile: readonly Tile[];
  /** Without it, a cell whose elevation level changes takes the default height of the new level. */
  readonly heightByOldHeight?: Uint8Array;
}

const SNOW_TILES = TILES.filter(({ kind }) => kind === 'snow');
const MAXIMUM_HEIGHT = 255;

export function createPaintRule(paint: Paint): CellRule {
  return { tileByOldTile: TILES.map((tile) => getPaintedTile(paint, tile)) };
}

/** Keeps the biome or the snow of `tile` where `elevation` has a tile for it. */
function getTileAtElevation(tile: Tile, elevation: number): Tile {
  if (elevation === tile.elevation) {
    return tile;
  }
  const paint = getPalettePaint(tile);
  const relatedTiles = paint.kind === 'biome' ? [paint.biome.low, paint.biome.high] : [];
  const candidates = tile.kind === 'snow' ? SNOW_TILES : relatedTiles;
  return (
    candidates.find((candidate) => candidate.elevation === elevation) ??
    PLAIN_TILE_BY_ELEVATION[elevation]
  );
}

/** Keeps the offset of `height` within its level, so that the relief of the ground is kept. */
function shiftHeight(height: number, direction: number): number {
  const oldElevation = getElevationOfHeight(height);
  const elevation = oldElevation + direction;
  if (elevation < 0 || elevation >= ELEVATION_COUNT) {
    return elevation < 0 ? 0 : MAXIMUM_HEIGHT;
  }
  const shiftedHeight = height - getMinimumHeight(oldElevation) + getMinimumHeight(elevation);
  return Math.min(shiftedHeight, getMaximumHeight(elevation));
}

/** Moves a cell one elevation level up for `direction` 1 and down for -1. */
export function createElevationRule(direction: 1 | -1): CellRule {
  const shiftElevation = (elevation: number): number =>
    clamp(elevation + direction, ELEVATION.deepOcean, ELEVATION.summit);
  return {
    tileByOldTile: TILES.map((tile) => getTileAtElevation(tile, shiftElevation(tile.elevation))),
    heightByOldHeight: Uint8Array.from({ length: MAXIMUM_HEIGHT + 1 }, (_, height) =>
      shiftHeight(height, direction),
    ),
  };
}
