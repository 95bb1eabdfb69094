import { createFormatter } from '../../src/core/formatter';

const britishFormatter = createFormatter({
  languageTag: 'en-GB',
  decimalSeparator: '.',
  is24HourClock: true,
});

it.each([
  ['2027-01-12', 'Today'],
  ['2027-01-13', 'Tomorrow'],
  ['2027-01-11', 'Yesterday'],
  ['2027-03-02', '2 Mar'],
  ['2026-03-02', '2 Mar 2026'],
])('formats %s as %s on 12 January 2027', (date, expectedText) => {
  expect(britishFormatter.formatDay(date, '2027-01-12')).toBe(expectedText);
});

it('formats a summer instant in the local time zone', () => {
  expect(britishFormatter.formatTime('2027-07-01T07:00:00.000Z')).toBe('08:00');
});

it('formats the hour after midnight as 00 on a 24-hour clock', () => {
  expect(britishFormatter.formatTime('2027-01-12T00:30:00.000Z')).toBe('00:30');
});

it('follows a 12-hour clock setting', () => {
  const formatter = createFormatter({ languageTag: 'en-US', is24HourClock: false });

  expect(formatter.formatTime('2027-01-12T15:30:00.000Z')).toMatch(/^3:30\sPM$/);
});

it('prints an invoice line without rounding it', () => {
  expect(britishFormatter.formatMoney(49.995, 'GBP')).toBe('£49.995');
});

it.each([
  [2400, '£2,400'],
  [85.5, '£85.50'],
])('shortens %d to %s', (amount, expectedText) => {
  expect(britishFormatter.formatShortMoney(amount, 'GBP')).toBe(expectedText);
});

it('fills a number field with the phone’s decimal separator', () => {
  const formatter = createFormatter({ languageTag: 'de-DE', decimalSeparator: ',' });

  expect(formatter.formatDecimalInput(8.875)).toBe('8,875');
});
