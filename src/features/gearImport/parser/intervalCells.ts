import { parseDecimal } from '../../../core/parseDecimal';
import { CellError, quoteCell } from './importErrors';

const INTERVAL_PATTERN = /^(?:every )?([\d.,]*)(?:e\+(\d+))?[ -]?([a-z]*)$/;
const UNIT_PATTERN =
  /^(d|days?|daily|w|weeks?|weekly|m|mths?|months?|monthly|y|years?|yearly|annual(ly)?)?$/;
const HEADER_UNIT_PATTERN = /week|month|year/;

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

/** Returns days. A number without a unit takes the unit in `header`, or else is in days. */
export function parseIntervalCell(
  text: string,
  header: string,
  maxDays: number,
): number | CellError {
  const [, countText, exponent = 0, unit = ''] = INTERVAL_PATTERN.exec(text.toLowerCase()) ?? [];
  const count = countText === '' ? 1 : (parseDecimal(countText ?? '', '.') ?? NaN);
  const [headerUnit = ''] = HEADER_UNIT_PATTERN.exec(header.toLowerCase()) ?? [];
  const days = convertToDays(Number(`${count}e${exponent}`), unit || headerUnit);
  if (Number.isInteger(days) && days >= 1 && days <= maxDays) return days;
  return new CellError(`${quoteCell(text)} isn’t a whole number of days from 1 to ${maxDays}.`);
}
