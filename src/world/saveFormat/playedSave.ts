import type { RuleMod } from '../mods/ruleMod';
import { computeWorldRules } from '../mods/worldRules';
import type { WorldProject } from '../project/worldProject';
import { scaleProgress, type Task } from '../task';
import type { PaddedGrid } from './chunks';
import { assessEditDamage } from './editDamage';
import { createRecordLists, readInteger } from './gameRecords';
import { type GameSave, parseGameSave } from './gameSave';
import { createKingdomRecords, type KingdomRecords } from './kingdomRecords/createKingdomRecords';
import { createAgeChanges } from './mapStats';
import { readWorldName } from './playedWorldReading';
import { joinMembers, splitMembers } from './rawJson';
import { createRecordChanges } from './recordChanges';
import type { EncodedSave } from './saveMetadata';
import { createTerrainChanges } from './terrainChanges';
import { changeWorldLaws } from './worldLaws';

function createNewKingdoms(
  project: WorldProject,
  save: GameSave,
  paddedHeight: number,
): KingdomRecords {
  const numberEntries = Object.entries(save.mapStats).filter(
    (entry): entry is [string, number] => typeof entry[1] === 'number',
  );
  return createKingdomRecords(project, {
    paddedHeight,
    mapStats: Object.fromEntries(numberEntries),
    existingRecords: createRecordLists((key) =>
      save.records[key].map(({ id }) => ({ id: readInteger(id) })),
    ),
  });
}

/** Writes the project's changes into `sourceSave`. Every other value keeps its bytes. */
export function* encodePlayedSave(
  project: WorldProject,
  sourceSave: Uint8Array,
  grid: PaddedGrid,
  mods: readonly RuleMod[],
): Task<EncodedSave> {
  const save = yield* scaleProgress(parseGameSave(sourceSave), 0, 0.75);
  const terrainChanges = yield* scaleProgress(createTerrainChanges(save, grid), 0.75, 0.8);
  const damage = yield* scaleProgress(assessEditDamage(save, project, grid), 0.8, 0.85);
  const newKingdoms = createNewKingdoms(project, save, grid.height);
  const { changedLists, records } = yield* scaleProgress(
    createRecordChanges(save, damage, newKingdoms.records),
    0.85,
    1,
  );
  const rules = computeWorldRules({ base: project.playedWorld, mods, ageCycle: project.ageCycle });
  const worldLaws = yield* scaleProgress(changeWorldLaws(save, rules.changedLaws), 1, 1);

  const statMembers = yield* scaleProgress(splitMembers(save.members.get('mapStats')?.bytes), 1, 1);
  const isPopulationChanged = damage.removedActors.size > 0 && 'population' in save.mapStats;
  const mapStatsJson = joinMembers(statMembers, {
    ...(project.name === readWorldName(save) ? {} : { name: project.name }),
    ...createAgeChanges(save.mapStats, rules),
    ...newKingdoms.counters,
    ...(isPopulationChanged ? { population: records.actors_data.length } : {}),
  });
  yield 1;
  return {
    jsonBytes: joinMembers(save.members, {
      mapStats: mapStatsJson,
      worldLaws,
      ...terrainChanges,
      ...changedLists,
    }),
    saveVersion: readInteger(save.document.saveVersion),
    mapStatsJson,
    deathCount: readInteger(save.mapStats.deaths),
    records,
  };
}
