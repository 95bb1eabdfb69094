import { createUpsert, type RecordChange } from '../records/entities';
import type { RecordSet } from '../recordSet';
import type { MutationContext, Payloads } from './mutation';
import { requireRecord } from './preconditions';
import { completeRecord } from './recordEdits';

export function saveTeam(
  records: RecordSet,
  payload: Payloads['saveTeam'],
  { actor }: MutationContext,
): RecordChange[] {
  const storedTeam = requireRecord(records, 'team', actor.teamId);
  return [createUpsert('team', completeRecord('team', { ...storedTeam, ...payload }))];
}

export function saveMemberProfile(
  records: RecordSet,
  { displayName }: Payloads['saveMemberProfile'],
  { actor }: MutationContext,
): RecordChange[] {
  return [createUpsert('member', { ...requireRecord(records, 'member', actor.id), displayName })];
}

export function setMemberPermissions(
  records: RecordSet,
  { id, canSignAssessments }: Payloads['setMemberPermissions'],
): RecordChange[] {
  const member = requireRecord(records, 'member', id);
  if (member.removedAt !== null) return [];
  return [createUpsert('member', { ...member, canSignAssessments })];
}
