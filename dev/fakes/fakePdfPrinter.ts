import type { PdfPrinter, PdfRequest } from '../../src/services/deviceServices';
import { decodeExportFileUri, encodeExportFileUri, type ExportFile } from './exportFileUri';

export interface FakePdfPrinter extends PdfPrinter {
  pdfRequests: PdfRequest[];
  previewedFiles: ExportFile[];
}

export function createFakePdfPrinter(): FakePdfPrinter {
  const pdfRequests: PdfRequest[] = [];
  const previewedFiles: ExportFile[] = [];
  return {
    pdfRequests,
    previewedFiles,
    async createPdfFile(request) {
      pdfRequests.push(request);
      return encodeExportFileUri({ fileName: request.fileName, text: request.html });
    },
    async previewPdfFile(uri) {
      previewedFiles.push(decodeExportFileUri(uri));
    },
  };
}
