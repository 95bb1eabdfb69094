import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldEllipsis from 'lucide-react-native/icons/shield-ellipsis';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';

import { ActionSheet, type SheetAction } from '../../components/overlays/ActionSheet';
import { formatCount } from '../../core/text';
import {
  findLatestRevision,
  findLatestSignedRevision,
} from '../../domain/rules/assessmentRevisions';
import { useIsOwner, useRecord, useRecordsWhere } from '../../sync/workspaceHooks';
import { buildJobSummaryPdf } from './pdf/jobSummaryPdf';
import { buildQuotePdf } from './pdf/quotePdf';
import { useExports } from './useExports';
import { useFileExporter } from './useFileExporter';

interface JobExportSheetProps {
  jobId: string;
  onDismiss: () => void;
}

export function JobExportSheet({ jobId, onDismiss }: JobExportSheetProps): ReactNode {
  const job = useRecord('job', jobId);
  const assessments = useRecordsWhere('assessment', 'jobId', jobId);
  const appointmentIds = useRecordsWhere('appointment', 'jobId', jobId).map(({ id }) => id);
  const isOwner = useIsOwner();
  const exportFile = useFileExporter();
  const { shareAssessmentPdf, shareCalendar, shareJobsCsv, shareTasksCsv } = useExports();
  if (job === undefined) return null;

  const signedAssessment = findLatestSignedRevision(assessments);
  const latestAssessment = findLatestRevision(assessments);
  const hasPrice = job.quotedAmount !== null;

  const actions: (SheetAction | false)[] = [
    {
      label: 'Job summary (PDF)',
      description: 'The work, visits and tasks',
      glyph: FileText,
      onPress: () => exportFile((context) => buildJobSummaryPdf(context, jobId)),
    },
    isOwner && {
      label: 'Quote (PDF)',
      description: hasPrice ? 'For the client to accept' : 'Add a quoted amount first',
      glyph: ReceiptText,
      onPress: hasPrice
        ? () => exportFile((context) => buildQuotePdf(context, jobId))
        : () => router.navigate({ pathname: '/job-edit', params: { id: jobId } }),
    },
    signedAssessment !== undefined && {
      label: 'Risk assessment (PDF)',
      description: `Revision ${signedAssessment.revision}, signed off`,
      glyph: ShieldCheck,
      onPress: () => shareAssessmentPdf(signedAssessment.id),
    },
    latestAssessment?.status === 'draft' && {
      label: 'Draft risk assessment (PDF)',
      description: `Revision ${latestAssessment.revision}, not signed off`,
      glyph: ShieldEllipsis,
      onPress: () => shareAssessmentPdf(latestAssessment.id),
    },
    {
      label: 'Calendar',
      description:
        appointmentIds.length === 0
          ? 'Add an appointment first'
          : formatCount(appointmentIds.length, 'appointment'),
      glyph: CalendarDays,
      onPress: () => shareCalendar(appointmentIds, job.title),
    },
    {
      label: 'Job (CSV)',
      description: 'Its details, for a spreadsheet',
      glyph: Table,
      onPress: () => shareJobsCsv([jobId]),
    },
    {
      label: 'Tasks (CSV)',
      description: 'Its tasks, for a spreadsheet',
      glyph: ListChecks,
      onPress: () => shareTasksCsv([jobId]),
    },
  ];

  return <ActionSheet title="Export this job" actions={actions} onDismiss={onDismiss} />;
}
