import { addHours } from 'date-fns/addHours';
import scoring from '../../server/test/vectors/scoring.json';
import type { ApiSchemas } from '../../src/api/apiTypes';
import type { ChallengeRule } from '../../src/world/challenge/challengeRules';
import { findPresetMod } from '../../src/world/mods/presetMods';

export const SCORING: ApiSchemas['ChallengeScoring'] = scoring;

export function createPercentRule(
  type: 'minPercentTile' | 'maxPercentTile',
  terrainId: string,
  value: number,
): ChallengeRule {
  const { tileIds = [] } = SCORING.terrains.find(({ id }) => id === terrainId) ?? {};
  const text = `${type === 'minPercentTile' ? 'At least' : 'At most'} ${value}% ${terrainId}`;
  return { type, param: terrainId, value, text, tileIds, laws: {} };
}

export function createKingdomRule(value: number): ChallengeRule {
  const text = `Exactly ${value} kingdoms`;
  return { type: 'kingdomCount', param: '', value, text, tileIds: [], laws: {} };
}

export function createModRule(modId: string): ChallengeRule {
  const { name = modId, laws = {} } = findPresetMod(modId) ?? {};
  return { type: 'modRequired', param: modId, value: 1, text: `Use ${name}`, tileIds: [], laws };
}

export const TODAY = '2027-01-10';

/** The challenge of `date` as the server returns it at 12:00 UTC. */
export function createChallenge(
  overrides: Partial<ApiSchemas['Challenge']> = {},
): ApiSchemas['Challenge'] {
  const { date = TODAY } = overrides;
  return {
    date,
    serverTime: `${date}T12:00:00.000Z`,
    resetsAt: addHours(`${date}T00:00:00.000Z`, 24).toISOString(),
    rules: [
      createPercentRule('minPercentTile', 'sand', 25),
      createKingdomRule(2),
      createModRule('total-chaos'),
    ],
    scoring: SCORING,
    streak: { count: 2, lastDate: '2027-01-09' },
    ...overrides,
  };
}

export function createEntry(rank: number, isMine = false): ApiSchemas['LeaderboardEntry'] {
  return {
    rank,
    score: 1000 - rank,
    creatorId: `creator-${rank}`,
    creatorName: `Player ${rank}`,
    isMine,
    worldId: `world-${rank}`,
    thumbUrl: `https://api.test/worlds/world-${rank}/thumbnail`,
  };
}
