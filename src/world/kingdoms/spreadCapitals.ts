import { canHoldTown, findAdaptationTrait } from '../tiles/settlement';
import { TILES } from '../tiles/tileCatalog';
import { areZonesTooClose, listCapitalZones } from './capitalRules';
import { getSquaredDistance, type KingdomWorld, type Position } from './kingdomWorld';
import { TownSurvey } from './townSurvey';
import { getZoneOrigin, ZONE_SIDE_LENGTH } from './zones';

/** A candidate zone for a capital. */
interface Site extends Position {
  /** The total fertility of the 3 x 3 zones around the site. */
  readonly quality: number;
}

const HOSTILE_BIOME_FERTILITY = 0.4;
const FERTILITY_BY_TILE = TILES.map(
  (tile) => Number(canHoldTown(tile)) * (findAdaptationTrait(tile) ? HOSTILE_BIOME_FERTILITY : 1),
);
/** Fertility is read at every third cell of every third row of a zone. */
const PROBE_INTERVAL = 3;
const RELAXATION_ROUND_COUNT = 5;
/** Bounds the cost of the spread on a map with much land. */
const MAXIMUM_SAMPLE_COUNT = 500;
/** In squared zones. It lets quality decide among the sites close to a territory's centre. */
const CENTER_TOLERANCE = 4;

/** Returns the total fertility of the probed cells of `zone`. */
function measureFertility({ width, height, tiles }: KingdomWorld, zone: Position): number {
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

/** Returns the free zones with buildable land. Whether a town fits there is checked later. */
function listSites(world: KingdomWorld, survey: TownSurvey): Site[] {
  // A border of one zone on each side saves the bounds checks.
  const stride = survey.zoneColumnCount + 2;
  const fertilities = new Float32Array(stride * (survey.zoneRowCount + 2));
  const zones: Position[] = [];
  for (let y = 0; y < survey.zoneRowCount; y++) {
    for (let x = 0; x < survey.zoneColumnCount; x++) {
      const zone = { x, y };
      const fertility = measureFertility(world, zone);
      if (fertility > 0 && !survey.isZoneOccupied(zone)) {
        fertilities[(y + 1) * stride + x + 1] = fertility;
        zones.push(zone);
      }
    }
  }
  return zones.map(({ x, y }) => {
    let sum = 0;
    for (let index = y * stride + x; index < (y + 3) * stride; index += stride) {
      sum += fertilities[index] + fertilities[index + 1] + fertilities[index + 2];
    }
    return { x, y, quality: sum };
  });
}

/** Returns the site with the highest score among those far enough from all of `capitals`. */
function findBestSite(
  sites: readonly Site[],
  capitals: readonly Position[],
  getScore: (site: Site, index: number) => number,
): Site | undefined {
  let bestSite: Site | undefined;
  let bestScore = -Infinity;
  sites.forEach((site, index) => {
    const score = getScore(site, index);
    if (score > bestScore && !capitals.some((capital) => areZonesTooClose(capital, site))) {
      bestSite = site;
      bestScore = score;
    }
  });
  return bestSite;
}

/** Adds up to `count` capitals, each on good land far from those before it. */
function seedCapitals(sites: Site[], fixedCapitals: Position[], count: number): Position[] {
  const capitals = [...fixedCapitals];
  const distances = sites.map(() => Number.MAX_SAFE_INTEGER);
  const updateDistances = (capital: Position): void =>
    sites.forEach((site, index) => {
      distances[index] = Math.min(distances[index], getSquaredDistance(site, capital));
    });
  capitals.forEach(updateDistances);
  while (capitals.length < fixedCapitals.length + count) {
    const site = findBestSite(
      sites,
      capitals,
      ({ quality }, index) => distances[index] * quality * quality,
    );
    if (!site) {
      break;
    }
    capitals.push(site);
    updateDistances(site);
  }
  return capitals;
}

/** Adds up to `count` capitals in row order, which fits more of them on scarce land. */
function packCapitals(
  sites: Site[],
  survey: TownSurvey,
  fixedCapitals: Position[],
  count: number,
): Position[] {
  const capitals = [...fixedCapitals];
  for (const site of sites) {
    if (
      capitals.length < fixedCapitals.length + count &&
      !capitals.some((capital) => areZonesTooClose(capital, site)) &&
      survey.findLayout(site)
    ) {
      capitals.push(site);
    }
  }
  return capitals;
}

/** Returns, for each of `capitals`, the sites that are nearer to it than to any other. */
function listTerritories(sites: Site[], capitals: Position[]): Site[][] {
  const territories = capitals.map((): Site[] => []);
  for (const site of sites) {
    let nearestIndex = 0;
    let nearestDistance = Infinity;
    for (let index = 0; index < capitals.length; index++) {
      const distance = getSquaredDistance(site, capitals[index]);
      if (distance < nearestDistance) {
        nearestIndex = index;
        nearestDistance = distance;
      }
    }
    territories[nearestIndex].push(site);
  }
  return territories;
}

function getWeightedCenter(sites: Site[]): Position {
  let sumX = 0;
  let sumY = 0;
  let totalWeight = 0;
  for (const { x, y, quality } of sites) {
    sumX += x * quality;
    sumY += y * quality;
    totalWeight += quality;
  }
  return { x: sumX / totalWeight, y: sumY / totalWeight };
}

/** One round of Lloyd's algorithm: moves the capitals after `fixedCount` to their centres. */
function relaxCapitals(sites: Site[], capitals: Position[], fixedCount: number): void {
  const territories = listTerritories(sites, capitals);
  for (let index = fixedCount; index < capitals.length; index++) {
    const center = getWeightedCenter(territories[index]);
    const site = findBestSite(
      territories[index],
      capitals.filter((_, otherIndex) => otherIndex !== index),
      (candidate) =>
        (candidate.quality * candidate.quality) /
        (getSquaredDistance(candidate, center) + CENTER_TOLERANCE),
    );
    capitals[index] = site ?? capitals[index];
  }
}

/**
 * Returns cells for up to `count` further capitals, which share the good land about equally with
 * each other and with the capitals that `world` has.
 */
export function spreadCapitals(world: KingdomWorld, count: number): Position[] {
  const survey = new TownSurvey(world);
  const sites = listSites(world, survey);
  const sampleInterval = Math.ceil(sites.length / MAXIMUM_SAMPLE_COUNT);
  const samples = sites.filter(
    (site, index) => index % sampleInterval === 0 && survey.findLayout(site),
  );
  const fixedCapitals = listCapitalZones(world);
  let capitals = seedCapitals(samples, fixedCapitals, count);
  if (capitals.length < fixedCapitals.length + count) {
    const packedCapitals = packCapitals(sites, survey, fixedCapitals, count);
    capitals = packedCapitals.length > capitals.length ? packedCapitals : capitals;
  }
  for (let round = 0; round < RELAXATION_ROUND_COUNT && capitals.length > 0; round++) {
    relaxCapitals(samples, capitals, fixedCapitals.length);
  }
  return capitals.slice(fixedCapitals.length).map((zone) => survey.getCapitalCell(zone));
}
