import { scaleProgress, type Task } from '../task';
import {
  createRecordLists,
  type GameRecord,
  isGameRecord,
  readInteger,
  readList,
  readRecord,
  type RecordLists,
} from './gameRecords';
import { assertRecognised } from './importLimits';
import { parseChild, type RawMembers, splitMembers } from './rawJson';
import { readSaveJson } from './saveCompression';
import { decodeTerrain } from './terrainDocument';
import type { PalettedTerrain } from './terrainRuns';

/** Earlier versions have other record structures. */
const FIRST_EDITABLE_VERSION = 16;

/** A parsed save, with the bytes of each top-level value so that it can be written back. */
export interface GameSave {
  readonly members: RawMembers;
  readonly document: GameRecord;
  /** Only `terrain`, `lawEntries` and the name of such a save are usable. Its `records` are empty. */
  readonly isOldVersion: boolean;
  readonly terrain: PalettedTerrain;
  readonly mapStats: GameRecord;
  readonly lawEntries: readonly GameRecord[];
  readonly records: RecordLists;
}

function* parseMembers(members: RawMembers, byteCount: number): Task<GameRecord> {
  const entries: [string, unknown][] = [];
  let progress = 0;
  for (const [key, child] of members) {
    const endProgress = progress + child.bytes.length / byteCount;
    entries.push([key, yield* scaleProgress(parseChild(child), progress, endProgress)]);
    yield (progress = endProgress);
  }
  return Object.fromEntries(entries);
}

/** An absent list is empty. */
function requireRecords(list: unknown, key: string): readonly GameRecord[] {
  const records = readList(list);
  assertRecognised(list === undefined || Array.isArray(list), `an array as ${key}`);
  assertRecognised(records.every(isGameRecord), `objects in ${key}`);
  return records;
}

/** Parses the bytes of a map.wbox or a map.wbax. Throws `ImportError` if they are no valid save. */
export function* parseGameSave(saveBytes: Uint8Array): Task<GameSave> {
  const jsonBytes = yield* scaleProgress(readSaveJson(saveBytes), 0, 0.35);
  const members = yield* scaleProgress(splitMembers(jsonBytes), 0.35, 0.5);
  const document = yield* scaleProgress(parseMembers(members, jsonBytes.length), 0.5, 0.95);
  const terrain = yield* scaleProgress(decodeTerrain(document), 0.95, 1);

  const isOldVersion = readInteger(document.saveVersion) < FIRST_EDITABLE_VERSION;
  assertRecognised(
    isOldVersion || (isGameRecord(document.mapStats) && isGameRecord(document.worldLaws)),
    'objects as mapStats and worldLaws',
  );
  const records = createRecordLists((key) =>
    isOldVersion ? [] : requireRecords(document[key], key),
  );
  return {
    members,
    document,
    isOldVersion,
    terrain,
    mapStats: readRecord(document.mapStats),
    lawEntries: requireRecords(readRecord(document.worldLaws).list, 'worldLaws.list'),
    records,
  };
}
