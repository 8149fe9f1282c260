import type { RuleMod } from '../mods/ruleMod';
import type { WorldProject } from '../project/worldProject';
import { type PngEncoder, renderGridImage } from '../rgbaImage';
import { runTask, type Task, type TaskOptions } from '../task';
import { TILES } from '../tiles/tileCatalog';
import { padToChunks } from './chunks';
import { encodeJson } from '../jsonBytes';
import { compressSave } from './saveCompression';
import { createSaveDocument, createSaveMetadata } from './saveDocument';
import { scaleProgress } from './scaleProgress';
import { encodeTerrainRuns } from './terrainRuns';

/** The files of one slot directory of the game, by file name. */
export type SlotFiles = Record<
  'map.wbox' | 'map.meta' | 'preview.png' | 'preview_small.png',
  Uint8Array
>;

export interface SlotFileOptions {
  exportTime: Date;
  encodePng: PngEncoder;
  /** Every custom mod that `modIds` may name. */
  customMods?: readonly RuleMod[];
}

const CATALOG_PALETTE = TILES.map((tile) => tile.key);
const SMALL_PREVIEW_SIZE = { width: 32, height: 32 };

export function* encodeSlotFiles(
  project: WorldProject,
  { exportTime, encodePng }: SlotFileOptions,
): Task<SlotFiles> {
  const grid = padToChunks(project);
  const { width, height, tiles } = grid;
  const terrain = { width, height, palette: CATALOG_PALETTE, cells: tiles };
  const terrainRuns = yield* scaleProgress(encodeTerrainRuns(terrain), 0, 0.2);
  const document = createSaveDocument(project, grid, terrainRuns);
  const saveBytes = yield* scaleProgress(compressSave(encodeJson(document)), 0.2, 0.8);
  yield 0.8;
  const previewImage = renderGridImage(grid);
  yield 0.9;
  return {
    'map.wbox': saveBytes,
    'map.meta': encodeJson(createSaveMetadata(document, exportTime)),
    'preview.png': encodePng(previewImage),
    'preview_small.png': encodePng(renderGridImage(grid, SMALL_PREVIEW_SIZE)),
  };
}

/** An export spans many turns of the event loop, during which the editor can change the arrays. */
export function snapshotProject(project: WorldProject): WorldProject {
  return { ...project, tiles: project.tiles.slice(), heights: project.heights.slice() };
}

/** Returns the files for a direct install. Takes the options of `exportWorldZip`, without `slot`. */
export function exportSlotFiles(
  project: WorldProject,
  options: SlotFileOptions & TaskOptions,
): Promise<SlotFiles> {
  return runTask(encodeSlotFiles(snapshotProject(project), options), options);
}
