import * as fc from 'fast-check';
import { getSquaredDistance } from '../../../src/world/geometry';
import {
  describeCapitalProblem,
  findCapitalProblem,
  findNearestCapitalSite,
  searchNearestCapitalSite,
} from '../../../src/world/kingdoms/capitalRules';
import { listKingdomProblems } from '../../../src/world/kingdoms/kingdomProblems';
import type { KingdomWorld } from '../../../src/world/kingdoms/kingdomWorld';
import { TownSurvey } from '../../../src/world/kingdoms/townSurvey';
import { getZone, getZoneCenter } from '../../../src/world/kingdoms/zones';
import type { WorldProject } from '../../../src/world/project/worldProject';
import {
  createKingdom,
  createLandProject,
  createPlayedWorld,
  fillArea,
  GRASS_KEY,
} from '../../fakes/testKingdoms';

function getRefusal(world: KingdomWorld, x: number, y: number) {
  const problem = findCapitalProblem(world, { x, y });
  return problem && describeCapitalProblem(problem);
}

function createIsland(width: number, height: number) {
  return fillArea(createLandProject({}, 'deep_ocean'), { x: 43, y: 45, width, height }, GRASS_KEY);
}

describe('a capital', () => {
  it.each(['deep_ocean', 'shallow_waters', 'shallow_waters:ice', 'lava0'])(
    'is refused on %s',
    (tileKey) => {
      expect(getRefusal(createLandProject({}, tileKey), 50, 50)).toBe('Capital must be on land');
    },
  );

  it('is refused on unbuildable land with the name of the tile', () => {
    expect(getRefusal(createLandProject({}, 'soil_low:tumor_low'), 50, 50)).toBe(
      'A town cannot be built on Tumor',
    );
  });

  it('fits on an island that holds just the two buildings', () => {
    expect(getRefusal(createIsland(7, 9), 46, 47)).toBeUndefined();
  });

  it.each([
    [6, 9],
    [7, 8],
  ])('is refused on an island of %i x %i cells', (width, height) => {
    expect(getRefusal(createIsland(width, height), 46, 47)).toMatch(/^Not enough open, flat land/);
  });

  it.each([
    [0, 0],
    [99, 0],
    [0, 99],
    [99, 99],
  ])('fits in the corner %i, %i of the map', (x, y) => {
    expect(getRefusal(createLandProject(), x, y)).toBeUndefined();
  });

  it('needs three zones of distance to another capital', () => {
    const project = createLandProject({ kingdoms: [createKingdom('Avalon', 44, 44)] });
    expect(getRefusal(project, 63, 44)).toBe('Too close to the capital of Avalon');
    expect(getRefusal(project, 64, 44)).toBeUndefined();
  });

  it('is refused in a zone that a city of the played save owns', () => {
    const project = createLandProject({ playedWorld: createPlayedWorld([13 * 2 + 1]) });
    expect(getRefusal(project, 12, 20)).toBe('A city from the game already owns this land');
  });
});

it('offers the nearer of two shores', () => {
  const project = fillArea(
    createLandProject(),
    { x: 24, y: 0, width: 56, height: 100 },
    'deep_ocean',
  );
  expect(findNearestCapitalSite(project, { x: 60, y: 52 })).toEqual({ x: 84, y: 52 });
});

it('finds the smallest island at every offset from the zone grid', () => {
  for (let offset = 0; offset < 64; offset++) {
    const island = { x: 91 - (offset % 8), y: 89 - Math.floor(offset / 8), width: 7, height: 9 };
    const project = fillArea(
      createLandProject({ width: 98, height: 98 }, 'deep_ocean'),
      island,
      GRASS_KEY,
    );

    expect(findNearestCapitalSite(project, { x: 0, y: 0 })).toBeDefined();
  }
});

it('searches land without room in many steps', () => {
  const project = createLandProject();
  for (let x = 0; x < project.width; x += 5) {
    fillArea(project, { x, y: 0, width: 1, height: project.height }, 'mountains');
  }

  expect([...searchNearestCapitalSite(project, { x: 50, y: 50 })].length).toBeGreaterThan(100);
});

