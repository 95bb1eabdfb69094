import { randomUUID } from 'node:crypto';

import {
  buildAppointment,
  buildClient,
  buildGearItem,
  buildInvoice,
  buildJob,
  buildSitePhoto,
  buildTask,
  GEAR_ID,
  JOB_ID,
} from '../../helpers/recordBuilders';
import { createTeamState, CREW_LEADER, MEMBER } from './teamState';

const SAVED_RECORDS = [
  ['Client', 'client', buildClient({ id: randomUUID(), phone: '01632 960123' })],
  ['Job', 'job', buildJob({ quotedAmount: 450, description: 'By the gate', status: 'quoted' })],
  [
    'Appointment',
    'appointment',
    buildAppointment({ reminderMinutes: 60, crewMemberIds: [MEMBER.id] }),
  ],
  ['Task', 'task', buildTask({ assigneeId: MEMBER.id, done: true })],
  ['SitePhoto', 'sitePhoto', buildSitePhoto({ caption: 'Before' })],
  ['GearItem', 'gearItem', buildGearItem({ serial: 'A1', inspectionIntervalDays: 90 })],
  ['Invoice', 'invoice', buildInvoice({ notes: 'Thank you', taxRatePct: 5 })],
];

describe.each(SAVED_RECORDS)('saving and deleting: %s', (typeSuffix, entity, record) => {
  const saveType = `save${typeSuffix}`;
  const deleteType = `delete${typeSuffix}`;
  const { id } = record;
  let state;

  beforeEach(() => {
    state = createTeamState({ [entity]: [record] });
  });

  it('keeps the stored value of each omitted field', () => {
    state.applyMutation(saveType, { id });

    expect({ ...state.getRecord(entity, id), updatedAt: record.updatedAt }).toEqual(record);
  });

  it('rejects a creation that omits required fields', () => {
    expect(state.getErrorCode(saveType, { id: randomUUID() })).toBe('invalid_request');
  });

  it.each([saveType, deleteType])('forbids %s to a member', (type) => {
    expect(state.getErrorCode(type, record, MEMBER)).toBe('forbidden');
  });

  it('rejects an edit after deletion', () => {
    state.applyMutation(deleteType, { id });

    expect(state.getErrorCode(saveType, record)).toBe('record_deleted');
  });

  it('accepts a second deletion without a change', () => {
    state.applyMutation(deleteType, { id });

    expect(state.applyMutation(deleteType, { id })).toEqual([]);
  });

  it('rejects the deletion of an unknown id', () => {
    expect(state.getErrorCode(deleteType, { id: randomUUID() })).toBe('record_missing');
  });
});

describe.each([
  ['saveAppointment', buildAppointment()],
  ['saveTask', buildTask()],
  ['saveSitePhoto', buildSitePhoto()],
])('the parent in %s', (type, payload) => {
  it('cannot change', () => {
    const state = createTeamState();
    state.applyMutation(type, payload);

    expect(state.getErrorCode(type, { ...payload, jobId: randomUUID() })).toBe('parent_changed');
  });

  it('cannot be a deleted job', () => {
    const state = createTeamState();
    state.applyMutation('deleteJob', { id: JOB_ID });

    expect(state.getErrorCode(type, payload)).toBe('record_deleted');
  });
});

describe('owner-only mutations', () => {
  it.each([
    ['saveTeam', {}],
    ['setMemberPermissions', { id: MEMBER.id, canSignAssessments: true }],
    ['setTreeProtection', { id: JOB_ID, treeProtection: null }],
    ['retireGearItem', { id: GEAR_ID }],
    ['importGearItem', { id: GEAR_ID, isRetired: false, inspections: [] }],
  ])('forbids %s to a crew leader', (type, payload) => {
    expect(createTeamState().getErrorCode(type, payload, CREW_LEADER)).toBe('forbidden');
  });
});
