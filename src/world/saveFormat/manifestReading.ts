import { toByteArray } from 'base64-js';
import { processInStrips } from '../batches';
import { decodeJson } from '../jsonBytes';
import { scaleProgress, type Task } from '../task';
import type { GridSize, TileGrid } from '../tileGrid';
import { DEEP_OCEAN, findTile } from '../tiles/tileCatalog';
import { ELEVATION_BY_TILE, ELEVATION_BY_HEIGHT } from '../tiles/tileTables';
import { getPaddedSize } from './chunks';
import type { GameSave } from './gameSave';
import { decodeHeights } from './heightCoding';
import { manifestSchema, type WorldManifest } from './manifest';
import { readAdler32 } from './saveCompression';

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
function isWholeSaveDescribed(manifest: WorldManifest, save: GameSave, grid: TileGrid): boolean {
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
function applyHeights(grid: TileGrid, heights: Uint8Array, size: GridSize): Task<void> {
  const { tiles, heights: gridHeights, width: gridWidth } = grid;
  const { width } = size;
  return processInStrips(size, (rows) => {
    for (let y = rows.start; y < rows.end; y++) {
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
    (manifest.isPlayedWorld || isWholeSaveDescribed(manifest, save, grid));
  const heights =
    isApplicable && (yield* scaleProgress(decodeHeights(heightBytes, manifest), 0, 0.7));
  if (!heights) {
    return undefined;
  }
  yield* scaleProgress(applyHeights(grid, heights, manifest), 0.7, 1);
  return manifest;
}
