import fc from 'fast-check';

import { addDaysToDate, countDaysBetween, isCalendarDate } from '../../src/domain/dates';
import { runInTimeZone } from '../helpers/runInTimeZone';

describe('toLocalDate', () => {
  it.each([
    ['Australia/Sydney', '2027-09-30T21:30:00.000Z', '2027-10-01'],
    ['Europe/London', '2027-06-30T23:30:00.000Z', '2027-07-01'],
    ['America/Los_Angeles', '2027-07-01T06:30:00.000Z', '2027-06-30'],
  ])('in %s converts %s to %s', (timeZone, instant, expectedDate) => {
    expect(runInTimeZone(timeZone, 'src/domain/dates.ts', 'toLocalDate', new Date(instant))).toBe(
      expectedDate,
    );
  });
});

describe('addDaysToDate', () => {
  it.each([
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-03-27', 2, '2027-03-29'],
    ['2027-01-01', -1, '2026-12-31'],
  ])('adds to %s %i days', (date, dayCount, expectedDate) => {
    expect(addDaysToDate(date, dayCount)).toBe(expectedDate);
  });

  it('is the inverse of countDaysBetween', () => {
    const property = fc.property(fc.integer({ min: -20_000, max: 20_000 }), (dayCount) => {
      expect(countDaysBetween('2027-01-01', addDaysToDate('2027-01-01', dayCount))).toBe(dayCount);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('isCalendarDate', () => {
  it.each([
    ['2028-02-29', true],
    ['2027-02-29', false],
    ['2027-04-31', false],
    ['2027-13-01', false],
    ['0027-01-01', false],
    ['01/02/2027', false],
  ])('for %s returns %s', (text, expected) => {
    expect(isCalendarDate(text)).toBe(expected);
  });
});
