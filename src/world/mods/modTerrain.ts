import { getPaintedTile, type Paint } from '../editing/paint';
import { getTilePaint } from '../editing/palette';
import { createNoiseField } from '../generation/valueNoise';
import type { Disc } from '../geometry';
import { createRandom, type Random } from '../random';
import { scaleProgress, type Task } from '../task';
import { type TileGrid, copyGrid, setTile } from '../tileGrid';
import { ELEVATION } from '../tiles/elevation';
import { getBiome, getTile, TILES } from '../tiles/tileCatalog';
import { type Tile, NATURAL_TILE_KINDS } from '../tiles/tileTypes';
import { placePatches, type SettledGrid } from './patchPlacement';

export type ModTerrainId = 'lava' | 'tumor';

interface PatchRecipe {
  /** Whether the mod's law acts on `tile`. */
  readonly isTargetTile: (tile: Tile) => boolean;
  /** How well natural ground of this elevation suits a patch. Ground rated 0 is never painted. */
  readonly rateElevation: (elevation: number) => number;
  /** Rings from the centre outwards, each up to a distance where the patch's radius is 1. */
  readonly rings: readonly (readonly [maximumDistance: number, paint: Paint])[];
}

const RECIPES: Record<ModTerrainId, PatchRecipe> = {
  lava: {
    isTargetTile: (tile) => tile.kind === 'lava',
    rateElevation: (elevation) => elevation,
    rings: [
      [0.05, getTilePaint(getTile('lava3'))],
      [0.11, getTilePaint(getTile('lava2'))],
      [0.2, getTilePaint(getTile('lava1'))],
      [0.31, getTilePaint(getTile('lava0'))],
      [0.43, getTilePaint(getTile('mountains'))],
      [0.56, getTilePaint(getTile('hills'))],
    ],
  },
  tumor: {
    isTargetTile: (tile) => tile.key.includes(':tumor_'),
    rateElevation: (elevation) => Number(elevation <= ELEVATION.highSoil),
    rings: [[0.42, { kind: 'biome', biome: getBiome('tumor') }]],
  },
};

const OUTLINE_SPECTRUM = { frequency: 4, octaveCount: 4, persistence: 0.55 };
const VEIN_SPECTRUM = { frequency: 4, octaveCount: 2, persistence: 0.4 };
const OUTLINE_ROUGHNESS = 1;
/** Veins follow the zero contour of a noise field and fade out at this absolute value. */
const VEIN_HALF_WIDTH = 0.12;
/** The share by which the middle of a vein shortens the distance to the centre. */
const VEIN_STRENGTH = 0.65;
/** From here outwards the distance grows faster, so that no ring reaches the disc's edge. */
const FADE_START = 0.75;
const FADE_SLOPE = 3;
const PLACEMENT_PROGRESS = 0.3;

function rateTile(recipe: PatchRecipe, tile: Tile): number {
  const isNaturalLand = tile.isLand && NATURAL_TILE_KINDS.includes(tile.kind);
  return isNaturalLand ? recipe.rateElevation(tile.elevation) : 0;
}

/** Shore cells keep their tile, so that lava never touches water. */
function isNextToWater({ width, tiles }: TileGrid, cellIndex: number): boolean {
  return [cellIndex - 1, cellIndex + 1, cellIndex - width, cellIndex + width].some(
    (index) => index >= 0 && index < tiles.length && TILES[tiles[index]].group === 'water',
  );
}

/** Changes no cell outside `patch`, which is small enough for all octaves to take one step. */
function* paintPatch(grid: TileGrid, patch: Disc, recipe: PatchRecipe, random: Random): Task<void> {
  const cellRadius = Math.floor(patch.radius);
  const side = 2 * cellRadius + 1;
  const outlineNoise = createNoiseField(random, OUTLINE_SPECTRUM, side);
  const veinNoise = createNoiseField(random, VEIN_SPECTRUM, side);
  const left = patch.x - cellRadius;
  const top = patch.y - cellRadius;
  for (let y = Math.max(0, top); y < Math.min(grid.height, top + side); y++) {
    for (let x = Math.max(0, left); x < Math.min(grid.width, left + side); x++) {
      const noiseIndex = (y - top) * side + x - left;
      const distance = Math.hypot(x - patch.x, y - patch.y) / patch.radius;
      const veinShare = Math.max(0, 1 - Math.abs(veinNoise[noiseIndex]) / VEIN_HALF_WIDTH);
      const warpedDistance =
        distance *
          (1 + OUTLINE_ROUGHNESS * outlineNoise[noiseIndex]) *
          (1 - VEIN_STRENGTH * veinShare) +
        FADE_SLOPE * Math.max(0, distance - FADE_START);
      const ring = recipe.rings.find(([maximumDistance]) => warpedDistance < maximumDistance);
      if (ring) {
        paintCell(grid, y * grid.width + x, ring[1], recipe);
      }
    }
    yield (y - top) / side;
  }
}

function paintCell(grid: TileGrid, cellIndex: number, paint: Paint, recipe: PatchRecipe): void {
  const currentTile = TILES[grid.tiles[cellIndex]];
  const tile = getPaintedTile(paint, currentTile);
  const isLowering = tile.isLand && tile.elevation < currentTile.elevation;
  if (rateTile(recipe, currentTile) === 0 || isLowering || isNextToWater(grid, cellIndex)) {
    return;
  }
  setTile(grid, cellIndex, tile);
}

export function hasModTerrain({ tiles }: TileGrid, terrainId: ModTerrainId): boolean {
  return TILES.filter(RECIPES[terrainId].isTargetTile).some(({ index }) => tiles.includes(index));
}

/**
 * Returns a copy of `source` with lava fields on high ground or tumors on soil, or `undefined`
 * when it has no room for them. Water, shores, structures and the land near towns keep their tiles.
 */
export function* addModTerrain(
  source: SettledGrid,
  terrainId: ModTerrainId,
  seed: string,
): Task<TileGrid | undefined> {
  const recipe = RECIPES[terrainId];
  const random = createRandom(seed, terrainId);
  const placement = placePatches(source, (tile) => rateTile(recipe, tile), random);
  const patches = yield* scaleProgress(placement, 0, PLACEMENT_PROGRESS);
  const grid = copyGrid(source);
  const progressPerPatch = (1 - PLACEMENT_PROGRESS) / patches.length;
  for (const [index, patch] of patches.entries()) {
    const start = PLACEMENT_PROGRESS + index * progressPerPatch;
    yield* scaleProgress(paintPatch(grid, patch, recipe, random), start, start + progressPerPatch);
  }
  return hasModTerrain(grid, terrainId) ? grid : undefined;
}
