import JSZip from 'jszip';
import { interpolate } from '../arithmetic';
import { resolveMods } from '../mods/modStack';
import type { WorldProject } from '../project/worldProject';
import { runTask, TaskCancelledError, scaleProgress, type Task, type TaskOptions } from '../task';
import { encodeManifest, MANIFEST_FILE_NAME } from './manifest';
import { formatReadme } from './readme';
import { encodeSlotFiles, type SlotFileOptions, snapshotProject } from './slotFiles';
import { formatSlotDirectoryName, slotSchema } from './slots';
import { readZipStream } from './zipStream';

export interface WorldZipOptions extends SlotFileOptions, TaskOptions {
  slot: number;
}

const ARCHIVE_PROGRESS = 0.95;

function* createArchive(project: WorldProject, options: WorldZipOptions): Task<JSZip> {
  const directoryName = formatSlotDirectoryName(slotSchema.parse(options.slot));
  const slotFiles = yield* scaleProgress(encodeSlotFiles(project, options), 0, 0.8);
  yield 0.8;
  const mods = resolveMods(project.modIds, options.customMods);
  const manifestBytes = yield* scaleProgress(
    encodeManifest(project, mods, slotFiles['map.wbox']),
    0.8,
    ARCHIVE_PROGRESS,
  );
  yield ARCHIVE_PROGRESS;

  const date = options.exportTime;
  const archive = new JSZip().file(directoryName, null, { date, dir: true });
  for (const [fileName, bytes] of Object.entries(slotFiles)) {
    archive.file(`${directoryName}/${fileName}`, bytes, { date });
  }
  const readmeBytes = new TextEncoder().encode(formatReadme(project.name, options.slot));
  return archive
    .file('README.txt', readmeBytes, { date })
    .file(MANIFEST_FILE_NAME, manifestBytes, { date });
}

/**
 * Returns the zip that holds `project` as a game save for `options.slot`. Rejects with
 * `TaskCancelledError` once `options.signal` is aborted.
 */
export async function exportWorldZip(
  project: WorldProject,
  options: WorldZipOptions,
): Promise<Uint8Array> {
  const archive = await runTask(createArchive(snapshotProject(project), options), options);
  // Every large entry is compressed already.
  const stream = archive.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
  const zipBytes = await readZipStream(stream, {
    signal: options.signal,
    onProgress: (progress) => options.onProgress?.(interpolate(ARCHIVE_PROGRESS, 1, progress)),
  });
  if (options.signal?.aborted) {
    throw new TaskCancelledError();
  }
  return zipBytes;
}
