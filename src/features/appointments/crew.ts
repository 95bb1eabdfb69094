import { sortBy } from '../../core/collections';
import type { Appointment } from '../../domain/records/job';
import type { RecordSet } from '../../domain/recordSet';

export interface CrewConflict {
  /** The existing appointment that overlaps. */
  appointment: Appointment;
  jobTitle: string;
  memberNames: string[];
}

export type CrewBooking = Pick<Appointment, 'id' | 'start' | 'end' | 'crewMemberIds'>;

export function listMemberNames(
  members: RecordSet['member'],
  memberIds: readonly string[],
): string[] {
  return memberIds.flatMap((id) => members.get(id)?.displayName ?? []);
}

/** Returns the other appointments that overlap `booking` and share its crew, earliest first. */
export function listCrewConflicts(
  records: Pick<RecordSet, 'appointment' | 'job' | 'member'>,
  booking: CrewBooking,
): CrewConflict[] {
  const overlappingAppointments = Array.from(records.appointment.values()).filter(
    ({ id, start, end }) => end > booking.start && start < booking.end && id !== booking.id,
  );
  return sortBy(overlappingAppointments, ({ start }) => start).flatMap((appointment) => {
    const job = records.job.get(appointment.jobId);
    const memberIds = appointment.crewMemberIds.filter((id) => booking.crewMemberIds.includes(id));
    if (job === undefined || job.status === 'cancelled' || memberIds.length === 0) return [];
    const memberNames = listMemberNames(records.member, memberIds);
    return { appointment, jobTitle: job.title, memberNames };
  });
}
