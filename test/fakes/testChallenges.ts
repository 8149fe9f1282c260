import scoring from '../../server/test/vectors/scoring.json';
import type { components } from '../../src/api/schema.generated';
import type { ChallengeRule } from '../../src/world/challenge/challengeRules';
import { findPresetMod } from '../../src/world/mods/presetMods';

export const SCORING: components['schemas']['ChallengeScoring'] = scoring;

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
