import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastStore } from '../../hooks/useAppContext';
import { sizes, spacing, TRANSITION_MILLISECONDS } from '../../theme/tokens';
import { playHaptic } from '../../utils/haptics';
import { Banner } from './Banner';

const SUCCESS_DURATION_MILLISECONDS = 2500;
const PROBLEM_DURATION_MILLISECONDS = 8000;
/** Below a screen's header, so that it covers neither Back and Undo nor the bottom controls. */
const TOP_OFFSET = sizes.touchTarget + spacing.xxl;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const dismissToast = useToastStore((state) => state.dismissToast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return;
    }
    const isSuccess = toast.tone === 'success';
    playHaptic(isSuccess ? 'success' : 'refusal');
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      dismissToast,
      isSuccess ? SUCCESS_DURATION_MILLISECONDS : PROBLEM_DURATION_MILLISECONDS,
    );
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  if (!toast) {
    return null;
  }
  return (
    <View style={[styles.container, { top: insets.top + TOP_OFFSET }]}>
      <Animated.View entering={FadeIn.duration(TRANSITION_MILLISECONDS)} style={styles.toast}>
        <Banner tone={toast.tone} text={toast.text} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: { width: '100%', maxWidth: sizes.maximumContentWidth },
});
