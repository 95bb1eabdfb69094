import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { LocaleSettings } from '../../core/locale';

export function readLocaleSettings(): LocaleSettings {
  const [locale] = getLocales();
  const [calendar] = getCalendars();

  return {
    languageTag: locale.languageTag,
    regionCode: locale.regionCode,
    currencyCode: locale.currencyCode,
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    is24HourClock: calendar.uses24hourClock ?? true,
    firstWeekdayIndex: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    // The `uk` system is metric apart from road distances.
    isMetric: locale.measurementSystem !== 'us',
  };
}
