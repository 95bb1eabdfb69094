import { parseGearCsv } from '../../../src/features/gearImport/parser/parseGearCsv';
import { readGearFile } from '../../../src/features/gearImport/readGearFile';

const CLEAN_LINES = [
  'Name,Category,Serial,Manufacturer,Purchase date,Inspection interval (days),Notes',
  'Climbing line 45 m,rope,R-0412,Yale,2025-07-23,180,Spliced eye',
  'Lead harness,harness,H-2291,Teufelberger,2025-03-14,180,New bridge fitted',
  'Top-handle saw,chainsaw,0048213,Stihl,2024-11-30,90,Bar replaced',
];
const CLEAN_TEXT = `${CLEAN_LINES.join('\n')}\n`;

function mapCells(transformCells) {
  return CLEAN_LINES.map((line, index) => transformCells(line.split(','), index).join(',')).join(
    '\n',
  );
}

function parseColumn(header, cells, options = {}) {
  return parseGearCsv(
    [`Name,${header}`, ...cells.map((cell) => `Rope,"${cell}"`)].join('\n'),
    options,
  );
}

it('reads a clean file', () => {
  expect(parseGearCsv(CLEAN_TEXT)).toMatchObject({
    errors: [],
    rows: [
      {
        name: 'Climbing line 45 m',
        category: 'rope',
        manufacturer: 'Yale',
        purchaseDate: '2025-07-23',
        notes: 'Spliced eye',
      },
      { name: 'Lead harness', firstUseDate: null, lastInspectedAt: null, status: null },
      { serial: '0048213', inspectionIntervalDays: 90 },
    ],
  });
});

it.each([
  ['semicolons', CLEAN_TEXT.replaceAll(',', ';')],
  ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
  ['a sep= line', `sep=;\r\n${CLEAN_TEXT.replaceAll(',', ';')}`],
  ['a byte-order mark', `\uFEFF${CLEAN_TEXT}`],
  ['CRLF line endings', CLEAN_LINES.join('\r\n')],
  ['CR line endings', CLEAN_LINES.join('\r')],
  ['mixed line endings', CLEAN_TEXT.replace('\n', '\r\n')],
  ['a title above the header', `Equipment\nOak Crew, Ludlow\n\n${CLEAN_TEXT}`],
  [
    'a title with commas above semicolons',
    `Ropes, saws, other\n${CLEAN_TEXT.replaceAll(',', ';')}`,
  ],
  ['empty rows', CLEAN_LINES.join('\n\n,,, ,,,\n')],
  ['a repeated header', CLEAN_TEXT + CLEAN_LINES[0]],
  ['empty columns', mapCells((cells) => ['', ...cells, '', ''])],
  ['an extra column', mapCells((cells, index) => [index === 0 ? 'Item' : index, ...cells])],
  ['reordered columns', mapCells((cells) => cells.reverse())],
  [
    'other letter case',
    mapCells((cells, rowIndex) =>
      cells.map((cell, index) => (rowIndex === 0 || index === 1 ? cell.toUpperCase() : cell)),
    ),
  ],
  ['stray spaces', mapCells((cells) => cells.map((cell) => `  ${cell} `))],
  ['no-break spaces', CLEAN_TEXT.replaceAll(' ', '\u00A0')],
  ['every cell quoted', mapCells((cells) => cells.map((cell) => `"${cell}"`))],
  [
    'plurals',
    CLEAN_TEXT.replace('Serial', 'Serials')
      .replace(',rope', ',Ropes')
      .replace(',harness', ',Harnesses'),
  ],
  [
    'synonyms',
    CLEAN_TEXT.replace(CLEAN_LINES[0], 'Item,Type,S/N,Make,Date bought,Interval,Comments'),
  ],
  [
    'field names as headers',
    CLEAN_TEXT.replace(
      CLEAN_LINES[0],
      'name,category,serial,manufacturer,purchaseDate,inspectionIntervalDays,notes',
    ),
  ],
  ['180.0', CLEAN_TEXT.replaceAll('180', '180.0')],
  [
    'a serial marked as text',
    CLEAN_TEXT.replace('0048213', "'0048213").replace('R-0412', '="R-0412"'),
  ],
])('reads a file with %s like the clean file', (_, text) => {
  expect(parseGearCsv(text)).toEqual(parseGearCsv(CLEAN_TEXT));
});

