import { lightFormat } from 'date-fns/lightFormat';

import { countDaysBetween, toLocalDate, type IsoDate, type IsoInstant } from '../domain/dates';
import type { LocaleSettings } from './locale';

/** Formats values in the phone's locale. The examples are for `en-GB`. */
export interface Formatter {
  /** 12 Jan 2027 */
  formatDate: (date: IsoDate) => string;
  /** Today, Tomorrow, Yesterday, 12 Jan, or 12 Jan 2026 in another year */
  formatDay: (date: IsoDate, currentDate: IsoDate) => string;
  /** As `formatDay`, for the middle of a sentence: today, 12 Jan */
  formatDayInSentence: (date: IsoDate, currentDate: IsoDate) => string;
  /** Tuesday 12 January */
  formatLongDay: (date: IsoDate) => string;
  /** T */
  formatWeekdayInitial: (date: IsoDate) => string;
  /** January 2027 */
  formatMonth: (date: IsoDate) => string;
  /** 08:00 */
  formatTime: (instant: IsoInstant) => string;
  /** Today, 08:00 */
  formatDayAndTime: (instant: IsoInstant, currentDate: IsoDate) => string;
  /** 12 Jan 2027, 08:00 */
  formatDateAndTime: (instant: IsoInstant) => string;
  /** £860.00, or £49.995: it never rounds an invoice line */
  formatMoney: (amount: number, currency: string) => string;
  /** £860, or £85.50 */
  formatShortMoney: (amount: number, currency: string) => string;
  /** 1,160, or 100.0 with a `decimalCount` of 1 */
  formatNumber: (value: number, decimalCount?: number) => string;
  /** 1160.5: text for a number field, which `parseDecimal` reads back */
  formatDecimalInput: (value: number | null | undefined) => string;
}

const DAY_NAME_BY_OFFSET: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

// A quantity has three decimals and a unit price four.
const MAX_MONEY_DECIMAL_COUNT = 7;

/** Constructing an `Intl` format takes about a millisecond on a phone, too long for a list row. */
function cacheByOptions<Options, Format>(
  createFormat: (options: Options) => Format,
): (options: Options) => Format {
  const formatByKey = new Map<string, Format>();
  return (options) => {
    const key = JSON.stringify(options);
    const format = formatByKey.get(key) ?? createFormat(options);
    formatByKey.set(key, format);
    return format;
  };
}

export function createFormatter(locale: LocaleSettings): Formatter {
  // Local values are formatted as if in UTC, so a cached format survives a change of time zone.
  const getDateFormat = cacheByOptions(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale.languageTag, {
        ...options,
        calendar: 'gregory',
        timeZone: 'UTC',
      }),
  );
  const getNumberFormat = cacheByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale.languageTag, options),
  );

  function formatDateParts(date: IsoDate, options: Intl.DateTimeFormatOptions): string {
    return getDateFormat(options).format(Date.parse(date));
  }

  function formatDate(date: IsoDate): string {
    return formatDateParts(date, { day: 'numeric', month: 'short', year: 'numeric' });
  }

  function formatShortDate(date: IsoDate, currentDate: IsoDate): string {
    if (date.slice(0, 4) !== currentDate.slice(0, 4)) return formatDate(date);
    return formatDateParts(date, { day: 'numeric', month: 'short' });
  }

  function findDayName(date: IsoDate, currentDate: IsoDate): string | undefined {
    return DAY_NAME_BY_OFFSET[countDaysBetween(currentDate, date)];
  }

  function formatDay(date: IsoDate, currentDate: IsoDate): string {
    return findDayName(date, currentDate) ?? formatShortDate(date, currentDate);
  }

  function formatTime(instant: IsoInstant): string {
    const time = new Date(instant);
    // Hermes on Android formats `hourCycle: 'h23'` with ICU's `k` symbol, which gives 24:30.
    if (locale.is24HourClock) return lightFormat(time, 'HH:mm');
    const timeFormat = getDateFormat({ hour: 'numeric', minute: '2-digit', hourCycle: 'h12' });
    return timeFormat.format(Date.UTC(1970, 0, 1, time.getHours(), time.getMinutes()));
  }

  function formatCurrency(amount: number, currency: string, minDecimalCount: number): string {
    return getNumberFormat({
      style: 'currency',
      currency,
      minimumFractionDigits: minDecimalCount,
      maximumFractionDigits: MAX_MONEY_DECIMAL_COUNT,
    }).format(amount);
  }

  return {
    formatDate,
    formatDay,
    formatTime,
    formatDayInSentence: (date, currentDate) =>
      findDayName(date, currentDate)?.toLowerCase() ?? formatShortDate(date, currentDate),
    formatLongDay: (date) =>
      formatDateParts(date, { weekday: 'long', day: 'numeric', month: 'long' }),
    formatWeekdayInitial: (date) => formatDateParts(date, { weekday: 'narrow' }),
    formatMonth: (date) => formatDateParts(date, { month: 'long', year: 'numeric' }),
    formatDayAndTime: (instant, currentDate) =>
      `${formatDay(toLocalDate(instant), currentDate)}, ${formatTime(instant)}`,
    formatDateAndTime: (instant) => `${formatDate(toLocalDate(instant))}, ${formatTime(instant)}`,
    formatMoney: (amount, currency) => formatCurrency(amount, currency, 2),
    formatShortMoney: (amount, currency) =>
      formatCurrency(amount, currency, Number.isInteger(amount) ? 0 : 2),
    formatNumber: (value, decimalCount) =>
      getNumberFormat({
        minimumFractionDigits: decimalCount ?? 0,
        maximumFractionDigits: decimalCount ?? 3,
      }).format(value),
    formatDecimalInput: (value) => String(value ?? '').replace('.', locale.decimalSeparator),
  };
}
