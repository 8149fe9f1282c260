import { findComponents, listNeighbors } from '../../../scripts/realMaps/connectedComponents';
import type { TileGrid } from '../../../src/world/tileGrid';
import { getElevationOfHeight } from '../../../src/world/tiles/elevation';
import { TILES } from '../../../src/world/tiles/tileCatalog';
import type { Tile } from '../../../src/world/tiles/tileTypes';

export type TilePredicate = (tile: Tile) => boolean;

export const isLand: TilePredicate = (tile) => tile.isLand;
export const isWater: TilePredicate = (tile) => !tile.isLand;

/** Returns one byte per cell: 1 where the tile satisfies `predicate`. */
export function selectCells(grid: TileGrid, predicate: TilePredicate): Uint8Array {
  const isSelected = TILES.map((tile) => Number(predicate(tile)));
  return grid.tiles.map((tileIndex) => isSelected[tileIndex]);
}

export function countCells(grid: TileGrid, predicate: TilePredicate): number {
  return selectCells(grid, predicate).reduce((sum, isSelected) => sum + isSelected, 0);
}

/** Returns the cells of each 4-connected region, from the largest region to the smallest. */
export function findRegions(grid: TileGrid, predicate: TilePredicate): number[][] {
  const isSelected = selectCells(grid, predicate);
  return findComponents(grid, isSelected)
    .filter(([cell]) => isSelected[cell])
    .reverse();
}

/** Returns each landmass's fraction of all land, from the largest to the smallest. */
export function measureLandmassShares(grid: TileGrid): number[] {
  const landCellCount = countCells(grid, isLand);
  return findRegions(grid, isLand).map((region) => region.length / landCellCount);
}

/** Returns the water regions that are not connected to the map's edge. */
export function findLakes(grid: TileGrid): number[][] {
  return findRegions(grid, isWater).filter((region) => !region.includes(0));
}

/** Returns the fraction of the map in which `first` and `second` agree, at any two sizes. */
export function measureAgreement(
  first: TileGrid,
  second: TileGrid,
  predicate: TilePredicate,
): number {
  const secondCells = selectCells(second, predicate);
  const scalePosition = (position: number) =>
    Math.floor(((position + 0.5) * second.width) / first.width);
  const agreeingCells = selectCells(first, predicate).filter((isSelected, cell) => {
    const row = scalePosition(Math.floor(cell / first.width));
    return isSelected === secondCells[row * second.width + scalePosition(cell % first.width)];
  });
  return agreeingCells.length / first.tiles.length;
}

/** Whether the height of `cell` lies outside the elevation of its tile. */
export function hasInvalidHeight({ tiles, heights }: TileGrid, cell: number): boolean {
  return getElevationOfHeight(heights[cell]) !== TILES[tiles[cell]].elevation;
}

/** Returns the first cell with an invalid height, or -1. */
export function findInvalidHeightCell(grid: TileGrid): number {
  return grid.tiles.findIndex((_, cell) => hasInvalidHeight(grid, cell));
}

export function isSpeckle(grid: TileGrid, cell: number): boolean {
  const { tiles } = grid;
  return (
    tiles[cell] !== tiles[cell + 1] &&
    listNeighbors(grid, cell).every((neighbor) => tiles[neighbor] !== tiles[cell])
  );
}
