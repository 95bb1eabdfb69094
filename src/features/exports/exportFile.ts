export type ExportFormat = 'pdf' | 'csv' | 'ics';

export interface ExportFile {
  format: ExportFormat;
  /** Any text. `buildFileName` makes it safe. */
  title: string;
  /** For a PDF, the HTML to print. */
  content: string;
}

export const MIME_TYPE_BY_FORMAT: Record<ExportFormat, string> = {
  pdf: 'application/pdf',
  csv: 'text/csv',
  ics: 'text/calendar',
};

// File systems allow 255 bytes in a name, and a code point takes up to four.
const MAX_TITLE_CODE_POINT_COUNT = 60;

// Reserved on Windows or in a file URI, control characters, and text direction overrides.
const UNSAFE_CHARACTERS = /[<>:"/\\|?*#%^`[\]{}\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]/g;

export function buildFileName({ title, format }: Pick<ExportFile, 'title' | 'format'>): string {
  const safeTitle = title.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const baseName = Array.from(safeTitle)
    .slice(0, MAX_TITLE_CODE_POINT_COUNT)
    .join('')
    .replace(/^[ .-]+|[ .-]+$/g, '');
  return `${baseName || 'Export'}.${format}`;
}
