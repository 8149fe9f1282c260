import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, radii, sizes, spacing, TRANSITION_MILLISECONDS } from '../../theme/tokens';
import { playHaptic } from '../../utils/haptics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const KNOB_DIAMETER = 20;
const KNOB_OFFSET = 20;
const TRACK_PADDING = 3;

interface ToggleProps {
  title: string;
  caption?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

/** A settings row with a switch. The whole row is the touch target. */
export function Toggle({ title, caption, isOn, onChange, disabled }: ToggleProps): ReactElement {
  const knobStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? KNOB_OFFSET : 0, { duration: TRANSITION_MILLISECONDS }) },
    ],
  }));
  function handlePress(): void {
    playHaptic('selection');
    onChange(!isOn);
  }
  return (
    <Touchable
      label={title}
      role="switch"
      aria-checked={isOn}
      accessibilityHint={caption}
      disabled={disabled}
      onPress={handlePress}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="itemTitle">{title}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.knob, isOn && styles.activeKnob, knobStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  track: {
    padding: TRACK_PADDING,
    paddingRight: TRACK_PADDING + KNOB_OFFSET,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  activeTrack: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  knob: {
    width: KNOB_DIAMETER,
    height: KNOB_DIAMETER,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
  activeKnob: { backgroundColor: colors.accent },
});
