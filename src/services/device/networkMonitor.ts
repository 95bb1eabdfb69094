import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../deviceServices';

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null when the state is unknown, which must not read as offline.
    subscribeToConnection: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
