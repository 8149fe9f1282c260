import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface TagChipsProps {
  tags: readonly string[];
  /** Says what a press does, before the tag in the accessible name. */
  actionLabel: string;
  onPress: (tag: string) => void;
}

export function TagChips({ tags, actionLabel, onPress }: TagChipsProps): ReactElement {
  return (
    <View style={styles.chips}>
      {tags.map((tag) => (
        <Touchable
          key={tag}
          label={`${actionLabel} ${tag}`}
          onPress={() => onPress(tag)}
          style={styles.target}
        >
          <View style={styles.chip}>
            <AppText variant="caption" color="info">
              #{tag}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.infoFill,
  },
});
