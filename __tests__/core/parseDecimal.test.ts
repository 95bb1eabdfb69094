import { parseDecimal } from '../../src/core/parseDecimal';

it.each([
  ['85.50', 85.5],
  ['85,50', 85.5],
  ['2,9', 2.9],
  ['1,000', 1000],
  ['0,125', 0.125],
  ['1,250.75', 1250.75],
  ['1.250,75', 1250.75],
  ['1 250', 1250],
  ['.5', 0.5],
  ['12.', 12],
  [' £860 ', 860],
])('reads %j as %d on a phone with a decimal point', (text, expectedValue) => {
  expect(parseDecimal(text, '.')).toBe(expectedValue);
});

it.each([
  ['1,000', 1],
  ['1.000', 1000],
  ['2.9', 2.9],
])('reads %j as %d on a phone with a decimal comma', (text, expectedValue) => {
  expect(parseDecimal(text, ',')).toBe(expectedValue);
});

it.each(['', ' ', '.', 'ten', '1e3', '-5', '2 5', '1,2,3', '1.2.3', '12kg'])(
  'returns null for %j',
  (text) => {
    expect(parseDecimal(text, '.')).toBeNull();
  },
);
