import { applyChanges } from '../../../src/domain/recordSet';
import { listActiveMembers, listMemberRemovalChanges } from '../../../src/domain/rules/members';
import {
  buildAppointment,
  buildGearItem,
  buildMember,
  buildRecordSet,
  buildTask,
  CREATION_TIME,
  OWNER_ID,
} from '../../helpers/recordBuilders';

describe('listActiveMembers', () => {
  it('lists the owner, then current members by name', () => {
    const records = buildRecordSet({
      member: [
        buildMember({ displayName: 'Zoe' }),
        buildMember({ displayName: 'Ben', removedAt: CREATION_TIME }),
        buildMember({ displayName: 'Ana' }),
      ],
    });

    expect(listActiveMembers(records.member).map((member) => member.displayName)).toEqual([
      'Sam Birch',
      'Ana',
      'Zoe',
    ]);
  });
});

describe('listMemberRemovalChanges', () => {
  const member = buildMember({ canSignAssessments: true });
  const removedAt = '2027-01-12T12:00:00.000Z';

  function getRecordAfterRemoval(entity, record) {
    const records = buildRecordSet({ [entity]: [record] });
    return applyChanges(records, listMemberRemovalChanges(records, member, removedAt))[entity].get(
      record.id,
    );
  }

  it('keeps the name but not the user or the signing permission', () => {
    expect(getRecordAfterRemoval('member', member)).toEqual({
      ...member,
      userId: null,
      canSignAssessments: false,
      removedAt,
    });
  });

  it('unassigns their tasks', () => {
    expect(
      getRecordAfterRemoval('task', buildTask({ assigneeId: member.id })).assigneeId,
    ).toBeNull();
  });

  it('keeps the tasks of other members assigned', () => {
    expect(getRecordAfterRemoval('task', buildTask({ assigneeId: OWNER_ID })).assigneeId).toBe(
      OWNER_ID,
    );
  });

  it('unassigns their gear', () => {
    expect(
      getRecordAfterRemoval('gearItem', buildGearItem({ issuedToId: member.id })).issuedToId,
    ).toBeNull();
  });

  it('drops them from an appointment that has not ended', () => {
    const appointment = buildAppointment({ crewMemberIds: [member.id, OWNER_ID] });

    expect(getRecordAfterRemoval('appointment', appointment).crewMemberIds).toEqual([OWNER_ID]);
  });

  it('keeps them on an appointment that has ended', () => {
    const appointment = buildAppointment({ crewMemberIds: [member.id], end: removedAt });

    expect(getRecordAfterRemoval('appointment', appointment)).toEqual(appointment);
  });
});
