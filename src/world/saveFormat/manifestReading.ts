import { toByteArray } from 'base64-js';
import { decodeJson } from '../jsonBytes';
import { scaleProgress, type Task } from '../task';
import type { GridSize, TileGrid } from '../tileGrid';
import { getElevationOfHeight } from '../tiles/elevation';
import { DEEP_OCEAN, findTile, TILES } from '../tiles/tileCatalog';
import { getPaddedSize } from './chunks';
import type { GameSave } from './gameSave';
import { decodeHeights } from './heightCoding';
import { manifestSchema, type WorldManifest } from './manifest';
import { runInBatches } from '../batches';
import { readAdler32 } from './saveCompression';

const ROWS_PER_STEP = 32;
const ELEVATION_BY_TILE = Uint8Array.from(TILES, (tile) => tile.elevation);
const ELEVATION_BY_HEIGHT = Uint8Array.from({ length: 256 }, (_, height) =>
  getElevationOfHeight(height),
);

function parseManifest(
  manifestBytes: Uint8Array,
): { manifest: WorldManifest; heightBytes: Uint8Array } | undefined {
  try {
    const manifest = manifestSchema.parse(decodeJson(manifestBytes));
    return { manifest, heightBytes: toByteArray(manifest.heights) };
  } catch {
    return undefined;
  }
}

function hasConsistentKingdoms({ kingdoms, relations, width, height }: WorldManifest): boolean {
  const kingdomIds = new Set(kingdoms.map(({ id }) => id));
  return (
    kingdomIds.size === kingdoms.length &&
    kingdoms.every(({ capitalX, capitalY }) => capitalX < width && capitalY < height) &&
    relations.every(({ a, b }) => a !== b && kingdomIds.has(a) && kingdomIds.has(b))
  );
}

function isPaddingOcean({ width, height, tiles }: TileGrid, contentSize: GridSize): boolean {
  return Array.from({ length: height }).every((_, y) =>
    tiles
      .subarray(y * width + (y < contentSize.height ? contentSize.width : 0), (y + 1) * width)
      .every((tileIndex) => tileIndex === DEEP_OCEAN.index),
  );
}

/** The checksum detects accidents only. This checks that dropping the save would lose nothing. */
function describesWholeSave(manifest: WorldManifest, save: GameSave, grid: TileGrid): boolean {
  return (
    !save.isOldVersion &&
    save.mapStats.world_time === undefined &&
    save.records.kingdoms.length === manifest.kingdoms.length &&
    save.terrain.palette.every((tileId) => findTile(tileId) !== undefined) &&
    hasConsistentKingdoms(manifest) &&
    isPaddingOcean(grid, manifest)
  );
}

/** Copies `heights` into the top left of `grid`, except where one is outside its tile's level. */
function* applyHeights(grid: TileGrid, heights: Uint8Array, size: GridSize): Task<void> {
  const { tiles, heights: gridHeights, width: gridWidth } = grid;
  const { width } = size;
  yield* runInBatches(size.height, ROWS_PER_STEP, (startY, endY) => {
    for (let y = startY; y < endY; y++) {
      for (let x = 0, cellIndex = y * gridWidth; x < width; x++, cellIndex++) {
        const height = heights[y * width + x];
        if (ELEVATION_BY_HEIGHT[height] === ELEVATION_BY_TILE[tiles[cellIndex]]) {
          gridHeights[cellIndex] = height;
        }
      }
    }
  });
}

/**
 * Returns the manifest and writes its heights into `grid`, the terrain of `save`. Returns
 * `undefined` and changes nothing if the manifest is damaged, stale or of an unknown version.
 */
export function* applyManifest(
  { manifestBytes, saveBytes }: { manifestBytes: Uint8Array; saveBytes: Uint8Array },
  save: GameSave,
  grid: TileGrid,
): Task<WorldManifest | undefined> {
  const parsedManifest = parseManifest(manifestBytes);
  if (!parsedManifest) {
    return undefined;
  }
  yield 0;
  const { manifest, heightBytes } = parsedManifest;
  const paddedSize = getPaddedSize(manifest);
  const isApplicable =
    manifest.saveAdler32 === readAdler32(saveBytes) &&
    paddedSize.width === grid.width &&
    paddedSize.height === grid.height &&
    (manifest.isPlayedWorld || describesWholeSave(manifest, save, grid));
  const heights =
    isApplicable && (yield* scaleProgress(decodeHeights(heightBytes, manifest), 0, 0.7));
  if (!heights) {
    return undefined;
  }
  yield* scaleProgress(applyHeights(grid, heights, manifest), 0.7, 1);
  return manifest;
}
