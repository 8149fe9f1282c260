import * as fc from 'fast-check';
import { getSquaredDistance } from '../../../src/world/geometry';
import { BANNER_COLORS, decodeBanner, encodeBanner } from '../../../src/world/kingdoms/banner';
import { RACE_IDS } from '../../../src/world/kingdoms/kingdom';
import {
  createKingdomNameSchema,
  suggestKingdomName,
} from '../../../src/world/kingdoms/kingdomNames';
import { getCapital } from '../../../src/world/kingdoms/kingdomWorld';
import { addKingdoms, placeKingdoms } from '../../../src/world/kingdoms/placeKingdoms';
import type { WorldProject } from '../../../src/world/project/worldProject';
import { createRandom } from '../../../src/world/random';
import {
  createIdGenerator,
  createKingdom,
  createLandProject,
  createPlayedWorld,
  fillArea,
  GRASS_KEY,
} from '../../fakes/testKingdoms';

function getPlacedKingdoms(project: WorldProject, count: number) {
  return addKingdoms(project, count, createIdGenerator()).kingdoms;
}

describe('addKingdoms', () => {
  const largeSize = { width: 256, height: 256 };

  it.each([2, 5, 12])('gives each of %i kingdoms at least half the land of any other', (count) => {
    const capitals = getPlacedKingdoms(createLandProject(largeSize), count).map(getCapital);
    const cellCounts = capitals.map(() => 0);
    for (let index = 0; index < 256 * 256; index += 7) {
      const cell = { x: index % 256, y: Math.floor(index / 256) };
      const distances = capitals.map((capital) => getSquaredDistance(capital, cell));
      cellCounts[distances.indexOf(Math.min(...distances))]++;
    }
    expect(Math.min(...cellCounts) / Math.max(...cellCounts)).toBeGreaterThan(0.5);
  });

  it('prefers grass to a hostile biome', () => {
    const project = createLandProject({}, 'soil_low:infernal_low');
    fillArea(project, { x: 56, y: 0, width: 44, height: 100 }, GRASS_KEY);
    expect(getPlacedKingdoms(project, 1)[0].capitalX).toBeGreaterThan(56);
  });

  it('balances the races and repeats no name or colour', () => {
    const kingdoms = getPlacedKingdoms(createLandProject(largeSize), 12);
    expect(RACE_IDS.map((id) => kingdoms.filter(({ race }) => race === id).length)).toEqual([
      3, 3, 3, 3,
    ]);
    expect(new Set(kingdoms.map(({ name }) => name)).size).toBe(12);
    expect(new Set(kingdoms.map(({ bannerId }) => decodeBanner(bannerId).colorId)).size).toBe(12);
  });

  it('leaves existing kingdoms unchanged', () => {
    const kingdom = createKingdom('Avalon', 3, 3);
    expect(getPlacedKingdoms(createLandProject({ kingdoms: [kingdom] }), 3)[0]).toEqual(kingdom);
  });

  it('reports rising progress in many steps on a map of the largest size', () => {
    const project = createLandProject({ width: 2048, height: 2048 });
    const progressValues = [...placeKingdoms(project, 12, createIdGenerator())];
    expect(progressValues.length).toBeGreaterThan(50);
    expect(progressValues).toEqual([...progressValues].sort((first, second) => first - second));
  });

  it('gives the same kingdoms for the same world', () => {
    expect(getPlacedKingdoms(createLandProject(), 5)).toEqual(
      getPlacedKingdoms(createLandProject(), 5),
    );
  });

  it('packs capitals tightly on scarce land', () => {
    expect(getPlacedKingdoms(createLandProject({ width: 80, height: 56 }), 12)).toHaveLength(12);
  });

  it('says how many kingdoms fit', () => {
    expect(() => getPlacedKingdoms(createLandProject({ width: 32, height: 16 }), 3)).toThrow(
      'room for only 2 more kingdoms',
    );
  });

  it('refuses an ocean', () => {
    expect(() => getPlacedKingdoms(createLandProject({}, 'deep_ocean'), 1)).toThrow('no room');
  });

  it('refuses a thirteenth kingdom', () => {
    expect(() => getPlacedKingdoms(createLandProject(largeSize), 13)).toThrow('at most 12');
  });
});

describe('a kingdom name', () => {
  const project = createLandProject({
    kingdoms: [createKingdom('Éire')],
    playedWorld: createPlayedWorld(),
  });
  const schema = createKingdomNameSchema(project);

  it.each(['', '   ', 'x'.repeat(25), ' éIRE ', 'E\u0301ire', 'oldrealm'])(
    '"%s" is refused',
    (name) => {
      expect(schema.safeParse(name).success).toBe(false);
    },
  );

  it('loses its outer spaces before the length is checked', () => {
    expect(schema.parse(` ${'x'.repeat(24)} `)).toHaveLength(24);
  });

  it('is suggested even when every combination is taken', () => {
    const firstName = suggestKingdomName(project, 'orc', () => 0);
    const world = { ...project, kingdoms: [createKingdom(firstName)] };
    expect(suggestKingdomName(world, 'orc', () => 0)).not.toBe(firstName);
  });

  it('is suggested in a valid form for every race', () => {
    fc.assert(
      fc.property(fc.constantFrom(...RACE_IDS), fc.string(), (race, seed) => {
        expect(
          schema.safeParse(suggestKingdomName(project, race, createRandom(seed))).success,
        ).toBe(true);
      }),
    );
  });
});

it('decodes any bannerId to indexes that the game has, and encodes them again', () => {
  expect(BANNER_COLORS).toHaveLength(88);
  fc.assert(
    fc.property(fc.maxSafeNat(), (bannerId) => {
      const design = decodeBanner(bannerId);
      expect(design.colorId).toBeLessThan(88);
      expect(Math.max(design.iconId, design.backgroundId)).toBeLessThan(8);
      expect(decodeBanner(encodeBanner(design))).toEqual(design);
    }),
  );
});
