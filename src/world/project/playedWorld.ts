import { z } from 'zod';
import { ageCycleSchema } from '../mods/ages';
import { switchValuesSchema } from '../schemas';

const gameKingdomSchema = z.object({
  name: z.string(),
  /** The game's species id, which a mod can extend beyond the four races. */
  speciesId: z.string(),
  colorId: z.int(),
  bannerBackgroundId: z.int(),
  bannerIconId: z.int(),
  population: z.int(),
  /** In project cells, with row 0 at the top. Absent for a kingdom without a city. */
  capital: z.object({ x: z.int(), y: z.int() }).optional(),
});

export type GameKingdom = z.infer<typeof gameKingdomSchema>;

/** What the screens need to know about a project's `sourceSave` without parsing it. */
export const playedWorldSchema = z.object({
  /** Whether the save has creatures, buildings or cities, whose positions forbid a resize. */
  hasRecords: z.boolean(),
  kingdoms: z.array(gameKingdomSchema),
  /** The 8x8 zones that its cities own, as `zoneY * zoneColumnCount + zoneX` from the top left. */
  occupiedZones: z.array(z.int()),
  laws: switchValuesSchema,
  ageCycle: ageCycleSchema.optional(),
});

export type PlayedWorld = z.infer<typeof playedWorldSchema>;
