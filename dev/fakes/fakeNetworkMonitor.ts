import type { HttpTransport } from '../../src/services/api/httpTransport';
import type { NetworkMonitor } from '../../src/services/deviceServices';
import { createEventChannel } from './eventChannel';

export interface FakeNetworkMonitor extends NetworkMonitor {
  setConnected: (isConnected: boolean) => void;
  /** Returns a transport that sends no request and receives no response while disconnected. */
  wrapTransport: (sendRequest: HttpTransport) => HttpTransport;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const connectionChanges = createEventChannel<boolean>();
  let isConnected = true;
  return {
    subscribeToConnection(listener) {
      listener(isConnected);
      return connectionChanges.subscribe(listener);
    },
    setConnected(isNowConnected) {
      isConnected = isNowConnected;
      connectionChanges.emit(isConnected);
    },
    wrapTransport: (sendRequest) => async (request) => {
      if (!isConnected) return null;
      const response = await sendRequest(request);
      return isConnected ? response : null;
    },
  };
}
