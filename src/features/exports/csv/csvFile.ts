import { formatISO9075 } from 'date-fns/formatISO9075';
import Papa from 'papaparse';

import { FORMULA_PATTERN } from '../../../core/csvFormat';
import type { IsoInstant } from '../../../domain/dates';
import type { ExportFile } from '../exportFile';

export type CsvColumn<Row> = readonly [
  header: string,
  getValue: (row: Row) => string | number | null | undefined,
];

/** Returns the local time as `YYYY-MM-DD HH:mm`, which spreadsheets read in every locale. */
export function formatCsvTime(instant: IsoInstant | null): string | null {
  return instant && formatISO9075(instant).slice(0, -':ss'.length);
}

export function buildCsvFile<Row>(
  title: string,
  columns: readonly CsvColumn<Row>[],
  rows: readonly Row[],
): ExportFile {
  const headers = columns.map(([header]) => header);
  const cellRows = rows.map((row) => columns.map(([, getValue]) => getValue(row)));
  const text = Papa.unparse([headers, ...cellRows], { escapeFormulae: FORMULA_PATTERN });
  // Without the byte-order mark, Excel does not read the file as UTF-8.
  return { format: 'csv', title, content: `${Papa.BYTE_ORDER_MARK}${text}\r\n` };
}
