import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices } from '../services/appServices';
import { ProjectLibrary } from '../services/projects/projectLibrary';
import type { ProjectEntry } from '../services/projects/projectRepository';
import { createUniqueName } from '../world/project/uniqueName';
import {
  createProject,
  markProjectUpdated,
  type ProjectDraft,
  type ProjectSummary,
} from '../world/project/worldProject';
import { describeError } from './errorMessages';
import type { ToastState } from './toastStore';

export interface SaveFailure {
  readonly projectId: string;
  readonly projectName: string;
  readonly message: string;
}

export interface ProjectsState {
  readonly library: ProjectLibrary;
  status: 'loading' | 'ready' | 'failed';
  /** Most recently edited first, unreadable projects last. */
  entries: ProjectEntry[];
  /** Projects whose latest edits are in memory only. */
  saveFailures: SaveFailure[];
  loadEntries: () => Promise<void>;
  /** Returns the new project's id. */
  addProject: (draft: ProjectDraft) => Promise<string>;
  renameProject: (projectId: string, name: string) => Promise<void>;
  duplicateProject: (projectId: string) => Promise<void>;
  deleteProject: (projectId: string) => Promise<void>;
}

function listSummaries({ entries }: ProjectsState): ProjectSummary[] {
  return entries.flatMap((entry) => ('summary' in entry ? [entry.summary] : []));
}

export function findSummary(state: ProjectsState, projectId: string): ProjectSummary | undefined {
  return listSummaries(state).find(({ id }) => id === projectId);
}

function sortEntries(entries: ProjectEntry[]): ProjectEntry[] {
  const getUpdateTime = (entry: ProjectEntry): number =>
    'summary' in entry ? Date.parse(entry.summary.updatedAt) : 0;
  return [...entries].sort((first, second) => getUpdateTime(second) - getUpdateTime(first));
}

export function createProjectsStore(
  services: AppServices,
  toastStore: StoreApi<ToastState>,
): StoreApi<ProjectsState> {
  const { clock, generateId } = services;

  return createStore((set, get) => {
    const listOtherEntries = (projectId: string): ProjectEntry[] =>
      get().entries.filter(({ id }) => id !== projectId);
    const listOtherFailures = (projectId: string): SaveFailure[] =>
      get().saveFailures.filter((failure) => failure.projectId !== projectId);

    function storeSummary(summary: ProjectSummary): void {
      set({
        entries: sortEntries([{ id: summary.id, summary }, ...listOtherEntries(summary.id)]),
        saveFailures: listOtherFailures(summary.id),
      });
    }

    const library = new ProjectLibrary(services, {
      onSaved: storeSummary,
      onAutosaveFailed({ id, name }, error) {
        const failure = { projectId: id, projectName: name, message: describeError(error) };
        set({ saveFailures: [...listOtherFailures(id), failure] });
      },
      onPreviousCopyRestored(summary) {
        storeSummary(summary);
        toastStore.getState().showToast({
          tone: 'warning',
          text: `${summary.name} was damaged and is back from its backup. Your last edit may be missing.`,
        });
      },
    });

    return {
      library,
      status: 'loading',
      entries: [],
      saveFailures: [],

      async loadEntries() {
        set({ status: 'loading' });
        try {
          set({ status: 'ready', entries: sortEntries(await library.listProjects()) });
        } catch {
          set({ status: 'failed' });
        }
      },

      async addProject(draft) {
        const usedNames = listSummaries(get()).map((summary) => summary.name);
        const name = createUniqueName(draft.name, usedNames);
        const project = createProject({ ...draft, name }, generateId(), clock.getCurrentTime());
        await library.addProject(project);
        if (get().status === 'failed') {
          await get().loadEntries();
        }
        return project.id;
      },

      renameProject: (projectId, name) =>
        library.updateProject(projectId, (project) =>
          markProjectUpdated({ ...project, name }, clock.getCurrentTime()),
        ),

      async duplicateProject(projectId) {
        await get().addProject({
          ...(await library.openProject(projectId)),
          publishedId: undefined,
        });
      },

      async deleteProject(projectId) {
        await library.deleteProject(projectId);
        set({ entries: listOtherEntries(projectId), saveFailures: listOtherFailures(projectId) });
        // The freed space may be enough for a save that failed.
        await library.flushSaves();
      },
    };
  });
}
