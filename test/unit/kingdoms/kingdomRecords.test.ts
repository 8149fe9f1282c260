import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { inflateSync } from 'node:zlib';
import { z } from 'zod';
import { listKingdomProblems } from '../../../src/world/kingdoms/kingdomProblems';
import { addKingdoms } from '../../../src/world/kingdoms/placeKingdoms';
import { spreadCapitals } from '../../../src/world/kingdoms/spreadCapitals';
import type { WorldProject } from '../../../src/world/project/worldProject';
import {
  createKingdomRecords,
  type KingdomRecordContext,
} from '../../../src/world/saveFormat/kingdomRecords/createKingdomRecords';
import {
  ID_COUNTER_BY_LIST,
  type KingdomListKey,
  type SaveRecord,
} from '../../../src/world/saveFormat/kingdomRecords/recordLists';
import { runTaskSync } from '../../../src/world/task';
import { canHoldTown } from '../../../src/world/tiles/settlement';
import { TILES } from '../../../src/world/tiles/tileCatalog';
import {
  createIdGenerator,
  createKingdom,
  createLandProject,
  createPlayedWorld,
  fillArea,
} from '../../fakes/testKingdoms';

const SAMPLE_DIRECTORY = z.string().optional().parse(process.env.SAMPLE_SAVES_DIRECTORY);
const PADDED_HEIGHT = 128;
const KINGDOMS = [
  createKingdom('Avalon', 20, 20, { bannerId: 5 + 88 * (3 + 8 * 6) }),
  createKingdom('Brill', 70, 20, { race: 'orc' }),
  createKingdom('Cairn', 20, 70, { race: 'elf' }),
];
const PROJECT = createLandProject({
  kingdoms: KINGDOMS,
  relations: [
    { a: 'Cairn', b: 'Avalon', state: 'allied' },
    { a: 'Brill', b: 'Avalon', state: 'war' },
  ],
});

function createRecords(project: WorldProject, context: Partial<KingdomRecordContext> = {}) {
  return createKingdomRecords(project, { paddedHeight: PADDED_HEIGHT, ...context });
}

/** Returns the cells of a building in the game's axes, from its reach sideways and upwards. */
function listFootprint({ asset_id, mainX, mainY }: SaveRecord) {
  const [sideReach, upwardReach] = asset_id === 'stockpile' ? [3, 5] : [2, 2];
  const width = 2 * sideReach + 1;
  return Array.from({ length: width * (upwardReach + 1) }, (_, index) => ({
    x: Number(mainX) - sideReach + (index % width),
    y: Number(mainY) + Math.floor(index / width),
  }));
}

it('writes the name, race and banner of a kingdom', () => {
  expect(createRecords(PROJECT).records.kingdoms[0]).toMatchObject({
    name: 'Avalon',
    original_actor_asset: 'human',
    color_id: 5,
    banner_icon_id: 3,
    banner_background_id: 6,
  });
});

it('links the king, the royal clan and the leader', () => {
  const { kingdoms, cities, clans, actors_data } = createRecords(PROJECT).records;
  const findActor = (actorId: unknown) => actors_data.find(({ id }) => id === actorId);
  const membership = { civ_kingdom_id: kingdoms[1].id, cityID: cities[1].id, asset_id: 'orc' };
  expect(findActor(kingdoms[1].kingID)).toMatchObject({
    ...membership,
    profession: 3,
    clan: clans[1].id,
  });
  expect(findActor(cities[1].leaderID)).toMatchObject({ ...membership, profession: 4 });
  expect(clans[1]).toMatchObject({ id: kingdoms[1].royal_clan_id, chief_id: kingdoms[1].kingID });
});

it('gives a kingdom five adult citizens of each sex', () => {
  const citizens = createRecords(PROJECT).records.actors_data.filter(
    (actor) => actor.cityID === 1 && actor.profession === 2 && actor.age_overgrowth === 18,
  );
  expect([undefined, 1].map((value) => citizens.filter(({ sex }) => sex === value).length)).toEqual(
    [5, 5],
  );
});

it('counts zone rows from the bottom of the padded map', () => {
  expect(createRecords(PROJECT).records.cities[0].zones).toHaveProperty([0], { x: 2, y: 13 });
});

it('adapts the subspecies to every biome in its zones', () => {
  const project = createLandProject({ kingdoms: [KINGDOMS[0]] }, 'soil_low:corrupted_low');
  fillArea(project, { x: 28, y: 20, width: 2, height: 2 }, 'soil_high:desert_high');
  const [subspecies] = createRecords(project).records.subspecies;
  expect(subspecies.biome_variant).toBe('biome_corrupted');
  expect(subspecies.saved_traits).toEqual(
    expect.arrayContaining(['adaptation_corruption', 'adaptation_desert']),
  );
});

it('writes an alliance on the group and on its members', () => {
  const { alliances, kingdoms } = createRecords(PROJECT).records;
  expect(alliances).toMatchObject([{ id: 1, kingdoms: [1, 3] }]);
  expect(kingdoms.map(({ allianceID }) => allianceID)).toEqual([1, undefined, 1]);
});

it('writes a war and its relation', () => {
  expect(createRecords(PROJECT).records).toMatchObject({
    wars: [{ list_attackers: [1], list_defenders: [2], main_attacker: 1, main_defender: 2 }],
    relations: [{ rel_id: '1_2', kingdom1_id: 1, kingdom2_id: 2 }],
  });
});

