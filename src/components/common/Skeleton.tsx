import { useEffect, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../../theme/tokens';

const PULSE_MILLISECONDS = 800;

/** A pulsing placeholder. Reanimated stops the pulse when the system asks for reduced motion. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MILLISECONDS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View style={[{ backgroundColor: colors.surfaceRaised }, style, animatedStyle]} />
  );
}
