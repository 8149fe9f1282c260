import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useCloseOnBlur } from '../../hooks/useCloseOnBlur';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
}

/** A modal panel at the bottom. The backdrop and Android's back button close it. */
export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  useCloseOnBlur(isVisible, panelProps.onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={panelProps.onClose}
    >
      <SheetPanel {...panelProps} />
    </Modal>
  );
}
