import * as fc from 'fast-check';
import { listNeighbors } from '../../../scripts/realMaps/connectedComponents';
import type { GenParams } from '../../../src/world/generation/genParams';
import type { TileGrid } from '../../../src/world/tileGrid';
import { assertProperty, getWorld, seedArbitrary, settingsArbitrary } from './generatedWorlds';
import { countCells, findRegions, isLand, isWater, selectCells } from './worldMeasurements';

/** Seas and lakes are the water that is left with the rivers slider at 0. */
function selectStandingWater(seed: string, settings: Partial<GenParams>): Uint8Array {
  return selectCells(getWorld(seed, { ...settings, rivers: 0 }), isWater);
}

/** Returns the river cells in order of their distance from standing water along the river. */
function listRiverCellsFromMouth(world: TileGrid, standingWater: Uint8Array): number[] {
  const isUnvisited = selectCells(world, isWater).map((water, cell) =>
    standingWater[cell] ? 0 : water,
  );
  const queue = [...standingWater.keys()].filter((cell) => standingWater[cell]);
  const standingCellCount = queue.length;
  for (const cell of queue) {
    for (const neighbor of listNeighbors(world, cell).filter((neighbor) => isUnvisited[neighbor])) {
      isUnvisited[neighbor] = 0;
      queue.push(neighbor);
    }
  }
  return queue.slice(standingCellCount);
}

describe('rivers', () => {
  it('reach a sea or lake through 4-connected water', () => {
    assertProperty(
      8,
      fc.property(
        seedArbitrary,
        settingsArbitrary,
        fc.integer({ min: 10, max: 100 }),
        (seed, settings, rivers) => {
          const standingWater = selectStandingWater(seed, settings);
          const disconnectedRivers = findRegions(
            getWorld(seed, { ...settings, rivers }),
            isWater,
          ).filter((region) => !region.some((cell) => standingWater[cell]));
          expect(disconnectedRivers).toEqual([]);
        },
      ),
    );
  });

  it('take over 4% of an archipelago with the slider at 100', () => {
    const landCountWithoutRivers = countCells(
      getWorld('river42', { layout: 'archipelago', rivers: 0 }),
      isLand,
    );
    const landCountWithRivers = countCells(
      getWorld('river42', { layout: 'archipelago', rivers: 100 }),
      isLand,
    );
    expect(1 - landCountWithRivers / landCountWithoutRivers).toBeGreaterThan(0.04);
  });

  it('are wider in their lower half than in their upper half', () => {
    assertProperty(
      2,
      fc.property(seedArbitrary, (seed) => {
        const settings = { layout: 'pangaea', size: 'medium' } as const;
        const world = getWorld(seed, settings);
        const water = selectCells(world, isWater);
        const countWaterNeighbors = (cells: number[]) =>
          cells.flatMap((cell) => listNeighbors(world, cell)).filter((neighbor) => water[neighbor])
            .length;
        const cells = listRiverCellsFromMouth(world, selectStandingWater(seed, settings));
        const halfCount = Math.floor(cells.length / 2);
        expect(countWaterNeighbors(cells.slice(0, halfCount))).toBeGreaterThan(
          countWaterNeighbors(cells.slice(-halfCount)),
        );
      }),
    );
  });
});
