import { z } from 'zod';
import { switchValuesSchema } from '../schemas';

export const challengeRuleSchema = z.object({
  type: z.enum(['minPercentTile', 'maxPercentTile', 'kingdomCount', 'modRequired']),
  /** A terrain id, a preset mod id, or empty. */
  param: z.string(),
  /** A percentage, the exact kingdom count, or 1 for a mod. */
  value: z.int(),
  text: z.string(),
  /** The catalog keys that a percentage rule counts. */
  tileIds: z.array(z.string()),
  /** The law values that `modRequired` expects in the save. */
  laws: switchValuesSchema,
});

export const scoringSchema = z.object({
  explanation: z.array(z.string()),
  pointsPerRule: z.int(),
  penaltyPerPercent: z.int(),
  pointsPerTerrain: z.int(),
  minimumTerrainPercent: z.int(),
  maximumTerrainCount: z.int(),
  terrains: z.array(z.object({ id: z.string(), name: z.string(), tileIds: z.array(z.string()) })),
});

export type ChallengeRule = z.infer<typeof challengeRuleSchema>;
export type Scoring = z.infer<typeof scoringSchema>;

export interface ChallengeRules {
  readonly rules: readonly ChallengeRule[];
  readonly scoring: Scoring;
}
