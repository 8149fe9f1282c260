import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInstallStore } from '../../hooks/useAppContext';
import type { InstallState } from '../../store/installStore';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/formatting';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import type { InstallCheck } from './useInstallCheck';

const TONES = {
  busy: { color: 'textSecondary', icon: 'timer-sand' },
  ready: { color: 'textSecondary', icon: 'check' },
  done: { color: 'success', icon: 'check-circle' },
  blocked: { color: 'danger', icon: 'close-circle' },
} as const;

function describeStatus(
  { slot, isWriting, slotChange, delivery }: InstallState,
  check: InstallCheck,
): { tone: keyof typeof TONES; text: string } {
  if (isWriting) {
    return { tone: 'busy', text: 'Writing the files…' };
  }
  if (slotChange) {
    const isInstalled = slotChange.kind === 'installed';
    return {
      tone: 'done',
      text: `${isInstalled ? 'Installed in' : 'Backup restored to'} slot ${slot}`,
    };
  }
  if (delivery?.destination === 'downloads') {
    return { tone: 'done', text: `${delivery.fileName} is in Downloads` };
  }
  if (check.isRunning) {
    return { tone: 'busy', text: 'Checking the world…' };
  }
  if (check.problems.length > 0) {
    return { tone: 'blocked', text: `${formatCount(check.problems.length, 'problem')} to fix` };
  }
  return check.isPassed
    ? { tone: 'ready', text: `Ready for slot ${slot}` }
    : { tone: 'blocked', text: 'Not checked' };
}

/** One line that follows the install from the check to its confirmation. */
export function InstallStatus({ check }: { check: InstallCheck }): ReactElement {
  const installState = useInstallStore((state) => state);
  if (installState.progress !== undefined) {
    return (
      <View style={styles.status}>
        <AppText variant="caption" color="textSecondary">
          Building…
        </AppText>
        <View style={styles.flexible}>
          <ProgressBar label="Building the save" progress={installState.progress} />
        </View>
      </View>
    );
  }
  const { tone, text } = describeStatus(installState, check);
  const { color, icon } = TONES[tone];
  return (
    <View accessible aria-live="polite" style={styles.status}>
      <Icon name={icon} color={color} size={16} />
      <AppText variant="caption" color={color} style={styles.flexible}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  flexible: { flex: 1, minWidth: 0 },
});
