import { sortBy } from '../../core/collections';
import type { IsoDate } from '../../domain/dates';
import type { Assessment, BriefingAcknowledgement } from '../../domain/records/assessment';
import type { Member } from '../../domain/records/team';
import { listWhere, type RecordSet } from '../../domain/recordSet';
import { getTimeRange } from '../../domain/rules/agenda';
import { listActiveMembers } from '../../domain/rules/members';

export interface Attendance {
  /** Earliest first. */
  acknowledgements: BriefingAcknowledgement[];
  unbriefedMembers: Member[];
  /** Those of `unbriefedMembers` who are booked to work on the job today or later. */
  unbriefedCrew: Member[];
}

export function getAttendance(
  records: Pick<RecordSet, 'briefingAcknowledgement' | 'appointment' | 'member'>,
  { id, jobId }: Assessment,
  currentDate: IsoDate,
): Attendance {
  const acknowledgements = sortBy(
    listWhere(records.briefingAcknowledgement, 'assessmentId', id),
    (acknowledgement) => acknowledgement.acknowledgedAt,
  );
  const unbriefedMembers = listActiveMembers(records.member).filter(
    (member) => !acknowledgements.some(({ memberId }) => memberId === member.id),
  );
  const dayStart = getTimeRange(currentDate).start;
  const crewMemberIds = listWhere(records.appointment, 'jobId', jobId)
    .filter(({ type, end }) => type === 'work' && end > dayStart)
    .flatMap((appointment) => appointment.crewMemberIds);
  const unbriefedCrew = unbriefedMembers.filter((member) => crewMemberIds.includes(member.id));
  return { acknowledgements, unbriefedMembers, unbriefedCrew };
}
