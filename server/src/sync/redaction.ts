import { createUpsert, type RecordChange } from '../../../src/domain/records/entities';
import type { Role, Team } from '../../../src/domain/records/team';

export function redactTeam(team: Team, role: Role): Team {
  return role === 'owner' ? team : { ...team, inviteCode: null, paymentDetails: null };
}

function redactChangeForMember(change: RecordChange): RecordChange {
  if (change.record === null) return change;
  switch (change.entity) {
    case 'team':
      return createUpsert('team', redactTeam(change.record, 'member'));
    case 'job':
      return createUpsert('job', { ...change.record, quotedAmount: null });
    default:
      return change;
  }
}

/** Returns `changes` without what `role` may not read. */
export function redactChanges(changes: RecordChange[], role: Role): RecordChange[] {
  if (role === 'owner') return changes;
  return changes.filter(({ entity }) => entity !== 'invoice').map(redactChangeForMember);
}
