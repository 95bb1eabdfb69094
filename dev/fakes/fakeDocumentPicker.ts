import type { DocumentPicker, PickedDocument } from '../../src/services/deviceServices';

export interface FakeDocumentPicker extends DocumentPicker {
  /** Applies to every later call. By default the user cancels. A string is encoded as UTF-8. */
  setNextFile: (fileName: string, content: string | Uint8Array) => void;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  let nextResult: PickedDocument | null = null;
  return {
    pickDocument: async () => nextResult,
    setNextFile(fileName, content) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      nextResult = { fileName, sizeBytes: bytes.length, readBytes: async () => bytes };
    },
  };
}
