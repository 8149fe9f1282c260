import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { addPathBreakPoints } from '../../utils/formatting';
import { playHaptic } from '../../utils/haptics';
import type { SystemPath } from '../../world/saveFormat/installSteps';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const FEEDBACK_MILLISECONDS = 2000;

const APPEARANCES = {
  idle: { icon: 'content-copy', color: 'textSecondary', suffix: '' },
  copied: { icon: 'check', color: 'success', suffix: ' · Copied' },
  failed: { icon: 'alert-circle-outline', color: 'danger', suffix: ' · Not copied' },
} as const;

/** Shows its own feedback, because a toast would lie behind an open sheet. */
export function CopyablePath({ system, path }: SystemPath): ReactElement {
  const [status, setStatus] = useState<keyof typeof APPEARANCES>('idle');
  const { icon, color, suffix } = APPEARANCES[status];

  useEffect(() => {
    const timer =
      status === 'idle' ? undefined : setTimeout(() => setStatus('idle'), FEEDBACK_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [status]);

  async function copyPath(): Promise<void> {
    const isCopied = await setStringAsync(path).catch(() => false);
    playHaptic(isCopied ? 'success' : 'refusal');
    AccessibilityInfo.announceForAccessibility(isCopied ? 'Copied' : 'Not copied');
    setStatus(isCopied ? 'copied' : 'failed');
  }

  return (
    <Touchable
      label={`Copy the ${system} path, ${path}`}
      onPress={() => void copyPath()}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="label" color={color}>
          {system + suffix}
        </AppText>
        <AppText variant="caption">{addPathBreakPoints(path)}</AppText>
      </View>
      <Icon name={icon} color={color} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.badge,
    backgroundColor: colors.background,
  },
  text: { flex: 1, minWidth: 0 },
});
