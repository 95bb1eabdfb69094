import type { IsoDate } from '../../../domain/dates';
import type { GearCategory } from '../../../domain/records/gear';
import type { CsvRow } from './csvRows';
import { readCsvTable, type CsvTable } from './csvTable';
import { inferDateOrder, type DateOrder } from './dateCells';
import { matchColumns, type ColumnFields, type GearField } from './gearFields';
import { readGearRow, type GearRow } from './gearRow';
import { createFileError, type ImportError } from './importErrors';
import type { IntervalUnit } from './intervalCells';
import { createRowReader } from './rowReader';

export interface GearCsvOptions {
  /** Replaces the fields that the headers suggest. */
  columnFields?: ColumnFields;
  /** Resolves `ambiguous_date` errors. */
  dateOrder?: DateOrder;
  /** Resolves `ambiguous_interval` errors. */
  intervalUnit?: IntervalUnit;
  /** Resolves `unknown_category` errors. */
  fallbackCategory?: GearCategory;
  /** An inspection, quarantine or service after this date is an error. */
  currentDate?: IsoDate;
}

export interface GearCsvResult {
  /** Without the rows that have an error. */
  rows: GearRow[];
  errors: ImportError[];
}

const DATE_FIELDS: GearField[] = [
  'purchaseDate',
  'firstUseDate',
  'retireByDate',
  'lastInspectedAt',
  'nextDueAt',
  'quarantinedAt',
  'lastServicedAt',
];

function listDateCells(csvRows: CsvRow[], columnFields: ColumnFields): string[] {
  const columnIndexes = DATE_FIELDS.map((field) => columnFields.indexOf(field)).filter(
    (index) => index >= 0,
  );
  return columnIndexes.flatMap((index) => csvRows.map(({ cells }) => cells[index] ?? ''));
}

/** The cells of a malformed row may be in the wrong columns, so none of them is read. */
function describeMalformedRow(
  { cells, hasQuoteError }: CsvRow,
  columnCount: number,
): string | null {
  if (hasQuoteError)
    return 'A quotation mark (") isn’t closed, which can hide the rows after it too.';
  if (!cells.slice(columnCount).some(Boolean)) return null;
  return 'This row has more cells than there are headings. Put quotation marks around text that has a comma.';
}

export function parseGearTable(
  { headers, rows: csvRows }: CsvTable,
  options: GearCsvOptions,
): GearCsvResult {
  const {
    columnFields = matchColumns(headers),
    intervalUnit,
    fallbackCategory,
    currentDate,
  } = options;
  if (!columnFields.includes('name'))
    return { rows: [], errors: [createFileError('missing_name_column')] };

  const dateOrder = options.dateOrder ?? inferDateOrder(listDateCells(csvRows, columnFields));
  const result: GearCsvResult = { rows: [], errors: [] };
  for (const csvRow of csvRows) {
    const message = describeMalformedRow(csvRow, headers.length);
    if (message !== null) {
      result.errors.push({ code: 'malformed_row', row: csvRow.rowNumber, column: null, message });
      continue;
    }
    const reader = createRowReader(csvRow, {
      headers,
      columnFields,
      dateOrder,
      intervalUnit,
      currentDate,
    });
    const row = readGearRow(reader, fallbackCategory);
    if (reader.errors.length === 0) result.rows.push(row);
    else result.errors.push(...reader.errors);
  }
  return result;
}

/** Reads a gear register as people keep it in a spreadsheet. */
export function parseGearCsv(text: string, options: GearCsvOptions = {}): GearCsvResult {
  const table = readCsvTable(text);
  return 'code' in table ? { rows: [], errors: [table] } : parseGearTable(table, options);
}
