import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { startServerProcess } from '../../dev/server/serverProcess';
import { createTemporaryDatabase } from '../../dev/server/temporaryDatabase';
import { buildClient, buildInvoice } from '../helpers/recordBuilders';
import { startSmtpListener } from '../helpers/smtpListener';
import { createTestClient, signUpMember, signUpOwner } from '../helpers/testAccounts';
import { POLL_INTERVAL_MS, WAIT_TIMEOUT_MS, waitUntil } from '../helpers/waitUntil';
import { buildJobMutations, buildMutation } from './mutationBuilders';

const WRITER_COUNT = 6;
const READER_COUNT = 2;
const PUSH_COUNT_BETWEEN_FAULTS = 15;

let database;
let smtpListener;
const replicas = [];

async function startReplica(index) {
  replicas[index] = await startServerProcess({
    nodeArguments: ['--import', 'tsx', path.join(__dirname, '../../server/src/main.ts')],
    databaseUrl: database.url,
    smtpUrl: smtpListener.url,
  });
}

/** Runs writers and readers that alternate between the replicas and retry as a phone does. */
function startTraffic(token) {
  const acknowledgedPushes = [];
  const failures = new Set();
  let isWriting = true;
  let isReading = true;
  let requestCount = 0;

  async function sendWithRetry(...requestArguments) {
    const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
    while (Date.now() < deadlineMs) {
      requestCount += 1;
      const client = createTestClient(replicas[requestCount % replicas.length], token);
      const response = await client.sendRequest(...requestArguments);
      if (response?.status === 200) return response.body;
      failures.add(response?.status ?? 'no response');
      await sleep(POLL_INTERVAL_MS);
    }
    throw new Error(`No replica answered 200; failures: ${[...failures]}`);
  }

  async function runWriter() {
    while (isWriting) {
      const client = buildClient({ id: randomUUID() });
      const invoice = buildInvoice({ clientId: client.id, jobId: null });
      await sendWithRetry('POST', '/sync', {
        mutations: [buildMutation('saveClient', client), buildMutation('saveInvoice', invoice)],
      });
      acknowledgedPushes.push([client.id, invoice.id]);
    }
  }

  async function runReader() {
    const pulledIds = [];
    let page = { cursor: 0 };
    let isLastPull = false;
    while (!isLastPull || page.hasMore) {
      isLastPull = !isReading;
      page = await sendWithRetry('GET', `/sync?since=${page.cursor}`);
      pulledIds.push(...page.changes.map(({ id }) => id));
      await sleep(POLL_INTERVAL_MS);
    }
    return pulledIds.sort();
  }

  const writers = Promise.all(Array.from({ length: WRITER_COUNT }, runWriter)).finally(() => {
    isReading = false;
  });
  const readers = Promise.all(Array.from({ length: READER_COUNT }, runReader));

  return {
    failures,
    waitForPushes() {
      const expectedCount = acknowledgedPushes.length + PUSH_COUNT_BETWEEN_FAULTS;
      return waitUntil(() => acknowledgedPushes.length >= expectedCount);
    },
    async stop() {
      isWriting = false;
      const [pulledIdLists] = await Promise.all([readers, writers]);
      return { acknowledgedIds: acknowledgedPushes.flat().sort(), pulledIdLists, failures };
    },
  };
}

beforeAll(async () => {
  smtpListener = await startSmtpListener();
  database = await createTemporaryDatabase();
  await Promise.all([startReplica(0), startReplica(1)]);
});
afterAll(async () => {
  await Promise.all(replicas.map((replica) => replica.kill()));
  await smtpListener.close();
  await database?.drop();
});

describe('two replicas, after SIGKILL and terminated database connections under load', () => {
  let owner;
  let result;
  let records;

  beforeAll(async () => {
    owner = await signUpOwner(replicas[1]);
    const traffic = startTraffic(owner.token);
    try {
      await traffic.waitForPushes();
      // A termination can find every connection idle, and then fails no request.
      while (!traffic.failures.has(500)) {
        await database.terminateConnections();
        await traffic.waitForPushes();
      }
      for (const runStep of [
        replicas[0].kill,
        database.terminateConnections,
        () => startReplica(0),
        database.terminateConnections,
      ]) {
        await runStep();
        await traffic.waitForPushes();
      }
    } finally {
      result = await traffic.stop();
    }
    records = await owner.pullRecords();
  });

  it('fail requests only in the ways that a phone retries', () => {
    expect(result.failures).toEqual(new Set(['no response', 500]));
  });

  it('store every acknowledged write', () => {
    expect([...records.client.keys(), ...records.invoice.keys()].sort()).toEqual(
      result.acknowledgedIds,
    );
  });

  it('give each reader every record exactly once', () => {
    const expectedIds = [owner.teamId, owner.memberId, ...result.acknowledgedIds].sort();

    expect(result.pulledIdLists).toEqual(Array(READER_COUNT).fill(expectedIds));
  });

  it('number the invoices consecutively', () => {
    const numbers = Array.from(records.invoice.values(), ({ number }) => Number(number.slice(3)));

    expect(numbers).toEqual(numbers.map((_, index) => index + 1));
  });

  it.each([0, 1])('accept a push on replica %d', async (index) => {
    const client = createTestClient(replicas[index], owner.token);

    expect((await client.tryPushMutations(...buildJobMutations())).status).toBe(200);
  });
});

describe('a replica whose SMTP server is down', () => {
  const requestLink = (email) =>
    createTestClient(replicas[0]).sendRequest('POST', '/auth/link', { email });
  let linkResponse;

  beforeEach(async () => {
    smtpListener.setAvailable(false);
    const failureLogLine = replicas[0].waitForLogLine(/sign-in mail was not sent/);
    linkResponse = await requestLink('ash@example.com');
    await failureLogLine;
  });

  it('accepts a request for a sign-in link', () => {
    expect(linkResponse.status).toBe(202);
  });

  it('serves sign-up, login, teams, sync and /health', async () => {
    const owner = await signUpOwner(replicas[0]);
    const { email, password, pullRecords } = await signUpMember(replicas[0], owner);

    await owner.pushMutations(...buildJobMutations());

    expect((await pullRecords()).job.size).toBe(1);
    expect((await owner.sendRequest('POST', '/auth/login', { email, password })).status).toBe(200);
    expect((await owner.sendRequest('GET', '/health')).status).toBe(200);
  });

  it('sends mail again once the SMTP server is back', async () => {
    smtpListener.setAvailable(true);

    await requestLink('elm@example.com');

    expect(await smtpListener.receiveMail()).toMatchObject({ to: { text: 'elm@example.com' } });
  });
});
