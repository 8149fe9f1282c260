import { readSectionLength, SECTION_PREFIX_LENGTH } from '../../world/project/projectContainer';
import {
  decodeProject,
  decodeProjectSummary,
  encodeProject,
} from '../../world/project/projectEncoding';
import {
  ProjectFormatError,
  type ProjectFormatProblem,
} from '../../world/project/projectFormatError';
import type { ProjectSummary, WorldProject } from '../../world/project/worldProject';
import type { FileStorage } from '../appServices';
import {
  getProjectDirectory,
  getProjectPath,
  PROJECT_FILE_NAMES,
  PROJECTS_DIRECTORY,
} from './projectPaths';

export type ProjectProblem = ProjectFormatProblem | 'read-failed';

export type ProjectEntry =
  | { readonly id: string; readonly summary: ProjectSummary }
  | { readonly id: string; readonly problem: ProjectProblem };

export interface LoadedProject {
  readonly project: WorldProject;
  /** True when the latest copy was lost and the one before it was loaded. */
  readonly isPreviousCopy: boolean;
}

const { current, temporary, previous, sourceSave } = PROJECT_FILE_NAMES;

/** The temporary file is a valid copy when a save was interrupted after it had been written. */
const COPY_NAMES = [current, temporary, previous];

export function getProjectProblem(error: unknown): ProjectProblem {
  return error instanceof ProjectFormatError ? error.problem : 'read-failed';
}

/**
 * Stores each project in a directory of its own, such that a complete copy exists after an
 * interruption at any point. Callers run one operation at a time.
 */
export class ProjectRepository {
  constructor(private readonly fileStorage: FileStorage) {}

  /** Reads headers only. An unreadable project gives an entry with its problem. */
  async listProjects(): Promise<ProjectEntry[]> {
    const projectIds = await this.fileStorage.listDirectory(PROJECTS_DIRECTORY);
    const entries = await Promise.all(projectIds.map((projectId) => this.readEntry(projectId)));
    return entries.filter((entry) => entry !== undefined);
  }

  async loadProject(projectId: string): Promise<LoadedProject> {
    const fileNames = await this.listFileNames(projectId);
    const { value: project, copyName } = await this.readFirstValidCopy(
      projectId,
      fileNames,
      async (path) => decodeProject(await this.fileStorage.readFile(path)),
    );
    if (copyName !== current) {
      // Without this, the next save would replace the only valid copy.
      await this.moveFile(projectId, copyName, current);
      await this.writeBackup(projectId, encodeProject(project));
    }
    const sourceSaveBytes = fileNames.includes(sourceSave)
      ? await this.fileStorage.readFile(getProjectPath(projectId, sourceSave))
      : undefined;
    return {
      project: { ...project, sourceSave: sourceSaveBytes },
      isPreviousCopy: copyName === previous,
    };
  }

  /** Encodes `project` before the first asynchronous step, so later edits cannot tear the file. */
  async saveProject(project: WorldProject): Promise<void> {
    const { id } = project;
    const projectBytes = encodeProject(project);
    const fileNames = await this.listFileNames(id);
    if (hasCommittedCopy(fileNames)) {
      await this.commitCopy(id, fileNames, projectBytes);
    } else {
      await this.writeNewProject(project, projectBytes);
    }
  }

  deleteProject(projectId: string): Promise<void> {
    return this.fileStorage.deleteDirectory(getProjectDirectory(projectId));
  }

  private async writeNewProject(project: WorldProject, projectBytes: Uint8Array): Promise<void> {
    try {
      if (project.sourceSave) {
        await this.fileStorage.writeFile(
          getProjectPath(project.id, sourceSave),
          project.sourceSave,
        );
      }
      await this.commitCopy(project.id, [], projectBytes);
    } catch (error) {
      // The directory would never be listed, so the user could not free its space.
      await this.deleteProject(project.id).catch(() => undefined);
      throw error;
    }
    await this.writeBackup(project.id, projectBytes);
  }

  /** A failure is ignored: the current copy is complete, and the next save makes it the backup. */
  private async writeBackup(projectId: string, projectBytes: Uint8Array): Promise<void> {
    await this.fileStorage
      .writeFile(getProjectPath(projectId, previous), projectBytes)
      .catch(() => undefined);
  }

  private async commitCopy(
    id: string,
    fileNames: string[],
    projectBytes: Uint8Array,
  ): Promise<void> {
    await this.fileStorage.writeFile(getProjectPath(id, temporary), projectBytes);
    if (fileNames.includes(current)) {
      await this.moveFile(id, current, previous);
    }
    await this.moveFile(id, temporary, current);
  }

  private async readEntry(id: string): Promise<ProjectEntry | undefined> {
    try {
      const fileNames = await this.listFileNames(id);
      if (!hasCommittedCopy(fileNames)) {
        return undefined;
      }
      const { value: summary } = await this.readFirstValidCopy(id, fileNames, (path) =>
        this.readSummary(path),
      );
      return { id, summary };
    } catch (error) {
      return { id, problem: getProjectProblem(error) };
    }
  }

  private async readSummary(path: string): Promise<ProjectSummary> {
    const prefix = await this.fileStorage.readFileStart(path, SECTION_PREFIX_LENGTH);
    return decodeProjectSummary(
      await this.fileStorage.readFileStart(path, readSectionLength(prefix)),
    );
  }

  /** Skips damaged copies only. After any other error the latest copy may be intact and must stay. */
  private async readFirstValidCopy<Value>(
    projectId: string,
    fileNames: string[],
    readCopy: (path: string) => Promise<Value>,
  ): Promise<{ value: Value; copyName: string }> {
    for (const copyName of COPY_NAMES.filter((name) => fileNames.includes(name))) {
      try {
        return { value: await readCopy(getProjectPath(projectId, copyName)), copyName };
      } catch (error) {
        if (getProjectProblem(error) !== 'damaged') {
          throw error;
        }
      }
    }
    throw new ProjectFormatError('damaged', `Project ${projectId} has no valid copy`);
  }

  private listFileNames(projectId: string): Promise<string[]> {
    return this.fileStorage.listDirectory(getProjectDirectory(projectId));
  }

  private moveFile(projectId: string, sourceName: string, destinationName: string): Promise<void> {
    return this.fileStorage.moveFile(
      getProjectPath(projectId, sourceName),
      getProjectPath(projectId, destinationName),
    );
  }
}

/** False for a directory whose first save never finished. */
function hasCommittedCopy(fileNames: string[]): boolean {
  return fileNames.includes(current) || fileNames.includes(previous);
}
