import type { AppStateMonitor } from '../../src/services/deviceServices';
import { createEventChannel } from './eventChannel';

export interface FakeAppStateMonitor extends AppStateMonitor {
  setForeground: (isForeground: boolean) => void;
}

export function createFakeAppStateMonitor(): FakeAppStateMonitor {
  const { subscribe, emit } = createEventChannel<boolean>();
  return { subscribeToForeground: subscribe, setForeground: emit };
}
