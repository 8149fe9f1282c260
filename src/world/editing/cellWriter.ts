import type { TileGrid } from '../tileGrid';
import { getDefaultHeight } from '../tiles/elevation';
import { TILES } from '../tiles/tileCatalog';
import { addSpanChunks } from './chunks';
import { getPaintedTile, type Paint } from './paint';
import { allocateCellChanges, resizeCellChanges, type UndoStep } from './undoStep';

const INITIAL_CAPACITY = 1024;
const KEEP_HEIGHT = -1;

/**
 * The only write path of the tools, for the duration of one gesture. It clips to the map, keeps
 * heights in agreement with tiles, records the undo step and reports the changed chunks.
 */
export class CellWriter {
  /** Both tables are indexed by a cell's current tile. */
  private readonly paintedTiles = new Uint8Array(TILES.length);
  private readonly paintedHeights = new Int16Array(TILES.length);
  private changes = allocateCellChanges(INITIAL_CAPACITY);
  private changeCount = 0;
  private readonly changedChunks = new Set<number>();
  private unreportedChunks = new Set<number>();

  constructor(
    private readonly grid: TileGrid,
    paint: Paint,
  ) {
    for (const tile of TILES) {
      const { index, elevation } = getPaintedTile(paint, tile);
      this.paintedTiles[tile.index] = index;
      this.paintedHeights[tile.index] =
        elevation === tile.elevation ? KEEP_HEIGHT : getDefaultHeight(elevation);
    }
  }

  /** Paints the cells `firstX` to `lastX` of row `y`. Cells outside the map are ignored. */
  writeSpan(y: number, firstX: number, lastX: number): void {
    const { width, height } = this.grid;
    const clippedFirstX = Math.max(firstX, 0);
    const clippedLastX = Math.min(lastX, width - 1);
    if (y < 0 || y >= height || clippedFirstX > clippedLastX) {
      return;
    }
    const previousChangeCount = this.changeCount;
    this.reserveCapacity(previousChangeCount + clippedLastX - clippedFirstX + 1);
    this.writeCells(y * width + clippedFirstX, y * width + clippedLastX);
    if (this.changeCount > previousChangeCount) {
      addSpanChunks(this.unreportedChunks, width, y, clippedFirstX, clippedLastX);
    }
  }

  /** Returns the chunks that changed since the previous call. */
  takeChangedChunks(): ReadonlySet<number> {
    const chunkIndexes = this.unreportedChunks;
    chunkIndexes.forEach((chunkIndex) => this.changedChunks.add(chunkIndex));
    this.unreportedChunks = new Set();
    return chunkIndexes;
  }

  /** Returns everything written so far, or `undefined` when no cell changed. */
  createUndoStep(): UndoStep | undefined {
    if (this.changeCount === 0) {
      return undefined;
    }
    return {
      ...resizeCellChanges(this.changes, this.changeCount),
      chunkIndexes: new Set([...this.changedChunks, ...this.unreportedChunks]),
    };
  }

  private reserveCapacity(capacity: number): void {
    if (capacity > this.changes.cellIndexes.length) {
      this.changes = resizeCellChanges(this.changes, capacity * 2);
    }
  }

  /** A paint maps each tile that it writes to itself, so no cell is recorded twice. */
  private writeCells(firstCellIndex: number, lastCellIndex: number): void {
    const { tiles, heights } = this.grid;
    const { paintedTiles, paintedHeights } = this;
    const { cellIndexes, oldTiles, newTiles, oldHeights, newHeights } = this.changes;
    let changeIndex = this.changeCount;
    for (let cellIndex = firstCellIndex; cellIndex <= lastCellIndex; cellIndex++) {
      const oldTile = tiles[cellIndex];
      const newTile = paintedTiles[oldTile];
      if (newTile === oldTile) {
        continue;
      }
      const oldHeight = heights[cellIndex];
      const paintedHeight = paintedHeights[oldTile];
      const newHeight = paintedHeight === KEEP_HEIGHT ? oldHeight : paintedHeight;
      tiles[cellIndex] = newTile;
      heights[cellIndex] = newHeight;
      cellIndexes[changeIndex] = cellIndex;
      oldTiles[changeIndex] = oldTile;
      newTiles[changeIndex] = newTile;
      oldHeights[changeIndex] = oldHeight;
      newHeights[changeIndex] = newHeight;
      changeIndex++;
    }
    this.changeCount = changeIndex;
  }
}
