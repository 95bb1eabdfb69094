import CloudOff from 'lucide-react-native/icons/cloud-off';

import { useConfirmation } from '../../components/overlays/confirmation';
import { showErrorToast } from '../../components/overlays/toast';
import type { InvoiceValues } from '../../domain/records/invoice';
import { useWorkspace } from '../../sync/workspaceHooks';
import { buildCalendarFile } from './calendarFile';
import { buildGearCsv } from './csv/gearCsvFile';
import { buildJobsCsv, buildTasksCsv } from './csv/jobCsvFiles';
import { buildAssessmentPdf } from './pdf/assessmentPdf';
import { buildInspectionRecordPdf } from './pdf/inspectionRecordPdf';
import { buildInvoicePdf } from './pdf/invoicePdf';
import { useFileExporter } from './useFileExporter';

/** Each function shows its own progress and failure, and ignores a double tap. No ids means all. */
interface Exports {
  shareAssessmentPdf: (assessmentId: string) => Promise<void>;
  /** Syncs first when the invoice has no number. */
  shareInvoicePdf: (invoiceId: string) => Promise<void>;
  previewInvoicePdf: (invoiceId: string, unsavedValues?: InvoiceValues) => Promise<void>;
  /** `title` names the selection, such as the item, the kit or "Gear register". */
  shareInspectionRecordPdf: (gearIds: readonly string[], title: string) => Promise<void>;
  /** `name` becomes the file name. */
  shareCalendar: (appointmentIds: readonly string[], name: string) => Promise<void>;
  shareJobsCsv: (jobIds?: readonly string[]) => Promise<void>;
  shareTasksCsv: (jobIds?: readonly string[]) => Promise<void>;
  shareGearCsv: (gearIds?: readonly string[]) => Promise<void>;
}

export function useExports(): Exports {
  const exportFile = useFileExporter();
  const requestConfirmation = useConfirmation();
  const { teamStore, syncEngine } = useWorkspace();

  function isNumberPending(invoiceId: string): boolean {
    return teamStore.getState().records.invoice.get(invoiceId)?.number === null;
  }

  async function shareInvoicePdf(invoiceId: string): Promise<void> {
    const isOffline = syncEngine.statusStore.getState().problem === 'offline';
    if (isNumberPending(invoiceId) && !isOffline) await syncEngine.syncRecords();
    if (isNumberPending(invoiceId)) {
      await requestConfirmation({
        title: 'Sharing needs a connection',
        message:
          'This invoice is saved, and gets its number when this phone next syncs. You can share it then.',
        confirmLabel: 'OK',
        cancelLabel: null,
        glyph: CloudOff,
      });
      return;
    }
    await exportFile((context) => buildInvoicePdf(context, invoiceId));
  }

  async function shareCalendar(appointmentIds: readonly string[], name: string): Promise<void> {
    if (appointmentIds.length === 0) {
      showErrorToast('There are no appointments to export. Add one first.');
      return;
    }
    await exportFile((context) => buildCalendarFile(context, appointmentIds, name));
  }

  return {
    shareInvoicePdf,
    shareCalendar,
    previewInvoicePdf: (id, unsavedValues) =>
      exportFile((context) => buildInvoicePdf(context, id, unsavedValues), 'preview'),
    shareAssessmentPdf: (id) => exportFile((context) => buildAssessmentPdf(context, id)),
    shareInspectionRecordPdf: (gearIds, title) =>
      exportFile((context) => buildInspectionRecordPdf(context, gearIds, title)),
    shareJobsCsv: (jobIds) => exportFile((context) => buildJobsCsv(context, jobIds)),
    shareTasksCsv: (jobIds) => exportFile((context) => buildTasksCsv(context, jobIds)),
    shareGearCsv: (gearIds) => exportFile((context) => buildGearCsv(context, gearIds)),
  };
}
