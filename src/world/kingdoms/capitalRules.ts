import { clamp } from '../arithmetic';
import { getSquaredDistance, type Point, isInsideGrid } from '../geometry';
import { runTaskSync, type Task } from '../task';
import { canHoldTown } from '../tiles/settlement';
import { getCapital, type KingdomWorld } from './kingdomWorld';
import { TownSurvey } from './townSurvey';
import { getZone, getZoneCenter, ZONE_SIDE_LENGTH } from './zones';

/** A town owns up to 3 x 3 zones, so capitals this many zones apart share none. */
const MINIMUM_ZONE_DISTANCE = 3;

export type CapitalProblem =
  | { kind: 'outside-map' | 'occupied' | 'no-room' }
  | { kind: 'not-land' | 'unbuildable'; tileName: string }
  | { kind: 'too-close'; kingdomName: string };

export function areZonesTooClose(first: Point, second: Point): boolean {
  return (
    Math.abs(first.x - second.x) < MINIMUM_ZONE_DISTANCE &&
    Math.abs(first.y - second.y) < MINIMUM_ZONE_DISTANCE
  );
}

export function listCapitalZones(world: KingdomWorld): Point[] {
  return (world.kingdoms ?? []).map((kingdom) => getZone(getCapital(kingdom)));
}

/** Returns why a further kingdom of `world` cannot have its capital on `cell`. */
export function findCapitalProblem(
  world: KingdomWorld,
  cell: Point,
  survey = new TownSurvey(world),
): CapitalProblem | undefined {
  if (!isInsideGrid(world, cell)) {
    return { kind: 'outside-map' };
  }
  const tile = survey.getTile(cell);
  if (!canHoldTown(tile)) {
    const tileName = tile.name.replace(/ \((low|high)\)$/, '');
    return { kind: tile.isLand ? 'unbuildable' : 'not-land', tileName };
  }
  const zone = getZone(cell);
  if (survey.isZoneOccupied(zone)) {
    return { kind: 'occupied' };
  }
  const neighbor = world.kingdoms?.find((kingdom) =>
    areZonesTooClose(getZone(getCapital(kingdom)), zone),
  );
  if (neighbor) {
    return { kind: 'too-close', kingdomName: neighbor.name };
  }
  return survey.findLayout(zone) ? undefined : { kind: 'no-room' };
}

/**
 * Returns a cell in the middle of the zone nearest to `cell` that can hold a further capital.
 * The search goes outwards, so it reads no more of the map than it must. Several searches on one
 * map can share a `survey`.
 */
export function* searchNearestCapitalSite(
  world: KingdomWorld,
  cell: Point,
  survey = new TownSurvey(world),
): Task<Point | undefined> {
  const capitalZones = listCapitalZones(world);
  const centerZone = getZone({
    x: clamp(cell.x, 0, world.width - 1),
    y: clamp(cell.y, 0, world.height - 1),
  });
  const ringCount = Math.max(survey.zoneColumnCount, survey.zoneRowCount);
  let nearestZone: Point | undefined;
  let nearestDistance = Infinity;
  for (let radius = 0; radius < ringCount; radius++) {
    const minimumRingDistance = (radius - 0.5) * ZONE_SIDE_LENGTH;
    if (minimumRingDistance > Math.sqrt(nearestDistance)) {
      break;
    }
    for (const zone of survey.listCandidateZones(centerZone, radius)) {
      const distance = getSquaredDistance(getZoneCenter(zone), cell);
      if (
        distance < nearestDistance &&
        !capitalZones.some((capitalZone) => areZonesTooClose(capitalZone, zone)) &&
        survey.findLayout(zone)
      ) {
        nearestZone = zone;
        nearestDistance = distance;
      }
      yield radius / ringCount;
    }
  }
  return nearestZone && survey.getCapitalCell(nearestZone);
}

/** Runs `searchNearestCapitalSite` in one step. */
export function findNearestCapitalSite(
  world: KingdomWorld,
  cell: Point,
  survey?: TownSurvey,
): Point | undefined {
  return runTaskSync(searchNearestCapitalSite(world, cell, survey));
}

/** Returns the text for a tapped position that was refused. */
export function describeCapitalProblem(problem: CapitalProblem): string {
  switch (problem.kind) {
    case 'outside-map':
    case 'not-land':
      return 'Capital must be on land';
    case 'unbuildable':
      return `A town cannot be built on ${problem.tileName}`;
    case 'occupied':
      return 'A city from the game already owns this land';
    case 'too-close':
      return `Too close to the capital of ${problem.kingdomName}`;
    case 'no-room':
      return 'Not enough open, flat land here for a town';
  }
}
