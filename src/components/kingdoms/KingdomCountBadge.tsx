import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** A crown and a number in the top left corner of a world's picture. */
export function KingdomCountBadge({ count }: { count: number }): ReactElement {
  return (
    <View style={styles.badge}>
      <Icon name="crown" color="accent" size={14} />
      <AppText variant="caption">{count}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceOverlay,
  },
});
