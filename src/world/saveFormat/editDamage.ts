import { runInBatches } from '../batches';
import { type CellRectangle, containsPoint } from '../geometry';
import { listCapitalZones } from '../kingdoms/capitalRules';
import type { KingdomWorld } from '../kingdoms/kingdomWorld';
import { TownSurvey } from '../kingdoms/townSurvey';
import { scaleProgress, type Task } from '../task';
import type { PaddedGrid } from './chunks';
import { flipRow } from './flipRow';
import { assessFloodDamage, type FloodDamage } from './floodDamage';
import { type GameRecord, readInteger } from './gameRecords';
import type { GameSave } from './gameSave';
import { RECORDS_PER_STEP } from './stepSizes';

/** The records of a played save that the edits remove or move. */
export interface EditDamage extends FloodDamage {
  /** Those on the footprint of a new stockpile or bonfire, where no game-written save has any. */
  readonly coveredBuildings: ReadonlySet<GameRecord>;
}

/** A capital without room for a town has no footprints. */
function listTownFootprints(world: KingdomWorld): CellRectangle[] {
  const survey = new TownSurvey(world);
  return listCapitalZones(world).flatMap((zone) => {
    const layout = survey.findLayout(zone);
    return layout ? [layout.stockpile, layout.bonfire] : [];
  });
}

/** `grid` is the padded terrain of `world`. It must have the size of `save` if that has records. */
export function* assessEditDamage(
  save: GameSave,
  world: KingdomWorld,
  grid: PaddedGrid,
): Task<EditDamage> {
  const floodDamage = yield* scaleProgress(assessFloodDamage(save, grid), 0, 0.8);
  const footprints = listTownFootprints(world);
  const { buildings } = save.records;
  const coveredBuildings = new Set<GameRecord>();
  const search = runInBatches(buildings.length, RECORDS_PER_STEP, (startIndex, endIndex) => {
    for (const building of buildings.slice(startIndex, endIndex)) {
      const x = readInteger(building.mainX);
      const y = flipRow(readInteger(building.mainY), grid.height);
      if (footprints.some((footprint) => containsPoint(footprint, { x, y }))) {
        coveredBuildings.add(building);
      }
    }
  });
  yield* scaleProgress(search, 0.8, 1);
  return { ...floodDamage, coveredBuildings };
}
