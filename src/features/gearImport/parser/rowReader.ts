import type { IsoDate } from '../../../domain/dates';
import type { CsvRow } from './csvRows';
import { getColumnName } from './csvTable';
import { parseDateCell, type DateOrder } from './dateCells';
import type { ColumnFields, GearField } from './gearFields';
import { CellError, quoteCell, type ImportError } from './importErrors';
import { parseIntervalCell, type IntervalUnit } from './intervalCells';

interface RowContext {
  headers: readonly string[];
  columnFields: ColumnFields;
  dateOrder: DateOrder | undefined;
  intervalUnit: IntervalUnit | undefined;
  currentDate: IsoDate | undefined;
}

/** Each `read` function returns null for a blank cell, and for one that it adds to `errors`. */
export interface RowReader {
  cells: readonly string[];
  errors: ImportError[];
  addError: (field: GearField, error: CellError) => void;
  hasColumn: (field: GearField) => boolean;
  getCell: (field: GearField) => string;
  listUnmatchedCells: () => string[];
  readText: (field: GearField, maxLength: number) => string | null;
  readValue: <Value>(
    field: GearField,
    parseCell: (text: string) => Value | CellError,
  ) => Value | null;
  readDate: (field: GearField) => IsoDate | null;
  readPastDate: (field: GearField) => IsoDate | null;
  readInterval: (field: GearField, maxDays: number) => number | null;
}

// What people write in a date, number or choice column that has no value.
const NO_VALUE_PATTERN = /^([-–—?]+|#?n\/?a|none|null|never|unknown|not known|tbc)$/i;

export function createRowReader(
  { rowNumber, cells }: CsvRow,
  { headers, columnFields, dateOrder, intervalUnit, currentDate }: RowContext,
): RowReader {
  const errors: ImportError[] = [];

  function getHeader(field: GearField): string {
    return getColumnName(headers, columnFields.indexOf(field));
  }

  function getCell(field: GearField): string {
    return cells[columnFields.indexOf(field)] ?? '';
  }

  function addError(field: GearField, { code, message }: CellError): null {
    errors.push({ code, row: rowNumber, column: getHeader(field), message });
    return null;
  }

  function readText(field: GearField, maxLength: number): string | null {
    const text = getCell(field);
    if (text.length <= maxLength) return text || null;
    return addError(
      field,
      new CellError(`Use at most ${maxLength} characters. This has ${text.length}.`),
    );
  }

  function readValue<Value>(
    field: GearField,
    parseCell: (text: string) => Value | CellError,
  ): Value | null {
    const text = getCell(field);
    if (text === '' || NO_VALUE_PATTERN.test(text)) return null;
    const value = parseCell(text);
    return value instanceof CellError ? addError(field, value) : value;
  }

  function readDate(field: GearField): IsoDate | null {
    return readValue(field, (text) => parseDateCell(text, dateOrder));
  }

  function readPastDate(field: GearField): IsoDate | null {
    const date = readDate(field);
    if (date === null || currentDate === undefined || date <= currentDate) return date;
    return addError(field, new CellError(`${quoteCell(getCell(field))} is in the future.`));
  }

  return {
    cells,
    errors,
    addError,
    getCell,
    readText,
    readValue,
    readDate,
    readPastDate,
    hasColumn: (field) => columnFields.includes(field),
    listUnmatchedCells: () => cells.filter((_, index) => !columnFields[index]),
    readInterval: (field, maxDays) =>
      readValue(field, (text) => parseIntervalCell(text, getHeader(field), maxDays, intervalUnit)),
  };
}
