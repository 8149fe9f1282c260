import { getPaintedTile, type Paint } from '../editing/paint';
import type { Task } from '../task';
import { createTileGrid, type GridSize, type TileGrid, copyGrid } from '../tileGrid';
import { DEEP_OCEAN, TILES } from '../tiles/tileCatalog';
import {
  ELEVATION_BY_TILE,
  DEFAULT_HEIGHT_BY_TILE,
  ELEVATION_BY_HEIGHT,
} from '../tiles/tileTables';
import type { Tile } from '../tiles/tileTypes';
import { processRowsInSteps, TRANSPARENT_INDEX } from './cellLayers';

/** What a mode makes of the picture, before it is laid over ocean or a world. */
export interface TileLayer extends GridSize {
  /** For each cell, an index into `palette` or `TRANSPARENT_INDEX`. */
  readonly indexes: Uint8Array;
  readonly palette: readonly Tile[];
  /** What each entry of `palette` writes over an existing world. */
  readonly paints: readonly Paint[];
  /** Present when the picture decides the heights. */
  readonly heights?: Uint8Array;
}

function writePaletteCells(
  { tiles, heights }: TileGrid,
  indexes: Uint8Array,
  tileByIndex: Uint8Array,
  start: number,
  end: number,
): void {
  const heightByTile = DEFAULT_HEIGHT_BY_TILE;
  for (let cell = start; cell < end; cell++) {
    const tile = tileByIndex[indexes[cell]];
    tiles[cell] = tile;
    heights[cell] = heightByTile[tile];
  }
}

/** Returns a new world of the layer's tiles. Transparent cells are deep ocean. */
export function* composeNewWorld(layer: TileLayer): Task<TileGrid> {
  const { width, height, indexes, palette } = layer;
  if (layer.heights) {
    return yield* composeOverlay(layer, createTileGrid(width, height));
  }
  const tileByIndex = new Uint8Array(TRANSPARENT_INDEX + 1).fill(DEEP_OCEAN.index);
  tileByIndex.set(palette.map((tile) => tile.index));
  const tiles = new Uint8Array(indexes.length);
  const heights = new Uint8Array(indexes.length);
  const grid = { width, height, tiles, heights };
  yield* processRowsInSteps(layer, (start, end) =>
    writePaletteCells(grid, indexes, tileByIndex, start, end),
  );
  return grid;
}

/**
 * Returns a copy of `world` with the layer's paints. Transparent cells stay as they are, and a cell
 * whose elevation level does not change keeps its height unless the layer has heights.
 */
export function* composeOverlay(layer: TileLayer, world: TileGrid): Task<TileGrid> {
  const { width, height, indexes, paints } = layer;
  const { tiles, heights } = copyGrid(world);
  const preferredHeights = layer.heights ?? heights;
  const paintedTilesByIndex = paints.map((paint) =>
    TILES.map((currentTile) => getPaintedTile(paint, currentTile).index),
  );
  yield* processRowsInSteps(layer, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      const index = indexes[cell];
      if (index !== TRANSPARENT_INDEX) {
        const tile = paintedTilesByIndex[index][tiles[cell]];
        const preferredHeight = preferredHeights[cell];
        tiles[cell] = tile;
        heights[cell] =
          ELEVATION_BY_HEIGHT[preferredHeight] === ELEVATION_BY_TILE[tile]
            ? preferredHeight
            : DEFAULT_HEIGHT_BY_TILE[tile];
      }
    }
  });
  return { width, height, tiles, heights };
}
