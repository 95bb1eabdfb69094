import { randomUUID } from 'node:crypto';

import * as v from 'valibot';

import { pullResponseSchema } from '../../src/domain/api/syncSchemas';
import { ENTITY_NAMES } from '../../src/domain/records/entities';
import { buildClient, buildInvoice, buildTask, CLIENT_ID, JOB_ID } from '../helpers/recordBuilders';
import { signUpMember, signUpOwner } from '../helpers/testAccounts';
import { DATABASE_TYPES, expectError, setUpServer } from './apiSuite';
import { buildAllEntityMutations, buildJobMutations, buildMutation } from './mutationBuilders';

const buildClientMutation = (fields = {}) => buildMutation('saveClient', buildClient(fields));
const buildClientMutations = (length) =>
  Array.from({ length }, () => buildClientMutation({ id: randomUUID() }));
const buildInvoiceMutation = (fields = {}) => buildMutation('saveInvoice', buildInvoice(fields));
const pullPage = async (user, since = 0) =>
  (await user.sendRequest('GET', `/sync?since=${since}`)).body;

describe.each(DATABASE_TYPES)('sync on %s', (database) => {
  const server = setUpServer(database);
  let owner;
  beforeEach(async () => {
    owner = await signUpOwner(server);
  });

  describe('pull', () => {
    it('returns every entity in exactly the form of its schema', async () => {
      await owner.pushMutations(...buildAllEntityMutations(owner));

      const page = await pullPage(owner);

      expect(page.changes.map(({ entity }) => entity).sort()).toEqual([...ENTITY_NAMES].sort());
      expect(page).toEqual(v.parse(pullResponseSchema, page));
    });

    it('returns text, numbers and dates as they were pushed', async () => {
      const jobFields = {
        title: `O'Neill's "oak" \\ 🌳; --`,
        description: 'Chêne\n$1',
        siteLat: 52.367712345678,
        siteLng: -2.71,
        quotedAmount: 99_999_999.99,
        treeProtection: {
          type: 'permit',
          consentState: 'granted',
          reference: '0048',
          validFrom: '2027-07-01',
          validUntil: null,
        },
      };
      const task = buildTask({ dueAt: '2027-07-01T23:30:00.123Z', reminderMinutes: 60 });
      const invoice = buildInvoice({
        teamId: owner.teamId,
        issueDate: '2027-07-01',
        taxRatePct: 8.875,
      });
      await owner.pushMutations(
        ...buildJobMutations(jobFields),
        buildMutation('setTreeProtection', { id: JOB_ID, ...jobFields }),
        buildMutation('saveTask', task),
        buildMutation('saveInvoice', invoice),
      );

      const records = await owner.pullRecords();

      expect(records.job.get(JOB_ID)).toMatchObject(jobFields);
      expect(records.task.get(task.id)).toEqual(task);
      expect(records.invoice.get(invoice.id)).toEqual(invoice);
    });

    it('returns only what changed after the cursor, and a deleted record as null', async () => {
      await owner.pushMutations(buildClientMutation(), ...buildClientMutations(2));
      const { cursor } = await pullPage(owner);
      await owner.pushMutations(buildMutation('deleteClient', { id: CLIENT_ID }));

      const page = await pullPage(owner, cursor);

      expect(page.changes).toEqual([{ entity: 'client', id: CLIENT_ID, record: null }]);
    });

    it.each([0, 1_000_000])(
      'returns no changes when since is the team version plus %d',
      async (offset) => {
        const page = await pullPage(owner);

        expect(await pullPage(owner, page.cursor + offset)).toEqual({ ...page, changes: [] });
      },
    );

    it('returns pages of 1,000 records without a gap or a duplicate', async () => {
      await owner.pushMutations(...buildClientMutations(500));
      await owner.pushMutations(...buildJobMutations());
      await owner.pushMutations(...buildClientMutations(500));

      const firstPage = await pullPage(owner);
      const lastPage = await pullPage(owner, firstPage.cursor);

      expect([firstPage.changes.length, firstPage.hasMore]).toEqual([1000, true]);
      expect([lastPage.changes.length, lastPage.hasMore]).toEqual([4, false]);
      expect(new Set([...firstPage.changes, ...lastPage.changes].map(({ id }) => id)).size).toBe(
        1004,
      );
    });

    it('skips nothing when the server clock moves back', async () => {
      const { cursor } = await pullPage(owner);
      server.advanceClock({ hours: -1 });
      await owner.pushMutations(buildClientMutation());

      expect((await pullPage(owner, cursor)).changes).toMatchObject([{ id: CLIENT_ID }]);
    });

    it('gives a member no invoice, quoted amount, invite code or payment details', async () => {
      const member = await signUpMember(server, owner);
      const deletedInvoice = buildInvoice();
      await owner.pushMutations(
        ...buildAllEntityMutations(owner),
        buildMutation('saveInvoice', deletedInvoice),
        buildMutation('deleteInvoice', deletedInvoice),
        buildMutation('saveTeam', { paymentDetails: 'Sort code 01-02-03' }),
      );

      const records = await member.pullRecords();

      expect(ENTITY_NAMES.filter((entity) => records[entity].size === 0)).toEqual(['invoice']);
      expect(records.tombstone.size).toBe(0);
      expect(records.job.get(JOB_ID).quotedAmount).toBeNull();
      expect(records.team.get(owner.teamId)).toMatchObject({
        inviteCode: null,
        paymentDetails: null,
      });
    });
  });

  describe('push', () => {
    it.each([
      ['a rule violation', buildMutation('saveTask', buildTask()), 409, 'record_missing'],
      ['an invalid payload', buildMutation('saveClient', { id: 'oak' }), 400, 'invalid_request'],
      ['an unknown type', buildMutation('constructor', {}), 400, 'invalid_request'],
    ])(
      'stops at %s and keeps the mutations before it',
      async (_case, rejectedMutation, status, code) => {
        const [firstMutation, lastMutation] = buildClientMutations(2);

        const response = await owner.tryPushMutations(
          firstMutation,
          rejectedMutation,
          lastMutation,
        );

        expectError(response, status, code);
        expect(response.body).toMatchObject({
          rejectedMutationId: rejectedMutation.id,
          appliedMutationIds: [firstMutation.id],
        });
        expect([...(await owner.pullRecords()).client.keys()]).toEqual([firstMutation.payload.id]);
      },
    );

    it('reports a rule violation that precedes an invalid payload', async () => {
      const taskMutation = buildMutation('saveTask', buildTask());

      const response = await owner.tryPushMutations(
        taskMutation,
        buildMutation('saveClient', null),
      );

      expect(response.body.rejectedMutationId).toBe(taskMutation.id);
    });

    it('acknowledges a retried mutation without applying it again', async () => {
      const mutation = buildClientMutation({ name: 'First' });
      await owner.pushMutations(mutation);
      await owner.pushMutations(buildClientMutation({ name: 'Second' }));

      const response = await owner.pushMutations(mutation);

      expect(response.body).toEqual({ appliedMutationIds: [mutation.id] });
      expect((await owner.pullRecords()).client.get(CLIENT_ID).name).toBe('Second');
    });

    it('repeats its rejection of a retried mutation that would now be valid', async () => {
      const mutations = [buildClientMutation(), buildMutation('saveTask', buildTask())];
      const firstResponse = await owner.tryPushMutations(...mutations);
      await owner.pushMutations(...buildJobMutations());

      const response = await owner.tryPushMutations(...mutations);

      expectError(response, 409, 'record_missing');
      expect(response).toEqual(firstResponse);
      expect((await owner.pullRecords()).task.size).toBe(0);
    });

    it('applies a mutation once when a batch repeats it', async () => {
      const mutation = buildClientMutation({ name: 'First' });

      await owner.pushMutations(mutation, buildClientMutation({ name: 'Second' }), mutation);

      expect((await owner.pullRecords()).client.get(CLIENT_ID).name).toBe('Second');
    });

    it('acknowledges both of two concurrent copies of a batch', async () => {
      const mutations = buildAllEntityMutations(owner);

      const responses = await Promise.all([
        owner.tryPushMutations(...mutations),
        owner.tryPushMutations(...mutations),
      ]);

      expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    });

    it('keeps the stored value of an omitted field, including the parent', async () => {
      const task = buildTask({ reminderMinutes: 15 });
      await owner.pushMutations(...buildJobMutations(), buildMutation('saveTask', task));

      await owner.pushMutations(buildMutation('saveTask', { id: task.id, title: 'Chip brash' }));

      expect((await owner.pullRecords()).task.get(task.id)).toEqual({
        ...task,
        title: 'Chip brash',
      });
    });

    it('removes NUL and lone surrogates from text', async () => {
      await owner.pushMutations(
        buildMutation('saveClient', { id: CLIENT_ID, name: 'O\0a\uD800k' }),
      );

      expect((await owner.pullRecords()).client.get(CLIENT_ID).name).toBe('Oak');
    });

    it.each([
      ['500', buildClientMutations(501)],
      ['200', [buildMutation('saveClient', { id: CLIENT_ID, name: 'x'.repeat(201) })]],
      ['10000', [buildMutation('saveClient', { id: CLIENT_ID, notes: 'x'.repeat(10_001) })]],
    ])('names the exceeded limit of %s', async (limit, mutations) => {
      expect(await owner.tryPushMutations(...mutations)).toMatchObject({
        status: 400,
        body: { error: { message: expect.stringContaining(limit) } },
      });
    });
  });

  describe('invoice numbers', () => {
    beforeEach(() => owner.pushMutations(...buildJobMutations()));

    async function pullInvoiceNumbers(mutations) {
      const records = await owner.pullRecords();
      return mutations.map(({ payload }) => records.invoice.get(payload.id).number);
    }

    it('follows mutation order when a batch saves an invoice twice', async () => {
      const mutations = [buildInvoiceMutation(), buildInvoiceMutation()];

      await owner.pushMutations(...mutations, buildInvoiceMutation(mutations[0].payload));

      expect(await pullInvoiceNumbers(mutations)).toEqual(['PF-0001', 'PF-0002']);
    });

    it('keeps the number of an edited invoice', async () => {
      const mutation = buildInvoiceMutation();
      await owner.pushMutations(mutation);

      await owner.pushMutations(buildInvoiceMutation({ ...mutation.payload, number: 'PF-0099' }));

      expect(await pullInvoiceNumbers([mutation])).toEqual(['PF-0001']);
    });

    it('does not reuse the number of a deleted invoice', async () => {
      const [firstMutation, secondMutation] = [buildInvoiceMutation(), buildInvoiceMutation()];
      await owner.pushMutations(firstMutation);

      await owner.pushMutations(
        buildMutation('deleteInvoice', firstMutation.payload),
        secondMutation,
      );

      expect(await pullInvoiceNumbers([secondMutation])).toEqual(['PF-0002']);
    });
  });

  describe('another team', () => {
    let otherOwner;
    let mutations;
    beforeEach(async () => {
      otherOwner = await signUpOwner(server);
      mutations = buildAllEntityMutations(owner);
      await owner.pushMutations(...mutations);
    });

    it('reads none of the records', async () => {
      const { changes } = await pullPage(otherOwner);

      expect(changes.map(({ id }) => id)).toEqual([otherOwner.teamId, otherOwner.memberId]);
    });

    it('gets its own record when it reuses a record id and a mutation id', async () => {
      const payload = buildClient({ name: 'Other client', teamId: owner.teamId });

      await otherOwner.pushMutations({ ...mutations[0], payload });

      expect((await owner.pullRecords()).client.get(CLIENT_ID).name).toBe('Mill House');
      expect((await otherOwner.pullRecords()).client.get(CLIENT_ID).name).toBe('Other client');
    });
  });
});
