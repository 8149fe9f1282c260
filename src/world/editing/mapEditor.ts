import type { CellRectangle, Point } from '../geometry';
import { runTaskSync, type Task } from '../task';
import type { TileGrid } from '../tileGrid';
import { TILES } from '../tiles/tileCatalog';
import type { Tile } from '../tiles/tileTypes';
import { CellWriter } from './cellWriter';
import { extractGrid } from './gridTransforms';
import { MapDraft } from './mapDraft';
import { findCellIndex } from './mapPoint';
import { drawShape, type Shape } from './shapes/shape';
import { MINIMUM_POLYGON_POINT_COUNT } from './tools/shapeTools';
import { getCellRule, TOOLS } from './tools/tools';
import type { ToolGesture, ToolId, ToolSettings } from './tools/toolTypes';
import { UndoHistory } from './undoHistory';
import { invertStep, type UndoStep } from './undoStep';

/** The uncommitted edit: a gesture in progress, a floating shape, or both. */
interface PendingEdit {
  readonly settings: ToolSettings;
  readonly writer: CellWriter;
  shape?: Shape;
  isShapeDrawn?: boolean;
  gesture?: { tool: ToolGesture; startShape?: Shape };
}

/**
 * Edits a grid in place from pointer events. An edit shows in `previewGrid` at once and reaches
 * `grid` as one undo step. A returned task must finish before the next call that edits.
 */
export class MapEditor {
  private readonly history = new UndoHistory();
  private readonly previewListeners = new Set<() => void>();
  private draft: MapDraft;
  private edit?: PendingEdit;
  private lastPoint?: Point;

  /** `onStepApplied` is called after each change of `grid`, with the inverted step for an undo. */
  constructor(
    grid: TileGrid,
    private readonly onStepApplied?: (step: UndoStep) => void,
  ) {
    const { width, height, tiles, heights } = grid;
    this.draft = new MapDraft({ width, height, tiles, heights });
  }

  /** A resize replaces both grids. */
  get grid(): TileGrid {
    return this.draft.committed;
  }

  get previewGrid(): TileGrid {
    return this.draft.preview;
  }

  get shape(): Shape | undefined {
    return this.edit?.shape;
  }

  /** The tool of the gesture in progress. */
  get activeTool(): ToolId | undefined {
    return this.edit?.gesture && this.edit.settings.tool;
  }

  get canUndo(): boolean {
    return this.history.canUndo || this.shape !== undefined;
  }

  get canRedo(): boolean {
    return this.history.canRedo && this.shape === undefined;
  }

  /** Returns the cell that the pointer was last on, unless that was outside the map. */
  findPointedCell(): (Point & { tile: Tile }) | undefined {
    const { width, tiles } = this.previewGrid;
    const cellIndex = this.lastPoint && findCellIndex(this.previewGrid, this.lastPoint);
    return cellIndex === undefined
      ? undefined
      : { x: cellIndex % width, y: Math.floor(cellIndex / width), tile: TILES[tiles[cellIndex]] };
  }

  /** Calls `listener` whenever `updatePreview` is due. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void {
    this.previewListeners.add(listener);
    return () => this.previewListeners.delete(listener);
  }

  /**
   * Brings `previewGrid` up to date and returns the chunks to redraw. Shapes and coasts are drawn
   * here, once a frame, so that a burst of pointer moves does not queue up.
   */
  updatePreview(): ReadonlySet<number> {
    this.drawPendingEdit();
    return this.draft.takeStaleChunks();
  }

  beginGesture(settings: ToolSettings, startPoint: Point, touchRadius = 0): void {
    this.cancelGesture();
    const floatingShape = this.shape;
    const edit = this.startEdit(settings, floatingShape);
    const showShape = (shape: Shape): void => {
      edit.shape = shape;
      edit.isShapeDrawn = false;
    };
    const { grid } = this;
    const context = {
      settings,
      grid,
      writer: edit.writer,
      startPoint,
      touchRadius,
      floatingShape,
      showShape,
    };
    edit.gesture = { tool: TOOLS[settings.tool].startGesture(context), startShape: floatingShape };
    this.lastPoint = startPoint;
    this.notifyListeners();
  }

  moveGesture(point: Point): void {
    if (this.edit?.gesture) {
      this.edit.gesture.tool.movePointer?.(point);
      this.lastPoint = point;
      this.notifyListeners();
    }
  }

