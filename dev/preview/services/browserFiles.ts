import type { DocumentPicker, FileSharer, PdfPrinter } from '../../../src/services/deviceServices';
import { decodeExportFileUri, encodeExportFileUri } from '../../fakes/exportFileUri';

function createTextUrl(text: string, mimeType: string): string {
  return URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
}

function downloadUrl(fileName: string, url: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

function downloadText(fileName: string, text: string, mimeType: string): void {
  downloadUrl(fileName, createTextUrl(text, mimeType));
}

/** A page cannot write a PDF, so the "PDF" is its HTML, laid out at the width of the paper. */
export const browserPdfPrinter: PdfPrinter = {
  async createPdfFile({ html, fileName, pageWidthPt, marginPt }) {
    const pageStyle = `box-sizing: border-box; width: ${pageWidthPt}pt; margin: auto; padding: ${marginPt}pt`;
    return encodeExportFileUri({ fileName, text: `${html}<style>html { ${pageStyle} }</style>` });
  },
  async previewPdfFile(uri) {
    window.open(createTextUrl(decodeExportFileUri(uri).text, 'text/html'));
  },
};

export const browserFileSharer: FileSharer = {
  async shareFile(uri, mimeType) {
    if (mimeType === 'image/jpeg') return downloadUrl('photo.jpg', uri);
    const { fileName, text } = decodeExportFileUri(uri);
    if (mimeType === 'application/pdf') downloadText(`${fileName}.html`, text, 'text/html');
    else downloadText(fileName, text, mimeType);
  },
  shareText: async (text) => downloadText('shared-text.txt', text, 'text/plain'),
};

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const file = await chooseFile();
    if (file === undefined) return null;
    return {
      fileName: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
