import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing, type ColorName } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  text: string;
  icon?: IconName;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A short read-only label over a map. Touches pass through it. */
export function Badge({ text, icon, color, style }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, style]}>
      {icon && <Icon name={icon} color={color} size={14} />}
      <AppText variant="label" color={color} numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceOverlay,
  },
  text: { flexShrink: 1 },
});
