import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';

import { sortBy } from '../../core/collections';
import type { Formatter } from '../../core/formatter';
import { addDaysToDate, toLocalDate, type IsoDate, type IsoInstant } from '../../domain/dates';
import type { Appointment, AppointmentType } from '../../domain/records/job';

type Interval = Pick<Appointment, 'start' | 'end'>;

const DEFAULT_TIMES_BY_TYPE = {
  consultation: { startHour: 9, durationHours: 1 },
  work: { startHour: 8, durationHours: 8 },
  follow_up: { startHour: 9, durationHours: 1 },
};

/** Returns the first and last local date. An interval that ends at midnight excludes that date. */
export function getDateRange({ start, end }: Interval): { startDate: IsoDate; endDate: IsoDate } {
  return { startDate: toLocalDate(start), endDate: toLocalDate(new Date(Date.parse(end) - 1)) };
}

export function getDefaultEnd(type: AppointmentType, start: IsoInstant): IsoInstant {
  return addHours(start, DEFAULT_TIMES_BY_TYPE[type].durationHours).toISOString();
}

/** `date` defaults to tomorrow. On the current date, the start is after `currentTime`. */
export function getDefaultStart(
  type: AppointmentType,
  currentTime: IsoInstant,
  date: IsoDate = addDaysToDate(toLocalDate(currentTime), 1),
): IsoInstant {
  const defaultStart = setHours(parseISO(date), DEFAULT_TIMES_BY_TYPE[type].startHour);
  if (date !== toLocalDate(currentTime)) return defaultStart.toISOString();
  return max([defaultStart, addHours(startOfHour(currentTime), 1)]).toISOString();
}

/** Returns the end that keeps the duration when the start moves to `newStart`. */
export function shiftEnd(
  { type, start, end }: Interval & { type: AppointmentType },
  newStart: IsoInstant,
): IsoInstant {
  const durationMs = Date.parse(end) - Date.parse(start);
  if (durationMs > 0) return new Date(Date.parse(newStart) + durationMs).toISOString();
  // The duration is not positive when the user picked an earlier end before picking the start.
  return end > newStart ? end : getDefaultEnd(type, newStart);
}

/** Returns "today, 08:00 to 14:00" or "tomorrow, 07:30 to 11 Jan, 16:00". */
export function formatInterval(
  { start, end }: Interval,
  { formatDayInSentence, formatTime }: Formatter,
  currentDate: IsoDate,
): string {
  function formatInstant(instant: IsoInstant): string {
    return `${formatDayInSentence(toLocalDate(instant), currentDate)}, ${formatTime(instant)}`;
  }
  const isSingleDay = toLocalDate(start) === toLocalDate(end);
  return `${formatInstant(start)} to ${isSingleDay ? formatTime(end) : formatInstant(end)}`;
}

/** Returns the appointments that have not ended, earliest first, then the rest, latest first. */
export function sortAppointments(
  appointments: readonly Appointment[],
  currentTime: IsoInstant,
): Appointment[] {
  const sortedAppointments = sortBy(appointments, ({ start }) => start);
  return [
    ...sortedAppointments.filter(({ end }) => end > currentTime),
    ...sortedAppointments.filter(({ end }) => end <= currentTime).reverse(),
  ];
}
