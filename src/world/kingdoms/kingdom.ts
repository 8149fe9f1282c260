import { z } from 'zod';

export const MAXIMUM_KINGDOM_COUNT = 12;

export const RACE_IDS = ['human', 'orc', 'elf', 'dwarf'] as const;
export type RaceId = (typeof RACE_IDS)[number];

export const kingdomSchema = z.object({
  id: z.string(),
  name: z.string(),
  race: z.enum(RACE_IDS),
  bannerId: z.int().nonnegative(),
  /** After an undone resize the capital can lie outside the map, which is a kingdom problem. */
  capitalX: z.int(),
  capitalY: z.int(),
});

export type Kingdom = z.infer<typeof kingdomSchema>;

/** `a` and `b` are kingdom ids. */
export const relationSchema = z.object({
  a: z.string(),
  b: z.string(),
  state: z.enum(['neutral', 'allied', 'war']),
});

export type Relation = z.infer<typeof relationSchema>;
export type RelationState = Relation['state'];
