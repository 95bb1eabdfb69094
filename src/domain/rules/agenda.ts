import { parseISO } from 'date-fns/parseISO';

import { addDaysToDate, type IsoDate, type IsoInstant } from '../dates';
import type { Appointment, Job, Task } from '../records/job';
import type { Member } from '../records/team';
import type { RecordSet } from '../recordSet';

export type AgendaRecords = Pick<RecordSet, 'appointment' | 'job'>;

export interface AgendaEntry {
  appointment: Appointment;
  job: Job;
}

/** Includes `start` and excludes `end`. Without `end`, it is unbounded. */
interface TimeRange {
  start: IsoInstant;
  end?: IsoInstant;
}

/** Returns the range from local midnight on `firstDate` to local midnight after `lastDate`. */
export function getTimeRange(firstDate: IsoDate, lastDate = firstDate): Required<TimeRange> {
  return {
    start: parseISO(firstDate).toISOString(),
    end: parseISO(addDaysToDate(lastDate, 1)).toISOString(),
  };
}

export function isInTimeRange({ start, end }: Appointment, range: TimeRange): boolean {
  return end > range.start && (range.end === undefined || start < range.end);
}

/** A cancelled job keeps its appointments and tasks, but nobody is expected to do them. */
export function findUncancelledJob(jobs: RecordSet['job'], jobId: string): Job | undefined {
  const job = jobs.get(jobId);
  return job?.status === 'cancelled' ? undefined : job;
}

/** Returns the appointments of uncancelled jobs that overlap `range`, earliest first. */
export function listAgendaEntries(records: AgendaRecords, range: TimeRange): AgendaEntry[] {
  return Array.from(records.appointment.values())
    .filter((appointment) => isInTimeRange(appointment, range))
    .sort((a, b) => Number(a.start > b.start) - Number(a.start < b.start))
    .flatMap((appointment) => {
      const job = findUncancelledJob(records.job, appointment.jobId);
      return job ? { appointment, job } : [];
    });
}

/** Work that was completed early leaves a booking that nobody attends. */
export function isCompletedWork({ appointment, job }: AgendaEntry): boolean {
  return appointment.type === 'work' && job.status === 'completed';
}

/** An appointment without a crew is the owner's. */
export function isOwnAppointment(member: Member, { crewMemberIds }: Appointment): boolean {
  return crewMemberIds.length === 0 ? member.role === 'owner' : crewMemberIds.includes(member.id);
}

export function isTaskOverdue(
  { done, dueAt }: Pick<Task, 'done' | 'dueAt'>,
  currentTime: IsoInstant,
): boolean {
  return !done && dueAt !== null && dueAt < currentTime;
}
