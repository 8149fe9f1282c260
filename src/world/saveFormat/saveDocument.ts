import { encodeJson } from '../jsonBytes';
import { DEFAULT_AGE_CYCLE } from '../mods/ages';
import type { RuleMod } from '../mods/ruleMod';
import { computeWorldRules } from '../mods/worldRules';
import type { WorldProject } from '../project/worldProject';
import { scaleProgress, type Task } from '../task';
import type { GridSize } from '../tileGrid';
import { CHUNK_SIDE_LENGTH, type PaddedGrid } from './chunks';
import { createRecordLists, type RecordLists, TILE_INDEX_LIST_KEYS } from './gameRecords';
import { encodeObject } from './jsonEncoding';
import { createKingdomRecords } from './kingdomRecords/createKingdomRecords';
import { createMapStats, type MapStats } from './mapStats';
import type { EncodedSave } from './saveMetadata';
import { type TerrainRuns, createCatalogTerrain, encodeTerrainMembers } from './terrainRuns';
import { createLawEntries, type LawEntry } from './worldLaws';

const SAVE_VERSION = 17;

/** `width` and `height` count chunks; the camera is measured in tiles. */
interface FrameFields {
  width: number;
  height: number;
  hotkey_tabs_data: object;
  camera_pos_x: number;
  camera_pos_y: number;
  camera_zoom: number;
}

/** The content of map.wbox. The game writes each list even when it is empty. */
export interface SaveDocument extends FrameFields, TerrainRuns, RecordLists {
  saveVersion: number;
  mapStats: MapStats;
  worldLaws: { list: LawEntry[] };
}

export function createFrameFields({ width, height }: GridSize): FrameFields {
  return {
    width: width / CHUNK_SIDE_LENGTH,
    height: height / CHUNK_SIDE_LENGTH,
    hotkey_tabs_data: {},
    camera_pos_x: width / 2,
    camera_pos_y: height / 2,
    camera_zoom: width / 2,
  };
}

/** Writes a project without `sourceSave`, with the keys in the order of the game's saves. */
export function* encodeNewSave(
  project: WorldProject,
  grid: PaddedGrid,
  mods: readonly RuleMod[],
): Task<EncodedSave> {
  const terrainMembers = yield* scaleProgress(
    encodeTerrainMembers(createCatalogTerrain(grid)),
    0,
    0.7,
  );
  const kingdomRecords = createKingdomRecords(project, { paddedHeight: grid.height });
  yield 0.9;
  const newRecords: Partial<RecordLists> = kingdomRecords.records;
  const records = createRecordLists((key) => newRecords[key] ?? []);
  const ageCycle = project.ageCycle ?? DEFAULT_AGE_CYCLE;
  const rules = computeWorldRules({ base: project.playedWorld, mods, ageCycle });
  const mapStats = createMapStats(project, rules, kingdomRecords.counters);
  const document: Omit<SaveDocument, keyof TerrainRuns> = {
    saveVersion: SAVE_VERSION,
    ...createFrameFields(grid),
    mapStats,
    worldLaws: { list: createLawEntries(rules.laws) },
    ...terrainMembers,
    ...Object.fromEntries([...TILE_INDEX_LIST_KEYS, 'tiles'].map((key) => [key, []])),
    ...records,
  };
  return {
    jsonBytes: encodeObject(document),
    saveVersion: SAVE_VERSION,
    mapStatsJson: encodeJson(mapStats),
    deathCount: 0,
    records,
  };
}
