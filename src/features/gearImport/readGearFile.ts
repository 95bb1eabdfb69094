import type { PickedDocument } from '../../services/deviceServices';
import { findCsvLayout, type CsvLayout } from './parser/csvLayout';
import { createFileError, MAX_FILE_BYTES, type ImportError } from './parser/importErrors';
import { parseGearCsv } from './parser/parseGearCsv';

export interface GearFile {
  fileName: string;
  text: string;
  layout: CsvLayout;
}

/** Returns null for invalid UTF-8. Expo installs `TextDecoder` on Hermes. */
function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** Returns an error for a file that no choice in the preview could make importable. */
export async function readGearFile({
  fileName,
  sizeBytes,
  readBytes,
}: PickedDocument): Promise<GearFile | ImportError> {
  if (sizeBytes > MAX_FILE_BYTES) return createFileError('file_too_large');

  const text = decodeUtf8(await readBytes());
  if (text === null) return createFileError('not_utf8_text');

  // With no column matched, the parser checks the file as a whole and reads no cell.
  const [error] = parseGearCsv(text, { columnFields: [] }).errors;
  if (error !== undefined && error.code !== 'missing_name_column') return error;

  const layout = findCsvLayout(text);
  return layout === undefined ? createFileError('no_rows') : { fileName, text, layout };
}
