import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { NetworkStatus } from '../services/appServices';

/** Tells TanStack Query when the connection or the app comes back, so that stale queries reload. */
export function useQueryTriggers(networkStatus: NetworkStatus): void {
  useEffect(
    () => networkStatus.subscribe((isConnected) => onlineManager.setOnline(isConnected)),
    [networkStatus],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
