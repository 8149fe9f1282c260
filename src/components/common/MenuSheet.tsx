import { useEffect, type ReactElement } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useCloseOnBlur } from '../../hooks/useCloseOnBlur';
import { TRANSITION_MILLISECONDS } from '../../theme/tokens';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/**
 * A sheet whose entries open a dialog or another sheet. It covers its parent and is not a `Modal`,
 * because iOS cannot present one modal while it dismisses another.
 */
export function MenuSheet(panelProps: SheetPanelProps): ReactElement {
  const { onClose } = panelProps;
  useCloseOnBlur(true, onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      entering={FadeIn.duration(TRANSITION_MILLISECONDS)}
      style={StyleSheet.absoluteFill}
    >
      <SheetPanel {...panelProps} />
    </Animated.View>
  );
}
