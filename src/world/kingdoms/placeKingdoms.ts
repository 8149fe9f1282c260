import type { Point } from '../geometry';
import { createRandom, pickInteger, pickItem, type Random } from '../random';
import { runTaskSync, type Task } from '../task';
import {
  BANNER_BACKGROUND_COUNT,
  BANNER_ICON_COUNT,
  decodeBanner,
  encodeBanner,
  SELECTABLE_COLOR_COUNT,
} from './banner';
import { type Kingdom, MAXIMUM_KINGDOM_COUNT, RACE_IDS } from './kingdom';
import { suggestKingdomName } from './kingdomNames';
import type { KingdomWorld } from './kingdomWorld';
import { spreadCapitals } from './spreadCapitals';

/** The message is in the user's words. `availableCount` further kingdoms would fit. */
export class KingdomPlacementError extends Error {
  constructor(
    message: string,
    readonly availableCount: number,
  ) {
    super(message);
  }
}

/** Colours that stand out on grass and sea and from each other come first. */
const PREFERRED_COLOR_IDS = [0, 5, 4, 2, 16, 7, 15, 6, 14, 9, 10, 17];

function pickLeastUsed<Item>(random: Random, items: readonly Item[], usedItems: Item[]): Item {
  const useCounts = items.map((item) => usedItems.filter((used) => used === item).length);
  const minimumCount = Math.min(...useCounts);
  return pickItem(
    random,
    items.filter((_, index) => useCounts[index] === minimumCount),
  );
}

/** Returns a race, name and banner that set a further kingdom apart from those of `world`. */
export function suggestKingdom(
  world: KingdomWorld,
  random: Random,
): Pick<Kingdom, 'name' | 'race' | 'bannerId'> {
  const { kingdoms = [], playedWorld } = world;
  const race = pickLeastUsed(
    random,
    RACE_IDS,
    kingdoms.map((kingdom) => kingdom.race),
  );
  const banners = kingdoms.map((kingdom) => decodeBanner(kingdom.bannerId));
  const usedColorIds = [...banners, ...(playedWorld?.kingdoms ?? [])].map(({ colorId }) => colorId);
  const bannerId = encodeBanner({
    colorId:
      PREFERRED_COLOR_IDS.find((colorId) => !usedColorIds.includes(colorId)) ??
      pickInteger(random, 0, SELECTABLE_COLOR_COUNT - 1),
    iconId: pickLeastUsed(
      random,
      Array.from({ length: BANNER_ICON_COUNT }, (_, iconId) => iconId),
      banners.map(({ iconId }) => iconId),
    ),
    backgroundId: pickInteger(random, 0, BANNER_BACKGROUND_COUNT - 1),
  });
  return { name: suggestKingdomName(world, race, random), race, bannerId };
}

/** Returns a good cell for one further capital, or undefined when the land has no room. */
export function* findCapitalSite(world: KingdomWorld): Task<Point | undefined> {
  return (yield* spreadCapitals(world, 1)).at(0);
}

function describeLackOfRoom(availableCount: number): string {
  const advice = 'Paint more open, flat land first.';
  if (availableCount === 0) {
    return `There is no room for another kingdom. ${advice}`;
  }
  const noun = availableCount === 1 ? 'kingdom' : 'kingdoms';
  return `There is room for only ${availableCount} more ${noun}. ${advice}`;
}

/**
 * Returns the kingdoms of `world` and `count` further ones. Only their ids depend on `generateId`.
 * Throws `KingdomPlacementError` when they exceed the limit or the land.
 */
export function* placeKingdoms(
  world: KingdomWorld,
  count: number,
  generateId: () => string,
): Task<Kingdom[]> {
  const kingdoms = [...(world.kingdoms ?? [])];
  if (kingdoms.length + count > MAXIMUM_KINGDOM_COUNT) {
    throw new KingdomPlacementError(
      `A world can have at most ${MAXIMUM_KINGDOM_COUNT} kingdoms.`,
      Math.max(MAXIMUM_KINGDOM_COUNT - kingdoms.length, 0),
    );
  }
  const capitals = count > 0 ? yield* spreadCapitals(world, count) : [];
  if (capitals.length < count) {
    throw new KingdomPlacementError(describeLackOfRoom(capitals.length), capitals.length);
  }
  for (const { x, y } of capitals) {
    const random = createRandom(world.name ?? '', 'kingdom', `${x},${y}`);
    const details = suggestKingdom({ ...world, kingdoms }, random);
    kingdoms.push({ id: generateId(), ...details, capitalX: x, capitalY: y });
  }
  return kingdoms;
}

/** Runs `placeKingdoms` in one step, which is short enough up to the game's standard map sizes. */
export function addKingdoms<World extends KingdomWorld>(
  world: World,
  count: number,
  generateId: () => string,
): World & { kingdoms: Kingdom[] } {
  return { ...world, kingdoms: runTaskSync(placeKingdoms(world, count, generateId)) };
}
