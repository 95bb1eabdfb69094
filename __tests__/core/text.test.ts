import { sortByName } from '../../src/core/collections';
import { createSearchMatcher, joinDetails } from '../../src/core/text';

it.each(['CAFE', 'noel cafe', "o'brien", 'cafe ludlow', ''])('matches the query %j', (query) => {
  expect(createSearchMatcher(query)('Café Noël O’Brien', null, 'Ludlow')).toBe(true);
});

it('requires every word of the query', () => {
  expect(createSearchMatcher('mill farm')('Mill House')).toBe(false);
});

it('joins details on one line and skips the absent ones', () => {
  expect(joinDetails('Mill House', null, '', '14 Mill Lane\nLudlow')).toBe(
    'Mill House · 14 Mill Lane, Ludlow',
  );
});

it('sorts names by their numbers’ values, ignoring case and accents', () => {
  const names = ['rope 10', 'Rope 2', 'Élan'];

  expect(sortByName(names, (name) => name)).toEqual(['Élan', 'Rope 2', 'rope 10']);
});
