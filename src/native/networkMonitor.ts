import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../shared/services/deviceServices';

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google host on iOS. This must precede the first listener.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set<() => void>();
  let isOnline = true;
  NetInfo.addEventListener(({ isConnected }) => {
    isOnline = isConnected !== false;
    for (const listener of listeners) listener();
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
