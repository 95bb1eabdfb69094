import type { Formatter } from '../../core/formatter';
import { joinWithAnd } from '../../core/text';
import type { IsoDate } from '../../domain/dates';
import type { Appointment } from '../../domain/records/job';
import type { RecordSet } from '../../domain/recordSet';
import { listAgendaEntries } from '../../domain/rules/agenda';
import { formatInterval } from './appointmentTimes';

interface CrewConflict {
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
  return listAgendaEntries(records, booking).flatMap(({ appointment, job }) => {
    const memberIds = appointment.crewMemberIds.filter((id) => booking.crewMemberIds.includes(id));
    if (appointment.id === booking.id || memberIds.length === 0) return [];
    const memberNames = listMemberNames(records.member, memberIds);
    return { appointment, jobTitle: job.title, memberNames };
  });
}

export function describeCrewConflict(
  { appointment, jobTitle, memberNames }: CrewConflict,
  formatter: Formatter,
  currentDate: IsoDate,
): string {
  const subject = `${joinWithAnd(memberNames)} ${memberNames.length === 1 ? 'is' : 'are'}`;
  const interval = formatInterval(appointment, formatter, currentDate);
  return `${subject} already booked on ${jobTitle} (${interval}).`;
}
