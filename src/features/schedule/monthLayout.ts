import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

import { addDaysToDate, toLocalDate, type IsoDate } from '../../domain/dates';

export const DAYS_PER_WEEK = 7;

function listDates(firstDate: IsoDate, dayCount: number): IsoDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(firstDate, index));
}

/** Returns the first date of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: IsoDate, monthOffset = 0): IsoDate {
  return toLocalDate(addMonths(parseISO(date.slice(0, 7)), monthOffset));
}

export function listMonthDates(monthStart: IsoDate): IsoDate[] {
  return listDates(monthStart, getDaysInMonth(parseISO(monthStart)));
}

/** Returns the whole weeks that cover the month. `firstWeekdayIndex` is 0 for Sunday. */
export function listMonthWeeks(monthStart: IsoDate, firstWeekdayIndex: number): IsoDate[][] {
  const firstDay = parseISO(monthStart);
  const leadingDayCount = (firstDay.getDay() - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingDayCount + getDaysInMonth(firstDay)) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, index) =>
    listDates(addDaysToDate(monthStart, index * DAYS_PER_WEEK - leadingDayCount), DAYS_PER_WEEK),
  );
}
