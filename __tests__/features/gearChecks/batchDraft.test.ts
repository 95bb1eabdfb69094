import { randomUUID } from 'node:crypto';

import { createHeadlessFakeServices } from '../../../dev/fakes/createHeadlessFakeServices';
import { createBatchDraftStore } from '../../../src/features/gear/batchDraftStore';
import { listGearEntries } from '../../../src/features/gear/gearEntries';
import {
  describeFinding,
  listChecklistEntries,
  listPendingMutations,
} from '../../../src/features/gearChecks/checklistEntries';
import {
  buildGearItem,
  buildInspection,
  buildRecordSet,
  GEAR_ID,
  OWNER_ID,
  TEAM_ID,
} from '../../helpers/recordBuilders';

const INSPECTION_ID = randomUUID();
const DETAILS = {
  kind: 'periodic',
  date: '2027-01-12',
  inspectorId: null,
  inspectorName: 'Jo Ash',
};
const DRAFT = { ...DETAILS, items: [{ gearId: GEAR_ID, inspectionId: INSPECTION_ID }] };
const PASS = { id: INSPECTION_ID, result: 'pass', notes: '', resolvedFailureIds: [] };

describe('batch draft store', () => {
  let services;
  let store;

  async function openStore(userId = OWNER_ID) {
    const newStore = createBatchDraftStore(services, { userId, teamId: TEAM_ID });
    await newStore.getState().loadDraft();
    return newStore;
  }

  beforeEach(async () => {
    services = createHeadlessFakeServices();
    store = await openStore();
    await store.getState().saveDraft(DRAFT);
    await store.getState().saveResult(PASS);
  });

  it('restores the latest result of each item', async () => {
    const monitor = { ...PASS, result: 'monitor', notes: 'Glazing' };
    await store.getState().saveResult(monitor);

    expect((await openStore()).getState()).toMatchObject({ draft: DRAFT, results: [monitor] });
  });

  it('does not restore a cleared result', async () => {
    await store.getState().removeResult(INSPECTION_ID);

    expect((await openStore()).getState().results).toEqual([]);
  });

  it('hides the draft from another user of the phone', async () => {
    expect((await openStore(randomUUID())).getState().draft).toBeNull();
  });

  it('keeps the previous result when a write fails', async () => {
    services.keyValueStorage.setWritesFailing(true);

    await expect(store.getState().saveResult({ ...PASS, result: 'monitor' })).rejects.toThrow();

    expect(store.getState().results).toEqual([PASS]);
  });

  it('reports a failed read instead of an absent draft', async () => {
    services.keyValueStorage.setReadsFailing(true);

    expect((await openStore()).getState().loadStatus).toBe('failed');
  });

  it('removes every key with the draft', async () => {
    await store.getState().removeDraft();

    expect(services.keyValueStorage.storedValues.size).toBe(0);
  });
});

describe('checklist entries', () => {
  function buildChecklist(results, recordsByEntity = {}) {
    const records = buildRecordSet({ gearItem: [buildGearItem()], ...recordsByEntity });
    return listChecklistEntries(
      DRAFT,
      results,
      listGearEntries(records, DRAFT.date),
      records.gearInspection,
    );
  }

  it('queues a result with the draft’s id, date and inspector', () => {
    expect(listPendingMutations(DRAFT, buildChecklist([PASS]))).toEqual([
      { type: 'addGearInspection', payload: { ...DETAILS, ...PASS, gearId: GEAR_ID } },
    ]);
  });

  it.each([
    ['an item without a result', [], {}],
    ['a deleted item', [PASS], { gearItem: [] }],
    ['a result of an earlier draft', [{ ...PASS, id: randomUUID() }], {}],
    ['a result that is already recorded', [PASS], { gearInspection: [buildInspection(PASS)] }],
    [
      'a pass that was changed to a fail',
      [PASS],
      { gearInspection: [buildInspection({ ...PASS, result: 'fail' })] },
    ],
  ])('queues nothing for %s', (_name, results, recordsByEntity) => {
    expect(listPendingMutations(DRAFT, buildChecklist(results, recordsByEntity))).toEqual([]);
  });

  const failure = buildInspection({ result: 'fail' });

  it.each([
    ['Released when you finish', [failure.id]],
    ['Stays quarantined', []],
  ])('describes a pass on quarantined gear as "%s"', (expectedText, resolvedFailureIds) => {
    const [entry] = buildChecklist([{ ...PASS, resolvedFailureIds }], {
      gearInspection: [failure],
    });

    expect(describeFinding(entry)).toBe(expectedText);
  });

  it('withdraws a confirmed release when the draft is dated before the failure', () => {
    const [entry] = buildChecklist([{ ...PASS, resolvedFailureIds: [failure.id] }], {
      gearInspection: [{ ...failure, date: '2027-01-13' }],
    });

    expect(describeFinding(entry)).toBe('Stays quarantined');
  });
});
