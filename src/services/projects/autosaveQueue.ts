import type { WorldProject } from '../../world/project/worldProject';

export const AUTOSAVE_DELAY_MILLISECONDS = 800;

/**
 * Holds the latest unsaved revision of each project, by project id, and requests a save shortly
 * after an edit. A revision stays until it is marked as saved, so a failed save loses nothing.
 */
export class AutosaveQueue {
  private readonly pendingProjects = new Map<string, WorldProject>();
  private timer?: ReturnType<typeof setTimeout>;
  private isPaused = false;
  private isSaveDeferred = false;

  constructor(private readonly requestSave: () => void) {}

  /** Further edits do not extend the delay, so continuous editing is saved too. */
  addRevision(project: WorldProject): void {
    this.pendingProjects.set(project.id, project);
    this.timer ??= setTimeout(() => {
      this.timer = undefined;
      this.requestSave();
    }, AUTOSAVE_DELAY_MILLISECONDS);
  }

  /** Resuming requests the save that was deferred during the pause. */
  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    if (!isPaused && this.isSaveDeferred) {
      this.isSaveDeferred = false;
      this.requestSave();
    }
  }

  /** Returns the revision to write now, or `undefined` when there is none or saving is paused. */
  findRevisionToSave(projectId: string): WorldProject | undefined {
    this.isSaveDeferred ||= this.isPaused;
    return this.isPaused ? undefined : this.findRevision(projectId);
  }

  findRevision(projectId: string): WorldProject | undefined {
    return this.pendingProjects.get(projectId);
  }

  listProjectIds(): string[] {
    return [...this.pendingProjects.keys()];
  }

  /** Removes the project's pending revision, unless it is later than `project`. */
  markSaved(project: WorldProject): void {
    const pendingProject = this.pendingProjects.get(project.id);
    if (pendingProject && pendingProject.updatedAt <= project.updatedAt) {
      this.removeProject(project.id);
    }
  }

  removeProject(projectId: string): void {
    this.pendingProjects.delete(projectId);
    if (this.pendingProjects.size === 0) {
      clearTimeout(this.timer);
      this.timer = undefined;
    }
  }
}
