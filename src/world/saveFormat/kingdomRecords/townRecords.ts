import type { CellRectangle } from '../../geometry';
import { countZones } from '../../kingdoms/zones';
import { flipRow } from '../flipRow';
import {
  createRulerHistory,
  type KingdomPlan,
  pickIndex,
  STARTING_POPULATION,
} from './kingdomPlan';
import type { SaveRecord } from './recordLists';

const PROFESSION = { citizen: 2, king: 3, leader: 4 };
const FEMALE_SEX = 1;
/** The game gives this head start in years to a creature that is placed as an adult. */
const ADULT_AGE_OVERGROWTH = 18;
const ACTORS_PER_ROW = 6;
const BUILDING_HEALTH = 1500;
const STARTING_RESOURCES = {
  wood: 100,
  stone: 60,
  gold: 30,
  common_metals: 20,
  berries: 60,
  bread: 60,
  meat: 40,
  wheat: 40,
};

export function createCityRecord(plan: KingdomPlan, paddedHeight: number): SaveRecord {
  const { kingdom, king, leader } = plan;
  return {
    equipment: {
      item_storage_weapons: [],
      item_storage_helmets: [],
      item_storage_armor: [],
      item_storage_boots: [],
      item_storage_rings: [],
      item_storage_amulets: [],
    },
    zones: plan.zones.map(({ x, y }) => ({ x, y: flipRow(y, countZones(paddedHeight)) })),
    past_rulers: createRulerHistory(plan, leader),
    total_leaders: 1,
    original_actor_asset: plan.race,
    kingdomID: kingdom.id,
    leaderID: leader.id,
    founder_id: king.id,
    founder_name: king.name,
    last_leader_id: leader.id,
    last_kingdom_id: kingdom.id,
    id_culture: plan.culture.id,
    id_language: plan.language.id,
    joined: STARTING_POPULATION,
    renown: 1,
    ...plan.city,
    created_time: plan.time,
  };
}

/** The actors stand in two rows on the stockpile, which is known to be land, and their sexes alternate. */
export function createActorRecords(plan: KingdomPlan, paddedHeight: number): SaveRecord[] {
  const { template } = plan;
  const { stockpile } = plan.layout;
  const members = [
    { profession: PROFESSION.king, identity: plan.king },
    { profession: PROFESSION.leader, identity: plan.leader },
    ...plan.citizenIds.map((id) => ({ profession: PROFESSION.citizen, identity: { id } })),
  ];
  const firstRowIndex = stockpile.y + stockpile.height - members.length / ACTORS_PER_ROW;
  return members.map(({ profession, identity }, index) => ({
    x: stockpile.x + (index % ACTORS_PER_ROW),
    y: flipRow(firstRowIndex + Math.floor(index / ACTORS_PER_ROW), paddedHeight),
    profession,
    saved_traits: template.birthTraits,
    cityID: plan.city.id,
    civ_kingdom_id: plan.kingdom.id,
    ...(index % 2 === 1 && { sex: FEMALE_SEX }),
    head: pickIndex(plan, template.headCount),
    culture: plan.culture.id,
    ...(profession === PROFESSION.king && { clan: plan.clan.id }),
    subspecies: plan.subspecies.id,
    language: plan.language.id,
    asset_id: plan.race,
    age_overgrowth: ADULT_AGE_OVERGROWTH,
    nutrition: 100,
    happiness: 80,
    stamina: 100,
    mana: 40,
    phenotype_index: template.phenotypeIndex,
    health: 100,
    ...identity,
    created_time: plan.time,
  }));
}

export function createBuildingRecords(plan: KingdomPlan, paddedHeight: number): SaveRecord[] {
  /** The game positions a building by the middle of the bottom row of its footprint. */
  const createBuilding = (
    id: number,
    assetId: string,
    area: CellRectangle,
    fields = {},
  ): SaveRecord => ({
    mainX: area.x + Math.floor(area.width / 2),
    mainY: flipRow(area.y + area.height - 1, paddedHeight),
    asset_id: assetId,
    cityID: plan.city.id,
    ...fields,
    frameID: 0,
    health: BUILDING_HEALTH,
    id,
    created_time: plan.time,
  });
  const savedResources = Object.entries(STARTING_RESOURCES).map(([id, amount]) => ({ id, amount }));
  return [
    createBuilding(plan.stockpileId, 'stockpile', plan.layout.stockpile, {
      resources: { saved_resources: savedResources },
    }),
    createBuilding(plan.bonfireId, 'bonfire', plan.layout.bonfire),
  ];
}
