import { getPaintTiles, type Paint } from '../editing/paint';
import { PAINTS } from '../editing/palette';
import type { ChallengeRule } from './challengeRules';

/** Returns a paint whose tiles all count for `rule`, preferring a biome to a single tile. */
export function findRulePaint({ tileIds }: ChallengeRule): Paint | undefined {
  const paints = PAINTS.filter((paint) =>
    getPaintTiles(paint).every(({ key }) => tileIds.includes(key)),
  );
  return paints.find(({ kind }) => kind === 'biome') ?? paints.at(0);
}
