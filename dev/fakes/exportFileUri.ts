export interface ExportFile {
  fileName: string;
  /** For a PDF, the HTML that it was printed from. */
  text: string;
}

/** The URI carries the whole file, so the fakes that write and share files need no common state. */
export function encodeExportFileUri({ fileName, text }: ExportFile): string {
  if (fileName.includes('/')) {
    throw new Error(`fileName must not contain a path separator; received "${fileName}"`);
  }
  return `fake-file:/${fileName}/${text}`;
}

export function decodeExportFileUri(uri: string): ExportFile {
  const [, fileName, text] = /^fake-file:\/([^/]+)\/(.*)$/s.exec(uri) ?? [];
  if (fileName === undefined || text === undefined) {
    throw new Error(`uri must name an export file; received "${uri}"`);
  }
  return { fileName, text };
}
