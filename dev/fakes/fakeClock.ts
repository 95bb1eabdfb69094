import type { Clock } from '../../src/services/appServices';

export interface FakeClock extends Clock {
  /** Freezes the clock at `time`. It follows the system time until the first call. */
  setCurrentTime: (time: Date | string) => void;
}

export function createFakeClock(): FakeClock {
  let frozenTime: Date | null = null;
  return {
    getCurrentTime: () => new Date(frozenTime ?? Date.now()),
    setCurrentTime(time) {
      frozenTime = new Date(time);
    },
  };
}
