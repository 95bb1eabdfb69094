export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_ROW_COUNT = 5_000;

const MESSAGE_BY_FILE_ERROR_CODE = {
  file_too_large: 'This file is over 5 MB. Split it into smaller files and import each one.',
  too_many_rows: 'This file has over 5,000 rows. Split it into smaller files and import each one.',
  not_utf8_text:
    'This isn’t a CSV UTF-8 file. Open it in your spreadsheet app, choose Save As or Export, and pick “CSV UTF-8”.',
  no_rows: 'This file has no gear in it. It needs a row of headings, then one row for each item.',
  missing_name_column: 'No column is matched to Name. Choose the one that holds each item’s name.',
};

type FileErrorCode = keyof typeof MESSAGE_BY_FILE_ERROR_CODE;
type CellErrorCode = 'invalid_value' | 'unknown_category' | 'ambiguous_date' | 'ambiguous_interval';

export interface ImportError {
  code: FileErrorCode | CellErrorCode | 'malformed_row';
  /** As a spreadsheet numbers it, from 1. Null for an error in the whole file. */
  row: number | null;
  /** The column's header in the file. */
  column: string | null;
  /** For the user. */
  message: string;
}

export function createFileError(code: FileErrorCode): ImportError {
  return { code, row: null, column: null, message: MESSAGE_BY_FILE_ERROR_CODE[code] };
}

export function isAmbiguity({ code }: ImportError): boolean {
  return code === 'ambiguous_date' || code === 'ambiguous_interval';
}

/** What a cell parser returns instead of a value. */
export class CellError {
  readonly message: string;
  readonly code: CellErrorCode;

  constructor(message: string, code: CellErrorCode = 'invalid_value') {
    this.message = message;
    this.code = code;
  }
}

const MAX_QUOTED_LENGTH = 40;

export function quoteCell(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${text}”`;
}
