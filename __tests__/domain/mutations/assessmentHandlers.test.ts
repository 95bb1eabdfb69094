import {
  ASSESSMENT_ID,
  buildAcknowledgement,
  buildAssessment,
  buildHazard,
  buildHazardReport,
  buildSignedAssessment,
  CREATION_TIME,
  JOB_ID,
} from '../../helpers/recordBuilders';
import { createTeamState, CREW_LEADER, CURRENT_TIME, MEMBER, REMOVED_MEMBER } from './teamState';

const DRAFT_ID = `${JOB_ID}-r2`;

describe('startAssessment', () => {
  it('creates revision 1 with an id derived from the job', () => {
    const [change] = createTeamState().applyMutation('startAssessment', { jobId: JOB_ID }, MEMBER);

    expect(change.record).toMatchObject({ id: `${JOB_ID}-r1`, revision: 1, status: 'draft' });
  });

  it('does not change an existing revision', () => {
    const state = createTeamState({ assessment: [buildSignedAssessment()] });

    expect(state.applyMutation('startAssessment', { jobId: JOB_ID })).toEqual([]);
  });
});

describe('updateAssessment', () => {
  it('changes only the field in the payload', () => {
    const state = createTeamState({ assessment: [buildAssessment({ hospital: 'Hereford' })] });

    const [change] = state.applyMutation(
      'updateAssessment',
      { id: ASSESSMENT_ID, weather: 'Rain' },
      MEMBER,
    );

    expect(change.record).toEqual(buildAssessment({ hospital: 'Hereford', weather: 'Rain' }));
  });
});

describe('reviseAssessment', () => {
  const payload = { id: ASSESSMENT_ID };
  const assessment = buildSignedAssessment({
    hospital: 'Hereford',
    rescueClimberId: REMOVED_MEMBER.id,
    hazardFreeCategories: ['ground', 'wildlife'],
  });
  const hazard = buildHazard();
  let state;

  beforeEach(() => {
    state = createTeamState({ assessment: [assessment], hazard: [hazard] });
  });

  it('adds a draft copy without the signature or a removed rescue climber', () => {
    state.applyMutation('reviseAssessment', payload, CREW_LEADER);

    expect(state.listRecords('assessment')).toEqual([
      assessment,
      buildAssessment({
        revision: 2,
        hospital: 'Hereford',
        hazardFreeCategories: ['ground', 'wildlife'],
      }),
    ]);
  });

  it('copies hazards under derived ids that do not grow with each revision', () => {
    state.applyMutation('reviseAssessment', payload);
    const hazards = state.listRecords('hazard').slice(1);
    state.applyMutation('signAssessment', { id: DRAFT_ID, signedAt: CURRENT_TIME, hazards });
    state.applyMutation('reviseAssessment', { id: DRAFT_ID });

    expect(state.listRecords('hazard').map(({ id }) => id)).toEqual([
      hazard.id,
      `${JOB_ID}-r2.${hazard.id}`,
      `${JOB_ID}-r3.${hazard.id}`,
    ]);
  });

  it('moves open reports into the draft', () => {
    const report = buildHazardReport({ category: 'wildlife', description: 'Wasp nest' });
    state.applyMutation('reportHazard', report, MEMBER);

    state.applyMutation('reviseAssessment', payload);

    expect(state.listRecords('hazardReport')).toEqual([]);
    expect(state.getRecord('hazard', `${DRAFT_ID}.${report.id}`)).toMatchObject({
      description: 'Wasp nest',
      savedBy: MEMBER.id,
    });
    expect(state.getRecord('assessment', DRAFT_ID).hazardFreeCategories).toEqual(['ground']);
  });

  it('keeps both a signed hazard and a report that reuses its id', () => {
    state.applyMutation('reportHazard', { ...hazard, severity: 5 }, MEMBER);

    state.applyMutation('reviseAssessment', payload);

    expect(state.listRecords('hazard').map(({ severity }) => severity)).toEqual([3, 3, 5]);
  });

  it('accepts a concurrent revision without a change', () => {
    state.applyMutation('reviseAssessment', payload);

    expect(state.applyMutation('reviseAssessment', payload)).toEqual([]);
  });

  it('rejects a draft', () => {
    state.applyMutation('reviseAssessment', payload);

    expect(state.getErrorCode('reviseAssessment', { id: DRAFT_ID })).toBe('assessment_not_signed');
  });

  it('forbids a member without the signing permission', () => {
    expect(state.getErrorCode('reviseAssessment', payload, MEMBER)).toBe('forbidden');
  });
});

describe('acknowledgeBriefing', () => {
  const signaturePath = 'M1 1L9 9';
  let state;

  beforeEach(() => {
    state = createTeamState({
      assessment: [buildSignedAssessment(), buildAssessment({ revision: 2 })],
    });
  });

  it.each([
    ['the actor', { memberId: MEMBER.id }, 'Tom Reed'],
    ['a member who signs', { memberId: CREW_LEADER.id, signaturePath }, 'Ana Holt'],
    ['a subcontractor who signs', { memberId: null, name: 'Pat Lowe', signaturePath }, 'Pat Lowe'],
  ])('records %s with the original time', (_description, fields, name) => {
    const [change] = state.applyMutation(
      'acknowledgeBriefing',
      buildAcknowledgement(fields),
      MEMBER,
    );

    expect(change.record).toMatchObject({
      name,
      acknowledgedAt: CREATION_TIME,
      recordedBy: MEMBER.id,
    });
  });

  it.each([
    ['another person without a signature', { memberId: MEMBER.id }, 'forbidden'],
    ['a draft', { assessmentId: DRAFT_ID }, 'assessment_not_signed'],
  ])('rejects %s', (_description, fields, expectedCode) => {
    expect(state.getErrorCode('acknowledgeBriefing', buildAcknowledgement(fields))).toBe(
      expectedCode,
    );
  });

  it('does not replace an acknowledgement', () => {
    const payload = buildAcknowledgement();
    state.applyMutation('acknowledgeBriefing', payload);

    expect(state.getErrorCode('acknowledgeBriefing', payload)).toBe('record_immutable');
  });
});
