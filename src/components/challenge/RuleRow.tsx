import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import type { ChecklistItem } from '../../world/challenge/checklist';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ProgressTrack } from '../common/ProgressBar';
import { describeChecklistItem } from './challengeTexts';

interface RuleRowProps {
  item: ChecklistItem;
  trailingControl?: ReactNode;
}

export function RuleRow({ item, trailingControl }: RuleRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View accessible aria-label={describeChecklistItem(item)} style={styles.status}>
        <Icon
          name={item.isMet ? 'check-circle' : 'circle-outline'}
          color={item.isMet ? 'success' : 'textSecondary'}
          size={22}
        />
        <View style={styles.details}>
          <View style={styles.row}>
            <AppText variant="itemTitle" style={styles.title}>
              {item.rule.text}
            </AppText>
            <AppText variant="code" color="textSecondary">
              {item.valueText}
            </AppText>
          </View>
          <ProgressTrack progress={item.progress} color={item.isMet ? 'success' : 'accent'} />
        </View>
      </View>
      {trailingControl}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flex: 1, flexDirection: 'row', gap: spacing.md },
  details: { flex: 1, gap: spacing.sm, paddingBottom: spacing.xs },
  title: { flex: 1 },
});