describe('dates', () => {
  it.each([
    '23/07/2025',
    '7/23/25',
    '23.7.2025',
    '23-07-25',
    '2025/7/23',
    '20250723',
    '23-Jul-25',
    '23rd July 2025',
    'Wednesday, July 23, 2025',
    '2025-07-23T00:00:00Z',
    '7/23/2025 12:00:00 AM',
    '45861',
    '45861.5',
  ])('reads %s', (text) => {
    expect(parseColumn('Bought', [text]).rows).toMatchObject([{ purchaseDate: '2025-07-23' }]);
  });

  it.each(['2025', 'Jul-25', '31/02/2025', '2025-13-01', 'last spring'])(
    'invents no date for %s',
    (text) => {
      expect(parseColumn('Bought', [text])).toMatchObject({
        rows: [],
        errors: [{ code: 'invalid_value', row: 2, column: 'Bought' }],
      });
    },
  );

  it.each([
    ['23/07/2025', '2024-02-01'],
    ['07/23/2025', '2024-01-02'],
  ])('takes the order from %s in another column', (otherDate, expectedDate) => {
    const { rows } = parseGearCsv(`Name,Bought,Last inspected\nRope,01/02/2024,${otherDate}`);

    expect(rows).toMatchObject([{ purchaseDate: expectedDate }]);
  });

  it.each([
    [['01/02/2024']],
    [['01/02/2024', '23 Jul 2025']],
    [['01/02/2024', '23/07/2025', '07/23/2025']],
  ])('reports that %j does not settle the order', (cells) => {
    expect(parseColumn('Bought', cells).errors).toMatchObject([{ code: 'ambiguous_date', row: 2 }]);
  });

  it('rejects a date that contradicts the chosen order', () => {
    expect(
      parseColumn('Bought', ['01/02/2024', '07/23/2025'], { dateOrder: 'dayFirst' }),
    ).toMatchObject({
      rows: [{ purchaseDate: '2024-02-01' }],
      errors: [{ row: 3 }],
    });
  });

  it('rejects an inspection in the future', () => {
    const { errors } = parseColumn('Last inspected', ['2027-01-13'], { currentDate: '2027-01-12' });

    expect(errors).toMatchObject([{ message: '“2027-01-13” is in the future.' }]);
  });
});

describe('values', () => {
  it.each([
    ['Category', 'Karabiner', { category: 'carabiner' }],
    ['Category', 'friction_device', { category: 'friction_device' }],
    ['Category', 'Rigging ropes', { category: 'rope' }],
    ['Category', 'Slings', { category: 'other' }],
    ['Interval', '', { inspectionIntervalDays: 180 }],
    ['Interval', '90,0', { inspectionIntervalDays: 90 }],
    ['Interval', '9.0E+01', { inspectionIntervalDays: 90 }],
    ['Interval', '3 months', { inspectionIntervalDays: 90 }],
    ['Interval', 'Weekly', { inspectionIntervalDays: 7 }],
    ['Interval (months)', '12', { inspectionIntervalDays: 365 }],
    ['Last inspected', 'N/A', { lastInspectedAt: null }],
    ['Status', 'Due soon', { status: null }],
    ['Status', 'QUARANTINED', { status: 'quarantined' }],
    ['Status', 'Scrapped', { status: 'retired' }],
    ['In service', 'No', { status: 'quarantined' }],
    ['Result', 'Failed', { status: 'quarantined' }],
    ['Condition', 'Retired', { status: 'retired' }],
    ['Quarantined?', 'x', { status: 'quarantined' }],
    ['Retired', 'No', { status: null }],
    ['Date retired', '01/02/2024', { status: 'retired' }],
    ['Location', 'Quarantine box', { status: 'quarantined' }],
    ['Verdict of examiner', 'FAIL', { status: 'quarantined' }],
    ['Defects', 'Do not use - core shot', { status: 'quarantined' }],
    ['Kit', 'Quarantine bin', { status: 'quarantined' }],
    ['Notes', 'Failed LOLER in May', { status: 'quarantined' }],
    ['Notes', 'Fail-safe gate', { status: null }],
    ['Notes', 'RETIRED - cut up', { status: 'retired' }],
  ])('reads %s "%s" as %j', (header, text, expectedFields) => {
    expect(parseColumn(header, [text])).toMatchObject({ rows: [expectedFields], errors: [] });
  });

  it.each([
    ['Interval', '0'],
    ['Interval', '366'],
    ['Interval', '90.5'],
    ['Interval', '6 uses'],
    ['Status', 'Ask Sam'],
    ['Result', 'Not sure'],
    ['Serial', '4.82134E+16'],
    ['Category', 'Chipper'],
    ['Category', ''],
  ])('reports %s "%s" and omits the row', (column, text) => {
    expect(parseColumn(column, [text])).toMatchObject({ rows: [], errors: [{ row: 2, column }] });
  });

  it('applies the fallback category on request', () => {
    expect(parseColumn('Category', ['Chipper'], { fallbackCategory: 'other' }).rows).toMatchObject([
      { category: 'other' },
    ]);
  });
});

