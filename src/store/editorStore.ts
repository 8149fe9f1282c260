import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../services/appServices';
import type { ProjectLibrary } from '../services/projects/projectLibrary';
import { getProjectProblem, type ProjectProblem } from '../services/projects/projectRepository';
import { MapEditor } from '../world/editing/mapEditor';
import { moveCapitals } from '../world/editing/resize';
import type { Shape } from '../world/editing/shapes/shape';
import type { UndoStep } from '../world/editing/undoStep';
import {
  markProjectUpdated,
  type ProjectDetails,
  type WorldProject,
} from '../world/project/worldProject';
import { createEditActions, type EditActions } from './editActions';
import type { ToolState } from './toolStore';

export interface EditorSession {
  /** A new object after every change. Its cells are the editor's committed grid. */
  readonly project: WorldProject;
  readonly mapEditor: MapEditor;
}

export interface EditorState extends EditActions {
  session?: EditorSession;
  openProblem?: ProjectProblem;
  canUndo: boolean;
  canRedo: boolean;
  /** The polygon, text or paste that waits to be applied, as of the last finished gesture. */
  floatingShape?: Shape;
  openProject: (projectId: string) => Promise<void>;
  closeProject: () => Promise<void>;
  /** Commits a gesture in progress and saves without the autosave delay. */
  saveNow: () => Promise<void>;
  /** Changes any project, open or not. For a closed one it rejects when the save fails. */
  updateProjectDetails: (
    projectId: string,
    getChanges: (project: WorldProject) => Partial<ProjectDetails>,
  ) => Promise<void>;
}

interface EditorDependencies {
  library: ProjectLibrary;
  clock: Clock;
  toolStore: StoreApi<ToolState>;
}

const CLOSED_STATE = {
  session: undefined,
  openProblem: undefined,
  canUndo: false,
  canRedo: false,
  floatingShape: undefined,
};

function getProjectAfterStep(project: WorldProject, step: UndoStep): WorldProject {
  return step.kind === 'resize'
    ? {
        ...project,
        ...step.newGrid,
        kingdoms: moveCapitals(project.kingdoms, step.offset),
      }
    : project;
}

export function createEditorStore({
  library,
  clock,
  toolStore,
}: EditorDependencies): StoreApi<EditorState> {
  let requestedProjectId: string | undefined;

  return createStore((set, get) => {
    function updateOpenProject(update: (project: WorldProject) => WorldProject): void {
      const { session } = get();
      if (session) {
        const project = markProjectUpdated(update(session.project), clock.getCurrentTime());
        set({ session: { ...session, project } });
        library.scheduleSave(project);
      }
    }

    function createSession(project: WorldProject): EditorSession {
      const mapEditor = new MapEditor(project, (step) =>
        updateOpenProject((openProject) => getProjectAfterStep(openProject, step)),
      );
      return { project, mapEditor };
    }

    function handleEditorChanged({ activeTool, canUndo, canRedo, shape }: MapEditor): void {
      // Encoding a save during a gesture would make the stroke stutter.
      library.setAutosavePaused(activeTool !== undefined);
      if (activeTool === undefined) {
        set({ canUndo, canRedo, floatingShape: shape });
      }
    }

    return {
      ...CLOSED_STATE,
      ...createEditActions({
        toolStore,
        getMapEditor: () => get().session?.mapEditor,
        onEditorChanged: handleEditorChanged,
      }),

      async openProject(projectId) {
        requestedProjectId = projectId;
        get().finishEdit();
        get().settleShape();
        set(CLOSED_STATE);
        toolStore.getState().resetForNewSession();
        const result = await library.openProject(projectId).then(
          (project) => ({ session: createSession(project) }),
          (error: unknown) => ({ openProblem: getProjectProblem(error) }),
        );
        if (requestedProjectId === projectId) {
          set(result);
        }
      },

      closeProject() {
        requestedProjectId = undefined;
        get().finishEdit();
        get().settleShape();
        const pendingSave = library.flushSaves();
        set(CLOSED_STATE);
        return pendingSave;
      },

      saveNow() {
        get().finishEdit();
        return library.flushSaves();
      },

      async updateProjectDetails(projectId, getChanges) {
        const applyChanges = (project: WorldProject): WorldProject => ({
          ...project,
          ...getChanges(project),
        });
        if (get().session?.project.id === projectId) {
          updateOpenProject(applyChanges);
        } else {
          await library.updateProject(projectId, (project) =>
            markProjectUpdated(applyChanges(project), clock.getCurrentTime()),
          );
        }
      },
    };
  });
}
