import { addKingdoms } from '../../../src/world/kingdoms/placeKingdoms';
import type { WorldProject } from '../../../src/world/project/worldProject';
import { getDefaultHeight } from '../../../src/world/tiles/elevation';
import { getTile } from '../../../src/world/tiles/tileCatalog';

/** Paints a square in place, given its top left cell. */
export function paintSquare(
  project: WorldProject,
  tileKey: string,
  left: number,
  top: number,
  sideLength: number,
) {
  const tile = getTile(tileKey);
  for (let y = top; y < top + sideLength; y++) {
    const start = y * project.width + left;
    project.tiles.fill(tile.index, start, start + sideLength);
    project.heights.fill(getDefaultHeight(tile.elevation), start, start + sideLength);
  }
  return project;
}

export function addTestKingdoms(project: WorldProject, count: number) {
  let idCount = 0;
  return addKingdoms(project, count, () => `kingdom-${idCount++}`);
}
