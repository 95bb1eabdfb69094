import { normalizeForSearch } from './text';

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group === undefined) groups.set(key, [item]);
    else group.push(item);
  }
  return groups;
}

/** Returns a sorted copy. Items with equal keys keep their order. */
export function sortBy<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => string | number,
  direction: 'ascending' | 'descending' = 'ascending',
): Item[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return Array.from(items, (item) => ({ item, key: getKey(item) }))
    .sort((a, b) => (a.key === b.key ? 0 : a.key < b.key ? -sign : sign))
    .map(({ item }) => item);
}

/** Sorts without regard to case or accents, with "Rope 2" before "Rope 10". */
export function sortByName<Item>(items: Iterable<Item>, getName: (item: Item) => string): Item[] {
  // `localeCompare` calls into the platform for every comparison on Hermes.
  return sortBy(items, (item) =>
    normalizeForSearch(getName(item)).replace(/\d+/g, (digits) => digits.padStart(12, '0')),
  );
}
