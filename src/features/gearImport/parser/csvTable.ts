import { sortBy } from '../../../core/collections';
import { readCsvRows, type CsvRow } from './csvRows';
import { matchColumns } from './gearFields';
import { createFileError, MAX_FILE_BYTES, MAX_ROW_COUNT, type ImportError } from './importErrors';

export interface CsvTable {
  headers: string[];
  /** The rows after the header, without blank rows and repeats of the header. */
  rows: CsvRow[];
}

// The header must be among this many rows that are not blank.
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 65_536;
const DELIMITERS = [',', ';', '\t', '|'];
const SEPARATOR_LINE_PATTERN = /^"?sep=(.).*\n/i;

/** Two known headers identify the header row. Failing that, a title has only one cell. */
function scoreHeaderRow({ cells }: CsvRow): number {
  const filledCells = cells.filter(Boolean);
  const matchCount = matchColumns(filledCells).filter(Boolean).length;
  if (matchCount >= 2) return 1 + matchCount;
  return filledCells.length >= 2 ? 2 : matchCount;
}

/** Returns the earliest row with the best score, or undefined when `text` is blank. */
function findHeaderRow(
  text: string,
  delimiters: string[],
): (CsvRow & { delimiter: string }) | undefined {
  const searchedText = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = delimiters.flatMap((delimiter) =>
    readCsvRows(searchedText, delimiter, HEADER_SEARCH_ROW_COUNT).map((row) => ({
      ...row,
      delimiter,
    })),
  );
  const candidatesByRow = sortBy(candidates, ({ rowNumber }) => rowNumber);
  return sortBy(candidatesByRow, scoreHeaderRow, 'descending')[0];
}

/** Returns an error for a file that no parser option could make importable. */
export function readCsvTable(text: string): CsvTable | ImportError {
  if (text.length > MAX_FILE_BYTES) return createFileError('file_too_large');
  if (text.includes('\0')) return createFileError('not_utf8_text');

  const normalizedText = text
    .replace(/^\uFEFF/, '')
    .replace(/\r\n?/g, '\n')
    .replace(/\u00A0/g, ' ');
  const [separatorLine = '', declaredDelimiter] = SEPARATOR_LINE_PATTERN.exec(normalizedText) ?? [];
  const body = normalizedText.slice(separatorLine.length);
  const headerRow = findHeaderRow(body, declaredDelimiter ? [declaredDelimiter] : DELIMITERS);
  if (headerRow === undefined) return createFileError('no_rows');

  const allRows = readCsvRows(
    body,
    headerRow.delimiter,
    HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1,
  );
  const bodyRows = allRows.filter(({ rowNumber }) => rowNumber > headerRow.rowNumber);
  if (bodyRows.length > MAX_ROW_COUNT) return createFileError('too_many_rows');

  const headers = headerRow.cells;
  const rows = bodyRows.filter(({ cells }) =>
    headers.some((header, index) => header !== cells[index]),
  );
  return rows.length === 0 ? createFileError('no_rows') : { headers, rows };
}

export function getColumnName(headers: readonly string[], columnIndex: number): string {
  return headers[columnIndex] || `Column ${columnIndex + 1}`;
}
