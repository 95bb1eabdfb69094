import type { LocaleSettings } from '../../src/core/locale';

export const BRITISH_LOCALE: LocaleSettings = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  currencyCode: 'GBP',
  decimalSeparator: '.',
  is24HourClock: true,
  firstWeekdayIndex: 1,
  isMetric: true,
};
