import { z } from 'zod';
import { switchValuesSchema } from '../schemas';

export const ruleModSchema = z.object({
  id: z.string(),
  name: z.string(),
  preset: z.boolean(),
  /** Only the switches that the mod sets, by the game's id. */
  laws: switchValuesSchema,
  createdAt: z.iso.datetime(),
});

export type RuleMod = z.infer<typeof ruleModSchema>;
