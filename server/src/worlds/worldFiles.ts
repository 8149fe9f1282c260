import pLimit from 'p-limit';
import type { AppDependencies } from '../dependencies.js';

const DELETION_CONCURRENCY = 4;

export const WORLD_FILE_TYPES = ['zip', 'png'] as const;
export type WorldFileType = (typeof WORLD_FILE_TYPES)[number];

/** The prefix spreads the files over 256 directories. */
export function getWorldFileKey(worldId: string, fileType: WorldFileType): string {
  return `worlds/${worldId.slice(0, 2)}/${worldId}.${fileType}`;
}

/**
 * Deletes the files of those `worldIds` that have no world. It logs a failure instead of rejecting,
 * because the periodic cleanup tries again.
 */
export async function deleteWorldFiles(
  { fileStore, unreferencedFileRepository: repository, logger }: AppDependencies,
  worldIds: string[],
): Promise<void> {
  async function deleteFiles(worldId: string): Promise<void> {
    for (const fileType of WORLD_FILE_TYPES) {
      await fileStore.deleteFile(getWorldFileKey(worldId, fileType));
    }
    await repository.deleteRecord(worldId);
  }

  try {
    await pLimit(DELETION_CONCURRENCY).map(
      await repository.cancelReservations(worldIds),
      deleteFiles,
    );
  } catch (error) {
    logger.error({ err: error }, 'Could not delete unreferenced files');
  }
}
