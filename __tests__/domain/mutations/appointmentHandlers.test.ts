import { buildAppointment, CREATION_TIME } from '../../helpers/recordBuilders';
import { createTeamState, CURRENT_TIME, MEMBER, REMOVED_MEMBER } from './teamState';

describe('saveAppointment', () => {
  const crewMemberIds = [MEMBER.id, REMOVED_MEMBER.id];

  it('rejects an end that is not after the start', () => {
    const payload = buildAppointment({ start: CURRENT_TIME, end: CURRENT_TIME });

    expect(createTeamState().getErrorCode('saveAppointment', payload)).toBe('invalid_request');
  });

  it('drops a removed member from a future crew', () => {
    const [change] = createTeamState().applyMutation(
      'saveAppointment',
      buildAppointment({ crewMemberIds }),
    );

    expect(change.record.crewMemberIds).toEqual([MEMBER.id]);
  });

  it('keeps a removed member on a past crew', () => {
    const payload = buildAppointment({ crewMemberIds, start: CREATION_TIME, end: CURRENT_TIME });

    const [change] = createTeamState().applyMutation('saveAppointment', payload);

    expect(change.record.crewMemberIds).toEqual(crewMemberIds);
  });
});
