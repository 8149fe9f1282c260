import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONES = {
  info: { color: 'info', fill: 'infoFill', icon: 'information-outline' },
  success: { color: 'success', fill: 'successFill', icon: 'check-circle' },
  warning: { color: 'accent', fill: 'accentFill', icon: 'alert-outline' },
  danger: { color: 'danger', fill: 'dangerFill', icon: 'alert-circle-outline' },
} as const;

interface BannerProps {
  tone: keyof typeof TONES;
  title?: string;
  text: string;
  action?: { label: string; onPress: () => void };
}

/** Opaque, so that it stays legible over a map. */
export function Banner({ tone, title, text, action }: BannerProps): ReactElement {
  const { color, fill, icon } = TONES[tone];
  return (
    <View style={styles.backing}>
      <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
        <Icon name={icon} color={color} size={20} />
        <View
          accessible
          role={tone === 'info' ? undefined : 'alert'}
          aria-live="polite"
          style={styles.message}
        >
          {title !== undefined && (
            <AppText variant="bodyStrong" color={color}>
              {title}
            </AppText>
          )}
          <AppText variant={title === undefined ? 'body' : 'caption'}>{text}</AppText>
        </View>
        {action && (
          <Touchable {...action} style={styles.action}>
            <AppText variant="bodyStrong" color={color} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backing: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  actionLabel: { textAlign: 'center' },
  action: {
    maxWidth: '33%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
