import type { IndexRange } from '../batches';
import type { Task } from '../task';
import { copyGrid, type TileGrid } from '../tileGrid';
import { countChunks, DRAW_CHUNK_SIZE } from './chunks';
import { appendDifferingCells, gatherValues, scatterValues } from './cellChanges';
import type { CellStep } from './undoStep';

const SEGMENTS_PER_TASK_STEP = 512;

/**
 * A map and the preview that the screen shows. Tools read `committed` and write `preview`, so a
 * save never sees half an edit. Differences are tracked in segments: the cells of one row within one
 * draw chunk, with the index `y * chunkColumnCount + chunkColumn`.
 */
export class MapDraft {
  readonly preview: TileGrid;
  private readonly columnCount: number;
  private readonly isUncommittedBySegment: Uint8Array;
  private readonly undrawnSegments = new Set<number>();

  constructor(readonly committed: TileGrid) {
    const { width, height } = committed;
    this.preview = copyGrid(committed);
    this.columnCount = countChunks(width);
    this.isUncommittedBySegment = new Uint8Array(height * this.columnCount);
  }

  /** Notes a write to the preview. The span is widened for the margin of the adjacent textures. */
  markSpan(y: number, firstX: number, lastX: number): void {
    const firstColumn = Math.floor(Math.max(firstX - 1, 0) / DRAW_CHUNK_SIZE);
    const lastColumn = Math.min(Math.floor((lastX + 1) / DRAW_CHUNK_SIZE), this.columnCount - 1);
    for (let column = firstColumn; column <= lastColumn; column++) {
      this.isUncommittedBySegment[y * this.columnCount + column] = 1;
      this.undrawnSegments.add(y * this.columnCount + column);
    }
  }

  /** Returns the chunks whose preview changed since the previous call. */
  takeStaleChunks(): ReadonlySet<number> {
    const chunkIndexes = new Set<number>();
    this.undrawnSegments.forEach((segmentIndex) => {
      const y = Math.floor(segmentIndex / this.columnCount);
      const column = segmentIndex % this.columnCount;
      const upperRow = Math.floor(Math.max(y - 1, 0) / DRAW_CHUNK_SIZE);
      const lowerRow = Math.floor(Math.min(y + 1, this.preview.height - 1) / DRAW_CHUNK_SIZE);
      chunkIndexes.add(upperRow * this.columnCount + column);
      chunkIndexes.add(lowerRow * this.columnCount + column);
    });
    this.undrawnSegments.clear();
    return chunkIndexes;
  }

  replacePreview({ tiles, heights }: TileGrid): void {
    this.preview.tiles.set(tiles);
    this.preview.heights.set(heights);
    for (let y = 0; y < this.preview.height; y++) {
      this.markSpan(y, 0, this.preview.width - 1);
    }
  }

  discardChanges(): void {
    this.restorePreview(this.listUncommittedSegments());
    this.isUncommittedBySegment.fill(0);
  }

  /** Makes the preview the map, in the task's last step. Returns `undefined` when no cell differs. */
  *commitChanges(): Task<CellStep | undefined> {
    const { committed, preview } = this;
    const segmentIndexes = this.listUncommittedSegments();
    const cellIndexes = yield* this.listDifferingCells(segmentIndexes);
    const columns: Uint8Array[] = [];
    for (const values of [committed.tiles, preview.tiles, committed.heights, preview.heights]) {
      columns.push(gatherValues(values, cellIndexes));
      yield 1;
    }
    const [oldTiles, newTiles, oldHeights, newHeights] = columns;
    this.copySegments(preview, committed, segmentIndexes);
    this.isUncommittedBySegment.fill(0);
    return cellIndexes.length === 0
      ? undefined
      : { kind: 'cells', segmentIndexes, cellIndexes, oldTiles, newTiles, oldHeights, newHeights };
  }

  /** Writes the new values of `step` to the map and the preview. */
  applyStep({ cellIndexes, newTiles, newHeights, segmentIndexes }: CellStep): void {
    scatterValues(this.committed.tiles, cellIndexes, newTiles);
    scatterValues(this.committed.heights, cellIndexes, newHeights);
    this.restorePreview(segmentIndexes);
  }

  private listUncommittedSegments(): Uint32Array {
    const flags = this.isUncommittedBySegment;
    const segmentIndexes: number[] = [];
    for (let index = flags.indexOf(1); index >= 0; index = flags.indexOf(1, index + 1)) {
      segmentIndexes.push(index);
    }
    return new Uint32Array(segmentIndexes);
  }

  private *listDifferingCells(segmentIndexes: Uint32Array): Task<Uint32Array> {
    const cellIndexes = new Uint32Array(segmentIndexes.length * DRAW_CHUNK_SIZE);
    let cellCount = 0;
    for (let index = 0; index < segmentIndexes.length; index++) {
      const range = this.getIndexRange(segmentIndexes[index]);
      cellCount = appendDifferingCells(this.committed, this.preview, range, cellIndexes, cellCount);
      if ((index + 1) % SEGMENTS_PER_TASK_STEP === 0) {
        yield index / segmentIndexes.length;
      }
    }
    return cellIndexes.slice(0, cellCount);
  }

  private restorePreview(segmentIndexes: Uint32Array): void {
    this.copySegments(this.committed, this.preview, segmentIndexes);
    segmentIndexes.forEach((segmentIndex) => this.undrawnSegments.add(segmentIndex));
  }

  private copySegments(source: TileGrid, destination: TileGrid, segmentIndexes: Uint32Array): void {
    segmentIndexes.forEach((segmentIndex) => {
      const { start, end } = this.getIndexRange(segmentIndex);
      destination.tiles.set(source.tiles.subarray(start, end), start);
      destination.heights.set(source.heights.subarray(start, end), start);
    });
  }

  private getIndexRange(segmentIndex: number): IndexRange {
    const { width } = this.committed;
    const rowStart = Math.floor(segmentIndex / this.columnCount) * width;
    const firstX = (segmentIndex % this.columnCount) * DRAW_CHUNK_SIZE;
    return { start: rowStart + firstX, end: rowStart + Math.min(firstX + DRAW_CHUNK_SIZE, width) };
  }
}
