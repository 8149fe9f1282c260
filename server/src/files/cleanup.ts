import { setTimeout } from 'node:timers/promises';
import type { AppDependencies } from '../dependencies.js';
import { deleteStaleTemporaryFiles } from '../uploads/temporaryFiles.js';
import { deleteWorldFiles } from '../worlds/worldFiles.js';

const INTERVAL_MS = 60_000;
const BATCH_SIZE = 1000;

/** Deletes the files that a crash or an outage has left behind. */
export async function deleteAbandonedFiles(dependencies: AppDependencies): Promise<void> {
  const { unreferencedFileRepository, getCurrentTime } = dependencies;
  const worldIds = await unreferencedFileRepository.listDueWorldIds(getCurrentTime(), BATCH_SIZE);
  await deleteWorldFiles(dependencies, worldIds);
  await deleteStaleTemporaryFiles();
}

/** Calls `deleteAbandonedFiles` now and then at intervals, for the life of the process. */
export async function runPeriodicCleanup(dependencies: AppDependencies): Promise<never> {
  for (;;) {
    await deleteAbandonedFiles(dependencies).catch((error: unknown) => {
      dependencies.logger.warn({ err: error }, 'Could not delete abandoned files');
    });
    await setTimeout(INTERVAL_MS, undefined, { ref: false });
  }
}
