import fc from 'fast-check';

import { parseInput } from '../../../src/domain/errors';
import { payloadSchemaByType } from '../../../src/domain/mutations/payloadSchemas';
import { RECORD_SCHEMAS } from '../../../src/domain/records/entities';
import { applyChanges } from '../../../src/domain/recordSet';
import { createRandom, generateMutation } from '../../helpers/mutationGenerator';
import { buildRecordSet } from '../../helpers/recordBuilders';
import {
  attemptMutation,
  CREW_LEADER,
  indexResult,
  MEMBER,
  OWNER,
  REMOVED_MEMBER,
  selectRecords,
} from './teamState';

const MEMBERS = [OWNER, MEMBER, CREW_LEADER, REMOVED_MEMBER];
const HISTORY_LENGTH = 400;
const HISTORY_SEEDS = fc.sample(fc.noBias(fc.nat()), { seed: 1, numRuns: 12 });

/** Each mutation comes from records up to 30 steps old, as it does from an offline phone. */
function generateHistory(seed) {
  const random = createRandom(seed);
  const steps = [];
  let records = buildRecordSet({ member: MEMBERS });
  while (steps.length < HISTORY_LENGTH) {
    const actor = random.pickBoolean(0.8) ? OWNER : random.pickItem([MEMBER, CREW_LEADER]);
    const staleStep = random.pickBoolean(0.3) ? steps.at(-random.pickInteger(1, 30)) : undefined;
    const mutation = generateMutation(staleStep?.records ?? records, actor, random);
    const result = attemptMutation(records, mutation, actor);
    steps.push({ records, mutation, actor, result });
    records = applyChanges(records, result.changes);
  }
  return steps;
}

const histories = HISTORY_SEEDS.map((seed) => ({ seed, steps: generateHistory(seed) }));

it('generates an effective mutation of every type', () => {
  const effectiveSteps = histories
    .flatMap(({ steps }) => steps)
    .filter(({ result }) => result.changes.length > 0);

  expect(new Set(effectiveSteps.map(({ mutation }) => mutation.type))).toEqual(
    new Set(Object.keys(payloadSchemaByType)),
  );
});

describe.each(histories)('the history with seed $seed', ({ steps }) => {
  it.each([1, 4, 25])(
    'gives the same results on the queried records in batches of %i',
    (batchSize) => {
      for (let index = 0; index < steps.length; index += batchSize) {
        const batch = steps.slice(index, index + batchSize);
        let records = selectRecords(
          batch[0].records,
          batch.map((step) => step.mutation),
        );

        for (const { mutation, actor, result } of batch) {
          const actualResult = attemptMutation(records, mutation, actor);
          expect([mutation, indexResult(actualResult)]).toEqual([mutation, indexResult(result)]);
          records = applyChanges(records, result.changes);
        }
      }
    },
  );

  it('stores only records that their schema preserves', () => {
    const upserts = steps
      .flatMap(({ result }) => result.changes)
      .filter(({ record }) => record !== null);

    expect(upserts.map(({ entity, record }) => parseInput(RECORD_SCHEMAS[entity], record))).toEqual(
      upserts.map(({ record }) => record),
    );
  });

  it('changes a signed assessment or its hazards only by deleting the job', () => {
    const violations = steps
      .filter(({ mutation }) => mutation.type !== 'deleteJob')
      .flatMap(({ records, result }) =>
        result.changes.filter(({ entity, id, record }) => {
          const assessmentId =
            entity === 'hazard' ? (records.hazard.get(id) ?? record).assessmentId : id;
          return records.assessment.get(assessmentId)?.status === 'signed';
        }),
      );

    expect(violations).toEqual([]);
  });
});
