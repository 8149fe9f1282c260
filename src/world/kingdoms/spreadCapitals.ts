import { runInBatches } from '../batches';
import { getSquaredDistance, type Point } from '../geometry';
import { scaleProgress, type Task } from '../task';
import { areZonesTooClose, listCapitalZones } from './capitalRules';
import { listSites, type Site } from './capitalSites';
import type { KingdomWorld } from './kingdomWorld';
import { TownSurvey } from './townSurvey';

const RELAXATION_ROUND_COUNT = 5;
/** Bounds the cost of the spread on a map with much land. */
const MAXIMUM_SAMPLE_COUNT = 500;
/** In squared zones. It lets quality decide among the sites close to a territory's centre. */
const CENTER_TOLERANCE = 4;
const LAYOUT_SEARCHES_PER_STEP = 128;

/** Returns the site with the highest score among those far enough from all of `capitals`. */
function findBestSite(
  sites: readonly Site[],
  capitals: readonly Point[],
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
function seedCapitals(sites: Site[], fixedCapitals: Point[], count: number): Point[] {
  const capitals = [...fixedCapitals];
  const distances = sites.map(() => Number.MAX_SAFE_INTEGER);
  const updateDistances = (capital: Point): void =>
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
function* packCapitals(
  sites: Site[],
  survey: TownSurvey,
  fixedCapitals: Point[],
  count: number,
): Task<Point[]> {
  const capitals = [...fixedCapitals];
  yield* runInBatches(sites.length, LAYOUT_SEARCHES_PER_STEP, (startIndex, endIndex) => {
    for (const site of sites.slice(startIndex, endIndex)) {
      if (
        capitals.length < fixedCapitals.length + count &&
        !capitals.some((capital) => areZonesTooClose(capital, site)) &&
        survey.findLayout(site)
      ) {
        capitals.push(site);
      }
    }
  });
  return capitals;
}

/** Returns, for each of `capitals`, the sites that are nearer to it than to any other. */
function listTerritories(sites: Site[], capitals: Point[]): Site[][] {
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

function getWeightedCenter(sites: Site[]): Point {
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
function relaxCapitals(sites: Site[], capitals: Point[], fixedCount: number): void {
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
export function* spreadCapitals(world: KingdomWorld, count: number): Task<Point[]> {
  const survey = new TownSurvey(world);
  const sites = yield* scaleProgress(listSites(world, survey), 0, 0.5);
  const sampleInterval = Math.ceil(sites.length / MAXIMUM_SAMPLE_COUNT);
  const samples = sites.filter(
    (site, index) => index % sampleInterval === 0 && survey.findLayout(site),
  );
  yield 0.6;
  const fixedCapitals = listCapitalZones(world);
  let capitals = seedCapitals(samples, fixedCapitals, count);
  if (capitals.length < fixedCapitals.length + count) {
    const packedCapitals = yield* scaleProgress(
      packCapitals(sites, survey, fixedCapitals, count),
      0.6,
      0.9,
    );
    capitals = packedCapitals.length > capitals.length ? packedCapitals : capitals;
  }
  for (let round = 0; round < RELAXATION_ROUND_COUNT && capitals.length > 0; round++) {
    yield 0.9;
    relaxCapitals(samples, capitals, fixedCapitals.length);
  }
  return capitals.slice(fixedCapitals.length).map((zone) => survey.getCapitalCell(zone));
}
