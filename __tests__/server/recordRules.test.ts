import { randomUUID } from 'node:crypto';

import { JOB_CHILD_ENTITIES } from '../../src/domain/mutations/jobHandlers';
import {
  buildAppointment,
  buildGearItem,
  buildGearService,
  buildInspection,
  buildInvoice,
  buildJob,
  buildSitePhoto,
  buildTask,
  CLIENT_ID,
  GEAR_ID,
  JOB_ID,
} from '../helpers/recordBuilders';
import { signUpMember, signUpOwner } from '../helpers/testAccounts';
import { DATABASE_TYPES, expectError, setUpServer } from './apiSuite';
import {
  buildAllEntityMutations,
  buildInspectionMutation,
  buildJobMutations,
  buildSignMutation,
} from './mutationBuilders';

// Each step is its own push, so that the handler depends on what the server loads for it.
describe.each(DATABASE_TYPES)('record rules on %s', (database) => {
  const server = setUpServer(database);
  let owner;
  const pushMutation = (type, payload) => owner.pushMutations({ type, payload });
  const tryPushMutation = (type, payload) => owner.tryPushMutations({ type, payload });
  const pullRecord = async (entity, id) => (await owner.pullRecords())[entity].get(id);

  async function createRemovedMember() {
    const { memberId } = await signUpMember(server, owner);
    await owner.sendRequest('DELETE', `/members/${memberId}`);
    return memberId;
  }

  beforeEach(async () => {
    owner = await signUpOwner(server);
    await owner.pushMutations(...buildJobMutations({ status: 'scheduled' }));
  });

  describe('jobs', () => {
    it.each([
      [
        'a skipped status',
        'setJobStatus',
        { id: JOB_ID, status: 'completed' },
        'illegal_status_transition',
      ],
      [
        'a new job in progress',
        'saveJob',
        buildJob({ id: randomUUID(), status: 'in_progress' }),
        'illegal_status_transition',
      ],
      ['deleting a client with a job', 'deleteClient', { id: CLIENT_ID }, 'client_in_use'],
    ])('rejects %s', async (_case, type, payload, code) => {
      expectError(await tryPushMutation(type, payload), 409, code);
    });

    it('accepts the current status again', async () => {
      expect(
        (await tryPushMutation('setJobStatus', { id: JOB_ID, status: 'scheduled' })).status,
      ).toBe(200);
    });

    it('starts work only with a signed assessment', async () => {
      const startWork = () =>
        tryPushMutation('setJobStatus', { id: JOB_ID, status: 'in_progress' });
      await pushMutation('startAssessment', { jobId: JOB_ID });

      expectError(await startWork(), 409, 'assessment_required');
      await owner.pushMutations(buildSignMutation());
      expect((await startWork()).status).toBe(200);
    });

    it('does not let a stale form undo a completed task', async () => {
      const task = buildTask();
      await pushMutation('saveTask', task);
      await pushMutation('setTaskDone', { id: task.id, done: true });

      await pushMutation('saveTask', task);

      expect(await pullRecord('task', task.id)).toMatchObject({ done: true });
    });

    it('does not let a stale form undo a status change', async () => {
      await pushMutation('saveJob', buildJob({ status: 'enquiry', title: 'Fell' }));

      expect(await pullRecord('job', JOB_ID)).toMatchObject({ status: 'scheduled', title: 'Fell' });
    });

    it('rejects an appointment that ends at its start', async () => {
      const appointment = buildAppointment();

      expectError(
        await tryPushMutation('saveAppointment', { ...appointment, end: appointment.start }),
        400,
        'invalid_request',
      );
    });

    it.each([
      ['saveAppointment', buildAppointment()],
      ['saveTask', buildTask()],
      ['saveSitePhoto', buildSitePhoto()],
    ])('does not let %s move a record to another job', async (type, record) => {
      const otherJob = buildJob({ id: randomUUID() });
      await pushMutation('saveJob', otherJob);
      await pushMutation(type, record);

      expectError(
        await tryPushMutation(type, { ...record, jobId: otherJob.id }),
        409,
        'parent_changed',
      );
    });

    it('rejects a 21st site photo', async () => {
      await owner.pushMutations(
        ...Array.from({ length: 20 }, () => ({ type: 'saveSitePhoto', payload: buildSitePhoto() })),
      );

      expectError(
        await tryPushMutation('saveSitePhoto', buildSitePhoto()),
        409,
        'photo_limit_reached',
      );
    });

    it('keeps a task for a removed member unassigned', async () => {
      const task = buildTask({ assigneeId: await createRemovedMember() });

      await pushMutation('saveTask', task);

      expect(await pullRecord('task', task.id)).toMatchObject({ assigneeId: null });
    });
  });

  describe('a deleted job', () => {
    beforeEach(async () => {
      await owner.pushMutations(...buildAllEntityMutations(owner));
      await pushMutation('deleteJob', { id: JOB_ID });
    });

    it('leaves a tombstone for itself and each child', async () => {
      const { tombstone } = await owner.pullRecords();

      expect([...tombstone.keys()].map((key) => key.split(':')[0])).toEqual([
        ...JOB_CHILD_ENTITIES,
        'job',
      ]);
    });

    it('keeps earlier and later invoices without a job', async () => {
      await pushMutation('saveInvoice', buildInvoice());

      expect([...(await owner.pullRecords()).invoice.values()]).toMatchObject([
        { jobId: null },
        { jobId: null },
      ]);
    });

    it('leaves its client in use by its invoice', async () => {
      expectError(await tryPushMutation('deleteClient', { id: CLIENT_ID }), 409, 'client_in_use');
    });

    it('can be neither edited nor given a child', async () => {
      expectError(await tryPushMutation('saveJob', buildJob()), 409, 'record_deleted');
      expectError(await tryPushMutation('saveTask', buildTask()), 409, 'record_deleted');
    });

    it('can be deleted again', async () => {
      expect((await tryPushMutation('deleteJob', { id: JOB_ID })).status).toBe(200);
    });
  });

  describe('invoices', () => {
    it('calculates the totals instead of taking them from the payload', async () => {
      const invoice = buildInvoice({
        lines: [{ description: 'Prune', qty: 1, unitPrice: 20.1 }],
        taxRatePct: 5,
      });

      await pushMutation('saveInvoice', { ...invoice, subtotal: 1, tax: 1, total: 1 });

      expect(await pullRecord('invoice', invoice.id)).toMatchObject({
        subtotal: 20.1,
        tax: 1.01,
        total: 21.11,
      });
    });

    it('keeps the currency and client name that it was created with', async () => {
      const invoice = buildInvoice();
      await pushMutation('saveInvoice', invoice);
      await pushMutation('saveTeam', { currency: 'EUR' });
      await pushMutation('saveClient', { id: CLIENT_ID, name: 'New name' });

      await pushMutation('saveInvoice', { id: invoice.id, notes: 'Thank you' });

      expect(await pullRecord('invoice', invoice.id)).toMatchObject({
        currency: 'GBP',
        clientName: 'Mill House',
      });
    });
  });

  describe('gear', () => {
    beforeEach(() => pushMutation('saveGearItem', buildGearItem()));

    it('stays retired when a stale form is saved', async () => {
      await pushMutation('retireGearItem', { id: GEAR_ID });

      await pushMutation('saveGearItem', buildGearItem({ kitName: 'Kit A' }));

      expect(await pullRecord('gearItem', GEAR_ID)).toMatchObject({
        kitName: 'Kit A',
        retiredAt: expect.any(String),
      });
    });

    it('deletes an item with its services', async () => {
      await pushMutation('addGearService', buildGearService());

      await pushMutation('deleteGearItem', { id: GEAR_ID });

      const { gearItem, gearService } = await owner.pullRecords();
      expect([gearItem.size, gearService.size]).toEqual([0, 0]);
    });

    it('does not overwrite an inspection', async () => {
      const failure = buildInspectionMutation({ result: 'fail' });
      await owner.pushMutations(failure);

      expectError(
        await tryPushMutation('addGearInspection', { ...failure.payload, result: 'pass' }),
        409,
        'record_immutable',
      );
    });

    it('does not delete an item that has an inspection', async () => {
      await owner.pushMutations(buildInspectionMutation({ result: 'fail' }));

      expectError(
        await tryPushMutation('deleteGearItem', { id: GEAR_ID }),
        409,
        'gear_has_inspections',
      );
    });

    it.each([
      ['a later pass', 1, {}],
      ['a backdated pass', 0, { date: '2026-12-31' }],
      ['a monitor result', 0, { result: 'monitor' }],
      ['a pre-use pass', 0, { kind: 'pre_use' }],
    ])('lets %s resolve %d failures', async (_case, expectedCount, fields) => {
      const failure = buildInspectionMutation({ result: 'fail', date: '2027-01-01' });
      const inspection = buildInspectionMutation({
        date: '2027-01-02',
        resolvedFailureIds: [failure.payload.id],
        ...fields,
      });
      await owner.pushMutations(failure);

      await owner.pushMutations(inspection);

      const { resolvedFailureIds } = await pullRecord('gearInspection', inspection.payload.id);
      expect(resolvedFailureIds).toHaveLength(expectedCount);
    });

    it('copies the name of an inspector who has been removed', async () => {
      const inspection = buildInspection({ inspectorId: await createRemovedMember() });

      await pushMutation('addGearInspection', inspection);

      expect(await pullRecord('gearInspection', inspection.id)).toMatchObject({
        inspectorName: 'Tom Reed',
      });
    });

    it('imports an item with its serial and failed inspection, once', async () => {
      const gearItem = buildGearItem({ id: randomUUID(), serial: '0048213377120045519' });
      const failure = buildInspection({ kind: 'imported', result: 'fail' });
      const payload = { ...gearItem, isRetired: false, inspections: [failure] };

      await pushMutation('importGearItem', payload);

      expect(await pullRecord('gearItem', gearItem.id)).toMatchObject({ serial: gearItem.serial });
      expect(await pullRecord('gearInspection', failure.id)).toMatchObject({
        gearId: gearItem.id,
        kind: 'imported',
        result: 'fail',
      });
      expectError(await tryPushMutation('importGearItem', payload), 409, 'record_immutable');
    });
  });
});
