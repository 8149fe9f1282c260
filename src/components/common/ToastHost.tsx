import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEditorStore, useToastStore } from '../../hooks/useAppContext';
import { sizes, spacing, TRANSITION_MILLISECONDS } from '../../theme/tokens';
import { playHaptic } from '../../utils/haptics';
import { Banner } from './Banner';

const SUCCESS_DURATION_MILLISECONDS = 2500;
const PROBLEM_DURATION_MILLISECONDS = 8000;
/** Keeps a toast clear of a screen's header, its tab bar and its bottom bar. */
const EDGE_OFFSET = sizes.button + spacing.xxl + spacing.xs;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const dismissToast = useToastStore((state) => state.dismissToast);
  const isEditing = useEditorStore((state) => state.session !== undefined);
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
  // The bottom of the editor has its tray, and a problem stays for too long to cover a form's end.
  const position =
    toast.tone === 'success' && !isEditing
      ? { bottom: insets.bottom + EDGE_OFFSET }
      : { top: insets.top + EDGE_OFFSET };
  return (
    <View style={[styles.container, position]}>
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
