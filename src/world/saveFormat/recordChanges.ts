import { runInBatches } from '../batches';
import { encodeJson } from '../jsonBytes';
import { scaleProgress, type Task } from '../task';
import type { EditDamage } from './editDamage';
import {
  createRecordLists,
  type GameRecord,
  readId,
  readList,
  readRecord,
  RECORD_LIST_KEYS,
  type RecordListKey,
  type RecordLists,
} from './gameRecords';
import type { GameSave } from './gameSave';
import { changeMembers, joinElements, type MemberChanges, splitElements } from './rawJson';
import { RECORDS_PER_STEP } from './stepSizes';

interface Reference {
  readonly field: string;
  readonly target: RecordListKey;
  /** The list of holders, whose last entry is the current one. */
  readonly historyField?: string;
}

/** The references that name living records. Those of founders, parents and friends are history. */
const REFERENCES: Partial<Record<RecordListKey, readonly Reference[]>> = {
  actors_data: [
    { field: 'lover', target: 'actors_data' },
    { field: 'homeBuildingID', target: 'buildings' },
  ],
  kingdoms: [{ field: 'kingID', target: 'actors_data', historyField: 'past_rulers' }],
  cities: [{ field: 'leaderID', target: 'actors_data', historyField: 'past_rulers' }],
  clans: [{ field: 'chief_id', target: 'actors_data', historyField: 'past_chiefs' }],
  armies: [{ field: 'id_captain', target: 'actors_data', historyField: 'past_captains' }],
  families: [{ field: 'alpha_id', target: 'actors_data' }],
};

type RemovedIds = Partial<Record<RecordListKey, ReadonlySet<unknown>>>;

/** Items go with the actor that carries them, and books with the building that holds them. */
export function listRemovedIds(damage: EditDamage): RemovedIds {
  const actors = [...damage.removedActors];
  const buildings = [...damage.floodedBuildings, ...damage.coveredBuildings];
  return {
    actors_data: new Set(actors.map(({ id }) => readId(id))),
    buildings: new Set(buildings.map(({ id }) => readId(id))),
    items: new Set(actors.flatMap((actor) => readList(actor.saved_items))),
    books: new Set(buildings.flatMap(({ books }) => readList(readRecord(books).list_books))),
  };
}

/** Returns the changes that unset each reference of `record` to a removed record. */
function clearReferences(
  record: GameRecord,
  references: readonly Reference[],
  removedIds: RemovedIds,
  worldTime: unknown,
): MemberChanges {
  const changes: Record<string, unknown> = {};
  for (const { field, target, historyField } of references) {
    if (removedIds[target]?.has(record[field])) {
      changes[field] = undefined;
      if (historyField !== undefined && historyField in record) {
        changes[historyField] = readList(record[historyField]).map((holder) => ({
          ...readRecord(holder),
          timestamp_end: readRecord(holder).timestamp_end ?? worldTime,
        }));
      }
    }
  }
  return changes;
}

export interface RecordChanges {
  /** The top-level lists that differ from those of the save. */
  readonly changedLists: MemberChanges;
  /** Every list after the removals and additions. */
  readonly records: RecordLists;
}

/** Applies `damage` to the records of `save` and appends `newRecords`. The others keep their bytes. */
export function* createRecordChanges(
  save: GameSave,
  damage: EditDamage,
  newRecords: Partial<RecordLists>,
): Task<RecordChanges> {
  const removedIds = listRemovedIds(damage);
  const isRemoved = (key: RecordListKey, { id }: GameRecord): boolean =>
    removedIds[key]?.has(id) ?? false;

  function* changeList(key: RecordListKey): Task<Uint8Array | undefined> {
    const records = save.records[key];
    const references = REFERENCES[key] ?? [];
    const changesByIndex = new Map<number, MemberChanges | 'removed'>();
    yield* runInBatches(records.length, RECORDS_PER_STEP, (startIndex, endIndex) => {
      for (let index = startIndex; index < endIndex; index++) {
        const record = records[index];
        const changes = {
          ...damage.movedActors.get(record),
          ...clearReferences(record, references, removedIds, save.mapStats.world_time),
        };
        if (isRemoved(key, record)) {
          changesByIndex.set(index, 'removed');
        } else if (Object.keys(changes).length > 0) {
          changesByIndex.set(index, changes);
        }
      }
    });
    const addedElements = (newRecords[key] ?? []).map(encodeJson);
    if (changesByIndex.size === 0 && addedElements.length === 0) {
      return undefined;
    }
    const elements = yield* splitElements(save.members.get(key)?.bytes);
    for (const [index, changes] of changesByIndex) {
      if (changes !== 'removed') {
        elements[index] = changeMembers(elements[index], changes);
        yield 1;
      }
    }
    const keptElements = elements.filter((_, index) => changesByIndex.get(index) !== 'removed');
    return joinElements([...keptElements, ...addedElements]);
  }

  const changedLists: Record<string, Uint8Array> = {};
  for (const [listIndex, key] of RECORD_LIST_KEYS.entries()) {
    const progress = listIndex / RECORD_LIST_KEYS.length;
    const listJson = yield* scaleProgress(changeList(key), progress, progress);
    if (listJson) {
      changedLists[key] = listJson;
    }
  }
  const records = createRecordLists((key) => [
    ...save.records[key].filter((record) => !isRemoved(key, record)),
    ...(newRecords[key] ?? []),
  ]);
  return { changedLists, records };
}
