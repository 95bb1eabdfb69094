import { sortBy } from '../../../core/collections';
import { readCsvRows, type CsvRow } from './csvRows';
import { matchColumns } from './gearFields';

export interface CsvLayout {
  /** With LF line endings and plain spaces, and without a byte-order mark or a `sep=` line. */
  body: string;
  delimiter: string;
  headerRow: CsvRow;
  /** The first few rows after the header. */
  sampleRows: CsvRow[];
}

/** The header must be among this many rows that are not blank. */
export const HEADER_SEARCH_ROW_COUNT = 30;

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

/** Finds the delimiter and the header row. Returns undefined for a blank file. */
export function findCsvLayout(text: string): CsvLayout | undefined {
  const normalizedText = text
    .replace(/^\uFEFF/, '')
    .replace(/\r\n?/g, '\n')
    .replace(/\u00A0/g, ' ');
  const [separatorLine = '', declaredDelimiter] = SEPARATOR_LINE_PATTERN.exec(normalizedText) ?? [];
  const body = normalizedText.slice(separatorLine.length);

  const candidates = (declaredDelimiter ? [declaredDelimiter] : DELIMITERS).flatMap((delimiter) => {
    const rows = readCsvRows(
      body.slice(0, HEADER_SEARCH_LENGTH),
      delimiter,
      HEADER_SEARCH_ROW_COUNT,
    );
    return rows.map((headerRow, index) => ({
      body,
      delimiter,
      headerRow,
      sampleRows: rows.slice(index + 1),
    }));
  });
  const candidatesByRow = sortBy(candidates, ({ headerRow }) => headerRow.rowNumber);
  return sortBy(candidatesByRow, ({ headerRow }) => scoreHeaderRow(headerRow), 'descending')[0];
}

export function getColumnName({ headerRow }: CsvLayout, columnIndex: number): string {
  return headerRow.cells[columnIndex] || `Column ${columnIndex + 1}`;
}
