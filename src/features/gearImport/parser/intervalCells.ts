import { parseDecimal } from '../../../core/parseDecimal';
import { countDaysBetween, type IsoDate } from '../../../domain/dates';
import { CellError, quoteCell } from './importErrors';

export type IntervalUnit = 'days' | 'months';

const INTERVAL_PATTERN = /^(?:every )?([\d.,]*)(?:e\+(\d+))?[ -]?([a-z]*)$/;
const UNIT_PATTERN =
  /^(d|days?|daily|w|weeks?|weekly|m|mths?|months?|monthly|y|years?|yearly|annual(ly)?)$/;
const HEADER_UNIT_PATTERN = /day|week|month|mth|year/;
const MAX_AMBIGUOUS_COUNT = 12;

// One, three, six and twelve calendar months are at most 4 days longer than these.
const STANDARD_INTERVALS_DAYS = [30, 90, 180, 365];
const MAX_CALENDAR_EXCESS_DAYS = 4;

/** Returns NaN for an unknown `unit`. */
function convertToDays(count: number, unit: string): number {
  if (!UNIT_PATTERN.test(unit)) return NaN;
  switch (unit[0]) {
    case 'w':
      return count * 7;
    case 'm':
      return Math.floor(count / 12) * 365 + (count % 12) * 30;
    case 'y':
    case 'a':
      return count * 365;
    default:
      return count;
  }
}

/** Returns days. With no unit in `text` or `header`, 1 to 12 are in `fallbackUnit`, others in days. */
export function parseIntervalCell(
  text: string,
  header: string,
  maxDays: number,
  fallbackUnit: IntervalUnit | undefined,
): number | CellError {
  const [, countText, exponent = 0, cellUnit] = INTERVAL_PATTERN.exec(text.toLowerCase()) ?? [];
  const mantissa = countText === '' ? 1 : (parseDecimal(countText ?? '', '.') ?? NaN);
  const count = Number(`${mantissa}e${exponent}`);
  const [headerUnit] = HEADER_UNIT_PATTERN.exec(header.toLowerCase()) ?? [];
  const isAmbiguousCount = count >= 1 && count <= MAX_AMBIGUOUS_COUNT;
  const unit = cellUnit || headerUnit || (isAmbiguousCount ? fallbackUnit : 'days');
  if (unit === undefined) {
    return new CellError(`${quoteCell(text)} could be months or days.`, 'ambiguous_interval');
  }
  const days = convertToDays(count, unit);
  if (Number.isInteger(days) && days >= 1 && days <= maxDays) return days;
  return new CellError(`${quoteCell(text)} isn’t a whole number of days from 1 to ${maxDays}.`);
}

/** Returns the days from `lastDate` to `dueDate`, with six calendar months as 180, not 181 to 184. */
export function inferIntervalDays(lastDate: IsoDate, dueDate: IsoDate): number {
  const dayCount = countDaysBetween(lastDate, dueDate);
  return (
    STANDARD_INTERVALS_DAYS.find(
      (days) => dayCount >= days && dayCount <= days + MAX_CALENDAR_EXCESS_DAYS,
    ) ?? dayCount
  );
}
