import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import { Platform } from 'react-native';

import { createTaskQueue } from '../../core/taskQueue';
import type { PdfPrinter, PdfRequest } from '../deviceServices';
import { applyTimeout } from './applyTimeout';
import { prepareExportFile } from './fileStorage';
import { hasErrorCode } from './hasErrorCode';

const PRINT_TIMEOUT_MS = 30_000;

function buildPrintOptions(request: PdfRequest): Print.FilePrintOptions {
  const { html, marginPt } = request;
  // Android declares the page size as integers.
  const pageSize = {
    width: Math.round(request.pageWidthPt),
    height: Math.round(request.pageHeightPt),
  };

  if (Platform.OS === 'ios') {
    const margins = { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt };
    return { ...pageSize, html, margins };
  }
  // Android takes margins only from CSS, and applies the system font scale unless `textZoom` is set.
  return {
    ...pageSize,
    html: `${html}<style>@page { margin: ${marginPt}pt; }</style>`,
    textZoom: 100,
  };
}

async function printToFile(request: PdfRequest): Promise<string> {
  const { uri } = await applyTimeout(
    Print.printToFileAsync(buildPrintOptions(request)),
    PRINT_TIMEOUT_MS,
    'printToFileAsync',
  );
  // expo-print names the file with a UUID, which the recipient would see.
  const outputFile = prepareExportFile(request.fileName);
  await new File(uri).move(outputFile, { overwrite: true });
  return outputFile.uri;
}

export function createPdfPrinter(): PdfPrinter {
  // Concurrent prints can hang.
  const enqueueTask = createTaskQueue();

  return {
    createPdfFile: (request) => enqueueTask(() => printToFile(request)),
    async previewPdfFile(uri) {
      try {
        await Print.printAsync({ uri });
      } catch (error) {
        // iOS rejects when the user closes the preview without printing.
        if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
      }
    },
  };
}
