import { listNeighbors } from '../../../scripts/realMaps/connectedComponents';
import type { Coordinates } from '../../../scripts/realMaps/earthData';
import { createMapFrame, locateCell } from '../../../scripts/realMaps/mapFrame';
import { SIZE_IDS, type SizeId } from '../../../src/world/generation/genParams';
import { loadRealMap } from '../../../src/world/realMaps/loadRealMap';
import type { RegionId } from '../../../src/world/realMaps/regions';
import { runTaskSync } from '../../../src/world/task';
import { TILES } from '../../../src/world/tiles/tileCatalog';

/** A bundled map that is queried by coordinates. */
class RealMapProbe {
  readonly grid;
  readonly name;
  private readonly frame;

  constructor(regionId: RegionId, size: SizeId) {
    this.grid = runTaskSync(loadRealMap(regionId, size));
    this.frame = createMapFrame(regionId, size);
    this.name = `${regionId} ${size}`;
  }

  /** Returns the indexes of the square of cells within `radius` of `point`, row by row. */
  listCells(point: Coordinates, radius: number) {
    const center = locateCell(this.frame, point);
    if (!center) {
      throw new RangeError(`Point ${point.join(', ')} is outside ${this.name}`);
    }
    const listPositions = (centerPosition: number, length: number) =>
      Array.from({ length: 2 * radius + 1 }, (_, index) => centerPosition - radius + index).filter(
        (position) => position >= 0 && position < length,
      );
    const { width, height } = this.grid;
    const columns = listPositions(center.x, width);
    return listPositions(center.y, height).flatMap((y) => columns.map((x) => y * width + x));
  }

  listTiles(point: Coordinates, radius: number) {
    return this.listCells(point, radius).map((index) => TILES[this.grid.tiles[index]]);
  }

  /** Returns the 4-connected land or water that contains `start`, within `allowedCells` if given. */
  fillSurface(start: Coordinates, surface: 'land' | 'water', allowedCells?: ReadonlySet<number>) {
    const isSurface = (index: number) =>
      TILES[this.grid.tiles[index]].isLand === (surface === 'land') &&
      (allowedCells?.has(index) ?? true);
    const reached = new Set(this.listCells(start, 0).filter(isSurface));
    for (const index of reached) {
      listNeighbors(this.grid, index)
        .filter(isSurface)
        .forEach((neighbor) => reached.add(neighbor));
    }
    return reached;
  }

  /** Returns whether land or water joins two points without leaving the square around them. */
  isConnected(surface: 'land' | 'water', start: Coordinates, end: Coordinates) {
    const [startCell] = this.listCells(start, 0);
    const [endCell] = this.listCells(end, 0);
    const { width } = this.grid;
    const distance = Math.hypot(
      (startCell % width) - (endCell % width),
      (startCell - endCell) / width,
    );
    const allowedCells = new Set(this.listCells(start, Math.ceil(distance) + 3));
    return this.fillSurface(start, surface, allowedCells).has(endCell);
  }
}

const probesByRegion = new Map<RegionId, RealMapProbe[]>();

/** Returns every size of each region. */
function getProbes(regionIds: readonly RegionId[]) {
  return regionIds.flatMap((regionId) => {
    const probes =
      probesByRegion.get(regionId) ?? SIZE_IDS.map((size) => new RealMapProbe(regionId, size));
    probesByRegion.set(regionId, probes);
    return probes;
  });
}

/** Returns the names of the maps of `regionIds` on which `isSatisfied` is false. */
export function listFailingMaps(
  regionIds: readonly RegionId[],
  isSatisfied: (probe: RealMapProbe) => boolean,
) {
  return getProbes(regionIds)
    .filter((probe) => !isSatisfied(probe))
    .map(({ name }) => name);
}
