import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useInstallStore } from '../../hooks/useAppContext';
import { playHaptic } from '../../utils/haptics';

/** Ties the install store to the life of the Install screen. */
export function useInstallLifecycle(): void {
  const {
    gameSlots,
    isWriting,
    delivery,
    slotChange,
    failure,
    prepareInstall,
    loadGameSlots,
    resetInstall,
  } = useInstallStore((state) => state);

  useEffect(() => {
    void prepareInstall();
    // The game may have saved while the app was in the background.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void loadGameSlots();
      }
    });
    return () => {
      subscription.remove();
      resetInstall();
    };
  }, [loadGameSlots, prepareInstall, resetInstall]);

  useEffect(() => {
    if (failure ?? delivery ?? slotChange) {
      playHaptic((failure ?? delivery?.writeError) ? 'refusal' : 'success');
    }
  }, [delivery, failure, slotChange]);

  // The user has to see how a write to the game's slot ended.
  usePreventRemove(isWriting && gameSlots !== undefined, () => playHaptic('refusal'));
}
