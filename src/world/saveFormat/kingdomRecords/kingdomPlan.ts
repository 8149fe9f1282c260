import type { Point } from '../../geometry';
import { type BannerDesign, decodeBanner } from '../../kingdoms/banner';
import type { Kingdom, RaceId } from '../../kingdoms/kingdom';
import { pickRulerNames } from '../../kingdoms/kingdomNames';
import { getCapital } from '../../kingdoms/kingdomWorld';
import type { TownLayout } from '../../kingdoms/townLayout';
import type { TownSurvey } from '../../kingdoms/townSurvey';
import { getZone } from '../../kingdoms/zones';
import { createRandom, pickInteger, type Random } from '../../random';
import type { Tile } from '../../tiles/tileTypes';
import { RACE_TEMPLATES, type RaceTemplate } from './raceTemplates';
import type { AllocateId } from './recordLists';

/** The king, the city's leader and ten citizens. */
export const STARTING_POPULATION = 12;

export interface NamedId {
  readonly id: number;
  readonly name: string;
}

/** Everything that the records of one kingdom say about each other. Row 0 is still the top. */
export interface KingdomPlan {
  readonly race: RaceId;
  readonly template: RaceTemplate;
  readonly banner: BannerDesign;
  readonly time: number;
  readonly random: Random;
  readonly kingdom: NamedId;
  readonly city: NamedId;
  readonly clan: NamedId;
  readonly culture: NamedId;
  readonly language: NamedId;
  readonly subspecies: NamedId;
  readonly king: NamedId;
  readonly leader: NamedId;
  readonly citizenIds: readonly number[];
  readonly stockpileId: number;
  readonly bonfireId: number;
  /** The capital's zone is first. */
  readonly zones: readonly Point[];
  readonly capitalTile: Tile;
  /** The distinct tiles of `zones`. */
  readonly tiles: readonly Tile[];
  readonly layout: TownLayout;
}

export function createKingdomPlan(
  kingdom: Kingdom,
  survey: TownSurvey,
  allocateId: AllocateId,
  time: number,
): KingdomPlan {
  const { race, capitalX, capitalY } = kingdom;
  const name = kingdom.name.trim();
  const capitalZone = getZone(getCapital(kingdom));
  const layout = survey.findLayout(capitalZone);
  if (!layout) {
    throw new RangeError(`No town layout fits the capital at x=${capitalX}, y=${capitalY}`);
  }
  const zones = survey.listTownZones(capitalZone);
  const template = RACE_TEMPLATES[race];
  const random = createRandom(name, 'records');
  const [kingName, leaderName] = pickRulerNames(race, random);
  return {
    race,
    template,
    banner: decodeBanner(kingdom.bannerId),
    time,
    random,
    kingdom: { id: allocateId('kingdoms'), name },
    city: { id: allocateId('cities'), name: `${name} City` },
    clan: { id: allocateId('clans'), name: `House of ${kingName}` },
    culture: { id: allocateId('cultures'), name: `Ways of ${name}` },
    language: { id: allocateId('languages'), name: `Tongue of ${name}` },
    subspecies: { id: allocateId('subspecies'), name: `${template.subspeciesName} of ${name}` },
    king: { id: allocateId('actors_data'), name: kingName },
    leader: { id: allocateId('actors_data'), name: leaderName },
    citizenIds: Array.from({ length: STARTING_POPULATION - 2 }, () => allocateId('actors_data')),
    stockpileId: allocateId('buildings'),
    bonfireId: allocateId('buildings'),
    zones,
    capitalTile: survey.getTile(getCapital(kingdom)),
    tiles: survey.listTiles(zones),
    layout,
  };
}

/** Returns an index below `count` that is the same in every export of the kingdom. */
export function pickIndex(plan: KingdomPlan, count: number): number {
  return pickInteger(plan.random, 0, count - 1);
}

export function createColorFields({ banner }: KingdomPlan): object {
  return { color_id: banner.colorId, original_color_id: banner.colorId };
}

/** Returns `past_rulers` or `past_chiefs` with the current holder as its only entry. */
export function createRulerHistory(plan: KingdomPlan, { id, name }: NamedId): object[] {
  return [{ id, color_id: plan.banner.colorId, name, timestamp_ago: plan.time }];
}
