import type { TileGrid } from '../tileGrid';
import { DEEP_OCEAN } from '../tiles/tileCatalog';
import { CellWriter } from './cellWriter';
import { listChunkRectangles } from './chunks';
import type { Paint } from './paint';
import { startBrushGesture } from './tools/brushTool';
import { startFillGesture } from './tools/fillTool';
import type { MapPoint, ToolGesture, ToolSettings } from './tools/toolTypes';
import { UndoHistory } from './undoHistory';
import { applyStep, revertStep, type UndoStep } from './undoStep';

export type ChunkListener = (chunkIndexes: ReadonlySet<number>) => void;

const ERASER_PAINT: Paint = { kind: 'tile', tile: DEEP_OCEAN };

/** Edits `grid` in place from pointer events. One gesture is one undo step. */
export class MapEditor {
  private readonly history = new UndoHistory();
  private readonly listeners = new Set<ChunkListener>();
  private activeGesture?: { writer: CellWriter; tool: ToolGesture };

  constructor(readonly grid: TileGrid) {}

  get canUndo(): boolean {
    return this.history.canUndo;
  }

  get canRedo(): boolean {
    return this.history.canRedo;
  }

  /** Calls `listener` with the chunks to redraw after each change. Returns the unsubscribe function. */
  subscribe(listener: ChunkListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  beginGesture({ tool, paint, brushSize }: ToolSettings, point: MapPoint): void {
    this.cancelGesture();
    const writer = new CellWriter(this.grid, tool === 'eraser' ? ERASER_PAINT : paint);
    this.activeGesture = {
      writer,
      tool:
        tool === 'fill'
          ? startFillGesture(writer, point, this.grid)
          : startBrushGesture(writer, point, brushSize),
    };
    this.notifyListeners(writer.takeChangedChunks());
  }

  moveGesture(point: MapPoint): void {
    if (this.activeGesture) {
      this.activeGesture.tool.movePointer(point);
      this.notifyListeners(this.activeGesture.writer.takeChangedChunks());
    }
  }

  /** Commits the active gesture. Returns whether it changed the map. */
  endGesture(): boolean {
    if (!this.activeGesture) {
      return false;
    }
    const { writer, tool } = this.activeGesture;
    this.activeGesture = undefined;
    tool.releasePointer?.();
    this.notifyListeners(writer.takeChangedChunks());
    const step = writer.createUndoStep();
    if (step) {
      this.history.recordStep(step);
    }
    return step !== undefined;
  }

  /** Restores the map to the start of the active gesture and leaves the history as it was. */
  cancelGesture(): void {
    this.writeStep(this.activeGesture?.writer.createUndoStep(), revertStep);
    this.activeGesture = undefined;
  }

  replaceCells({ tiles, heights }: TileGrid): boolean {
    this.grid.tiles.set(tiles);
    this.grid.heights.set(heights);
    this.notifyListeners(new Set(listChunkRectangles(this.grid).keys()));
    return true;
  }

  /** Returns whether there was a step to undo. */
  undo(): boolean {
    this.cancelGesture();
    return this.writeStep(this.history.takeUndoStep(), revertStep);
  }

  /** Returns whether there was a step to redo. */
  redo(): boolean {
    this.cancelGesture();
    return this.writeStep(this.history.takeRedoStep(), applyStep);
  }

  private writeStep(step: UndoStep | undefined, write: typeof applyStep): boolean {
    if (step) {
      write(this.grid, step);
      this.notifyListeners(step.chunkIndexes);
    }
    return step !== undefined;
  }

  private notifyListeners(chunkIndexes: ReadonlySet<number>): void {
    if (chunkIndexes.size > 0) {
      this.listeners.forEach((listener) => listener(chunkIndexes));
    }
  }
}