  *endGesture(): Task<void> {
    const { edit, lastPoint } = this;
    if (!edit?.gesture || !lastPoint) {
      return;
    }
    const remainingWork = edit.gesture.tool.releasePointer?.(lastPoint);
    edit.gesture = undefined;
    this.notifyListeners();
    if (remainingWork === 'float') {
      return;
    }
    for (const progress of remainingWork ?? []) {
      this.notifyListeners();
      yield progress;
    }
    yield* this.commitEdit();
  }

  /** Cancels the gesture and goes on from the same point with the picker. */
  switchToPicker(): void {
    if (this.edit?.gesture && this.lastPoint) {
      this.beginGesture({ ...this.edit.settings, tool: 'picker' }, this.lastPoint);
    }
  }

  /** Returns to the state at pointer down and leaves the history as it was. */
  cancelGesture(): void {
    if (this.edit?.gesture) {
      this.startEdit(this.edit.settings, this.edit.gesture.startShape);
    }
  }

  /** Replaces the floating shape, or draws it with other settings. It cancels a gesture. */
  showShape(settings: ToolSettings, shape: Shape): void {
    this.startEdit(settings, shape);
  }

  discardEdit(): void {
    this.edit = undefined;
    this.draft.discardChanges();
    this.notifyListeners();
  }

  *commitEdit(): Task<void> {
    this.drawPendingEdit();
    this.edit = undefined;
    const step = yield* this.draft.commitChanges();
    if (step) {
      this.history.recordStep(step);
      this.onStepApplied?.(step);
    }
    this.notifyListeners();
  }

  /** Ends a floating shape. A text or a polygon is the user's work and is committed; a paste is not. */
  settleShape(): void {
    const { shape } = this;
    if (
      shape?.kind === 'text' ||
      (shape?.kind === 'polygon' && shape.points.length >= MINIMUM_POLYGON_POINT_COUNT)
    ) {
      runTaskSync(this.commitEdit());
    } else {
      this.discardEdit();
    }
  }

  /** Takes every cell from `source`, which has the size of the map, whatever the tool settings. */
  replaceCells(source: TileGrid): void {
    this.discardEdit();
    this.draft.replacePreview(source);
    runTaskSync(this.commitEdit());
  }

  /** Makes `rectangle`, in the coordinates of the present map, the whole map. */
  resize(rectangle: CellRectangle): void {
    this.discardEdit();
    const step: UndoStep = {
      kind: 'resize',
      oldGrid: this.grid,
      newGrid: extractGrid(this.grid, rectangle),
      offset: { x: -rectangle.x, y: -rectangle.y },
    };
    this.history.recordStep(step);
    this.applyStep(step);
  }

  /** Takes back a polygon's last point, or else a floating shape, or else the last step. */
  undo(): void {
    this.cancelGesture();
    const { edit, shape } = this;
    if (edit && shape?.kind === 'polygon' && shape.points.length > 1) {
      this.showShape(edit.settings, { ...shape, points: shape.points.slice(0, -1) });
    } else if (shape) {
      this.discardEdit();
    } else {
      const step = this.history.takeUndoStep();
      this.applyStep(step && invertStep(step));
    }
  }

  redo(): void {
    this.cancelGesture();
    if (this.canRedo) {
      this.applyStep(this.history.takeRedoStep());
    }
  }

  private startEdit(settings: ToolSettings, shape: Shape | undefined): PendingEdit {
    this.discardEdit();
    this.edit = {
      settings,
      shape,
      writer: new CellWriter(this.draft, getCellRule(settings), settings),
    };
    return this.edit;
  }

  private drawPendingEdit(): void {
    const { edit } = this;
    if (edit?.shape && !edit.isShapeDrawn) {
      this.draft.discardChanges();
      drawShape(edit.writer, edit.shape, edit.settings);
      edit.isShapeDrawn = true;
    }
    edit?.writer.writeCoast();
  }

  private applyStep(step: UndoStep | undefined): void {
    if (!step) {
      return;
    }
    if (step.kind === 'resize') {
      this.draft = new MapDraft(step.newGrid);
      this.edit = undefined;
      this.lastPoint = undefined;
    } else {
      this.draft.applyStep(step);
    }
    this.onStepApplied?.(step);
    this.notifyListeners();
  }

  private notifyListeners(): void {
    this.previewListeners.forEach((listener) => listener());
  }
}
