import { add } from 'date-fns/add';

import { createTestClient } from '../helpers/testAccounts';
import { createTestServer } from '../helpers/testServer';

export const DATABASE_TYPES = ['memory', 'postgres'];

/** Runs one server for the enclosing `describe` block. Its clock is reset before each test. */
export function setUpServer(database, serverOptions = {}) {
  let clockOffsetMs = 0;
  const getCurrentTime = () => new Date(Date.now() + clockOffsetMs);
  const server = {
    getCurrentTime,
    advanceClock(duration) {
      clockOffsetMs = add(getCurrentTime(), duration).getTime() - Date.now();
    },
    /** Sends a request without a session. */
    request: (...requestArguments) => createTestClient(server).request(...requestArguments),
  };

  beforeAll(async () => {
    Object.assign(server, await createTestServer({ database, getCurrentTime, ...serverOptions }));
  });
  beforeEach(() => {
    clockOffsetMs = 0;
  });
  afterAll(() => server.close?.());
  return server;
}

export function expectError(response, status, code) {
  expect(response).toMatchObject({ status, body: { error: { code } } });
}
