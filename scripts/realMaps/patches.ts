import type { GridSize } from '../../src/world/tileGrid';
import { isSoilElevation } from '../../src/world/tiles/elevation';
import { TILES } from '../../src/world/tiles/tileCatalog';
import type { Tile } from '../../src/world/tiles/tileTypes';
import { mergeSmallComponents } from './connectedComponents';

interface MergePass {
  readonly minimumArea: number;
  readonly canReplace: (own: Tile, other: Tile) => boolean;
}

/** No pass moves the coastline or turns the shallow water along it into deep ocean. */
const MERGE_PASSES: readonly MergePass[] = [
  {
    minimumArea: 12,
    canReplace: (own, other) => isSoilElevation(own.elevation) && isSoilElevation(other.elevation),
  },
  {
    minimumArea: 4,
    canReplace: (own, other) =>
      !isSoilElevation(own.elevation) &&
      own.isLand === other.isLand &&
      Math.abs(own.elevation - other.elevation) <= 1,
  },
  { minimumArea: 2, canReplace: (own, other) => own.isLand && other.isLand },
];

/** Replaces patches of a few equal tiles by a neighbouring tile. */
export function removeSmallPatches(size: GridSize, tiles: Uint8Array): void {
  for (const { minimumArea, canReplace } of MERGE_PASSES) {
    mergeSmallComponents(
      size,
      tiles,
      () => minimumArea,
      (ownIndex, otherIndex) => canReplace(TILES[ownIndex], TILES[otherIndex]),
    );
  }
}
