import { deflateSync } from 'node:zlib';

/** Spellings that `JSON.parse` followed by `JSON.stringify` would change. */
export const FRAGILE_JSON =
  '{"big":9007199254740993,"whole":2340.0,"tiny":1E-05,"huge":1e999,"zero":-0,"b":"\\u00e9,]}\\\\","2":1,"1":[]}';

const FRAGILE_MARKER = 'fragile';
const ROW_COUNT = 128;

/**
 * A save of 128 x 128 tiles in the game's structure. Columns 0 to 3 have a mod's tile, 4 to 95 are
 * grass and the rest is ocean. One kingdom has a city in the bottom left, at x and y 8 to 23.
 */
export function createPlayedDocument() {
  const member = { asset_id: 'human', cityID: 4, civ_kingdom_id: 3 };
  return {
    saveVersion: 17,
    width: 2,
    height: 2,
    mod_state: FRAGILE_MARKER,
    mapStats: {
      name: 'Old Empire',
      custom_data: FRAGILE_MARKER,
      world_time: 600.5,
      world_age_id: 'age_moon',
      world_age_slot_index: 1,
      current_age_progress: 0.5,
      world_ages_slots: ['age_hope', 'age_moon', ...Array<string>(6).fill('age_sun')],
      population: 3,
      id_unit: 50,
      id_building: 30,
      id_kingdom: 9,
      id_city: 5,
      id_clan: 2,
    },
    worldLaws: {
      list: [
        { name: 'world_law_hunger', extra: FRAGILE_MARKER },
        { name: 'world_law_rebellions', boolVal: false },
        { name: 'modded_law', boolVal: false },
      ],
    },
    tileMap: ['soil_low:modded_low', 'soil_low:grass_low', 'deep_ocean'],
    tileArray: Array<number[]>(ROW_COUNT).fill([0, 1, 2]),
    tileAmounts: Array<number[]>(ROW_COUNT).fill([4, 92, 32]),
    frozen_tiles: [5, 6],
    cities: [
      {
        id: 4,
        kingdomID: 3,
        leaderID: 11,
        zones: [
          { x: 1, y: 1 },
          { x: 2, y: 1 },
          { x: 1, y: 2 },
          { x: 2, y: 2 },
        ],
      },
    ],
    actors_data: [
      { id: 10, ...member, x: 10, y: 10, clan: 1, lover: 11, saved_items: [1] },
      { id: 11, ...member, x: 22, y: 22, lover: 10, homeBuildingID: 20, extra: FRAGILE_MARKER },
      { id: 12, asset_id: 'crab', x: 120 },
    ],
    buildings: [
      { id: 20, asset_id: 'library', mainX: 12, mainY: 12, cityID: 4, books: { list_books: [1] } },
      { id: 21, asset_id: 'tree_green_1', mainX: 5 },
      { id: 22, asset_id: 'stockpile', mainX: 22, mainY: 23, cityID: 4 },
    ],
    kingdoms: [
      {
        id: 3,
        name: 'Aldermark',
        original_actor_asset: 'human',
        kingID: 10,
        capitalID: 4,
        royal_clan_id: 1,
        color_id: 7,
        past_rulers: [{ id: 10, name: 'Aldric', timestamp_ago: 1 }],
      },
    ],
    clans: [{ id: 1, chief_id: 10 }],
    books: [{ id: 1 }, { id: 2 }],
    items: [{ id: 1 }, { id: 2 }],
  };
}

export function formatPlayedSaveText(overrides: object = {}): string {
  return JSON.stringify({ ...createPlayedDocument(), ...overrides }).replaceAll(
    `"${FRAGILE_MARKER}"`,
    FRAGILE_JSON,
  );
}

/** Returns the bytes of a map.wbox. `overrides` replaces top-level values. */
export function createPlayedSaveFile(overrides: object = {}): Buffer {
  return deflateSync(formatPlayedSaveText(overrides));
}