describe('rows', () => {
  it.each([
    ['no name', ',Yale', /name/],
    ['a name over the limit', `${'x'.repeat(201)},Yale`, /at most 200/],
    ['an unquoted comma', 'Rope, blue,Yale', /more cells/],
    ['an unclosed quote', '"Rope,Yale\nSaw,Stihl', /isn’t closed/],
  ])('reports %s by its spreadsheet row and keeps the earlier rows', (_, line, expectedMessage) => {
    expect(parseGearCsv(`Oak Crew\n\nName,Make\nHarness,Petzl\n\n${line}`)).toMatchObject({
      rows: [{ name: 'Harness' }],
      errors: [{ row: 6, message: expect.stringMatching(expectedMessage) }],
    });
  });

  it('reads 5,000 rows whose quoted cells cross chunk boundaries', () => {
    const { rows, errors } = parseColumn('Notes', Array(5_000).fill('14"" bar,\nworn'));

    expect(errors).toEqual([]);
    expect(rows.filter(({ notes }) => notes === '14" bar,\nworn')).toHaveLength(5_000);
  });

  it('needs a name column, which the caller can choose', () => {
    const text = 'Bezeichnung;Hersteller\nSeil, blau;Yale';

    expect(parseGearCsv(text).errors).toMatchObject([{ code: 'missing_name_column' }]);
    expect(parseGearCsv(text, { columnFields: ['name', null] }).rows).toMatchObject([
      { name: 'Seil, blau' },
    ]);
  });
});

describe('files', () => {
  it.each([
    ['a workbook', Buffer.from([0x50, 0x4b, 3, 4, 0x14, 0, 0xff]), 'not_utf8_text'],
    ['Windows-1252 text', Buffer.from('Name\nCorde usée', 'latin1'), 'not_utf8_text'],
    ['UTF-16 text', Buffer.from(CLEAN_TEXT, 'utf16le'), 'not_utf8_text'],
    ['an empty file', Buffer.from(''), 'no_rows'],
    ['only a header', Buffer.from(CLEAN_LINES[0]), 'no_rows'],
    ['5,001 rows', Buffer.from(`Name\n${'Rope\n'.repeat(5_001)}`), 'too_many_rows'],
  ])('refuses %s', async (_, bytes, expectedCode) => {
    const result = await readGearFile({
      fileName: 'gear.csv',
      sizeBytes: bytes.length,
      readBytes: async () => bytes,
    });

    expect(result.code).toBe(expectedCode);
  });

  it('refuses a file over 5 MB without reading it', async () => {
    const readBytes = jest.fn();

    const result = await readGearFile({
      fileName: 'gear.csv',
      sizeBytes: 5 * 1024 * 1024 + 1,
      readBytes,
    });

    expect(result.code).toBe('file_too_large');
    expect(readBytes).not.toHaveBeenCalled();
  });
});
