import { z } from 'zod';
import type { Operation } from '../http/operation.js';
import { idSchema } from '../http/schemas.js';
import { uploadSchema } from '../uploads/schemas.js';

export const streakSchema = z
  .object({
    count: z.int().meta({ description: '0 when lastDate is before yesterday.' }),
    lastDate: z.iso.date().nullable().meta({ description: 'The UTC date of the latest entry.' }),
  })
  .meta({ id: 'Streak' });

const ruleSchema = z
  .object({
    type: z.enum(['minPercentTile', 'maxPercentTile', 'kingdomCount', 'modRequired']),
    param: z.string().meta({ description: 'A terrain id, a preset mod id, or empty.' }),
    value: z.int().meta({ description: 'A percentage, the exact kingdom count, or 1 for a mod.' }),
    text: z.string().meta({ description: 'For example "At least 15% desert".' }),
    tileIds: z
      .array(z.string())
      .meta({ description: 'The tiles that a percentage rule counts on the padded grid.' }),
    laws: z
      .record(z.string(), z.boolean())
      .meta({ description: 'The law states that modRequired expects in the save.' }),
  })
  .meta({ id: 'ChallengeRule' });

const terrainSchema = z
  .object({ id: z.string(), name: z.string(), tileIds: z.array(z.string()) })
  .meta({ id: 'Terrain' });

const scoringSchema = z
  .object({
    explanation: z.array(z.string()).meta({ description: 'Sentences to show on screen.' }),
    pointsPerRule: z.int(),
    penaltyPerPercent: z.int(),
    pointsPerTerrain: z.int(),
    minimumTerrainPercent: z.int(),
    maximumTerrainCount: z.int(),
    terrains: z.array(terrainSchema),
  })
  .meta({
    id: 'ChallengeScoring',
    description:
      'A met rule earns pointsPerRule. A percentage rule loses floor(penaltyPerPercent * ' +
      'abs(100 * count - value * total) / total) of them, down to 0. Each terrain with ' +
      '100 * count >= minimumTerrainPercent * total earns pointsPerTerrain, for at most ' +
      'maximumTerrainCount terrains.',
  });

const challengeSchema = z
  .object({
    date: z.iso.date(),
    serverTime: z.iso.datetime().meta({ description: 'Corrects a countdown on a wrong clock.' }),
    resetsAt: z.iso.datetime().meta({ description: 'The next 00:00 UTC.' }),
    rules: z.array(ruleSchema).length(3),
    scoring: scoringSchema,
    streak: streakSchema,
  })
  .meta({ id: 'Challenge' });

const ruleVerdictSchema = z
  .object({
    isMet: z.boolean(),
    measuredValue: z.number().meta({ description: "In the unit of the rule's value." }),
    points: z.int(),
  })
  .meta({ id: 'RuleVerdict' });

const verdictSchema = z
  .object({
    rules: z.array(ruleVerdictSchema),
    precisionPoints: z.int(),
    terrainCount: z.int(),
    varietyPoints: z.int(),
    score: z.int().meta({ description: 'The sum of both kinds of points; 0 if a rule fails.' }),
  })
  .meta({ id: 'ChallengeVerdict' });

const leaderboardEntrySchema = z
  .object({
    rank: z.int().meta({ description: 'The same for every caller, so a block leaves a gap.' }),
    score: z.int(),
    creatorId: idSchema,
    creatorName: z.string(),
    isMine: z.boolean(),
    worldId: idSchema,
    thumbUrl: z.url(),
  })
  .meta({ id: 'LeaderboardEntry' });

const leaderboardSchema = z
  .object({
    date: z.iso.date(),
    entries: z.array(leaderboardEntrySchema).meta({ description: 'The top 50.' }),
    ownEntry: z.union([leaderboardEntrySchema, z.null()]),
  })
  .meta({ id: 'Leaderboard' });

const submissionResultSchema = z
  .object({
    verdict: verdictSchema,
    isBest: z.boolean().meta({ description: "False if the caller's earlier entry still counts." }),
    streak: streakSchema,
    leaderboard: leaderboardSchema,
  })
  .meta({ id: 'ChallengeResult' });

export type Streak = z.infer<typeof streakSchema>;
export type Challenge = z.infer<typeof challengeSchema>;
export type ChallengeResult = z.infer<typeof submissionResultSchema>;
export type ChallengeRule = z.infer<typeof ruleSchema>;
export type Terrain = z.infer<typeof terrainSchema>;
export type Scoring = z.infer<typeof scoringSchema>;
export type RuleVerdict = z.infer<typeof ruleVerdictSchema>;
export type Verdict = z.infer<typeof verdictSchema>;
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;
export type Leaderboard = z.infer<typeof leaderboardSchema>;

export const getChallengeOperation = {
  operationId: 'getChallenge',
  method: 'get',
  path: '/challenge/today',
  summary: "Get today's rules and the caller's streak",
  access: 'viewer',
  input: z.object({}),
  response: { status: 200, schema: challengeSchema },
} satisfies Operation;

export const getLeaderboardOperation = {
  operationId: 'getLeaderboard',
  method: 'get',
  path: '/challenge/leaderboard',
  summary: "Get today's top 50 and the caller's own rank",
  access: 'viewer',
  input: z.object({}),
  response: { status: 200, schema: leaderboardSchema },
} satisfies Operation;

export const submitChallengeOperation = {
  operationId: 'submitChallenge',
  method: 'post',
  path: '/challenge/submit',
  summary: "Submit a world for today's challenge",
  description: 'The challenge_rules_failed message names each failed rule. A retry is harmless.',
  access: 'member',
  rateLimit: 'upload',
  isUpload: true,
  input: z.object({
    body: uploadSchema.extend({
      date: z.iso.date().optional().meta({
        description: 'The challenge that the app shows. A past one gives challenge_ended.',
      }),
    }),
  }),
  response: { status: 200, schema: submissionResultSchema },
  errors: ['challenge_ended', 'challenge_rules_failed'],
} satisfies Operation;
