import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../services/appServices';
import type { ProjectLibrary } from '../services/projects/projectLibrary';
import { getProjectProblem, type ProjectProblem } from '../services/projects/projectRepository';
import { MapEditor } from '../world/editing/mapEditor';
import type { Paint } from '../world/editing/paint';
import { listPaintsInGroup } from '../world/editing/palette';
import type { MapPoint, ToolId, ToolSettings } from '../world/editing/tools/toolTypes';
import {
  markProjectUpdated,
  type ProjectDetails,
  type WorldProject,
} from '../world/project/worldProject';
import type { TileGrid } from '../world/tileGrid';

/** The editing tools, and `move`, which pans with one finger and writes nothing. */
export type EditorToolId = ToolId | 'move';

export interface EditorSession {
  readonly project: WorldProject;
  readonly mapEditor: MapEditor;
}

export interface EditorState extends Omit<ToolSettings, 'tool'> {
  session?: EditorSession;
  openProblem?: ProjectProblem;
  tool: EditorToolId;
  canUndo: boolean;
  canRedo: boolean;
  openProject: (projectId: string) => Promise<void>;
  closeProject: () => Promise<void>;
  /** Commits a gesture in progress and saves without the autosave delay. */
  saveNow: () => Promise<void>;
  /** Changes any project, open or not. For a closed one it rejects when the save fails. */
  updateProjectDetails: (
    projectId: string,
    getChanges: (project: WorldProject) => Partial<ProjectDetails>,
  ) => Promise<void>;
  /** Gives the open map the cells of `grid`, which has the same size, as one undo step. */
  replaceCells: (grid: TileGrid) => void;
  selectTool: (tool: EditorToolId) => void;
  selectPaint: (paint: Paint) => void;
  setBrushSize: (brushSize: number) => void;
  beginGesture: (point: MapPoint) => void;
  moveGesture: (point: MapPoint) => void;
  endGesture: () => void;
  cancelGesture: () => void;
  undo: () => void;
  redo: () => void;
}

const DEFAULT_BRUSH_SIZE = 10;
const CLOSED_STATE = {
  session: undefined,
  openProblem: undefined,
  canUndo: false,
  canRedo: false,
};

export function createEditorStore(library: ProjectLibrary, clock: Clock): StoreApi<EditorState> {
  let requestedProjectId: string | undefined;

  return createStore((set, get) => {
    /** Runs an operation that ends any gesture, and schedules a save when it changed the map. */
    function applyEdit(edit: (mapEditor: MapEditor) => boolean): void {
      const { session } = get();
      if (session && edit(session.mapEditor)) {
        const { mapEditor } = session;
        const project = markProjectUpdated(session.project, clock.getCurrentTime());
        set({
          session: { project, mapEditor },
          canUndo: mapEditor.canUndo,
          canRedo: mapEditor.canRedo,
        });
        library.scheduleSave(project);
      }
      library.setAutosavePaused(false);
    }

    return {
      ...CLOSED_STATE,
      tool: 'brush',
      paint: listPaintsInGroup('biome')[0],
      brushSize: DEFAULT_BRUSH_SIZE,

      async openProject(projectId) {
        requestedProjectId = projectId;
        set(CLOSED_STATE);
        const result = await library.openProject(projectId).then(
          (project) => ({ session: { project, mapEditor: new MapEditor(project) } }),
          (error: unknown) => ({ openProblem: getProjectProblem(error) }),
        );
        if (requestedProjectId === projectId) {
          set(result);
        }
      },

      closeProject() {
        requestedProjectId = undefined;
        const pendingSave = get().saveNow();
        set(CLOSED_STATE);
        return pendingSave;
      },

      saveNow() {
        get().endGesture();
        return library.flushSaves();
      },

      async updateProjectDetails(projectId, getChanges) {
        const applyChanges = (project: WorldProject): WorldProject =>
          markProjectUpdated({ ...project, ...getChanges(project) }, clock.getCurrentTime());
        const { session } = get();
        if (session?.project.id !== projectId) {
          return library.updateProject(projectId, applyChanges);
        }
        const project = applyChanges(session.project);
        set({ session: { ...session, project } });
        library.scheduleSave(project);
      },

      replaceCells: (grid) => applyEdit((mapEditor) => mapEditor.replaceCells(grid)),
      selectTool: (tool) => set({ tool }),
      selectPaint: (paint) => set({ paint, tool: get().tool === 'fill' ? 'fill' : 'brush' }),
      setBrushSize: (brushSize) => set({ brushSize }),

      beginGesture(point) {
        const { session, tool, paint, brushSize } = get();
        if (session && tool !== 'move') {
          // A save during the gesture would interrupt drawing and could store a cancelled stroke.
          library.setAutosavePaused(true);
          session.mapEditor.beginGesture({ tool, paint, brushSize }, point);
        }
      },

      moveGesture: (point) => get().session?.mapEditor.moveGesture(point),
      endGesture: () => applyEdit((mapEditor) => mapEditor.endGesture()),

      cancelGesture() {
        get().session?.mapEditor.cancelGesture();
        library.setAutosavePaused(false);
      },

      undo: () => applyEdit((mapEditor) => mapEditor.undo()),
      redo: () => applyEdit((mapEditor) => mapEditor.redo()),
    };
  });
}
