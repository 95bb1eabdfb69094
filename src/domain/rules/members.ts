import type { IsoInstant } from '../dates';
import { createUpsert, type RecordChange } from '../records/entities';
import type { Member } from '../records/team';
import { listWhere, type RecordSet } from '../recordSet';

/** Returns the members who have not been removed: the owner first, then by name. */
export function listActiveMembers(members: RecordSet['member']): Member[] {
  return listWhere(members, 'removedAt', null).sort(
    (a, b) =>
      Number(b.role === 'owner') - Number(a.role === 'owner') ||
      a.displayName.localeCompare(b.displayName, undefined, { numeric: true }),
  );
}

/** `records` must hold the team's tasks, appointments and gear items. */
export function listMemberRemovalChanges(
  records: RecordSet,
  member: Member,
  currentTime: IsoInstant,
): RecordChange[] {
  const futureAppointments = Array.from(records.appointment.values()).filter(
    ({ end, crewMemberIds }) => end > currentTime && crewMemberIds.includes(member.id),
  );
  return [
    createUpsert('member', {
      ...member,
      userId: null,
      canSignAssessments: false,
      removedAt: currentTime,
    }),
    ...listWhere(records.task, 'assigneeId', member.id).map((task) =>
      createUpsert('task', { ...task, assigneeId: null }),
    ),
    ...listWhere(records.gearItem, 'issuedToId', member.id).map((gearItem) =>
      createUpsert('gearItem', { ...gearItem, issuedToId: null }),
    ),
    ...futureAppointments.map((appointment) =>
      createUpsert('appointment', {
        ...appointment,
        crewMemberIds: appointment.crewMemberIds.filter((id) => id !== member.id),
      }),
    ),
  ];
}
