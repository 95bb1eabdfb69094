import { groupBy, sortByName } from '../../../core/collections';
import {
  CONSENT_STATE_LABELS,
  JOB_STATUS_LABELS,
  PROTECTION_TYPE_LABELS,
} from '../../../core/labels';
import { sortTasksByDueTime } from '../../../core/tasks';
import { toLocalDate } from '../../../domain/dates';
import type { Job, Task } from '../../../domain/records/job';
import { findMemberName, selectRows, type ExportContext } from '../exportContext';
import type { ExportFile } from '../exportFile';
import { buildCsvFile, formatCsvTime, type CsvColumn } from './csvFile';

function listJobs({ records }: ExportContext, jobIds?: readonly string[]): Job[] {
  return sortByName(selectRows(records.job, jobIds), (job) => job.title);
}

function buildTitle({ currentTime }: ExportContext, subject: string, jobs: Job[]): string {
  const title = `${subject} ${toLocalDate(currentTime)}`;
  return jobs.length === 1 ? `${title} - ${jobs[0]?.title}` : title;
}

export function buildJobsCsv(context: ExportContext, jobIds?: readonly string[]): ExportFile {
  const { records, team, canSeePrices } = context;
  const priceColumns: CsvColumn<Job>[] = [
    ['Quoted amount (before tax)', (job) => job.quotedAmount],
    ['Currency', (job) => (job.quotedAmount === null ? null : team.currency)],
  ];
  const columns: CsvColumn<Job>[] = [
    ['Title', (job) => job.title],
    ['Status', (job) => JOB_STATUS_LABELS[job.status]],
    ['Client', (job) => records.client.get(job.clientId)?.name],
    ['Client phone', (job) => records.client.get(job.clientId)?.phone],
    ['Client email', (job) => records.client.get(job.clientId)?.email],
    ['Site address', (job) => job.siteAddress],
    ['Latitude', (job) => job.siteLat],
    ['Longitude', (job) => job.siteLng],
    ['Description', (job) => job.description],
    [
      'Tree protection',
      (job) => job.treeProtection && PROTECTION_TYPE_LABELS[job.treeProtection.type],
    ],
    [
      'Consent',
      (job) => job.treeProtection && CONSENT_STATE_LABELS[job.treeProtection.consentState],
    ],
    ['Consent reference', (job) => job.treeProtection?.reference],
    ['Last updated', (job) => formatCsvTime(job.updatedAt)],
    ...(canSeePrices ? priceColumns : []),
  ];
  const jobs = listJobs(context, jobIds);
  return buildCsvFile(buildTitle(context, 'Jobs', jobs), columns, jobs);
}

export function buildTasksCsv(context: ExportContext, jobIds?: readonly string[]): ExportFile {
  const { records } = context;
  const columns: CsvColumn<{ task: Task; job: Job }>[] = [
    ['Task', ({ task }) => task.title],
    ['Job', ({ job }) => job.title],
    ['Client', ({ job }) => records.client.get(job.clientId)?.name],
    ['Assigned to', ({ task }) => findMemberName(records, task.assigneeId)],
    ['Due', ({ task }) => formatCsvTime(task.dueAt)],
    ['Done', ({ task }) => (task.done ? 'Yes' : 'No')],
    ['Done at', ({ task }) => formatCsvTime(task.doneAt)],
  ];
  const jobs = listJobs(context, jobIds);
  const tasksByJobId = groupBy(records.task.values(), (task) => task.jobId);
  const rows = jobs.flatMap((job) =>
    sortTasksByDueTime(tasksByJobId.get(job.id) ?? []).map((task) => ({ task, job })),
  );
  return buildCsvFile(buildTitle(context, 'Tasks', jobs), columns, rows);
}
