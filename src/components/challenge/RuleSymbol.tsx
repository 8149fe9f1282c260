import type { ReactElement } from 'react';
import type { ChallengeRule } from '../../world/challenge/challengeRules';
import { findCountedPaint } from '../../world/challenge/rulePaints';
import { Icon, type IconName } from '../common/Icon';
import { PaintSwatch } from '../palette/PaintSwatch';

export const RULE_ICONS: Record<ChallengeRule['type'], IconName> = {
  minPercentTile: 'brush',
  maxPercentTile: 'brush',
  kingdomCount: 'crown-outline',
  modRequired: 'tune-variant',
};

/** The colour of the terrain that a rule counts, or the editor's icon for kingdoms or mods. */
export function RuleSymbol({ rule, size }: { rule: ChallengeRule; size: number }): ReactElement {
  const paint = findCountedPaint(rule);
  return paint ? (
    <PaintSwatch paint={paint} width={size} height={size} />
  ) : (
    <Icon name={RULE_ICONS[rule.type]} color="accent" size={size} />
  );
}
