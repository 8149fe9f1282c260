import { type Point, isInsideGrid } from '../geometry';
import { getZoneCenter, countZones } from '../kingdoms/zones';
import { ageCycleSchema } from '../mods/ages';
import { selectKnownSwitches } from '../mods/worldRules';
import type { GameKingdom, PlayedWorld } from '../project/playedWorld';
import { MAXIMUM_NAME_LENGTH } from '../project/worldProject';
import { truncateText } from '../text';
import type { GridSize } from '../tileGrid';
import { flipRow } from './flipRow';
import {
  type GameRecord,
  hasPositionedRecords,
  readInteger,
  readList,
  readRecord,
  readText,
} from './gameRecords';
import type { GameSave } from './gameSave';
import { readLaws } from './worldLaws';

const FALLBACK_WORLD_NAME = 'Imported World';
const SPACE_OR_CONTROL = /[\s\0-\x1f]+/g;
const FALLBACK_KINGDOM_NAME = 'Unnamed kingdom';

function readName(value: unknown, fallbackName: string): string {
  const name = readText(value).replace(SPACE_OR_CONTROL, ' ').trim();
  return truncateText(name, MAXIMUM_NAME_LENGTH) || fallbackName;
}

/** Returns the save's name as a valid project name. */
export function readWorldName({ mapStats }: GameSave): string {
  return readName(mapStats.name, FALLBACK_WORLD_NAME);
}

/** Returns the zones of `city` that are inside the map, with row 0 at the top. */
function listZones(city: GameRecord | undefined, { width, height }: GridSize): Point[] {
  const sizeInZones = { width: countZones(width), height: countZones(height) };
  return readList(city?.zones)
    .map(readRecord)
    .map(({ x, y }) => ({ x: readInteger(x), y: flipRow(readInteger(y), sizeInZones.height) }))
    .filter((zone) => isInsideGrid(sizeInZones, zone));
}

function listKingdoms({ records, terrain }: GameSave): GameKingdom[] {
  const citiesById = new Map(records.cities.map((city) => [city.id, city]));
  const populationById = new Map<unknown, number>();
  for (const { civ_kingdom_id: kingdomId } of records.actors_data) {
    populationById.set(kingdomId, (populationById.get(kingdomId) ?? 0) + 1);
  }
  return records.kingdoms.map((kingdom) => {
    // A city has no position, and lists the zone of its founding first.
    const capitalZones = listZones(citiesById.get(kingdom.capitalID), terrain);
    return {
      name: readName(kingdom.name, FALLBACK_KINGDOM_NAME),
      speciesId: readName(kingdom.original_actor_asset, ''),
      colorId: readInteger(kingdom.color_id),
      bannerBackgroundId: readInteger(kingdom.banner_background_id),
      bannerIconId: readInteger(kingdom.banner_icon_id),
      population: populationById.get(kingdom.id) ?? 0,
      capital: capitalZones.length > 0 ? getZoneCenter(capitalZones[0]) : undefined,
    };
  });
}

export function readPlayedWorld(save: GameSave): PlayedWorld {
  const { records, terrain, mapStats } = save;
  const columnCount = countZones(terrain.width);
  const zones = records.cities.flatMap((city) => listZones(city, terrain));
  return {
    hasRecords: hasPositionedRecords(records),
    kingdoms: listKingdoms(save),
    occupiedZones: [...new Set(zones.map(({ x, y }) => y * columnCount + x))],
    laws: selectKnownSwitches(readLaws(save.lawEntries)),
    ageCycle: ageCycleSchema.safeParse(mapStats.world_ages_slots).data,
  };
}
