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
import { useRunExport } from './useRunExport';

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
  const runExport = useRunExport();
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
    await runExport((context) => buildInvoicePdf(context, invoiceId));
  }

  async function shareCalendar(appointmentIds: readonly string[], name: string): Promise<void> {
    if (appointmentIds.length === 0) {
      showErrorToast('There are no appointments to export. Add one first.');
      return;
    }
    await runExport((context) => buildCalendarFile(context, appointmentIds, name));
  }

  return {
    shareInvoicePdf,
    shareCalendar,
    previewInvoicePdf: (id, unsavedValues) =>
      runExport((context) => buildInvoicePdf(context, id, unsavedValues), 'preview'),
    shareAssessmentPdf: (id) => runExport((context) => buildAssessmentPdf(context, id)),
    shareInspectionRecordPdf: (gearIds, title) =>
      runExport((context) => buildInspectionRecordPdf(context, gearIds, title)),
    shareJobsCsv: (jobIds) => runExport((context) => buildJobsCsv(context, jobIds)),
    shareTasksCsv: (jobIds) => runExport((context) => buildTasksCsv(context, jobIds)),
    shareGearCsv: (gearIds) => runExport((context) => buildGearCsv(context, gearIds)),
  };
}
