import { randomUUID } from 'node:crypto';

import { getGearStatus } from '../../../src/domain/rules/gearStatus';
import {
  buildGearItem,
  buildGearService,
  buildInspection,
  GEAR_ID,
} from '../../helpers/recordBuilders';
import { createTeamState, MEMBER, REMOVED_MEMBER } from './teamState';

let state;

beforeEach(() => {
  state = createTeamState({ gearItem: [buildGearItem()] });
});

function addInspection(fields = {}) {
  return state.applyMutation('addGearInspection', buildInspection(fields), MEMBER)[0].record;
}

function getStatus(gearId = GEAR_ID) {
  const inspections = state
    .listRecords('gearInspection')
    .filter((inspection) => inspection.gearId === gearId);
  return getGearStatus(state.getRecord('gearItem', gearId), inspections, '2027-01-10');
}

describe('addGearInspection', () => {
  it.each(['periodic', 'pre_use'])('quarantines the item on a %s fail', (kind) => {
    addInspection({ kind, result: 'fail' });

    expect(getStatus()).toBe('quarantined');
  });

  it.each([
    ['a pass on the same day', {}, 'ok'],
    ['a backdated pass', { date: '2026-12-31' }, 'quarantined'],
    ['a pass that does not list the fail', { resolvedFailureIds: [] }, 'quarantined'],
    ['a monitor result', { result: 'monitor' }, 'quarantined'],
    ['a pre-use pass', { kind: 'pre_use' }, 'quarantined'],
  ])('after a fail and %s (%j) leaves the item %s', (_description, fields, expectedStatus) => {
    const failure = addInspection({ result: 'fail' });

    addInspection({ resolvedFailureIds: [failure.id], ...fields });

    expect(getStatus()).toBe(expectedStatus);
  });

  it('does not resolve a fail that arrives after the pass', () => {
    const id = randomUUID();

    addInspection({ resolvedFailureIds: [id] });
    addInspection({ id, result: 'fail' });

    expect(getStatus()).toBe('quarantined');
  });

  it('does not replace an inspection', () => {
    const failure = addInspection({ result: 'fail' });

    expect(state.getErrorCode('addGearInspection', { ...failure, result: 'pass' })).toBe(
      'record_immutable',
    );
  });

  it.each([
    ['a removed member', REMOVED_MEMBER.id, 'Ignored', 'Joe Marsh'],
    ['an outside examiner', null, 'Pat Lowe', 'Pat Lowe'],
    ['the actor by default', null, null, 'Tom Reed'],
  ])('copies in the name of %s', (_description, inspectorId, inspectorName, expectedName) => {
    expect(addInspection({ inspectorId, inspectorName }).inspectorName).toBe(expectedName);
  });
});

describe('saveGearItem', () => {
  it('does not undo a retirement', () => {
    state.applyMutation('retireGearItem', { id: GEAR_ID });
    state.applyMutation('saveGearItem', buildGearItem());

    expect(getStatus()).toBe('retired');
  });

  it('does not issue an item to a removed member', () => {
    const [change] = state.applyMutation('saveGearItem', {
      id: GEAR_ID,
      issuedToId: REMOVED_MEMBER.id,
    });

    expect(change.record.issuedToId).toBeNull();
  });
});

describe('retireGearItem', () => {
  it('accepts a second retirement without a change', () => {
    state.applyMutation('retireGearItem', { id: GEAR_ID });

    expect(state.applyMutation('retireGearItem', { id: GEAR_ID })).toEqual([]);
  });
});

describe('deleteGearItem', () => {
  it('rejects an inspected item', () => {
    addInspection();

    expect(state.getErrorCode('deleteGearItem', { id: GEAR_ID })).toBe('gear_has_inspections');
  });

  it('deletes the services of the item', () => {
    state.applyMutation('addGearService', buildGearService());
    state.applyMutation('deleteGearItem', { id: GEAR_ID });

    expect(state.listRecords('gearService')).toEqual([]);
  });
});

describe('addGearService', () => {
  const service = buildGearService();

  it('does not move the inspection date', () => {
    state.applyMutation('addGearService', service, MEMBER);

    expect(getStatus()).toBe('overdue');
  });

  it('does not release a quarantine', () => {
    addInspection({ result: 'fail' });
    state.applyMutation('addGearService', service);

    expect(getStatus()).toBe('quarantined');
  });

  it('does not replace a service', () => {
    state.applyMutation('addGearService', service);

    expect(state.getErrorCode('addGearService', service)).toBe('record_immutable');
  });
});

describe('importGearItem', () => {
  const payload = {
    id: randomUUID(),
    name: 'Sit harness',
    category: 'harness',
    isRetired: false,
    inspections: [],
  };
  const failure = buildInspection({ kind: 'imported', result: 'fail' });

  it.each([
    ['ok', { inspections: [buildInspection({ kind: 'imported' })] }],
    ['quarantined', { inspections: [failure] }],
    ['retired', { isRetired: true }],
  ])('adds an item that is %s', (expectedStatus, fields) => {
    state.applyMutation('importGearItem', { ...payload, ...fields });

    expect(getStatus(payload.id)).toBe(expectedStatus);
  });

  it('marks its inspections as imported', () => {
    state.applyMutation('importGearItem', { ...payload, inspections: [failure] });

    expect(state.listRecords('gearInspection')).toMatchObject([
      { kind: 'imported', inspectorId: null },
    ]);
  });

  it('does not replace an item', () => {
    expect(state.getErrorCode('importGearItem', { ...payload, id: GEAR_ID })).toBe(
      'record_immutable',
    );
  });

  it('rejects a pass that repeats the id of a fail', () => {
    const inspections = [failure, { ...failure, result: 'pass' }];

    expect(state.getErrorCode('importGearItem', { ...payload, inspections })).toBe(
      'invalid_request',
    );
  });
});
