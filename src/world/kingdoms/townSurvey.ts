import { getSquaredDistance, type Point } from '../geometry';
import { canHoldTown } from '../tiles/settlement';
import { TILES } from '../tiles/tileCatalog';
import type { Tile } from '../tiles/tileTypes';
import type { KingdomWorld } from './kingdomWorld';
import { findTownLayout, type TownLayout, STOCKPILE_PROBES } from './townLayout';
import { getZoneCenter, getZoneOrigin, ZONE_SIDE_LENGTH, countZones } from './zones';

const NEIGHBOR_OFFSETS = [0, -1, 1].flatMap((x) => [0, -1, 1].map((y) => ({ x, y })));
const IS_BUILDABLE_BY_TILE = Uint8Array.from(TILES, (tile) => Number(canHoldTown(tile)));
const EMPTY_MASK: readonly number[] = Array<number>(ZONE_SIDE_LENGTH).fill(0);

/**
 * Answers where the terrain and the cities of a played save leave room for a town. It caches what
 * it reads, so it is valid only until the map is edited.
 */
export class TownSurvey {
  readonly zoneColumnCount: number;
  readonly zoneRowCount: number;
  private readonly occupiedZones: ReadonlySet<number>;
  private readonly masksByZone = new Map<number, readonly number[]>();

  constructor(private readonly world: KingdomWorld) {
    this.zoneColumnCount = countZones(world.width);
    this.zoneRowCount = countZones(world.height);
    this.occupiedZones = new Set(world.playedWorld?.occupiedZones);
  }

  isZoneOccupied(zone: Point): boolean {
    return this.occupiedZones.has(zone.y * this.zoneColumnCount + zone.x);
  }

  /**
   * Returns the zones that are `radius` zones from `center` on their farther axis, without most of
   * those that have no layout.
   */
  listCandidateZones(center: Point, radius: number): Point[] {
    const { zoneColumnCount } = this;
    const { width, tiles } = this.world;
    const isBuildable = IS_BUILDABLE_BY_TILE;
    const [left, right] = STOCKPILE_PROBES.columns;
    const [upperOffset, lowerOffset] = STOCKPILE_PROBES.rows.map((y) => y * width);
    const zones: Point[] = [];
    const lastY = Math.min(center.y + radius, this.zoneRowCount - 1);
    const [firstX, lastX] = [center.x - radius, center.x + radius];
    for (let y = Math.max(center.y - radius, 0); y <= lastY; y++) {
      const xStep = Math.abs(y - center.y) === radius ? 1 : 2 * radius;
      for (let x = firstX; x <= lastX; x += xStep) {
        const origin = (y * width + x) * ZONE_SIDE_LENGTH;
        if (
          x >= 0 &&
          x < zoneColumnCount &&
          (isBuildable[tiles[origin + upperOffset + left]] ||
            isBuildable[tiles[origin + upperOffset + right]] ||
            isBuildable[tiles[origin + lowerOffset + left]] ||
            isBuildable[tiles[origin + lowerOffset + right]])
        ) {
          zones.push({ x, y });
        }
      }
    }
    return zones;
  }

  /** Returns undefined when the buildings of a capital in `zone` do not fit. */
  findLayout(zone: Point): TownLayout | undefined {
    if (!this.hasFreeLand(zone)) {
      return undefined;
    }
    const rowMasks: number[] = [];
    for (let zoneY = zone.y - 1; zoneY <= zone.y + 1; zoneY++) {
      const left = this.getZoneMask(zone.x - 1, zoneY);
      const middle = this.getZoneMask(zone.x, zoneY);
      const right = this.getZoneMask(zone.x + 1, zoneY);
      for (let y = 0; y < ZONE_SIDE_LENGTH; y++) {
        rowMasks.push(left[y] | ((middle[y] | (right[y] << ZONE_SIDE_LENGTH)) << ZONE_SIDE_LENGTH));
      }
    }
    return findTownLayout(rowMasks, getZoneOrigin({ x: zone.x - 1, y: zone.y - 1 }));
  }

  /** Returns the buildable cell nearest to the centre of `zone`, which must have a layout. */
  getCapitalCell(zone: Point): Point {
    const center = getZoneCenter(zone);
    const cells = this.listZoneCells(zone).filter((cell) => canHoldTown(this.getTile(cell)));
    return cells.reduce((nearest, cell) =>
      getSquaredDistance(cell, center) < getSquaredDistance(nearest, center) ? cell : nearest,
    );
  }

  /** Returns `capitalZone`, then each of its eight neighbours that has free, buildable land. */
  listTownZones(capitalZone: Point): Point[] {
    return NEIGHBOR_OFFSETS.map(({ x, y }) => ({
      x: capitalZone.x + x,
      y: capitalZone.y + y,
    })).filter((zone) => this.hasFreeLand(zone));
  }

  /** Returns the distinct tiles of `zones`. */
  listTiles(zones: readonly Point[]): Tile[] {
    const cells = zones.flatMap((zone) => this.listZoneCells(zone));
    return [...new Set(cells.map((cell) => this.getTile(cell)))];
  }

  getTile({ x, y }: Point): Tile {
    return TILES[this.world.tiles[y * this.world.width + x]];
  }

  private listZoneCells(zone: Point): Point[] {
    const origin = getZoneOrigin(zone);
    const cells: Point[] = [];
    for (let y = origin.y; y < Math.min(origin.y + ZONE_SIDE_LENGTH, this.world.height); y++) {
      for (let x = origin.x; x < Math.min(origin.x + ZONE_SIDE_LENGTH, this.world.width); x++) {
        cells.push({ x, y });
      }
    }
    return cells;
  }

  private hasFreeLand(zone: Point): boolean {
    return this.getZoneMask(zone.x, zone.y) !== EMPTY_MASK;
  }

  /** Returns one number per row of a zone, whose bit `x` is set for a free, buildable cell. */
  private getZoneMask(zoneX: number, zoneY: number): readonly number[] {
    const zoneIndex = zoneY * this.zoneColumnCount + zoneX;
    const isInside =
      zoneX >= 0 && zoneY >= 0 && zoneX < this.zoneColumnCount && zoneY < this.zoneRowCount;
    if (!isInside || this.occupiedZones.has(zoneIndex)) {
      return EMPTY_MASK;
    }
    const mask = this.masksByZone.get(zoneIndex) ?? this.readZoneMask({ x: zoneX, y: zoneY });
    this.masksByZone.set(zoneIndex, mask);
    return mask;
  }

  private readZoneMask(zone: Point): readonly number[] {
    const { width, height, tiles } = this.world;
    const isBuildable = IS_BUILDABLE_BY_TILE;
    const origin = getZoneOrigin(zone);
    const columnCount = Math.min(ZONE_SIDE_LENGTH, width - origin.x);
    const rowCount = Math.min(ZONE_SIDE_LENGTH, height - origin.y);
    const mask = EMPTY_MASK.slice();
    for (let y = 0; y < rowCount; y++) {
      const rowStart = (origin.y + y) * width + origin.x;
      let bits = 0;
      for (let x = 0; x < columnCount; x++) {
        bits |= isBuildable[tiles[rowStart + x]] << x;
      }
      mask[y] = bits;
    }
    return mask.some(Boolean) ? mask : EMPTY_MASK;
  }
}
