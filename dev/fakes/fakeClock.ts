import type { IsoInstant } from '../../src/domain/dates';
import type { Clock } from '../../src/services/appServices';

/** Every test clock starts here, so that no result depends on the system date or hour. */
export const TEST_START_TIME = '2027-01-08T12:00:00.000Z';

export interface FakeClock extends Clock {
  /** Freezes the clock at `time`. */
  setCurrentTime: (time: Date | string) => void;
}

/** Returns a clock that advances from `startTime`, by default the system time. */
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
