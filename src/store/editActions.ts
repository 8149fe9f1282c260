import type { StoreApi } from 'zustand/vanilla';
import type { MapEditor } from '../world/editing/mapEditor';
import { getPalettePaint } from '../world/editing/palette';
import type { PasteShape, TextShape } from '../world/editing/shapes/shape';
import { TOOLS } from '../world/editing/tools/tools';
import type { ToolId } from '../world/editing/tools/toolTypes';
import type { CellRectangle, Point } from '../world/geometry';
import { runTask, runTaskSync, type Task } from '../world/task';
import type { TileGrid } from '../world/tileGrid';
import type { ToolState } from './toolStore';

export interface EditActions {
  /** `touchRadius` is the distance in cells that a finger can move within a tap. */
  beginGesture: (point: Point, touchRadius?: number) => void;
  moveGesture: (point: Point) => void;
  endGesture: () => void;
  cancelGesture: () => void;
  /** Ends a gesture in progress and returns only when its edit is committed. */
  finishEdit: () => void;
  /** Turns the gesture in progress into a pick. Returns false when its tool does not allow that. */
  switchToPicker: () => boolean;
  /** Floats a text or a paste, or replaces the floating one. */
  showShape: (shape: TextShape | PasteShape) => void;
  /** Commits the floating shape. A paste goes on floating, so that it can be stamped again. */
  applyShape: () => void;
  discardShape: () => void;
  /** Applies a floating text or polygon and drops a floating paste, before the map is used. */
  settleShape: () => void;
  /** Gives the open map the cells of `grid`, which has the same size, as one undo step. */
  replaceCells: (grid: TileGrid) => void;
  resizeMap: (rectangle: CellRectangle) => void;
  undo: () => void;
  redo: () => void;
}

interface EditDependencies {
  toolStore: StoreApi<ToolState>;
  getMapEditor: () => MapEditor | undefined;
  /** Called when the history, the floating shape or the presence of a gesture may have changed. */
  onEditorChanged: (mapEditor: MapEditor) => void;
}

/** With the other tools a finger often rests on the map to aim. */
const TOOLS_WITH_LONG_PRESS: readonly ToolId[] = ['brush', 'eraser', 'fill', 'raise', 'lower'];

/** Connects the open `MapEditor` with the tool settings. */
export function createEditActions({
  toolStore,
  getMapEditor,
  onEditorChanged,
}: EditDependencies): EditActions {
  const getTools = (): ToolState => toolStore.getState();
  let pendingTask: Task<void> | undefined;

  /** A long fill runs in time slices. The next edit finishes it first, so edits keep their order. */
  function finishPendingTask(): void {
    if (pendingTask) {
      runTaskSync(pendingTask);
    }
  }

  /** A floating shape follows the settings, and ends when another tool is selected. */
  function applyToolSettings(mapEditor: MapEditor): void {
    if (!mapEditor.shape || mapEditor.activeTool) {
      return;
    }
    if (mapEditor.shape.kind === getTools().tool) {
      mapEditor.showShape(getTools(), mapEditor.shape);
    } else {
      mapEditor.settleShape();
    }
  }

  function runEdit(edit: (mapEditor: MapEditor) => void): void {
    finishPendingTask();
    const mapEditor = getMapEditor();
    if (mapEditor) {
      edit(mapEditor);
      applyToolSettings(mapEditor);
      const { tool, drawingTool, selectTool } = getTools();
      if (!mapEditor.shape && (tool === 'text' || tool === 'paste')) {
        selectTool(drawingTool);
      }
      onEditorChanged(mapEditor);
    }
  }

  function runCommit(commit: Task<void>, onCommitted: () => void): void {
    function* commitAndFinish(): Task<void> {
      yield* commit;
      pendingTask = undefined;
      runEdit(onCommitted);
    }
    pendingTask = commitAndFinish();
    void runTask(pendingTask);
  }

  function readGestureResult(mapEditor: MapEditor, tool: ToolId): void {
    const { paint, addRecentPaint, selectPaint, selectTool, setOptions } = getTools();
    const pointedCell = mapEditor.findPointedCell();
    if (tool === 'picker' && pointedCell) {
      selectPaint(getPalettePaint(pointedCell.tile));
    } else if (tool === 'copy' && mapEditor.shape?.kind === 'paste') {
      const { stamp } = mapEditor.shape;
      selectTool('paste');
      setOptions({ clipboard: stamp });
    } else if (TOOLS[tool].usesPaint) {
      addRecentPaint(paint);
    }
  }

  function endGesture(): void {
    finishPendingTask();
    const mapEditor = getMapEditor();
    const tool = mapEditor?.activeTool;
    if (tool) {
      runCommit(mapEditor.endGesture(), () => readGestureResult(mapEditor, tool));
    }
  }

  toolStore.subscribe(() => {
    const mapEditor = getMapEditor();
    if (mapEditor?.shape && !pendingTask) {
      applyToolSettings(mapEditor);
      onEditorChanged(mapEditor);
    }
  });

  return {
    beginGesture: (point, touchRadius) =>
      runEdit((mapEditor) => mapEditor.beginGesture(getTools(), point, touchRadius)),
    moveGesture: (point) => getMapEditor()?.moveGesture(point),

    endGesture,

    finishEdit() {
      endGesture();
      finishPendingTask();
    },

    cancelGesture: () => runEdit((mapEditor) => mapEditor.cancelGesture()),

    switchToPicker() {
      const mapEditor = getMapEditor();
      const canPick =
        mapEditor?.activeTool !== undefined && TOOLS_WITH_LONG_PRESS.includes(mapEditor.activeTool);
      if (canPick) {
        mapEditor.switchToPicker();
      }
      return canPick;
    },

    showShape: (shape) =>
      runEdit((mapEditor) => {
        getTools().selectTool(shape.kind);
        mapEditor.showShape(getTools(), shape);
      }),

    applyShape() {
      finishPendingTask();
      const mapEditor = getMapEditor();
      const shape = mapEditor?.shape;
      if (shape) {
        runCommit(mapEditor.commitEdit(), () => {
          if (shape.kind === 'paste' && getTools().tool === 'paste') {
            mapEditor.showShape(getTools(), shape);
          }
        });
      }
    },

    discardShape: () => runEdit((mapEditor) => mapEditor.discardEdit()),
    settleShape: () => runEdit((mapEditor) => mapEditor.settleShape()),
    replaceCells: (grid) => runEdit((mapEditor) => mapEditor.replaceCells(grid)),
    resizeMap: (rectangle) => runEdit((mapEditor) => mapEditor.resize(rectangle)),
    undo: () => runEdit((mapEditor) => mapEditor.undo()),
    redo: () => runEdit((mapEditor) => mapEditor.redo()),
  };
}
