import { AppState } from 'react-native';

import type { AppStateMonitor } from '../deviceServices';

export const appStateMonitor: AppStateMonitor = {
  subscribeToForeground(listener) {
    let isForeground = AppState.currentState === 'active';
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS leaves the foreground in two steps: `inactive`, then `background`.
      const isActive = state === 'active';
      if (isActive === isForeground) return;
      isForeground = isActive;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
