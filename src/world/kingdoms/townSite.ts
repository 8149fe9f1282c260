import { canHoldTown } from '../tiles/settlement';
import { TILES } from '../tiles/tileCatalog';
import type { Tile } from '../tiles/tileTypes';
import type { KingdomWorld, Position } from './kingdomWorld';

/** The game gives land to cities in square zones with this many cells a side. */
export const ZONE_SIDE_LENGTH = 8;

export interface Area extends Position {
  readonly width: number;
  readonly height: number;
}

/** The footprints of a town's two buildings. */
export interface TownLayout {
  readonly stockpile: Area;
  readonly bonfire: Area;
}

const STOCKPILE_SIZE = { width: 7, height: 6 };
const BONFIRE_SIZE = { width: 5, height: 3 };

/**
 * Top left corners, relative to the capital's zone. Both footprints do not fit into one zone, so
 * the bonfire adjoins the stockpile and extends into the zone below, above, right or left.
 */
const LAYOUT_OFFSETS = [
  { stockpile: { x: 1, y: 0 }, bonfire: { x: 2, y: 6 } },
  { stockpile: { x: 1, y: 2 }, bonfire: { x: 2, y: -1 } },
  { stockpile: { x: 0, y: 1 }, bonfire: { x: 7, y: 3 } },
  { stockpile: { x: 1, y: 1 }, bonfire: { x: -4, y: 3 } },
];

const NEIGHBOR_OFFSETS = [0, -1, 1].flatMap((x) => [0, -1, 1].map((y) => ({ x, y })));
const IS_BUILDABLE_BY_TILE = Uint8Array.from(TILES, (tile) => Number(canHoldTown(tile)));

export function getZone({ x, y }: Position): Position {
  return { x: Math.floor(x / ZONE_SIDE_LENGTH), y: Math.floor(y / ZONE_SIDE_LENGTH) };
}

export function getZoneArea(zone: Position): Area {
  const side = ZONE_SIDE_LENGTH;
  return { x: zone.x * side, y: zone.y * side, width: side, height: side };
}

export function getZoneCenter(zone: Position): Position {
  return { x: (zone.x + 0.5) * ZONE_SIDE_LENGTH, y: (zone.y + 0.5) * ZONE_SIDE_LENGTH };
}

/** Answers where the terrain and the cities of a played save leave room for a town. */
export class TownSurvey {
  readonly zoneColumnCount: number;
  readonly zoneRowCount: number;
  private readonly occupiedZones: ReadonlySet<number>;

  constructor(private readonly world: KingdomWorld) {
    this.zoneColumnCount = Math.ceil(world.width / ZONE_SIDE_LENGTH);
    this.zoneRowCount = Math.ceil(world.height / ZONE_SIDE_LENGTH);
    this.occupiedZones = new Set(world.playedWorld?.occupiedZones);
  }

  isZoneOccupied(zone: Position): boolean {
    return this.occupiedZones.has(zone.y * this.zoneColumnCount + zone.x);
  }

  /** Returns undefined unless the whole of `zone` is free and buildable, and the bonfire fits. */
  findLayout(zone: Position): TownLayout | undefined {
    const zoneArea = getZoneArea(zone);
    if (!this.isAreaBuildable(zoneArea) || this.isZoneOccupied(zone)) {
      return undefined;
    }
    const { x, y } = zoneArea;
    for (const { stockpile, bonfire } of LAYOUT_OFFSETS) {
      const area = { x: x + bonfire.x, y: y + bonfire.y, ...BONFIRE_SIZE };
      if (this.isAreaBuildable(area) && !this.isAreaOccupied(area)) {
        return {
          stockpile: { x: x + stockpile.x, y: y + stockpile.y, ...STOCKPILE_SIZE },
          bonfire: area,
        };
      }
    }
    return undefined;
  }

  /** Returns `capitalZone`, then each of its eight neighbours that is free and has usable land. */
  listTownZones(capitalZone: Position): Position[] {
    return NEIGHBOR_OFFSETS.map(({ x, y }) => ({
      x: capitalZone.x + x,
      y: capitalZone.y + y,
    })).filter((zone) => this.listZoneTiles(zone).some(canHoldTown) && !this.isZoneOccupied(zone));
  }

  /** Returns the distinct tiles of the part of `zone` that is inside the map. */
  listZoneTiles(zone: Position): Tile[] {
    const { width, height, tiles } = this.world;
    const area = getZoneArea(zone);
    const tileIndexes = new Set<number>();
    for (let y = Math.max(area.y, 0); y < Math.min(area.y + area.height, height); y++) {
      for (let x = Math.max(area.x, 0); x < Math.min(area.x + area.width, width); x++) {
        tileIndexes.add(tiles[y * width + x]);
      }
    }
    return [...tileIndexes].map((tileIndex) => TILES[tileIndex]);
  }

  /** `area` spans at most two zones, so two opposite corners cover it. */
  private isAreaOccupied(area: Area): boolean {
    const lastCell = { x: area.x + area.width - 1, y: area.y + area.height - 1 };
    return (
      this.occupiedZones.size > 0 &&
      (this.isZoneOccupied(getZone(area)) || this.isZoneOccupied(getZone(lastCell)))
    );
  }

  private isAreaBuildable(area: Area): boolean {
    const { width, height, tiles } = this.world;
    const isBuildable = IS_BUILDABLE_BY_TILE;
    const endY = area.y + area.height;
    if (area.x < 0 || area.y < 0 || area.x + area.width > width || endY > height) {
      return false;
    }
    for (let y = area.y; y < endY; y++) {
      const endIndex = y * width + area.x + area.width;
      for (let index = y * width + area.x; index < endIndex; index++) {
        if (isBuildable[tiles[index]] === 0) {
          return false;
        }
      }
    }
    return true;
  }
}
