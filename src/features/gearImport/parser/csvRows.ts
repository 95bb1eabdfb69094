import Papa from 'papaparse';

import { removeFormulaGuard } from '../../../core/csvFormat';

export interface CsvRow {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  cells: string[];
  hasQuoteError: boolean;
}

// On Hermes, papaparse takes quadratic time within one chunk. It also recurses once per chunk.
const CHUNK_LENGTH = 8_192;

// Spreadsheets keep the zeros of a number that is written as ="0048" or '0048.
const TEXT_NUMBER_PATTERN = /^="([^"]*)"$|^'(\d+)$/;

function cleanCell(cell: string): string {
  const text = cell.trim();
  if (text[0] !== '=' && text[0] !== "'") return text;
  const match = TEXT_NUMBER_PATTERN.exec(text);
  return match?.[1] ?? match?.[2] ?? removeFormulaGuard(text);
}

/** Returns the first `maxRowCount` rows that are not blank. `text` has LF line endings. */
export function readCsvRows(text: string, delimiter: string, maxRowCount: number): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowNumber = 0;

  function addChunk({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser): void {
    const errorIndexes = new Set(errors.map((error) => error.row));
    data.forEach((rawCells, index) => {
      rowNumber += 1;
      const cells = rawCells.map(cleanCell);
      if (cells.some(Boolean))
        rows.push({ rowNumber, cells, hasQuoteError: errorIndexes.has(index) });
    });
    if (rows.length >= maxRowCount) parser.abort();
  }

  const config = { delimiter, newline: '\n' as const, chunkSize: CHUNK_LENGTH, chunk: addChunk };
  Papa.parse<string[]>(text, config);
  return rows.slice(0, maxRowCount);
}
