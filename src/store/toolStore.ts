import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../services/appServices';
import type { Paint } from '../world/editing/paint';
import { listPaintsInGroup } from '../world/editing/palette';
import { TOOLS } from '../world/editing/tools/tools';
import type { ToolId, ToolSettings } from '../world/editing/tools/toolTypes';
import { DEFAULT_WRITE_OPTIONS } from '../world/editing/writeOptions';
import type { TileGrid } from '../world/tileGrid';

interface ToolOptions extends Omit<ToolSettings, 'tool' | 'paint'> {
  isGridShown: boolean;
  isReliefShown: boolean;
  clipboard?: TileGrid;
  /** The last text that was written, so that a cancelled one need not be typed again. */
  mapText: string;
}

/** The editor's settings. They outlast the open world, so the clipboard works across worlds. */
export interface ToolState extends ToolOptions, ToolSettings {
  /** The last tool that draws with the paint. The picker, text and paste return to it. */
  drawingTool: ToolId;
  /** Most recently used first. */
  recentPaints: Paint[];
  isGestureHintShown: boolean;
  selectTool: (tool: ToolId) => void;
  selectPaint: (paint: Paint) => void;
  setOptions: (options: Partial<ToolOptions>) => void;
  addRecentPaint: (paint: Paint) => void;
  /** Turns off whatever would make the first stroke on another world a surprise. */
  resetForNewSession: () => void;
  showGestureHint: () => void;
  dismissGestureHint: () => void;
}

const DEFAULT_BRUSH_SIZE = 10;
const MAXIMUM_RECENT_PAINT_COUNT = 10;
const GESTURE_HINT_KEY = 'gesture-hint-dismissed';

export function createToolStore(storage: KeyValueStorage): StoreApi<ToolState> {
  const store = createStore<ToolState>((set, get) => ({
    ...DEFAULT_WRITE_OPTIONS,
    tool: 'brush',
    drawingTool: 'brush',
    paint: listPaintsInGroup('biome')[0],
    brushSize: DEFAULT_BRUSH_SIZE,
    isShapeFilled: true,
    isGridShown: false,
    isReliefShown: false,
    mapText: '',
    recentPaints: [],
    isGestureHintShown: false,

    selectTool: (tool) =>
      set({
        tool,
        drawingTool: TOOLS[tool].usesPaint && tool !== 'text' ? tool : get().drawingTool,
      }),

    selectPaint(paint) {
      const { tool, drawingTool } = get();
      set({ paint, tool: TOOLS[tool].usesPaint ? tool : drawingTool });
    },

    setOptions: (options) => set(options),

    addRecentPaint(paint) {
      const otherPaints = get().recentPaints.filter((recentPaint) => recentPaint !== paint);
      set({ recentPaints: [paint, ...otherPaints].slice(0, MAXIMUM_RECENT_PAINT_COUNT) });
    },

    resetForNewSession: () =>
      set({ ...DEFAULT_WRITE_OPTIONS, tool: 'brush', drawingTool: 'brush' }),
    showGestureHint: () => set({ isGestureHintShown: true }),

    dismissGestureHint() {
      set({ isGestureHintShown: false });
      // If this write fails, the hint shows once more after a restart.
      storage.setItem(GESTURE_HINT_KEY, 'true').catch(() => undefined);
    },
  }));

  storage.getItem(GESTURE_HINT_KEY).then(
    (value) => store.setState({ isGestureHintShown: value === null }),
    () => undefined,
  );
  return store;
}
