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
