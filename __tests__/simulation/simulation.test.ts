import fc from 'fast-check';

import { payloadSchemaByType } from '../../src/domain/mutations/payloadSchemas';
import { historyArbitrary } from './history';
import { CHECK_BY_PROPERTY } from './properties';
import { PREDICATE_BY_RACE } from './races';
import { runHistory } from './runHistory';
import { startSimulatedServer } from './simulatedServer';
import { listReappliedMutations } from './syncProperties';

// `npm run simulate` starts with these histories, and shrinks one that fails.
const HISTORIES = fc.sample(historyArbitrary, { seed: 1, numRuns: 60 });

let server;
let outcomes;

async function runHistories(histories) {
  const results = [];
  for (const history of histories) results.push(await runHistory(server, history));
  return results;
}

beforeAll(async () => {
  server = await startSimulatedServer();
  outcomes = await runHistories(HISTORIES);
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.close());

describe('in every history', () => {
  it.each(Object.entries(CHECK_BY_PROPERTY))('%s', (_property, listViolations) => {
    expect(outcomes.flatMap(listViolations)).toEqual([]);
  });
});

describe('in some history', () => {
  it.each(Object.entries(PREDICATE_BY_RACE))('%s', (_race, hasRace) => {
    expect(outcomes.some(hasRace)).toBe(true);
  });

  it('the server applies each type of mutation', () => {
    const mutations = outcomes.flatMap(({ appliedMutations }) => appliedMutations);

    expect(new Set(mutations.map(({ type }) => type))).toEqual(
      new Set(Object.keys(payloadSchemaByType)),
    );
  });
});

it('finds a mutation applied twice when the server does not deduplicate retries', async () => {
  jest.spyOn(server.database.records, 'listAppliedMutationIds').mockResolvedValue([]);

  const faultyOutcomes = await runHistories(HISTORIES.slice(0, 3));

  expect(faultyOutcomes.flatMap(listReappliedMutations)).not.toEqual([]);
});
