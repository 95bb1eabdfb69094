import FileOutput from 'lucide-react-native/icons/file-output';
import { createContext, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '../../components/Button';
import { useConfirmation, type Confirmation } from '../../components/overlays/confirmation';
import { Dialog } from '../../components/overlays/Dialog';
import { showErrorToast } from '../../components/overlays/toast';
import { describeErrorCode } from '../../core/errorMessages';
import { useAppTheme } from '../../core/theme/appTheme';
import { RuleError } from '../../domain/errors';
import type { AppServices } from '../../services/appServices';
import { useServices } from '../../services/servicesContext';
import { buildFileName, MIME_TYPE_BY_FORMAT, type ExportFile } from './exportFile';
import { getPageSetup } from './pdf/pageSetup';

export type ExportDestination = 'share' | 'preview';
type FileExporter = (buildFile: () => ExportFile, destination: ExportDestination) => Promise<void>;

export const FileExporterContext = createContext<FileExporter | null>(null);

const FAILURE_PROMPT: Confirmation = {
  title: 'Couldn’t export the file',
  message: 'Your records are safe. Check that this phone has some free storage, then try again.',
  confirmLabel: 'Try again',
};

function writeFile(
  { pdfPrinter, fileStorage, locale }: AppServices,
  file: ExportFile,
): Promise<string> {
  const fileName = buildFileName(file);
  if (file.format !== 'pdf') return fileStorage.writeExportFile(fileName, file.content);
  return pdfPrinter.createPdfFile({
    html: file.content,
    fileName,
    ...getPageSetup(locale.regionCode),
  });
}

function ProgressDialog({ onCancel }: { onCancel: () => void }): ReactNode {
  const { palette } = useAppTheme();
  // It has no `onDismiss`, or the second tap of a double tap would cancel the export.
  return (
    <Dialog
      title="Preparing your file"
      message="A long one can take a few seconds."
      glyph={FileOutput}
      tone="ok"
    >
      <ActivityIndicator aria-label="Preparing" size="large" color={palette.primary} />
      <Button label="Cancel" variant="tonal" size="standard" onPress={onCancel} />
    </Dialog>
  );
}

/** Runs one export at a time for the screens inside it, and shows its progress or failure. */
export function ExportProgressHost({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const requestConfirmation = useConfirmation();
  const activeExport = useRef<AbortController | null>(null);
  const [isPreparing, setIsPreparing] = useState(false);

  function endExport(): void {
    activeExport.current?.abort();
    activeExport.current = null;
    setIsPreparing(false);
  }

  async function buildAndOpenFile(
    buildFile: () => ExportFile,
    destination: ExportDestination,
    signal: AbortSignal,
  ): Promise<void> {
    setIsPreparing(true);
    // `buildFile` blocks the JavaScript thread, so the dialog has to render first.
    await new Promise((resolve) => setTimeout(resolve));
    const file = buildFile();
    const uri = await writeFile(services, file);
    if (signal.aborted) return;

    setIsPreparing(false);
    if (destination === 'preview') await services.pdfPrinter.previewPdfFile(uri);
    else await services.fileSharer.shareFile(uri, MIME_TYPE_BY_FORMAT[file.format]);
  }

  async function exportFile(
    buildFile: () => ExportFile,
    destination: ExportDestination,
  ): Promise<void> {
    if (activeExport.current !== null) return;
    activeExport.current = new AbortController();
    const { signal } = activeExport.current;
    try {
      await buildAndOpenFile(buildFile, destination, signal);
      if (!signal.aborted) endExport();
    } catch (error) {
      services.logError(error);
      if (signal.aborted) return;
      endExport();
      if (error instanceof RuleError) showErrorToast(describeErrorCode(error.code));
      else if (await requestConfirmation(FAILURE_PROMPT)) await exportFile(buildFile, destination);
    }
  }

  return (
    <FileExporterContext value={exportFile}>
      {children}
      {isPreparing && <ProgressDialog onCancel={endExport} />}
    </FileExporterContext>
  );
}
