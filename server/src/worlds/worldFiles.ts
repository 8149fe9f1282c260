import type { AppDependencies } from '../dependencies.js';

export const WORLD_FILE_TYPES = ['zip', 'png'] as const;
export type WorldFileType = (typeof WORLD_FILE_TYPES)[number];

/** The prefix spreads the files over 256 directories. */
export function getWorldFileKey(worldId: string, fileType: WorldFileType): string {
  return `worlds/${worldId.slice(0, 2)}/${worldId}.${fileType}`;
}

/** Deletes the files of a world that has no row. A failure is logged: no route serves the file. */
export async function deleteWorldFiles(
  { fileStore, logger }: AppDependencies,
  worldId: string,
): Promise<void> {
  for (const fileType of WORLD_FILE_TYPES) {
    const key = getWorldFileKey(worldId, fileType);
    await fileStore.deleteFile(key).catch((error: unknown) => {
      logger.error({ err: error, key }, 'Could not delete the file of a deleted world');
    });
  }
}
