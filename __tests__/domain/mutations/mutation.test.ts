import fc from 'fast-check';

import { RuleError } from '../../../src/domain/errors';
import { parseMutation } from '../../../src/domain/mutations/mutation';
import { JOB_ID } from '../../helpers/recordBuilders';

function parsePayload(type, fields) {
  return parseMutation({ type, payload: { id: JOB_ID, ...fields } }).payload;
}

describe('parseMutation', () => {
  const line = { description: 'Fell', qty: 1, unitPrice: 0 };

  it.each(['dropTable', 'constructor'])('rejects the unknown type %s', (type) => {
    expect(() => parsePayload(type, {})).toThrow('type must be a mutation type');
  });

  it.each([[null], ['text'], [[]]])('rejects the payload %j', (payload) => {
    expect(() => parseMutation({ type: 'saveJob', payload })).toThrow(RuleError);
  });

  it.each([
    ['  Oak \n', 'Oak'],
    ['O\0ak', 'Oak'],
    ['\uDC00Oak\uD83C', 'Oak'],
    ['Chêne 🌳 <b>', 'Chêne 🌳 <b>'],
  ])('sanitises the text %j to %j', (name, expectedName) => {
    expect(parsePayload('saveClient', { name }).name).toBe(expectedName);
  });

  it('sanitises any text to a storable value that a second parse preserves', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom('a', ' ', '\0', '\uD83C', '\uDF33') });
    const property = fc.property(textArbitrary, (description) => {
      const payload = parsePayload('saveJob', { description });

      expect(payload.description.isWellFormed()).toBe(true);
      expect(payload.description).not.toContain('\0');
      expect(parsePayload('saveJob', payload)).toEqual(payload);
    });
    fc.assert(property, { seed: 1 });
  });

  it.each([
    ['saveClient', 'phone', ' ', null],
    ['saveTeam', 'currency', 'eur', 'EUR'],
    ['saveTask', 'dueAt', '2027-01-12T08:00:00+00:00', '2027-01-12T08:00:00.000Z'],
    ['saveGearItem', 'serial', '0048213377120045519', '0048213377120045519'],
  ])('normalises %s.%s from %j to %j', (type, field, value, expectedValue) => {
    expect(parsePayload(type, { [field]: value })[field]).toBe(expectedValue);
  });

  it.each([
    ['saveClient', 'name', 'a'.repeat(200), 'a'.repeat(201)],
    ['saveClient', 'notes', 'a'.repeat(10_000), 'a'.repeat(10_001)],
    ['saveJob', 'title', 'a', ' '],
    ['saveJob', 'siteLat', 90, 90.1],
    ['saveJob', 'quotedAmount', 0.01, 0.001],
    ['saveTask', 'dueAt', '2027-02-28T08:00:00.000Z', '2027-02-29T08:00:00.000Z'],
    ['saveHazard', 'likelihood', 5, 6],
    ['saveHazard', 'severity', 1, 1.5],
    ['saveGearItem', 'inspectionIntervalDays', 1, 0],
    ['saveGearItem', 'inspectionIntervalDays', 365, 366],
    ['saveInvoice', 'taxRatePct', 8.875, 8.8755],
    ['saveInvoice', 'lines', [line], []],
    ['saveInvoice', 'lines', [line], [{ ...line, qty: 0 }]],
    ['saveInvoice', 'lines', [line], [{ ...line, unitPrice: -1 }]],
    ['saveInvoice', 'lines', Array(200).fill(line), Array(201).fill(line)],
  ])(
    'enforces the limit of %s.%s and names the field (%#)',
    (type, field, validValue, invalidValue) => {
      expect(parsePayload(type, { [field]: validValue })[field]).toEqual(validValue);
      expect(() => parsePayload(type, { [field]: invalidValue })).toThrow(field);
    },
  );
});
