import { runInBatches } from '../batches';
import type { Point } from '../geometry';
import { scaleProgress, type Task } from '../task';
import { canHoldTown, findAdaptationTrait } from '../tiles/settlement';
import { TILES } from '../tiles/tileCatalog';
import type { KingdomWorld } from './kingdomWorld';
import type { TownSurvey } from './townSurvey';
import { getZoneOrigin, ZONE_SIDE_LENGTH } from './zones';

/** A candidate zone for a capital. */
export interface Site extends Point {
  /** The total fertility of the 3 x 3 zones around the site. */
  readonly quality: number;
}

const HOSTILE_BIOME_FERTILITY = 0.4;
const FERTILITY_BY_TILE = TILES.map(
  (tile) => Number(canHoldTown(tile)) * (findAdaptationTrait(tile) ? HOSTILE_BIOME_FERTILITY : 1),
);
/** Fertility is read at every third cell of every third row of a zone. */
const PROBE_INTERVAL = 3;
const ZONES_PER_STEP = 2048;

/** Returns the total fertility of the probed cells of `zone`. */
function measureFertility({ width, height, tiles }: KingdomWorld, zone: Point): number {
  const origin = getZoneOrigin(zone);
  const endX = Math.min(origin.x + ZONE_SIDE_LENGTH, width);
  const endY = Math.min(origin.y + ZONE_SIDE_LENGTH, height);
  let sum = 0;
  for (let y = origin.y; y < endY; y += PROBE_INTERVAL) {
    for (let x = origin.x; x < endX; x += PROBE_INTERVAL) {
      sum += FERTILITY_BY_TILE[tiles[y * width + x]];
    }
  }
  return sum;
}

/** Returns the free zones with buildable land, without checking whether a town fits there. */
export function* listSites(world: KingdomWorld, survey: TownSurvey): Task<Site[]> {
  const { zoneColumnCount, zoneRowCount } = survey;
  // A border of one zone on each side saves the bounds checks.
  const stride = zoneColumnCount + 2;
  const fertilities = new Float32Array(stride * (zoneRowCount + 2));
  const zones: Point[] = [];
  const sites: Site[] = [];

  function measureZones(startIndex: number, endIndex: number): void {
    for (let index = startIndex; index < endIndex; index++) {
      const zone = { x: index % zoneColumnCount, y: Math.floor(index / zoneColumnCount) };
      const fertility = measureFertility(world, zone);
      if (fertility > 0 && !survey.isZoneOccupied(zone)) {
        fertilities[(zone.y + 1) * stride + zone.x + 1] = fertility;
        zones.push(zone);
      }
    }
  }

  function rateZones(startIndex: number, endIndex: number): void {
    for (const { x, y } of zones.slice(startIndex, endIndex)) {
      let quality = 0;
      for (let index = y * stride + x; index < (y + 3) * stride; index += stride) {
        quality += fertilities[index] + fertilities[index + 1] + fertilities[index + 2];
      }
      sites.push({ x, y, quality });
    }
  }

  const zoneCount = zoneColumnCount * zoneRowCount;
  yield* scaleProgress(runInBatches(zoneCount, ZONES_PER_STEP, measureZones), 0, 0.8);
  yield* scaleProgress(runInBatches(zones.length, ZONES_PER_STEP, rateZones), 0.8, 1);
  return sites;
}
