import * as v from 'valibot';

import { listCurrencyOptions } from '../../../src/features/teamSetup/currencyOptions';
import { createTeamFormEntries } from '../../../src/features/teamSetup/teamFormSchemas';

const taxRateSchema = createTeamFormEntries({ decimalSeparator: '.' }).taxRatePct;

it.each([
  ['0', 0],
  ['20 %', 20],
  ['8.875', 8.875],
  ['7,7%', 7.7],
])('reads the tax rate "%s" as %d', (text, expectedRate) => {
  expect(v.parse(taxRateSchema, text)).toBe(expectedRate);
});

it.each(['', '%', '101', '-5', '8.8755', 'twenty'])('rejects the tax rate "%s"', (text) => {
  expect(v.is(taxRateSchema, text)).toBe(false);
});

it('lists a suggested currency once', () => {
  const options = listCurrencyOptions(['NZD', 'NZD', null]);

  expect(options.filter(({ value }) => value === 'NZD')).toEqual([
    { value: 'NZD', label: 'New Zealand Dollar (NZD)', groupTitle: 'Suggested' },
  ]);
});

it('offers the phone’s currency first even when it has no bundled name', () => {
  expect(listCurrencyOptions(['XTS'])[0]).toMatchObject({ value: 'XTS', label: 'XTS' });
});
