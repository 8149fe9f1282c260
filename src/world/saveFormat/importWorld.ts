import { resolveMods } from '../mods/modStack';
import type { RuleMod } from '../mods/ruleMod';
import type { ProjectDraft } from '../project/worldProject';
import { runTask, scaleProgress, type Task, type TaskOptions } from '../task';
import type { TileGrid } from '../tileGrid';
import { removePadding } from './chunks';
import { parseGameSave } from './gameSave';
import { assertFileSize } from './importLimits';
import type { WorldManifest } from './manifest';
import { applyManifest } from './manifestReading';
import { readPlayedWorld, readWorldName } from './playedWorldReading';
import { convertToTileGrid } from './tileMatching';
import { type ArchivedSave, listArchivedSaves } from './worldArchive';
import { isZipFile } from './zipDirectory';
import { extractEntry } from './zipExtraction';

/** What the user should know before the world is added, in the user's words. */
export const IMPORT_NOTICES = {
  oldVersion: {
    title: 'Saved by an older WorldBox',
    text: 'Only its land and its laws can be imported. To keep its people and towns too, try saving it in the current game first.',
  },
  ignoredManifest: {
    title: 'Imported as a game save',
    text: 'The Terraquill details in this zip do not match its save, or need a newer app. Everything in the save itself is kept.',
  },
} as const;

export interface ImportedWorld {
  readonly draft: ProjectDraft;
  /** The custom mods that the draft's `modIds` name. */
  readonly customMods: RuleMod[];
  readonly notice?: keyof typeof IMPORT_NOTICES;
}

/** One save of an imported file. */
export interface SaveCandidate {
  /** Its directory or file name in a zip. Empty for a file that is a save itself. */
  readonly label: string;
  /** Rejects with `ImportError`, or with `TaskCancelledError` once the signal is aborted. */
  readonly readWorld: (options?: TaskOptions) => Promise<ImportedWorld>;
}

const EXTRACTION_PROGRESS = 0.2;

function restoreProject(manifest: WorldManifest, paddedGrid: TileGrid): ImportedWorld {
  const { name, seed, genParams, kingdoms, relations, ageCycle } = manifest;
  const mods = resolveMods([...new Set(manifest.modIds)], manifest.customMods);
  const details = { kingdoms, relations, ageCycle, modIds: mods.map((mod) => mod.id) };
  const grid = removePadding(paddedGrid, manifest);
  return {
    draft: { ...grid, ...details, name, seed, genParams, source: 'import' },
    customMods: mods.filter((mod) => !mod.preset),
  };
}

function* decodeWorld(saveBytes: Uint8Array, manifestBytes?: Uint8Array): Task<ImportedWorld> {
  const save = yield* scaleProgress(parseGameSave(saveBytes), 0, 0.85);
  const grid = yield* scaleProgress(convertToTileGrid(save.terrain), 0.85, 0.9);
  const manifest =
    manifestBytes &&
    (yield* scaleProgress(applyManifest({ manifestBytes, saveBytes }, save, grid), 0.9, 1));
  if (manifest && !manifest.isPlayedWorld) {
    return restoreProject(manifest, grid);
  }
  const draft: ProjectDraft = {
    ...grid,
    name: readWorldName(save),
    source: 'import',
    playedWorld: readPlayedWorld(save),
  };
  if (save.isOldVersion) {
    return { draft, customMods: [], notice: 'oldVersion' };
  }
  const notice = manifestBytes && !manifest ? 'ignoredManifest' : undefined;
  return { draft: { ...draft, sourceSave: saveBytes }, customMods: [], notice };
}

async function readArchivedWorld(
  { saveEntry, manifestEntry }: ArchivedSave,
  { signal, onProgress }: TaskOptions = {},
): Promise<ImportedWorld> {
  const saveBytes = await extractEntry(saveEntry, {
    signal,
    onProgress: (progress) => onProgress?.(progress * EXTRACTION_PROGRESS),
  });
  const manifestBytes = manifestEntry && (await extractEntry(manifestEntry, { signal }));
  const task = scaleProgress(decodeWorld(saveBytes, manifestBytes), EXTRACTION_PROGRESS, 1);
  return runTask(task, { signal, onProgress });
}

/**
 * Recognises a map.wbox, a map.wbax or a zip by its content, and returns at least one candidate.
 * Rejects with `ImportError`.
 */
export async function listSaveCandidates(fileBytes: Uint8Array): Promise<SaveCandidate[]> {
  assertFileSize(fileBytes.length);
  if (!isZipFile(fileBytes)) {
    return [{ label: '', readWorld: (options) => runTask(decodeWorld(fileBytes), options) }];
  }
  return (await listArchivedSaves(fileBytes)).map((archivedSave) => ({
    label: archivedSave.label,
    readWorld: (options) => readArchivedWorld(archivedSave, options),
  }));
}
