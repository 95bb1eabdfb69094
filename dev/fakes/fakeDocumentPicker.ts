import type { DocumentPicker, PickedDocument } from '../../src/services/deviceServices';

export interface FakeDocumentPicker extends DocumentPicker {
  /** Applies to every later call. The default is null: the user cancels. */
  setNextResult: (result: PickedDocument | null) => void;
  /** Sets the result to a file with `content`. A string is encoded as UTF-8. */
  setNextFile: (fileName: string, content: string | Uint8Array) => void;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  let nextResult: PickedDocument | null = null;
  return {
    pickDocument: async () => nextResult,
    setNextResult(result) {
      nextResult = result;
    },
    setNextFile(fileName, content) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      nextResult = { fileName, sizeBytes: bytes.length, readBytes: async () => bytes };
    },
  };
}
