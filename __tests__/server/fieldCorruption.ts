import * as limits from '../../src/domain/limits';

const WRONG_TYPES = [undefined, null, true, [], [[null]], {}, { length: 1e9, toString: null }];

const NUMBERS = [
  ...[0, -1, 0.001, 5, 100, 365, 3650, -90, 180, 2 ** 31, 1e21],
  ...[Number.MIN_VALUE, Number.MAX_VALUE, limits.MAX_QUANTITY, limits.MAX_PRICE],
];

const TEXTS = [
  '',
  `a\0\uDC00\uD800 '"\\u0000 \\ $1 %s {NULL,} ; -- \u202E\uFFFF\r\n🌳`,
  ...[limits.MAX_NAME_LENGTH, limits.MAX_ADDRESS_LENGTH, limits.MAX_NOTE_LENGTH].flatMap(
    (length) => ['x'.repeat(length), 'x'.repeat(length + 1)],
  ),
];

// Every free-text field accepts these too, so they are tried only where free text is invalid.
const FORMATTED_TEXTS = [
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  ...['NULL', '.', '-r1', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF-r99999999999', 'ßa'],
  ...['0000-01-01', '1900-01-01', '2027-02-29', '2999-12-31'],
  ...['1900-01-01T00:00:00+00:00', '2016-12-31T23:59:60Z'],
  ...['2999-12-31T23:59:59.999999999Z', '2999-12-31T24:00:00Z'],
  'M'.padEnd(limits.MAX_SIGNATURE_PATH_LENGTH, '1'),
];

export const FREE_TEXT = 'any text!';
export const GENERAL_VALUES = [...WRONG_TYPES, ...NUMBERS, ...TEXTS];
export const ALL_VALUES = [...GENERAL_VALUES, ...FORMATTED_TEXTS];

/** Returns the key path of every property and array item in `value`, at any depth. */
export function listFieldPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listFieldPaths(child).map((path) => [key, ...path]),
  ]);
}

/** Returns a copy of `container` with `value` at the key path. */
export function replaceField(container, [key, ...remainingKeys], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = remainingKeys.length === 0 ? value : replaceField(copy[key], remainingKeys, value);
  return copy;
}
