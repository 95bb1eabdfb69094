import { RuleError } from '../errors';
import { createUpsert, type RecordChange } from '../records/entities';
import type { RecordSet } from '../recordSet';
import type { MutationContext, Payloads } from './mutation';
import { findEditableRecord, requireRecord, requireSameParent } from './preconditions';
import { completeRecord, deleteRecord, dropRemovedMember } from './recordEdits';

export function saveAppointment(
  records: RecordSet,
  payload: Payloads['saveAppointment'],
  { currentTime }: MutationContext,
): RecordChange[] {
  const storedAppointment = findEditableRecord(records, 'appointment', payload.id);
  requireSameParent(storedAppointment?.jobId, payload.jobId);
  const appointment = completeRecord('appointment', { ...storedAppointment, ...payload });
  const { jobId, start, end } = appointment;
  if (end <= start) {
    throw new RuleError('invalid_request', `end must be after start ${start}; received ${end}`);
  }
  requireRecord(records, 'job', jobId);

  const hasEnded = end <= currentTime;
  const crewMemberIds = appointment.crewMemberIds.filter(
    (memberId) => dropRemovedMember(records, memberId) !== null || hasEnded,
  );
  return [createUpsert('appointment', { ...appointment, crewMemberIds })];
}

export function deleteAppointment(
  records: RecordSet,
  { id }: Payloads['deleteAppointment'],
): RecordChange[] {
  return deleteRecord(records, 'appointment', id);
}
