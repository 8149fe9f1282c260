import * as fc from 'fast-check';
import type { LayoutId } from '../../../src/world/generation/genParams';
import type { TileGrid } from '../../../src/world/tileGrid';
import { assertProperty, getWorld, seedArbitrary } from './generatedWorlds';
import {
  countCells,
  findLakes,
  findRegions,
  isLand,
  measureLandmassShares,
} from './worldMeasurements';

/** Fraction of all land from which a landmass counts as a continent. */
const CONTINENT_SHARE = 0.05;
/** Fraction of the map below which a region is an islet or a pond and is not counted. */
const NOTABLE_AREA = 0.0005;

function assertForLayout(layout: LayoutId, assertWorld: (world: TileGrid) => void): void {
  assertProperty(
    6,
    fc.property(seedArbitrary, (seed) => assertWorld(getWorld(seed, { layout }))),
  );
}

function listNotableAreas(world: TileGrid, regions: number[][]): number[] {
  return regions
    .map(({ length }) => length / world.tiles.length)
    .filter((area) => area >= NOTABLE_AREA);
}

function listIslandAreas(world: TileGrid): number[] {
  return listNotableAreas(world, findRegions(world, isLand));
}

function countContinents(world: TileGrid): number {
  return measureLandmassShares(world).filter((share) => share >= CONTINENT_SHARE).length;
}

describe('a layout at default sliders', () => {
  it('continents has three to six continents', () => {
    assertForLayout('continents', (world) => {
      expect([3, 4, 5, 6]).toContain(countContinents(world));
    });
  });

  it('continents varies their number from seed to seed', () => {
    const counts = Array.from({ length: 14 }, (_, index) => countContinents(getWorld(`t${index}`)));
    expect(new Set(counts).size).toBeGreaterThanOrEqual(3);
  });

  it('islands has many separate islands', () => {
    assertForLayout('islands', (world) => {
      expect(listIslandAreas(world).length).toBeGreaterThanOrEqual(10);
    });
  });

  it('archipelago has more and smaller islands than islands', () => {
    assertProperty(
      6,
      fc.property(seedArbitrary, (seed) => {
        const archipelagoAreas = listIslandAreas(getWorld(seed, { layout: 'archipelago' }));
        const islandAreas = listIslandAreas(getWorld(seed, { layout: 'islands' }));
        expect(archipelagoAreas.length).toBeGreaterThan(islandAreas.length);
        expect(archipelagoAreas[0]).toBeLessThan(islandAreas[0]);
      }),
    );
  });

  it('pangaea has one landmass with at least 90% of the land', () => {
    assertForLayout('pangaea', (world) => {
      expect(measureLandmassShares(world)[0]).toBeGreaterThanOrEqual(0.9);
    });
  });

  it('twin lands has two landmasses of similar size with nearly all the land', () => {
    assertForLayout('twin-lands', (world) => {
      const [larger, smaller] = measureLandmassShares(world);
      expect(smaller / larger).toBeGreaterThan(0.6);
      expect(larger + smaller).toBeGreaterThan(0.85);
    });
  });

  it('ring atoll encloses a large lagoon at the centre of the map', () => {
    assertForLayout('ring-atoll', (world) => {
      const [lagoon] = findLakes(world);
      expect(lagoon.includes((world.tiles.length + world.width) / 2)).toBe(true);
      expect(lagoon.length / world.tiles.length).toBeGreaterThan(0.1);
    });
  });

  it('lake land is mostly land', () => {
    assertForLayout('lake-land', (world) => {
      expect(countCells(world, isLand) / world.tiles.length).toBeGreaterThan(0.5);
    });
  });

  it('lake land has many lakes', () => {
    assertForLayout('lake-land', (world) => {
      expect(listNotableAreas(world, findLakes(world)).length).toBeGreaterThanOrEqual(10);
    });
  });
});
