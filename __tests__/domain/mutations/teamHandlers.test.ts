import { createUpsert } from '../../../src/domain/records/entities';
import { buildTeam, OWNER_ID } from '../../helpers/recordBuilders';
import { createTeamState, MEMBER, REMOVED_MEMBER } from './teamState';

describe('saveTeam', () => {
  it('changes only the editable fields in the payload', () => {
    const [change] = createTeamState().applyMutation('saveTeam', {
      name: 'Ash Crew',
      ownerId: MEMBER.id,
      inviteCode: 'ABCD',
    });

    expect(change.record).toEqual(buildTeam({ name: 'Ash Crew' }));
  });
});

describe('saveMemberProfile', () => {
  it('changes only the name of the actor', () => {
    const changes = createTeamState().applyMutation(
      'saveMemberProfile',
      { id: OWNER_ID, displayName: 'Tommy', role: 'owner' },
      MEMBER,
    );

    expect(changes).toEqual([createUpsert('member', { ...MEMBER, displayName: 'Tommy' })]);
  });
});

describe('setMemberPermissions', () => {
  it('grants the signing permission', () => {
    const [change] = createTeamState().applyMutation('setMemberPermissions', {
      id: MEMBER.id,
      canSignAssessments: true,
    });

    expect(change.record).toEqual({ ...MEMBER, canSignAssessments: true });
  });

  it('does not change a removed member', () => {
    expect(
      createTeamState().applyMutation('setMemberPermissions', {
        id: REMOVED_MEMBER.id,
        canSignAssessments: true,
      }),
    ).toEqual([]);
  });
});
