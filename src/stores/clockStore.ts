import { createContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useRequiredContext } from '../core/useRequiredContext';
import { toLocalDate, type IsoDate, type IsoInstant } from '../domain/dates';
import type { AppServices } from '../services/appServices';
import type { Unsubscribe } from '../services/deviceServices';

const MINUTE_MS = 60_000;

interface ClockState {
  currentTime: IsoInstant;
  /** Updates `currentTime` at the start of each minute and on return to the foreground. */
  startUpdates: () => Unsubscribe;
}

export type ClockStore = StoreApi<ClockState>;

export function createClockStore({
  clock,
  appStateMonitor,
}: Pick<AppServices, 'clock' | 'appStateMonitor'>): ClockStore {
  return createStore<ClockState>((setState) => ({
    currentTime: clock.getCurrentTime().toISOString(),
    startUpdates() {
      let timer: ReturnType<typeof setTimeout> | undefined;

      function updateTime(): void {
        const time = clock.getCurrentTime();
        setState({ currentTime: time.toISOString() });
        clearTimeout(timer);
        timer = setTimeout(updateTime, MINUTE_MS - (time.getTime() % MINUTE_MS));
      }

      updateTime();
      const unsubscribe = appStateMonitor.subscribeToForeground(updateTime);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
  }));
}

export const ClockStoreContext = createContext<ClockStore | null>(null);

function useClockState<Value>(selector: (state: ClockState) => Value): Value {
  return useStore(useRequiredContext(ClockStoreContext, 'ClockStoreContext'), selector);
}

/** Renders the component again each minute. */
export function useCurrentTime(): IsoInstant {
  return useClockState((state) => state.currentTime);
}

/** Renders the component again when the local date changes. */
export function useCurrentDate(): IsoDate {
  return useClockState((state) => toLocalDate(state.currentTime));
}
