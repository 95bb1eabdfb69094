import { add } from 'date-fns/add';

import { createFakeClock, TEST_START_TIME } from '../../dev/fakes/fakeClock';
import { createTestClient } from '../helpers/testAccounts';
import { createTestServer } from '../helpers/testServer';

export const DATABASE_TYPES = ['memory', 'postgres'];

/** Runs one server for the enclosing `describe` block. Its clock is reset before each test. */
export function setUpServer(database, serverOptions = {}) {
  const initialClock = createFakeClock(TEST_START_TIME);
  let clock = initialClock;
  const getCurrentTime = () => clock.getCurrentTime();
  const server = {
    advanceClock(duration) {
      clock = createFakeClock(add(getCurrentTime(), duration).toISOString());
    },
    /** Sends a request without a session. */
    sendRequest: (...requestArguments) => createTestClient(server).sendRequest(...requestArguments),
  };

  beforeAll(async () => {
    Object.assign(server, await createTestServer({ database, getCurrentTime, ...serverOptions }));
  });
  beforeEach(() => {
    clock = initialClock;
  });
  afterAll(() => server.close?.());
  return server;
}

export function expectError(response, status, code) {
  expect(response).toMatchObject({ status, body: { error: { code } } });
}
