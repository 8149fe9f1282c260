import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import type { ChallengeRule } from '../../world/challenge/challengeRules';
import type { Checklist } from '../../world/challenge/checklist';
import { AppText } from '../common/AppText';
import { RowList } from '../common/RowList';
import { RuleRow } from './RuleRow';
import { RuleSymbol } from './RuleSymbol';

interface RuleListProps {
  rules: readonly ChallengeRule[];
  /** Absent while there is no world to measure. */
  checklist?: Checklist;
}

export function RuleList({ rules, checklist }: RuleListProps): ReactElement {
  return (
    <RowList>
      {checklist
        ? checklist.items.map((item) => <RuleRow key={item.rule.text} item={item} />)
        : rules.map((rule) => (
            <View key={rule.text} style={styles.row}>
              <RuleSymbol rule={rule} size={26} />
              <AppText variant="itemTitle" style={styles.text}>
                {rule.text}
              </AppText>
            </View>
          ))}
    </RowList>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
