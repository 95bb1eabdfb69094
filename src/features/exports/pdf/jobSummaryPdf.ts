import { sortBy } from '../../../core/collections';
import { APPOINTMENT_TYPE_LABELS, JOB_STATUS_LABELS } from '../../../core/labels';
import { sortTasksByDueTime } from '../../../core/tasks';
import { JOB_STATUS_TONES } from '../../../core/theme/statusTones';
import { requireRecord } from '../../../domain/mutations/preconditions';
import { listWhere } from '../../../domain/recordSet';
import { findLatestSignedRevision } from '../../../domain/rules/assessmentRevisions';
import { findMemberName, formatExportDate, selectRows, type ExportContext } from '../exportContext';
import type { ExportFile } from '../exportFile';
import { renderBadge, renderFigure, renderSection, renderTextSection } from './blocks';
import type { Html } from './html';
import { renderClient, renderSite, renderTreeProtection } from './jobFacts';
import { buildPdfFile } from './pdfFile';
import { renderTable } from './table';

function renderAppointments({ records, formatter }: ExportContext, jobId: string): Html | null {
  const appointments = sortBy(listWhere(records.appointment, 'jobId', jobId), ({ start }) => start);
  return renderTable(appointments, [
    { header: 'Visit', widthPct: 18, renderCell: ({ type }) => APPOINTMENT_TYPE_LABELS[type] },
    {
      header: 'Start',
      widthPct: 25,
      renderCell: ({ start }) => formatter.formatDateAndTime(start),
    },
    { header: 'End', widthPct: 25, renderCell: ({ end }) => formatter.formatDateAndTime(end) },
    {
      header: 'Crew',
      widthPct: 32,
      renderCell: ({ crewMemberIds }) =>
        selectRows(records.member, crewMemberIds)
          .map((member) => member.displayName)
          .join(', '),
    },
  ]);
}

function renderTasks({ records, formatter }: ExportContext, jobId: string): Html | null {
  return renderTable(sortTasksByDueTime(listWhere(records.task, 'jobId', jobId)), [
    { header: 'Task', widthPct: 43, renderCell: (task) => task.title },
    {
      header: 'Assigned to',
      widthPct: 25,
      renderCell: (task) => findMemberName(records, task.assigneeId),
    },
    {
      header: 'Due',
      widthPct: 23,
      renderCell: ({ dueAt }) => dueAt && formatter.formatDateAndTime(dueAt),
    },
    {
      header: 'Status',
      widthPct: 9,
      renderCell: ({ done }) =>
        done ? renderBadge('Done', 'ok') : renderBadge('To do', 'neutral'),
    },
  ]);
}

function describeAssessment({ records, formatter }: ExportContext, jobId: string): string {
  const assessment = findLatestSignedRevision(listWhere(records.assessment, 'jobId', jobId));
  if (!assessment?.signedAt) return 'Not signed off yet.';
  const { revision, signedByName, signedAt } = assessment;
  return `Revision ${revision} was signed off by ${signedByName} on ${formatter.formatDateAndTime(signedAt)}.`;
}

export function buildJobSummaryPdf(context: ExportContext, jobId: string): ExportFile {
  const { records, team, formatter, canSeePrices } = context;
  const job = requireRecord(records, 'job', jobId);
  const price = canSeePrices ? job.quotedAmount : null;
  return buildPdfFile(team, {
    title: 'Job summary',
    subtitle: job.title,
    summary: [
      ['Client', renderClient(context, job)],
      ['Site', renderSite(job)],
      ['Status', renderBadge(JOB_STATUS_LABELS[job.status], JOB_STATUS_TONES[job.status])],
      [
        'Quoted, before tax',
        price !== null && renderFigure(formatter.formatMoney(price, team.currency)),
      ],
    ],
    body: [
      renderTextSection('The work', job.description),
      renderTreeProtection(context, job),
      renderSection('Appointments', renderAppointments(context, jobId)),
      renderSection('Tasks', renderTasks(context, jobId)),
      renderTextSection('Site risk assessment', describeAssessment(context, jobId)),
    ],
    footnote: `Prepared by ${team.name} on ${formatExportDate(context)}.`,
  });
}
