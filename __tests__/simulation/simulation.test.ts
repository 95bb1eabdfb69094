import fc from 'fast-check';

import { payloadSchemaByType } from '../../src/domain/mutations/payloadSchemas';
import { historyArbitrary } from './history';
import { CHECK_BY_PROPERTY } from './properties';
import { PREDICATE_BY_RACE } from './races';
import { runHistory } from './runHistory';
import { startSimulatedServer } from './simulatedServer';
import { listReappliedMutations } from './syncProperties';

// `npm run simulate` starts with these histories, and shrinks one that fails.
const HISTORIES = fc.sample(historyArbitrary, { seed: 1, numRuns: 400 });
const SAMPLE_SIZE = 60;

jest.setTimeout(300_000);

let server;
const outcomes = [];

async function runNextHistory() {
  outcomes.push(await runHistory(server, HISTORIES[outcomes.length]));
}

/** Runs beyond the sample when needed, because any change to the app shifts where races occur. */
async function hasMatchingOutcome(isMatch) {
  while (!outcomes.some(isMatch) && outcomes.length < HISTORIES.length) await runNextHistory();
  return outcomes.some(isMatch);
}

beforeAll(async () => {
  server = await startSimulatedServer();
  while (outcomes.length < SAMPLE_SIZE) await runNextHistory();
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.close());

describe('in every history', () => {
  it.each(Object.entries(CHECK_BY_PROPERTY))('%s', (_property, listViolations) => {
    expect(outcomes.flatMap(listViolations)).toEqual([]);
  });
});

describe('in some history', () => {
  it.each(Object.entries(PREDICATE_BY_RACE))('%s', async (_race, hasRace) => {
    expect(await hasMatchingOutcome(hasRace)).toBe(true);
  });

  it.each(Object.keys(payloadSchemaByType))('the server applies %s', async (expectedType) => {
    const hasType = ({ appliedMutations }) =>
      appliedMutations.some(({ type }) => type === expectedType);

    expect(await hasMatchingOutcome(hasType)).toBe(true);
  });
});

it('finds a mutation applied twice when the server does not deduplicate retries', async () => {
  const { loadRecordsAndResults } = server.database.records;
  jest
    .spyOn(server.database.records, 'loadRecordsAndResults')
    .mockImplementation((teamId, filters) => loadRecordsAndResults(teamId, filters, []));

  const violations = [];
  for (const history of HISTORIES.slice(0, 5)) {
    violations.push(...listReappliedMutations(await runHistory(server, history)));
  }

  expect(violations).not.toEqual([]);
});
