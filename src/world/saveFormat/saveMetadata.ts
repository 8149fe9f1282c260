import { RACE_IDS } from '../kingdoms/kingdom';
import type { GridSize } from '../tileGrid';
import { CHUNK_SIDE_LENGTH } from './chunks';
import { type GameRecord, NO_ID, readId, type RecordLists } from './gameRecords';
import { encodeObject } from './jsonEncoding';

/** The JSON of a save, and the parts of it that map.meta repeats. */
export interface EncodedSave {
  readonly jsonBytes: Uint8Array;
  readonly saveVersion: number;
  readonly mapStatsJson: Uint8Array;
  readonly deathCount: number;
  readonly records: RecordLists;
}

const COUNTED_LIST_KEYS = [
  'books',
  'subspecies',
  'cities',
  'kingdoms',
  'wars',
  'alliances',
  'families',
  'clans',
  'cultures',
  'religions',
  'languages',
] as const;

function isPerson(actor: GameRecord): boolean {
  return RACE_IDS.some((raceId) => raceId === actor.asset_id) || 'civ_kingdom_id' in actor;
}

/** The game omits a count of 0. */
function createCounts({ records, deathCount }: EncodedSave): object {
  const population = records.actors_data.filter(isPerson).length;
  const counts = {
    units: records.actors_data.length,
    population,
    structures: records.buildings.length,
    mobs: records.actors_data.length - population,
    deaths: deathCount,
    buildings: records.buildings.filter(({ cityID }) => readId(cityID) !== NO_ID).length,
    equipment: records.items.length,
    ...Object.fromEntries(COUNTED_LIST_KEYS.map((key) => [key, records[key].length])),
  };
  return Object.fromEntries(Object.entries(counts).filter(([, count]) => count > 0));
}

/** Returns the content of map.meta, which the game's load screen reads. */
export function encodeSaveMetadata(
  save: EncodedSave,
  paddedSize: GridSize,
  exportTime: Date,
): Uint8Array {
  return encodeObject({
    saveVersion: save.saveVersion,
    width: paddedSize.width / CHUNK_SIDE_LENGTH,
    height: paddedSize.height / CHUNK_SIDE_LENGTH,
    mapStats: save.mapStatsJson,
    ...createCounts(save),
    modsActive: [],
    timestamp: exportTime.getTime() / 1000,
  });
}
