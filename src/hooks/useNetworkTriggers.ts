import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { StoreApi } from 'zustand/vanilla';
import type { NetworkStatus } from '../services/appServices';
import type { LikesState } from '../store/likesStore';

/** Reloads stale queries and sends queued likes when the connection or the app comes back. */
export function useNetworkTriggers(
  networkStatus: NetworkStatus,
  likesStore: StoreApi<LikesState>,
): void {
  useEffect(() => {
    function sendLikesIf(condition: boolean): void {
      if (condition) {
        void likesStore.getState().sendQueue();
      }
    }
    sendLikesIf(true);
    const unsubscribeFromNetwork = networkStatus.subscribe((isConnected) => {
      onlineManager.setOnline(isConnected);
      sendLikesIf(isConnected);
    });
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      sendLikesIf(state === 'active');
    });
    return () => {
      unsubscribeFromNetwork();
      subscription.remove();
    };
  }, [networkStatus, likesStore]);
}
