import { addKingdoms } from '../../../src/world/kingdoms/placeKingdoms';
import type { WorldProject } from '../../../src/world/project/worldProject';
import { createIdGenerator, fillArea } from '../../fakes/testKingdoms';

/** Paints a square in place, given its top left cell. */
export function paintSquare(
  project: WorldProject,
  tileKey: string,
  left: number,
  top: number,
  sideLength: number,
) {
  return fillArea(project, { x: left, y: top, width: sideLength, height: sideLength }, tileKey);
}

export function addTestKingdoms(project: WorldProject, count: number) {
  return addKingdoms(project, count, createIdGenerator());
}
