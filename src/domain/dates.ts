import { formatISO } from 'date-fns/formatISO';

/** A calendar date without a time zone, as `YYYY-MM-DD`. String order is date order. */
export type IsoDate = string;

/** An instant in UTC, as `YYYY-MM-DDTHH:mm:ss.sssZ`. String order is time order. */
export type IsoInstant = string;

// `Date.parse` reads `YYYY-MM-DD` as UTC midnight, where every day has this length.
const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the calendar date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date | IsoInstant): IsoDate {
  return formatISO(instant, { representation: 'date' });
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns whether `text` is `YYYY-MM-DD` and names a day that exists, in 1900 to 2999. */
export function isCalendarDate(text: string): boolean {
  if (!/^(19|2\d)\d\d-\d\d-\d\d$/.test(text)) return false;
  return new Date(text).getUTCDate() === Number(text.slice(8));
}
