import { getDefaultHeight } from '../tiles/elevation';
import { getTile, TILES } from '../tiles/tileCatalog';
import type { MapDraft } from './mapDraft';

/** The cells `firstX` to `lastX` of row `y`. */
export interface Span {
  readonly y: number;
  readonly firstX: number;
  readonly lastX: number;
}

/** From the land outwards, with the greatest distance in cells at which each band lies. */
const COAST_BANDS = [
  { tile: getTile('sand'), distance: 1.5 },
  { tile: getTile('shallow_waters'), distance: 3.7 },
  { tile: getTile('close_ocean'), distance: 7.3 },
];
const COAST_RADIUS = Math.floor(COAST_BANDS[COAST_BANDS.length - 1].distance);
const OFFSETS = Array.from({ length: 2 * COAST_RADIUS + 1 }, (_, index) => index - COAST_RADIUS);

/** The band at each offset from a land cell, as `[offsetY + COAST_RADIUS][offsetX + COAST_RADIUS]`. */
const BAND_TILES = OFFSETS.map((offsetY) =>
  OFFSETS.map(
    (offsetX) => COAST_BANDS.find(({ distance }) => Math.hypot(offsetX, offsetY) <= distance)?.tile,
  ),
);

/** Only cells at the border of the new land can be the nearest land of a water cell. */
function listBorderCells({ preview }: MapDraft, landSpans: readonly Span[]): number[] {
  const { width, tiles } = preview;
  const borderCells: number[] = [];
  for (const { y, firstX, lastX } of landSpans) {
    const firstIndex = y * width + firstX;
    const lastIndex = y * width + lastX;
    const landTile = tiles[firstIndex];
    for (let cellIndex = firstIndex; cellIndex <= lastIndex; cellIndex++) {
      if (
        cellIndex === firstIndex ||
        cellIndex === lastIndex ||
        tiles[cellIndex - width] !== landTile ||
        tiles[cellIndex + width] !== landTile
      ) {
        borderCells.push(cellIndex);
      }
    }
  }
  return borderCells;
}

function raiseWaterAround(draft: MapDraft, landIndex: number, isWritableByTile: Uint8Array): void {
  const { width, height, tiles, heights } = draft.preview;
  const landX = landIndex % width;
  const landY = Math.floor(landIndex / width);
  const firstX = Math.max(landX - COAST_RADIUS, 0);
  const lastX = Math.min(landX + COAST_RADIUS, width - 1);
  for (
    let y = Math.max(landY - COAST_RADIUS, 0);
    y <= Math.min(landY + COAST_RADIUS, height - 1);
    y++
  ) {
    const bandTiles = BAND_TILES[y - landY + COAST_RADIUS];
    for (let x = firstX, cellIndex = y * width + x; x <= lastX; x++, cellIndex++) {
      const bandTile = bandTiles[x - landX + COAST_RADIUS];
      const tile = TILES[tiles[cellIndex]];
      if (
        bandTile &&
        tile.elevation < bandTile.elevation &&
        tile.group === 'water' &&
        isWritableByTile[draft.committed.tiles[cellIndex]]
      ) {
        tiles[cellIndex] = bandTile.index;
        heights[cellIndex] = getDefaultHeight(bandTile.elevation);
        draft.markSpan(y, x, x);
      }
    }
  }
}

/**
 * Surrounds `landSpans` with a beach, shallows and coastal water. It only ever raises water, so the
 * result does not depend on the order of the spans.
 */
export function addCoast(
  draft: MapDraft,
  landSpans: readonly Span[],
  isWritableByTile: Uint8Array,
): void {
  for (const cellIndex of listBorderCells(draft, landSpans)) {
    raiseWaterAround(draft, cellIndex, isWritableByTile);
  }
}
