import type { Kingdom } from '../../kingdoms/kingdom';
import type { KingdomWorld } from '../../kingdoms/kingdomWorld';
import { type Diplomacy, listAlliances, listWars } from '../../kingdoms/relations';
import { TownSurvey } from '../../kingdoms/townSurvey';
import { createAllianceRecord, createRelationRecord, createWarRecord } from './diplomacyRecords';
import { createKingdomPlan, type KingdomPlan } from './kingdomPlan';
import {
  type AllocateId,
  type CounterKey,
  type Counters,
  ID_COUNTER_BY_LIST,
  LIST_BY_STATISTIC,
  type KingdomListKey,
  type SaveRecord,
} from './recordLists';
import {
  createClanRecord,
  createCultureRecord,
  createKingdomRecord,
  createLanguageRecord,
  createSubspeciesRecord,
} from './societyRecords';
import { createActorRecords, createBuildingRecords, createCityRecord } from './townRecords';

export interface KingdomRecordContext {
  /** The height of the save's map in tiles, a multiple of 64. */
  readonly paddedHeight: number;
  /** The `mapStats` of a played save. A missing field has the game's default. */
  readonly mapStats?: Counters & { readonly world_time?: number };
  /** The top-level lists of a played save, whose ids are skipped even if a counter is too low. */
  readonly existingRecords?: Partial<Record<KingdomListKey, readonly { readonly id?: number }[]>>;
}

export interface KingdomRecords {
  /** To append to the top-level list of the same key. */
  readonly records: Record<KingdomListKey, SaveRecord[]>;
  /** To merge into `mapStats`: the id counters and totals that changed. Empty without kingdoms. */
  readonly counters: Counters;
}

function getFirstFreeId(context: KingdomRecordContext, listKey: KingdomListKey): number {
  return (context.existingRecords?.[listKey] ?? []).reduce(
    (freeId, { id = 0 }) => Math.max(freeId, id + 1),
    context.mapStats?.[ID_COUNTER_BY_LIST[listKey]] ?? 1,
  );
}

/** `project` must have no `listKingdomProblems`. Equal arguments give equal records. */
export function createKingdomRecords(
  project: KingdomWorld & Diplomacy,
  context: KingdomRecordContext,
): KingdomRecords {
  const { paddedHeight, mapStats } = context;
  const counters: Counters = {};
  const allocateId: AllocateId = (listKey) => {
    const id = counters[ID_COUNTER_BY_LIST[listKey]] ?? getFirstFreeId(context, listKey);
    counters[ID_COUNTER_BY_LIST[listKey]] = id + 1;
    return id;
  };

  const survey = new TownSurvey(project);
  const plans = project.kingdoms.map((kingdom) =>
    createKingdomPlan(kingdom, survey, allocateId, mapStats?.world_time ?? 0),
  );
  const getPlans = (kingdoms: readonly Kingdom[]): KingdomPlan[] =>
    kingdoms.map((kingdom) => plans[project.kingdoms.indexOf(kingdom)]);
  const wars = listWars(project).map(getPlans);
  const alliances = listAlliances(project).map((members) => ({
    id: allocateId('alliances'),
    members: getPlans(members),
  }));

  const records = {
    cities: plans.map((plan) => createCityRecord(plan, paddedHeight)),
    actors_data: plans.flatMap((plan) => createActorRecords(plan, paddedHeight)),
    buildings: plans.flatMap((plan) => createBuildingRecords(plan, paddedHeight)),
    kingdoms: plans.map((plan) =>
      createKingdomRecord(plan, alliances.find(({ members }) => members.includes(plan))?.id),
    ),
    clans: plans.map(createClanRecord),
    alliances: alliances.map(({ id, members }) => createAllianceRecord(id, members)),
    wars: wars.map((enemies) => createWarRecord(allocateId('wars'), enemies)),
    relations: wars.map((enemies) => createRelationRecord(allocateId('relations'), enemies)),
    cultures: plans.map(createCultureRecord),
    subspecies: plans.map(createSubspeciesRecord),
    languages: plans.map(createLanguageRecord),
  };

  for (const [key, listKey] of Object.entries(LIST_BY_STATISTIC) as [
    CounterKey,
    KingdomListKey,
  ][]) {
    if (records[listKey].length > 0) {
      counters[key] = (mapStats?.[key] ?? 0) + records[listKey].length;
    }
  }
  return { records, counters };
}
