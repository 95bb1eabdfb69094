import {
  ASSESSMENT_ID,
  buildAssessment,
  buildHazard,
  buildHazardReport,
  buildSignedAssessment,
  CREATION_TIME,
  JOB_ID,
} from '../../helpers/recordBuilders';
import { createTeamState, CURRENT_TIME, MEMBER } from './teamState';

const draft = buildAssessment({ revision: 2, hazardFreeCategories: ['tree_condition', 'ground'] });
const signedHazard = buildHazard();
const report = buildHazardReport();
const movePayload = { id: report.id, assessmentId: draft.id };
let state;

beforeEach(() => {
  state = createTeamState({
    assessment: [buildSignedAssessment(), draft],
    hazard: [signedHazard],
    hazardReport: [report],
  });
});

describe('saveHazard', () => {
  const hazard = buildHazard({ assessmentId: draft.id });

  it('records the actor and the time', () => {
    state.applyMutation('saveHazard', hazard, MEMBER);

    expect(state.getRecord('hazard', hazard.id)).toEqual({
      ...hazard,
      savedBy: MEMBER.id,
      savedAt: CURRENT_TIME,
    });
  });

  it('removes its category from the hazard-free categories', () => {
    state.applyMutation('saveHazard', hazard);

    expect(state.getRecord('assessment', draft.id).hazardFreeCategories).toEqual(['ground']);
  });

  it.each([
    ['of a signed hazard', signedHazard.id, 'parent_changed'],
    ['derived for another revision', `${JOB_ID}-r3.${hazard.id}`, 'parent_changed'],
    ['too long to derive another id from', 'a'.repeat(300), 'invalid_request'],
  ])('rejects an id %s', (_description, id, expectedCode) => {
    expect(state.getErrorCode('saveHazard', { ...hazard, id })).toBe(expectedCode);
  });
});

describe('reportHazard', () => {
  it('records the actor and keeps the time of an offline report', () => {
    const [change] = state.applyMutation('reportHazard', buildHazardReport(), MEMBER);

    expect(change.record).toMatchObject({ reportedBy: MEMBER.id, reportedAt: CREATION_TIME });
  });

  it('does not replace a report', () => {
    expect(state.applyMutation('reportHazard', { ...report, severity: 1 })).toEqual([]);
  });

  it('does not reopen a moved report', () => {
    state.applyMutation('moveHazardReport', movePayload);

    expect(state.applyMutation('reportHazard', report)).toEqual([]);
  });
});

describe('moveHazardReport', () => {
  const derivedId = `${draft.id}.${report.id}`;

  it('replaces the report with a hazard in the draft', () => {
    state.applyMutation('moveHazardReport', movePayload, MEMBER);

    expect(state.listRecords('hazardReport')).toEqual([]);
    expect(state.getRecord('hazard', `${derivedId}-moved`)).toMatchObject({
      assessmentId: draft.id,
      description: report.description,
    });
  });

  it('removes its category from the hazard-free categories', () => {
    state.applyMutation('moveHazardReport', movePayload);

    expect(state.getRecord('assessment', draft.id).hazardFreeCategories).toEqual(['ground']);
  });

  it('keeps the controls that a concurrent reviser added to the same report', () => {
    state.applyMutation('reviseAssessment', { id: ASSESSMENT_ID });
    state.applyMutation('saveHazard', {
      ...report,
      id: derivedId,
      assessmentId: draft.id,
      controls: 'Barriers',
    });

    state.applyMutation('moveHazardReport', movePayload);

    expect(state.getRecord('hazard', derivedId).controls).toBe('Barriers');
  });

  it('does not reuse the id of a hazard that a concurrent reviser deleted', () => {
    state.applyMutation('saveHazard', { ...report, id: derivedId, assessmentId: draft.id });
    state.applyMutation('deleteHazard', { id: derivedId });

    state.applyMutation('moveHazardReport', movePayload);

    expect(state.getRecord('hazard', derivedId)).toBeUndefined();
  });

  it('accepts a second move without a change', () => {
    state.applyMutation('moveHazardReport', movePayload);

    expect(state.applyMutation('moveHazardReport', movePayload)).toEqual([]);
  });

  it('rejects a signed assessment', () => {
    expect(
      state.getErrorCode('moveHazardReport', { ...movePayload, assessmentId: ASSESSMENT_ID }),
    ).toBe('assessment_signed');
  });
});
