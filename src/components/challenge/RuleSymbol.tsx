import type { ReactElement } from 'react';
import type { ChallengeRule } from '../../world/challenge/challengeRules';
import { findRulePaint } from '../../world/challenge/rulePaint';
import { Icon } from '../common/Icon';
import { PaintSwatch } from '../palette/PaintSwatch';

const SYMBOL_SIZE = 26;

/** The colour of the terrain that a rule counts, or the editor's icon for kingdoms or mods. */
export function RuleSymbol({ rule }: { rule: ChallengeRule }): ReactElement {
  const paint = findRulePaint(rule);
  if (paint) {
    return <PaintSwatch paint={paint} width={SYMBOL_SIZE} height={SYMBOL_SIZE} />;
  }
  const iconName = rule.type === 'kingdomCount' ? 'crown-outline' : 'tune-variant';
  return <Icon name={iconName} color="accent" size={SYMBOL_SIZE} />;
}
