import { getPaintTiles, type Paint } from '../editing/paint';
import { listPaintsInGroup, PAINTS } from '../editing/palette';
import type { ChallengeRule } from './challengeRules';

const PAINTS_BIOMES_FIRST = [...listPaintsInGroup('biome'), ...PAINTS];

function isCounted(paint: Paint, { tileIds }: ChallengeRule): boolean {
  return getPaintTiles(paint).every(({ key }) => tileIds.includes(key));
}

/** Returns a paint that raises the percentage of `rule`. */
export function findCountedPaint(rule: ChallengeRule): Paint | undefined {
  return PAINTS_BIOMES_FIRST.find((paint) => isCounted(paint, rule));
}

/** Returns a paint that lowers the percentage of `rule`. */
export function findUncountedPaint(rule: ChallengeRule): Paint | undefined {
  return PAINTS_BIOMES_FIRST.find((paint) => !isCounted(paint, rule));
}
