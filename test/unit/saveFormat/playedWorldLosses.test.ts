import { createKingdom } from '../../fakes/testKingdoms';
import { exportDocument, importPlayedWorld, listLosses } from './playedWorldFixtures';
import { paintSquare } from './projectEdits';
import { listSaveProblems } from './saveChecks';
import { createOceanProject } from './worldZipFixtures';

describe('a flood in a played world', () => {
  it('has no losses without an edit, or in another world', async () => {
    expect([listLosses(await importPlayedWorld()), listLosses(createOceanProject())]).toEqual([
      [],
      [],
    ]);
  });

  it('moves a creature to the nearest land', async () => {
    const project = paintSquare(await importPlayedWorld(), 'lava0', 10, 116, 2);

    const { actors_data: actors } = await exportDocument(project);

    expect(Math.hypot(Number(actors[0].x) - 10, Number(actors[0].y) - 10)).toBe(1);
    expect(actors[0]).not.toMatchObject({ x: 11 });
    expect(actors[0]).not.toMatchObject({ y: 11 });
    expect(listLosses(project)).toEqual([
      '1 creature is in the flood and will move to the nearest land.',
    ]);
  });

  it('removes what is far from land, with its belongings and the references to it', async () => {
    const document = await exportDocument(
      paintSquare(await importPlayedWorld(), 'deep_ocean', 0, 105, 23),
    );

    expect(document).toMatchObject({
      actors_data: [{ id: 11 }, { id: 12 }],
      buildings: [{ id: 22 }],
      items: [{ id: 2 }],
      books: [{ id: 2 }],
      kingdoms: [{ past_rulers: [{ id: 10, timestamp_end: 600.5 }] }],
      mapStats: { population: 2 },
    });
    expect(listSaveProblems(document)).toEqual([]);
  });

  it('counts a tree on the land of a city as a tree, and an abandoned house as a building', async () => {
    const project = await importPlayedWorld({
      buildings: [
        { id: 1, asset_id: 'swamp_tree', mainX: 20, mainY: 12, cityID: 4 },
        { id: 2, asset_id: 'mineral_stone', mainX: 21, mainY: 12, cityID: 4 },
        { id: 3, asset_id: 'house_orc_0', mainX: 24, mainY: 12 },
      ],
    });

    expect(listLosses(paintSquare(project, 'deep_ocean', 20, 112, 5))).toEqual([
      '1 building is flooded and will be removed.',
      '2 trees, plants or rocks are flooded and will be removed.',
    ]);
  });

  it('lists what is removed', async () => {
    expect(listLosses(paintSquare(await importPlayedWorld(), 'deep_ocean', 0, 0, 128))).toEqual([
      '2 buildings are flooded and will be removed.',
      '1 tree, plant or rock is flooded and will be removed.',
      '1 book will be lost with its building.',
      '2 creatures are too far from land and will be removed with what they carry.',
      'Aldermark will lose its ruler.',
    ]);
  });
});

describe('a new town in a played world', () => {
  const FOREST_SIDE_LENGTH = 24;
  const FOOTPRINT_CELL_COUNT = 7 * 6 + 5 * 3;

  /** Every cell of the town's nine zones has a tree. */
  async function createForestTown() {
    const buildings = Array.from({ length: FOREST_SIDE_LENGTH ** 2 }, (_, index) => ({
      id: 100 + index,
      asset_id: 'tree_green_1',
      mainX: 48 + (index % FOREST_SIDE_LENGTH),
      mainY: 80 + Math.floor(index / FOREST_SIDE_LENGTH),
    }));
    const project = await importPlayedWorld({ buildings, actors_data: [] });
    return { ...project, kingdoms: [createKingdom('Sylvan', 60, 36)] };
  }

  it.each([
    ['stockpile', 3, 5],
    ['bonfire', 2, 2],
  ])('has no tree on the footprint of its %s', async (assetId, sideReach, topReach) => {
    const { buildings } = await exportDocument(await createForestTown());

    const [building] = buildings.filter((record) => record.asset_id === assetId);
    const overlappingBuildings = buildings.filter(({ mainX, mainY }) => {
      const offsetY = Number(mainY) - Number(building.mainY);
      const offsetX = Number(mainX) - Number(building.mainX);
      return Math.abs(offsetX) <= sideReach && offsetY >= 0 && offsetY <= topReach;
    });
    expect(overlappingBuildings).toEqual([building]);
  });

  it('keeps every other tree', async () => {
    const { buildings } = await exportDocument(await createForestTown());

    expect(buildings.filter((record) => record.asset_id === 'tree_green_1')).toHaveLength(
      FOREST_SIDE_LENGTH ** 2 - FOOTPRINT_CELL_COUNT,
    );
  });

  it('lists what is removed', async () => {
    expect(listLosses(await createForestTown())).toEqual([
      `${FOOTPRINT_CELL_COUNT} trees, plants or rocks are in the way of a new town and will be removed.`,
    ]);
  });
});
