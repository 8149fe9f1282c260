import { z } from 'zod';
import { createIntegerSchema } from '../schemas';

/** Frozen: a seed gives the same world in every release. Stored projects may name version 0. */
export const GENERATOR_VERSION = 1;

export const LAYOUT_IDS = [
  'continents',
  'islands',
  'archipelago',
  'pangaea',
  'twin-lands',
  'ring-atoll',
  'lake-land',
] as const;
export const THEME_IDS = [
  'natural',
  'fantasy',
  'candy',
  'frozen',
  'desert',
  'cursed',
  'chaos',
] as const;
export const SLIDER_IDS = ['land', 'mountains', 'rivers', 'climate', 'rain'] as const;
export const SIZE_IDS = ['small', 'medium', 'large'] as const;

export type LayoutId = (typeof LAYOUT_IDS)[number];
export type ThemeId = (typeof THEME_IDS)[number];
export type SliderId = (typeof SLIDER_IDS)[number];
export type SizeId = (typeof SIZE_IDS)[number];

export const SIDE_LENGTH_BY_SIZE: Readonly<Record<SizeId, number>> = {
  small: 256,
  medium: 384,
  large: 576,
};

export const SLIDER_MAXIMUM = 100;
const sliderSchema = createIntegerSchema(
  0,
  SLIDER_MAXIMUM,
  `Choose a whole number from 0 to ${SLIDER_MAXIMUM}`,
);

export const genParamsSchema = z.object({
  generatorVersion: z.int().nonnegative(),
  layout: z.enum(LAYOUT_IDS),
  theme: z.enum(THEME_IDS),
  size: z.enum(SIZE_IDS),
  land: sliderSchema,
  mountains: sliderSchema,
  rivers: sliderSchema,
  climate: sliderSchema,
  rain: sliderSchema,
});

export type GenParams = z.infer<typeof genParamsSchema>;

/** The settings that apply to any land, generated or drawn. */
export type GeographyParams = Pick<
  GenParams,
  'theme' | 'mountains' | 'rivers' | 'climate' | 'rain'
>;

export const DEFAULT_GEN_PARAMS: GenParams = {
  generatorVersion: GENERATOR_VERSION,
  layout: 'continents',
  theme: 'natural',
  size: 'medium',
  land: 50,
  mountains: 50,
  rivers: 50,
  climate: 50,
  rain: 50,
};

const MAXIMUM_SEED_LENGTH = 64;
/** A link cannot encode half of a surrogate pair. */
const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

/** Seeds that look the same give the same world: outer spaces and Unicode composition are ignored. */
export const seedSchema = z
  .string()
  .trim()
  .normalize('NFC')
  .min(1, 'Type a seed or roll the dice')
  .max(MAXIMUM_SEED_LENGTH, `A seed has at most ${MAXIMUM_SEED_LENGTH} characters`)
  .refine((seed) => !LONE_SURROGATE.test(seed), 'Remove the incomplete emoji from the seed');
