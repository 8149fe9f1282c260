import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import type { ChecklistItem } from '../../world/challenge/checklist';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ProgressTrack } from '../common/ProgressBar';
import { Touchable } from '../common/Touchable';
import { describeChecklistItem } from './challengeTexts';
import { RuleSymbol } from './RuleSymbol';

const SYMBOL_SIZE = 14;

interface ProgressPillProps {
  items?: readonly ChecklistItem[];
  /** Shown while there are no `items`. */
  statusText: string;
  onPress: () => void;
}

/** One column for each rule, floating over the map. */
export function ProgressPill({ items, statusText, onPress }: ProgressPillProps): ReactElement {
  const label = items ? ['Challenge', ...items.map(describeChecklistItem)].join('. ') : statusText;
  return (
    <Touchable label={label} onPress={onPress} style={[styles.pill, items && styles.widePill]}>
      {items ? (
        items.map((item) => (
          <View key={item.rule.text} style={styles.column}>
            <View style={styles.line}>
              <RuleSymbol rule={item.rule} size={SYMBOL_SIZE} />
              <AppText variant="caption" numberOfLines={1} style={styles.text}>
                {item.valueText}
              </AppText>
            </View>
            <View style={styles.line}>
              <View style={styles.bar}>
                <ProgressTrack progress={item.progress} color={item.isMet ? 'success' : 'accent'} />
              </View>
              {item.isMet && <Icon name="check-circle" color="success" size={SYMBOL_SIZE} />}
            </View>
          </View>
        ))
      ) : (
        <>
          <Icon name="trophy-outline" color="textSecondary" size={20} />
          <AppText variant="caption" style={styles.text}>
            {statusText}
          </AppText>
        </>
      )}
      <Icon name="chevron-down" color="textSecondary" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: 320,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.controlGroup,
    backgroundColor: colors.surfaceOverlay,
  },
  widePill: { width: '100%' },
  column: { flex: 1, paddingVertical: spacing.xs },
  bar: { flex: 1 },
  line: { minHeight: SYMBOL_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
