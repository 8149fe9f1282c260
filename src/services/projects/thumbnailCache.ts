import type { ProjectSummary, WorldProject } from '../../world/project/worldProject';
import { renderScaledGridImage, type PngEncoder } from '../../world/rgbaImage';
import type { FileStorage } from '../appServices';
import { getProjectDirectory, getProjectPath } from './projectPaths';

const FILE_NAME_PREFIX = 'thumbnail-';
const TEMPORARY_FILE_NAME = 'thumbnail.tmp';
const MAXIMUM_SIDE_LENGTH = 576;

/** Each revision has its own name, because image components cache by URI. */
function formatFileName({ updatedAt }: ProjectSummary): string {
  return `${FILE_NAME_PREFIX}${Date.parse(updatedAt)}.png`;
}

/** Thumbnails are derived data: one that is missing is drawn again. */
export class ThumbnailCache {
  constructor(
    private readonly fileStorage: FileStorage,
    private readonly encodePng: PngEncoder,
  ) {}

  async findThumbnailUri(summary: ProjectSummary): Promise<string | undefined> {
    const fileName = formatFileName(summary);
    const fileNames = await this.fileStorage.listDirectory(getProjectDirectory(summary.id));
    return fileNames.includes(fileName)
      ? this.fileStorage.getFileUri(getProjectPath(summary.id, fileName))
      : undefined;
  }

  /**
   * Replaces the thumbnails of earlier revisions and returns the new one's URI. When the
   * write fails, as with full storage, it returns the URI of an earlier one if there is one.
   */
  async writeThumbnail(project: WorldProject): Promise<string> {
    const { id, width, height } = project;
    const scale = Math.min(1, MAXIMUM_SIDE_LENGTH / Math.max(width, height));
    const image = renderScaledGridImage(project, scale);

    const earlierPaths = (await this.fileStorage.listDirectory(getProjectDirectory(id)))
      .filter((name) => name.startsWith(FILE_NAME_PREFIX))
      .map((name) => getProjectPath(id, name));
    const temporaryPath = getProjectPath(id, TEMPORARY_FILE_NAME);
    const path = getProjectPath(id, formatFileName(project));
    try {
      await this.fileStorage.writeFile(temporaryPath, this.encodePng(image));
    } catch (error) {
      if (earlierPaths.length === 0) {
        throw error;
      }
      return this.fileStorage.getFileUri(earlierPaths[0]);
    }
    for (const earlierPath of earlierPaths) {
      await this.fileStorage.deleteFile(earlierPath);
    }
    await this.fileStorage.moveFile(temporaryPath, path);
    return this.fileStorage.getFileUri(path);
  }
}
