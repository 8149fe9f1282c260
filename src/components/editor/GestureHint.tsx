import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToolStore } from '../../hooks/useAppContext';
import { colors, radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon, type IconName } from '../common/Icon';

const GESTURES: readonly { icon: IconName; text: string }[] = [
  { icon: 'gesture', text: 'One finger draws' },
  { icon: 'gesture-pinch', text: 'Two fingers move and zoom' },
  { icon: 'gesture-two-double-tap', text: 'Tap with two to undo, three to redo' },
  { icon: 'gesture-tap-hold', text: 'Hold to pick a tile' },
];

export function GestureHint(): ReactElement | null {
  const isShown = useToolStore((state) => state.isGestureHintShown);
  const dismissGestureHint = useToolStore((state) => state.dismissGestureHint);
  if (!isShown) {
    return null;
  }
  return (
    <View style={styles.card}>
      {GESTURES.map(({ icon, text }) => (
        <View key={icon} style={styles.row}>
          <Icon name={icon} color="accent" size={22} />
          <AppText variant="caption" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
      <Button label="Got it" variant="secondary" isCompact onPress={dismissGestureHint} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: '80%',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.controlGroup,
    backgroundColor: colors.surfaceOverlay,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
