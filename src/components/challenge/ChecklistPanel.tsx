import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import type { Checklist } from '../../world/challenge/checklist';
import { AppText } from '../common/AppText';
import { RowList } from '../common/RowList';
import { RuleRow } from './RuleRow';
import { RuleShortcut } from './RuleShortcut';
import { ScoreBreakdown } from './ScoreBreakdown';

interface ChecklistPanelProps {
  checklist: Checklist;
  onUseShortcut: () => void;
}

/** The editor's checklist, with the score once every rule is met. */
export function ChecklistPanel({ checklist, onUseShortcut }: ChecklistPanelProps): ReactElement {
  const { items, verdict } = checklist;
  return (
    <>
      <RowList>
        {items.map((item) => (
          <RuleRow
            key={item.rule.text}
            item={item}
            trailingControl={<RuleShortcut rule={item.rule} onUse={onUseShortcut} />}
          />
        ))}
      </RowList>
      {checklist.isComplete && (
        <View style={styles.score}>
          <AppText variant="itemTitle">Worth {verdict.score} points</AppText>
          <ScoreBreakdown verdict={verdict} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ score: { gap: spacing.xs } });
