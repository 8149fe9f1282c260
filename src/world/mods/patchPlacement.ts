import { clamp } from '../arithmetic';
import { measureClearance, type Disc } from '../geometry';
import { getCapital } from '../kingdoms/kingdomWorld';
import { getZoneCenter, ZONE_SIDE_LENGTH, countZones } from '../kingdoms/zones';
import { computeLandShare } from '../landShare';
import type { WorldProject } from '../project/worldProject';
import { pickNumber, type Random } from '../random';
import type { Task } from '../task';
import type { TileGrid } from '../tileGrid';
import { TILES } from '../tiles/tileCatalog';
import type { Tile } from '../tiles/tileTypes';

export type SettledGrid = TileGrid & Pick<WorldProject, 'kingdoms' | 'playedWorld'>;

/** Cells between a patch and a capital, which leaves the town room to grow. */
export const CAPITAL_CLEARANCE = 20;
const MINIMUM_RADIUS = 6;
const MAXIMUM_RADIUS = 56;
const RADIUS_PER_MAP_SIDE = 0.11;
const MAXIMUM_PATCH_COUNT = 12;
/** The discs' share of the land. Their paint covers about a quarter of that. */
const COVERED_LAND_SHARE = 0.4;
const LATTICE_SIDE = 40;
const SAMPLE_OFFSETS = [-0.4, 0, 0.4];

/** Returns the discs that no patch may overlap: around capitals and a played world's zones. */
function listProtectedDiscs({ width, kingdoms, playedWorld }: SettledGrid): Disc[] {
  const capitals = [
    ...kingdoms.map(getCapital),
    ...(playedWorld?.kingdoms.flatMap(({ capital }) => capital ?? []) ?? []),
  ];
  const zoneColumnCount = countZones(width);
  return [
    ...capitals.map((capital) => ({ ...capital, radius: CAPITAL_CLEARANCE })),
    ...(playedWorld?.occupiedZones ?? []).map((zoneIndex) => ({
      ...getZoneCenter({
        x: zoneIndex % zoneColumnCount,
        y: Math.floor(zoneIndex / zoneColumnCount),
      }),
      radius: ZONE_SIDE_LENGTH,
    })),
  ];
}

/** Sums `rateTile` over nine cells of `patch`. */
function ratePatch(grid: TileGrid, patch: Disc, rateTile: (tile: Tile) => number): number {
  let rating = 0;
  for (const offsetY of SAMPLE_OFFSETS) {
    const y = clamp(Math.round(patch.y + offsetY * patch.radius), 0, grid.height - 1);
    for (const offsetX of SAMPLE_OFFSETS) {
      const x = clamp(Math.round(patch.x + offsetX * patch.radius), 0, grid.width - 1);
      rating += rateTile(TILES[grid.tiles[y * grid.width + x]]);
    }
  }
  return rating;
}

/**
 * Chooses separate discs on the best-rated ground, clear of settlements. A centre's tile has a
 * positive rating. The list is empty when the map has no room.
 */
export function* placePatches(
  grid: SettledGrid,
  rateTile: (tile: Tile) => number,
  random: Random,
): Task<Disc[]> {
  const { width, height, tiles } = grid;
  const mapSide = Math.sqrt(width * height);
  const fullRadius = clamp(mapSide * RADIUS_PER_MAP_SIDE, MINIMUM_RADIUS, MAXIMUM_RADIUS);
  const stride = Math.ceil(mapSide / LATTICE_SIDE);
  const candidates: (Disc & { rating: number })[] = [];
  for (let y = stride >> 1; y < height; y += stride) {
    for (let x = stride >> 1; x < width; x += stride) {
      if (rateTile(TILES[tiles[y * width + x]]) > 0) {
        const patch = { x, y, radius: fullRadius * pickNumber(random, 0.55, 1) };
        const rating = ratePatch(grid, patch, rateTile) * pickNumber(random, 0.6, 1);
        candidates.push({ ...patch, rating });
      }
    }
    yield y / height;
  }
  candidates.sort((first, second) => second.rating - first.rating);

  const protectedDiscs = listProtectedDiscs(grid);
  const patches: Disc[] = [];
  let remainingArea = computeLandShare(grid) * tiles.length * COVERED_LAND_SHARE;
  for (const { x, y, radius: preferredRadius } of candidates) {
    if (remainingArea <= 0 || patches.length === MAXIMUM_PATCH_COUNT) {
      break;
    }
    if (measureClearance({ x, y }, patches) >= preferredRadius) {
      const radius = Math.min(preferredRadius, measureClearance({ x, y }, protectedDiscs));
      if (radius >= Math.min(preferredRadius, MINIMUM_RADIUS)) {
        patches.push({ x, y, radius });
        remainingArea -= Math.PI * radius * radius;
      }
    }
    yield 1;
  }
  return patches;
}
