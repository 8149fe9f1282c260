import { z } from 'zod';
import type { Point } from '../geometry';
import { findCapitalProblem } from './capitalRules';
import { type Kingdom, kingdomSchema } from './kingdom';
import { createKingdomNameSchema } from './kingdomNames';
import type { KingdomWorld } from './kingdomWorld';

export type KingdomDetails = Omit<Kingdom, 'id'>;

export interface KingdomFormValues extends Pick<Kingdom, 'name' | 'race' | 'bannerId'> {
  capital?: Point;
}

/** The rules for a further kingdom of `world`. */
export function createKingdomFormSchema(
  world: KingdomWorld,
): z.ZodType<KingdomDetails, KingdomFormValues> {
  const capitalSchema = z
    .object({ x: z.int(), y: z.int() }, 'The kingdom needs a capital. Tap the map.')
    .refine((cell) => !findCapitalProblem(world, cell), 'The capital must be moved.');
  return kingdomSchema
    .pick({ race: true, bannerId: true })
    .extend({ name: createKingdomNameSchema(world), capital: capitalSchema })
    .transform(({ capital, ...details }) => ({
      ...details,
      capitalX: capital.x,
      capitalY: capital.y,
    }));
}

/** Replaces the kingdom with the same id, or appends `kingdom`. */
export function upsertKingdom(kingdoms: readonly Kingdom[], kingdom: Kingdom): Kingdom[] {
  return kingdoms.some(({ id }) => id === kingdom.id)
    ? kingdoms.map((other) => (other.id === kingdom.id ? kingdom : other))
    : [...kingdoms, kingdom];
}
