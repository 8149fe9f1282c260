import { clamp } from '../arithmetic';
import type { Disc } from '../geometry';
import type { Field } from './field';
import type { Outline } from './outlines';

/** Distances are fractions of the map's width. */
export interface OutlineFields {
  /** Distance inside the nearest landmass; negative outside it. */
  readonly depth: Field;
  /** Distance to the nearest point that must stay water: a basin or the middle of a strait. */
  readonly clearance: Field;
}

/** Outlines are smooth, so a low resolution is enough. */
const OUTLINE_SIDE = 96;
/** Basins have no effect on land that is farther away than this. A `Field` stores it exactly. */
const BASIN_REACH = 1 / 32;
/** Typical distance from a basin to the shore of its lake. */
const BASIN_CLEARANCE = 0.011;

interface Ranking {
  readonly depth: Field;
  readonly owners: Uint8Array;
  /** Greatest depth in any landmass but the owner. */
  readonly rivalDepth: Field;
}

function createRanking(maximumDistance: number): Ranking {
  const depth = new Float32Array(OUTLINE_SIDE * OUTLINE_SIDE).fill(-maximumDistance);
  return { depth, owners: new Uint8Array(depth.length), rivalDepth: depth.slice() };
}

function stampDisc(ranking: Ranking, disc: Disc, owner: number, maximumDistance: number): void {
  const { depth, owners, rivalDepth } = ranking;
  const { x: centerX, y: centerY, radius } = disc;
  const { sqrt } = Math;
  const side = OUTLINE_SIDE;
  const getCellCoordinate = (position: number): number =>
    clamp(Math.floor(position * side), 0, side - 1);
  const extent = radius + maximumDistance;
  const left = getCellCoordinate(centerX - extent);
  const right = getCellCoordinate(centerX + extent);
  const bottom = getCellCoordinate(centerY + extent);
  for (let y = getCellCoordinate(centerY - extent); y <= bottom; y++) {
    const deltaY = y / side - centerY;
    for (let x = left, index = y * side + left; x <= right; x++, index++) {
      const deltaX = x / side - centerX;
      const discDepth = radius - sqrt(deltaX * deltaX + deltaY * deltaY);
      if (discDepth > depth[index]) {
        if (owners[index] !== owner) {
          rivalDepth[index] = depth[index];
          owners[index] = owner;
        }
        depth[index] = discDepth;
      } else if (owners[index] !== owner && discDepth > rivalDepth[index]) {
        rivalDepth[index] = discDepth;
      }
    }
  }
}

function rankDiscGroups(groups: Outline['landmasses'], maximumDistance: number): Ranking {
  const ranking = createRanking(maximumDistance);
  groups.forEach((discs, owner) => {
    discs.forEach((disc) => stampDisc(ranking, disc, owner, maximumDistance));
  });
  return ranking;
}

/**
 * Distances are exact up to `maximumDistance` outside each disc. Those to basins are scaled, so
 * that lakes have one size whatever the layout's `typicalClearance`.
 */
export function rasterizeOutline(
  outline: Outline,
  maximumDistance: number,
  typicalClearance: number,
): OutlineFields {
  const { depth, rivalDepth } = rankDiscGroups(outline.landmasses, maximumDistance);
  const basinDepth = rankDiscGroups([outline.basins ?? []], BASIN_REACH).depth;
  const basinScale = typicalClearance / BASIN_CLEARANCE;
  const clearance = depth.map((cellDepth, index) => {
    const straitDistance = (cellDepth - rivalDepth[index]) / 2;
    const basinDistance = -basinDepth[index];
    return basinDistance < BASIN_REACH && basinDistance * basinScale < straitDistance
      ? basinDistance * basinScale
      : straitDistance;
  });
  return { depth, clearance };
}
