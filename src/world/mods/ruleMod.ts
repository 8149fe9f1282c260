import { z } from 'zod';

export const ruleModSchema = z.object({
  id: z.string(),
  name: z.string(),
  preset: z.boolean(),
  /** Only the switches that the mod sets, by the game's id. */
  laws: z.record(z.string(), z.boolean()),
  createdAt: z.iso.datetime(),
});

export type RuleMod = z.infer<typeof ruleModSchema>;
