import { groupBy, sortBy } from '../../core/collections';
import { createSearch } from '../../core/text';
import type { IsoInstant } from '../../domain/dates';
import type { Appointment, Job, JobStatus } from '../../domain/records/job';
import type { Member } from '../../domain/records/team';
import type { RecordSet } from '../../domain/recordSet';
import { isOpenStatus } from '../../domain/rules/jobStatus';

export type JobFilter = JobStatus | 'open' | 'all';

export interface JobEntry {
  job: Job;
  clientName: string | undefined;
  /** The earliest appointment that has not ended. */
  nextAppointment: Appointment | undefined;
}

// A constant, so that a change of tasks does not render the owner's list again.
const NO_JOB_IDS: ReadonlySet<string> = new Set();

function getSortTimeMs({ job, nextAppointment }: JobEntry): number {
  if (nextAppointment && isOpenStatus(job.status)) return Date.parse(nextAppointment.start);
  return job.status === 'in_progress' ? -Infinity : Infinity;
}

/** Returns one entry per job, unordered. */
export function listJobEntries(
  records: Pick<RecordSet, 'job' | 'client' | 'appointment'>,
  currentTime: IsoInstant,
): JobEntry[] {
  const upcomingAppointments = Array.from(records.appointment.values()).filter(
    ({ end }) => end > currentTime,
  );
  const appointmentsByJobId = groupBy(
    sortBy(upcomingAppointments, ({ start }) => start),
    ({ jobId }) => jobId,
  );
  return Array.from(records.job.values(), (job) => ({
    job,
    clientName: records.client.get(job.clientId)?.name,
    nextAppointment: job.status === 'cancelled' ? undefined : appointmentsByJobId.get(job.id)?.[0],
  }));
}

/**
 * Order: work in progress with no further appointment, open jobs by their next appointment, then
 * the rest by their last update.
 */
export function sortJobEntries(entries: readonly JobEntry[]): JobEntry[] {
  const entriesByUpdate = sortBy(entries, ({ job }) => job.updatedAt, 'descending');
  return sortBy(entriesByUpdate, getSortTimeMs);
}

export const searchJobEntries = createSearch<JobEntry>(({ job, clientName }) => [
  job.title,
  clientName,
  job.siteAddress,
]);

/** A status without entries is absent. */
export function groupByFilter(entries: JobEntry[]): Map<JobFilter, JobEntry[]> {
  return new Map<JobFilter, JobEntry[]>([
    ['all', entries],
    ['open', entries.filter(({ job }) => isOpenStatus(job.status))],
    ...groupBy(entries, ({ job }) => job.status),
  ]);
}

/** Returns an empty set for the owner, whose list is not split. */
export function collectAssignedJobIds(
  records: Pick<RecordSet, 'task' | 'appointment'>,
  member: Member,
): ReadonlySet<string> {
  if (member.role === 'owner') return NO_JOB_IDS;
  const jobIds = new Set<string>();
  records.task.forEach((task) => {
    if (task.assigneeId === member.id) jobIds.add(task.jobId);
  });
  records.appointment.forEach((appointment) => {
    if (appointment.crewMemberIds.includes(member.id)) jobIds.add(appointment.jobId);
  });
  return jobIds;
}

export function groupByAssignment(
  entries: readonly JobEntry[],
  assignedJobIds: ReadonlySet<string>,
): { title?: string; items: readonly JobEntry[] }[] {
  const assignedEntries = entries.filter(({ job }) => assignedJobIds.has(job.id));
  if (assignedEntries.length === 0) return [{ items: entries }];
  return [
    { title: 'Your jobs', items: assignedEntries },
    { title: 'Other jobs', items: entries.filter(({ job }) => !assignedJobIds.has(job.id)) },
  ];
}
