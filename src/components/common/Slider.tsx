import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors, opacities, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';

const THUMB_SIZE = 22;
/** A drag must move this far sideways first, so that vertical drags scroll the screen. */
const ACTIVATION_DISTANCE = 6;
const ACCESSIBILITY_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
  disabled?: boolean;
}

/** Selects an integer by drag, tap or screen reader action, and shows it beside the track. */
export function Slider({
  label,
  value,
  minimum,
  maximum,
  onChange,
  disabled = false,
}: SliderProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const range = maximum - minimum;
  const travel = (size?.width ?? THUMB_SIZE) - THUMB_SIZE;
  const percentage = (100 * (value - minimum)) / range;

  function changeValue(unroundedValue: number): void {
    const nextValue = clamp(Math.round(unroundedValue), minimum, maximum);
    if (!disabled && nextValue !== value) {
      onChange(nextValue);
    }
  }

  function handlePointer({ x }: { x: number }): void {
    changeValue(minimum + (range * (x - THUMB_SIZE / 2)) / travel);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = Math.ceil(range / ACCESSIBILITY_STEP_COUNT);
    changeValue(nativeEvent.actionName === 'increment' ? value + step : value - step);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onStart(handlePointer)
      .onUpdate(handlePointer),
    Gesture.Tap().runOnJS(true).maxDistance(ACTIVATION_DISTANCE).onStart(handlePointer),
  );

  return (
    <View style={[styles.row, disabled && styles.disabled]}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-disabled={disabled}
          aria-valuemin={minimum}
          aria-valuemax={maximum}
          aria-valuenow={value}
          aria-valuetext={String(value)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={handleLayout}
          style={styles.touchArea}
        >
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${percentage}%` }]}>
              <View style={styles.thumb} />
            </View>
          </View>
        </View>
      </GestureDetector>
      <AppText aria-hidden variant="code" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  disabled: { opacity: opacities.disabled },
  touchArea: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    height: 5,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  thumb: {
    position: 'absolute',
    right: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
  value: { minWidth: spacing.xxl, textAlign: 'right' },
});
