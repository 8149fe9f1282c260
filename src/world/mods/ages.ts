import { z } from 'zod';

/** The game's ages, in the order of its saves. In a cycle, `age_unknown` selects a random age. */
export const AGE_IDS = [
  'age_hope',
  'age_sun',
  'age_dark',
  'age_tears',
  'age_moon',
  'age_chaos',
  'age_wonders',
  'age_ice',
  'age_ash',
  'age_despair',
  'age_unknown',
] as const;

export type AgeId = (typeof AGE_IDS)[number];

/** The eight-slot cycle of a new world. A world starts in the first slot, which is never random. */
export const DEFAULT_AGE_CYCLE: readonly AgeId[] = [
  'age_hope',
  'age_moon',
  'age_hope',
  'age_unknown',
  'age_hope',
  'age_hope',
  'age_wonders',
  'age_unknown',
];

export const AGE_SLOT_COUNT = 8;

export const ageCycleSchema = z.array(z.enum(AGE_IDS)).length(AGE_SLOT_COUNT);

export const RANDOM_AGE_ID = 'age_unknown';

/** The ten ages that have a switch and that a world can be in. */
export const NAMED_AGE_IDS: readonly AgeId[] = AGE_IDS.filter((ageId) => ageId !== RANDOM_AGE_ID);

/** Repeats `ageIds` until the eight slots are filled. */
export function fillAgeCycle(ageIds: readonly AgeId[]): AgeId[] {
  return Array.from({ length: AGE_SLOT_COUNT }, (_, index) => ageIds[index % ageIds.length]);
}

export function areAgeCyclesEqual(first: readonly AgeId[], second: readonly AgeId[]): boolean {
  return first.every((ageId, index) => ageId === second[index]);
}

export function isAgeCyclePermanent(ageCycle: readonly AgeId[]): boolean {
  return ageCycle.every((ageId) => ageId === ageCycle[0] && ageId !== RANDOM_AGE_ID);
}
