import { sortByName } from '../../src/core/collections';
import { createSearch, joinDetails } from '../../src/core/text';

const searchTexts = createSearch((texts) => texts);

it.each(['CAFE', 'noel cafe', "o'brien", 'cafe ludlow', ''])('matches the query %j', (query) => {
  expect(searchTexts([['Café Noël O’Brien', null, 'Ludlow']], query)).toHaveLength(1);
});

it('requires every word of the query', () => {
  expect(searchTexts([['Mill House']], 'mill farm')).toEqual([]);
});

it('reads the texts of an item once for all queries', () => {
  const listTexts = jest.fn(({ name }) => [name]);
  const searchClients = createSearch(listTexts);
  const clients = [{ name: 'Mill House' }];

  searchClients(clients, 'mill');
  searchClients(clients, 'mill house');

  expect(listTexts).toHaveBeenCalledTimes(1);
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
