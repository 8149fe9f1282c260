import pLimit from 'p-limit';
import {
  summarizeProject,
  type ProjectSummary,
  type WorldProject,
} from '../../world/project/worldProject';
import { TaskCancelledError } from '../../world/task';
import type { AppServices } from '../appServices';
import { AutosaveQueue } from './autosaveQueue';
import { ProjectRepository, type ProjectEntry } from './projectRepository';
import { ThumbnailCache } from './thumbnailCache';

export interface ProjectLibraryListener {
  onSaved(summary: ProjectSummary): void;
  onAutosaveFailed(summary: ProjectSummary, error: unknown): void;
  onPreviousCopyRestored(summary: ProjectSummary): void;
}

/** All access to stored projects. File operations run one at a time, in the order of the calls. */
export class ProjectLibrary {
  private readonly runExclusively = pLimit(1);
  /** Thumbnails join the file queue one at a time, so an open or a save waits for one at most. */
  private readonly runThumbnailJob = pLimit(1);
  private readonly autosaveQueue = new AutosaveQueue(() => void this.flushSaves());
  private readonly repository: ProjectRepository;
  private readonly thumbnailCache: ThumbnailCache;

  constructor(
    { fileStorage, encodePng }: Pick<AppServices, 'fileStorage' | 'encodePng'>,
    private readonly listener: ProjectLibraryListener,
  ) {
    this.repository = new ProjectRepository(fileStorage);
    this.thumbnailCache = new ThumbnailCache(fileStorage, encodePng);
  }

  listProjects(): Promise<ProjectEntry[]> {
    return this.runExclusively(() => this.repository.listProjects());
  }

  openProject(projectId: string): Promise<WorldProject> {
    return this.runExclusively(() => this.readLatestRevision(projectId));
  }

  addProject(project: WorldProject): Promise<void> {
    return this.runExclusively(() => this.writeProject(project));
  }

  /** Reads, changes and saves as one operation. Unlike an autosave, it rejects on failure. */
  updateProject(projectId: string, update: (project: WorldProject) => WorldProject): Promise<void> {
    return this.runExclusively(async () =>
      this.writeProject(update(await this.readLatestRevision(projectId))),
    );
  }

  scheduleSave(project: WorldProject): void {
    this.autosaveQueue.addRevision(project);
  }

  setAutosavePaused(isPaused: boolean): void {
    this.autosaveQueue.setPaused(isPaused);
  }

  /** Saves every unsaved revision. Failures go to the listener. */
  async flushSaves(): Promise<void> {
    await this.runExclusively.map(this.autosaveQueue.listProjectIds(), (projectId) =>
      this.savePendingRevision(projectId),
    );
  }

  deleteProject(projectId: string): Promise<void> {
    return this.runExclusively(async () => {
      await this.repository.deleteProject(projectId);
      this.autosaveQueue.removeProject(projectId);
    });
  }

  /** Rejects without drawing when `signal` is aborted before the job's turn, as after a fast scroll. */
  async getThumbnailUri(summary: ProjectSummary, signal?: AbortSignal): Promise<string> {
    const drawThumbnail = async (): Promise<string> =>
      (await this.thumbnailCache.findThumbnailUri(summary)) ??
      this.thumbnailCache.writeThumbnail(await this.loadProject(summary.id));
    return this.runThumbnailJob(() =>
      signal?.aborted
        ? Promise.reject(new TaskCancelledError())
        : this.runExclusively(drawThumbnail),
    );
  }

  /** After a failed save, the latest revision is the one in memory. */
  private async readLatestRevision(projectId: string): Promise<WorldProject> {
    return this.autosaveQueue.findRevision(projectId) ?? this.loadProject(projectId);
  }

  private async loadProject(projectId: string): Promise<WorldProject> {
    const { project, isPreviousCopy } = await this.repository.loadProject(projectId);
    if (isPreviousCopy) {
      this.listener.onPreviousCopyRestored(summarizeProject(project));
    }
    return project;
  }

  private async writeProject(project: WorldProject): Promise<void> {
    await this.repository.saveProject(project);
    this.autosaveQueue.markSaved(project);
    this.listener.onSaved(summarizeProject(project));
  }

  private async savePendingRevision(projectId: string): Promise<void> {
    const project = this.autosaveQueue.findRevisionToSave(projectId);
    if (!project) {
      return;
    }
    try {
      await this.writeProject(project);
    } catch (error) {
      this.listener.onAutosaveFailed(summarizeProject(project), error);
    }
  }
}
