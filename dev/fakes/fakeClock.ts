import type { IsoInstant } from '../../src/domain/dates';
import type { Clock } from '../../src/services/appServices';

export interface FakeClock extends Clock {
  /** Freezes the clock at `time`. */
  setCurrentTime: (time: Date | string) => void;
}

/** Returns a clock that runs on from `startTime`, by default the system time. */
export function createFakeClock(startTime?: IsoInstant): FakeClock {
  const offsetMs = startTime === undefined ? 0 : Date.parse(startTime) - Date.now();
  let frozenTime: Date | null = null;
  return {
    getCurrentTime: () => new Date(frozenTime ?? Date.now() + offsetMs),
    setCurrentTime(time) {
      frozenTime = new Date(time);
    },
  };
}
