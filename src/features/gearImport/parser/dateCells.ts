import { addDaysToDate, isCalendarDate, type IsoDate } from '../../../domain/dates';
import { CellError, quoteCell } from './importErrors';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The date that a text means in each order, or null where it means none. */
type DateByOrder = Record<DateOrder, IsoDate | null>;

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const SPREADSHEET_EPOCH = '1899-12-30';
const FIRST_TWO_DIGIT_YEAR_OF_1900S = 70;

const TIME_PATTERN = /(t|,? )\d\d?:\d\d(:\d\d(\.\d+)?)? ?([ap]m|z|utc|[+-]\d\d:?\d\d)?$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
// Five digits from 1954 to 2091, so that a year on its own is not read as a serial number.
const SERIAL_NUMBER_PATTERN = /^[2-6]\d{4}(?=([.,]\d+)?$)/;

function parseYear(text: string): string {
  if (text.length !== 2) return text;
  return Number(text) < FIRST_TWO_DIGIT_YEAR_OF_1900S ? `20${text}` : `19${text}`;
}

function parseMonth(text: string): string {
  if (text.length < 3) return text;
  return String(MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1);
}

function buildDate(year: string, month: string, day: string): IsoDate | null {
  const date = `${parseYear(year)}-${parseMonth(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}

function applyToBothOrders(date: IsoDate | null): DateByOrder {
  return { dayFirst: date, monthFirst: date };
}

function splitDateParts(text: string): string[] {
  const dateText = text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(\d)(st|nd|rd|th)( of)?/, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  return dateText.match(/\d+|[a-z]+/g) ?? [];
}

function parseInBothOrders(text: string): DateByOrder {
  if (isCalendarDate(text)) return applyToBothOrders(text);

  const [serialNumber] = SERIAL_NUMBER_PATTERN.exec(text) ?? [];
  if (serialNumber)
    return applyToBothOrders(addDaysToDate(SPREADSHEET_EPOCH, Number(serialNumber)));

  const [first, second, third, ...extraParts] = splitDateParts(text);
  if (!first || !second || !third || extraParts.length > 0) return applyToBothOrders(null);
  if (/^\d{4}$/.test(first)) return applyToBothOrders(buildDate(first, second, third));

  const dayFirst = buildDate(third, second, first);
  const monthFirst = buildDate(third, first, second);
  const hasMonthName = /[a-z]/.test(first + second);
  return hasMonthName ? applyToBothOrders(dayFirst ?? monthFirst) : { dayFirst, monthFirst };
}

/** Returns undefined when no date settles the order, or when the dates contradict each other. */
export function inferDateOrder(texts: Iterable<string>): DateOrder | undefined {
  const dates = Array.from(new Set(texts), parseInBothOrders);
  const hasDayFirst = dates.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const hasMonthFirst = dates.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (hasDayFirst === hasMonthFirst) return undefined;
  return hasDayFirst ? 'dayFirst' : 'monthFirst';
}

export function parseDateCell(text: string, dateOrder: DateOrder | undefined): IsoDate | CellError {
  const dateByOrder = parseInBothOrders(text);
  const { dayFirst, monthFirst } = dateByOrder;
  const date = dayFirst ?? monthFirst;
  if (date === null) {
    return new CellError(`${quoteCell(text)} isn’t a full date. Write it like 23 Jul 2025.`);
  }
  if (dateOrder !== undefined) {
    return (
      dateByOrder[dateOrder] ??
      new CellError(`${quoteCell(text)} has the day and month the other way round.`)
    );
  }
  if (monthFirst === null || monthFirst === date) return date;
  return new CellError(
    `${quoteCell(text)} could have the day or the month first.`,
    'ambiguous_date',
  );
}
