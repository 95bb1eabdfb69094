import { parseGearCsv } from '../../../src/features/gearImport/parser/parseGearCsv';

it('reads the headings of a LOLER register', () => {
  const text =
    'ID,Description,Date of last exam,Next due,Pass/Fail\nR1,Climbing rope,14/11/2026,14/05/2027,Pass';

  expect(parseGearCsv(text).rows).toMatchObject([
    { serial: 'R1', name: 'Climbing rope', lastInspectedAt: '2026-11-14', lastResult: 'pass' },
  ]);
});

it.each([
  ['Pass/Fail', '✓', null],
  ['Passed?', 'Y', null],
  ['Passed?', 'N', 'quarantined'],
  ['P/F', 'F', 'quarantined'],
  ['Safe to use Y/N', 'N', 'quarantined'],
])('reads %s "%s" as status %s', (header, text, expectedStatus) => {
  expect(parseGearCsv(`Name,${header}\nRope,${text}`).rows).toMatchObject([
    { status: expectedStatus },
  ]);
});

it.each([
  ['Yale Blue Moon 45m climbing rope', 'rope'],
  ['Climbing line 11.7 mm 45 m', 'rope'],
  ['Sequoia harness (size 2)', 'harness'],
  ['Lanyard with karabiner', 'other'],
  ['Rope bag', 'other'],
  ['Silky hand saw', 'other'],
  ['Ultra O', 'other'],
])('puts "%s" under %s when there is no category column', (name, expectedCategory) => {
  expect(parseGearCsv(`ID,Description\n1,${name}`).rows).toMatchObject([
    { category: expectedCategory },
  ]);
});

describe('an interval of 6 without a unit', () => {
  const text = 'Name,Interval\nRope,6';

  it('is reported as ambiguous', () => {
    expect(parseGearCsv(text).errors).toMatchObject([{ code: 'ambiguous_interval', row: 2 }]);
  });

  it.each([
    ['months', 180],
    ['days', 6],
  ])('is read in %s on request', (intervalUnit, expectedDays) => {
    expect(parseGearCsv(text, { intervalUnit }).rows).toMatchObject([
      { inspectionIntervalDays: expectedDays },
    ]);
  });
});

describe('the next due date', () => {
  function parseRow(nextDue, interval = '') {
    return parseGearCsv(`Name,Last exam,Next due,Interval\nRope,14/07/2026,${nextDue},${interval}`);
  }

  it.each([
    ['21/07/2026', 7],
    ['14/10/2026', 90],
    ['14/01/2027', 180],
    ['14/07/2028', 365],
    ['N/A', 180],
  ])('%s sets an empty interval to %i days', (nextDue, expectedDays) => {
    expect(parseRow(nextDue).rows).toMatchObject([{ inspectionIntervalDays: expectedDays }]);
  });

  it('does not replace a stated interval', () => {
    expect(parseRow('14/01/2027', '90').rows).toMatchObject([{ inspectionIntervalDays: 90 }]);
  });

  it('is an error when it precedes the last inspection', () => {
    expect(parseRow('14/01/2026').errors).toMatchObject([{ row: 2, column: 'Next due' }]);
  });
});