describe('listKingdomProblems', () => {
  const pair = [createKingdom('Avalon', 20, 20), createKingdom('Brill', 70, 70)];
  const war = { a: 'Avalon', b: 'Brill', state: 'war' } as const;

  it('is empty for valid kingdoms', () => {
    expect(listKingdomProblems(createLandProject({ kingdoms: pair, relations: [war] }))).toEqual(
      [],
    );
  });

  const lake = { x: 10, y: 10, width: 20, height: 20 };
  const thirteenKingdoms = Array.from({ length: 13 }, (_, index) =>
    createKingdom(`K${index}`, (index % 4) * 24, Math.floor(index / 4) * 24),
  );
  const invalidProjects: [string, WorldProject][] = [
    ['is in Deep Ocean', fillArea(createLandProject({ kingdoms: pair }), lake, 'deep_ocean')],
    ['is on Hills', fillArea(createLandProject({ kingdoms: pair }), lake, 'hills')],
    [
      'too little open, flat land',
      { ...createIsland(3, 3), kingdoms: [createKingdom('A', 44, 46)] },
    ],
    ['outside the map', createLandProject({ kingdoms: [createKingdom('A', 100, 5)] })],
    [
      'too close to the capital of Avalon',
      createLandProject({ kingdoms: [...pair, createKingdom('C', 25, 25)] }),
    ],
    [
      'land of a city from the game',
      createLandProject({ kingdoms: [createKingdom('A')], playedWorld: createPlayedWorld() }),
    ],
    ['is taken', createLandProject({ kingdoms: [...pair, createKingdom(' AVALON', 70, 20)] })],
    ['over the limit', createLandProject({ kingdoms: thirteenKingdoms })],
    [
      'at war but in the same alliance',
      createLandProject({
        kingdoms: [...pair, createKingdom('C', 70, 20)],
        relations: [war, ...pair.map(({ id }) => ({ a: id, b: 'C', state: 'allied' as const }))],
      }),
    ],
  ];

  it.each(invalidProjects)('reports "%s" once, with a fix that removes it', (text, project) => {
    const problems = listKingdomProblems(project);
    expect(problems.map(({ message }) => message)).toEqual([expect.stringContaining(text)]);
    expect(listKingdomProblems({ ...project, ...problems[0].fix })).toEqual([]);
  });

  it('keeps a kingdom whose capital can move', () => {
    const [{ fixLabel, fix }] = listKingdomProblems(invalidProjects[0][1]);
    expect(fixLabel).toBe('Move capital');
    expect(fix.kingdoms?.map(({ id }) => id)).toEqual(['Avalon', 'Brill']);
  });

  it('removes a kingdom and its relations when the map has no room', () => {
    const [problem] = listKingdomProblems(
      createLandProject({ kingdoms: pair, relations: [war] }, 'deep_ocean'),
    );
    expect(problem.fix).toEqual({ kingdoms: [pair[1]], relations: [] });
  });
});

it('offers a zone as near as any that works, also for a cell outside the map', () => {
  const coordinate = fc.integer({ min: -20, max: 110 });
  const corner = fc.record({ x: fc.nat(80), y: fc.nat(80) });
  const zones = Array.from({ length: 12 * 12 }, (_, index) => ({
    x: index % 12,
    y: Math.floor(index / 12),
  }));
  fc.assert(
    fc.property(
      fc.array(corner, { minLength: 1, maxLength: 3 }),
      fc.record({ x: coordinate, y: coordinate }),
      (corners, cell) => {
        const project = createLandProject({ width: 96, height: 96 }, 'deep_ocean');
        corners.forEach((origin) =>
          fillArea(project, { ...origin, width: 16, height: 16 }, GRASS_KEY),
        );
        const getDistance = (zone: typeof cell) => getSquaredDistance(getZoneCenter(zone), cell);
        const survey = new TownSurvey(project);
        const validZones = zones.filter((zone) => survey.findLayout(zone));

        const nearestSite = findNearestCapitalSite(project, cell);

        expect(nearestSite && getDistance(getZone(nearestSite))).toBe(
          Math.min(...validZones.map(getDistance)),
        );
      },
    ),
    { numRuns: 40 },
  );
});
