import { randomUUID } from 'node:crypto';

import {
  buildAcknowledgement,
  buildAppointment,
  buildAssessment,
  buildHazard,
  buildHazardReport,
  buildInvoice,
  buildJob,
  buildSignedAssessment,
  buildSitePhoto,
  buildTask,
  CLIENT_ID,
  JOB_ID,
  OWNER_ID,
} from '../../helpers/recordBuilders';
import { createTeamState, CURRENT_TIME, MEMBER } from './teamState';

describe('saveJob', () => {
  const payload = { id: randomUUID(), clientId: CLIENT_ID, title: 'Fell ash' };

  it('creates an enquiry with empty optional fields', () => {
    const [change] = createTeamState().applyMutation('saveJob', payload);

    expect(change.record).toMatchObject({
      status: 'enquiry',
      description: '',
      quotedAmount: null,
      createdBy: OWNER_ID,
      updatedAt: CURRENT_TIME,
    });
  });

  it.each([
    ['scheduled', undefined],
    ['in_progress', 'illegal_status_transition'],
    ['completed', 'illegal_status_transition'],
    ['cancelled', 'illegal_status_transition'],
  ])('for initial status %s gives the error %s', (status, expectedCode) => {
    expect(createTeamState().getErrorCode('saveJob', { ...payload, status })).toBe(expectedCode);
  });

  it('ignores the status in an edit', () => {
    const [change] = createTeamState().applyMutation('saveJob', {
      id: JOB_ID,
      status: 'completed',
    });

    expect(change.record.status).toBe('enquiry');
  });

  it('clears a field that is null in the payload', () => {
    const state = createTeamState({ job: [buildJob({ quotedAmount: 450 })] });

    const [change] = state.applyMutation('saveJob', { id: JOB_ID, quotedAmount: null });

    expect(change.record.quotedAmount).toBeNull();
  });

  it('rejects an unknown client', () => {
    expect(createTeamState({ client: [] }).getErrorCode('saveJob', payload)).toBe('record_missing');
  });
});

describe('setJobStatus', () => {
  const job = [buildJob({ status: 'scheduled' })];
  const payload = { id: JOB_ID, status: 'in_progress' };

  it.each([
    ['no assessment', []],
    ['a draft', [buildAssessment()]],
    ['the assessment of another job', [buildSignedAssessment({ jobId: randomUUID() })]],
  ])('does not start work with %s', (_description, assessment) => {
    expect(createTeamState({ job, assessment }).getErrorCode('setJobStatus', payload)).toBe(
      'assessment_required',
    );
  });

  it('starts work on a signed revision while a newer one is a draft', () => {
    const state = createTeamState({
      job,
      assessment: [buildSignedAssessment(), buildAssessment({ revision: 2 })],
    });

    state.applyMutation('setJobStatus', payload, MEMBER);

    expect(state.getRecord('job', JOB_ID).status).toBe('in_progress');
  });

  it('accepts the current status without a change', () => {
    const state = createTeamState({ job: [buildJob({ status: 'in_progress' })] });

    expect(state.applyMutation('setJobStatus', payload, MEMBER)).toEqual([]);
  });
});

describe('setTreeProtection', () => {
  it('is not undone by a stale job form', () => {
    const state = createTeamState();
    const treeProtection = { type: 'permit', consentState: 'pending' };

    state.applyMutation('setTreeProtection', { id: JOB_ID, treeProtection });
    state.applyMutation('saveJob', buildJob());

    expect(state.getRecord('job', JOB_ID)).toMatchObject({ treeProtection });
  });
});

describe('deleteJob', () => {
  it.each([
    ['appointment', buildAppointment],
    ['task', buildTask],
    ['sitePhoto', buildSitePhoto],
    ['assessment', buildSignedAssessment],
    ['hazard', buildHazard],
    ['hazardReport', buildHazardReport],
    ['briefingAcknowledgement', buildAcknowledgement],
  ])('deletes only its own %s', (entity, buildRecord) => {
    const otherRecord = buildRecord({ jobId: randomUUID() });
    const state = createTeamState({ [entity]: [buildRecord(), otherRecord] });

    state.applyMutation('deleteJob', { id: JOB_ID });

    expect(state.listRecords(entity)).toEqual([otherRecord]);
  });

  it('keeps its invoices without a job', () => {
    const invoice = buildInvoice();
    const state = createTeamState({ invoice: [invoice] });

    state.applyMutation('deleteJob', { id: JOB_ID });

    expect(state.listRecords('invoice')).toEqual([{ ...invoice, jobId: null }]);
  });
});
