import {
  type GameRecord,
  readInteger,
  readList,
  readRecord,
} from '../../../src/world/saveFormat/gameRecords';
import type { SaveDocument } from '../../../src/world/saveFormat/saveDocument';

const COUNTER_BY_LIST = {
  actors_data: 'id_unit',
  buildings: 'id_building',
  kingdoms: 'id_kingdom',
  cities: 'id_city',
  cultures: 'id_culture',
  clans: 'id_clan',
  wars: 'id_war',
  subspecies: 'id_subspecies',
  languages: 'id_language',
  alliances: 'id_alliance',
  relations: 'id_diplomacy',
};

/** Each is a list, a field that holds one id or several, and the list that has those ids. */
const REFERENCES = [
  'kingdoms kingID actors_data',
  'kingdoms capitalID cities',
  'kingdoms royal_clan_id clans',
  'kingdoms allianceID alliances',
  'cities kingdomID kingdoms',
  'cities leaderID actors_data',
  'actors_data cityID cities',
  'actors_data civ_kingdom_id kingdoms',
  'actors_data subspecies subspecies',
  'actors_data culture cultures',
  'actors_data language languages',
  'actors_data clan clans',
  'actors_data lover actors_data',
  'actors_data homeBuildingID buildings',
  'actors_data saved_items items',
  'buildings cityID cities',
  'clans chief_id actors_data',
  'armies id_captain actors_data',
  'alliances kingdoms kingdoms',
].map((text) => text.split(' '));

function getRecords(document: SaveDocument, key: string) {
  return readList(readRecord(document)[key]) as GameRecord[];
}

function* checkIds(document: SaveDocument) {
  for (const [key, counter] of Object.entries(COUNTER_BY_LIST)) {
    const ids = getRecords(document, key).map(({ id }) => readInteger(id));
    const nextId = readInteger(readRecord(document.mapStats)[counter], 1);
    if (new Set(ids).size < ids.length || ids.some((id) => id >= nextId)) {
      yield `${key} has an id twice, or one that reaches ${counter}`;
    }
  }
  for (const [key, field, targetKey] of REFERENCES) {
    const targetIds = new Set(getRecords(document, targetKey).map(({ id }) => id));
    if (
      getRecords(document, key)
        .flatMap((record) => record[field] ?? [])
        .some((id) => !targetIds.has(id))
    ) {
      yield `${key}.${field} names no record of ${targetKey}`;
    }
  }
}

function getTileId({ tileMap, tileArray, tileAmounts }: SaveDocument, x: number, y: number) {
  let runEnd = 0;
  return tileMap[tileArray[y][tileAmounts[y].findIndex((length) => (runEnd += length) > x)]];
}

function* checkCities(document: SaveDocument) {
  const cityIdByZone = new Map<string, unknown>();
  for (const city of document.cities) {
    for (const { x, y } of readList(city.zones).map(readRecord)) {
      const zone = `${readInteger(x)},${readInteger(y)}`;
      if (cityIdByZone.has(zone)) {
        yield `zone ${zone} has two cities`;
      }
      cityIdByZone.set(zone, city.id);
    }
  }
  for (const { cityID, mainX, mainY } of document.buildings.filter((record) => record.cityID)) {
    const [x, y] = [readInteger(mainX), readInteger(mainY)];
    const isOnWater = /^(deep_ocean|close_ocean|shallow_waters)/.test(getTileId(document, x, y));
    if (isOnWater || cityIdByZone.get(`${x >> 3},${y >> 3}`) !== cityID) {
      yield `the building at ${x},${y} is on water or outside its city`;
    }
  }
}

/** Returns each broken id, reference, zone or building position of a save. */
export function listSaveProblems(document: SaveDocument) {
  return [...checkIds(document), ...checkCities(document)];
}
