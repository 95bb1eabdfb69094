import { setTimeout as sleep } from 'node:timers/promises';

export const POLL_INTERVAL_MS = 10;

/** Long enough for a loaded machine. Only a failing test waits for all of it. */
export const WAIT_TIMEOUT_MS = 30_000;

export async function waitUntil(predicate) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`${predicate} was still false after ${WAIT_TIMEOUT_MS} ms`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
