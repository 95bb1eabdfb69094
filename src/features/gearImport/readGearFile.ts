import type { PickedDocument } from '../../services/deviceServices';
import { readCsvTable, type CsvTable } from './parser/csvTable';
import { createFileError, MAX_FILE_BYTES, type ImportError } from './parser/importErrors';

export interface GearFile {
  fileName: string;
  table: CsvTable;
}

/** Returns null for invalid UTF-8. Expo installs `TextDecoder` on Hermes. */
function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

export async function readGearFile({
  fileName,
  sizeBytes,
  readBytes,
}: PickedDocument): Promise<GearFile | ImportError> {
  if (sizeBytes > MAX_FILE_BYTES) return createFileError('file_too_large');

  const text = decodeUtf8(await readBytes());
  if (text === null) return createFileError('not_utf8_text');

  const table = readCsvTable(text);
  return 'code' in table ? table : { fileName, table };
}
