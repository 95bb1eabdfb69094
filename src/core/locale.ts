/** The device's regional settings. */
export interface LocaleSettings {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2, such as `GB`. */
  regionCode: string | null;
  /** ISO 4217, such as `GBP`. */
  currencyCode: string | null;
  decimalSeparator: '.' | ',';
  is24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekdayIndex: number;
  isMetric: boolean;
}
