import { addNetworkStateListener } from 'expo-network';
import type { NetworkStatus } from '../appServices';

export const deviceNetworkStatus: NetworkStatus = {
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) =>
      listener(state.isInternetReachable === true),
    );
    return () => subscription.remove();
  },
};
