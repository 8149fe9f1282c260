import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

interface DiscardGuard {
  /** Whether the user tried to leave, and the screen has to ask. */
  isAsking: boolean;
  cancelLeaving: () => void;
  /** Leaves without asking: after a save, or when the user chose to discard. */
  leaveScreen: () => void;
}

/** Holds back the back button and the back gesture while a form has unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) =>
    isLeavingRef.current ? navigation.dispatch(data.action) : setPendingAction(data.action),
  );

  return {
    isAsking: pendingAction !== undefined,
    cancelLeaving: () => setPendingAction(undefined),
    leaveScreen() {
      isLeavingRef.current = true;
      setPendingAction(undefined);
      if (pendingAction) {
        navigation.dispatch(pendingAction);
      } else {
        navigation.goBack();
      }
    },
  };
}
