import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  /** Whether the user tried to leave, and the screen has to ask. */
  isAsking: boolean;
  cancelLeaving: () => void;
  /** Leaves without asking: after a save, or when the user chose to discard. */
  leaveScreen: () => void;
}

/** Holds back the back button and the back gesture while a form has unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const route = useRoute();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeavingRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    // A screen that a link opened can reset the stack. iOS shows no dialog on a covered screen.
    if (!navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo(route.name, route.params));
    }
    setPendingAction(data.action);
  });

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
