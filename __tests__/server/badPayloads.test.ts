import { randomUUID } from 'node:crypto';

import * as v from 'valibot';

import { pullResponseSchema } from '../../src/domain/api/syncSchemas';
import { MAX_INVOICE_LINE_COUNT, MAX_LIST_LENGTH } from '../../src/domain/limits';
import { payloadSchemaByType } from '../../src/domain/mutations/payloadSchemas';
import { createRandom } from '../helpers/mutationGenerator';
import { insertOwner } from './actors';
import { expectError, setUpServer } from './apiSuite';
import {
  ALL_VALUES,
  FREE_TEXT,
  GENERAL_VALUES,
  listFieldPaths,
  replaceField,
} from './fieldCorruption';
import { buildSampleMutation } from './sampleMutations';

const MUTATION_TYPES = Object.keys(payloadSchemaByType);

/** Splits the test values for `path` by whether the payload schema accepts them. */
function partitionTestValues({ type, payload }, path) {
  const isValid = (value) => v.is(payloadSchemaByType[type], replaceField(payload, path, value));
  const values = isValid(FREE_TEXT) ? GENERAL_VALUES : ALL_VALUES;
  const validValues = values.filter(isValid);
  return { validValues, invalidValues: values.filter((value) => !validValues.includes(value)) };
}

function replacePayloadField(mutation, path, value) {
  return replaceField(mutation, ['payload', ...path], value);
}

describe('on PostgreSQL, a payload', () => {
  const server = setUpServer('postgres');
  let owner;
  let cursor = 0;
  beforeAll(async () => {
    owner = await insertOwner(server);
  });

  /** Pushes as a phone does: a rejected mutation leaves the queue, and the rest is sent again. */
  async function drainQueue(mutations) {
    const response = await owner.tryPushMutations(...mutations);
    if (response.status === 200) return;

    expect(response).toHaveProperty('body.rejectedMutationId');
    const remainingMutations = mutations.slice(response.body.appliedMutationIds.length + 1);
    if (remainingMutations.length > 0) await drainQueue(remainingMutations);
  }

  async function expectValidPull() {
    const page = (await owner.sendRequest('GET', `/sync?since=${cursor}`)).body;
    cursor = page.cursor;
    const { issues = [] } = v.safeParse(pullResponseSchema, page);

    expect(issues.map(({ input }) => input)).toEqual([]);
    if (page.hasMore) await expectValidPull();
  }

  it.each(MUTATION_TYPES)('of %s is rejected when any one field is corrupted', async (type) => {
    const random = createRandom(MUTATION_TYPES.indexOf(type));
    const { mutation } = buildSampleMutation(type, owner.memberId);

    for (const path of listFieldPaths(mutation.payload)) {
      const corruptedMutations = partitionTestValues(mutation, path).invalidValues.map((value) =>
        replacePayloadField(mutation, path, value),
      );

      expect(await owner.tryPushMutations(random.pickItem(corruptedMutations))).toMatchObject({
        status: 400,
        body: {
          error: { message: expect.stringContaining(path[0]) },
          rejectedMutationId: mutation.id,
        },
      });
    }
  });

  it.each(MUTATION_TYPES)('of %s blocks neither a push nor a pull at any extreme', async (type) => {
    const sampleMutation = buildSampleMutation(type, owner.memberId).mutation;
    // A queue varies each field once, so that no value is overwritten before PostgreSQL receives it.
    const queues = [];
    for (const path of listFieldPaths(sampleMutation.payload)) {
      partitionTestValues(sampleMutation, path).validValues.forEach((value, index) => {
        const { mutation, prerequisites } = buildSampleMutation(type, owner.memberId);
        (queues[index] ??= []).push(...prerequisites, replacePayloadField(mutation, path, value));
      });
    }

    expect.hasAssertions();
    for (const queue of queues) {
      await drainQueue(queue);
      await expectValidPull();
    }
  });

  const copyWithNewId = (item) => ({ ...item, id: randomUUID() });

  it.each([
    ['saveInvoice', 'lines', MAX_INVOICE_LINE_COUNT, (line) => line],
    ['saveAppointment', 'crewMemberIds', MAX_LIST_LENGTH, (id) => id],
    ['addGearInspection', 'resolvedFailureIds', MAX_LIST_LENGTH, () => randomUUID()],
    ['signAssessment', 'hazards', MAX_LIST_LENGTH, copyWithNewId],
    ['importGearItem', 'inspections', MAX_LIST_LENGTH, copyWithNewId],
  ])('of %s is stored while %s has at most %d items', async (type, field, maxLength, copyItem) => {
    const { mutation, prerequisites } = buildSampleMutation(type, owner.memberId);
    function pushItems(length) {
      const items = Array.from({ length }, () => copyItem(mutation.payload[field][0]));
      return owner.tryPushMutations(
        ...prerequisites,
        replacePayloadField(mutation, [field], items),
      );
    }

    expectError(await pushItems(maxLength + 1), 400, 'invalid_request');
    expect((await pushItems(maxLength)).status).toBe(200);
    await expectValidPull();
  });
});
