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

  /**
   * Works in runs of equal tiles, because native array fills are much faster on Hermes than a loop.
   * A paint maps each tile that it writes to itself, so no cell is recorded twice.
   */
  private writeCells(firstCellIndex: number, lastCellIndex: number): void {
    const { tiles } = this.grid;
    let runEnd = firstCellIndex;
    while (runEnd <= lastCellIndex) {
      const runStart = runEnd;
      const oldTile = tiles[runStart];
      while (runEnd <= lastCellIndex && tiles[runEnd] === oldTile) {
        runEnd++;
      }
      if (this.paintedTiles[oldTile] !== oldTile) {
        this.writeRun(runStart, runEnd, oldTile);
      }
    }
  }

  /** Paints and records the cells from `start` to `end`, exclusive, which all hold `oldTile`. */
  private writeRun(start: number, end: number, oldTile: number): void {
    const { tiles, heights } = this.grid;
    const { cellIndexes, oldTiles, newTiles, oldHeights, newHeights } = this.changes;
    const newTile = this.paintedTiles[oldTile];
    const newHeight = this.paintedHeights[oldTile];
    const runHeights = heights.subarray(start, end);
    const changeStart = this.changeCount;
    const changeEnd = changeStart + end - start;

    for (let cellIndex = start, changeIndex = changeStart; cellIndex < end; cellIndex++) {
      cellIndexes[changeIndex++] = cellIndex;
    }
    oldTiles.fill(oldTile, changeStart, changeEnd);
    oldHeights.set(runHeights, changeStart);
    tiles.fill(newTile, start, end);
    if (newHeight !== KEEP_HEIGHT) {
      runHeights.fill(newHeight);
    }
    newTiles.fill(newTile, changeStart, changeEnd);
    newHeights.set(runHeights, changeStart);
    this.changeCount = changeEnd;
  }
}
