import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import type { Glyph } from '../../components/icons/Icon';
import type { AppointmentType, Job } from '../../domain/records/job';
import { useCurrentMember, useRecordsWhere } from '../../sync/workspaceHooks';
import { findNextStep, type NextStepKind } from './nextStep';
import { useStatusChange } from './useStatusChange';

interface NextStep {
  label: string;
  glyph: Glyph;
  onPress: () => void;
}

/** Returns the props of the job's main button, or null when the current user has no next step. */
export function useJobNextStep(job: Job): NextStep | null {
  const { id: jobId, status } = job;
  const { role } = useCurrentMember();
  const appointments = useRecordsWhere('appointment', 'jobId', jobId);
  const invoices = useRecordsWhere('invoice', 'jobId', jobId);
  const { changeStatus } = useStatusChange(job);

  function openAppointmentForm(type: AppointmentType): void {
    router.navigate({ pathname: '/appointment-edit', params: { jobId, type } });
  }

  const stepByKind: Record<NextStepKind, NextStep> = {
    bookConsultation: {
      label: 'Book a consultation',
      glyph: CalendarPlus,
      onPress: () => openAppointmentForm('consultation'),
    },
    moveToConsultation: {
      label: 'Move to Consultation',
      glyph: ArrowRight,
      onPress: () => changeStatus('consultation'),
    },
    recordQuote: {
      label: 'Record the quote',
      glyph: Banknote,
      onPress: () => router.navigate({ pathname: '/job-quote', params: { jobId } }),
    },
    bookWork: {
      label: 'Book the work',
      glyph: CalendarPlus,
      onPress: () => openAppointmentForm('work'),
    },
    moveToScheduled: {
      label: 'Move to Scheduled',
      glyph: ArrowRight,
      onPress: () => changeStatus('scheduled'),
    },
    startWork: { label: 'Start work', glyph: Play, onPress: () => changeStatus('in_progress') },
    completeJob: { label: 'Complete job', glyph: Check, onPress: () => changeStatus('completed') },
    createInvoice: {
      label: 'Create invoice',
      glyph: ReceiptText,
      onPress: () => router.navigate({ pathname: '/invoice-edit', params: { jobId } }),
    },
  };

  const kind = findNextStep({ status, appointments, hasInvoice: invoices.length > 0 }, role);
  return kind === null ? null : stepByKind[kind];
}
