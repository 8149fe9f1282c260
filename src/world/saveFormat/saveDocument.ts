import type { ProjectSummary } from '../project/worldProject';
import type { GridSize } from '../tileGrid';
import { CHUNK_SIDE_LENGTH } from './chunks';
import { createMapStats, type MapStats } from './mapStats';
import type { TerrainRuns } from './terrainRuns';
import { createLawEntries, type LawEntry } from './worldLaws';

const SAVE_VERSION = 17;

/** The lists that follow the terrain, in the game's order. The game writes each even when empty. */
const RECORD_LIST_KEYS = [
  'fire',
  'conwayEater',
  'conwayCreator',
  'frozen_tiles',
  'tiles',
  'cities',
  'actors_data',
  'buildings',
  'kingdoms',
  'clans',
  'alliances',
  'wars',
  'plots',
  'relations',
  'cultures',
  'books',
  'subspecies',
  'languages',
  'religions',
  'families',
  'armies',
  'items',
];

/** The content of map.wbox. `width` and `height` count chunks; the camera is measured in tiles. */
export interface SaveDocument extends TerrainRuns {
  saveVersion: number;
  width: number;
  height: number;
  hotkey_tabs_data: object;
  camera_pos_x: number;
  camera_pos_y: number;
  camera_zoom: number;
  mapStats: MapStats;
  worldLaws: { list: LawEntry[] };
}

/** Keys are in the order in which the game writes them. */
export function createSaveDocument(
  project: ProjectSummary,
  paddedSize: GridSize,
  terrainRuns: TerrainRuns,
): SaveDocument {
  return {
    saveVersion: SAVE_VERSION,
    width: paddedSize.width / CHUNK_SIDE_LENGTH,
    height: paddedSize.height / CHUNK_SIDE_LENGTH,
    hotkey_tabs_data: {},
    camera_pos_x: paddedSize.width / 2,
    camera_pos_y: paddedSize.height / 2,
    camera_zoom: paddedSize.width / 2,
    mapStats: createMapStats(project),
    worldLaws: { list: createLawEntries() },
    ...terrainRuns,
    ...Object.fromEntries(RECORD_LIST_KEYS.map((key) => [key, []])),
  };
}

/** Returns the content of map.meta, which the game's load screen reads. Counts of 0 are omitted. */
export function createSaveMetadata(document: SaveDocument, exportTime: Date): object {
  const { saveVersion, width, height, mapStats } = document;
  const timestamp = exportTime.getTime() / 1000;
  return { saveVersion, width, height, mapStats, modsActive: [], timestamp };
}
