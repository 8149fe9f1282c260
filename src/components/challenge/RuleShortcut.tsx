import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useToolStore } from '../../hooks/useAppContext';
import type { RootNavigation } from '../../navigation/routes';
import type { ChallengeRule } from '../../world/challenge/challengeRules';
import { findCountedPaint, findUncountedPaint } from '../../world/challenge/rulePaints';
import { getPaintName } from '../../world/editing/paint';
import { IconButton } from '../common/IconButton';
import { RULE_ICONS } from './RuleSymbol';

interface RuleShortcutProps {
  rule: ChallengeRule;
  onUse: () => void;
}

/** Selects the paint, or opens the screen, that moves a world towards `rule`. */
export function RuleShortcut({ rule, onUse }: RuleShortcutProps): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const selectPaint = useToolStore((state) => state.selectPaint);

  function renderButton(label: string, runAction: () => void): ReactElement {
    function handlePress(): void {
      onUse();
      runAction();
    }
    return (
      <IconButton label={label} icon={RULE_ICONS[rule.type]} color="accent" onPress={handlePress} />
    );
  }

  if (rule.type === 'kingdomCount' || rule.type === 'modRequired') {
    const routeName = rule.type === 'kingdomCount' ? 'Kingdoms' : 'Mods';
    return renderButton(`Open ${routeName}`, () => navigation.navigate(routeName));
  }
  const paint = rule.type === 'minPercentTile' ? findCountedPaint(rule) : findUncountedPaint(rule);
  return paint ? renderButton(`Paint with ${getPaintName(paint)}`, () => selectPaint(paint)) : null;
}
