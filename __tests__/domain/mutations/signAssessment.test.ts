import {
  ASSESSMENT_ID,
  buildAssessment,
  buildHazard,
  CREATION_TIME,
  JOB_ID,
} from '../../helpers/recordBuilders';
import { createTeamState, CREW_LEADER, MEMBER, REMOVED_MEMBER } from './teamState';

const hazard = buildHazard({ savedBy: MEMBER.id });
let state;

beforeEach(() => {
  state = createTeamState({ assessment: [buildAssessment()], hazard: [hazard] });
});

function buildPayload(fields = {}) {
  return { id: ASSESSMENT_ID, signedAt: CREATION_TIME, hazards: [hazard], ...fields };
}

describe('signAssessment', () => {
  it('freezes the fields that the signer saw and copies in the names', () => {
    state.applyMutation('updateAssessment', { id: ASSESSMENT_ID, hospital: 'Shrewsbury' }, MEMBER);

    state.applyMutation(
      'signAssessment',
      buildPayload({ hospital: 'Hereford', rescueClimberId: REMOVED_MEMBER.id }),
      CREW_LEADER,
    );

    expect(state.getRecord('assessment', ASSESSMENT_ID)).toMatchObject({
      status: 'signed',
      hospital: 'Hereford',
      signedAt: CREATION_TIME,
      signedBy: CREW_LEADER.id,
      signedByName: 'Ana Holt',
      rescueClimberName: 'Joe Marsh',
    });
  });

  it('changes only the assessment when the signer saw every hazard', () => {
    expect(state.applyMutation('signAssessment', buildPayload())).toMatchObject([
      { entity: 'assessment' },
    ]);
  });

  it('forbids a member without the signing permission', () => {
    expect(state.getErrorCode('signAssessment', buildPayload(), MEMBER)).toBe('forbidden');
  });

  it.each([
    [
      'a score of 16 without controls',
      [{ ...hazard, likelihood: 4, severity: 4 }],
      'controls_required',
    ],
    [
      'a hazard of another assessment',
      [{ ...hazard, assessmentId: `${JOB_ID}-r2` }],
      'parent_changed',
    ],
    ['a repeated hazard id', [{ ...hazard, severity: 1 }, hazard], 'invalid_request'],
  ])('rejects %s', (_description, hazards, expectedCode) => {
    expect(state.getErrorCode('signAssessment', buildPayload({ hazards }))).toBe(expectedCode);
  });

  it('does not mark the category of a signed hazard as hazard-free', () => {
    state.applyMutation(
      'signAssessment',
      buildPayload({ hazardFreeCategories: [hazard.category, 'ground'] }),
    );

    expect(state.getRecord('assessment', ASSESSMENT_ID).hazardFreeCategories).toEqual(['ground']);
  });

  it('restores a hazard that was deleted concurrently', () => {
    state.applyMutation('deleteHazard', hazard, MEMBER);

    state.applyMutation('signAssessment', buildPayload());

    expect(state.listRecords('hazard')).toMatchObject([{ id: hazard.id, description: 'Deadwood' }]);
  });

  it('converts an unseen hazard to a report by its author', () => {
    state.applyMutation('signAssessment', buildPayload({ hazards: [] }));

    expect(state.listRecords('hazard')).toEqual([]);
    expect(state.listRecords('hazardReport')).toMatchObject([
      { description: 'Deadwood', reportedBy: MEMBER.id, reportedAt: hazard.savedAt },
    ]);
  });

  it('signs the seen values and reports a concurrent edit', () => {
    state.applyMutation('saveHazard', { id: hazard.id, severity: 5 }, MEMBER);

    state.applyMutation('signAssessment', buildPayload());

    expect(state.listRecords('hazard')).toMatchObject([{ severity: 3 }]);
    expect(state.listRecords('hazardReport')).toMatchObject([{ severity: 5 }]);
  });

  it.each([
    ['signAssessment', buildPayload()],
    ['updateAssessment', { id: ASSESSMENT_ID, weather: 'Rain' }],
    ['saveHazard', { id: hazard.id, severity: 1 }],
    ['saveHazard', buildHazard()],
    ['deleteHazard', hazard],
  ])('rejects a later %s (%#)', (type, payload) => {
    state.applyMutation('signAssessment', buildPayload());

    expect(state.getErrorCode(type, payload)).toBe('assessment_signed');
  });

  it('answers assessment_signed, not record_deleted, to an edit of an unseen hazard', () => {
    state.applyMutation('signAssessment', buildPayload({ hazards: [] }));

    expect(state.getErrorCode('saveHazard', hazard)).toBe('assessment_signed');
  });
});
