import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';

interface BadgeProps {
  text: string;
  style?: StyleProp<ViewStyle>;
}

/** A short read-only label over a map. Touches pass through it. */
export function Badge({ text, style }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="label" numberOfLines={1}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    pointerEvents: 'none',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceOverlay,
  },
});
