import { listKingdomProblems } from '../kingdoms/kingdomProblems';
import { resolveMods } from '../mods/modStack';
import type { RuleMod } from '../mods/ruleMod';
import type { WorldProject } from '../project/worldProject';
import { type PngEncoder, renderGridImage, renderGridImageInSteps } from '../rgbaImage';
import { runTask, scaleProgress, type Task, type TaskOptions } from '../task';
import { copyGrid } from '../tileGrid';
import { anonymizeSave } from './anonymizeSave';
import { padToChunks } from './chunks';
import { encodePlayedSave } from './playedSave';
import { compressSave } from './saveCompression';
import { encodeNewSave } from './saveDocument';
import { encodeSaveMetadata } from './saveMetadata';

/** The files of one slot directory of the game, by file name. */
export type SlotFiles = Record<
  'map.wbox' | 'map.meta' | 'preview.png' | 'preview_small.png',
  Uint8Array
>;

export interface SlotFileOptions {
  exportTime: Date;
  encodePng: PngEncoder;
  /** Every custom mod that `modIds` may name. */
  customMods: readonly RuleMod[];
  /** Leaves out the player's name and the description of a played save. */
  isAnonymous?: boolean;
}

const SMALL_PREVIEW_SIZE = { width: 32, height: 32 };

function assertExportable(project: WorldProject): void {
  const messages = listKingdomProblems(project).map((problem) => problem.message);
  if (messages.length > 0) {
    throw new Error(`The project cannot be exported: ${messages.join(' ')}`);
  }
}

/** Throws for a project that has `listKingdomProblems`. */
export function* encodeSlotFiles(
  project: WorldProject,
  { exportTime, encodePng, customMods, isAnonymous }: SlotFileOptions,
): Task<SlotFiles> {
  assertExportable(project);
  yield 0;
  const grid = padToChunks(project);
  yield 0;
  const mods = resolveMods(project.modIds, customMods);
  const saveTask = project.sourceSave
    ? encodePlayedSave(project, project.sourceSave, grid, mods)
    : encodeNewSave(project, grid, mods);
  const fullSave = yield* scaleProgress(saveTask, 0, 0.35);
  const save =
    isAnonymous && project.sourceSave
      ? yield* scaleProgress(anonymizeSave(fullSave), 0.35, 0.35)
      : fullSave;
  yield 0.35;
  const saveBytes = yield* scaleProgress(compressSave(save.jsonBytes), 0.35, 0.9);
  yield 0.9;
  const previewImage = yield* scaleProgress(renderGridImageInSteps(grid), 0.9, 0.95);
  yield 0.95;
  return {
    'map.wbox': saveBytes,
    'map.meta': encodeSaveMetadata(save, grid, exportTime),
    'preview.png': encodePng(previewImage),
    'preview_small.png': encodePng(renderGridImage(grid, SMALL_PREVIEW_SIZE)),
  };
}

/** An export spans many turns of the event loop, during which the editor can change the arrays. */
export function snapshotProject(project: WorldProject): WorldProject {
  return { ...project, ...copyGrid(project) };
}

/** Returns the files for a direct install. Takes the options of `exportWorldZip`, without `slot`. */
export function exportSlotFiles(
  project: WorldProject,
  options: SlotFileOptions & TaskOptions,
): Promise<SlotFiles> {
  return runTask(encodeSlotFiles(snapshotProject(project), options), options);
}
