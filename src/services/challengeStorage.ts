import { z } from 'zod';
import { challengeRuleSchema, scoringSchema } from '../world/challenge/challengeRules';
import type { KeyValueStorage } from './appServices';

const STORAGE_KEY = 'daily-challenge';

const dailyChallengeSchema = z.object({
  date: z.iso.date(),
  resetsAt: z.iso.datetime(),
  /** The server's time minus the device's, when the challenge was fetched. */
  clockOffsetMilliseconds: z.number(),
  rules: z.array(challengeRuleSchema),
  scoring: scoringSchema,
});

export type DailyChallenge = z.infer<typeof dailyChallengeSchema>;

/** Returns the last challenge that was fetched. Rejects when the stored value has another shape. */
export async function readChallenge(storage: KeyValueStorage): Promise<DailyChallenge | null> {
  const json = await storage.getItem(STORAGE_KEY);
  return json === null ? null : dailyChallengeSchema.parse(JSON.parse(json));
}

export function writeChallenge(storage: KeyValueStorage, challenge: DailyChallenge): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(challenge));
}
