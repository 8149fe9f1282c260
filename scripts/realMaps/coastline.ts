import type { GridSize } from '../../src/world/tileGrid';
import { findComponents, isBorderCell, mergeSmallComponents } from './connectedComponents';
import { blurField, createField, evaluateCurve, measureDistances } from './fields';
import { traceLine } from './lines';
import type { MapFrame } from './mapFrame';
import { LAND_BRIDGES, STRAITS } from './narrowFeatures';
import type { Samples } from './samples';

export const COVER = { water: 0, land: 1, river: 2 } as const;

/** How far a cell's land share is pushed away from that of its surroundings. */
const SHARPENING = 0.6;
export const MINIMUM_ISLAND_AREA = 4;
/** In cells, by the side of a cell in kilometres. */
const MINIMUM_LAKE_AREA_BY_CELL_SIZE = [
  [9, 14],
  [30, 8],
  [100, 4],
] as const;
/** A water body that covers a smaller share of the map is a lake. */
const MINIMUM_SEA_SHARE = 0.002;
/** A smaller share of the map that the border cuts off is a fragment of another continent. */
const MINIMUM_BORDER_LAND_SHARE = 0.0006;
/** In cells. An island this far from other land is enlarged instead of removed. */
const REMOTE_ISLAND_DISTANCE = 5;
const MINIMUM_REMOTE_LAND_SHARE = 0.18;

/** Sharpening keeps peninsulas, islands and gulfs that fill less than half of their cells. */
function selectLand(frame: MapFrame, { landShare }: Samples): Uint8Array {
  const surroundings = blurField(frame, landShare, 2);
  return Uint8Array.from(landShare, (share, index) =>
    share + SHARPENING * (share - surroundings[index]) > 0.5 ? COVER.land : COVER.water,
  );
}

function drawNarrowFeatures(frame: MapFrame, cover: Uint8Array): void {
  for (const index of Object.values(LAND_BRIDGES).flatMap((line) => traceLine(frame, line))) {
    cover[index] = COVER.land;
  }
  for (const index of Object.values(STRAITS).flatMap((line) => traceLine(frame, line))) {
    cover[index] = COVER.water;
  }
}

function removeBorderFragments(frame: MapFrame, cover: Uint8Array): void {
  findComponents(frame, cover)
    .filter((cells) => cells.length < MINIMUM_BORDER_LAND_SHARE * cover.length)
    .filter((cells) => cover[cells[0]] === COVER.land)
    .filter((cells) => cells.some((index) => isBorderCell(frame, index)))
    .flat()
    .forEach((index) => (cover[index] = COVER.water));
}

/** Draws islands such as Hawaii and Samoa, which are smaller than a few cells, as 2 x 2 cells. */
function addRemoteIslands(frame: MapFrame, cover: Uint8Array, { landShare }: Samples): void {
  const { width, height } = frame;
  const landDistances = measureDistances(frame, (index) => cover[index] === COVER.land);
  const remoteShares = createField(frame, (index) =>
    landDistances[index] > REMOTE_ISLAND_DISTANCE ? landShare[index] : 0,
  );
  const margin = REMOTE_ISLAND_DISTANCE;
  const candidates = [...remoteShares.keys()]
    .filter((index) => remoteShares[index] >= MINIMUM_REMOTE_LAND_SHARE)
    .sort((first, second) => remoteShares[second] - remoteShares[first])
    .map((index) => ({ x: index % width, y: Math.floor(index / width) }))
    .filter(({ x, y }) => Math.min(x, y, width - x, height - y) > margin);
  const islands: typeof candidates = [];
  for (const { x, y } of candidates) {
    if (islands.every((island) => Math.hypot(island.x - x, island.y - y) > margin)) {
      islands.push({ x, y });
      for (const offset of [0, 1, width, width + 1]) {
        cover[y * width + x + offset] = COVER.land;
      }
    }
  }
}

/** Returns `COVER.land` or `COVER.water` for each cell. */
export function drawCoastline(frame: MapFrame, samples: Samples): Uint8Array {
  const cover = selectLand(frame, samples);
  const minimumLakeArea = evaluateCurve(MINIMUM_LAKE_AREA_BY_CELL_SIZE, frame.cellKilometres);
  drawNarrowFeatures(frame, cover);
  mergeSmallComponents(
    frame,
    cover,
    (ownClass) => (ownClass === COVER.land ? MINIMUM_ISLAND_AREA : minimumLakeArea),
    () => true,
  );
  addRemoteIslands(frame, cover, samples);
  removeBorderFragments(frame, cover);
  return cover;
}

export function findSeaCells(size: GridSize, cover: Uint8Array): Set<number> {
  const seas = findComponents(size, cover).filter(
    (cells) => cover[cells[0]] === COVER.water && cells.length >= MINIMUM_SEA_SHARE * cover.length,
  );
  return new Set(seas.flat());
}