it('changes no counter without kingdoms', () => {
  expect(createRecords(createLandProject()).counters).toEqual({});
});

it('continues the ids, totals and time of a played save, past a counter that is too low', () => {
  const { records, counters } = createRecords(PROJECT, {
    mapStats: { id_kingdom: 25, id_city: 2, kingdomsCreated: 24, world_time: 900.5 },
    existingRecords: { cities: [{ id: 32 }] },
  });
  expect(records.kingdoms[0]).toMatchObject({ id: 25, capitalID: 33, created_time: 900.5 });
  expect(counters).toMatchObject({ id_kingdom: 28, id_city: 36, kingdomsCreated: 27 });
});

it('sets each counter to the next unused id', () => {
  const { records, counters } = createRecords(PROJECT);
  for (const [listKey, counterKey] of Object.entries(ID_COUNTER_BY_LIST)) {
    const ids = records[listKey as KingdomListKey].map(({ id }) => id);
    expect([...ids, counters[counterKey]]).toEqual(
      Array.from({ length: ids.length + 1 }, (_, index) => index + 1),
    );
  }
});

it('puts every building and actor on buildable cells in free zones of its own city', () => {
  const patch = fc.record({
    x: fc.nat(69),
    y: fc.nat(69),
    width: fc.nat(40),
    height: fc.nat(40),
    tileKey: fc.constantFrom('deep_ocean', 'mountains', 'sand'),
  });
  const side = fc.integer({ min: 70, max: PADDED_HEIGHT });
  fc.assert(
    fc.property(
      side,
      side,
      fc.array(patch, { maxLength: 30 }),
      fc.array(fc.nat(80)),
      (width, height, patches, occupiedZones) => {
        const land = createLandProject({
          width,
          height,
          playedWorld: createPlayedWorld(occupiedZones),
        });
        patches.forEach((area) => fillArea(land, area, area.tileKey));
        const capitals = runTaskSync(spreadCapitals(land, 12));
        const project = addKingdoms(land, capitals.length, createIdGenerator());
        expect(listKingdomProblems(project)).toEqual([]);

        const { cities, buildings, actors_data } = createRecords(project).records;
        const getZoneIndex = (x: number, y: number) =>
          (PADDED_HEIGHT / 8 - 1 - y) * Math.ceil(width / 8) + x;
        const zoneEntries = cities.flatMap(({ id, zones }) =>
          (zones as { x: number; y: number }[]).map(
            ({ x, y }) => [getZoneIndex(x, y), id] as const,
          ),
        );
        const cityIdByZone = new Map(zoneEntries);
        expect(cityIdByZone.size).toBe(zoneEntries.length);
        expect(occupiedZones.filter((zoneIndex) => cityIdByZone.has(zoneIndex))).toEqual([]);

        const builtCells = buildings.flatMap((building) =>
          listFootprint(building).map((cell) => ({ ...cell, cityId: building.cityID })),
        );
        expect(new Set(builtCells.map(({ x, y }) => `${x},${y}`)).size).toBe(builtCells.length);
        const actorCells = actors_data.map(({ x, y, cityID }) => ({
          x: Number(x),
          y: Number(y),
          cityId: cityID,
        }));
        const invalidCells = [...builtCells, ...actorCells].filter(
          ({ x, y, cityId }) =>
            x < 0 ||
            x >= width ||
            !canHoldTown(TILES[project.tiles[(PADDED_HEIGHT - 1 - y) * width + x]]) ||
            cityIdByZone.get(getZoneIndex(x >> 3, y >> 3)) !== cityId,
        );
        expect(invalidCells).toEqual([]);
      },
    ),
    { numRuns: 40 },
  );
});

(SAMPLE_DIRECTORY ? describe : describe.skip)('against game-written saves', () => {
  function readGameRecords(listKey: KingdomListKey) {
    return ['v17-human-kingdom', 'v17-orc-kingdom-wars'].flatMap((name) => {
      const bytes = readFileSync(path.join(SAMPLE_DIRECTORY ?? '', name, 'map.wbox'));
      return (JSON.parse(inflateSync(bytes).toString()) as Record<string, SaveRecord[]>)[listKey];
    });
  }

  /** These accumulate in play, so a record that was just founded lacks them. */
  const HISTORY_FIELD_PATTERN =
    /^(past_names|motto|custom_name|name_culture_id|total_(deaths|births|kills)|deaths_.*)$/;

  it.each([
    'kingdoms',
    'cities',
    'clans',
    'cultures',
    'languages',
    'subspecies',
    'actors_data',
    'buildings',
  ] as const)('%s has every field that the game always writes, and no unknown one', (listKey) => {
    const gameRecords = readGameRecords(listKey);
    const gameFields = [...new Set(gameRecords.flatMap((record) => Object.keys(record)))];
    const requiredFields = gameFields.filter(
      (field) =>
        !HISTORY_FIELD_PATTERN.test(field) && gameRecords.every((record) => field in record),
    );
    for (const record of createRecords({ ...PROJECT, relations: [] }).records[listKey]) {
      expect(gameFields).toEqual(expect.arrayContaining(Object.keys(record)));
      expect(Object.keys(record)).toEqual(expect.arrayContaining(requiredFields));
    }
  });
});
